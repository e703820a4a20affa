import { sumOf } from '../lists';
import { VIOLATION_RULES, type Severity, type Violation } from './violations';

export const MAX_ROUTE_SCORE = 100;
export const ROUTE_PASS_SCORE = 70;
export const PENALTIES: Record<Severity, number> = { minor: 5, serious: 20 };

export interface DriveResult {
  score: number;
  passed: boolean;
  violations: Violation[];
}

/** A drive that ends short of its goal does so with a serious violation, so it never passes. */
export function scoreDrive(violations: readonly Violation[]): DriveResult {
  const severities = violations.map(({ type }) => VIOLATION_RULES[type].severity);
  const score = Math.max(0, MAX_ROUTE_SCORE - sumOf(severities, (severity) => PENALTIES[severity]));
  return {
    score,
    passed: score >= ROUTE_PASS_SCORE && !severities.includes('serious'),
    violations: [...violations],
  };
}

/** A failed drive is worse than a passed one, whatever their scores. */
export function getWorseResult(first: DriveResult, second: DriveResult): DriveResult {
  if (first.passed !== second.passed) return first.passed ? second : first;
  return first.score < second.score ? first : second;
}
