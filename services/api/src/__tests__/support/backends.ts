import { Client } from 'pg';

import { DEV_SETTINGS, standIns } from '../../../../../dev/server/stand-ins';
import { startMemoryBackend } from '../../../../../test/support/memory-backend';
import { createTestDatabase } from '../../../../../test/support/postgres';
import { openLog } from '../../config/logger.config';
import { serveApi } from '../../server';
import { clientOf } from './client';
import { BUNDLE } from './course';

function movableClock() {
  let time = Date.parse('2026-06-01T12:00:00.000Z');
  return { now: () => time, advance: (ms) => (time += ms) };
}

/** One server on the given database. `gateways` and `settings` replace the dev ones. */
export async function startInstance(databaseUrl, { gateways = {}, settings = {} } = {}) {
  const clock = movableClock();
  const dev = standIns();
  const logLines = [];
  const server = await serveApi({
    settings: { ...DEV_SETTINGS, databaseUrl, host: '127.0.0.1', port: 0, ...settings },
    bundle: BUNDLE,
    gateways: { ...dev.gateways, ...gateways },
    logger: openLog('info', { write: (line) => logLines.push(line) }),
    now: clock.now,
  });
  const url = `http://127.0.0.1:${server.port}`;
  const client = clientOf({ url, mailbox: dev.mailbox });
  return { ...server, ...client, url, clock, mailbox: dev.mailbox, log: () => logLines.join('') };
}

async function query(url, text, values) {
  const client = new Client(url);
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** A server on a PostgreSQL database of its own, for the enclosing suite. */
export function onPostgres(options = () => ({})) {
  const api = {};
  const others = [];
  let database;

  beforeAll(async () => {
    database = await createTestDatabase();
    Object.assign(api, await startInstance(database.url, await options()), {
      databaseUrl: database.url,
      sql: (text, values) => query(database.url, text, values),
      /** A second server on the same database, until the test ends. */
      async another(itsOptions, url = database.url) {
        others.push(await startInstance(url, itsOptions));
        return others.at(-1);
      },
    });
  });
  afterEach(() => Promise.all(others.splice(0).map((other) => other.stop())));
  afterAll(async () => {
    await api.stop?.();
    await database?.drop();
  });
  return api;
}

export function inMemory() {
  const api = {};
  beforeAll(async () => {
    const clock = movableClock();
    const backend = await startMemoryBackend({ bundle: BUNDLE, now: clock.now });
    Object.assign(api, backend, clientOf(backend), { clock });
  });
  afterAll(() => api.stop());
  return api;
}

/** The app's tests trust the in-memory backend, so it is held to the same guarantees. */
export const BACKENDS = [
  ['on PostgreSQL', onPostgres],
  ['in memory', inMemory],
];
