import { createSampleCourse } from '../../../../../test/support/sample-course';
import { SimulatedLearner } from '../../../../../test/support/simulated-learner';
import { openMistakes, weakConcepts } from '..';

const course = createSampleCourse();
const getMistakeIds = ({ state }) =>
  openMistakes(course, state).map(({ questionId }) => questionId);
let learner;

beforeEach(() => {
  learner = new SimulatedLearner(course).answerIncorrectly('1.1.2.3');
});

test('open mistakes are listed in course order', () => {
  expect(getMistakeIds(learner.answerIncorrectly('1.1.1.3'))).toEqual(['1.1.1.3', '1.1.2.3']);
});

test('a correct answer to the same question closes a mistake', () => {
  expect(getMistakeIds(learner.answerCorrectly('1.1.2.3'))).toEqual([]);
});

test('two correct answers to other variations close a mistake', () => {
  expect(getMistakeIds(learner.answerCorrectly('1.1.2.1'))).toEqual(['1.1.2.3']);
  expect(getMistakeIds(learner.answerCorrectly('1.1.2.2'))).toEqual([]);
});

test('weak concepts are those in Reinforce, by descending mistake count', () => {
  learner.answerIncorrectly('1.1.3.1', '1.1.3.2', '1.1.4.1').answerCorrectly('1.1.4.2');
  const conceptIds = weakConcepts(course, learner.state).map(({ concept }) => concept.id);
  expect(conceptIds).toEqual(['1.1.3', '1.1.2']);
});
