import { getPathPose, getTotalLength, movePose } from '@pista-b/core/driving';
import type { Pose, Road } from '@pista-b/core/driving';
import type { Piece } from '../assemble';
import {
  APPROACH_LENGTH,
  ARM_LENGTH,
  ARMS,
  createApproach,
  getArmEntry,
  getArmExit,
  TRIGGER_GAP,
} from './junctions';
import {
  createArc,
  createLane,
  createSign,
  createStraight,
  getSignRef,
  LANE_WIDTH,
  QUARTER_TURN,
} from './segments';
import { createPlatoon } from './traffic';

const RING_RADIUS = 16;
const RING_LANES = [createLane('forward', 0, 6)];
const SLIP_RADIUS = 12;
/** The angle at which an entry or exit arc is tangent to the ring. */
const SLIP_ANGLE = Math.acos((SLIP_RADIUS + LANE_WIDTH / 2) / (SLIP_RADIUS + RING_RADIUS));
const SLIP_ARC = createArc('right', SLIP_RADIUS, SLIP_ANGLE);
const ROUNDABOUT_SIZE = 2 * (SLIP_RADIUS + RING_RADIUS) * Math.sin(SLIP_ANGLE);
const EXIT_LENGTH = 40;

const EXITS = {
  second: { arm: ARMS.opposite, name: 'segunda', ringAngle: 2 * SLIP_ANGLE },
  third: { arm: ARMS.left, name: 'tercera', ringAngle: 2 * SLIP_ANGLE + QUARTER_TURN },
};

const createRingArc = (angle: number) => createArc('left', RING_RADIUS, angle, RING_LANES);

function createSideRoads(ownEntry: Pose, exitArm: number): Road[] {
  const ringOrigin = getPathPose({ origin: ownEntry, segments: [SLIP_ARC] }, SLIP_ARC.length);
  const arms = Object.values(ARMS).flatMap((arm): Road[] => {
    const entry = getArmEntry(ownEntry, ROUNDABOUT_SIZE, arm);
    const isOnRoute = arm === ARMS.own || arm === exitArm;
    return [
      { origin: entry, segments: [SLIP_ARC] },
      {
        origin: movePose(entry, 0, -LANE_WIDTH),
        segments: [createArc('left', SLIP_RADIUS, SLIP_ANGLE)],
      },
      ...(isOnRoute ? [] : [{ origin: getArmExit(entry), segments: [createStraight(ARM_LENGTH)] }]),
    ];
  });
  return [{ origin: ringOrigin, segments: [createRingArc(2 * Math.PI)] }, ...arms];
}

export const addRoundabout =
  (exitName: keyof typeof EXITS, trafficCount: number): Piece =>
  (start, origin) => {
    const exit = EXITS[exitName];
    const entry = movePose(origin, APPROACH_LENGTH);
    const ring = { ...createRingArc(exit.ringAngle), isTurn: true };
    const line = start + APPROACH_LENGTH + 3;
    const ringStart = start + APPROACH_LENGTH + SLIP_ARC.length;
    const ringEnd = ringStart + ring.length;
    const previousExit = ringEnd - RING_RADIUS * QUARTER_TURN;
    const signalLine = ringEnd + SLIP_ARC.length / 2;
    const end = ringEnd + SLIP_ARC.length;
    const trafficSegments = [SLIP_ARC, createRingArc(EXITS.second.ringAngle), SLIP_ARC].map(
      ({ length, curvature }) => ({ length, curvature }),
    );
    return {
      segments: [...createApproach(), SLIP_ARC, ring, SLIP_ARC, createStraight(EXIT_LENGTH)],
      sideRoads: createSideRoads(entry, exit.arm),
      signs: [createSign('PI-3', line - 55), createSign('RPI-1', line - 5)],
      markings: [{ kind: 'yieldLine', distance: line }],
      actors: createPlatoon(trafficCount, {
        kind: 'car',
        path: { origin: getArmEntry(entry, ROUNDABOUT_SIZE, ARMS.left), segments: trafficSegments },
        offset: 0,
        start: 0,
        end: getTotalLength(trafficSegments) + ARM_LENGTH,
        speedKmh: 26,
        trigger: line - TRIGGER_GAP,
        priority: { line, until: SLIP_ARC.length + RING_RADIUS * SLIP_ANGLE },
      }),
      turnSignals: [{ side: 'right', from: signalLine, to: signalLine, cancelAt: end }],
      instructions: [
        {
          kind: 'slow',
          text: 'Baja a 20 y cede el paso en la rotonda',
          imageRef: getSignRef('RPI-1'),
          target: line,
          until: line + 3,
        },
        {
          kind: 'left',
          text: `Gira hasta la ${exit.name} salida`,
          imageRef: getSignRef('PI-3'),
          until: previousExit + 6,
        },
        { kind: 'right', text: 'Señaliza a la derecha: sales en la próxima', until: end },
      ],
    };
  };
