import { utcDateOf } from '@pista-b/core/calendar';
import type { Day } from '@pista-b/core/records';

const LOCALE = 'es-CL';

/** A formatter is slow to make, so each is made on first use and kept. */
function lazily<Formatter>(make: () => Formatter) {
  let made: Formatter | undefined;
  return () => (made ??= make());
}

function dayFormat(options: Intl.DateTimeFormatOptions) {
  const formatter = lazily(() => new Intl.DateTimeFormat(LOCALE, { ...options, timeZone: 'UTC' }));
  return (day: Day) => formatter().format(utcDateOf(day));
}

/** "7 de enero de 2027" */
export const formatDay = dayFormat({ day: 'numeric', month: 'long', year: 'numeric' });

/** "7 de enero" */
export const formatDayOfYear = dayFormat({ day: 'numeric', month: 'long' });

const month = dayFormat({ month: 'long', year: 'numeric' });

/** "Enero de 2027" */
export const formatMonth = (day: Day) => month(day).replace(/^./, (first) => first.toUpperCase());

/** "36,9" */
export const formatNumber = (value: number, decimals = 0) =>
  value.toLocaleString(LOCALE, {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });

/** "45:00" */
export function formatMinutes(seconds: number) {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
