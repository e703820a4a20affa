import {
  getSelectedSide,
  INDICATOR_CONTROLS,
  LANE_CONTROLS,
  STEER_CONTROLS,
  type ControlInput,
} from './controls';
import { getPathPose, movePose, type Size } from './geometry';
import { findNearbyTurn, getNearestLane, getSegment, getSide } from './road';
import type { Road, Route, Side } from './route';
import { convertFromKmh, STEP_SECONDS } from './units';

export const CAR_SIZE: Size = { length: 4.4, width: 2 };

/** In m/s². */
const ACCELERATION = 2.2;
const BRAKING = 5;
const ROLLING_RESISTANCE = 0.6;
/** With no pedal held, the car keeps any speed above this one, which frees the player's thumb. */
const MIN_CRUISE_SPEED = convertFromKmh(4);

/** Sideways speeds, in m/s. */
const STEERING_LATERAL_SPEED = 1.2;
const LANE_CHANGE_LATERAL_SPEED = 2.6;
const MAX_YAW = 0.4;
const MAX_CURVATURE = 1 / 3.5;
/** The distance over which the car closes the gap to its target yaw. */
const YAW_RESPONSE_DISTANCE = 1;
const LOOKAHEAD = { minDistance: 3.5, seconds: 0.55 };

const SIDE_SIGNS = { left: -1, right: 1 } as const;

/** The player's car, in the main road's coordinates. */
export interface Car {
  distance: number;
  offset: number;
  /** The car's heading minus the road's. */
  yaw: number;
  /** In m/s. */
  speed: number;
  /** The centre of the lane that the car settles in when the player does not steer. */
  targetOffset: number;
  indicator: { side: Side; sinceDistance: number } | null;
}

const clampMagnitude = (value: number, limit: number) => Math.max(-limit, Math.min(limit, value));

export const getFrontDistance = (car: Car) => car.distance + CAR_SIZE.length / 2;

export const getCarPose = (road: Road, car: Car) =>
  movePose(getPathPose(road, car.distance, car.offset), 0, 0, car.yaw);

export const getCarLane = (road: Road, car: Car) =>
  getNearestLane(getSegment(road, car.distance), car.offset);

/** The lanes that the car's centre moved between. Running wide in a turn is not a lane change. */
export function findLaneChange(road: Road, previous: Car, current: Car) {
  const segment = getSegment(road, current.distance);
  const from = getNearestLane(segment, previous.offset);
  const to = getNearestLane(segment, current.offset);
  if (from === to) return undefined;
  const turn = findNearbyTurn(road, current.distance);
  if (turn && current.distance >= turn.from) return undefined;
  return { from, to, side: getSide(to.offset - from.offset), laneLine: segment.laneLine };
}

function getAcceleration({ speed }: Car, input: ControlInput): number {
  if (input.has('brake')) return -BRAKING;
  if (input.has('accelerate')) return ACCELERATION;
  return speed < MIN_CRUISE_SPEED ? -ROLLING_RESISTANCE : 0;
}

function getTargetOffset(road: Road, car: Car, laneChange: Side | null): number {
  if (!laneChange) return car.targetOffset;
  const { lanes } = getSegment(road, car.distance);
  const lane = getCarLane(road, car);
  const isAborting =
    lane.offset !== car.targetOffset && getSide(car.targetOffset - lane.offset) !== laneChange;
  if (isAborting) return lane.offset;
  return (lanes[lanes.indexOf(lane) + SIDE_SIGNS[laneChange]] ?? lane).offset;
}

function getTargetYaw({ speed, offset, targetOffset }: Car, manualSteering: Side | null): number {
  const getYawLimit = (lateralSpeed: number) => Math.min(MAX_YAW, Math.atan2(lateralSpeed, speed));
  if (manualSteering) return SIDE_SIGNS[manualSteering] * getYawLimit(STEERING_LATERAL_SPEED);
  const lookahead = Math.max(LOOKAHEAD.minDistance, speed * LOOKAHEAD.seconds);
  const yaw = Math.atan2(targetOffset - offset, lookahead);
  return clampMagnitude(yaw, getYawLimit(LANE_CHANGE_LATERAL_SPEED));
}

function moveCar(road: Road, car: Car, input: ControlInput): Car {
  const segment = getSegment(road, car.distance);
  const steering = getSelectedSide(input, STEER_CONTROLS);
  const isSteeringIntoTurn =
    steering !== null && steering === findNearbyTurn(road, car.distance)?.side;
  const manualSteering = isSteeringIntoTurn ? null : steering;

  // On the inside of a curve, a metre driven covers more than a metre of the reference line.
  const referenceScale = 1 / (1 - segment.curvature * car.offset);
  const correction = (getTargetYaw(car, manualSteering) - car.yaw) / YAW_RESPONSE_DISTANCE;
  const curvature =
    segment.isTurn && !isSteeringIntoTurn
      ? 0
      : clampMagnitude(segment.curvature * referenceScale + correction, MAX_CURVATURE);

  const speed = Math.max(0, car.speed + getAcceleration(car, input) * STEP_SECONDS);
  const driven = speed * STEP_SECONDS;
  const progress = driven * Math.cos(car.yaw) * referenceScale;
  return {
    speed,
    distance: car.distance + progress,
    offset: car.offset + driven * Math.sin(car.yaw),
    yaw: car.yaw + curvature * driven - segment.curvature * progress,
    targetOffset: manualSteering
      ? getCarLane(road, car).offset
      : getTargetOffset(road, car, getSelectedSide(input, LANE_CONTROLS)),
    indicator: car.indicator,
  };
}

/** A press toggles the indicator, and it cancels itself after a lane change or a turn. */
function getIndicator({ mapJson, rules }: Route, previous: Car, current: Car, input: ControlInput) {
  const side = getSelectedSide(input, INDICATOR_CONTROLS);
  if (side) {
    return side === current.indicator?.side ? null : { side, sinceDistance: current.distance };
  }
  const hasEndedTurn = rules.turnSignals.some(
    ({ cancelAt }) => previous.distance < cancelAt && current.distance >= cancelAt,
  );
  return hasEndedTurn || findLaneChange(mapJson.road, previous, current) ? null : current.indicator;
}

export function stepCar(route: Route, car: Car, input: ControlInput): Car {
  const moved = moveCar(route.mapJson.road, car, input);
  return { ...moved, indicator: getIndicator(route, car, moved, input) };
}
