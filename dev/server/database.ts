import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

const NO_SUCH_DATABASE = '3D000';
const ROLE_REFUSED = '28000';
const WRONG_PASSWORD = '28P01';
const NOT_ALLOWED = '42501';
const DEBIAN_SOCKETS = '/var/run/postgresql';
const SET_URL = 'set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/pista_b';

/** Linux packages let the OS user in through the socket, and ask for a password over TCP. */
function localUrl(): string {
  const url = `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/pista_b`;
  return existsSync(`${DEBIAN_SOCKETS}/.s.PGSQL.5432`) ? `${url}?host=${DEBIAN_SOCKETS}` : url;
}

const { DATABASE_URL = '' } = process.env;
export const DEV_DATABASE_URL = DATABASE_URL.trim() || localUrl();

const detailsOf = (error: unknown): { code?: string; message?: string; cause?: unknown } =>
  typeof error === 'object' && error ? error : {};

function adviceOn(error: unknown, { user = '', host, port }: Client): string {
  const { code, message = '' } = detailsOf(error);
  if (code === WRONG_PASSWORD || message.includes('SASL')) {
    return `PostgreSQL wants the right password for "${user}": ${SET_URL}`;
  }
  if (code === ROLE_REFUSED) {
    return `PostgreSQL refuses the role "${user}": run \`sudo -u postgres createuser --createdb ${user}\`, or ${SET_URL}`;
  }
  if (code === NOT_ALLOWED) {
    return `The role "${user}" may not create a database: run \`sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'\`, or ${SET_URL}`;
  }
  return `Cannot use PostgreSQL at ${host}:${port} (${message || String(code)}): start it, or ${SET_URL}`;
}

async function run(url: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (cause) {
    throw new Error(adviceOn(cause, client), { cause });
  } finally {
    await client.end();
  }
}

function parse(url: string): URL {
  if (url.startsWith('postgres') && URL.canParse(url)) return new URL(url);
  throw new Error(`DATABASE_URL is not a PostgreSQL address: ${SET_URL}`);
}

/** The address of another database on the same server. */
export function siblingUrl(url: string, database: string): string {
  const sibling = parse(url);
  sibling.pathname = database;
  return sibling.href;
}

/** For statements about a database, which cannot run inside it. */
export const runOnServer = (url: string, statement: string) =>
  run(siblingUrl(url, 'postgres'), statement);

/** Creates the database if it is missing. A failure's message says in one line how to fix it. */
export async function ensureDatabase(url: string): Promise<void> {
  const { database: name = '' } = new Client(parse(url).href);
  try {
    await run(url, 'SELECT 1');
  } catch (error) {
    if (detailsOf(detailsOf(error).cause).code !== NO_SUCH_DATABASE) throw error;
    await runOnServer(
      url,
      `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  }
}
