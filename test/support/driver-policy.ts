import {
  convertFromKmh,
  countReachedCheckpoints,
  createDrivingState,
  findNearbyTurn,
  getFrontDistance,
  getInstruction,
  getLightColor,
  getParallelTraffic,
  getPriorityLine,
  getSegment,
  getSide,
  getSpeedLimitKmh,
  getWarning,
  hasStoppedAt,
  INDICATOR_CONTROLS,
  isHoldControl,
  isWithin,
  LANE_CONTROLS,
  locateSegments,
  STEER_CONTROLS,
  STEP_MS,
  stepDriving,
} from '@pista-b/core/driving';

/** How often a test driver may change its controls: about a person's reaction time. */
export const DECISION_MS = 200;

const PLANNED_DECELERATION = 3;
const TURN_SPEED = convertFromKmh(20);
const STOP_GAP = 3;

/** The speed from which the car can slow to `finalSpeed` within `gap` metres. */
const getApproachSpeed = (gap, finalSpeed = 0) =>
  Math.sqrt(finalSpeed ** 2 + 2 * PLANNED_DECELERATION * Math.max(0, gap));

const getCyclists = (route, { actors, car }) =>
  getParallelTraffic(route.mapJson.road, actors, car).filter(
    ({ actor }) => actor.kind === 'cyclist',
  );

const getLineSpeeds = (lines, car) =>
  lines
    .filter((line) => line > getFrontDistance(car))
    .map((line) => getApproachSpeed(line - STOP_GAP - getFrontDistance(car)));

/** Each rule gives the speeds that it caps the car at. */
const SPEED_RULES = {
  lowerLimits: ({ rules }, { car }) => [
    convertFromKmh(getSpeedLimitKmh(rules, car.distance)),
    ...rules.speedLimits
      .filter(({ distance }) => distance > car.distance)
      .map(({ distance, kmh }) =>
        getApproachSpeed(distance - car.distance - 8, convertFromKmh(kmh)),
      ),
  ],
  turnSpeed: ({ mapJson }, { car }) =>
    locateSegments(mapJson.road)
      .filter(({ segment, to }) => segment.isTurn && to > car.distance)
      .map(({ from }) => getApproachSpeed(from - car.distance, TURN_SPEED)),
  stops: ({ rules }, { car, counters }) =>
    getLineSpeeds(
      rules.stops.filter((stop) => !hasStoppedAt(counters, stop)).map(({ line }) => line),
      car,
    ),
  lights: (_route, { car, trafficLights }) =>
    getLineSpeeds(
      trafficLights
        .filter((state) => getLightColor(state) !== 'green')
        .map(({ light }) => light.line),
      car,
    ),
  priority: (_route, { car, actors }) =>
    getLineSpeeds(
      actors.flatMap((actor) => getPriorityLine(actor) ?? []),
      car,
    ),
  cyclists: (route, state) =>
    getCyclists(route, state)
      .filter(({ ahead, offset }) => ahead > 0 && Math.abs(offset - state.car.offset) < 3)
      .map(({ ahead, speed }) => getApproachSpeed(ahead - 14, speed)),
  mirror: (route, state) =>
    getInstruction(route, state).laneOffset < state.car.targetOffset &&
    getWarning(route, state) === 'trafficOnLeft'
      ? [convertFromKmh(55)]
      : [],
};

const getParkingZone = ({ rules }, ignored) =>
  ignored.includes('parking')
    ? undefined
    : rules.parking?.[ignored.includes('parkingSigns') ? 'prohibited' : 'bay'];

function choosePedal(route, state, ignored, previousControls) {
  const { car } = state;
  const parkingZone = getParkingZone(route, ignored);
  const targetSpeed = Math.min(
    convertFromKmh(
      Math.max(route.rules.speedLimits[0].kmh, getSpeedLimitKmh(route.rules, car.distance)),
    ),
    parkingZone ? getApproachSpeed(parkingZone.to - 10 - car.distance) : Infinity,
    ...Object.entries(SPEED_RULES).flatMap(([name, getSpeeds]) =>
      ignored.includes(name) ? [] : getSpeeds(route, state),
    ),
  );
  if (car.speed > targetSpeed) return 'brake';
  const deadBand = previousControls.includes('accelerate') ? 0.6 : 1.5;
  return car.speed < targetSpeed - deadBand ? 'accelerate' : undefined;
}

function chooseLaneOffset(route, state, ignored) {
  const { car, actors } = state;
  const { lanes, laneLine } = getSegment(route.mapJson.road, car.distance);
  if (car.distance > getParkingZone(route, ignored)?.from) return lanes.at(-1).offset;
  if (lanes[0].kind !== 'oncoming')
    return getInstruction(route, state).laneOffset ?? car.targetOffset;
  const hasOncomingTraffic = actors.some(
    ({ actor, phase, distance }) =>
      phase === 'moving' && actor.end < actor.start && distance > car.distance,
  );
  const isOvertaking =
    !ignored.includes('cyclists') &&
    laneLine === 'dashed' &&
    !hasOncomingTraffic &&
    getCyclists(route, state).some(({ ahead }) => isWithin(ahead, { from: -10, to: 35 }));
  return isOvertaking ? lanes[0].offset : 0;
}

/** The indicator first, and the lane change on a later decision. */
function chooseManoeuvre(route, state, ignored) {
  const { car } = state;
  const laneOffset = chooseLaneOffset(route, state, ignored);
  const laneSide =
    laneOffset === car.targetOffset ? undefined : getSide(laneOffset - car.targetOffset);
  const turnSignal = route.rules.turnSignals.find(({ from, to }) =>
    isWithin(car.distance, { from: from - 20, to }),
  );
  const signalSide = laneSide ?? turnSignal?.side;
  if (signalSide && car.indicator?.side !== signalSide && !ignored.includes('indicators')) {
    return INDICATOR_CONTROLS[signalSide];
  }
  const isBlocked =
    laneSide === 'left' &&
    getWarning(route, state) === 'trafficOnLeft' &&
    !ignored.includes('mirror');
  return isBlocked ? undefined : LANE_CONTROLS[laneSide];
}

function chooseSteering({ mapJson }, { car }, ignored) {
  const turn = findNearbyTurn(mapJson.road, car.distance);
  return turn && car.distance < turn.to && !ignored.includes('steering')
    ? STEER_CONTROLS[turn.side]
    : undefined;
}

/**
 * A driver that acts only through the player's controls. It obeys every rule but the `ignored`:
 * keys of SPEED_RULES, 'indicators', 'steering', 'parking' or 'parkingSigns'.
 */
export const createDriver =
  (...ignored) =>
  (route, state, previousControls) =>
    [
      choosePedal(route, state, ignored, previousControls),
      chooseSteering(route, state, ignored),
      chooseManoeuvre(route, state, ignored),
    ].filter(Boolean);

/** Holds or presses `controls` for `durationMs`. */
export function applyControls(route, initialState, controls, durationMs = DECISION_MS) {
  const heldControls = new Set(controls.filter(isHoldControl));
  let state = stepDriving(route, initialState, new Set(controls));
  for (let elapsedMs = STEP_MS; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    state = stepDriving(route, state, heldControls);
  }
  return state;
}

/** Drives to the end. `legs` holds the controls of each decision, split at the checkpoints. */
export function simulateDrive(route, driver = createDriver()) {
  const legs = [];
  let state = createDrivingState(route);
  let controls = [];
  while (!state.isFinished) {
    controls = driver(route, state, controls);
    (legs[countReachedCheckpoints(route, state)] ??= []).push(controls);
    state = applyControls(route, state, controls);
  }
  return { state, legs };
}
