import { getPathPose, movePose } from '@pista-b/core/driving';
import type { Actor } from '@pista-b/core/driving';
import type { Piece } from '../assemble';
import {
  createArc,
  createLane,
  createSign,
  createStraight,
  getSignRef,
  LEFT_OFFSET,
  SINGLE_LANE,
} from './segments';

const MOTORWAY_LIMIT_KMH = 80;
const RAMP_LIMIT_KMH = 50;
const SPEED_CHANGE_LANE_LENGTH = 300;
/** How much of the motorway is drawn before the entry and after the exit. */
const EXTENSION_LENGTH = 200;
const TRAFFIC_RUN_LENGTH = 1100;

/** The reference line follows the ramps, so the motorway's own lanes lie to its left. */
const THROUGH_LANES = [createLane('forward', 2 * LEFT_OFFSET), createLane('forward', LEFT_OFFSET)];
const SPEED_CHANGE_SEGMENT = createStraight(SPEED_CHANGE_LANE_LENGTH, [
  ...THROUGH_LANES,
  ...SINGLE_LANE,
]);
const EXTENSION = [createStraight(EXTENSION_LENGTH, THROUGH_LANES)];
const RAMP = createArc('right', 110, Math.PI / 6, SINGLE_LANE, 'solid');

export const addMotorwayEntry = (): Piece => (start, origin) => {
  const laneStart = start + RAMP.length;
  const laneEnd = laneStart + SPEED_CHANGE_LANE_LENGTH;
  const laneOrigin = getPathPose({ origin, segments: [RAMP] }, RAMP.length);
  const script = {
    path: { origin: laneOrigin, segments: [{ length: TRAFFIC_RUN_LENGTH, curvature: 0 }] },
    end: TRAFFIC_RUN_LENGTH,
    trigger: laneStart - 40,
  };
  const actors: Actor[] = [
    { ...script, kind: 'truck', offset: LEFT_OFFSET, start: -90, speedKmh: 78 },
    { ...script, kind: 'car', offset: LEFT_OFFSET, start: -230, speedKmh: 76 },
    { ...script, kind: 'car', offset: 2 * LEFT_OFFSET, start: -70, speedKmh: 80 },
    { ...script, kind: 'car', offset: 2 * LEFT_OFFSET, start: -120, speedKmh: 80 },
  ];
  return {
    segments: [RAMP, SPEED_CHANGE_SEGMENT],
    sideRoads: [{ origin: movePose(laneOrigin, -EXTENSION_LENGTH), segments: EXTENSION }],
    signs: [createSign('RPI-1', laneStart - 15), createSign('PF-1b', laneEnd - 60)],
    speedLimits: [{ distance: laneStart, kmh: MOTORWAY_LIMIT_KMH }],
    actors,
    instructions: [
      { kind: 'straight', text: 'Sigue hacia la autopista', target: laneStart, until: laneStart },
      {
        kind: 'left',
        text: 'Señaliza y entra cuando la pista esté libre',
        laneOffset: LEFT_OFFSET,
        target: laneEnd,
        until: laneEnd,
      },
    ],
  };
};

export const addMotorway =
  (length: number): Piece =>
  (start) => ({
    segments: [createStraight(length, [...THROUGH_LANES, createLane('shoulder', 0)])],
    instructions: [
      { kind: 'straight', text: 'Circula por la pista derecha', until: start + length },
    ],
  });

export const addMotorwayExit = (): Piece => (start, origin) => {
  const rampStart = start + SPEED_CHANGE_LANE_LENGTH;
  return {
    segments: [SPEED_CHANGE_SEGMENT, RAMP],
    sideRoads: [{ origin: movePose(origin, SPEED_CHANGE_LANE_LENGTH), segments: EXTENSION }],
    signs: [createSign('ID-2', start - 300), createSign('ID-1a', start + 20)],
    speedLimits: [{ distance: rampStart, kmh: RAMP_LIMIT_KMH }],
    instructions: [
      {
        kind: 'right',
        text: 'Señaliza y toma la pista de salida',
        imageRef: getSignRef('ID-1a'),
        laneOffset: 0,
        until: rampStart - 110,
      },
      {
        kind: 'slow',
        text: `Baja a ${RAMP_LIMIT_KMH} km/h en la pista de salida`,
        target: rampStart,
        until: rampStart,
      },
    ],
  };
};
