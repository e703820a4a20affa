import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { SYNC_LIMITS } from '@pista-b/core/api';

import { onPostgres } from './support/backends';
import { newEmail, outcome, PASSWORD, receipt, times } from './support/client';
import { BUNDLE } from './support/course';
import { quizSession } from './support/records';

const api = onPostgres();

describe('content', () => {
  test('the version needs no token', async () => {
    expect((await api.http().get('/content/version')).body).toEqual({ version: BUNDLE.version });
  });

  test('the bundle comes compressed, and not again while its tag holds', async () => {
    const { body, headers } = await api.http().get('/content/bundle').expect(200);

    expect(body).toEqual(BUNDLE);
    expect(headers['content-encoding']).toBe('gzip');
    await api.http().get('/content/bundle').set('If-None-Match', headers.etag).expect(304);
  });
});

describe('a bad request gets a 4xx that names the cause', () => {
  const HUGE = JSON.stringify({ cursor: 'x'.repeat(SYNC_LIMITS.bytes) });
  const DEEP = '['.repeat(100_000) + ']'.repeat(100_000);
  const GZIP = { 'Content-Encoding': 'gzip' };

  test.each([
    ['broken JSON', '{"cursor":', {}, 400, 'not a valid JSON object'],
    ['null', 'null', {}, 400, 'not a valid JSON object'],
    ['a list', DEEP, {}, 400, '"body" must be of type object'],
    ['a missing field', '{"cursor":null}', {}, 400, '"changes" is required'],
    ['a wrong type', `{"cursor":${DEEP},"changes":[]}`, {}, 400, '"cursor" must be a string'],
    ['plain text', '{}', { 'Content-Type': 'text/plain' }, 400, 'application/json'],
    ['Latin-1', '{}', { 'Content-Type': 'application/json; charset=latin1' }, 400, 'charset'],
    ['broken compression', '{}', GZIP, 400, 'cannot be read'],
    ['a huge body', HUGE, {}, 413, '1000000 bytes'],
    ['a huge compressed body', gzipSync(HUGE), GZIP, 413, '1000000 bytes'],
  ])('%s', async (_what, sent, headers, status, cause) => {
    const request = (await api.register()).post('/sync').type('json').set(headers);
    const { body } = await request
      .serialize((raw) => raw)
      .send(sent)
      .expect(status);

    expect(body.error.message).toContain(cause);
  });

  test.each(['/nothing', '/%E0%A4%A', '/sync'])('GET %s', async (path) => {
    expect(outcome(await api.http().get(path))).toBe('404 not_found');
  });
});

describe('rate limits', () => {
  const limitedTo = (perMinute, proxyHops = 0) =>
    api.another({
      settings: { proxyHops, requestsPerMinute: { address: perMinute, account: perMinute } },
    });
  const loginFrom = (server, address) => server.login(newEmail()).set('X-Forwarded-For', address);

  test('a learner over the limit does not slow another on the same address', async () => {
    const server = await limitedTo(2);
    const [noisy, quiet] = await times(2, () => server.register());
    await times(2, () => noisy.sync());
    const refused = await noisy.send();

    expect(outcome(refused)).toBe('429 too_many_tries');
    expect(refused.headers).toHaveProperty('retry-after');
    expect(outcome(await quiet.send())).toBe('200');
  });

  test.each([
    ['behind a proxy, each client has its own count', 1, '401 wrong_credentials'],
    ['with no proxy, a forwarded address is ignored', 0, '429 too_many_tries'],
  ])('%s', async (_what, proxyHops, expected) => {
    const server = await limitedTo(1, proxyHops);
    await loginFrom(server, '192.0.2.1').expect(401);
    await loginFrom(server, '192.0.2.1').expect(429);

    expect(outcome(await loginFrom(server, '192.0.2.2'))).toBe(expected);
  });

  test('wrong passwords add up across instances', async () => {
    const [second, { email }] = [await api.another(), await api.register()];
    await times(10, (n) => (n % 2 ? api : second).login(email, 'adivinando').expect(401));

    expect(outcome(await second.login(email))).toBe('429 too_many_tries');
  });
});

test('without its settings, only that feature answers 503', async () => {
  const gateways = { mailer: undefined, google: undefined, stores: {}, model: undefined };
  const bare = await api.another({ gateways });
  const phone = await bare.register();
  await api.device(phone).post('/entitlements', receipt('ios')).expect(200);
  await phone.sync([quizSession()]);

  const replies = await Promise.all([
    bare.post('/auth/code', { email: phone.email }),
    bare.post('/auth/google', { idToken: 'dev-google:ana@gmail.com' }),
    bare.post('/apple/notifications', { signedPayload: 'a.b.c' }),
    phone.post('/entitlements', receipt('ios')),
    phone.post('/entitlements', receipt('android')),
    phone.post('/tutor', { requestId: randomUUID(), conceptId: 'urbano', wrongAnswers: [] }),
  ]);
  expect(replies.map(outcome)).toEqual(Array(6).fill('503 unavailable'));
});

test('the log has a JSON line for each request, with no e-mail, password or token', async () => {
  const server = await api.another();
  const phone = await server.register();
  await phone.post(`/sync?token=${phone.token}`).type('json').send(`{"password":"${PASSWORD}`);

  const lines = server.log().trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toMatchObject([
    { method: 'POST', path: '/auth/register', status: 201 },
    { method: 'POST', path: '/sync', status: 400 },
  ]);
  for (const secret of [phone.email, PASSWORD, phone.token]) {
    expect(server.log()).not.toContain(secret);
  }
});
