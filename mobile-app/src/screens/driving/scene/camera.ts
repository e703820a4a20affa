import { areOverlapping, getPathPose, movePose } from '@pista-b/core/driving';
import type { Pose, Road, Route } from '@pista-b/core/driving';
import { sumOf } from '@pista-b/core/lists';
import { createRange, type Point } from './shapes';

/** The share of the scene's height that lies ahead of the car. */
export const AHEAD_SHARE = 0.72;
/** The scene re-renders, to mount what comes into view, once in each section of this length. */
export const SECTION_LENGTH = 12;

const MIN_VIEW = { ahead: 42, width: 40 };
const VIEW_AHEAD_PER_KMH = 0.75;
const CAMERA_OFFSET = -1;
/** The heading is averaged over these gaps from the car, so the view rotates gently in a turn. */
const HEADING_SAMPLE_GAPS = [-9, -6, -3, 0, 3];
const VIEW_SAMPLE_SPACING = 2;

export interface Viewport {
  width: number;
  height: number;
}

/** Pixels per metre: faster routes are seen from further away. */
export function getScale({ rules }: Route, { width, height }: Viewport): number {
  const topSpeedKmh = Math.max(...rules.speedLimits.map(({ kmh }) => kmh));
  const viewAhead = Math.max(MIN_VIEW.ahead, topSpeedKmh * VIEW_AHEAD_PER_KMH);
  return Math.min((height * AHEAD_SHARE) / viewAhead, width / MIN_VIEW.width);
}

export const getCameraPose = (road: Road, distance: number): Pose => ({
  ...getPathPose(road, distance, CAMERA_OFFSET),
  heading:
    sumOf(HEADING_SAMPLE_GAPS, (gap) => getPathPose(road, distance + gap).heading) /
    HEADING_SAMPLE_GAPS.length,
});

/** Tests whether a square, in metres, is in view during a section or the first half of the next. */
export function createVisibilityTest(
  road: Road,
  sectionIndex: number,
  viewport: Viewport,
  scale: number,
) {
  const size = { length: viewport.height / scale, width: viewport.width / scale };
  const from = sectionIndex * SECTION_LENGTH;
  const views = createRange({ from, to: from + 1.5 * SECTION_LENGTH }, VIEW_SAMPLE_SPACING).map(
    (distance) => ({
      ...movePose(getCameraPose(road, distance), (AHEAD_SHARE - 0.5) * size.length),
      ...size,
    }),
  );
  return ({ x, y }: Point, side: number) =>
    views.some((view) => areOverlapping(view, { x, y, heading: 0, length: side, width: side }));
}
