import { palette } from '../drawing/palette';
import { badge, callout, scene } from '../drawing/scene';
import { circle, el, path, place, rect, stroke, type Pictures } from '../drawing/svg';

/** The sticker of electric and hybrid vehicles, 96 across; origin at its middle. */
const electricSticker = [
  circle(0, 0, 48, { fill: palette.green, stroke: palette.white, 'stroke-width': 4 }),
  rect(-26, -25, 32, 50, { rx: 5, fill: palette.white }),
  path('M-7-16L-19 3h8l-2 13L-1-3h-8z', { fill: palette.green }),
  stroke('M6 6q6 0 6 7t5 7t5-8V-2M19-12v-6M25-12v-6', palette.white, 2.5),
  path('M15-12h14v5a7 7 0 0 1-14 0z', { fill: palette.white }),
].join('');

/** A car from behind, 170x130; origin on the ground under its middle. */
const carFromBehind = [
  ...[-78, 50].map((x) => rect(x, -26, 28, 26, { rx: 6, fill: palette.ink })),
  path('M-85-26v-42l20-52q4-10 15-10H50q11 0 15 10l20 52v42q0 8-8 8H-77q-8 0-8-8z', {
    fill: palette.muted,
  }),
  path('M-68-80l13-36q2-4 7-4H48q5 0 7 4l13 36z', { fill: palette.glass }),
  ...[-80, 48].map((x) => rect(x, -66, 32, 13, { rx: 5, fill: palette.red })),
  rect(-22, -52, 44, 16, { rx: 2, fill: palette.white }),
].join('');

const outstretchedArm = [
  stroke('M84 110H176', palette.skin, 30),
  stroke('M176 110H262', palette.skin, 23),
  el('ellipse', { cx: 286, cy: 110, rx: 22, ry: 13, fill: palette.skin }),
  stroke('M274 104l10-14', palette.skin, 9),
  rect(38, 70, 20, 26, { fill: palette.skin }),
  circle(48, 54, 25, { fill: palette.skin }),
  path('M23 56a25 26 0 1 1 50-3q-24 0-35-12q-3 11-15 15z', { fill: palette.hair }),
  path('M0 200V104q6-13 24-13H92v38h-6v71z', { fill: palette.teal }),
  path('M214 108q10-10 22 0q-3 5-7 6v12q-3 6-6 0v-12q-6-1-9-6z', { fill: palette.red }),
].join('');

const band = (name: string, x: number) =>
  stroke(`M${x} 70V130`, palette.ink, 2, { 'stroke-dasharray': '4 5' }) + badge(name, x, 62);

export const pictures: Pictures = {
  'c9-etiqueta-luneta': scene(
    stroke('M10 170H310', palette.faint, 2),
    place({ x: 104, y: 169 }, carFromBehind),
    stroke('M146 72L258 80', palette.ink, 1.2),
    place({ x: 146, y: 72, scale: 0.26 }, electricSticker),
    place({ x: 258, y: 80 }, electricSticker),
  ),
  'c9-brazo-herido': scene(
    outstretchedArm,
    band('A', 104),
    band('B', 200),
    band('C', 258),
    callout('Codo', [160, 168], [172, 122]),
    callout('Herida', [238, 168], [226, 132]),
  ),
};
