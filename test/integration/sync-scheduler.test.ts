import { SyncScheduler } from '@pista-b/mobile-app/src/services/sync/scheduler';

let runSync, scheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  runSync = jest.fn().mockResolvedValue(null);
  scheduler = new SyncScheduler(runSync, () => undefined);
});

afterEach(() => jest.useRealTimers());

test('the retry delay doubles from 2 seconds up to 5 minutes', async () => {
  const attemptSeconds = [];
  runSync.mockImplementation(async () => {
    attemptSeconds.push(Date.now() / 1000);
    return 'offline';
  });
  await scheduler.syncNow();
  await jest.advanceTimersByTimeAsync(1_200_000);
  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110]);
});

test('concurrent calls share one sync', async () => {
  await Promise.all([scheduler.syncNow(), scheduler.syncNow()]);
  expect(runSync).toHaveBeenCalledTimes(1);
});

test.each(['onChange', 'onForeground'])('an %s event starts a sync', async (eventName) => {
  const subscribers = { onChange: jest.fn(), onForeground: jest.fn() };
  scheduler.start({
    connectivity: { onChange: subscribers.onChange },
    onForeground: subscribers.onForeground,
  });
  await jest.runAllTimersAsync();
  const [listener] = subscribers[eventName].mock.lastCall;
  listener();
  await jest.runAllTimersAsync();
  expect(runSync).toHaveBeenCalledTimes(2);
});

test('stop cancels a scheduled retry', async () => {
  runSync.mockResolvedValue('offline');
  await scheduler.syncNow();
  scheduler.stop();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(runSync).toHaveBeenCalledTimes(1);
});
