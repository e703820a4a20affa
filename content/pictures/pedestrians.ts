import { arrow, paintedArrow } from '../drawing/arrows';
import { chartTitle } from '../drawing/charts';
import { palette } from '../drawing/palette';
import { pedestrian, person } from '../drawing/people';
import { laneX, laneY, straightRoad, zebra } from '../drawing/roads';
import {
  badge,
  callout,
  caption,
  heading,
  label,
  scene,
  tree,
  verdict,
  you,
} from '../drawing/scene';
import { circle, path, place, rect, stroke, type Pictures } from '../drawing/svg';
import { bus, car, carSide, truck } from '../drawing/vehicles';

const [NORTH_VERGE, SOUTH_VERGE] = [55, 145];

const youEastbound = (x: number, lane: number) =>
  car({ x, y: laneY(lane), turn: heading.east }) + you(x - 38, laneY(lane));

const truckAtZebra = [
  straightRoad({ vertical: true }),
  zebra({ x: 160, y: 40 }),
  tree({ x: 60, y: 120 }),
  tree({ x: 270, y: 166 }),
  truck({ x: laneX(1), y: 100, braking: true }),
  paintedArrow('ahead', { x: laneX(0), y: 118 }),
  car({ x: laneX(0), y: 168 }),
  you(108, 168),
].join('');

const walkingEast = (x: number, y: number, colour: string) =>
  arrow(
    [
      [x + 16, y],
      [x + 54, y],
    ],
    { colour },
  ) + pedestrian({ x, y, turn: heading.east, colour });

const iceCreamCart = place(
  { x: 230, y: 62 },
  rect(-16, -20, 32, 40, { rx: 6, fill: palette.white, stroke: palette.muted }),
  stroke('M0 4v10', palette.skin, 4),
  path('M-8 5V-7a8 8 0 0 1 16 0V5z', { fill: palette.red }),
  stroke('M-3-7v8M3-7v8', palette.white, 1.5),
);

export const pictures: Pictures = {
  'c5-incertidumbre': scene(
    straightRoad(),
    tree({ x: 60, y: 24 }),
    circle(220, SOUTH_VERGE, 42, {
      fill: palette.amber,
      'fill-opacity': 0.45,
      stroke: palette.ink,
      'stroke-dasharray': '5 4',
    }),
    pedestrian({ x: 220, y: SOUTH_VERGE, turn: heading.east }),
    youEastbound(90, 1),
    callout('Zona de incertidumbre', [220, 26], [220, 110]),
  ),
  'c5-cebra-camion': scene(truckAtZebra),
  'c5-cebra-peaton-oculto': scene(
    truckAtZebra,
    pedestrian({ x: 182, y: 42, turn: heading.west }),
    callout('No lo ves', [262, 42], [196, 42]),
  ),
  'c5-bus-paradero': scene(
    straightRoad(),
    bus({ x: 200, y: 120, turn: heading.east, braking: true }),
    rect(172, 142, 56, 10, { rx: 2, fill: palette.muted }),
    label('Paradero', 200, 170, { size: 12 }),
    youEastbound(62, 0),
    ...[0, 1].map((lane) => paintedArrow('ahead', { x: 106, y: laneY(lane), turn: heading.east })),
    badge('1', 140, 130, palette.ink),
    badge('2', 260, 130, palette.ink),
    badge('3', 214, 52, palette.ink),
    tree({ x: 60, y: 176 }),
    tree({ x: 120, y: 24 }),
  ),
  'c5-berma-correcta': scene(
    straightRoad({ setting: 'rural' }),
    walkingEast(70, NORTH_VERGE, palette.violet),
    verdict('right', 70, 26),
    arrow(
      [
        [222, laneY(0)],
        [170, laneY(0)],
      ],
      { colour: palette.orange },
    ),
    car({ x: 250, y: laneY(0), turn: heading.west, colour: palette.orange }),
    caption('Por tu izquierda, de frente al tránsito'),
  ),
  'c5-berma-dos-peatones': scene(
    straightRoad({ setting: 'rural' }),
    walkingEast(140, NORTH_VERGE, palette.violet),
    badge('Ana', 140, 28),
    walkingEast(140, SOUTH_VERGE, palette.teal),
    badge('Beto', 140, 172),
    car({ x: 270, y: laneY(0), turn: heading.west, colour: palette.orange }),
    car({ x: 50, y: laneY(1), turn: heading.east, colour: palette.red }),
  ),
  'c5-nino-tapado': scene(
    chartTitle('Un auto estacionado lo tapa entero'),
    stroke('M10 161H310', palette.faint, 2),
    carSide({ x: 112, y: 160, scale: 2, colour: palette.teal }),
    stroke('M124 80H290', palette.muted, 1.5, { 'stroke-dasharray': '4 5' }),
    person({ x: 244, y: 160, scale: 0.95, turn: 8, pose: 'walking', colour: palette.orange }),
    circle(286, 150, 9, { fill: palette.red }),
  ),
  'c5-carro-de-helados': scene(
    straightRoad({ vertical: true }),
    iceCreamCart,
    label('Helados', 252, 66, { size: 12, anchor: 'start' }),
    pedestrian({ x: 230, y: 28, turn: heading.south, colour: palette.teal }),
    badge('1', 256, 26),
    pedestrian({ x: 114, y: 62, turn: heading.east }),
    badge('2', 90, 62),
    pedestrian({ x: 208, y: 118, colour: palette.orange }),
    badge('3', 234, 118),
    car({ x: laneX(1), y: 172 }),
    you(148, 172),
    tree({ x: 50, y: 150 }),
  ),
};
