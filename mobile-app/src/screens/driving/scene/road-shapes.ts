import { getEdges, getPathPose, locateSegments } from '@pista-b/core/driving';
import type { Interval, Lane, Road, RoadSegment, RouteMap } from '@pista-b/core/driving';
import { createRange, createRectangle, createStrip, type Shape } from './shapes';

const LINE_WIDTH = 0.22;
const DASH = { length: 3, period: 7 };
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

export const createRoadShapes = (road: Road, environment: RouteMap['environment']): Shape[] =>
  locateSegments(road).flatMap(({ segment, ...interval }) => {
    const track = segment.lanes.find(({ kind }) => kind === 'railway');
    if (track) return createTrack(road, interval, track);
    return [
      ...createSurface(road, interval, segment.lanes, environment),
      ...createLaneLines(road, interval, segment),
    ];
  });
