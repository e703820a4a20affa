import { arrow } from '../drawing/arrows';
import { impact } from '../drawing/impact';
import { palette } from '../drawing/palette';
import { roadLine } from '../drawing/roads';
import { backdrop, badge, label, scene, tallScene } from '../drawing/scene';
import { circle, el, path, place, rect, stroke, type Pictures } from '../drawing/svg';
import { truck } from '../drawing/vehicles';

const INK = { fill: palette.ink };
const WHITE = { fill: palette.white };

/** A hazard diamond 85 across; origin at its middle. */
const placard = (fill: string, ...symbol: string[]) =>
  place(
    { turn: 45 },
    rect(-30, -30, 60, 60, { rx: 3, fill, stroke: palette.faint }),
    rect(-26, -26, 52, 52, { fill: 'none', stroke: palette.ink }),
  ) + symbol.join('');

const explosive = placard(
  palette.orange,
  path('M-11 4l5 3l2-7l4 6l5-6l1 7l5-3a11 11 0 1 1-22 0z', INK),
  ...[-60, -30, 0, 30, 60].map((turn) =>
    place({ y: 4, turn }, stroke('M0-13v-10', palette.ink, 2)),
  ),
);

const poison = placard(
  palette.white,
  stroke('M-13 7l26 10M13 7l-26 10', palette.ink, 3),
  circle(0, -10, 11, INK),
  rect(-6, -3, 12, 8, { rx: 2, ...INK }),
  circle(-4.5, -10, 3, WHITE),
  circle(4.5, -10, 3, WHITE),
);

const radioactive = placard(
  palette.white,
  path('M-36 0L0-36L36 0z', { fill: palette.amber }),
  circle(0, -14, 2, INK),
  ...[0, 120, 240].map((turn) =>
    place({ y: -14, turn }, path('M-1.7 3h3.4L6 10.4a12 12 0 0 1-12 0z', INK)),
  ),
);

const flammable = placard(
  palette.red,
  path('M0-23q2 9 7 13l2-5q10 18-2 26q2-7-7-13q-9 6-7 13q-12-7-3-22l3 4q0-9 7-16z', WHITE),
  stroke('M-10 16h20', palette.white, 2.5),
);

const named = (name: string, x: number, y: number, diamond: string) =>
  place({ x, y }, diamond, label(name, 0, 60));

const tankerFromBehind = [
  rect(88, 150, 36, 38, { rx: 6, ...INK }),
  rect(196, 150, 36, 38, { rx: 6, ...INK }),
  rect(112, 120, 96, 26, INK),
  el('ellipse', { cx: 160, cy: 76, rx: 80, ry: 62, fill: palette.silver }),
  el('ellipse', { cx: 160, cy: 76, rx: 71, ry: 54, fill: palette.pavement }),
  rect(80, 142, 160, 18, { rx: 4, fill: palette.muted }),
  ...[88, 212].map((x) => rect(x, 147, 20, 8, { rx: 3, fill: palette.amber })),
].join('');

export const pictures: Pictures = {
  'c9-rotulos': tallScene(
    named('Explosivo', 90, 52, explosive),
    named('Veneno', 230, 52, poison),
    named('Radiactivo', 90, 168, radioactive),
    named('Inflamable', 230, 168, flammable),
  ),
  'c9-camion-rotulado': scene(
    stroke('M30 188H290', palette.faint, 2),
    tankerFromBehind,
    place({ x: 160, y: 76, scale: 1.1 }, flammable),
  ),
  'c9-viento': scene(
    backdrop(palette.grass),
    rect(0, 84, 320, 40, { fill: palette.asphalt }),
    roadLine('M0 104H320', 'dashed'),
    label('Viento', 56, 49, { size: 15 }),
    ...[90, 160, 230].map((x) =>
      arrow(
        [
          [x, 44],
          [x + 54, 44],
        ],
        { colour: palette.teal },
      ),
    ),
    truck({ x: 152, y: 116, turn: 112, scale: 0.55 }),
    impact({ x: 176, y: 126, scale: 0.7 }),
    badge('A', 18, 142),
    badge('B', 122, 142),
    badge('C', 302, 142),
  ),
};
