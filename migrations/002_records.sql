CREATE TABLE records (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  kind text COLLATE "C" NOT NULL,
  id text COLLATE "C" NOT NULL,
  -- Its place in the account's sequence of writes. Null for the kinds that no device pulls.
  position bigint,
  updated_at timestamptz NOT NULL,
  -- json rather than jsonb, which would reorder what the device sent.
  data json NOT NULL,
  PRIMARY KEY (account_id, kind, id)
);
CREATE INDEX ON records (account_id, position) WHERE position IS NOT NULL;

-- One row for each write to an account's records. A cursor names one, so a cursor from a history
-- that a restored backup has lost is never taken for a place in the new one.
CREATE TABLE revisions (
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  id uuid NOT NULL,
  position bigint NOT NULL,
  PRIMARY KEY (account_id, id)
);

-- The newest revision, and what the records add up to, so that no request counts them.
ALTER TABLE accounts
  ADD revision uuid,
  ADD position bigint NOT NULL DEFAULT 0,
  ADD wheels integer NOT NULL DEFAULT 0 CHECK (wheels >= 0),
  ADD streak_days bigint NOT NULL DEFAULT 0,
  ADD last_active_date date,
  ADD reminder_on boolean NOT NULL DEFAULT false;
