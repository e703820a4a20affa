import { DAY_MS } from '@pista-b/core/calendar';
import { deriveProgress } from '@pista-b/core/drill';
import { learnerWith, NEW_LEARNER, ofKind } from '@pista-b/core/records';
import fc from 'fast-check';
import { createCredentials } from '../support/credentials';
import { createSampleCourse } from '../support/sample-course';
import { startTestSystem } from '../support/test-system';

const CLOCK_OFFSETS_MS = [0, DAY_MS, -DAY_MS];
const course = createSampleCourse();
// A single topic makes the devices write to the same concepts.
const [topic] = course.topics;
const questionIds = topic.concepts.flatMap(({ questions }) => questions.map(({ id }) => id));

const createOperationArbitrary = (weight, type, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), deviceIndex: fc.nat(2), ...fields }),
});
const answerFields = {
  questionId: fc.constantFrom(...questionIds),
  chosenIndex: fc.constantFrom(0, 0, 0, 1),
};
const operationArbitrary = fc.oneof(
  createOperationArbitrary(12, 'answerQuestion', answerFields),
  createOperationArbitrary(1, 'readTopic'),
  createOperationArbitrary(5, 'syncWithFault', {
    fault: fc.constantFrom(null, 'dropReply', '500', '401'),
  }),
  createOperationArbitrary(1, 'syncWithRepeats'),
  createOperationArbitrary(2, 'killDuringSync', { statementCount: fc.nat(14) }),
  createOperationArbitrary(1, 'killDuringAnswer', { statementCount: fc.nat(6), ...answerFields }),
);

/** Runs `operations` on devices that are offline except while one of their operations syncs. */
async function runOperations({ backend, devices, credentials }, operations) {
  const committedAnswerIds = [];

  async function answerQuestion(device, { questionId, chosenIndex }) {
    committedAnswerIds.push(await device.answerQuestion(questionId, chosenIndex));
  }

  async function syncWithFault(device, { fault }) {
    device.isOnline = true;
    backend.fail(fault);
    await device.syncRecords();
    backend.fail(null);
    if (fault === '401') {
      await device.account.logIn(credentials);
      await device.syncRecords();
    }
    device.isOnline = false;
  }

  async function syncWithRepeats(device) {
    device.sendsRequestsTwice = true;
    await syncWithFault(device, { fault: null });
    device.sendsRequestsTwice = false;
  }

  async function killAfterStatements(device, statementCount, task) {
    device.storage.statementsUntilFailure = statementCount;
    await Promise.allSettled([task()]);
    device.storage.statementsUntilFailure = Infinity;
    await device.launchApp();
    await device.syncRecords();
  }

  const handlers = {
    answerQuestion,
    syncWithFault,
    syncWithRepeats,
    readTopic: (device) => device.readTopic(topic.id),
    killDuringSync: (device, { statementCount }) =>
      killAfterStatements(device, statementCount, () => syncWithFault(device, { fault: null })),
    killDuringAnswer: (device, operation) =>
      killAfterStatements(device, operation.statementCount, () =>
        answerQuestion(device, operation),
      ),
  };

  for (const device of devices) device.isOnline = false;
  for (const operation of operations) {
    await handlers[operation.type](devices[operation.deviceIndex], operation);
  }
  // The first pass pushes every device's records, and the second pulls the others'.
  for (const device of [...devices, ...devices]) await syncWithFault(device, { fault: null });
  return committedAnswerIds.sort();
}

async function expectConvergence(system, operations) {
  const credentials = createCredentials();
  const { userId } = (await system.registerDevice({ credentials })).account.seat;
  const devices = await Promise.all(
    CLOCK_OFFSETS_MS.map((clockOffsetMs) => system.signInDevice({ credentials, clockOffsetMs })),
  );

  const answerIds = await runOperations(
    { backend: system.backend, devices, credentials },
    operations,
  );

  const serverRecords = system.backend.recordsOf(userId);
  const answers = ofKind(serverRecords, 'answer');
  const sourceRecords = [...answers, ...ofKind(serverRecords, 'topicReading')];
  const expected = learnerWith(NEW_LEARNER, deriveProgress(course, NEW_LEARNER, sourceRecords));
  expect(answers.map(({ id }) => id).sort()).toEqual(answerIds);
  for (const device of devices) {
    await device.launchApp();
    expect(await device.getStoredAnswerIds()).toEqual(answerIds);
    expect(device.snapshot.learner.concepts).toEqual(expected.concepts);
    expect(device.snapshot.learner.topics).toEqual(expected.topics);
    expect(device.snapshot.unsent.records).toBe(0);
  }
}

test('three devices converge on a fresh fold of all answers, with none lost or duplicated', async () => {
  const operationsArbitrary = fc.array(operationArbitrary, { maxLength: 100, size: 'max' });
  const property = fc.asyncProperty(operationsArbitrary, async (operations) => {
    const system = await startTestSystem();
    try {
      await expectConvergence(system, operations);
    } finally {
      await system.stop();
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 50 });
}, 300_000);
