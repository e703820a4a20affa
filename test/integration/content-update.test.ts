import { BundleShelf } from '@pista-b/mobile-app/src/services/storage/bundle-shelf';
import { fetchNewerBundle } from '@pista-b/mobile-app/src/services/sync/content-update';
import { createSampleBundle } from '../support/sample-course';
import { startTestSystem } from '../support/test-system';

let system, serverBundle;

async function startDevice() {
  system = await startTestSystem({ serverBundle });
  return system.registerDevice();
}

/** Awaits the download that the app runs in the background at launch. */
async function downloadBundle({ world }) {
  await fetchNewerBundle(world.api, await BundleShelf.open(world.storage), 1);
}

const getCourseVersion = (device) => device.account.seat.course.version;

beforeEach(() => {
  serverBundle = { ...createSampleBundle(), version: 2 };
});

afterEach(() => system.stop());

test('a newer bundle is used from the next launch', async () => {
  const device = await startDevice();
  await downloadBundle(device);
  expect(getCourseVersion(device)).toBe(1);
  expect(getCourseVersion(await device.launchApp())).toBe(2);
});

test('an invalid bundle is not stored', async () => {
  serverBundle.questions[0].conceptId = 'unknown';
  const device = await startDevice();
  await expect(downloadBundle(device)).rejects.toThrow('Invalid bundle');
  expect(getCourseVersion(await device.launchApp())).toBe(1);
});

test('a built-in bundle that is newer than the downloaded one is preferred', async () => {
  const device = await startDevice();
  await downloadBundle(device);
  device.world.builtInBundle = { ...createSampleBundle(), version: 3 };
  expect(getCourseVersion(await device.launchApp())).toBe(3);
});

test('progress is unchanged when an update retires an answered question', async () => {
  serverBundle.questions[0].retired = true;
  const device = await startDevice();
  await device.answerQuestion(serverBundle.questions[0].id);
  const expectedProgress = device.snapshot.learner.concepts;
  await downloadBundle(device);
  await device.launchApp();
  expect(device.snapshot.learner.concepts).toEqual(expectedProgress);
});
