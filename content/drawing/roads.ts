import { palette } from './palette';
import { backdrop, TALL, tree, WIDTH, type Placement } from './scene';
import { circle, place, rect, stroke } from './svg';

/** The width of one lane. Every road fills the canvas and is centred on (160, 100). */
export const LANE = 36;

/** The width of the acera or berma beside a road. */
const VERGE = 14;

/** How far a block runs off the canvas, so that only its inner corners show. */
const BLEED = 40;

const SETTINGS = {
  urban: { edge: palette.silver, verge: palette.pavement, ground: palette.block },
  rural: { edge: palette.white, verge: palette.berma, ground: palette.grass },
};

type Setting = keyof typeof SETTINGS;
type LineKind = 'dashed' | 'solid' | 'dotted' | 'none';

/** One line, or two side by side: top then bottom, or left then right. */
type Divider = LineKind | readonly [LineKind, LineKind];

const DASHES = { dashed: '14 12', dotted: '5 5', solid: undefined };

/** A painted line 2 wide along the SVG path `d`. */
export const roadLine = (d: string, kind: LineKind = 'solid', colour = palette.white) =>
  kind === 'none'
    ? ''
    : stroke(d, colour, 2, { 'stroke-dasharray': DASHES[kind], 'stroke-linecap': 'butt' });

interface Sides {
  left?: number;
  top?: number;
  right?: number;
  bottom?: number;
}

/** Land ringed by its acera or berma, to lay over asphalt; a side left out runs off the canvas. */
export function block(sides: Sides, setting: Setting = 'urban') {
  const { left = -BLEED, top = -BLEED, right = WIDTH + BLEED, bottom = TALL + BLEED } = sides;
  const { edge, verge, ground } = SETTINGS[setting];
  const layer = (inset: number, fill: string) =>
    rect(left + inset, top + inset, right - left - 2 * inset, bottom - top - 2 * inset, {
      rx: 18 - inset,
      fill,
    });
  return layer(0, edge) + layer(2, verge) + layer(VERGE, ground);
}

/** Asphalt everywhere but the given blocks: any layout of straight streets, without paint. */
export const streets = (blocks: Sides[], setting: Setting = 'urban') =>
  backdrop(palette.asphalt) + blocks.map((sides) => block(sides, setting)).join('');

/** The middle of a lane of a horizontal `straightRoad`, from 0 at the top; eastbound is below. */
export const laneY = (lane: number, lanes = 2) => 100 + (lane + 0.5 - lanes / 2) * LANE;

/** The middle of a lane of a vertical `straightRoad`, from 0 at the left; northbound is right. */
export const laneX = (lane: number, lanes = 2) => 160 + (lane + 0.5 - lanes / 2) * LANE;

interface StraightRoad {
  lanes?: number;
  /** The dividers between lanes, from the top or left; dashed where left out. */
  lines?: Divider[];
  setting?: Setting;
  vertical?: boolean;
}

/** A road across the canvas; with two lanes it spans y 64-136, or x 124-196 when vertical. */
export function straightRoad({ lanes = 2, lines = [], setting, vertical }: StraightRoad = {}) {
  const start = (vertical ? laneX(0, lanes) : laneY(0, lanes)) - LANE / 2;
  const end = start + lanes * LANE;
  const along = (at: number) => (vertical ? `M${at} -24V${TALL}` : `M-3 ${at}H${WIDTH}`);
  const dividers = Array.from({ length: lanes - 1 }, (_, index) => {
    const at = start + (index + 1) * LANE;
    const kind = lines[index] ?? 'dashed';
    return typeof kind === 'string'
      ? roadLine(along(at), kind)
      : roadLine(along(at - 2.5), kind[0]) + roadLine(along(at + 2.5), kind[1]);
  });
  const sides = vertical ? [{ right: start }, { left: end }] : [{ bottom: start }, { top: end }];
  return streets(sides, setting) + dividers.join('');
}

interface TwoLaneRoad {
  setting?: Setting;
  line?: LineKind;
}

const NORTH_CORNERS = [
  { right: 124, bottom: 64 },
  { left: 196, bottom: 64 },
];
const SOUTH_CORNERS = [
  { right: 124, top: 136 },
  { left: 196, top: 136 },
];

/** Two roads crossing. Lanes: northbound x 178, southbound x 142, eastbound y 118, westbound y 82. */
export const crossroads = ({ setting, line = 'dashed' }: TwoLaneRoad = {}) =>
  streets([...NORTH_CORNERS, ...SOUTH_CORNERS], setting) +
  roadLine(`M160 54V0M160 146V${TALL}M114 100H0M206 100H${WIDTH}`, line);

/** A two-lane road whose centre follows the SVG path `d`, with the ground around it. */
export function roadAlong(d: string, { setting = 'rural', line = 'solid' }: TwoLaneRoad = {}) {
  const { edge, verge, ground } = SETTINGS[setting];
  return [
    backdrop(ground),
    stroke(d, verge, 2 * (LANE + VERGE)),
    stroke(d, edge, 2 * LANE + 4),
    stroke(d, palette.asphalt, 2 * LANE),
    roadLine(d, line),
  ].join('');
}

/** A road that comes up x 90, bends right around (200, 170) and leaves along y 60. */
export const curve = (road: TwoLaneRoad = {}) =>
  roadAlong(`M90 ${TALL}V170A110 110 0 0 1 200 60H${WIDTH}`, road);

/** A roundabout on the arms of `crossroads`; traffic circles anticlockwise at radius 48. */
export function roundabout() {
  const ring = 'M160 68a32 32 0 0 0 0 64a32 32 0 0 0 0-64';
  return [
    roadAlong(`M160 0V${TALL}M0 100H${WIDTH}${ring}`, { setting: 'urban', line: 'none' }),
    roadLine(`M160 28V0M160 172V${TALL}M88 100H0M232 100H${WIDTH}`),
    circle(160, 100, 27, { fill: palette.grass, stroke: palette.pavement, 'stroke-width': 4 }),
    tree({ x: 160, y: 100 }),
  ].join('');
}

/** A zebra across a vertical road, 22 deep; origin at its middle. `turn: 90` suits a horizontal one. */
export function zebra({ lanes = 2, ...at }: Placement & { lanes?: number }) {
  const left = (-lanes * LANE) / 2;
  const bars = Array.from({ length: lanes * 4 }, (_, bar) =>
    rect(left + 2 + bar * 9, -11, 5, 22, { fill: palette.white }),
  );
  return place(at, rect(left, -15, lanes * LANE, 30, { fill: palette.asphalt }), ...bars);
}

/** A stop line across one vertical lane, or more; origin at its middle. */
export const stopLine = ({ lanes = 1, ...at }: Placement & { lanes?: number }) =>
  place(at, rect((-lanes * LANE) / 2, -2, lanes * LANE, 4, { fill: palette.white }));

/** The bicycle symbol, 26x16; origin at its middle. */
export const bicycleSymbol = ({ colour = palette.white, ...at }: Placement & { colour?: string }) =>
  place(
    at,
    ...[-8, 8].map((x) => circle(x, 3, 4.6, { fill: 'none', stroke: colour, 'stroke-width': 1.4 })),
    stroke('M-8 3l4-7h9L0 3zM0 3l-5-9.5h-1.5h4M8 3L4-7h3', colour, 1.4),
  );

/** A horizontal ciclovía 22 wide and 320 long; origin at its middle, broken line along its top. */
export const cycleLane = ({ length = WIDTH, ...at }: Placement & { length?: number }) =>
  place(
    at,
    rect(-length / 2, -11, length, 22, { fill: palette.cycleLane }),
    roadLine(`M${-length / 2} -11h${length}`, 'dotted'),
    ...[-0.35, 0.35].map((share) => bicycleSymbol({ x: share * length, scale: 0.9 })),
  );
