import type { Database } from './database';
import { FROM_LIVING_ACCOUNT } from './sql';

/** Who holds a bearer token. */
export interface Caller {
  accountId: string;
  signInId: string;
}

export interface SignInRepository {
  open(caller: Caller, generation: number): Promise<void>;
  isOpen(caller: Caller): Promise<boolean>;
  close(caller: Caller): Promise<void>;
}

const IS_OPEN = {
  name: 'sign-in-is-open',
  text: `SELECT FROM sign_ins JOIN accounts ON accounts.id = account_id
         WHERE account_id = $1 AND sign_ins.id = $2 AND sign_ins.generation = accounts.generation`,
};

export class SqlSignInRepository implements SignInRepository {
  constructor(private readonly database: Database) {}

  async open({ accountId, signInId }: Caller, generation: number) {
    await this.database.rows(
      `INSERT INTO sign_ins (account_id, id, generation) SELECT id, $2, $3 ${FROM_LIVING_ACCOUNT}`,
      [accountId, signInId, generation],
    );
  }

  async isOpen({ accountId, signInId }: Caller) {
    const found = await this.database.rows(IS_OPEN, [accountId, signInId]);
    return found.length > 0;
  }

  async close({ signInId }: Caller) {
    await this.database.rows('DELETE FROM sign_ins WHERE id = $1', [signInId]);
  }
}
