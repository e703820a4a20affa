import { randomUUID } from 'node:crypto';

import jwt from 'jsonwebtoken';

import { HOUR, MINUTE } from '../time';
import { BACKENDS, onPostgres } from './support/backends';
import { newEmail, outcome, PASSWORD, receipt, times } from './support/client';
import { answer, quizSession } from './support/records';

describe.each(BACKENDS)('accounts %s', (_where, backend) => {
  const api = backend();
  const register = (email, password = PASSWORD) => api.post('/auth/register', { email, password });

  test('registering signs in a free learner, whatever else the body claims', async () => {
    const email = newEmail();
    const { body } = await api.post('/auth/register', { email, password: PASSWORD, premium: true });

    expect(body.user).toEqual({
      id: expect.any(String),
      email,
      createdAt: new Date(api.clock.now()).toISOString(),
      premium: false,
      premiumSince: null,
      streakDays: 0,
      lastActiveDate: null,
      wheels: 0,
      reminderOn: false,
    });
    expect(await api.device(body).currentUser()).toEqual(body.user);
  });

  test('case, spaces and the way a keyboard writes ñ make no difference', async () => {
    const { body } = await register(' Ana.Perez@Example.COM ', 'contraseña'.normalize('NFD'));

    expect(body.user.email).toBe('ana.perez@example.com');
    expect(outcome(await api.login('ANA.perez@example.com\r\n', 'contraseña'))).toBe('200');
  });

  test('an e-mail gets one account, even from requests that race', async () => {
    const email = newEmail();
    const replies = await times(3, () => register(email));

    expect(replies.map(outcome).sort()).toEqual(['201', '409 email_taken', '409 email_taken']);
  });

  test.each([
    ['ana', PASSWORD, '"email" must be an e-mail address.'],
    ['ana\0@example.com', PASSWORD, '"email" must be an e-mail address.'],
    [['ana@example.com'], PASSWORD, '"email" must be a string.'],
    ['ana@example.com', 'siete77', '"password" must have at least 8 characters.'],
    ['ana@example.com', 'ñ'.repeat(37), '"password" must fit in 72 bytes.'],
  ])('registering %j with %j names what is wrong', async (email, password, message) => {
    const { body } = await register(email, password).expect(400);
    expect(body.error).toEqual({ code: 'invalid_request', message });
  });

  test("text past bcrypt's 72 bytes is not ignored", async () => {
    const [email, longest] = [newEmail(), 'x'.repeat(72)];
    await register(email, longest).expect(201);

    expect(outcome(await api.login(email, `${longest}y`))).toBe('400 invalid_request');
  });

  test('a wrong password and an unknown e-mail get the same answer', async () => {
    const { email } = await api.register();
    const wrong = await api.login(email, 'corta');

    expect(outcome(wrong)).toBe('401 wrong_credentials');
    expect((await api.login(newEmail())).body).toEqual(wrong.body);
  });

  test('ten wrong passwords lock that e-mail alone, for 15 minutes', async () => {
    const [victim, neighbour] = await times(2, () => api.register());
    const guesses = await times(14, () => api.login(victim.email, 'adivinando'));

    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    expect(outcome(await api.login(victim.email))).toBe('429 too_many_tries');
    expect(outcome(await victim.send())).toBe('200');
    expect(outcome(await api.login(neighbour.email))).toBe('200');
    api.clock.advance(15 * MINUTE);
    expect(outcome(await api.login(victim.email))).toBe('200');
  });

  test('right passwords never add up to a lock', async () => {
    const { email } = await api.register();
    for (let n = 0; n < 12; n++) expect(outcome(await api.login(email))).toBe('200');
  });

  test('a token lasts until its own device signs out', async () => {
    const phone = await api.register();
    const tablet = api.device((await api.login(phone.email)).body);
    api.clock.advance(10_000 * HOUR);
    await phone.post('/auth/logout').expect(204);

    expect(outcome(await phone.send())).toBe('401 signed_out');
    expect(outcome(await tablet.send())).toBe('200');
    expect(jwt.decode(tablet.token)).not.toHaveProperty('exp');
  });

  test('a token that this server did not sign opens nothing', async () => {
    const claims = jwt.decode((await api.register()).token);
    const unsigned = jwt.sign(claims, '', { algorithm: 'none' });

    for (const token of ['', 'a.b.c', jwt.sign(claims, 'another secret'), unsigned]) {
      expect(outcome(await api.device({ token }).send())).toBe('401 signed_out');
    }
    for (const path of ['/sync', '/tutor', '/entitlements', '/auth/logout']) {
      expect(outcome(await api.post(path, {}))).toBe('401 signed_out');
    }
    expect(outcome(await api.http().delete('/account'))).toBe('401 signed_out');
  });

  test('deletion tells every device, and frees the e-mail for a fresh start', async () => {
    const phone = await api.register();
    const tablet = api.device((await api.login(phone.email)).body);
    await phone.sync([answer()]);
    await phone.deleteAccount().expect(204);

    expect(outcome(await api.login(phone.email))).toBe('401 wrong_credentials');
    const again = await api.register(phone.email);
    expect((await again.sync()).records).toEqual([]);
    expect(outcome(await tablet.send())).toBe('401 account_deleted');
    expect(outcome(await phone.deleteAccount())).toBe('401 account_deleted');
  });
});

describe('in the database', () => {
  const api = onPostgres();

  async function tablesNaming({ id, email }) {
    const found = [];
    const tables = await api.sql("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
    for (const { tablename } of tables) {
      const text = JSON.stringify(await api.sql(`TABLE ${tablename}`));
      if (text.includes(id) || text.includes(email)) found.push(tablename);
    }
    return found.sort();
  }

  async function busyLearner() {
    const phone = await api.register();
    await phone.sync([answer(), quizSession()]);
    await phone.post('/entitlements', receipt('ios')).expect(200);
    const asked = { requestId: randomUUID(), conceptId: 'urbano', wrongAnswers: [] };
    await phone.post('/tutor', asked).expect(200);
    await api.mailedCode(phone.email);
    return phone;
  }

  test("deletion leaves only the account's id, and all of everyone else's rows", async () => {
    const [leaving, staying] = await times(2, busyLearner);
    await leaving.deleteAccount().expect(204);

    expect(await tablesNaming(leaving.user)).toEqual(['deleted_accounts']);
    expect((await tablesNaming(staying.user)).join(' ')).toBe(
      'accounts entitlements mailed_codes records revisions sign_ins tries',
    );
  });

  test('requests that race a deletion leave no row and cause no server error', async () => {
    await times(5, async () => {
      const phone = await api.register();
      const code = await api.mailedCode(phone.email);
      const replies = await Promise.all([
        phone.send([answer()]),
        phone.post('/entitlements', receipt('android')),
        api.login(phone.email),
        phone.deleteAccount(),
        phone.deleteAccount(),
        api.reset(phone.email, code),
      ]);

      expect(replies.filter(({ status }) => status >= 500)).toEqual([]);
      if (!replies.some(({ status }) => status === 204)) return;
      const { id } = phone.user;
      expect(await tablesNaming({ id, email: id })).toEqual(['deleted_accounts']);
    });
  });

  test('passwords and codes are stored only as hashes', async () => {
    const { user, email } = await api.register();
    await api.mailedCode(email);
    const [stored] = await api.sql(
      'SELECT password_hash, code_hash FROM accounts JOIN mailed_codes ON account_id = id WHERE id = $1',
      [user.id],
    );

    expect(stored.password_hash).toMatch(/^\$2b\$/);
    expect(stored.code_hash).toMatch(/^[\da-f]{64}$/);
  });
});
