import { meetsPassMark } from '..';

const ON_THE_MARK = {
  reaction: { test: 'reaction', meanMs: 430, hits: 10, errors: 0 },
  pointer: { test: 'pointer', hits: 24, errors: 23, contactMs: 4000 },
  lever: { test: 'lever', errors: 12, errorMs: 5000, covered: 1 },
};

test.each(Object.values(ON_THE_MARK))('a $test result exactly on the mark meets it', (attempt) => {
  expect(meetsPassMark(attempt)).toBe(true);
});

test.each([
  ['reaction', { meanMs: 431 }],
  ['reaction', { hits: 9 }],
  ['pointer', { hits: 23 }],
  ['pointer', { errors: 24 }],
  ['pointer', { contactMs: 3990 }],
  ['lever', { errors: 13 }],
  ['lever', { errorMs: 5010 }],
  ['lever', { covered: 0.99 }],
])('a %s result misses the mark by %j alone', (name, shortfall) => {
  expect(meetsPassMark({ ...ON_THE_MARK[name], ...shortfall })).toBe(false);
});

test('a record that lacks a measure of the mark does not meet it', () => {
  expect(meetsPassMark({ ...ON_THE_MARK.lever, errorMs: undefined })).toBe(false);
});
