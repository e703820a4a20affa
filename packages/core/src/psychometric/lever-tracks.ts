import { offsetPoint, type Point, type TrialMode } from './trial';

export interface LeverTrack {
  start: Point;
  end: Point;
  /** The centre line, with one board unit between points: an index is also a distance. */
  points: readonly Point[];
}

/** A positive `turnDegrees` is a clockwise arc, and 0 is a straight line. */
type Segment = [length: number, turnDegrees: number];

/** The track leaves `start` towards the right. */
function buildTrack(start: Point, segments: Segment[]): LeverTrack {
  const points = [start];
  let end = start;
  let headingDegrees = 0;
  for (const [length, turnDegrees] of segments) {
    const stepDegrees = turnDegrees / length;
    for (let stepIndex = 0; stepIndex < length; stepIndex++) {
      end = offsetPoint(end, headingDegrees + stepDegrees / 2, 1);
      headingDegrees += stepDegrees;
      points.push(end);
    }
  }
  return { start, end, points };
}

export const LEVER_TRACKS: Record<TrialMode, LeverTrack> = {
  warmUp: buildTrack({ x: 18, y: 70 }, [
    [13, 0],
    [14, -60],
    [30, 0],
    [14, 60],
    [13, 0],
  ]),
  scored: buildTrack({ x: 12, y: 88 }, [
    [14, 0],
    [8, -45],
    [6, 0],
    [14, 90],
    [6, 0],
    [8, -45],
    [12, 0],
    [47, -180],
    [47, 0],
    [33, 135],
    [26, 0],
    [14, 90],
    [24, 0],
    [16, -105],
    [20, 0],
  ]),
};
