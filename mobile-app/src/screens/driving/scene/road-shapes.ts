import { getEdges, getPathPose, locateSegments, movePose } from '@pista-b/core/driving';
import type { Interval, Lane, Pose, Road, RoadSegment, RouteMap } from '@pista-b/core/driving';
import { createRange, createRectangle, createStrip, type Shape } from './shapes';

const LINE_WIDTH = 0.22;
const DASH = { length: 3, period: 7 };
const ARROW_SPACING = 96;
const KERB_WIDTH = 0.3;
const BORDERS = {
  urban: { layer: 'pavement', width: 3 },
  rural: { layer: 'verge', width: 1.6 },
} as const;
/** Surfaces overlap their neighbours by this length, which hides anti-aliased seams. */
const SEAM_OVERLAP = 0.05;
const TRACK = { gauge: 1.7, sleeperSpacing: 1.2 };

const isRoadside = ({ kind }: Lane) => kind === 'parking' || kind === 'shoulder';

function createTrack(road: Road, interval: Interval, { width }: Lane): Shape[] {
  return [
    createStrip('ballast', road, interval, 0, width),
    ...createRange(interval, TRACK.sleeperSpacing).map((distance) =>
      createRectangle('sleeper', getPathPose(road, distance), 0.4, width - 1.2),
    ),
    createStrip('rail', road, interval, -TRACK.gauge / 2, LINE_WIDTH),
    createStrip('rail', road, interval, TRACK.gauge / 2, LINE_WIDTH),
  ];
}

function createSurface(
  road: Road,
  { from, to }: Interval,
  lanes: Lane[],
  environment: RouteMap['environment'],
): Shape[] {
  const interval = { from: from - SEAM_OVERLAP, to: to + SEAM_OVERLAP };
  const { left, right } = getEdges(lanes);
  const centre = (left + right) / 2;
  const width = right - left;
  const border = BORDERS[environment];
  return [
    createStrip(border.layer, road, interval, centre, width + 2 * border.width),
    createStrip('kerb', road, interval, centre, width + 2 * KERB_WIDTH),
    createStrip('asphalt', road, interval, centre, width),
    ...lanes
      .filter(isRoadside)
      .map((lane) => createStrip('roadside', road, interval, lane.offset, lane.width)),
  ];
}

function createLaneLines(
  road: Road,
  interval: Interval,
  { lanes, laneLine }: RoadSegment,
): Shape[] {
  if (laneLine === 'none') return [];
  const dashes = createRange(interval, DASH.period).map((from) => ({
    from,
    to: Math.min(from + DASH.length, interval.to),
  }));
  return lanes.slice(1).flatMap((lane) => {
    const strokes = laneLine === 'solid' || lane.kind === 'shoulder' ? [interval] : dashes;
    return lane.kind === 'parking'
      ? []
      : strokes.map((stroke) =>
          createStrip('whitePaint', road, stroke, lane.offset - lane.width / 2, LINE_WIDTH),
        );
  });
}

const createArrow = (tip: Pose): Shape[] => [
  { layer: 'whitePaint', points: [tip, movePose(tip, -1.5, 0.55), movePose(tip, -1.5, -0.55)] },
  createRectangle('whitePaint', movePose(tip, -2.6), 2.4, 0.3),
];

/** Arrows tell a one-way street from a two-way one. */
function createLaneArrows(
  road: Road,
  { from, to }: Interval,
  { lanes, laneLine }: RoadSegment,
): Shape[] {
  if (laneLine !== 'dashed') return [];
  const trafficLanes = lanes.filter((lane) => !isRoadside(lane));
  return createRange({ from: from + ARROW_SPACING / 2, to }, ARROW_SPACING).flatMap((distance) =>
    trafficLanes.flatMap(({ kind, offset }) => {
      const centre = movePose(
        getPathPose(road, distance, offset),
        0,
        0,
        kind === 'oncoming' ? Math.PI : 0,
      );
      return createArrow(movePose(centre, 2));
    }),
  );
}

export const createRoadShapes = (road: Road, environment: RouteMap['environment']): Shape[] =>
  locateSegments(road).flatMap(({ segment, ...interval }) => {
    const track = segment.lanes.find(({ kind }) => kind === 'railway');
    if (track) return createTrack(road, interval, track);
    return [
      ...createSurface(road, interval, segment.lanes, environment),
      ...createLaneLines(road, interval, segment),
      ...createLaneArrows(road, interval, segment),
    ];
  });
