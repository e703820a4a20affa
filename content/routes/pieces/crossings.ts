import { movePose } from '@pista-b/core/driving';
import type { Actor, Path, Pose, Side } from '@pista-b/core/driving';
import type { Piece } from '../assemble';
import { APPROACH_LENGTH, createApproach } from './junctions';
import {
  createLane,
  createSign,
  createStraight,
  getSignRef,
  LANE_WIDTH,
  QUARTER_TURN,
  TWO_WAY,
} from './segments';

/** From the stop line to the far side of a crossing. */
const CROSSING_LENGTH = 10;
/** From the road's axis to where a pedestrian waits. */
const PAVEMENT_DISTANCE = LANE_WIDTH + 1.6;
const TRACK_REACH = 130;

/** A path at right angles to the road, whose distance 0 is on the road's axis. */
const createCrossPath = (origin: Pose, ahead: number, from: Side): Path => ({
  origin: movePose(origin, ahead, -LANE_WIDTH / 2, from === 'left' ? QUARTER_TURN : -QUARTER_TURN),
  segments: [{ length: LANE_WIDTH, curvature: 0 }],
});

interface Pedestrian extends Partial<Pick<Actor, 'kind' | 'speedKmh'>> {
  from: Side;
}

/** A short `approachLength` puts the crossing right after a turn, with no warning sign. */
export const addZebraCrossing =
  (pedestrians: Pedestrian[], approachLength = APPROACH_LENGTH): Piece =>
  (start, origin) => {
    const line = start + approachLength;
    const centre = approachLength + CROSSING_LENGTH / 2;
    return {
      segments: [
        createStraight(approachLength, TWO_WAY, 'solid'),
        createStraight(CROSSING_LENGTH, TWO_WAY, 'none'),
      ],
      signs: approachLength < APPROACH_LENGTH ? [] : [createSign('PO-8', line - 30)],
      markings: [
        { kind: 'stopLine', distance: line },
        { kind: 'zebra', distance: start + centre },
      ],
      actors: pedestrians.map(({ from, kind = 'pedestrian', speedKmh = 4 }, index) => ({
        kind,
        path: createCrossPath(origin, centre + 1.4 * (index - (pedestrians.length - 1) / 2), from),
        offset: 0,
        start: -PAVEMENT_DISTANCE,
        end: PAVEMENT_DISTANCE,
        speedKmh,
        trigger: line - 38,
        priority: { line, until: LANE_WIDTH - 1 },
      })),
      instructions: [
        {
          kind: 'slow',
          text: 'Detente si alguien va a cruzar',
          imageRef: getSignRef('PO-8'),
          target: line,
          until: start + centre,
        },
      ],
    };
  };

export const addRailwayCrossing =
  ({ hasTrain }: { hasTrain: boolean }): Piece =>
  (start, origin) => {
    const line = start + APPROACH_LENGTH;
    const path = createCrossPath(origin, APPROACH_LENGTH + 6, 'left');
    const track = [createLane('railway', 0)];
    const train: Actor = {
      kind: 'train',
      path,
      offset: 0,
      start: -75,
      end: TRACK_REACH,
      speedKmh: 40,
      trigger: line - 40,
      priority: { line, until: 26 },
    };
    return {
      segments: [...createApproach(), createStraight(CROSSING_LENGTH, TWO_WAY, 'none')],
      sideRoads: [
        {
          origin: movePose(path.origin, -TRACK_REACH),
          segments: [createStraight(2 * TRACK_REACH, track, 'none')],
        },
      ],
      signs: [
        createSign('PI-1a', line - 60),
        createSign('PI-2', line - 9),
        createSign('RPI-2', line - 2),
      ],
      markings: [{ kind: 'stopLine', distance: line }],
      stops: [{ kind: 'railway', line }],
      actors: hasTrain ? [train] : [],
      instructions: [
        {
          kind: 'slow',
          text: 'Detente antes de la vía férrea',
          imageRef: getSignRef('PI-1a'),
          target: line,
          until: line + CROSSING_LENGTH,
        },
      ],
    };
  };
