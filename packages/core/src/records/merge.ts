import type { Change, RecordKind } from './records';

/** Facts about the past: once written they never change, so a repeat is ignored. */
const FINAL_KINDS: ReadonlySet<RecordKind> = new Set([
  'answer',
  'quizSession',
  'topicReading',
  'routeRun',
  'psychoAttempt',
  'examAttempt',
  'tutorNote',
]);

/** Pushed for the server's record, and recomputed on each device instead of being pulled. */
export const DERIVED_KINDS: ReadonlySet<RecordKind> = new Set(['conceptProgress', 'streak']);

/**
 * The one rule for merging, on the server and on devices: whether `incoming` replaces `stored`,
 * which has its kind and id. The last write wins, except where that would undo something earned.
 */
export function supersedes(incoming: Change, stored: Change): boolean {
  if (FINAL_KINDS.has(stored.kind)) return false;
  if (incoming.kind === 'achievement' && stored.kind === 'achievement') {
    return Date.parse(incoming.data.unlockedAt) < Date.parse(stored.data.unlockedAt);
  }
  if (incoming.kind === 'topicCompletion' && stored.kind === 'topicCompletion') {
    if (incoming.data.readDone !== stored.data.readDone) return incoming.data.readDone;
  }
  return Date.parse(incoming.updatedAt) >= Date.parse(stored.updatedAt);
}
