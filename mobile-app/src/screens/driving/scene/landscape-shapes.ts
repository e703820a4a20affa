import { getEdges, getPathPose, getSegment, getTotalLength, movePose } from '@pista-b/core/driving';
import type { Pose, Road, Route } from '@pista-b/core/driving';
import { seeded, type Random } from '@pista-b/core/random';
import { createCircle, createRange, createRectangle, type Point, type Shape } from './shapes';

const PLOT_SIZE = 11;
/** From the road's edge to the centre of each row of plots. */
const PLOT_SETBACKS = [9.5, 21];
const ROAD_CLEARANCE = 8.5;
const ROAD_SAMPLE_SPACING = 6;
const HOUSE_PROBABILITIES = { urban: 0.7, rural: 0.04 };
const TREE_PROBABILITIES = { urban: 1, rural: 0.35 };

const getShadowPose = (pose: Pose): Pose => ({ ...pose, x: pose.x + 0.5, y: pose.y + 0.6 });

const isCloserThan = (first: Point, second: Point, distance: number) =>
  (first.x - second.x) ** 2 + (first.y - second.y) ** 2 < distance ** 2;

/** The centre of the paved surface and half its width, every `spacing` metres. */
const sampleRoad = (road: Road, spacing: number) =>
  createRange({ from: 0, to: getTotalLength(road.segments) }, spacing).map((distance) => {
    const { lanes, laneLine } = getSegment(road, distance);
    const { left, right } = getEdges(lanes);
    return {
      isJunction: laneLine === 'none',
      centre: getPathPose(road, distance, (left + right) / 2),
      halfWidth: (right - left) / 2,
    };
  });

function createHouse(plot: Pose, random: Random): Shape[] {
  const length = 6.5 + 2 * random();
  const width = 5.5 + 2 * random();
  const roof = random() < 0.5 ? 'tileRoof' : 'zincRoof';
  return [
    createRectangle('shadow', getShadowPose(plot), length, width),
    createRectangle(roof, plot, length, width),
    createRectangle(`${roof}Shade`, movePose(plot, 0, width / 4), length, width / 2),
  ];
}

function createTree(plot: Pose, random: Random): Shape[] {
  const centre = movePose(plot, 4 * (random() - 0.5), 4 * (random() - 0.5));
  const radius = 1.7 + 1.2 * random();
  return [
    createCircle('shadow', getShadowPose(centre), radius),
    createCircle('tree', centre, radius),
    createCircle(
      'treeHighlight',
      { x: centre.x - radius / 5, y: centre.y - radius / 5 },
      radius * 0.6,
    ),
  ];
}

/** Plots along the main road that are clear of every road and of each other. */
function findPlots({ road, sideRoads }: Route['mapJson']): Pose[] {
  const roadSamples = [road, ...sideRoads].flatMap((each) => sampleRoad(each, ROAD_SAMPLE_SPACING));
  const candidates = sampleRoad(road, PLOT_SIZE)
    .filter(({ isJunction }) => !isJunction)
    .flatMap(({ centre, halfWidth }) =>
      PLOT_SETBACKS.flatMap((setback) => [
        movePose(centre, 0, -halfWidth - setback),
        movePose(centre, 0, halfWidth + setback),
      ]),
    );
  const plots: Pose[] = [];
  for (const candidate of candidates) {
    const isBlocked =
      roadSamples.some(({ centre, halfWidth }) =>
        isCloserThan(candidate, centre, halfWidth + ROAD_CLEARANCE),
      ) || plots.some((plot) => isCloserThan(candidate, plot, PLOT_SIZE - 1));
    if (!isBlocked) plots.push(candidate);
  }
  return plots;
}

/** Houses and trees, the same on every drive of a route. */
export function createLandscapeShapes({ id, mapJson }: Route): Shape[] {
  const random = seeded(`route ${id}`);
  return findPlots(mapJson).flatMap((plot) => {
    if (random() < HOUSE_PROBABILITIES[mapJson.environment]) return createHouse(plot, random);
    return random() < TREE_PROBABILITIES[mapJson.environment] ? createTree(plot, random) : [];
  });
}
