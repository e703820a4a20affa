import type { PsychoAttempt } from '../records';
import { meetsPassMark } from './pass-marks';

/** Sort keys in order of precedence. Lower is better. */
function getSortKeys(attempt: PsychoAttempt): number[] {
  const { meanMs, errors, hits = 0, contactMs = 0, errorMs = 0, covered = 0 } = attempt;
  const passKey = meetsPassMark(attempt) ? 0 : 1;
  switch (attempt.test) {
    case 'reaction':
      return [passKey, -hits, meanMs, errors];
    case 'pointer':
      return [passKey, -hits, errors, -contactMs];
    case 'lever':
      return [passKey, -covered, errors, errorMs];
  }
}

function compareAttempts(first: PsychoAttempt, second: PsychoAttempt) {
  const secondKeys = getSortKeys(second);
  const differences = getSortKeys(first).map((key, index) => key - (secondKeys[index] ?? 0));
  return differences.find((difference) => difference !== 0) ?? 0;
}

/** All of `attempts` must belong to one test. Undefined when there are none. */
export const findBestAttempt = (attempts: readonly PsychoAttempt[]) =>
  [...attempts].sort(compareAttempts)[0];
