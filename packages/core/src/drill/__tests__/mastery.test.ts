import { createSampleBundle, createSampleCourse } from '../../../../../test/support/sample-course';
import { SimulatedLearner } from '../../../../../test/support/simulated-learner';
import { deriveForNewCourse, masteryGap, masteryPercent, stateAfter } from '..';
import { courseOf } from '../../course';
import { learnerWith } from '../../records';

const course = createSampleCourse();
const OTHER_CONCEPT_IDS = ['1.1.2', '1.1.3', '1.1.4', '1.1.5'];
let learner;

beforeEach(() => {
  learner = new SimulatedLearner(course);
});

test('a correct answer moves a New concept to Practice', () => {
  learner.answerCorrectly('1.1.1.1');
  expect(learner.getConceptState('1.1.1')).toBe('practice');
});

test('a correct answer moves a Reinforce concept to Practice', () => {
  learner.answerIncorrectly('1.1.1.1').answerCorrectly('1.1.1.2');
  expect(learner.getConceptState('1.1.1')).toBe('practice');
});

describe('when the rest of the topic is complete', () => {
  beforeEach(() => {
    learner.readTopics('1.1').answerTwoVariations(...OTHER_CONCEPT_IDS);
  });

  test('acceptance 3: the same variation answered correctly twice does not master a concept', () => {
    learner.answerCorrectly('1.1.1.1', '1.1.1.1');
    expect(learner.getConceptState('1.1.1')).toBe('practice');
  });

  test('two distinct variations master a concept', () => {
    learner.answerCorrectly('1.1.1.1', '1.1.1.2');
    expect(learner.getConceptState('1.1.1')).toBe('mastered');
  });

  test('an incorrect answer clears the correct variations', () => {
    learner.answerCorrectly('1.1.1.1').answerIncorrectly('1.1.1.2').answerCorrectly('1.1.1.3');
    expect(learner.getConceptState('1.1.1')).toBe('practice');
  });

  test.each([
    [0, 'mastered'],
    [1, 'reinforce'],
  ])('stateAfter predicts that chosenIndex %i leads to %s', (chosenIndex, expectedState) => {
    learner.answerCorrectly('1.1.1.1');
    const choice = { id: 'answer', question: course.question('1.1.1.2'), chosenIndex };
    expect(stateAfter(course, learner.state, choice, learner.now)).toBe(expectedState);
  });
});

test('an incorrect answer moves a Mastered concept to Reinforce', () => {
  learner.masterTopics('1.1').answerIncorrectly('1.1.1.3');
  expect(learner.getConceptState('1.1.1')).toBe('reinforce');
});

test('elapsed time does not demote a Mastered concept', () => {
  learner.masterTopics('1.1').advanceDays(300).readTopics('1.1');
  expect(learner.getConceptState('1.1.1')).toBe('mastered');
});

test('mastery requires reading the topic', () => {
  learner.answerTwoVariations('1.1.1', ...OTHER_CONCEPT_IDS);
  expect(learner.getConceptState('1.1.1')).toBe('practice');
  expect(learner.readTopics('1.1').getConceptState('1.1.1')).toBe('mastered');
});

test('mastery requires an answer, correct or not, to every concept of the topic', () => {
  learner.readTopics('1.1').answerTwoVariations('1.1.1', '1.1.2', '1.1.3', '1.1.4');
  expect(learner.getConceptState('1.1.1')).toBe('practice');
  expect(learner.answerIncorrectly('1.1.5.1').getConceptState('1.1.1')).toBe('mastered');
});

test('masteryGap lists the unmet requirements', () => {
  learner.answerCorrectly('1.1.1.1', '1.1.2.1');
  expect(masteryGap(learner.state, course.concept('1.1.1'))).toEqual({
    variations: 1,
    reading: true,
    unansweredSiblings: 3,
  });
});

test('records for unknown content count once a newer bundle includes that content', () => {
  const olderBundle = createSampleBundle();
  olderBundle.chapters.pop();
  learner.course = { ...courseOf(olderBundle), question: course.question };
  const { concepts } = course.topic('2.1');
  learner.readTopics('2.1');
  for (const { questions } of concepts) learner.answerCorrectly(questions[0].id, questions[1].id);
  expect(masteryPercent(learner.state, concepts)).toBe(0);

  const updatedState = learnerWith(learner.state, deriveForNewCourse(course, learner.state));
  expect(masteryPercent(updatedState, concepts)).toBe(100);
});
