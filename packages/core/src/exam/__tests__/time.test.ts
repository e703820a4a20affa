import fc from 'fast-check';
import { createExamAttempt, getDurationMs, getRemainingMs, hasTimedOut } from '..';
import { DAY_MS, localDay } from '../../calendar';
import { course, createBlankExam, STARTED_AT_MS } from './fixtures';

const MINUTE_MS = 60_000;
const exam = createBlankExam();

const submitAfter = (elapsedMs) =>
  createExamAttempt(course, exam, STARTED_AT_MS + elapsedMs, (epochMs) => localDay(epochMs, 0));

test('the remaining time is 45 minutes less the time since startedAt', () => {
  expect(getRemainingMs(exam, STARTED_AT_MS + 10 * MINUTE_MS)).toBe(35 * MINUTE_MS);
});

test('the remaining time is 45:00 on a clock set back before startedAt', () => {
  fc.assert(
    fc.property(fc.nat(), (offsetMs) => {
      expect(getRemainingMs(exam, STARTED_AT_MS - offsetMs)).toBe(45 * MINUTE_MS);
    }),
    { seed: 1 },
  );
});

test('the remaining time is 0 from the deadline on', () => {
  fc.assert(
    fc.property(fc.nat(), (offsetMs) => {
      expect(getRemainingMs(exam, STARTED_AT_MS + 45 * MINUTE_MS + offsetMs)).toBe(0);
    }),
    { seed: 1 },
  );
});

test('an exam submitted days after its deadline is dated at the deadline', () => {
  expect(submitAfter(3 * DAY_MS)).toMatchObject({
    submittedAt: '2027-03-01T12:45:00.000Z',
    day: '2027-03-01',
  });
});

test('a clock set back never gives a negative duration', () => {
  expect(getDurationMs(submitAfter(-DAY_MS))).toBe(0);
});

test('an attempt counts as timed out only once it reaches 45 minutes', () => {
  expect(hasTimedOut(submitAfter(45 * MINUTE_MS - 1))).toBe(false);
  expect(hasTimedOut(submitAfter(45 * MINUTE_MS))).toBe(true);
});
