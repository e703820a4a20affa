import { currentStreak, deriveRewards, longestStreak } from '..';
import { localDay } from '../../calendar';
import { learnerWith, NEW_LEARNER, ofKind } from '../../records';

const EMPTY_COURSE = { chapters: [], concepts: [] };
const SANTIAGO = 'America/Santiago';
const RAPA_NUI = 'Pacific/Easter';

/** The day that a device set to `timeZone` records at `instant`. */
function getDeviceDay(instant, timeZone = SANTIAGO) {
  const date = new Date(instant);
  const formatted = date.toLocaleString('en', { timeZone, timeZoneName: 'shortOffset' });
  const utcOffsetHours = Number(formatted.split('GMT')[1]);
  return localDay(date.getTime(), utcOffsetHours * 60);
}

const addSessions = (learner, days) =>
  learnerWith(
    learner,
    days.map((day, index) => ({ kind: 'quizSession', id: `${day}/${index}`, data: { day } })),
  );

const getActiveDays = (days) => addSessions(NEW_LEARNER, days).activeDays;

const getStreak = (days, today = days.at(-1)) => currentStreak(getActiveDays(days), today);

test('a learner with no activity has no streak', () => {
  expect(getStreak([], '2027-01-10')).toBe(0);
});

test.each(['quizSession', 'topicReading', 'routeRun', 'psychoAttempt', 'examAttempt'])(
  'a finished %s counts for its day',
  (kind) => {
    const learner = learnerWith(NEW_LEARNER, [{ kind, id: '1', data: { day: '2027-01-10' } }]);
    expect(currentStreak(learner.activeDays, '2027-01-10')).toBe(1);
  },
);

test("yesterday's streak is kept until today ends", () => {
  expect(getStreak(['2027-01-08', '2027-01-09'], '2027-01-10')).toBe(2);
});

test('a missed day resets the streak', () => {
  expect(getStreak(['2027-01-07', '2027-01-08'], '2027-01-10')).toBe(0);
});

test('the first activity after a missed day starts a streak of one', () => {
  expect(getStreak(['2027-01-07', '2027-01-08', '2027-01-10'])).toBe(1);
});

test('the longest streak is kept after a reset', () => {
  const activeDays = getActiveDays(['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-10']);
  expect(longestStreak(activeDays)).toBe(3);
});

describe('around midnight', () => {
  test('sessions at 23:59 and 00:01 count as two days', () => {
    const days = [getDeviceDay('2027-01-09T23:59-03:00'), getDeviceDay('2027-01-10T00:01-03:00')];
    expect(getStreak(days)).toBe(2);
  });

  test('sessions at 00:01 and 23:59 of the same date count as one day', () => {
    const days = [getDeviceDay('2027-01-09T00:01-03:00'), getDeviceDay('2027-01-09T23:59-03:00')];
    expect(getStreak(days)).toBe(1);
  });
});

describe("when Santiago's clocks go back in April", () => {
  test('the repeated hour adds no day', () => {
    const days = [getDeviceDay('2026-04-04T23:30-03:00'), getDeviceDay('2026-04-04T23:30-04:00')];
    expect(getStreak(days)).toBe(1);
  });

  test('sessions more than 48 hours apart are still on consecutive days', () => {
    const days = [getDeviceDay('2026-04-04T00:01-03:00'), getDeviceDay('2026-04-05T23:59-04:00')];
    expect(getStreak(days)).toBe(2);
  });
});

describe("when Santiago's clocks go forward in September", () => {
  test('the day without a midnight continues the streak', () => {
    const days = [
      getDeviceDay('2026-09-05T23:59-04:00'),
      getDeviceDay('2026-09-06T01:00-03:00'),
      getDeviceDay('2026-09-07T00:01-03:00'),
    ];
    expect(getStreak(days)).toBe(3);
  });

  test('missing the 23-hour day resets the streak', () => {
    const days = [getDeviceDay('2026-09-05T23:59-04:00'), getDeviceDay('2026-09-07T00:01-03:00')];
    expect(getStreak(days)).toBe(1);
  });
});

describe('on a trip to Rapa Nui', () => {
  test("a session at 23:30 counts for the island's date, not Santiago's", () => {
    const days = [
      getDeviceDay('2027-01-09T20:00-03:00', SANTIAGO),
      getDeviceDay('2027-01-10T23:30-05:00', RAPA_NUI),
      getDeviceDay('2027-01-11T22:00-03:00', SANTIAGO),
    ];
    expect(getStreak(days)).toBe(3);
  });

  test('a time zone change that moves the date back loses no day', () => {
    const days = [
      getDeviceDay('2027-01-10T00:30-03:00', SANTIAGO),
      getDeviceDay('2027-01-09T22:45-05:00', RAPA_NUI),
      getDeviceDay('2027-01-11T09:00-05:00', RAPA_NUI),
    ];
    expect(getStreak(days)).toBe(3);
  });
});

describe('days studied offline that sync later', () => {
  const beforeSync = addSessions(NEW_LEARNER, ['2027-01-07', '2027-01-10']);
  const afterSync = addSessions(beforeSync, ['2027-01-09', '2027-01-08']);
  const syncTime = Date.parse('2027-01-11T15:00:00Z');
  const rewards = deriveRewards(EMPTY_COURSE, beforeSync, afterSync, syncTime);

  test('join the streaks on either side', () => {
    expect(currentStreak(beforeSync.activeDays, '2027-01-10')).toBe(1);
    expect(currentStreak(afterSync.activeDays, '2027-01-10')).toBe(4);
  });

  test('update the streak record without counting the day of the sync', () => {
    expect(ofKind(rewards, 'streak').map(({ data }) => data)).toEqual([
      { streakDays: 4, lastActiveDate: '2027-01-10' },
    ]);
  });

  test('earn the streak achievement', () => {
    expect(ofKind(rewards, 'achievement').map(({ id }) => id)).toContain('streak-3');
  });
});
