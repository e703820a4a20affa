import { palette } from './palette';
import type { Placement } from './scene';
import { circle, el, path, place, rect, stroke } from './svg';

const UNIFORM = '#3F5A3A';
const VEST = '#C8E64A';

const glove = (x: number, y: number) =>
  circle(x, y, 5, { fill: palette.white, stroke: palette.silver });

const vest = (width: number) =>
  rect(-width / 2, -101, width, 46, { rx: 7, fill: VEST }) +
  rect(-width / 2, -79, width, 5, { fill: palette.white }) +
  rect(-width / 2, -61, width, 6, { fill: palette.ink });

const hangingArm = stroke('M16-95q7 10 7 34', UNIFORM, 9) + glove(23, -55);
const raisedArm = stroke('M16-95l12-14l1-24', UNIFORM, 9) + glove(29, -139);
const leg =
  rect(1, -58, 13, 55, { fill: UNIFORM }) + rect(1, -6, 16, 6, { rx: 3, fill: palette.ink });

const squareOn = (rightArm: string) =>
  [
    leg + hangingArm,
    place({ mirror: true }, leg, rightArm),
    rect(-4, -105, 8, 6, { fill: palette.skin }),
    vest(32),
    circle(0, -113, 10.5, { fill: palette.skin }),
  ].join('');

const crown = path('M-11-118l-5-9q16-9 32 0l-5 9z', { fill: UNIFORM });

const face = [
  crown,
  path('M-11-120h22v2q-11 5-22 0z', { fill: palette.ink }),
  circle(0, -125, 2.6, { fill: palette.amber }),
  stroke('M-4-112v.5M4-112v.5', palette.ink, 2.2),
  stroke('M-2.5-106.5h5', palette.hair, 1),
  path('M-6-101H6L0-90z', { fill: UNIFORM }),
  stroke('M0-90v29', UNIFORM, 1.2),
  rect(-3, -61, 6, 6, { fill: palette.amber }),
].join('');

const POSES = {
  front: squareOn(hangingArm) + face,
  armRaised: squareOn(raisedArm) + face,
  back:
    squareOn(hangingArm) + path('M-10-119h20q2 13-10 13t-10-13z', { fill: palette.hair }) + crown,
  side: [
    rect(-8, -58, 15, 55, { fill: UNIFORM }),
    rect(-8, -6, 23, 6, { rx: 3, fill: palette.ink }),
    rect(-4, -105, 8, 6, { fill: palette.skin }),
    vest(22),
    stroke('M0-94V-61', UNIFORM, 9) + glove(0, -55),
    circle(0, -113, 10, { fill: palette.skin }),
    path('M9-115l4 6H8z', { fill: palette.skin }),
    path('M-9-119h8l-5 13q-6-5-3-13z', { fill: palette.hair }),
    path('M-10-118l-4-7l27-7l-3 14z', { fill: UNIFORM }),
    stroke('M4-119l13 2M5.5-113v.5', palette.ink, 2.2),
  ].join(''),
};

/** A Carabinero directing traffic, 56x132 (144 with an arm raised); origin between the feet. */
export const carabinero = (pose: keyof typeof POSES, at: Placement) => place(at, POSES[pose]);

/** A Carabinero facing north, from above, 36x22; origin at the cap. */
export const carabineroFromAbove = (at: Placement) =>
  place(
    at,
    stroke('M-15 0H15', UNIFORM, 8),
    el('ellipse', { rx: 15, ry: 7.5, fill: VEST, stroke: palette.white }),
    el('ellipse', { cy: -6, rx: 6, ry: 6.5, fill: palette.ink }),
    circle(0, 0, 7.5, { fill: UNIFORM }),
  );
