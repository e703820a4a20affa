import { getParallelTraffic, type ActorState } from './actors';
import { getCarLane, getFrontDistance, type Car } from './car';
import { isWithin } from './geometry';
import { getSpeedLimitKmh } from './road';
import type { MandatoryStop, Route } from './route';
import { convertToKmh, STEP_MS, STEP_SECONDS } from './units';

const SPEEDING_MARGIN_KMH = 5;
/** The oncoming lane may be used while the vehicle to overtake is within this gap ahead. */
const OVERTAKING_GAP = { from: -40, to: 60 };
/** How far before its line a stop still counts. */
const STOP_ZONE_LENGTH = 10;

/** What the detectors need to know of earlier steps. */
export interface Counters {
  /** Time above the margin since the car was last within the speed limit. */
  speedingMs: number;
  stoppedMs: number;
  /** Where the car's front was at its latest full stop. */
  lastStopDistance: number;
  wrongWayMetres: number;
  /** Driven along a shoulder or a parking lane. */
  roadsideMetres: number;
}

export const INITIAL_COUNTERS: Counters = {
  speedingMs: 0,
  stoppedMs: 0,
  lastStopDistance: 0,
  wrongWayMetres: 0,
  roadsideMetres: 0,
};

export const hasStoppedAt = ({ lastStopDistance }: Counters, { line }: MandatoryStop) =>
  lastStopDistance >= line - STOP_ZONE_LENGTH;

function getSpeedingMs({ rules }: Route, { speedingMs }: Counters, car: Car): number {
  const excessKmh = convertToKmh(car.speed) - getSpeedLimitKmh(rules, car.distance);
  if (excessKmh <= 0) return 0;
  return excessKmh > SPEEDING_MARGIN_KMH ? speedingMs + STEP_MS : speedingMs;
}

export function stepCounters(
  route: Route,
  counters: Counters,
  car: Car,
  actors: readonly ActorState[],
): Counters {
  const { road } = route.mapJson;
  const { kind } = getCarLane(road, car);
  const driven = car.speed * STEP_SECONDS;
  const isStopped = car.speed === 0;
  const isWrongWay =
    kind === 'oncoming' &&
    !getParallelTraffic(road, actors, car).some(({ ahead }) => isWithin(ahead, OVERTAKING_GAP));
  const isOnRoadside = kind === 'shoulder' || kind === 'parking';
  return {
    speedingMs: getSpeedingMs(route, counters, car),
    stoppedMs: isStopped ? counters.stoppedMs + STEP_MS : 0,
    lastStopDistance: isStopped ? getFrontDistance(car) : counters.lastStopDistance,
    wrongWayMetres: isWrongWay ? counters.wrongWayMetres + driven : 0,
    roadsideMetres: isOnRoadside ? counters.roadsideMetres + driven : 0,
  };
}
