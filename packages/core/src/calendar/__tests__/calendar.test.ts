import fc from 'fast-check';
import { addDays, daysBetween, localDay, monthStart, utcDateOf, weeksOfMonth } from '..';

const arbitraryDay = fc.nat(40_000).map((dayCount) => addDays('2000-01-01', dayCount));

test('the local day follows the UTC offset', () => {
  const timestamp = Date.parse('2027-01-10T02:30:00Z');
  expect(localDay(timestamp, 0)).toBe('2027-01-10');
  expect(localDay(timestamp, -180)).toBe('2027-01-09');
});

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2027-03-01', -1, '2027-02-28'],
  ['2028-03-01', -1, '2028-02-29'],
  ['2026-09-05', 1, '2026-09-06'],
])('%s plus %i days is %s', (day, dayCount, expected) => {
  expect(addDays(day, dayCount)).toBe(expected);
});

test('daysBetween is the inverse of addDays', () => {
  fc.assert(
    fc.property(arbitraryDay, fc.integer({ min: -800, max: 800 }), (day, dayCount) => {
      expect(daysBetween(day, addDays(day, dayCount))).toBe(dayCount);
    }),
  );
});

test.each([
  ['2027-01-31', 0, '2027-01-01'],
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-31', -1, '2026-12-01'],
])('the month of %s shifted by %i starts on %s', (day, monthOffset, expected) => {
  expect(monthStart(day, monthOffset)).toBe(expected);
});

test.each([
  ['2027-02-10', 4],
  ['2027-01-10', 5],
  ['2027-08-10', 6],
])('the month of %s spans %i weeks', (day, expectedWeekCount) => {
  expect(weeksOfMonth(day)).toHaveLength(expectedWeekCount);
});

test('the weeks of a leap February list its 29 days in order', () => {
  const expected = Array.from({ length: 29 }, (_, index) => addDays('2028-02-01', index));
  expect(weeksOfMonth('2028-02-10').flat().filter(Boolean)).toEqual(expected);
});

test('a day is in the column of its weekday, with Monday first', () => {
  const weekdays = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
  fc.assert(
    fc.property(arbitraryDay, (day) => {
      const columnIndex = weeksOfMonth(day).flat().indexOf(day) % 7;
      expect(weekdays[columnIndex]).toBe(utcDateOf(day).toUTCString().slice(0, 3));
    }),
  );
});
