import { isWithin, locateSegments } from './geometry';
import type { Interval, Lane, Road, RoadSegment, RouteRules, Side } from './route';

const URBAN_LIMIT_KMH = 50;

/** Within these distances of a turn, steering into it keeps the car in its lane. */
const TURN_ASSIST = { before: 25, after: 18 };

export interface Turn extends Interval {
  side: Side;
}

/** Beyond either end of the road, gives the nearest segment. */
export function getSegment({ segments }: Road, distance: number): RoadSegment {
  let end = 0;
  const segment = segments.find(({ length }) => distance < (end += length)) ?? segments.at(-1);
  if (!segment) throw new Error('road.segments must not be empty.');
  return segment;
}

export const getNearestLane = ({ lanes }: RoadSegment, offset: number): Lane =>
  lanes.reduce((nearest, lane) =>
    Math.abs(lane.offset - offset) < Math.abs(nearest.offset - offset) ? lane : nearest,
  );

/** The offsets of the paved surface's two edges. */
export const getEdges = (lanes: readonly Lane[]) => ({
  left: Math.min(...lanes.map(({ offset, width }) => offset - width / 2)),
  right: Math.max(...lanes.map(({ offset, width }) => offset + width / 2)),
});

/** The side that a curvature or a difference of offsets points to. */
export const getSide = (signedValue: number): Side => (signedValue < 0 ? 'left' : 'right');

/** The turn whose steering assistance covers `distance`. */
export function findNearbyTurn(road: Road, distance: number): Turn | undefined {
  const turn = locateSegments(road).find(
    ({ segment, from, to }) =>
      segment.isTurn &&
      isWithin(distance, { from: from - TURN_ASSIST.before, to: to + TURN_ASSIST.after }),
  );
  return turn && { from: turn.from, to: turn.to, side: getSide(turn.segment.curvature) };
}

export const getSpeedLimitKmh = ({ speedLimits }: RouteRules, distance: number) =>
  speedLimits.findLast((limit) => limit.distance <= distance)?.kmh ?? URBAN_LIMIT_KMH;
