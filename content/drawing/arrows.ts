import { palette } from './palette';
import { bearing, type Placement, type Point } from './scene';
import { path, place, stroke } from './svg';

interface ArrowStyle {
  colour?: string;
  dashed?: boolean;
  /** How far before a corner the bend starts. */
  bend?: number;
}

const HEAD = 9;

const distance = (from: Point, to: Point) => Math.hypot(to[0] - from[0], to[1] - from[1]);

function towards(from: Point, to: Point, length: number) {
  const share = length / distance(from, to);
  const along = (axis: 0 | 1) => (from[axis] + (to[axis] - from[axis]) * share).toFixed(1);
  return `${along(0)} ${along(1)}`;
}

function shaftThrough(points: readonly Point[], bend: number) {
  const steps = points.map((point, index) => {
    const [before, after] = [points[index - 1], points[index + 1]];
    if (!before) return `M${point.join(' ')}`;
    if (!after) return `L${towards(point, before, HEAD)}`;
    // A leg between two corners gives half of its length to each.
    const roomBefore = distance(point, before) / (index === 1 ? 1 : 2);
    const isLast = index === points.length - 2;
    const roomAfter = isLast ? distance(point, after) - HEAD : distance(point, after) / 2;
    const cut = Math.min(bend, roomBefore, roomAfter);
    return `L${towards(point, before, cut)}Q${point.join(' ')} ${towards(point, after, cut)}`;
  });
  return steps.join('');
}

/** An arrow through canvas points, corners rounded: 2 go straight, 3 turn, 4 change lane or make a U. */
export function arrow(points: readonly [Point, Point, ...Point[]], style: ArrowStyle = {}) {
  const { colour = palette.blue, dashed, bend = 26 } = style;
  const [neck = points[0], tip = points[1]] = points.slice(-2);
  const shaft = shaftThrough(points, bend);
  const head = (fill: string, outline: number) =>
    place(
      { x: tip[0], y: tip[1], turn: bearing(neck, tip) },
      stroke(`M0 0l5 ${HEAD}h-10z`, fill, outline, { fill }),
    );
  return [
    stroke(shaft, palette.white, 5.4),
    head(palette.white, 3.4),
    stroke(shaft, colour, 3, { 'stroke-dasharray': dashed ? '4 7' : undefined }),
    head(colour, 1),
  ].join('');
}

const PAINTED_TURN = 'M-5 14V-1q0-7 7-7v-4l8 6l-8 6v-4q-3 0-3 3v15z';
const PAINTED_AHEAD = 'M-2 14V-3h-4l6-12l6 12H2v17z';

/** A white arrow painted on a northbound lane, 14x29; origin at its middle. */
export const paintedArrow = (direction: 'left' | 'ahead' | 'right', at: Placement) =>
  place(
    { ...at, mirror: direction === 'left' },
    path(direction === 'ahead' ? PAINTED_AHEAD : PAINTED_TURN, { fill: palette.white }),
  );
