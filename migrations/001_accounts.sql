CREATE TABLE accounts (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  email_proven boolean NOT NULL,
  password_hash text,
  google_id text UNIQUE,
  -- Rises when every sign-in is revoked, which also voids one that was being opened just then.
  generation integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL
);

-- A bearer token names one of these rows.
CREATE TABLE sign_ins (
  id uuid PRIMARY KEY,
  account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
  generation integer NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sign_ins (account_id);

-- Tells a deleted account from one that a restored backup lacks.
CREATE TABLE deleted_accounts (id uuid PRIMARY KEY);

CREATE TABLE mailed_codes (
  account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
  code_hash text NOT NULL,
  tries_left integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- Keyed by e-mail, so that an address without an account is answered like any other.
CREATE TABLE tries (
  email text NOT NULL,
  action text NOT NULL,
  count integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (email, action)
);
