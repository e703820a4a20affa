import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

import { readGateways } from '../config/gateways.config';
import { onPostgres } from './support/backends';
import { outcome } from './support/client';

const SMTP_PASSWORD = 'p@ss:w/rd';
const received = [];

const smtp = new SMTPServer({
  allowInsecureAuth: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth({ username, password }, _session, done) {
    done(password === SMTP_PASSWORD ? null : new Error('Refused'), { user: username });
  },
  async onData(stream, { envelope }, done) {
    received.push({ to: envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
    done();
  },
});
let socket;
beforeAll(() => once((socket = smtp.listen(0, '127.0.0.1')), 'listening'));
afterAll(() => new Promise((closed) => smtp.close(closed)));
beforeEach(() => {
  received.length = 0;
});

function withSmtp(variables = {}) {
  const { mailer } = readGateways({
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(socket.address().port),
    SMTP_USER: 'pista',
    SMTP_PASSWORD,
    SMTP_REQUIRE_TLS: 'false',
    SMTP_FROM: 'hola@example.com',
    ...variables,
  });
  return { gateways: { mailer } };
}

const api = onPostgres(withSmtp);

test('the code that arrives by SMTP resets the password', async () => {
  const { email } = await api.register();
  await api.post('/auth/code', { email }).expect(204);
  const [{ to, raw }] = received;

  expect(to).toEqual([email]);
  expect(raw).toContain('From: Pista B <hola@example.com>');
  expect(outcome(await api.reset(email, / es (\d{6})/.exec(raw)[1]))).toBe('200');
});

test.each([
  ['refuses the login', { SMTP_PASSWORD: 'not-the-password' }],
  ['offers no TLS, which is required by default,', { SMTP_REQUIRE_TLS: '' }],
])('a mail server that %s gets nothing, and the learner is told', async (_what, variables) => {
  const broken = await api.another(withSmtp(variables));
  const { email } = await api.register();

  expect(outcome(await broken.post('/auth/code', { email }))).toBe('503 unavailable');
  expect(received).toEqual([]);
  expect(broken.log()).not.toMatch(/not-the-password|p@ss/);
});
