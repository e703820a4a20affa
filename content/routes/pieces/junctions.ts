import { getTotalLength, movePose } from '@pista-b/core/driving';
import type { Actor, Lane, Pose, Road, Side, TrafficLight } from '@pista-b/core/driving';
import type { Piece } from '../assemble';
import {
  createArc,
  createSign,
  createStraight,
  getSignRef,
  LANE_WIDTH,
  LEFT_OFFSET,
  QUARTER_TURN,
  TWO_WAY,
} from './segments';
import { createPlatoon } from './traffic';

export const APPROACH_LENGTH = 90;
export const ARM_LENGTH = 70;
/** Traffic with priority sets off when the car is this far from its line. */
export const TRIGGER_GAP = 35;
const SOLID_LINE_LENGTH = 20;
const SIGNAL_DISTANCE = 30;

/** From a junction's stop line to the opposite one. */
const JUNCTION_SIZE = 18;
const TURN_RADII = {
  right: (JUNCTION_SIZE - LANE_WIDTH) / 2,
  left: (JUNCTION_SIZE + LANE_WIDTH) / 2,
};
const SIDE_NAMES = { left: 'izquierda', right: 'derecha' };

/** A junction's arms, as quarter turns clockwise from the one that the car arrives by. */
export const ARMS = { own: 0, left: 1, opposite: 2, right: 3 };
type Arm = keyof typeof ARMS;

/** Where the inbound lane of an arm enters a junction that is `size` across. */
export function getArmEntry(ownEntry: Pose, size: number, quarterTurns: number): Pose {
  const centre = movePose(ownEntry, size / 2, -LANE_WIDTH / 2, quarterTurns * QUARTER_TURN);
  return movePose(centre, -size / 2, LANE_WIDTH / 2);
}

/** The pose of the outbound lane beside an arm's entry. */
export const getArmExit = (entry: Pose) => movePose(entry, 0, LEFT_OFFSET, Math.PI);

export const createApproach = (lanes = TWO_WAY) => [
  createStraight(APPROACH_LENGTH - SOLID_LINE_LENGTH, lanes),
  createStraight(SOLID_LINE_LENGTH, lanes, 'solid'),
];

/** The roads of a four-way junction and its approach. The car leaves by the arm `exit`. */
function createJunction(origin: Pose, exit: Exclude<Arm, 'own'>, lanes = TWO_WAY) {
  const crossing = createStraight(JUNCTION_SIZE, lanes, 'none');
  const sideRoads = Object.values(ARMS).flatMap((arm): Road[] => {
    const entry = getArmEntry(movePose(origin, APPROACH_LENGTH), JUNCTION_SIZE, arm);
    const isOnRoute = arm === ARMS.own || arm === ARMS[exit];
    return [
      { origin: entry, segments: [createArc('right', TURN_RADII.right, QUARTER_TURN)] },
      { origin: entry, segments: [createStraight(JUNCTION_SIZE / 2, TWO_WAY, 'none')] },
      ...(isOnRoute ? [] : [{ origin: getArmExit(entry), segments: [createStraight(ARM_LENGTH)] }]),
    ];
  });
  const inside =
    exit === 'opposite'
      ? crossing
      : { ...createArc(exit, TURN_RADII[exit], QUARTER_TURN, lanes), isTurn: true };
  return { segments: [...createApproach(lanes), inside], sideRoads };
}

interface CrossTraffic {
  from: Exclude<Arm, 'own'>;
  count: number;
}

function createCrossingCar(origin: Pose, from: CrossTraffic['from']): Omit<Actor, 'trigger'> {
  const entry = getArmEntry(movePose(origin, APPROACH_LENGTH), JUNCTION_SIZE, ARMS[from]);
  return {
    kind: 'car',
    path: { origin: entry, segments: [{ length: JUNCTION_SIZE, curvature: 0 }] },
    offset: 0,
    start: -28,
    end: ARM_LENGTH,
    speedKmh: 34,
  };
}

function createPriorityTraffic(origin: Pose, line: number, traffic?: CrossTraffic): Actor[] {
  if (!traffic) return [];
  return createPlatoon(traffic.count, {
    ...createCrossingCar(origin, traffic.from),
    trigger: line - TRIGGER_GAP,
    priority: { line, until: JUNCTION_SIZE / 2 },
  });
}

export const addStopJunction =
  (traffic?: CrossTraffic): Piece =>
  (start, origin) => {
    const line = start + APPROACH_LENGTH;
    return {
      ...createJunction(origin, 'opposite'),
      signs: [createSign('PO-13', line - 55), createSign('RPI-2', line - 2)],
      markings: [{ kind: 'stopLine', distance: line }],
      stops: [{ kind: 'stopSign', line }],
      actors: createPriorityTraffic(origin, line, traffic),
      instructions: [
        {
          kind: 'slow',
          text: 'Detente justo antes de la línea',
          imageRef: getSignRef('RPI-2'),
          target: line,
          until: line + JUNCTION_SIZE / 2,
        },
      ],
    };
  };

export const addYieldJunction =
  (traffic?: CrossTraffic): Piece =>
  (start, origin) => {
    const line = start + APPROACH_LENGTH;
    return {
      ...createJunction(origin, 'opposite'),
      signs: [createSign('PO-12', line - 55), createSign('RPI-1', line - 2)],
      markings: [{ kind: 'yieldLine', distance: line }],
      actors: createPriorityTraffic(origin, line, traffic),
      instructions: [
        {
          kind: 'slow',
          text: 'Reduce y cede el paso si viene alguien',
          imageRef: getSignRef('RPI-1'),
          target: line,
          until: line + JUNCTION_SIZE / 2,
        },
      ],
    };
  };

/** With no `phases` the light stays green. Otherwise it must be red from 4 s to 10 s. */
export const addTrafficLight =
  (phases: TrafficLight['phases']): Piece =>
  (start, origin) => {
    const line = start + APPROACH_LENGTH;
    const trigger = line - 60;
    const crossTraffic = { ...createCrossingCar(origin, 'left'), start: -40, trigger };
    return {
      ...createJunction(origin, 'opposite'),
      signs: [createSign('PO-11', line - 65)],
      markings: [{ kind: 'stopLine', distance: line }],
      trafficLights: [{ line, trigger, phases }],
      actors: phases.length > 0 ? createPlatoon(3, crossTraffic) : [],
      instructions: [
        {
          kind: 'slow',
          text: 'Cruza solo con luz verde',
          target: line,
          until: line + JUNCTION_SIZE / 2,
        },
      ],
    };
  };

interface TurnOptions {
  lanes?: Lane[];
  oncomingCount?: number;
  text?: string;
}

export const addTurn =
  (side: Side, { lanes, oncomingCount = 0, text }: TurnOptions = {}): Piece =>
  (start, origin) => {
    const junction = createJunction(origin, side, lanes);
    const entry = start + APPROACH_LENGTH;
    const end = start + getTotalLength(junction.segments);
    // A car may wait inside the junction for as long as it stays out of the oncoming lane.
    const waitingLine = entry + JUNCTION_SIZE / 4;
    return {
      ...junction,
      actors: createPriorityTraffic(origin, waitingLine, {
        from: 'opposite',
        count: oncomingCount,
      }),
      turnSignals: [{ side, from: entry - SIGNAL_DISTANCE, to: entry, cancelAt: end }],
      instructions: [
        {
          kind: side,
          text: text ?? `Señaliza, baja a 20 y vira a la ${SIDE_NAMES[side]}`,
          target: entry,
          until: end,
        },
      ],
    };
  };
