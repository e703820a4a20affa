import { randomUUID } from 'node:crypto';

import { SYNC_LIMITS } from '@pista-b/core/api';

import { BACKENDS } from './support/backends';
import { outcome } from './support/client';
import {
  answer,
  answers,
  EARLIER,
  idsOf,
  LATER,
  preference,
  quizSession,
  record,
} from './support/records';

describe.each(BACKENDS)('a push %s', (_where, backend) => {
  const api = backend();
  let phone;
  beforeEach(async () => {
    phone = await api.register();
  });

  test('reaches a second device exactly as sent, and is not echoed', async () => {
    const sent = answer({ questionId: 'of-a-newer-course', zeta: { b: [1.5, 'ñ😀"\\'], a: null } });
    expect(await phone.sync([sent])).toMatchObject({ records: [], rejected: [], hasMore: false });

    const tablet = api.device((await api.login(phone.email)).body);
    expect(JSON.stringify((await tablet.sync()).records)).toBe(JSON.stringify([sent]));
  });

  test('changes nothing when repeated', async () => {
    const changes = [answer(), quizSession(), preference('reminderOn', true)];
    const first = await phone.sync(changes);

    expect(await phone.sync(changes)).toEqual(first);
    expect(first.user.wheels).toBe(1);
  });

  test('counts a session sent twice in one request once', async () => {
    const session = quizSession();
    expect((await phone.sync([session, session])).user.wheels).toBe(1);
  });

  test('never rewrites an answer', async () => {
    const given = answer({ correct: false });
    const { cursor } = await phone.sync([given]);
    const edited = { ...given, updatedAt: LATER, data: { ...given.data, correct: true } };

    expect((await phone.sync([edited], cursor)).records).toEqual([given]);
  });

  test('wins when it is the later write, and gets the winner back when it is not', async () => {
    const older = preference('certificateName', 'Ana', EARLIER);
    const newer = preference('certificateName', 'Ana María', LATER);
    await phone.sync([older]);
    const { cursor, records } = await phone.sync([newer]);

    expect(records).toEqual([]);
    expect((await phone.sync([older], cursor)).records).toEqual([newer]);
  });

  test('never turns a read topic back', async () => {
    const read = record('topicCompletion', 'limites', { readDone: true, quizDone: false });
    const unread = record('topicCompletion', 'limites', { readDone: false, quizDone: true }, LATER);
    const { cursor } = await phone.sync([read]);

    expect((await phone.sync([unread], cursor)).records).toEqual([read]);
  });

  test('has a future time clamped, its data kept, and the result sent back', async () => {
    const future = '2031-01-01T00:00:00.000Z';
    const sent = record('achievement', 'first-session', { unlockedAt: future }, future);
    const stored = { ...sent, updatedAt: new Date(api.clock.now()).toISOString() };

    expect((await phone.sync([sent])).records).toEqual([stored]);
    expect((await phone.sync()).records).toEqual([stored]);
  });

  test('fills in the user from derived records, which no device pulls', async () => {
    const streak = (streakDays, updatedAt) =>
      record('streak', 'current', { streakDays, lastActiveDate: '2026-03-02' }, updatedAt);
    const progress = record('conceptProgress', 'urbano', { state: 'new', correctVariations: [] });
    const reminder = preference('reminderOn', true);
    const pushed = await phone.sync([streak(4, LATER), progress, reminder]);
    const pulled = await phone.sync([streak(3, EARLIER)]);

    expect(pushed).toMatchObject({
      rejected: [],
      user: { streakDays: 4, lastActiveDate: '2026-03-02', reminderOn: true },
    });
    expect(pulled.user).toEqual(pushed.user);
    expect(pulled.records).toEqual([reminder]);
  });

  test('cannot grant Premium, wheels or tutor notes', async () => {
    const changes = [
      record('user', phone.user.id, { premium: true, wheels: 99 }),
      record('entitlement', randomUUID(), { platform: 'ios', verifiedAt: EARLIER }),
      record('tutorNote', randomUUID(), { conceptId: 'urbano', body: 'Hola', createdAt: EARLIER }),
      preference('premium', true),
    ];
    const user = { premium: true };
    const { body } = await phone.post('/sync', { cursor: null, changes, user }).expect(200);

    expect(body.rejected.map(({ kind }) => kind)).toEqual(['user', 'entitlement', 'tutorNote']);
    expect(await phone.currentUser()).toEqual(phone.user);
  });

  test("never reads or changes another account's records", async () => {
    const own = [answer(), preference('certificateName', 'Ana', EARLIER)];
    const { cursor } = await phone.sync(own);
    const stranger = await api.register();
    const clash = { ...preference('certificateName', 'Otro', LATER), userId: phone.user.id };

    expect((await stranger.sync([clash])).records).toEqual([]);
    expect(outcome(await stranger.send([], cursor))).toBe('409 cursor_unknown');
    expect((await phone.sync()).records).toEqual(own);
  });

  test('loses only its bad records, each with a reason', async () => {
    const good = answers(2);
    const bad = [
      answer({ correct: 'true' }),
      answer({ note: 'a\0b' }),
      answer({ note: 'half of \ud83d' }),
      { ...answer(), id: '\0' },
      record('horoscope', 'aries', {}),
    ];
    const { rejected } = await phone.sync([good[0], ...bad, null, 7, [], good[1]]);

    expect(rejected).toEqual([
      ...bad.map(({ kind, id }) => ({ kind, id, reason: expect.any(String) })),
      ...Array(3).fill({ kind: '', id: '', reason: '"record" must be of type object' }),
    ]);
    expect((await phone.sync()).records).toEqual(good);
  });

  test('is stored up to the limit, and refused whole past it', async () => {
    const changes = answers(SYNC_LIMITS.changes);
    expect(outcome(await phone.send([answer(), ...changes]))).toBe('413 too_large');
    await phone.sync(changes);

    expect(idsOf((await phone.sync()).records)).toEqual(idsOf(changes));
  });
});
