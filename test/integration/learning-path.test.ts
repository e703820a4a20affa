import { countStates, hasRead } from '@pista-b/core/drill';
import { seeded } from '@pista-b/core/random';
import { course } from '../support/course';
import { SimulatedLearner } from '../support/simulated-learner';

const STEPS_PER_DAY = 8;
const MAX_STEP_COUNT = 3000;
const MAX_ACCURACY = 0.97;
/** Each time a concept is asked, its error rate is multiplied by this factor. */
const ERROR_DECAY = 0.85;

/** Performs each recommended step until the step is terminal or `MAX_STEP_COUNT` is reached. */
function followNextSteps({ initialAccuracy, premium }) {
  const learner = new SimulatedLearner(course, { premium });
  const random = seeded(`accuracy ${initialAccuracy}`);
  const askCounts = new Map();
  const unreadConceptIds = [];

  function isCorrect({ concept }) {
    const askCount = askCounts.get(concept) ?? 0;
    askCounts.set(concept, askCount + 1);
    if (!hasRead(learner.state, concept.topic)) unreadConceptIds.push(concept.id);
    return random() < Math.min(MAX_ACCURACY, 1 - (1 - initialAccuracy) * ERROR_DECAY ** askCount);
  }

  function completeSession(kind) {
    const questions = learner.completeSession({ kind }, isCorrect);
    if (questions.length === 0) throw new Error(`The recommended "${kind}" session is empty.`);
  }

  function passPracticalExam() {
    for (const { id } of course.routes) {
      learner.recordActivity('routeRun', { routeId: id, examId: 'exam', passed: true });
    }
  }

  const recordAttempt = (kind, data) =>
    learner.recordActivity(kind, { ...data, passed: random() < initialAccuracy });

  const handlers = {
    read: ({ topic }) => learner.readTopics(topic.id),
    reinforce: () => completeSession('studied'),
    practise: () => completeSession('studied'),
    review: () => completeSession('review'),
    route: ({ route }) => recordAttempt('routeRun', { routeId: route.id }),
    psychoTest: ({ test }) => recordAttempt('psychoAttempt', { test }),
    practicalExam: passPracticalExam,
    mockExam: () => recordAttempt('examAttempt', { kind: 'mock', answers: [0] }),
    finalExam: () => recordAttempt('examAttempt', { kind: 'final', answers: [0] }),
  };

  let step = learner.getNextStep();
  for (let stepCount = 0; step.kind in handlers && stepCount < MAX_STEP_COUNT; stepCount++) {
    handlers[step.kind](step);
    step = learner.advanceDays(1 / STEPS_PER_DAY).getNextStep();
  }
  return { lastStepKind: step.kind, unreadConceptIds, state: learner.state };
}

describe.each([
  ['weak', 0.4],
  ['average', 0.7],
  ['strong', 0.92],
])('a Premium learner of %s accuracy who follows only the next step', (_, initialAccuracy) => {
  let result;
  beforeAll(() => {
    result = followNextSteps({ initialAccuracy, premium: true });
  });

  test('masters every concept', () => {
    expect(countStates(result.state, course.concepts).mastered).toBe(course.concepts.length);
  });

  test('reaches the certificate', () => {
    expect(result.lastStepKind).toBe('certificate');
  });

  test('is never asked about an unread topic', () => {
    expect(result.unreadConceptIds).toEqual([]);
  });
});

test('a free learner completes all free content before Premium is recommended', () => {
  const { lastStepKind, state } = followNextSteps({ initialAccuracy: 0.7, premium: false });
  expect(lastStepKind).toBe('freeWorkDone');
  expect(countStates(state, course.concepts).mastered).toBe(course.chapter(1).concepts.length);
  expect(new Set(state.routeRuns.map(({ routeId }) => routeId))).toEqual(new Set([1]));
  expect(state.psychoAttempts).toHaveLength(3);
  expect(state.examAttempts).toHaveLength(1);
});
