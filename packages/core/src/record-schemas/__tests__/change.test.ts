import fc from 'fast-check';

import { checkChange } from '..';

const at = '2027-01-31T12:00:00.000Z';
const day = '2027-01-31';

/** Each kind with only the fields that it requires. */
const LEAST = {
  answer: {
    questionId: 'q',
    conceptId: 'c',
    variation: 1,
    context: 'route',
    contextId: 'r',
    chosenIndex: 3,
    correct: false,
    at,
    order: 1,
  },
  quizSession: { questionIds: ['q'], startedAt: at, completedAt: at, day },
  topicReading: { topicId: 't', finishedAt: at, day },
  topicCompletion: { readDone: true, quizDone: false },
  conceptProgress: { state: 'reinforce', correctVariations: [] },
  routeRun: {
    routeId: 15,
    mode: 'single',
    score: 100,
    violations: [],
    passed: true,
    finishedAt: at,
    day,
  },
  psychoAttempt: { test: 'lever', meanMs: 412.5, errors: 0, accuracy: 0.9, at, day },
  examAttempt: {
    kind: 'mock',
    questionIds: ['a', 'b'],
    doubleIds: ['a'],
    answers: [0, null],
    startedAt: at,
    submittedAt: at,
    points: 2,
    maxPoints: 38,
    passed: false,
    day,
  },
  achievement: { unlockedAt: at },
  tutorNote: { conceptId: 'c', body: 'Hola', createdAt: at },
  preference: { value: true },
  streak: { streakDays: 3, lastActiveDate: day },
};

const change = (kind, fields = {}, id = 'id') => ({
  kind,
  id,
  updatedAt: at,
  data: { ...LEAST[kind], ...fields },
});

describe.each(Object.keys(LEAST))('%s', (kind) => {
  test('passes unaltered, with fields that a newer app added', () => {
    const sent = change(kind, { added: { list: [' ñ ', '1', null] } });
    expect(JSON.stringify(checkChange(sent))).toBe(JSON.stringify({ change: sent }));
  });

  test('is refused for each field that it lacks', () => {
    for (const field of Object.keys(LEAST[kind])) {
      const { reason } = checkChange(change(kind, { [field]: undefined }));
      expect(reason).toBe(`"data.${field}" is required`);
    }
  });
});

test.each([
  ['answer', { chosenIndex: '1' }, '"data.chosenIndex" must be a number'],
  ['answer', { at: '2027-01-31T12:00:00' }, '"data.at" must be an ISO 8601 time'],
  ['answer', { at: '2027-01-31T25:00:00Z' }, '"data.at" must be an ISO 8601 time'],
  ['answer', { at: '0000-01-01T00:00:00Z' }, '"data.at" must be an ISO 8601 time'],
  ['answer', { at: '2027-01-31T12:00:00+23:00' }, '"data.at" must be an ISO 8601 time'],
  ['answer', { 'a\0': 1 }, 'NUL character'],
  ['answer', { added: ['\udc00'] }, 'lone surrogate'],
  ['answer', { added: JSON.parse('{"__proto__":1}') }, 'named __proto__'],
  ['answer', { added: Infinity }, 'out of range'],
  ['streak', { lastActiveDate: '2027-02-29' }, '"data.lastActiveDate" must be a day'],
  ['routeRun', { violations: [{ type: 'speeding' }] }, '"data.violations[0].at" is required'],
  ['constructor', {}, '"kind" must be one of'],
])('%s with %j is refused', (kind, fields, reason) => {
  expect(checkChange(change(kind, fields)).reason).toContain(reason);
});

test('a record that is too long or too deep is refused', () => {
  const deep = JSON.parse('['.repeat(100_000) + ']'.repeat(100_000));

  expect(checkChange(change('answer', { deep })).reason).toContain('levels deep');
  expect(checkChange(change('answer', { long: 'x'.repeat(16_000) })).reason).toContain('16000');
});

test.each([
  ['reminderOn', false, true],
  ['reminderOn', 'yes', false],
  ['examDate', null, true],
  ['examDate', '2028-02-29', true],
  ['examDate', '31-01-2027', false],
  ['certificateName', '', true],
  ['certificateName', 7, false],
  ['ofANewerApp', 7, true],
])('whether the preference %s takes %j is %s', (id, value, passes) => {
  expect('change' in checkChange(change('preference', { value }, id))).toBe(passes);
});

test('any other JSON gets a reason, never an exception', () => {
  const kinds = fc.constantFrom(...Object.keys(LEAST));
  const junk = fc.oneof(fc.jsonValue(), fc.record({ kind: kinds, data: fc.jsonValue() }));

  fc.assert(
    fc.property(junk, (json) => {
      expect(checkChange(json)).toEqual({ reason: expect.any(String) });
    }),
    { seed: 1 },
  );
});
