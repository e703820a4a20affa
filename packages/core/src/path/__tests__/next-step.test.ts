import { createSampleCourse } from '../../../../../test/support/sample-course';
import { SimulatedLearner } from '../../../../../test/support/simulated-learner';
import { addDays } from '../../calendar';

const course = createSampleCourse();

test('an open activity has the highest priority', () => {
  const learner = new SimulatedLearner(course).answerIncorrectly('1.1.1.1');
  expect(learner.getNextStep('quiz').kind).toBe('resume');
});

test.each([
  [['1.2.1.1', '1.2.2.1'], '2 conceptos por reforzar en Tema 1.2'],
  [['1.1.1.1', '1.2.1.1', '1.2.2.1'], '3 conceptos por reforzar en Tema 1.2 y 1 tema más'],
])('mistakes on %j give the reason "%s"', (questionIds, expectedReason) => {
  const learner = new SimulatedLearner(course).readTopics('1.2').answerIncorrectly(...questionIds);
  expect(learner.getNextStep().reason).toBe(expectedReason);
});

test('reading precedes a reinforcement session that would have under five questions', () => {
  const learner = new SimulatedLearner(course).masterTopics('1.1').answerIncorrectly('1.1.1.1');
  expect(learner.getNextStep().title).toBe('Lee «Tema 1.2»');
  expect(learner.readTopics('1.2').getNextStep().kind).toBe('reinforce');
});

test('a short reinforcement session is recommended when no reading remains', () => {
  const learner = new SimulatedLearner(course, { premium: false })
    .masterTopics('1.1', '1.2', '1.3')
    .answerIncorrectly('1.1.1.1');
  expect(learner.getNextStep().kind).toBe('reinforce');
});

test('every topic of the next session is read before the session', () => {
  const learner = new SimulatedLearner(course);
  expect(learner.getNextStep().title).toBe('Lee «Tema 1.1»');
  expect(learner.readTopics('1.1').getNextStep().title).toBe('Lee «Tema 1.2»');
  expect(learner.readTopics('1.2').getNextStep().kind).toBe('practise');
});

test('a topic that was answered but not read is the next reading', () => {
  const learner = new SimulatedLearner(course);
  learner.completeSession({ kind: 'course' });
  expect(learner.getNextStep().reason).toBe('1 página del capítulo 1, para dominar sus conceptos');
});

test('a review is recommended once mastered concepts are due', () => {
  const learner = new SimulatedLearner(course, { premium: false }).masterTopics(
    '1.1',
    '1.2',
    '1.3',
  );
  expect(learner.getNextStep().kind).not.toBe('review');
  expect(learner.advanceDays(10).getNextStep().kind).toBe('review');
});

test('a mistake in a locked chapter does not change the next step', () => {
  const learner = new SimulatedLearner(course, { premium: false }).answerIncorrectly('2.1.1.1');
  expect(learner.getNextStep().kind).toBe('read');
});

test('mock exams are recommended more often as the exam date approaches', () => {
  const learner = new SimulatedLearner(course).masterTopics('1.1');
  learner.setExamDate(addDays(learner.today, 40));
  const daysLeftAtEachMock = [];
  for (let dayIndex = 0; dayIndex < 45; dayIndex++) {
    const step = learner.getNextStep();
    if (step.kind === 'rehearse') {
      daysLeftAtEachMock.push(step.daysLeft);
      learner.recordActivity('examAttempt', { kind: 'mock', passed: false });
    }
    learner.advanceDays(1);
  }
  expect(daysLeftAtEachMock).toEqual([30, 23, 16, 12, 8, 6, 4, 3, 2, 1, 0]);
});
