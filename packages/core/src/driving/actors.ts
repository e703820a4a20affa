import { getCarPose, getFrontDistance, type Car } from './car';
import { getPathPose, getRelativePosition, isWithin, movePose, type Size } from './geometry';
import type { Actor, ActorKind, Pose, Road } from './route';
import { convertFromKmh, STEP_SECONDS } from './units';

export const ACTOR_SIZES: Record<ActorKind, Size> = {
  car: { length: 4.4, width: 2 },
  truck: { length: 8, width: 2.5 },
  schoolVan: { length: 5.4, width: 2.1 },
  train: { length: 48, width: 3 },
  cyclist: { length: 1.9, width: 0.7 },
  pedestrian: { length: 0.7, width: 0.9 },
  child: { length: 0.55, width: 0.7 },
};

/** A vehicle matches the speed of whatever is within this gap ahead of it, centre to centre. */
const FOLLOWING_GAP = { from: 1, to: 11 };
const SAME_LANE_TOLERANCE = 2;

export interface ActorState {
  actor: Actor;
  phase: 'waiting' | 'moving' | 'done';
  /** Along the actor's own path. */
  distance: number;
  /** In m/s. */
  speed: number;
  pose: Pose;
}

type MovingBody = Pick<ActorState, 'pose' | 'speed'>;

export const isOnFoot = ({ kind }: Actor) => kind === 'pedestrian' || kind === 'child';

/** People and parked vehicles are always in the scene; traffic only while its script runs. */
export const isPresent = ({ actor, phase }: ActorState) =>
  phase === 'moving' || actor.speedKmh === 0 || isOnFoot(actor);

const isSameDirection = (first: Pose, second: Pose) =>
  Math.cos(first.heading - second.heading) > Math.SQRT1_2;

const isReversed = ({ start, end }: Actor) => end < start;

function getActorPose(road: Road, actor: Actor, distance: number): Pose {
  const pose = getPathPose(actor.path ?? road, distance, actor.offset);
  return isReversed(actor) ? movePose(pose, 0, 0, Math.PI) : pose;
}

export const createActorState = (road: Road, actor: Actor): ActorState => ({
  actor,
  phase: actor.speedKmh === 0 ? 'done' : 'waiting',
  distance: actor.start,
  speed: 0,
  pose: getActorPose(road, actor, actor.start),
});

function getActorSpeed({ actor, pose }: ActorState, bodies: readonly MovingBody[]): number {
  const scriptedSpeed = convertFromKmh(actor.speedKmh);
  if (isOnFoot(actor)) return scriptedSpeed;
  const leader = bodies.find((body) => {
    const { ahead, right } = getRelativePosition(pose, body.pose);
    return (
      isWithin(ahead, FOLLOWING_GAP) &&
      Math.abs(right) < SAME_LANE_TOLERANCE &&
      isSameDirection(pose, body.pose)
    );
  });
  return Math.min(scriptedSpeed, leader?.speed ?? Infinity);
}

const hasReached = (actor: Actor, distance: number, target: number) =>
  isReversed(actor) ? distance <= target : distance >= target;

export function stepActors(road: Road, states: readonly ActorState[], car: Car): ActorState[] {
  const bodies = [{ pose: getCarPose(road, car), speed: car.speed }, ...states.filter(isPresent)];
  return states.map((state) => {
    const { actor, phase } = state;
    if (phase === 'done' || getFrontDistance(car) < actor.trigger) return state;
    const speed = getActorSpeed(state, bodies);
    const distance = state.distance + (isReversed(actor) ? -speed : speed) * STEP_SECONDS;
    return {
      actor,
      phase: hasReached(actor, distance, actor.end) ? 'done' : 'moving',
      distance,
      speed,
      pose: getActorPose(road, actor, distance),
    };
  });
}

/** The line at which the car must wait for this actor, for as long as it has the right of way. */
export function getPriorityLine({ actor, phase, distance }: ActorState): number | undefined {
  if (!actor.priority || phase !== 'moving') return undefined;
  return hasReached(actor, distance, actor.priority.until) ? undefined : actor.priority.line;
}

/** The vehicles moving in the car's direction, each with its gap `ahead` and its road `offset`. */
export function getParallelTraffic(road: Road, states: readonly ActorState[], car: Car) {
  const roadPose = getPathPose(road, car.distance);
  return states
    .filter(({ actor, phase }) => phase === 'moving' && !isOnFoot(actor))
    .filter(({ pose }) => isSameDirection(roadPose, pose))
    .map(({ actor, pose, speed }) => {
      const { ahead, right } = getRelativePosition(roadPose, pose);
      return { actor, speed, ahead, offset: right };
    });
}

/** Whether a vehicle in the lane at `laneOffset` is beside the car, or closing from `range` behind. */
export function hasTrafficBehind(
  road: Road,
  { actors, car }: { actors: readonly ActorState[]; car: Car },
  laneOffset: number,
  range: number,
): boolean {
  return getParallelTraffic(road, actors, car).some(({ actor, ahead, offset, speed }) => {
    const { length } = ACTOR_SIZES[actor.kind];
    const from = speed >= car.speed ? -range : -length;
    return (
      Math.abs(offset - laneOffset) < SAME_LANE_TOLERANCE && isWithin(ahead, { from, to: length })
    );
  });
}
