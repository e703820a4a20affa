import { randomBytes } from 'node:crypto';

import {
  DEV_DATABASE_URL,
  ensureDatabase,
  runOnServer,
  siblingUrl,
} from '../../dev/server/database';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database of its own, on the server that development uses. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `pista_b_test_${randomBytes(8).toString('hex')}`;
  const url = siblingUrl(DEV_DATABASE_URL, name);
  await ensureDatabase(url);
  return { url, drop: () => runOnServer(url, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`) };
}
