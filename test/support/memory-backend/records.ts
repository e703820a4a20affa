import type { Cursor, RecordRepository } from '@pista-b/api/repositories/record.repository';
import { START } from '@pista-b/api/services/cursor';
import { keyOf } from '@pista-b/api/services/merge-push';

import { accountOf, type Holdings, type Memory } from './memory';

const recordsAfter = ({ records }: Holdings, after: Cursor) =>
  [...records.values()]
    .flatMap(({ position, change }) =>
      position !== null && position > after.position ? [{ position, change }] : [],
    )
    .sort((one, other) => one.position - other.position);

export const memoryRecords = (memory: Memory): RecordRepository => ({
  read(accountId, { keys, after, limit }) {
    const holdings = memory.accounts.get(accountId);
    if (!holdings) return Promise.resolve(null);
    return Promise.resolve({
      user: accountOf(memory, holdings).user,
      head: holdings.revisions.at(-1) ?? START,
      stored: keys.flatMap((key) => holdings.records.get(keyOf(key))?.change ?? []),
      newer: recordsAfter(holdings, after).slice(0, limit),
      knowsCursor: [START, ...holdings.revisions].some(
        ({ revision, position }) => revision === after.revision && position >= after.position,
      ),
    });
  },
  commit({ parent, head, entries, user }) {
    const holdings = memory.accounts.get(user.id);
    const newest = holdings?.revisions.at(-1) ?? START;
    if (!holdings || newest.revision !== parent) return Promise.resolve(false);

    for (const entry of entries) holdings.records.set(keyOf(entry.change), entry);
    holdings.revisions.push(head);
    holdings.account.user = user;
    return Promise.resolve(true);
  },
});
