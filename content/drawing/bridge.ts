import { palette } from './palette';
import { place, rect, stroke } from './svg';

const riverToDeck = [
  rect(-26, -100, 52, 54, { fill: palette.cycleLane }),
  stroke('M-12-92q4 6 0 12t0 12M10-84q4 6 0 12t0 12', palette.sky, 1.6),
  rect(-36, -51, 72, 13, { fill: palette.pavement }),
  stroke('M-42-57l6 6h72l6-6', palette.ink, 3.5),
].join('');

/** A river, and the bridge that takes a horizontal two-lane `straightRoad` over it at `x`. */
export const bridge = (x: number) =>
  place({ x, y: 100 }, riverToDeck, place({ turn: 180 }, riverToDeck));
