/** Released migrations never change: add another to the end. */
export const JOURNAL_MIGRATIONS = [
  `CREATE TABLE records (
     kind TEXT NOT NULL,
     id TEXT NOT NULL,
     updated_at TEXT NOT NULL,
     data TEXT NOT NULL,
     concept_id TEXT AS (iif(kind = 'answer', data ->> 'conceptId', NULL)) STORED,
     day TEXT AS (data ->> 'day') STORED,
     PRIMARY KEY (kind, id)
   );
   CREATE INDEX answers_by_concept ON records (concept_id) WHERE concept_id IS NOT NULL;
   CREATE INDEX activities_by_day ON records (day, kind) WHERE day IS NOT NULL;

   CREATE TABLE outbox (
     entry INTEGER PRIMARY KEY AUTOINCREMENT,
     kind TEXT NOT NULL,
     id TEXT NOT NULL,
     rejected INTEGER NOT NULL DEFAULT 0,
     UNIQUE (kind, id)
   );

   CREATE TABLE device_state (name TEXT PRIMARY KEY, value TEXT NOT NULL)`,
];
