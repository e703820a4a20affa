import type { Route } from '@pista-b/core/driving';
import { createLandscapeShapes } from './landscape-shapes';
import { createMarkingShapes } from './marking-shapes';
import type { Layer } from './palette';
import { createRoadShapes } from './road-shapes';
import { createRange, formatPolyline, getBounds, type Point } from './shapes';

/** In metres. A phone draws each SVG into a bitmap, so the map is cut into small squares. */
const TILE_SPACING = 24;
/** Tiles overlap by this margin on each side, which hides the seams between rotated ones. */
const TILE_MARGIN = 0.25;
export const TILE_SIZE = TILE_SPACING + 2 * TILE_MARGIN;

export interface Tile {
  key: string;
  centre: Point;
  /** SVG path data. */
  paths: Partial<Record<Layer, string>>;
}

const getTileIndexes = (min: number, max: number) =>
  createRange(
    {
      from: Math.round((min - TILE_MARGIN) / TILE_SPACING),
      to: Math.round((max + TILE_MARGIN) / TILE_SPACING) + 1,
    },
    1,
  );

export function createTiles(route: Route): Tile[] {
  const { road, sideRoads, environment } = route.mapJson;
  const shapes = [
    ...createLandscapeShapes(route),
    ...[road, ...sideRoads].flatMap((each) => createRoadShapes(each, environment)),
    ...createMarkingShapes(route),
  ];
  const tiles = new Map<string, Tile>();
  for (const { layer, points } of shapes) {
    const { left, right, top, bottom } = getBounds(points);
    const pathData = `${formatPolyline(points)}Z`;
    for (const column of getTileIndexes(left, right)) {
      for (const row of getTileIndexes(top, bottom)) {
        const key = `${column},${row}`;
        const tile = tiles.get(key) ?? {
          key,
          centre: { x: column * TILE_SPACING, y: row * TILE_SPACING },
          paths: {},
        };
        tile.paths[layer] = (tile.paths[layer] ?? '') + pathData;
        tiles.set(key, tile);
      }
    }
  }
  return [...tiles.values()];
}
