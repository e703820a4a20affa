import { arrow } from '../drawing/arrows';
import { gallery, lineUp } from '../drawing/gallery';
import { palette } from '../drawing/palette';
import { roadLine, streets } from '../drawing/roads';
import { badge, callout, label, scene, you, type Placement } from '../drawing/scene';
import { circle, el, place, rect, stroke, type Pictures } from '../drawing/svg';
import { car } from '../drawing/vehicles';

const RUBBER = '#475264';
const WORN = { fill: '#98A2B1' };

const sipes = Array.from(
  { length: 10 },
  (_, row) => `M-42 ${row * 15 - 65}l14-5l14 5l14-5l14 5l14-5l14 5`,
).join('');

/** A tyre's tread seen head-on, 92x164, with its bald areas on top; origin at its middle. */
const tread = (at: Placement, ...bald: string[]) =>
  place(
    at,
    rect(-46, -82, 92, 164, { rx: 16, fill: RUBBER }),
    stroke(sipes, palette.night, 2.5),
    stroke('M-28-79V79M0-79V79M28-79V79', palette.night, 4),
    ...bald,
  );

const baldStrip = (middle: number, width: number) =>
  rect(middle - width / 2, -79, width, 158, { rx: 12, ...WORN });
const baldPatch = (cx: number, cy: number, rx: number, ry: number) =>
  el('ellipse', { cx, cy, rx, ry, ...WORN });

const baldCentre = baldStrip(0, 38);
const baldEdges = baldStrip(-32, 24) + baldStrip(32, 24);

/** A cut through a tread whose grooves are `depth` millimetres deep. */
const grooves = (depth: number) =>
  rect(-46, -22, 92, 70, { rx: 8, fill: RUBBER }) +
  [-30, -6, 18].map((x) => rect(x, -23, 12, 1 + depth * 10, { fill: palette.paper })).join('') +
  label(`${depth.toLocaleString('es-CL')} mm`, 0, -36, { size: 18 });

const wheel = (x: number, y: number, fill = palette.ink) =>
  rect(x - 7, y - 14, 14, 28, { rx: 4, fill });

/** A northbound car whose tail swings out to the right; origin at its middle. */
const tailSlide = (at: Placement) =>
  place(
    at,
    stroke('M-2 34Q-14 60-14 100M28 22Q16 60 16 100', palette.ink, 5, { opacity: 0.35 }),
    car({ turn: -22, scale: 2 }),
    arrow(
      [
        [40, 30],
        [76, 30],
      ],
      { colour: palette.orange },
    ),
  );

const wideLane = (middle: number) =>
  streets([{ right: middle - 150 }, { left: middle + 56 }], 'rural') +
  roadLine(`M${middle - 50} 0V200`, 'dashed');

const steeringWheel = (at: Placement) =>
  place(
    at,
    circle(0, 0, 26, { fill: palette.white, stroke: palette.ink, 'stroke-width': 6 }),
    stroke('M-24 0H24M0 0V24', palette.ink, 6),
    circle(0, 0, 8, { fill: palette.ink }),
  );

export const pictures: Pictures = {
  'c2-desgastes': gallery(
    [tread({ scale: 0.46 }, baldEdges), 'Poco aire:\nlos bordes'],
    [tread({ scale: 0.46 }), 'Presión correcta:\nparejo'],
    [tread({ scale: 0.46 }, baldCentre), 'Mucho aire:\nel centro'],
  ),
  'c2-desgaste-centro': scene(
    tread({ x: 160, y: 100 }, baldCentre),
    callout('Zona lisa', [58, 70], [156, 90]),
  ),
  'c2-desgaste-irregular': scene(
    tread(
      { x: 160, y: 100 },
      baldPatch(-26, -52, 17, 19),
      baldPatch(-19, -2, 23, 15),
      baldPatch(-28, 48, 15, 22),
      baldPatch(17, 30, 11, 9),
    ),
    callout('Zonas lisas', [56, 70], [136, 96]),
  ),
  'c2-tres-surcos': lineUp(grooves(4), grooves(2.5), grooves(1.8)),
  'c2-rueda-baja': scene(
    wheel(126, 86),
    wheel(194, 86, palette.orange),
    wheel(126, 158),
    wheel(194, 158),
    car({ x: 160, y: 122, scale: 3 }),
    arrow([
      [160, 50],
      [160, 12],
    ]),
    you(160, 134),
    callout('Poco aire', [260, 52], [198, 80]),
  ),
  'c2-cola-desviada': scene(
    wideLane(200),
    tailSlide({ x: 200, y: 100, mirror: true }),
    you(200, 40),
    badge('Cola', 98, 130),
  ),
  'c2-reventon-trasero': scene(
    wideLane(90),
    tailSlide({ x: 84, y: 116 }),
    label('Cola a la derecha', 170, 150, { anchor: 'start' }),
    steeringWheel({ x: 240, y: 66, turn: 40 }),
    arrow([
      [222, 22],
      [268, 18],
      [286, 58],
    ]),
    label('Volante a la derecha', 240, 116),
  ),
};
