import type { Instruction, Lane, RoadSegment, Side } from '@pista-b/core/driving';
import type { Piece } from '../assemble';
import {
  createArc,
  createSign,
  createStraight,
  getSignRef,
  PARKING_LANE,
  TWO_WAY,
} from './segments';
import { createParkedVehicle } from './traffic';

/** Leaves road in view beyond the finish. */
const RUNOFF_LENGTH = 90;
const CURVE = { radius: 90, angle: Math.PI / 5 };
const CURVE_SIGNS = { left: 'PG-1b', right: 'PG-1a' };

interface StreetOptions {
  lanes?: Lane[];
  laneLine?: RoadSegment['laneLine'];
  /** Without one, the next piece's instruction shows. */
  instruction?: Omit<Instruction, 'until'>;
}

export const addStreet =
  (length: number, { lanes, laneLine, instruction }: StreetOptions = {}): Piece =>
  (start) => ({
    segments: [createStraight(length, lanes, laneLine)],
    instructions: instruction && [{ ...instruction, until: start + length }],
  });

export const addCurve =
  (side: Side): Piece =>
  (start) => {
    const arc = createArc(side, CURVE.radius, CURVE.angle, TWO_WAY, 'solid');
    return {
      segments: [createStraight(30), arc],
      signs: [createSign(CURVE_SIGNS[side], start + 15)],
      instructions: [
        { kind: 'straight', text: 'Sigue por tu pista', until: start + 30 + arc.length },
      ],
    };
  };

export const addSign =
  (code: string, gap = 0): Piece =>
  (start) => ({ signs: [createSign(code, start + gap)] });

export const addLowerLimit =
  (kmh: number, text = `Baja a ${kmh} km/h antes de la señal`): Piece =>
  (start) => ({
    speedLimits: [{ distance: start, kmh }],
    instructions: [{ kind: 'slow', text, until: start, target: start }],
  });

export const addHigherLimit =
  (kmh: number): Piece =>
  (start) => ({
    speedLimits: [{ distance: start, kmh }],
    instructions: [{ kind: 'straight', text: 'Mantente dentro del límite', until: start }],
  });

/** The drive resumes at speed, so a checkpoint belongs before a stretch with nothing to do. */
export const addCheckpoint =
  (questionId: string): Piece =>
  (start) => ({ checkpoints: [start], checkpointQuestionIds: [questionId] });

export const addFinish =
  (length: number, lanes?: Lane[]): Piece =>
  (start) => {
    const line = start + length;
    return {
      segments: [createStraight(length + RUNOFF_LENGTH, lanes)],
      markings: [{ kind: 'finishLine', distance: line }],
      instructions: [{ kind: 'finish', text: 'Sigue hasta la meta', until: line, target: line }],
      finishDistance: line,
    };
  };

/** A kerb where parking is prohibited, two parked cars, and then the bay that ends the route. */
export const addParkingFinish = (): Piece => (start) => {
  const prohibited = { from: start, to: start + 60 };
  const bay = { from: start + 102, to: start + 152 };
  const finishDistance = bay.to + 20;
  return {
    segments: [createStraight(finishDistance - start + RUNOFF_LENGTH, [...TWO_WAY, PARKING_LANE])],
    signs: [
      createSign('RPO-13', start + 5),
      createSign('RPO-13', start + 40),
      createSign('IE-1a', bay.from + 4),
    ],
    actors: [bay.from - 32, bay.from - 25, bay.to + 5, bay.to + 12].map((distance) =>
      createParkedVehicle(distance),
    ),
    instructions: [
      {
        kind: 'slow',
        text: 'Baja a 20. No estaciones en la línea amarilla',
        imageRef: getSignRef('RPO-13'),
        until: bay.from - 20,
      },
      {
        kind: 'right',
        text: 'Señaliza, cámbiate al espacio azul y detente',
        imageRef: getSignRef('IE-1a'),
        until: finishDistance,
      },
    ],
    parking: { prohibited, bay },
    finishDistance,
  };
};
