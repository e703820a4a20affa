import type { Database } from './database';
import { FROM_LIVING_ACCOUNT } from './sql';

export interface MailedCode {
  codeHash: string;
  triesLeft: number;
  expiresAt: Date;
}

export interface CodeRepository {
  /** An account has one code at a time. */
  replace(accountId: string, code: MailedCode): Promise<void>;
  /** Spends one try, or all of them if the code is right. */
  redeem(accountId: string, codeHash: string, now: Date): Promise<boolean>;
}

export class SqlCodeRepository implements CodeRepository {
  constructor(private readonly database: Database) {}

  async replace(accountId: string, { codeHash, triesLeft, expiresAt }: MailedCode) {
    await this.database.rows(
      `INSERT INTO mailed_codes (account_id, code_hash, tries_left, expires_at)
       SELECT id, $2, $3, $4 ${FROM_LIVING_ACCOUNT}
       ON CONFLICT (account_id) DO UPDATE SET code_hash = $2, tries_left = $3, expires_at = $4`,
      [accountId, codeHash, triesLeft, expiresAt],
    );
  }

  async redeem(accountId: string, codeHash: string, now: Date) {
    const [tried] = await this.database.rows<{ matches: boolean }>(
      `UPDATE mailed_codes SET tries_left = CASE code_hash WHEN $2 THEN 0 ELSE tries_left - 1 END
       WHERE account_id = $1 AND tries_left > 0 AND expires_at > $3
       RETURNING code_hash = $2 AS matches`,
      [accountId, codeHash, now],
    );
    return tried?.matches ?? false;
  }
}
