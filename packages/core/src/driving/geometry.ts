import { sumOf } from '../lists';
import type { Interval, Path, PathSegment, Pose } from './route';

export interface Size {
  length: number;
  width: number;
}

/** Moves a pose along its own axes, and then rotates it. */
export function movePose({ x, y, heading }: Pose, ahead: number, right = 0, rotation = 0): Pose {
  const sin = Math.sin(heading);
  const cos = Math.cos(heading);
  return {
    x: x + ahead * sin + right * cos,
    y: y - ahead * cos + right * sin,
    heading: heading + rotation,
  };
}

/** The position of `point` along the axes of `origin`. */
export function getRelativePosition(origin: Pose, point: Pick<Pose, 'x' | 'y'>) {
  const sin = Math.sin(origin.heading);
  const cos = Math.cos(origin.heading);
  const deltaX = point.x - origin.x;
  const deltaY = point.y - origin.y;
  return { ahead: deltaX * sin - deltaY * cos, right: deltaX * cos + deltaY * sin };
}

function followArc(start: Pose, length: number, curvature: number): Pose {
  if (curvature === 0) return movePose(start, length);
  const angle = length * curvature;
  return movePose(start, Math.sin(angle) / curvature, (1 - Math.cos(angle)) / curvature, angle);
}

/** Beyond either end, the path continues in a straight line. */
export function getPathPose({ origin, segments }: Path, distance: number, offset = 0): Pose {
  let pose = origin;
  let remaining = distance;
  for (const { length, curvature } of segments) {
    if (remaining <= 0) break;
    const covered = Math.min(length, remaining);
    pose = followArc(pose, covered, curvature);
    remaining -= covered;
  }
  return movePose(pose, remaining, offset);
}

export const getTotalLength = (segments: readonly PathSegment[]) =>
  sumOf(segments, ({ length }) => length);

/** Each segment with the distances at which it starts and ends. */
export function locateSegments<Segment extends PathSegment>({ segments }: Path<Segment>) {
  let to = 0;
  return segments.map((segment) => {
    const from = to;
    to += segment.length;
    return { segment, from, to };
  });
}

export const isWithin = (value: number, { from, to }: Interval) => value >= from && value <= to;

type Rectangle = Pose & Size;

function hasSeparatingAxis(first: Rectangle, second: Rectangle): boolean {
  const { ahead, right } = getRelativePosition(first, second);
  const sin = Math.abs(Math.sin(second.heading - first.heading));
  const cos = Math.abs(Math.cos(second.heading - first.heading));
  return (
    2 * Math.abs(ahead) > first.length + second.length * cos + second.width * sin ||
    2 * Math.abs(right) > first.width + second.length * sin + second.width * cos
  );
}

export const areOverlapping = (first: Rectangle, second: Rectangle) =>
  !hasSeparatingAxis(first, second) && !hasSeparatingAxis(second, first);
