import { needsPremium } from '..';
import { NEW_LEARNER } from '../../records';

const REACTION_TEST = { kind: 'psychoTest', test: 'reaction' };
const MOCK_EXAM = { kind: 'mockExam' };
const FREE_OFFERINGS = [
  { kind: 'chapter', chapter: { free: true } },
  { kind: 'route', routeId: 1 },
  REACTION_TEST,
  MOCK_EXAM,
];
const PREMIUM_OFFERINGS = [
  { kind: 'chapter', chapter: { free: false } },
  { kind: 'route', routeId: 2 },
  { kind: 'practicalExam' },
  { kind: 'finalExam' },
  { kind: 'tutor' },
];

const isLocked = (offering, overrides) => needsPremium({ ...NEW_LEARNER, ...overrides }, offering);

test.each(FREE_OFFERINGS)('the free tier includes %j', (offering) => {
  expect(isLocked(offering)).toBe(false);
});

test.each(PREMIUM_OFFERINGS)('%j is locked without Premium only', (offering) => {
  expect(isLocked(offering)).toBe(true);
  expect(isLocked(offering, { premium: true })).toBe(false);
});

test('one attempt locks that psychometric test', () => {
  expect(isLocked(REACTION_TEST, { psychoAttempts: [{ test: 'reaction' }] })).toBe(true);
});

test('an attempt at one psychometric test does not lock another', () => {
  expect(isLocked(REACTION_TEST, { psychoAttempts: [{ test: 'lever' }] })).toBe(false);
});

test('a mock exam with an answer uses the free attempt', () => {
  expect(isLocked(MOCK_EXAM, { examAttempts: [{ kind: 'mock', answers: [null, 0] }] })).toBe(true);
});

test('a mock exam with no answers does not use the free attempt', () => {
  expect(isLocked(MOCK_EXAM, { examAttempts: [{ kind: 'mock', answers: [null] }] })).toBe(false);
});
