import type { PsychoAttempt, PsychoTest } from '../records';

export type Score = Omit<PsychoAttempt, 'test' | 'at' | 'day'>;
export type Measure = keyof Score;

export interface Limit {
  measure: Measure;
  bound: 'atMost' | 'atLeast';
  value: number;
}

/**
 * The marks of the municipal machines, from Decreto 170, article 4. The decree takes for granted
 * that the lever's track is covered; without that limit, standing still would pass.
 */
export const PASS_MARKS: Record<PsychoTest, readonly [Limit, ...Limit[]]> = {
  reaction: [
    { measure: 'meanMs', bound: 'atMost', value: 430 },
    { measure: 'hits', bound: 'atLeast', value: 10 },
  ],
  pointer: [
    { measure: 'hits', bound: 'atLeast', value: 24 },
    { measure: 'errors', bound: 'atMost', value: 23 },
    { measure: 'contactMs', bound: 'atLeast', value: 4000 },
  ],
  lever: [
    { measure: 'errors', bound: 'atMost', value: 12 },
    { measure: 'errorMs', bound: 'atMost', value: 5000 },
    { measure: 'covered', bound: 'atLeast', value: 1 },
  ],
};

/** Undefined when `measure` was not taken. A record with no hits stores 0 as its `meanMs`. */
export const getMeasuredValue = (score: Score, measure: Measure) =>
  measure === 'meanMs' && score.hits === 0 ? undefined : score[measure];

export function meetsLimit(score: Score, { measure, bound, value }: Limit) {
  const measured = getMeasuredValue(score, measure);
  if (measured === undefined) return false;
  return bound === 'atMost' ? measured <= value : measured >= value;
}

export const meetsPassMark = (attempt: PsychoAttempt): boolean =>
  PASS_MARKS[attempt.test].every((limit) => meetsLimit(attempt, limit));
