import { SYNC_LIMITS, type Rejection } from '@pista-b/core/api';
import type { Change } from '@pista-b/core/records';
import type { Sql } from './database';
import { CHANGE_JSON, IN_KEYS, keysOf } from './records-table';

/** What one request carries. A record written again since then has a new entry, and stays. */
export interface Parcel {
  entries: number[];
  changes: Change[];
}

export interface Unsent {
  records: number;
  /** Each is a wheel that the server has yet to count. */
  sessions: number;
}

/** Leaves room for the request's own fields. */
const PARCEL_BYTES = SYNC_LIMITS.bytes * 0.9;

export async function enqueue(sql: Sql, changes: readonly Change[]) {
  if (changes.length === 0) return;
  await sql.runAsync(
    'REPLACE INTO outbox (kind, id) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [keysOf(changes)],
  );
}

export const enqueueEverything = (sql: Sql) =>
  sql.execAsync(
    `REPLACE INTO outbox (kind, id) SELECT kind, id FROM records WHERE kind != 'tutorNote'`,
  );

export const retryRejected = (sql: Sql) =>
  sql.execAsync('UPDATE outbox SET rejected = 0 WHERE rejected');

export async function nextParcel(sql: Sql): Promise<Parcel> {
  const rows = await sql.getAllAsync<{ entry: number; change: string }>(
    `WITH waiting AS (
       SELECT entry, ${CHANGE_JSON} AS change FROM outbox JOIN records USING (kind, id)
       WHERE NOT rejected ORDER BY entry LIMIT ?
     ), sized AS (
       SELECT *, sum(length(CAST(change AS BLOB))) OVER (ORDER BY entry) AS bytes FROM waiting
     )
     SELECT entry, change FROM sized WHERE bytes <= ?`,
    [SYNC_LIMITS.changes, PARCEL_BYTES],
  );
  return {
    entries: rows.map(({ entry }) => entry),
    changes: rows.map(({ change }) => JSON.parse(change) as Change),
  };
}

export async function markDelivered(sql: Sql, parcel: Parcel, rejected: readonly Rejection[]) {
  if (parcel.entries.length === 0) return;
  const carried = 'entry IN (SELECT value FROM json_each(?))';
  const entries = JSON.stringify(parcel.entries);
  await sql.runAsync(`UPDATE outbox SET rejected = 1 WHERE ${carried} AND ${IN_KEYS}`, [
    entries,
    keysOf(rejected),
  ]);
  await sql.runAsync(`DELETE FROM outbox WHERE ${carried} AND NOT rejected`, [entries]);
}

export const queuedAmong = (sql: Sql, changes: readonly Change[]) =>
  sql.getAllAsync<Pick<Change, 'kind' | 'id'>>(`SELECT kind, id FROM outbox WHERE ${IN_KEYS}`, [
    keysOf(changes),
  ]);

export async function countUnsent(sql: Sql): Promise<Unsent> {
  const [unsent = { records: 0, sessions: 0 }] = await sql.getAllAsync<Unsent>(
    `SELECT count(*) AS records, total(kind = 'quizSession') AS sessions FROM outbox`,
    [],
  );
  return unsent;
}
