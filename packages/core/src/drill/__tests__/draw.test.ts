import fc from 'fast-check';
import { createSampleCourse } from '../../../../../test/support/sample-course';
import { SimulatedLearner } from '../../../../../test/support/simulated-learner';
import { seeded } from '../../random';

const course = createSampleCourse();
const CHAPTER_SCOPE = { kind: 'chapter', chapterId: 1 };
const COURSE_SCOPE = { kind: 'course' };
const getIds = (items) => items.map(({ id }) => id);
const drawConceptIds = (learner, scope) =>
  learner.drawQuestions(scope).map(({ conceptId }) => conceptId);

describe('for any answer history', () => {
  const answerArbitrary = fc.record({
    questionId: fc.constantFrom(...getIds(course.concepts.flatMap(({ questions }) => questions))),
    isCorrect: fc.constantFrom(true, true, true, false),
  });
  const learnerArbitrary = fc
    .tuple(
      fc.array(answerArbitrary, { maxLength: 150, size: 'max' }),
      fc.subarray(getIds(course.topics)),
    )
    .map(([answers, readTopicIds]) => {
      const learner = new SimulatedLearner(course).readTopics(...readTopicIds);
      for (const { questionId, isCorrect } of answers) {
        learner.advanceDays(0.2);
        if (isCorrect) learner.answerCorrectly(questionId);
        else learner.answerIncorrectly(questionId);
      }
      return learner;
    });
  const assertForAnyLearner = (assertion) =>
    fc.assert(fc.property(learnerArbitrary, assertion), { seed: 2 });

  test.each([
    ['chapter', CHAPTER_SCOPE, getIds(course.chapter(1).concepts)],
    ['course', COURSE_SCOPE, getIds(course.concepts)],
  ])(
    'a %s draw starts with Reinforce, then Practice, oldest first, then New',
    (_, scope, conceptIds) => {
      assertForAnyLearner((learner) => {
        const progressById = learner.state.concepts;
        const getTier = (variationCount) =>
          conceptIds
            .filter((id) => progressById.get(id)?.correctVariations.length === variationCount)
            .sort((a, b) => progressById.get(a).last.order - progressById.get(b).last.order);
        const newIds = conceptIds.filter((id) => !progressById.has(id));
        const expectedIds = [...getTier(0), ...getTier(1), ...newIds].slice(0, 10);

        expect(drawConceptIds(learner, scope).slice(0, expectedIds.length)).toEqual(expectedIds);
      });
    },
  );

  test('a chapter draw has 10 distinct concepts', () => {
    assertForAnyLearner((learner) => {
      expect(new Set(drawConceptIds(learner, CHAPTER_SCOPE)).size).toBe(10);
    });
  });

  test('a course draw repeats no concept', () => {
    assertForAnyLearner((learner) => {
      const conceptIds = drawConceptIds(learner, COURSE_SCOPE);
      expect(new Set(conceptIds).size).toBe(conceptIds.length);
    });
  });
});

test.each([
  ['every topic', getIds(course.topics)],
  ['nothing', []],
])('a learner who reads %s is asked every concept within 40 sessions', (_, readTopicIds) => {
  const accuracyArbitrary = fc.double({ min: 0.45, max: 1, noNaN: true });
  const property = fc.property(accuracyArbitrary, fc.string(), (accuracy, seed) => {
    const learner = new SimulatedLearner(course).readTopics(...readTopicIds);
    const random = seeded(seed);
    for (let index = 0; index < 40; index++) {
      learner.completeSession(COURSE_SCOPE, () => random() < accuracy);
    }
    expect(learner.state.concepts.size).toBe(course.concepts.length);
  });
  fc.assert(property, { seed: 3, numRuns: 40 });
});

test('an unseen variation is drawn before a seen one', () => {
  const learner = new SimulatedLearner(course).answerIncorrectly('1.1.1.1', '1.1.1.2');
  expect(learner.drawQuestions(CHAPTER_SCOPE)[0].id).toBe('1.1.1.3');
});

test('among seen variations, the oldest one not yet answered correctly is drawn', () => {
  const learner = new SimulatedLearner(course)
    .answerIncorrectly('1.1.1.1', '1.1.1.2', '1.1.1.3')
    .answerCorrectly('1.1.1.1');
  expect(learner.drawQuestions(CHAPTER_SCOPE)[0].id).toBe('1.1.1.2');
});

test("a topic draw takes the topic's concepts, then fills from its chapter", () => {
  const learner = new SimulatedLearner(course).answerIncorrectly('1.2.4.1');
  expect(drawConceptIds(learner, { kind: 'topic', topicId: '1.3' }).join(' ')).toBe(
    '1.3.1 1.3.2 1.3.3 1.3.4 1.3.5 1.2.4 1.1.1 1.1.2 1.1.3 1.1.4',
  );
});

test('a course draw includes mastered concepts only when they are due', () => {
  const learner = new SimulatedLearner(course, { premium: false })
    .masterTopics('1.3')
    .advanceDays(9)
    .masterTopics('1.1', '1.2');
  expect(drawConceptIds(learner, COURSE_SCOPE).join(' ')).toBe('1.3.1 1.3.2 1.3.3 1.3.4 1.3.5');
});

test('a correct review lengthens the review interval', () => {
  const learner = new SimulatedLearner(course).masterTopics('1.1').advanceDays(9);
  expect(learner.completeSession({ kind: 'review' })).toHaveLength(5);
  expect(learner.advanceDays(20).drawQuestions({ kind: 'review' })).toEqual([]);
});

test.each([
  COURSE_SCOPE,
  { kind: 'chapter', chapterId: 2 },
  { kind: 'mistakes', questionIds: ['2.1.1.1'] },
])('a $kind draw excludes locked concepts', (scope) => {
  const learner = new SimulatedLearner(course, { premium: false }).answerIncorrectly('2.1.1.1');
  expect(drawConceptIds(learner, scope)).not.toContain('2.1.1');
});

test.each([CHAPTER_SCOPE, { kind: 'mistakes', questionIds: ['1.1.1.1'] }])(
  'a $kind draw replaces a retired question with another variation',
  (scope) => {
    const learner = new SimulatedLearner(createSampleCourse({ retiredQuestionId: '1.1.1.1' }));
    expect(learner.drawQuestions(scope)[0].id).toBe('1.1.1.2');
  },
);

test('a mistakes draw takes one known question per concept', () => {
  const scope = { kind: 'mistakes', questionIds: ['1.1.2.3', '1.1.2.1', 'unknown'] };
  expect(getIds(new SimulatedLearner(course).drawQuestions(scope))).toEqual(['1.1.2.3']);
});
