import { getDrillQuestionIds, getExamBreakdown, gradeAnswers } from '..';
import { SimulatedLearner } from '../../../../../test/support/simulated-learner';
import { NEW_LEARNER } from '../../records';
import { answerExam, course, createBlankExam } from './fixtures';

const exam = createBlankExam();

const getChapterQuestionIds = (chapterId) =>
  exam.questionIds.filter((id) => course.question(id).concept.topic.chapterId === chapterId);

const getQuestionIds = (answers) => answers.map(({ question }) => question.id);

test('each question is listed under its own chapter', () => {
  const breakdown = getExamBreakdown(course, answerExam(exam));
  expect(breakdown.map(({ answers }) => getQuestionIds(answers))).toEqual(
    course.chapters.map(({ id }) => getChapterQuestionIds(id)),
  );
});

test('wrong and blank answers are both mistakes', () => {
  const [wrongId, blankId] = getChapterQuestionIds(6);
  const answered = answerExam(exam, { wrongIds: [wrongId], blankIds: [blankId] });
  const mistakes = getExamBreakdown(course, answered).flatMap((result) => result.mistakes);
  expect(getQuestionIds(mistakes)).toEqual([wrongId, blankId]);
});

test('chapters are sorted by mistake count, then by course order', () => {
  const wrongIds = [...getChapterQuestionIds(6).slice(0, 2), getChapterQuestionIds(4)[0]];
  const breakdown = getExamBreakdown(course, answerExam(exam, { wrongIds }));
  expect(breakdown.map(({ chapter }) => chapter.id)).toEqual([6, 4, 1, 2, 3, 5, 7, 8, 9]);
});

test('a question that the course lacks is omitted', () => {
  const questionIds = ['from-a-newer-bundle', ...exam.questionIds.slice(1)];
  const breakdown = getExamBreakdown(course, { ...exam, questionIds });
  expect(breakdown.flatMap(({ answers }) => answers)).toHaveLength(34);
});

test('a free learner drills only the mistakes of the free chapter', () => {
  expect(getDrillQuestionIds(NEW_LEARNER, gradeAnswers(course, exam))).toEqual(
    getChapterQuestionIds(1),
  );
});

test('a second drill continues with the mistakes that did not fit in the first', () => {
  const learner = new SimulatedLearner(course).recordActivity('examAttempt', exam);
  const drillMistakes = () =>
    learner.completeSession({
      kind: 'mistakes',
      questionIds: getDrillQuestionIds(learner.state, gradeAnswers(course, exam)),
    });
  expect(new Set([...drillMistakes(), ...drillMistakes()]).size).toBe(20);
});
