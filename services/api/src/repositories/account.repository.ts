import type { User } from '@pista-b/core/api';

import type { Database } from './database';
import { USER_JSON } from './sql';

interface Keys {
  passwordHash: string | null;
  googleId: string | null;
}

export interface Account extends Keys {
  user: User;
  /** Whether anyone has shown that they read this address's mail. */
  emailProven: boolean;
  /** Only the sign-ins of the current generation are valid. */
  generation: number;
}

export type NewAccount = Pick<User, 'id' | 'email' | 'createdAt'> & Keys & { emailProven: boolean };

export interface AccountRepository {
  /** Null when the e-mail or the Google id is taken. */
  add(account: NewAccount): Promise<Account | null>;
  withId(id: string): Promise<Account | null>;
  withEmail(email: string): Promise<Account | null>;
  withGoogleId(googleId: string): Promise<Account | null>;
  linkGoogle(id: string, googleId: string): Promise<Account | null>;
  /** Gives the account to whoever proved its address: new keys, and no earlier sign-in or code. */
  handOver(id: string, keys: Keys): Promise<Account | null>;
  /** Removes all that the account owns, and remembers only that its id was deleted. */
  erase(id: string): Promise<void>;
  wasErased(id: string): Promise<boolean>;
}

const ACCOUNT = `${USER_JSON} AS "user", password_hash AS "passwordHash", google_id AS "googleId",
  email_proven AS "emailProven", generation`;

export class SqlAccountRepository implements AccountRepository {
  constructor(private readonly database: Database) {}

  add({ id, email, emailProven, passwordHash, googleId, createdAt }: NewAccount) {
    return this.one(
      `INSERT INTO accounts (id, email, email_proven, password_hash, google_id, created_at)
       VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING RETURNING ${ACCOUNT}`,
      [id, email, emailProven, passwordHash, googleId, createdAt],
    );
  }

  withId(id: string) {
    return this.one(`SELECT ${ACCOUNT} FROM accounts WHERE id = $1`, [id]);
  }

  withEmail(email: string) {
    return this.one(`SELECT ${ACCOUNT} FROM accounts WHERE email = $1`, [email]);
  }

  withGoogleId(googleId: string) {
    return this.one(`SELECT ${ACCOUNT} FROM accounts WHERE google_id = $1`, [googleId]);
  }

  linkGoogle(id: string, googleId: string) {
    const text = `UPDATE accounts SET google_id = $2 WHERE id = $1 RETURNING ${ACCOUNT}`;
    return this.one(text, [id, googleId]);
  }

  handOver(id: string, { passwordHash, googleId }: Keys) {
    return this.one(
      `WITH revoked AS (DELETE FROM sign_ins WHERE account_id = $1),
            voided AS (DELETE FROM mailed_codes WHERE account_id = $1)
       UPDATE accounts
       SET password_hash = $2, google_id = $3, email_proven = true, generation = generation + 1
       WHERE id = $1 RETURNING ${ACCOUNT}`,
      [id, passwordHash, googleId],
    );
  }

  async erase(id: string) {
    await this.database.rows(
      `WITH erased AS (DELETE FROM accounts WHERE id = $1 RETURNING id, email),
            forgotten AS (DELETE FROM tries WHERE email = (SELECT email FROM erased))
       INSERT INTO deleted_accounts SELECT id FROM erased`,
      [id],
    );
  }

  async wasErased(id: string) {
    const found = await this.database.rows('SELECT FROM deleted_accounts WHERE id = $1', [id]);
    return found.length > 0;
  }

  private async one(text: string, values: unknown[]) {
    const [account] = await this.database.rows<Account>(text, values);
    return account ?? null;
  }
}
