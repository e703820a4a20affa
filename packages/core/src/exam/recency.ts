import type { Question } from '../course';
import type { Learner } from '../records';

/**
 * Returns a lookup of the time, in epoch ms, at which `learner` last saw a question (0 for never).
 * Exam attempts are included because a question left blank has no answer record.
 */
export function createLastSeenLookup(learner: Learner) {
  const examTimes = new Map<string, number>();
  for (const { questionIds, submittedAt } of learner.examAttempts) {
    const submittedAtMs = Date.parse(submittedAt);
    for (const id of questionIds) examTimes.set(id, submittedAtMs);
  }
  return ({ id, conceptId, variation }: Question) =>
    Math.max(learner.concepts.get(conceptId)?.seen[variation] ?? 0, examTimes.get(id) ?? 0);
}
