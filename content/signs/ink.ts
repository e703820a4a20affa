import { circle, el, path, place, text } from '../drawing/svg';

export const BLACK = '#111';
export const WHITE = '#fff';
export const GREY = '#a3a7ab';
export const RED = '#dd1622';
export const YELLOW = '#fdd017';
export const ORANGE = '#f47b25';
export const BLUE = '#0a4a94';
export const GREEN = '#0b843f';

/**
 * Pictograms name no colour: they inherit it from here, so that one bicycle serves black on
 * yellow and white on blue. An outline inside another is a hole that shows the sign's ground.
 */
export const inked = (colour: string, ...parts: string[]) =>
  el('g', { fill: colour, stroke: colour, 'stroke-width': 0, 'fill-rule': 'evenodd' }, ...parts);

/** A line with square ends, as roads and arrows have. */
export const line = (d: string, width: number, dashes?: string) =>
  path(d, { fill: 'none', 'stroke-width': width, 'stroke-dasharray': dashes });

/** A line with round ends and joints, as limbs and tubes have. */
export const roundLine = (d: string, width: number) =>
  path(d, {
    fill: 'none',
    'stroke-width': width,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  });

/** A wheel or a rim, whose `width` is measured inward from `radius`. */
export const hoop = (x: number, y: number, radius: number, width: number) =>
  circle(x, y, radius - width / 2, { fill: 'none', 'stroke-width': width });

export const mirrored = (...parts: string[]) => place({ mirror: true }, ...parts);

const CAPITAL_HEIGHT = 0.72;
const LINE_HEIGHT = 1.12;

/** Lines of text whose block is centred on `y`, narrowed as road lettering is. */
export function legend(lines: string[], y: number, size: number): string {
  const first = y + (size * (CAPITAL_HEIGHT - (lines.length - 1) * LINE_HEIGHT)) / 2;
  const baseline = (row: number) => Number((first + row * size * LINE_HEIGHT).toFixed(1));
  return el(
    'g',
    { transform: 'scale(.86 1)' },
    ...lines.map((words, row) => text(words, 0, baseline(row), size)),
  );
}
