import { getPathPose, movePose } from '@pista-b/core/driving';
import type { Interval, Path, Pose } from '@pista-b/core/driving';
import type { Layer } from './palette';

/** The longest chord that stands for a piece of a curve, in metres. */
const CHORD_LENGTH = 1.2;
const CIRCLE_VERTEX_COUNT = 16;

export type Point = Pick<Pose, 'x' | 'y'>;

/** A filled polygon, in metres. All scenery is made of these, so each layer draws as one path. */
export interface Shape {
  layer: Layer;
  points: Point[];
}

/** Values from `from` up to, but not including, `to`. */
export const createRange = ({ from, to }: Interval, step: number) =>
  Array.from(
    { length: Math.max(0, Math.ceil((to - from) / step)) },
    (_, index) => from + index * step,
  );

export const createRectangle = (
  layer: Layer,
  centre: Pose,
  length: number,
  width: number,
): Shape => ({
  layer,
  points: [
    movePose(centre, length / 2, -width / 2),
    movePose(centre, length / 2, width / 2),
    movePose(centre, -length / 2, width / 2),
    movePose(centre, -length / 2, -width / 2),
  ],
});

export const createCircle = (layer: Layer, { x, y }: Point, radius: number): Shape => ({
  layer,
  points: Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) =>
    movePose({ x, y, heading: (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT }, radius),
  ),
});

/** A band along a path. Like every shape it winds clockwise, so overlaps in a layer stay filled. */
export function createStrip(
  layer: Layer,
  path: Path,
  interval: Interval,
  offset: number,
  width: number,
): Shape {
  const first = getPathPose(path, interval.from, offset);
  const last = getPathPose(path, interval.to, offset);
  const poses =
    first.heading === last.heading
      ? [first, last]
      : [
          ...createRange(interval, CHORD_LENGTH).map((distance) =>
            getPathPose(path, distance, offset),
          ),
          last,
        ];
  return {
    layer,
    points: [
      ...poses.map((pose) => movePose(pose, 0, -width / 2)),
      ...poses.map((pose) => movePose(pose, 0, width / 2)).reverse(),
    ],
  };
}

export const getBounds = (points: readonly Point[]) => ({
  left: Math.min(...points.map(({ x }) => x)),
  right: Math.max(...points.map(({ x }) => x)),
  top: Math.min(...points.map(({ y }) => y)),
  bottom: Math.max(...points.map(({ y }) => y)),
});

/** SVG path data for a line through `points`. */
export const formatPolyline = (points: readonly Point[]) =>
  `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
