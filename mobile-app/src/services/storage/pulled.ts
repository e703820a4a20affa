import { DERIVED_KINDS, supersedes, type Change } from '@pista-b/core/records';
import type { Sql } from './database';
import { queuedAmong } from './outbox-table';
import { storedVersions } from './records-table';

const keyOf = ({ kind, id }: Pick<Change, 'kind' | 'id'>) => `${kind}/${id}`;

/** The pulled records that this device lacks, or holds in a version that they replace. */
export async function newsAmong(sql: Sql, pulled: readonly Change[]): Promise<Change[]> {
  const offered = pulled.filter(({ kind }) => !DERIVED_KINDS.has(kind));
  if (offered.length === 0) return [];
  const known = await storedVersions(sql, offered);
  const stored = new Map(known.map((change) => [keyOf(change), change]));
  const unsent = new Set((await queuedAmong(sql, known)).map(keyOf));
  return offered.filter((incoming) => {
    const ours = stored.get(keyOf(incoming));
    if (!ours) return true;
    // The server has already weighed a write that was sent, at a time that it may have clamped.
    const updatedAt = unsent.has(keyOf(ours)) ? ours.updatedAt : incoming.updatedAt;
    return supersedes(incoming, { ...ours, updatedAt });
  });
}
