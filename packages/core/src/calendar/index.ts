import type { Day } from '../records';

// Days are counted in UTC, where each has 24 hours. Chile changes its clocks at midnight, so a
// date built at local midnight may not exist.

export const DAY_MS = 86_400_000;

const dayAtUtc = (ms: number): Day => new Date(ms).toISOString().slice(0, 10);

/** The start of `day` in UTC. Read it back only in UTC. */
export const utcDateOf = (day: Day) => new Date(`${day}T00:00:00Z`);

/** The calendar day at `ms` in a place whose clocks are `utcOffsetMinutes` ahead of UTC. */
export const localDay = (ms: number, utcOffsetMinutes: number): Day =>
  dayAtUtc(ms + utcOffsetMinutes * 60_000);

export const addDays = (day: Day, count: number): Day =>
  dayAtUtc(utcDateOf(day).getTime() + count * DAY_MS);

export const daysBetween = (from: Day, to: Day) =>
  (utcDateOf(to).getTime() - utcDateOf(from).getTime()) / DAY_MS;

/** The first day of the month that lies `shift` months from that of `day`. */
export function monthStart(day: Day, shift = 0): Day {
  const date = utcDateOf(day);
  return dayAtUtc(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + shift));
}

/** The month of `day` in weeks from Monday to Sunday, with null for other months' days. */
export function weeksOfMonth(day: Day): (Day | null)[][] {
  const first = monthStart(day);
  const length = daysBetween(first, monthStart(day, 1));
  const lead = (utcDateOf(first).getUTCDay() + 6) % 7;
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const index = week * 7 + weekday - lead;
      return index >= 0 && index < length ? addDays(first, index) : null;
    }),
  );
}

/** The present, as rules take it. */
export interface Moment {
  now: number;
  today: Day;
}
