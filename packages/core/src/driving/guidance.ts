import { getPriorityLine, hasTrafficBehind } from './actors';
import { getCarLane, getFrontDistance } from './car';
import { INDICATOR_CONTROLS, LANE_CONTROLS, STEER_CONTROLS, type Control } from './controls';
import { hasStoppedAt } from './counters';

import { isWithin } from './geometry';
import { findNearbyTurn, getSegment, getSide, getSpeedLimitKmh } from './road';
import type { Instruction, Route } from './route';
import type { DrivingState } from './state';
import { convertToKmh } from './units';

const MIRROR_RANGE = 40;
/** How far before a turn signal is due the tutorial asks for it. */
const SIGNAL_CUE_DISTANCE = 50;
const TUTORIAL_SPEEDS_KMH = { minManoeuvre: 12, maxTurn: 25, minCruise: 30 };
/** An instruction to slow down or turn is withheld until its target is this near. */
const INSTRUCTION_RANGE = 120;
/** A stop within this distance of a stop line is taken as meant for it. */
const INTENDED_STOP_RANGE = 35;

export type DrivingWarning = 'overLimit' | 'wrongWay' | 'stoppedShort' | 'trafficOnLeft';

/** As the speedometer shows it. */
export const getSpeedKmh = ({ car }: DrivingState) => Math.round(convertToKmh(car.speed));

/** The route's next instruction, from when it is due until the player has carried it out. */
export function getInstruction(
  { mapJson, rules }: Route,
  { car, counters }: DrivingState,
): Instruction {
  const instruction =
    rules.instructions.find(({ until }) => getFrontDistance(car) < until) ??
    rules.instructions.at(-1);
  if (!instruction) throw new Error('rules.instructions must not be empty.');
  const { until, target, laneOffset } = instruction;
  if (rules.stops.some((stop) => stop.line === target && hasStoppedAt(counters, stop))) {
    return { kind: 'straight', text: 'Bien. Sigue cuando no venga nadie', until };
  }
  const isDue =
    laneOffset === undefined
      ? target === undefined || target - getFrontDistance(car) <= INSTRUCTION_RANGE
      : laneOffset !== getCarLane(mapJson.road, car).offset;
  return isDue ? instruction : { kind: 'straight', text: 'Sigue por tu pista', until };
}

export function getWarning(
  { mapJson: { road }, rules }: Route,
  state: DrivingState,
): DrivingWarning | null {
  const { car, counters } = state;
  if (getSpeedKmh(state) > getSpeedLimitKmh(rules, car.distance)) return 'overLimit';
  if (counters.wrongWayMetres > 0) return 'wrongWay';
  const isStopPending = rules.stops.some(
    (stop) =>
      isWithin(stop.line - car.distance, { from: 0, to: INTENDED_STOP_RANGE }) &&
      !hasStoppedAt(counters, stop),
  );
  if (isStopPending && car.speed === 0) return 'stoppedShort';
  const { lanes } = getSegment(road, car.distance);
  const leftLane = lanes[lanes.indexOf(getCarLane(road, car)) - 1];
  return leftLane && hasTrafficBehind(road, state, leftLane.offset, MIRROR_RANGE)
    ? 'trafficOnLeft'
    : null;
}

function getTutorialControl(route: Route, state: DrivingState): Control | null {
  const { car } = state;
  const laneOffset = getInstruction(route, state).laneOffset ?? car.targetOffset;
  const laneSide = laneOffset === car.targetOffset ? null : getSide(laneOffset - car.targetOffset);
  const turnSignal = route.rules.turnSignals.find(({ from, to }) =>
    isWithin(car.distance, { from: from - SIGNAL_CUE_DISTANCE, to }),
  );
  const signalSide = laneSide ?? turnSignal?.side;
  if (signalSide && car.indicator?.side !== signalSide) return INDICATOR_CONTROLS[signalSide];
  const speedKmh = getSpeedKmh(state);
  if (speedKmh < TUTORIAL_SPEEDS_KMH.minManoeuvre) return 'accelerate';
  if (laneSide) return LANE_CONTROLS[laneSide];
  if (turnSignal) return speedKmh > TUTORIAL_SPEEDS_KMH.maxTurn ? 'brake' : null;
  return speedKmh < TUTORIAL_SPEEDS_KMH.minCruise ? 'accelerate' : null;
}

/** The control to point out: steering at every turn, and each of the others in the tutorial. */
export function getSuggestedControl(route: Route, state: DrivingState): Control | null {
  const { car, actors } = state;
  const turn = findNearbyTurn(route.mapJson.road, car.distance);
  if (turn && car.distance < turn.to) {
    const mustYield =
      car.distance < turn.from &&
      actors.some((actor) => (getPriorityLine(actor) ?? Infinity) < turn.to);
    return mustYield ? null : STEER_CONTROLS[turn.side];
  }
  return route.rules.isTutorial ? getTutorialControl(route, state) : null;
}
