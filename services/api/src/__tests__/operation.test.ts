import { connect } from 'node:net';
import { pipeline } from 'node:stream';

import { Client } from 'pg';

import { createTestDatabase } from '../../../../test/support/postgres';
import { onPostgres, startInstance } from './support/backends';
import { outcome, times } from './support/client';
import { gate, loopbackSocket } from './support/loopback';
import { answer } from './support/records';

const api = onPostgres();

test('instances that start at once on an empty database all come up, and share it', async () => {
  const database = await createTestDatabase();
  const instances = await times(3, () => startInstance(database.url));
  try {
    const [phone, given] = [await instances[0].register(), answer()];
    await instances[1].device(phone).sync([given]);

    expect((await instances[2].device(phone).sync()).records).toEqual([given]);
  } finally {
    await times(3, (n) => instances[n].stop());
    await database.drop();
  }
});

test('stopping lets a request under way finish its work in the database', async () => {
  const [arrived, released] = [gate(), gate()];
  async function identify() {
    arrived.open();
    await released.opened;
    return { googleId: 'slow', email: 'slow@gmail.com', hostedByGoogle: true };
  }
  const server = await startInstance(api.databaseUrl, { gateways: { google: { identify } } });
  const reply = server.post('/auth/google', { idToken: 'slow' }).then(outcome);
  await arrived.opened;
  const stopped = server.stop();
  released.open();

  expect(await reply).toBe('200');
  await stopped;
});

test('an unexpected failure is logged, and the caller learns nothing of it', async () => {
  const phone = await api.register();
  await api.sql('ALTER TABLE records RENAME TO mislaid');
  const { body } = await phone.send().expect(500);
  await api.sql('ALTER TABLE mislaid RENAME TO records');

  expect(body.error).toEqual({ code: 'internal', message: 'The server failed unexpectedly.' });
  expect(api.log()).toContain('does not exist');
});

describe('when the database goes away', () => {
  const sockets = [];
  let isUp = true;
  let onQuery;

  const proxy = loopbackSocket((socket) => {
    if (!isUp) return socket.destroy();
    const { host, port } = new Client(api.databaseUrl);
    const postgres = connect(host.startsWith('/') ? `${host}/.s.PGSQL.${port}` : { host, port });
    sockets.push(socket.on('data', (bytes) => onQuery?.(bytes)));
    return pipeline(socket, postgres, socket, () => postgres.destroy());
  });

  function behindProxy() {
    const url = new URL(api.databaseUrl);
    url.host = `127.0.0.1:${proxy.port()}`;
    url.searchParams.delete('host');
    return api.another({}, url.href);
  }

  function goDown() {
    isUp = false;
    for (const socket of sockets.splice(0)) socket.destroy();
  }

  test('the server answers 503, signs no one out, and recovers by itself', async () => {
    const server = await behindProxy();
    const [phone, given] = [await server.register(), answer()];
    await phone.sync([given]);

    goDown();
    expect(outcome(await server.http().get('/health'))).toBe('503 unavailable');
    expect(outcome(await phone.send())).toBe('503 unavailable');

    isUp = true;
    expect(outcome(await server.http().get('/health'))).toBe('200');
    expect((await phone.sync()).records).toEqual([given]);
  });

  test('a push that it interrupts is stored once by its retry', async () => {
    const server = await behindProxy();
    const [phone, given] = [await server.register(), answer()];
    onQuery = (bytes) => bytes.includes(given.data.contextId) && goDown();
    expect(outcome(await phone.send([given]))).toBe('503 unavailable');

    [isUp, onQuery] = [true, undefined];
    await phone.sync([given]);
    expect((await phone.sync()).records).toEqual([given]);
  });

  test('connections that PostgreSQL itself ends are replaced', async () => {
    const phone = await api.register();
    await api.sql(
      `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
       WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()`,
    );

    expect(outcome(await phone.send([answer()]))).toBe('200');
    expect(api.log()).toContain('lost an idle database connection');
  });
});
