import { createSampleCourse } from '../../../../../test/support/sample-course';
import { SimulatedLearner } from '../../../../../test/support/simulated-learner';
import { openQuiz, optionOrder, questionsLeft, summaryOf } from '..';

const course = createSampleCourse();

function createQuiz({ state, now }, answers) {
  const scope = { kind: 'chapter', chapterId: 1 };
  return { ...openQuiz(course, state, { id: 'quiz', scope, now }), answers };
}

test('an open session skips a question that an update retired', () => {
  const quiz = createQuiz(new SimulatedLearner(course), [
    { questionId: '1.1.1.1', chosenIndex: 0 },
  ]);
  const updatedCourse = createSampleCourse({ retiredQuestionId: '1.1.2.1' });
  expect(questionsLeft(updatedCourse, quiz).map(({ id }) => id)).toEqual(quiz.questionIds.slice(2));
});

test('the summary includes concepts that became Mastered without being asked', () => {
  const learner = new SimulatedLearner(course)
    .readTopics('1.1')
    .answerTwoVariations('1.1.1')
    .answerCorrectly('1.1.2.1', '1.1.3.1', '1.1.4.1');
  const quiz = createQuiz(learner, [{ questionId: '1.1.5.1', chosenIndex: 1 }]);
  learner.answerIncorrectly('1.1.5.1');

  const { moves } = summaryOf(course, learner.state, quiz);
  expect(moves.map(({ concept, from, to }) => [concept.id, from, to])).toEqual([
    ['1.1.1', 'practice', 'mastered'],
    ['1.1.5', 'new', 'reinforce'],
  ]);
});

test('the summary counts the concepts that reading the topic would master', () => {
  const learner = new SimulatedLearner(course).answerTwoVariations(
    '1.1.1',
    '1.1.2',
    '1.1.3',
    '1.1.4',
  );
  const quiz = createQuiz(learner, [{ questionId: '1.1.5.1', chosenIndex: 0 }]);
  learner.answerCorrectly('1.1.5.1');

  const { readings } = summaryOf(course, learner.state, quiz);
  expect(readings.map(({ topic, wouldMaster }) => [topic.id, wouldMaster])).toEqual([['1.1', 4]]);
});

test('the option order is the same for the same contextId', () => {
  const question = course.question('1.1.1.1');
  expect(optionOrder(question, 'quiz')).toEqual(optionOrder(question, 'quiz'));
});

test('the correct option is distributed evenly over the positions', () => {
  const question = course.question('1.1.1.1');
  const countByPosition = [0, 0, 0];
  for (let index = 0; index < 3000; index++) {
    countByPosition[optionOrder(question, `s${index}`).indexOf(question.correctIndex)]++;
  }
  expect(Math.min(...countByPosition)).toBeGreaterThan(920);
});
