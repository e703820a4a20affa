import { HOUR, MINUTE } from '../time';
import { BACKENDS } from './support/backends';
import { newEmail, outcome, times } from './support/client';

const otherThan = (code) => (code === '000000' ? '000001' : '000000');

describe.each(BACKENDS)('a mailed code %s', (_where, backend) => {
  const api = backend();
  let phone, email, code;
  beforeEach(async () => {
    phone = await api.register();
    email = phone.email;
    code = await api.mailedCode(email);
  });

  test('signs in, sets the password and revokes every other token', async () => {
    const typed = ` ${code.slice(0, 3)} ${code.slice(3)}`;
    const { body } = await api.reset(email.toUpperCase(), typed, 'clave nueva').expect(200);

    expect(await api.device(body).currentUser()).toEqual(phone.user);
    expect(outcome(await phone.send())).toBe('401 signed_out');
    expect(outcome(await api.login(email))).toBe('401 wrong_credentials');
    expect(outcome(await api.login(email, 'clave nueva'))).toBe('200');
  });

  test('works once, even for requests that race', async () => {
    const replies = await times(3, () => api.reset(email, code));
    expect(replies.map(outcome).sort()).toEqual(['200', '400 wrong_code', '400 wrong_code']);
  });

  test.each([
    [10 * MINUTE - 1, '200'],
    [10 * MINUTE, '400 wrong_code'],
  ])('after %i ms gives %s', async (age, expected) => {
    api.clock.advance(age);
    expect(outcome(await api.reset(email, code))).toBe(expected);
  });

  test.each([
    [4, '200'],
    [5, '400 wrong_code'],
  ])('after %i wrong tries gives %s', async (wrongTries, expected) => {
    await times(wrongTries, () => api.reset(email, otherThan(code)).expect(400));
    expect(outcome(await api.reset(email, code))).toBe(expected);
  });

  test('is not spent by a password that is too short', async () => {
    expect(outcome(await api.reset(email, code, 'corta'))).toBe('400 invalid_request');
    expect(outcome(await api.reset(email, code))).toBe('200');
  });

  test('opens no other account', async () => {
    const stranger = await api.register();
    expect(outcome(await api.reset(stranger.email, code))).toBe('400 wrong_code');
    expect(outcome(await api.reset(newEmail(), code))).toBe('400 wrong_code');
  });

  test('is replaced by the next one', async () => {
    const next = await api.mailedCode(email);

    expect(outcome(await api.reset(email, code))).toBe('400 wrong_code');
    expect(outcome(await api.reset(email, next))).toBe('200');
  });

  test('is asked for in the same way with or without an account, five times an hour', async () => {
    const [known, unknown] = [(await api.register()).email, newEmail()];
    for (const address of [known, unknown]) {
      const replies = await times(6, () => api.post('/auth/code', { email: address }));
      expect(replies.map(outcome).sort()).toEqual([...Array(5).fill('204'), '429 too_many_tries']);
    }
    expect(api.mailbox.filter(({ to }) => to === unknown)).toEqual([]);
  });

  test('cannot be guessed by asking for one after another', async () => {
    for (let round = 0; round < 4; round++) {
      await times(5, () => api.reset(email, otherThan(code)).expect(400));
      api.clock.advance(HOUR);
      code = await api.mailedCode(email);
    }
    expect(outcome(await api.reset(email, code))).toBe('429 too_many_tries');
  });

  test('lets the owner back into an account that wrong passwords locked', async () => {
    await times(11, () => api.login(email, 'adivinando'));
    await api.reset(email, code, 'clave nueva').expect(200);

    expect(outcome(await api.login(email, 'clave nueva'))).toBe('200');
  });
});
