import { getEdges, getPathPose, getSegment, locateSegments, movePose } from '@pista-b/core/driving';
import type { Marking, Pose, Road, Route } from '@pista-b/core/driving';
import { createCircle, createRange, createRectangle, createStrip, type Shape } from './shapes';

const CROSS_LINE_THICKNESS = 0.6;
const YIELD_TRIANGLE_GAP = 9;
const GUIDE = { lead: 8, spacing: 2, radius: 0.28 };

/** CEDA EL PASO's painted triangle, which points at the driver. */
const createYieldTriangle = (tip: Pose): Shape => ({
  layer: 'whitePaint',
  points: [tip, movePose(tip, 3.6, -0.9), movePose(tip, 3.6, 0.9)],
});

function createMarking(road: Road, { kind, distance }: Marking): Shape[] {
  const { lanes } = getSegment(road, distance);
  const crossedLanes = kind === 'zebra' ? lanes : lanes.filter((lane) => lane.kind === 'forward');
  const { left, right } = getEdges(crossedLanes);
  const cells = createRange({ from: left + 0.5, to: right }, 1).map((offset) =>
    getPathPose(road, distance, offset),
  );
  switch (kind) {
    case 'stopLine':
      return [
        createRectangle(
          'whitePaint',
          getPathPose(road, distance, (left + right) / 2),
          CROSS_LINE_THICKNESS,
          right - left,
        ),
      ];
    case 'yieldLine':
      return [
        ...cells.map((cell) => createRectangle('whitePaint', cell, CROSS_LINE_THICKNESS, 0.6)),
        createYieldTriangle(getPathPose(road, distance - YIELD_TRIANGLE_GAP)),
      ];
    case 'zebra':
      return cells.map((cell) => createRectangle('whitePaint', cell, 4.5, 0.55));
    case 'finishLine':
      return cells.flatMap((cell, column) =>
        [0, 1, 2].map((row) =>
          createRectangle(
            (row + column) % 2 === 0 ? 'whitePaint' : 'rail',
            movePose(cell, row),
            1,
            1,
          ),
        ),
      );
  }
}

/** Dots along the path to take through each turn. */
const createTurnGuides = (road: Road): Shape[] =>
  locateSegments(road)
    .filter(({ segment }) => segment.isTurn)
    .flatMap(({ from, to }) =>
      createRange({ from: from - GUIDE.lead, to: to + 2 * GUIDE.lead }, GUIDE.spacing),
    )
    .map((distance) => createCircle('guide', getPathPose(road, distance), GUIDE.radius));

function createParkingMarkings({ mapJson: { road }, rules: { parking } }: Route): Shape[] {
  const lane = parking && getSegment(road, parking.bay.from).lanes.at(-1);
  if (!lane) return [];
  return [
    createStrip('yellowPaint', road, parking.prohibited, lane.offset + lane.width / 2, 0.5),
    createStrip('guide', road, parking.bay, lane.offset, lane.width),
  ];
}

export function createMarkingShapes(route: Route): Shape[] {
  const { road, markings } = route.mapJson;
  return [
    ...markings.flatMap((marking) => createMarking(road, marking)),
    ...createTurnGuides(road),
    ...createParkingMarkings(route),
  ];
}
