import { getResultHistory } from '..';
import { NEW_LEARNER } from '../../records';

const getInstant = (minute) => new Date(Date.UTC(2027, 0, 10, 12, minute)).toISOString();

const getResults = (records) => getResultHistory({ ...NEW_LEARNER, ...records });

const createExamRuns = (examId, { runCount, passedCount }) =>
  Array.from({ length: runCount }, (_, index) => ({
    id: `${examId}/${index}`,
    examId,
    routeId: index + 1,
    passed: index < passedCount,
    finishedAt: getInstant(index),
  }));

test('results of every kind are listed together, newest first', () => {
  const results = getResults({
    examAttempts: [
      { id: 'older-exam', submittedAt: getInstant(1) },
      { id: 'newer-exam', submittedAt: getInstant(4) },
    ],
    routeRuns: [{ id: 'route', finishedAt: getInstant(2) }],
    psychoAttempts: [{ id: 'reaction', test: 'reaction', at: getInstant(3) }],
  });
  expect(results.map(({ id }) => id)).toEqual(['newer-exam', 'reaction', 'route', 'older-exam']);
});

test('the runs of a practical exam are one result, dated by the last run', () => {
  const routeRuns = createExamRuns('exam-1', { runCount: 14, passedCount: 14 });
  expect(getResults({ routeRuns })).toMatchObject([
    { kind: 'practicalExam', id: 'exam-1', passed: true, finishedAt: getInstant(13) },
  ]);
});

test.each([
  { runCount: 14, passedCount: 13 },
  { runCount: 3, passedCount: 3 },
])('a practical exam with $passedCount of $runCount runs passed is failed', (counts) => {
  expect(getResults({ routeRuns: createExamRuns('exam-1', counts) })).toMatchObject([
    { passed: false, passedRouteCount: counts.passedCount },
  ]);
});

test.each([
  [430, true],
  [431, false],
])('a reaction test averaging %i ms has passed = %s', (meanMs, expected) => {
  const psychoAttempts = [{ id: '1', test: 'reaction', meanMs, hits: 10, at: getInstant(0) }];
  expect(getResults({ psychoAttempts })).toMatchObject([{ passed: expected }]);
});
