import { circle, path, place, rect, stroke } from '../drawing/svg';
import { BLACK, BLUE, GREEN, ORANGE, RED, WHITE, YELLOW, inked, legend } from './ink';

/** The side of the square that every sign fits in. Signs are drawn around its centre. */
export const SIGN_SIZE = 120;

const edged = (fill: string, edge: string, width: number) => ({
  fill,
  stroke: edge,
  'stroke-width': width,
});

const inkOn = (ground: string) => ([WHITE, YELLOW, ORANGE].includes(ground) ? BLACK : WHITE);

const ring = (colour: string, symbol: string[]) =>
  circle(0, 0, 52, edged(WHITE, colour, 12)) + inked(BLACK, ...symbol);

export const redRing = (...symbol: string[]) => ring(RED, symbol);

export const greenRing = (...symbol: string[]) => ring(GREEN, symbol);

const redBar = (d: string) => path(d, edged('none', RED, 9));

export const slashedRing = (...symbol: string[]) => redRing(...symbol) + redBar('M-36-36 36 36');

export const crossedRing = (...symbol: string[]) => slashedRing(...symbol) + redBar('M36-36-36 36');

/** An informative panel struck through, which marks the end of what it announced. */
export const ended = (sign: string) => sign + redBar('M36-44-36 44');

export const blueDisc = (...symbol: string[]) =>
  circle(0, 0, 58, { fill: BLUE }) +
  circle(0, 0, 55.5, edged('none', WHITE, 2)) +
  inked(WHITE, ...symbol);

function blank(ground: string, width: number, height: number): string {
  const inset = (by: number, paint: Record<string, string | number>) =>
    rect(by - width / 2, by - height / 2, width - 2 * by, height - 2 * by, {
      rx: 7 - by,
      ...paint,
    });
  return inset(0, { fill: ground }) + inset(3, edged('none', inkOn(ground), 2.4));
}

/** A bordered rectangle, drawn on in black or white as its ground asks. */
export const panel = (ground: string, width: number, height: number, ...symbol: string[]) =>
  blank(ground, width, height) + inked(inkOn(ground), ...symbol);

export const square = (ground: string, ...symbol: string[]) => panel(ground, 108, 108, ...symbol);

/** A board cut to an outline of its own. */
export const cutOut = (ground: string, outline: string, ...symbol: string[]) =>
  stroke(outline, ground, 5) +
  stroke(outline, inkOn(ground), 2, { fill: ground }) +
  inked(inkOn(ground), ...symbol);

export const arrowBoard = (ground: string, ...symbol: string[]) =>
  cutOut(ground, 'M-56-20H36L56 0 36 20H-56Z', ...symbol);

export const shield = (ground: string, ...symbol: string[]) =>
  cutOut(
    ground,
    'M0-54q20 11 39 0l13 14q-14 15-5 34 13 38-25 48Q8 46 0 55q-8-9-22-13-38-10-25-48 9-19-5-34l13-14q19 11 39 0Z',
    ...symbol,
  );

export const whitePanel = (...symbol: string[]) => panel(WHITE, 86, 118, ...symbol);

/** A round sign on a white plate, above a legend as large as the plate has room for. */
export function plate(roundSign: string, ...lines: string[]): string {
  const longest = Math.max(...lines.map((words) => words.length));
  const size = Math.floor(Math.min(15, 33 / lines.length, 112 / longest) * 2) / 2;
  return whitePanel(place({ y: -20, scale: 0.55 }, roundSign), legend(lines, 33, size));
}

const diamond = (ground: string, symbol: string[]) =>
  place({ turn: 45 }, blank(ground, 87, 87)) + inked(BLACK, ...symbol);

export const yellowDiamond = (...symbol: string[]) => diamond(YELLOW, symbol);

export const orangeDiamond = (...symbol: string[]) => diamond(ORANGE, symbol);

/** A smaller diamond with a worded plate hung below it. */
export const diamondOverPlate = (ground: string, symbol: string, ...lines: string[]) =>
  place({ y: -17, scale: 0.71 }, diamond(ground, [symbol])) +
  place({ y: 43 }, panel(ground, 76, 32, legend(lines, 0, lines.length > 1 ? 10.5 : 15)));

export const stopOctagon = cutOut(
  RED,
  'M-23-55h46l32 32v46L23 55h-46l-32-32v-46Z',
  legend(['PARE'], 0, 40),
);

export const yieldTriangle = stroke('M-52-44H52L0 46Z', RED, 12, { fill: WHITE });
