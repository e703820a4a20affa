import { getRouteStatus, getViolationTitle, scoreDrive, VIOLATION_RULES } from '..';

const repeatViolation = (type, count) => Array.from({ length: count }, (_, at) => ({ type, at }));

test.each([
  ['one minor violation costs 5 points', 'unsignalledLaneChange', 1, { score: 95, passed: true }],
  ['a score of 70 passes', 'unsignalledLaneChange', 6, { score: 70, passed: true }],
  ['a score under 70 fails', 'unsignalledLaneChange', 7, { score: 65, passed: false }],
  ['one serious violation fails with 80 points', 'wrongWay', 1, { score: 80, passed: false }],
  ['the score stops at zero', 'redLight', 6, { score: 0, passed: false }],
])('%s', (_name, type, count, expected) => {
  expect(scoreDrive(repeatViolation(type, count))).toMatchObject(expected);
});

test('every error that fails the municipal exam outright is serious', () => {
  const severities = Object.values(VIOLATION_RULES)
    .filter(({ municipalClass }) => municipalClass === 'reprobatorio')
    .map(({ severity }) => severity);
  expect(new Set(severities)).toEqual(new Set(['serious']));
});

test('a violation type from a later version still has a title', () => {
  expect(getViolationTitle('tailgating')).toBe('Otra falta');
});

test('passing a route opens only the next one', () => {
  const runs = [
    { routeId: 1, passed: true },
    { routeId: 2, passed: false },
  ];
  expect([1, 2, 3].map((routeId) => getRouteStatus(runs, routeId))).toEqual([
    'passed',
    'available',
    'locked',
  ]);
});
