import { SqlAccountRepository, type AccountRepository } from './account.repository';
import { SqlCodeRepository, type CodeRepository } from './code.repository';
import type { Database } from './database';
import { SqlEntitlementRepository, type EntitlementRepository } from './entitlement.repository';
import { SqlRecordRepository, type RecordRepository } from './record.repository';
import { SqlSignInRepository, type SignInRepository } from './sign-in.repository';
import { SqlTriesRepository, type TriesRepository } from './tries.repository';

export interface Repositories {
  accounts: AccountRepository;
  signIns: SignInRepository;
  codes: CodeRepository;
  tries: TriesRepository;
  records: RecordRepository;
  entitlements: EntitlementRepository;
  /** Fails when the storage does not answer. */
  ping: () => Promise<void>;
}

export const sqlRepositories = (database: Database): Repositories => ({
  accounts: new SqlAccountRepository(database),
  signIns: new SqlSignInRepository(database),
  codes: new SqlCodeRepository(database),
  tries: new SqlTriesRepository(database),
  records: new SqlRecordRepository(database),
  entitlements: new SqlEntitlementRepository(database),
  ping: () => database.ping(),
});
