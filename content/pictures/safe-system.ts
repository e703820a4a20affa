import { chartTitle } from '../drawing/charts';
import { impact } from '../drawing/impact';
import { palette } from '../drawing/palette';
import { pedestrian, person } from '../drawing/people';
import { roadLine, straightRoad, zebra } from '../drawing/roads';
import { callout, heading, label, scene, tree } from '../drawing/scene';
import { circle, rect, stroke, type Pictures } from '../drawing/svg';
import { car, cyclist } from '../drawing/vehicles';

const ZERO = 'M40 80a52 52 0 0 1 104 0v40a52 52 0 0 1-104 0z';

const LAYERS = [
  { name: 'Conducta', colour: palette.teal },
  { name: 'Vía', colour: palette.blue },
  { name: 'Vehículo', colour: palette.muted },
  { name: 'Rescate', colour: palette.ink },
];

const arches = LAYERS.map(({ name, colour }, index) => {
  const radius = 138 - index * 27;
  return (
    stroke(`M${160 - radius} 186V166a${radius} ${radius} 0 0 1 ${2 * radius} 0v20`, colour, 24, {
      'stroke-linecap': 'butt',
    }) + label(name, 160, 172.5 - radius, { colour: palette.white })
  );
});

const force = (words: string, x: number, height: number, fill: string) =>
  rect(x - 30, 156 - height, 60, height, { rx: 4, fill }) + label(words, x, 174, { bold: false });

export const pictures: Pictures = {
  'c1-vision-cero': scene(
    stroke(ZERO, palette.asphalt, 32, { fill: palette.grass }),
    roadLine(ZERO, 'dotted'),
    car({ x: 152, y: 104, scale: 0.55 }),
    cyclist({ x: 32, y: 96, turn: heading.south, scale: 0.7 }),
    person({ x: 73, y: 126, scale: 0.85 }),
    person({ x: 111, y: 126, scale: 0.9, colour: palette.teal }),
    person({ x: 92, y: 126, scale: 0.55, colour: palette.orange }),
    label('Cero', 184, 66, { size: 26, anchor: 'start', colour: palette.blue }),
    label('muertes', 184, 86, { size: 16, anchor: 'start' }),
    label('Cero', 184, 128, { size: 26, anchor: 'start', colour: palette.blue }),
    label('lesiones graves', 184, 148, { size: 16, anchor: 'start' }),
  ),
  'c1-limite-del-cuerpo': scene(
    chartTitle('La fuerza de un golpe'),
    force('Sin\nprotección', 62, 114, palette.red),
    force('Menos velocidad,\nmás protección', 172, 44, palette.green),
    stroke('M14 156H306', palette.faint, 2),
    stroke('M14 92H306', palette.ink, 2, { 'stroke-dasharray': '6 6' }),
    label('Límite del cuerpo', 306, 83, { anchor: 'end' }),
    person({ x: 268, y: 155, scale: 0.95 }),
  ),
  'c1-capas': scene(
    ...arches,
    stroke('M8 187H312', palette.faint, 2),
    person({ x: 160, y: 186, scale: 0.9, colour: palette.orange }),
  ),
  'c1-calle-calmada': scene(
    straightRoad(),
    zebra({ x: 240, y: 100, turn: 90 }),
    ...[40, 120, 290].map((x) => tree({ x, y: 26 })),
    ...[80, 180].map((x) => tree({ x, y: 174 })),
    circle(150, 118, 15, { fill: 'none', stroke: palette.white, 'stroke-width': 2 }),
    label('30', 150, 124, { size: 17, colour: palette.white }),
    car({ x: 76, y: 118, turn: heading.east, colour: palette.teal }),
    pedestrian({ x: 240, y: 116 }),
    pedestrian({ x: 240, y: 76, turn: heading.south, colour: palette.orange }),
  ),
  'c1-barrera': scene(
    straightRoad({ setting: 'rural' }),
    rect(0, 166, 320, 34, { fill: palette.cycleLane }),
    ...[150, 210, 270].map((x) => stroke(`M${x} 184q6-6 12 0t12 0`, palette.white, 1.5)),
    stroke('M20 118H90q50 0 88 12', palette.faint, 2, { 'stroke-dasharray': '2 7' }),
    stroke('M8 156H320', palette.ink, 5, { 'stroke-dasharray': '1 23' }),
    stroke('M0 152H190q30 10 60 0H320', palette.ink, 6),
    stroke('M0 152H190q30 10 60 0H320', palette.paper, 3),
    car({ x: 202, y: 138, turn: 106, colour: palette.orange }),
    impact({ x: 222, y: 152, scale: 0.8 }),
    callout('Barrera', [60, 182], [60, 152]),
    tree({ x: 70, y: 22 }),
    tree({ x: 250, y: 26 }),
  ),
};
