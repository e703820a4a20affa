import { findBestAttempt } from '..';

const PASSING_ATTEMPTS = {
  reaction: { test: 'reaction', meanMs: 300, hits: 10, errors: 0 },
  pointer: { test: 'pointer', hits: 30, errors: 5, contactMs: 5000 },
  lever: { test: 'lever', errors: 3, errorMs: 900, covered: 1 },
};

test('there is no best attempt in an empty history', () => {
  expect(findBestAttempt([])).toBeUndefined();
});

test.each([
  ['reaction', { meanMs: 280 }, { meanMs: 300 }],
  ['reaction', { meanMs: 500 }, { meanMs: 150, hits: 1 }],
  ['pointer', { hits: 31 }, { hits: 30 }],
  ['pointer', { hits: 24 }, { hits: 45, errors: 200 }],
  ['lever', { errors: 2 }, { errors: 3 }],
  ['lever', { errorMs: 800 }, { errorMs: 900 }],
  ['lever', { errors: 20 }, { errors: 0, covered: 0 }],
])('in the %s test, %j ranks above %j', (name, betterFields, worseFields) => {
  const better = { ...PASSING_ATTEMPTS[name], ...betterFields };
  const worse = { ...PASSING_ATTEMPTS[name], ...worseFields };
  expect(findBestAttempt([worse, better, worse])).toBe(better);
});
