import { supersedes, type Change } from '@pista-b/core/records';

import type { RecordKey } from '../repositories/record.repository';

export const keyOf = ({ kind, id }: RecordKey) => `${kind}/${id}`;

const isSame = (one: Change, other: Change) =>
  one === other ||
  (Date.parse(one.updatedAt) === Date.parse(other.updatedAt) &&
    JSON.stringify(one.data) === JSON.stringify(other.data));

/** A clock that runs ahead must not beat every write until its time comes. */
const clamped = (change: Change, now: number): Change =>
  Date.parse(change.updatedAt) > now
    ? { ...change, updatedAt: new Date(now).toISOString() }
    : change;

/**
 * Merges a push into the records stored under its keys. `corrections` are the winners that differ
 * from what the device sent.
 */
export function mergePush(pushed: Change[], stored: Change[], now: number) {
  const winners = new Map(stored.map((change) => [keyOf(change), change]));
  const writes = new Map<string, Change>();
  const corrections = new Map<string, Change>();

  for (const change of pushed) {
    const key = keyOf(change);
    const incoming = clamped(change, now);
    let winner = winners.get(key);
    if (!winner || (supersedes(incoming, winner) && !isSame(incoming, winner))) {
      winner = incoming;
      winners.set(key, winner);
      writes.set(key, winner);
    }
    if (isSame(change, winner)) corrections.delete(key);
    else corrections.set(key, winner);
  }
  return { writes: [...writes.values()], corrections: [...corrections.values()] };
}
