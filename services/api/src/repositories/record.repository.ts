import type { User } from '@pista-b/core/api';
import type { Change } from '@pista-b/core/records';

import type { Database } from './database';
import { isoText, USER_JSON } from './sql';

/** A place in an account's sequence of records, as of a revision: null before the first write. */
export interface Cursor {
  position: number;
  revision: string | null;
}

export type RecordKey = Pick<Change, 'kind' | 'id'>;

export interface Lookup {
  keys: RecordKey[];
  after: Cursor;
  limit: number;
}

/** One consistent view of an account. */
export interface Snapshot {
  user: User;
  head: Cursor;
  /** The records that have the keys asked for. */
  stored: Change[];
  /** The records after the cursor, in order. */
  newer: { position: number; change: Change }[];
  /** Whether the cursor is a place in this history. */
  knowsCursor: boolean;
}

export interface Revision {
  /** The revision that this one follows. */
  parent: string | null;
  head: Cursor;
  entries: { position: number | null; change: Change }[];
  user: User;
}

export interface RecordRepository {
  /** Null when the account is gone. */
  read(accountId: string, lookup: Lookup): Promise<Snapshot | null>;
  /** Writes it whole, or returns false if its parent is no longer the newest revision. */
  commit(revision: Revision): Promise<boolean>;
}

const CHANGE_JSON = `json_build_object(
  'kind', kind, 'id', id, 'updatedAt', ${isoText('updated_at')}, 'data', data
)`;

const READ = {
  name: 'records-read',
  // LIMIT 1 keeps the planner to one index probe per key, however long the history is.
  text: `
    SELECT ${USER_JSON} AS "user",
      json_build_object('position', position, 'revision', revision) AS head,
      (SELECT coalesce(json_agg(change), '[]')
       FROM unnest($2::text[], $3::text[]) AS asked (kind, id), LATERAL (
         SELECT ${CHANGE_JSON} AS change FROM records
         WHERE account_id = $1 AND kind = asked.kind AND id = asked.id LIMIT 1
       ) found) AS stored,
      (SELECT coalesce(json_agg(page ORDER BY position), '[]')
       FROM (
         SELECT position, ${CHANGE_JSON} AS change FROM records
         WHERE account_id = $1 AND position > $4 ORDER BY position LIMIT $6
       ) page) AS newer,
      $5::uuid IS NULL OR EXISTS (
        SELECT FROM revisions WHERE account_id = $1 AND id = $5 AND position >= $4
      ) AS "knowsCursor"
    FROM accounts WHERE id = $1`,
};

const COMMIT = {
  name: 'records-commit',
  text: `
    WITH moved AS (
      UPDATE accounts SET revision = $3, position = $4,
        wheels = $5, streak_days = $6, last_active_date = $7, reminder_on = $8
      WHERE id = $1 AND revision IS NOT DISTINCT FROM $2
      RETURNING id, revision, position
    ), written AS (
      INSERT INTO records (account_id, kind, id, position, updated_at, data)
      SELECT moved.id, entry.* FROM moved, json_to_recordset($9)
        AS entry (kind text, id text, position bigint, "updatedAt" timestamptz, data json)
      ON CONFLICT (account_id, kind, id) DO UPDATE
      SET position = excluded.position, updated_at = excluded.updated_at, data = excluded.data
    )
    INSERT INTO revisions (account_id, id, position) SELECT * FROM moved RETURNING id`,
};

export class SqlRecordRepository implements RecordRepository {
  constructor(private readonly database: Database) {}

  async read(accountId: string, { keys, after, limit }: Lookup) {
    const [snapshot] = await this.database.rows<Snapshot>(READ, [
      accountId,
      keys.map(({ kind }) => kind),
      keys.map(({ id }) => id),
      after.position,
      after.revision,
      limit,
    ]);
    return snapshot ?? null;
  }

  async commit({ parent, head, entries, user }: Revision) {
    const rows = entries.map(({ position, change: { kind, id, updatedAt, data } }) => ({
      kind,
      id,
      position,
      updatedAt,
      data,
    }));
    const committed = await this.database.rows(COMMIT, [
      user.id,
      parent,
      head.revision,
      head.position,
      user.wheels,
      user.streakDays,
      user.lastActiveDate,
      user.reminderOn,
      JSON.stringify(rows),
    ]);
    return committed.length > 0;
  }
}
