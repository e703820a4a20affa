import { routeSchema } from '@pista-b/core/bundle-schema';
import { getSuggestedControl, scoreDrive } from '@pista-b/core/driving';
import { routes } from '..';
import { createDriver, simulateDrive } from '../../../test/support/driver-policy';

/** By route id: the rule that a careless driver ignores, and the violation that follows. */
const LESSONS = {
  1: ['indicators', 'unsignalledLaneChange'],
  2: ['lowerLimits', 'speeding'],
  3: ['stops', 'missedStop'],
  4: ['priority', 'failedToYield'],
  5: ['lights', 'redLight'],
  6: ['indicators', 'unsignalledTurn'],
  7: ['priority', 'failedToYield'],
  8: ['priority', 'pedestrianPriority'],
  9: ['lowerLimits', 'speeding'],
  10: ['priority', 'failedToYield'],
  11: ['cyclists', 'closePass'],
  12: ['stops', 'missedRailwayStop'],
  13: ['mirror', 'unsafeLaneChange'],
  14: ['parkingSigns', 'prohibitedParking'],
};

const getRoute = (routeId) => routes.find(({ id }) => id === routeId);
const getResult = (route, driver) => scoreDrive(simulateDrive(route, driver).state.violations);
const getViolationTypes = (route, driver) =>
  getResult(route, driver).violations.map(({ type }) => type);

test('the routes are numbered from 1 to 14', () => {
  expect(routes.map(({ id }) => id)).toEqual(Object.keys(LESSONS).map(Number));
});

describe.each(routes)('route $id, $title', (route) => {
  const [ignoredRule, expectedViolation] = LESSONS[route.id];

  test('a careful driver scores 100', () => {
    expect(getResult(route, createDriver())).toEqual({ score: 100, passed: true, violations: [] });
  });

  test('a careful drive takes one to two minutes', () => {
    const { elapsedMs } = simulateDrive(route).state;
    expect(elapsedMs).toBeGreaterThanOrEqual(60_000);
    expect(elapsedMs).toBeLessThanOrEqual(120_000);
  });

  test(`a driver who ignores ${ignoredRule} commits ${expectedViolation}`, () => {
    expect(getViolationTypes(route, createDriver(ignoredRule))).toContain(expectedViolation);
  });

  test('standing still fails by timeout', () => {
    expect(getResult(route, () => [])).toMatchObject({
      passed: false,
      violations: [{ type: 'timeout' }],
    });
  });

  test('leaving the road ends the drive as failed', () => {
    const { passed, violations } = getResult(route, () => ['accelerate', 'steerRight']);
    expect([passed, violations.at(-1).type]).toEqual([false, 'offRoad']);
  });

  test('holding only the accelerator fails', () => {
    expect(getResult(route, () => ['accelerate']).passed).toBe(false);
  });
});

test('a player who presses only what the tutorial suggests scores 100 on route 1', () => {
  const followSuggestion = (route, state) => [getSuggestedControl(route, state)].filter(Boolean);
  expect(getResult(getRoute(1), followSuggestion).score).toBe(100);
});

test.each([6, 7, 10])('the turns of route %i cannot be taken without steering', (routeId) => {
  expect(getViolationTypes(getRoute(routeId), createDriver('steering'))).toEqual(['offRoad']);
});

test('a turn at the speed limit is too fast', () => {
  expect(getViolationTypes(getRoute(1), createDriver('turnSpeed'))).toEqual(['fastTurn']);
});

test('each roundabout exit needs the right indicator', () => {
  expect(getViolationTypes(getRoute(10), createDriver('indicators'))).toEqual([
    'unsignalledTurn',
    'unsignalledTurn',
  ]);
});

test('driving past the parking bay fails route 14', () => {
  expect(getResult(getRoute(14), createDriver('parking'))).toMatchObject({
    passed: false,
    violations: [{ type: 'missedParking' }],
  });
});

test('the same controls give the same drive', () => {
  expect(simulateDrive(getRoute(10))).toEqual(simulateDrive(getRoute(10)));
});

describe('the route schema', () => {
  const getError = (route) => routeSchema.validate(route, { convert: false }).error?.message;

  test('accepts every route', () => {
    expect(routes.map(getError).filter(Boolean)).toEqual([]);
  });

  test.each([
    ['checkpointQuestionIds', (route) => route.checkpointQuestionIds.pop()],
    ['quizQuestionIds', (route) => route.quizQuestionIds.pop()],
    ['mapJson.road.segments[0].lanes', (route) => (route.mapJson.road.segments[0].lanes = [])],
    ['mapJson.actors[0].kind', (route) => (route.mapJson.actors[0].kind = 'horse')],
    ['rules.finishDistance', (route) => (route.rules.finishDistance = 0)],
    ['rules.instructions', (route) => route.rules.instructions.reverse()],
  ])('rejects an invalid %s', (field, corrupt) => {
    const route = JSON.parse(JSON.stringify(getRoute(3)));
    corrupt(route);
    expect(getError(route)).toContain(`"${field}"`);
  });
});
