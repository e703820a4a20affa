import { DAY_MS } from '@pista-b/core/calendar';
import { History } from '../../dev/learners/history';
import { createCredentials } from '../support/credentials';
import { createSampleCourse } from '../support/sample-course';
import { startTestSystem } from '../support/test-system';

let system, credentials, device;

beforeEach(async () => {
  system = await startTestSystem();
  credentials = createCredentials();
  device = await system.registerDevice({ credentials });
});

afterEach(() => system.stop());

test('a history larger than one push and one page reaches a new device', async () => {
  const course = createSampleCourse();
  const history = new History(course);
  for (let index = 0; index < 400; index++) history.session(course.concepts[0].questions);
  await device.account.seat.journal.write({ records: history.records });
  await device.syncRecords();

  const newDevice = await system.signInDevice({ credentials });
  expect(await newDevice.getStoredAnswerIds()).toHaveLength(1200);
});

test('a request that times out is reported as offline and does not sign the user out', async () => {
  const deviceWithShortTimeout = await system.signInDevice({ credentials, timeoutMs: 2000 });
  system.backend.fail('timeout');
  expect(await deviceWithShortTimeout.syncRecords()).toBe('offline');
  expect(deviceWithShortTimeout.account.seat).not.toBeNull();
});

test('a record that is rewritten while its push is in flight stays queued', async () => {
  const { api, journal } = device.account.seat;
  await device.setPreference('certificateName', 'Ana');
  const batch = await journal.nextParcel();
  const reply = await api.sync({ cursor: null, changes: batch.changes });
  await device.setPreference('certificateName', 'Ana María');
  await journal.receiveReply(batch, reply.data);

  expect((await journal.nextParcel()).changes).toMatchObject([{ data: { value: 'Ana María' } }]);
});

describe('a record that the server rejects', () => {
  beforeEach(async () => {
    await device.setPreference('examDate', 'not a date');
    await device.answerQuestion('1.1.1.1');
    await device.syncRecords();
  });

  test('does not block other records', async () => {
    const otherDevice = await system.signInDevice({ credentials });
    expect(await otherDevice.getStoredAnswerIds()).toHaveLength(1);
  });

  test('is pushed again only after a restart', async () => {
    const getQueuedChanges = async () => (await device.account.seat.journal.nextParcel()).changes;
    expect(await getQueuedChanges()).toEqual([]);
    device.isOnline = false;
    await device.launchApp();
    expect(await getQueuedChanges()).toMatchObject([{ id: 'examDate' }]);
  });
});

test('a device pushes everything again after the server is restored from a backup', async () => {
  const restoreBackup = system.backend.backUp();
  const answerId = await device.answerQuestion('1.1.1.1');
  await device.syncRecords();
  restoreBackup();
  await device.syncRecords();

  const newDevice = await system.signInDevice({ credentials });
  expect(await newDevice.getStoredAnswerIds()).toEqual([answerId]);
});

test.each([DAY_MS, -DAY_MS])(
  'alternating edits all apply when one clock is %i ms off',
  async (clockOffsetMs) => {
    const skewedDevice = await system.signInDevice({ credentials, clockOffsetMs });
    const edits = [
      { writer: device, reader: skewedDevice, name: 'Ana' },
      { writer: skewedDevice, reader: device, name: 'Berta' },
      { writer: device, reader: skewedDevice, name: 'Carla' },
    ];
    for (const { writer, reader, name } of edits) {
      await writer.setPreference('certificateName', name);
      await writer.syncRecords();
      await reader.syncRecords();
      expect(reader.snapshot.learner.preferences.certificateName).toBe(name);
    }
  },
);
