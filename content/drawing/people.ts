import { palette } from './palette';
import type { Placement } from './scene';
import { circle, el, path, place, rect, stroke } from './svg';

interface Person extends Placement {
  /** The colour of their top. */
  colour?: string;
}

/** Someone walking north, from above, 20x20; origin at their head. */
export const pedestrian = ({ colour = palette.violet, ...at }: Person) =>
  place(
    at,
    stroke('M-3 0v-8M3 0v8', palette.ink, 4),
    stroke('M8 0v-6M-8 0v6', palette.skin, 3),
    el('ellipse', { rx: 10, ry: 5, fill: colour, stroke: palette.white }),
    circle(0, -1.8, 3.8, { fill: palette.skin }),
    circle(0, 0, 4.2, { fill: palette.hair }),
  );

const POSES = {
  standing: { legs: 'M-3.5-26V-3M3.5-26V-3', arms: 'M-7-43l-4 17M7-43l4 17' },
  walking: { legs: 'M-2-26l-2 12l-7 11M2-26l6 11l2 12', arms: 'M-5-43l-7 8l-1 8M5-43l4 10l7 4' },
};

/** Someone upright, 26x60 (a child at `scale: 0.65`), walking to the right; origin between their feet. */
export const person = ({
  colour = palette.violet,
  pose = 'standing',
  ...at
}: Person & { pose?: keyof typeof POSES }) =>
  place(
    at,
    stroke(POSES[pose].legs, palette.ink, 6),
    stroke(POSES[pose].arms, colour, 4.5),
    rect(-7.5, -46, 15, 23, { rx: 5, fill: colour }),
    circle(0, -53.5, 6.2, { fill: palette.skin }),
    path('M-6.5-52a6.6 6.6 0 1 1 12.8-3q-7 0-9-2q0 4-3.8 5z', { fill: palette.hair }),
  );
