import type { Database } from './database';

export interface Try {
  email: string;
  action: string;
  at: Date;
  /** When the count ends, if this try is its first. */
  expiresAt: Date;
}

export interface TriesRepository {
  /** How many tries there have been, this one included. */
  count(attempt: Try): Promise<number>;
  forget(email: string, action: string): Promise<void>;
  forgetExpired(now: Date): Promise<void>;
}

export class SqlTriesRepository implements TriesRepository {
  constructor(private readonly database: Database) {}

  async count({ email, action, at, expiresAt }: Try) {
    const [tries] = await this.database.rows<{ count: number }>(
      `INSERT INTO tries (email, action, count, expires_at) VALUES ($1, $2, 1, $4)
       ON CONFLICT (email, action) DO UPDATE SET
         count = CASE WHEN tries.expires_at > $3 THEN tries.count + 1 ELSE 1 END,
         expires_at = CASE WHEN tries.expires_at > $3 THEN tries.expires_at ELSE $4 END
       RETURNING count`,
      [email, action, at, expiresAt],
    );
    return tries?.count ?? Infinity;
  }

  async forget(email: string, action: string) {
    await this.database.rows('DELETE FROM tries WHERE email = $1 AND action = $2', [email, action]);
  }

  async forgetExpired(now: Date) {
    await this.database.rows('DELETE FROM tries WHERE expires_at <= $1', [now]);
  }
}
