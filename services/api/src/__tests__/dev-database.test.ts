import { ensureDatabase } from '../../../../dev/server/database';
import { onPostgres } from './support/backends';
import { outcome } from './support/client';
import { loopbackSocket } from './support/loopback';

const api = onPostgres();
let refusal;

/** PostgreSQL's ErrorResponse message. */
function errorResponse(code) {
  const message = Buffer.from(`E0000SFATAL\0C${code}\0Mrefused\0\0`);
  message.writeInt32BE(message.length - 1, 1);
  return message;
}

const refusing = loopbackSocket((socket) =>
  socket.once('data', () => socket.end(refusal ? errorResponse(refusal) : '')),
);

test('a database that exists is left as it is', async () => {
  const phone = await api.register();
  await ensureDatabase(api.databaseUrl);

  expect(outcome(await phone.send())).toBe('200');
});

test.each([
  ['does not answer', null, /^Cannot use PostgreSQL at 127.0.0.1:.* start it, .*$/],
  ['refuses the role', '28000', /^.*createuser --createdb ana.*$/],
  ['refuses the password', '28P01', /^.*password for "ana": set DATABASE_URL=.*$/],
  ['refuses a new database', '42501', /^.*ALTER ROLE "ana" CREATEDB.*$/],
])('when PostgreSQL %s, one line says how to fix it', async (_what, code, advice) => {
  refusal = code;
  const url = `postgres://ana@127.0.0.1:${refusing.port()}/pista_b`;

  await expect(ensureDatabase(url)).rejects.toThrow(advice);
});
