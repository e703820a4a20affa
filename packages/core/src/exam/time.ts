import type { ExamAttempt } from '../records';
import { EXAM_DURATION_MS } from './format';

/** Clamped to [0, EXAM_DURATION_MS], because `now` precedes `startedAt` on a clock set back. */
export function getRemainingMs({ startedAt }: Pick<ExamAttempt, 'startedAt'>, now: number) {
  const elapsedMs = Math.max(0, now - Date.parse(startedAt));
  return Math.max(0, EXAM_DURATION_MS - elapsedMs);
}

export const getDurationMs = ({ startedAt, submittedAt }: ExamAttempt) =>
  Date.parse(submittedAt) - Date.parse(startedAt);

export const hasTimedOut = (attempt: ExamAttempt) => getDurationMs(attempt) >= EXAM_DURATION_MS;
