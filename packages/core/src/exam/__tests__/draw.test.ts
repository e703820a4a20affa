import fc from 'fast-check';
import { drawExam } from '..';
import { course } from '../../../../../test/support/course';
import { SimulatedLearner } from '../../../../../test/support/simulated-learner';
import { seeded } from '../../random';
import { NEW_LEARNER } from '../../records';

const bankIds = course.concepts.flatMap(({ questions }) => questions.map(({ id }) => id));

/** Runs `check` on exams drawn for free and Premium learners with arbitrary answer histories. */
function assertForAnyDraw(check) {
  const answeredIds = fc.array(fc.constantFrom(...bankIds), { maxLength: 150, size: 'max' });
  fc.assert(
    fc.property(fc.uuid(), fc.boolean(), answeredIds, (seed, premium, ids) => {
      const learner = new SimulatedLearner(course, { premium }).answerCorrectly(...ids);
      const { questionIds, doubleIds } = drawExam(course, learner.state, seeded(seed));
      check({ questions: questionIds.map((id) => course.question(id)), doubleIds });
    }),
    { seed: 1 },
  );
}

const countInChapter = (questions, chapter) =>
  questions.filter(({ concept }) => concept.topic.chapter === chapter).length;

test('an exam has 35 questions on 35 different concepts', () => {
  assertForAnyDraw(({ questions }) => {
    expect(questions).toHaveLength(35);
    expect(new Set(questions.map(({ conceptId }) => conceptId)).size).toBe(35);
  });
});

test('an exam covers all nine chapters, with or without Premium', () => {
  assertForAnyDraw(({ questions }) => {
    expect(new Set(questions.map(({ concept }) => concept.topic.chapterId)).size).toBe(9);
  });
});

test('each chapter is within one question of its proportional share', () => {
  assertForAnyDraw(({ questions }) => {
    for (const chapter of course.chapters) {
      const exactShare = (35 * chapter.concepts.length) / course.concepts.length;
      expect(Math.abs(countInChapter(questions, chapter) - exactShare)).toBeLessThan(1);
    }
  });
});

test('exactly three of the questions are double, all on double-point concepts', () => {
  assertForAnyDraw(({ questions, doubleIds }) => {
    const doubles = doubleIds.map((doubleId) => questions.find(({ id }) => id === doubleId));
    expect(doubles.map(({ concept }) => concept.doublePoint)).toEqual([true, true, true]);
  });
});

test('the least recently answered variation of a concept is drawn', () => {
  const oldestIds = course.concepts.map(({ questions }) => questions[1].id);
  const newerIds = bankIds.filter((id) => !oldestIds.includes(id));
  const learner = new SimulatedLearner(course).answerCorrectly(...oldestIds, ...newerIds);
  fc.assert(
    fc.property(fc.uuid(), (seed) => {
      const { questionIds } = drawExam(course, learner.state, seeded(seed));
      expect(oldestIds).toEqual(expect.arrayContaining(questionIds));
    }),
    { seed: 1 },
  );
});

test('ten consecutive exams repeat no question, even if questions are left blank', () => {
  const learner = new SimulatedLearner(course);
  for (let examIndex = 0; examIndex < 10; examIndex++) {
    const exam = drawExam(course, learner.state, seeded(`exam-${examIndex}`));
    learner.recordActivity('examAttempt', exam).advanceDays(1);
  }
  const drawnIds = learner.state.examAttempts.flatMap(({ questionIds }) => questionIds);
  expect(new Set(drawnIds).size).toBe(350);
});

test('different seeds draw different questions for a new learner', () => {
  const drawIds = (seed) => new Set(drawExam(course, NEW_LEARNER, seeded(seed)).questionIds);
  expect(drawIds('first')).not.toEqual(drawIds('second'));
});
