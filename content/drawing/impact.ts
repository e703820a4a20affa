import { palette } from './palette';
import type { Placement } from './scene';
import { path, place, stroke } from './svg';

const BURST = 'M0-11l2.5 6L9-8L6-2l6 3l-7 2l2 7l-6-4l-4 6l-1-7l-8 0l5-5l-5-6l8 1z';

/** The star that marks a crash, 24 across; origin at its middle. */
export const impact = (at: Placement) =>
  place(
    at,
    path(BURST, {
      fill: palette.amber,
      stroke: palette.red,
      'stroke-width': 1.2,
      'stroke-linejoin': 'round',
    }),
  );

/** Streaks trailing left from the back of a `carSide`; origin on the ground behind it. */
export const speedStreaks = ({ length, ...at }: Placement & { length: number }) =>
  place(
    at,
    stroke(`M0-30h${-length * 0.7}M-4-21h${-length}M-2-12h${-length * 0.5}`, palette.silver, 2.5),
  );
