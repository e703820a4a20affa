import { palette } from './palette';
import type { Placement } from './scene';
import { circle, path, place, rect, stroke } from './svg';

const SHIRT = '#7CCBC2';
const SEAT = { fill: palette.silver };
const SKIN = { fill: palette.skin };

const strap = (d: string) => stroke(d, palette.ink, 6, { 'stroke-linecap': 'butt' });

const CHEST_STRAPS = {
  collarbone: 'M23-36L-24 38',
  neck: 'M9-39L-2-22L-24 38',
  shoulder: 'M41-22L-24 38',
};
const LAP_STRAPS = { hips: 'M-27 38Q0 46 29 38', belly: 'M-25 38Q-24 16 0 16T28 24' };

interface Belted extends Placement {
  chest?: keyof typeof CHEST_STRAPS;
  lap?: keyof typeof LAP_STRAPS;
}

/** Someone in a seat, from the front, 92x144; belted correctly unless told otherwise. */
export const belted = ({ chest = 'collarbone', lap = 'hips', ...at }: Belted) =>
  place(
    at,
    rect(-20, -72, 40, 34, { rx: 10, ...SEAT }),
    rect(-46, -36, 92, 98, { rx: 16, ...SEAT }),
    stroke('M-13 44l-3 18M13 44l3 18', palette.cycleLane, 23),
    stroke('M-35 0l-2 30M35 0l2 30', palette.skin, 10),
    path('M-8-30H8l22 4q10 3 11 28H29l-3-8l-1 38h-50l-1-38l-3 8h-12q1-25 11-28z', { fill: SHIRT }),
    path('M-6-42H6v12q-6 8-12 0z', SKIN),
    circle(0, -52, 14, SKIN),
    path('M-14-51a14 15 0 1 1 28 0q-3-8-9-9q-10 5-19 9z', { fill: palette.hair }),
    stroke('M-5-50v.5M5-50v.5M-3-44q3 2 6 0', palette.hair, 1.8),
    strap(LAP_STRAPS[lap]),
    strap(CHEST_STRAPS[chest]),
    rect(-31, 34, 10, 10, { rx: 2, fill: palette.red }),
  );

/** A head 48 across facing right, with its eye level with the origin and its crown at y -26. */
const profile = (at: Placement) =>
  place(
    at,
    path('M-22-2a22 22 0 0 1 44 0l5 11l-6 2q1 14-13 13v14h-22V18q-8-8-8-20z', SKIN),
    path('M19-14Q4-14-3-6l-4 12l-9 10q-8-7-8-18q0-24 24-24q14 0 19 12z', { fill: palette.hair }),
    circle(13, 0, 2, { fill: palette.ink }),
    stroke('M15 16h4', palette.hair, 1.4),
  );

interface HeadRestraint extends Placement {
  /** How far its top edge is below the crown. */
  drop?: number;
  /** How far it is behind the head. */
  gap?: number;
}

/** A head, shoulders and seat from the side, facing right, about 96x112; origin at the neck. */
export const headRestraint = ({ drop = 6, gap = 4, ...at }: HeadRestraint) =>
  place(
    at,
    place(
      { x: -8 - gap },
      stroke(`M-9 ${drop - 30}V24`, palette.ink, 3),
      rect(-18, drop - 52, 18, 36, { rx: 8, fill: palette.muted }),
      path(`M-20 14q0-8 10-8t11 8L${gap} 64h-24z`, SEAT),
    ),
    profile({ x: 16, y: -26 }),
    path('M1 8H25q12 14 12 56H-8Q-12 20 1 8z', { fill: SHIRT }),
  );

const POSTURES = {
  upright: { lean: -12, hip: 0, legs: 'M0 0L38-6L52 30', belt: 'M-8 16L9-9L-14-54' },
  sliding: { lean: -52, hip: 20, legs: 'M20 0L56-10L72 26', belt: 'M-8 16L6-24L-14-54' },
};

/** A whole belted person from the side, facing right; origin at the back of the seat cushion. */
export function seated(posture: keyof typeof POSTURES, at: Placement) {
  const { lean, hip, legs, belt } = POSTURES[posture];
  return place(
    at,
    stroke('M-14 18H36', palette.silver, 16),
    place({ x: hip, turn: lean }, stroke('M-19 4V-48M-19-64v-12', palette.silver, 14)),
    stroke(legs, palette.cycleLane, 17),
    place(
      { x: hip, turn: lean },
      profile({ x: 1, y: -70, scale: 0.52 }),
      stroke('M0-8V-42', SHIRT, 23),
    ),
    stroke(belt, palette.ink, 4.5),
  );
}
