import { addDays } from '../calendar';
import type { Day, Learner, Streak } from '../records';

type Days = Learner['activeDays'];

function runEndingOn(days: Days, last: Day): number {
  let length = 0;
  while (days.has(addDays(last, -length))) length++;
  return length;
}

/** A day is missed only once it is over, so yesterday's run stands until tonight. */
export const currentStreak = (days: Days, today: Day) =>
  runEndingOn(days, today) || runEndingOn(days, addDays(today, -1));

export function longestStreak(days: Days): number {
  const ends = [...days.keys()].filter((day) => !days.has(addDays(day, 1)));
  return Math.max(0, ...ends.map((day) => runEndingOn(days, day)));
}

export function latestStreak(days: Days): Streak | null {
  const lastActiveDate = [...days.keys()].sort().at(-1);
  return lastActiveDate ? { lastActiveDate, streakDays: runEndingOn(days, lastActiveDate) } : null;
}
