import { passedRouteIds } from '../progress';
import type { RouteRun } from '../records';

export type RouteStatus = 'locked' | 'available' | 'passed';

/** Passing a route opens the next. Premium is a separate lock, decided by `needsPremium`. */
export function getRouteStatus(runs: readonly RouteRun[], routeId: number): RouteStatus {
  const passedIds = passedRouteIds(runs);
  if (passedIds.has(routeId)) return 'passed';
  return routeId === 1 || passedIds.has(routeId - 1) ? 'available' : 'locked';
}

/** The best score among the route's passed runs, or 0 without one. */
export const getBestScore = (runs: readonly RouteRun[], routeId: number) =>
  Math.max(
    0,
    ...runs.filter((run) => run.routeId === routeId && run.passed).map(({ score }) => score),
  );
