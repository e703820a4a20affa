import { supersedes } from '..';

const EARLIER = '2027-01-01T10:00:00.000Z';
const LATER = '2027-01-02T10:00:00.000Z';

function compareVersions(kind, earlierData, laterData) {
  const earlier = { kind, id: 'record', updatedAt: EARLIER, data: earlierData };
  const later = { kind, id: 'record', updatedAt: LATER, data: laterData };
  return { laterWins: supersedes(later, earlier), earlierWins: supersedes(earlier, later) };
}

test('the last write wins', () => {
  const result = compareVersions('preference', { value: true }, { value: false });
  expect(result).toEqual({ laterWins: true, earlierWins: false });
});

test('a stored answer is immutable', () => {
  const result = compareVersions('answer', { correct: false }, { correct: true });
  expect(result).toEqual({ laterWins: false, earlierWins: false });
});

test('readDone never reverts to false', () => {
  const result = compareVersions('topicCompletion', { readDone: true }, { readDone: false });
  expect(result).toEqual({ laterWins: false, earlierWins: true });
});

test('an achievement keeps its earliest unlockedAt', () => {
  const result = compareVersions('achievement', { unlockedAt: EARLIER }, { unlockedAt: LATER });
  expect(result).toEqual({ laterWins: false, earlierWins: true });
});
