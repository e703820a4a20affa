/** Each test runs twice: a short warm-up whose score is discarded, then the scored trial. */
export type TrialMode = 'warmUp' | 'scored';

/** The side of the square board of the pointer and lever tests, in board units. */
export const BOARD_SIZE = 100;

/** In board units, from the top left corner. */
export interface Point {
  x: number;
  y: number;
}

export const getDistance = (from: Point, to: Point) => Math.hypot(to.x - from.x, to.y - from.y);

/** `angleDegrees` runs clockwise from the positive x axis. */
export function offsetPoint(origin: Point, angleDegrees: number, distance: number): Point {
  const angleRadians = (angleDegrees * Math.PI) / 180;
  return {
    x: origin.x + distance * Math.cos(angleRadians),
    y: origin.y + distance * Math.sin(angleRadians),
  };
}

export const divideOrZero = (dividend: number, divisor: number) =>
  divisor === 0 ? 0 : dividend / divisor;

/** Totals are scored at the precision that is displayed, so the verdict matches the figure. */
export const roundToCentisecond = (durationMs: number) => Math.round(durationMs / 10) * 10;
