import { createCredentials } from '../support/credentials';
import { startTestSystem } from '../support/test-system';

const flushPromises = () => new Promise(setImmediate);
let system, credentials, device;

beforeEach(async () => {
  system = await startTestSystem();
  credentials = createCredentials();
  device = await system.registerDevice({ credentials });
});

afterEach(() => system.stop());

test('a signed-in app starts offline with its progress', async () => {
  await device.answerQuestion('1.1.1.1');
  device.isOnline = false;
  await device.launchApp();
  expect(device.snapshot.learner.concepts.get('1.1.1').state).toBe('practice');
});

describe('a 401', () => {
  let answerId;
  beforeEach(async () => {
    answerId = await device.answerQuestion('1.1.1.1');
    system.backend.fail('401');
    await device.syncRecords();
    system.backend.fail(null);
  });

  test('signs the user out', () => {
    expect(device.account).toMatchObject({ seat: null, endedBy: 'signed_out' });
  });

  test('keeps unsent records for the next sign-in', async () => {
    await device.account.logIn(credentials);
    await device.syncRecords();
    const otherDevice = await system.signInDevice({ credentials });
    expect(await otherDevice.getStoredAnswerIds()).toEqual([answerId]);
  });
});

test('a 401 for an earlier token does not end the current session', async () => {
  const earlierApi = device.account.seat.api;
  await device.account.signOut();
  await device.account.logIn(credentials);
  expect(await earlierApi.sync({ cursor: null, changes: [] })).toEqual({
    ok: false,
    problem: 'signed_out',
  });
  await flushPromises();
  expect(device.account.seat).not.toBeNull();
});

test("a second account on the same device neither reads nor pushes the first one's records", async () => {
  await device.answerQuestion('1.1.1.1');
  await device.account.signOut();
  await device.account.register(createCredentials());
  await device.syncRecords();

  expect(await device.getStoredAnswerIds()).toEqual([]);
  expect(system.backend.recordsOf(device.account.seat.userId)).toEqual([]);
});

test("account deletion erases the account's database on every device", async () => {
  const otherDevice = await system.signInDevice({ credentials });
  await device.account.deleteAccount();
  await otherDevice.syncRecords();
  await flushPromises();

  for (const { storage, account } of [device, otherDevice]) {
    expect([...storage.databases.keys()]).toEqual(['content.db']);
    expect(account.endedBy).toBe('account_deleted');
  }
});

test('account deletion fails offline and erases nothing', async () => {
  const answerId = await device.answerQuestion('1.1.1.1');
  device.isOnline = false;
  expect(await device.account.deleteAccount()).toBe('offline');
  expect(await device.getStoredAnswerIds()).toEqual([answerId]);
});

test('a token that outlived an uninstall is discarded', async () => {
  device.storage.databases.clear();
  await device.launchApp();
  expect(await device.world.vault.read()).toBeNull();
});

describe('the daily reminder', () => {
  let reminders, phone;
  beforeEach(async () => {
    reminders = { allow: async () => true, setDaily: jest.fn() };
    await device.setPreference('reminderOn', true);
    await device.syncRecords();
    phone = await system.signInDevice({ credentials, reminders });
  });

  test('is scheduled when another device enables it', () => {
    expect(reminders.setDaily).toHaveBeenLastCalledWith(true);
  });

  test('is cancelled at sign-out', async () => {
    await phone.account.signOut();
    expect(reminders.setDaily).toHaveBeenLastCalledWith(false);
  });
});
