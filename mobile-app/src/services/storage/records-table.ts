import {
  LEARNER_KINDS,
  learnerWith,
  NEW_LEARNER,
  withId,
  type Change,
  type Day,
  type Draft,
  type Learner,
  type RecordKind,
} from '@pista-b/core/records';
import type { Sql } from './database';

// Rows go in and out as one JSON value, because each value that crosses to SQLite's thread costs
// more than parsing it does.

export const CHANGE_JSON = `json_object('kind', kind, 'id', id, 'updatedAt', updated_at, 'data', json(data))`;

export const IN_KEYS = `(kind, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`;

export const keysOf = (records: readonly { kind: string; id: string }[]) =>
  JSON.stringify(records.map(({ kind, id }) => [kind, id]));

async function select<Kind extends RecordKind>(sql: Sql, where: string, value: string) {
  const [row] = await sql.getAllAsync<{ changes: string }>(
    `SELECT json_group_array(${CHANGE_JSON}) AS changes FROM records WHERE ${where}`,
    [value],
  );
  return JSON.parse(row?.changes ?? '[]') as Change<Kind>[];
}

export const storedVersions = (sql: Sql, changes: readonly Change[]): Promise<Change[]> =>
  select(sql, IN_KEYS, keysOf(changes));

export async function answersTo(sql: Sql, conceptIds: readonly string[]) {
  if (conceptIds.length === 0) return [];
  const where = 'concept_id IN (SELECT value FROM json_each(?))';
  return (await select<'answer'>(sql, where, JSON.stringify(conceptIds))).map(withId);
}

export async function loadLearner(sql: Sql): Promise<Learner> {
  const [records, days] = await Promise.all([
    select(sql, 'kind IN (SELECT value FROM json_each(?))', JSON.stringify(LEARNER_KINDS)),
    sql.getAllAsync<{ day: Day; sessions: number }>(
      `SELECT day, sum(kind = 'quizSession') AS sessions
       FROM records WHERE day IS NOT NULL GROUP BY day`,
      [],
    ),
  ]);
  const activeDays = new Map(days.map(({ day, sessions }) => [day, sessions]));
  return { ...learnerWith(NEW_LEARNER, records), activeDays };
}

export async function putRecords(sql: Sql, changes: readonly Change[]) {
  if (changes.length === 0) return;
  await sql.runAsync(
    `REPLACE INTO records (kind, id, updated_at, data)
     SELECT value ->> 'kind', value ->> 'id', value ->> 'updatedAt', value -> 'data'
     FROM json_each(?)`,
    [JSON.stringify(changes)],
  );
}

/** When the newest stored version of any of `records` was written, in ms; 0 if none is stored. */
export async function latestStamp(sql: Sql, records: readonly Draft[]) {
  const [row] = await sql.getAllAsync<{ stamp: string | null }>(
    `SELECT max(updated_at) AS stamp FROM records WHERE ${IN_KEYS}`,
    [keysOf(records)],
  );
  return row?.stamp ? Date.parse(row.stamp) : 0;
}
