import { palette } from './palette';
import { circle, place, rect, stroke, svg, text } from './svg';

export type Point = readonly [x: number, y: number];

/** Where a part goes: `x`, `y`, `turn` (degrees clockwise), `scale` and `mirror`. */
export type Placement = Parameters<typeof place>[0];

export const WIDTH = 320;
export const TALL = 240;

/** The `turn` that points a part drawn from above, which faces north, each way. */
export const heading = { north: 0, east: 90, south: 180, west: 270 };

/** The `turn` that points a north-facing part from one point at another. */
export const bearing = ([x1, y1]: Point, [x2, y2]: Point) =>
  Math.round((Math.atan2(x2 - x1, y1 - y2) * 180) / Math.PI);

/** One colour over the whole of either canvas. */
export const backdrop = (fill: string) => rect(0, 0, WIDTH, TALL, { fill });

/** A 320x200 picture on a light ground; origin top left. */
export const scene = (...parts: string[]) => svg(WIDTH, 200, backdrop(palette.paper), ...parts);

/** A 320x240 picture; roads keep their centre at (160, 100) and gain 40 at the bottom. */
export const tallScene = (...parts: string[]) =>
  svg(WIDTH, TALL, backdrop(palette.paper), ...parts);

interface LabelStyle {
  size?: number;
  colour?: string;
  anchor?: 'start' | 'middle' | 'end';
  bold?: boolean;
}

/** Text of size 13 with its first baseline at `y`; "\n" starts another line. */
export function label(words: string, x: number, y: number, style: LabelStyle = {}) {
  const { size = 13, colour = palette.ink, anchor = 'middle', bold = true } = style;
  const look = { fill: colour, 'text-anchor': anchor, 'font-weight': bold ? 700 : 400 };
  return words
    .split('\n')
    .map((line, row) => text(line, x, y + row * (size + 3), size, look))
    .join('');
}

/** A pill 20 high centred on (x, y), for "A", "B" or a few words; white unless given a colour. */
export function badge(words: string, x: number, y: number, colour?: string) {
  const narrowLetters = words.match(/[ ,.:/fijlrtí]/g)?.length ?? 0;
  const width = Math.round(words.length * 7.6 - narrowLetters * 3.6 + 12);
  return place(
    { x, y },
    rect(-width / 2, -10, width, 20, {
      rx: 10,
      fill: colour ?? palette.white,
      stroke: colour ? palette.white : palette.faint,
    }),
    label(words, 0, 4.3, { size: 12, colour: colour ? palette.white : palette.ink }),
  );
}

/** The blue "Tú" badge, 27x20, centred on (x, y). */
export const you = (x: number, y: number) => badge('Tú', x, y, palette.blue);

/** One line of up to 45 letters on a white band 26 high, ending at `bottom`. */
export const caption = (words: string, bottom = 200) =>
  rect(0, bottom - 26, WIDTH, 26, { fill: palette.white, opacity: 0.92 }) +
  label(words, WIDTH / 2, bottom - 8.5);

/** A measuring line with end ticks, and its words in a badge at the middle or moved by `shift`. */
export function dimension(
  from: Point,
  to: Point,
  words: string,
  { colour = palette.ink, shift = [0, 0] }: { colour?: string; shift?: Point } = {},
) {
  const tick = ([x, y]: Point) =>
    place({ x, y, turn: bearing(from, to) }, stroke('M-5 0H5', colour, 1.5));
  return [
    stroke(`M${from.join(' ')}L${to.join(' ')}`, colour, 1.5),
    tick(from),
    tick(to),
    badge(words, (from[0] + to[0]) / 2 + shift[0], (from[1] + to[1]) / 2 + shift[1]),
  ].join('');
}

/** A badge centred on `at`, with a thin line to a dot on the thing that it names. */
export const callout = (words: string, at: Point, target: Point) =>
  stroke(`M${at.join(' ')}L${target.join(' ')}`, palette.ink, 1.2) +
  circle(...target, 3, { fill: palette.ink, stroke: palette.white }) +
  badge(words, ...at);

/** A green tick or a red cross in a disc 22 across, centred on (x, y). */
export const verdict = (kind: 'right' | 'wrong', x: number, y: number) =>
  place(
    { x, y },
    circle(0, 0, 11, {
      fill: kind === 'right' ? palette.green : palette.red,
      stroke: palette.white,
      'stroke-width': 1.5,
    }),
    stroke(kind === 'right' ? 'M-5 0l3.5 4L5-4' : 'M-4-4l8 8M4-4l-8 8', palette.white, 2.4),
  );

/** A tree from above, 28 across; origin at its trunk. */
export const tree = (at: Placement) =>
  place(
    at,
    circle(2, 2, 14, { fill: palette.ink, opacity: 0.08 }),
    circle(0, 0, 14, { fill: palette.leaves }),
    circle(-3, -3, 8, { fill: palette.white, opacity: 0.2 }),
  );
