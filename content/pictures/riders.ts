import { arrow } from '../drawing/arrows';
import { palette } from '../drawing/palette';
import { crossroads, cycleLane, straightRoad } from '../drawing/roads';
import {
  callout,
  dimension,
  heading,
  label,
  scene,
  tree,
  you,
  type Placement,
} from '../drawing/scene';
import { circle, path, place, rect, stroke, type Pictures } from '../drawing/svg';
import { car, cyclist, motorcycle, truck } from '../drawing/vehicles';

/** A left arm from the shoulder, and where its hand ends; a right arm is its mirror image. */
const ARMS = {
  steering: { sleeve: 'M-9-76l-7 11l-1 8', hand: [-17, -54] },
  level: { sleeve: 'M-9-76h-27', hand: [-39, -76] },
  raised: { sleeve: 'M-9-76h-19v-16', hand: [-28, -95] },
  lowered: { sleeve: 'M-9-76l-20 24', hand: [-31, -49] },
} as const;

type Arm = keyof typeof ARMS;

function arm(pose: Arm) {
  const { sleeve, hand } = ARMS[pose];
  return stroke(sleeve, palette.orange, 6) + circle(hand[0], hand[1], 3.6, { fill: palette.skin });
}

/** A cyclist from behind, 100 high; origin under the wheel. */
const cyclistBehind = (left: Arm, right: Arm, at: Placement) =>
  place(
    at,
    stroke('M0-2V-38', palette.ink, 4),
    stroke('M-19-54H19M-4-18V-42h8v24M-13-11h9M4-25h9', palette.muted, 2),
    stroke('M-6-50l-3 18v17M6-50l5 10l-1 11', palette.teal, 7),
    circle(0, -40, 2.6, { fill: palette.red }),
    arm(left),
    place({ mirror: true }, arm(right)),
    rect(-11, -81, 22, 33, { rx: 7, fill: palette.orange }),
    circle(0, -88, 7, { fill: palette.hair }),
    path('M-9-89a9 10 0 0 1 18 0z', { fill: palette.white, stroke: palette.ink }),
  );

const signalAhead = (left: Arm) =>
  scene(
    rect(0, 0, 320, 120, { fill: palette.sky }),
    rect(0, 120, 320, 80, { fill: palette.grass }),
    path('M110 120h80l90 80H-20z', { fill: palette.berma }),
    cyclistBehind(left, 'steering', { x: 170, y: 188, scale: 1.7 }),
  );

const UNITS_PER_METRE = 14;

function passing(name: string, metres: number, x: number, colour: string) {
  const gapStart = 24 - metres * UNITS_PER_METRE;
  return place(
    { x },
    rect(-48, 44, 96, 140, { rx: 8, fill: palette.asphalt }),
    label(`Auto ${name}`, 0, 32, { size: 14 }),
    car({ x: gapStart - 18, y: 98, scale: 1.25, colour }),
    cyclist({ x: 34, y: 98, scale: 1.15 }),
    dimension([gapStart, 98], [24, 98], `${metres.toLocaleString('es-CL')} m`, {
      colour: palette.white,
      shift: [0, 48],
    }),
  );
}

export const pictures: Pictures = {
  'c5-brazos': scene(
    cyclistBehind('level', 'steering', { x: 54, y: 138, scale: 1.05 }),
    label('Vira a la\nizquierda', 50, 166),
    cyclistBehind('lowered', 'steering', { x: 128, y: 138, scale: 1.05 }),
    label('Frena o\nse detiene', 128, 166),
    cyclistBehind('raised', 'steering', { x: 210, y: 138, scale: 1.05 }),
    cyclistBehind('steering', 'level', { x: 266, y: 138, scale: 1.05 }),
    stroke('M196 142v6h84v-6', palette.muted, 1.5),
    label('Vira a la\nderecha', 238, 166),
  ),
  'c5-brazo-arriba': signalAhead('raised'),
  'c5-brazo-abajo': signalAhead('lowered'),
  'c5-metro-y-medio': scene(
    straightRoad(),
    tree({ x: 60, y: 24 }),
    tree({ x: 260, y: 176 }),
    arrow([
      [16, 118],
      [60, 118],
      [104, 84],
      [132, 84],
    ]),
    car({ x: 160, y: 84, turn: heading.east }),
    you(160, 54),
    cyclist({ x: 160, y: 126, turn: heading.east }),
    dimension([160, 97], [160, 117], '1,5 m o más', { colour: palette.amber, shift: [66, 0] }),
  ),
  'c5-tres-distancias': scene(
    passing('A', 1, 56, palette.teal),
    passing('B', 1.5, 160, palette.violet),
    passing('C', 2, 264, palette.red),
  ),
  'c5-viraje-ciclista': scene(
    crossroads(),
    tree({ x: 50, y: 24 }),
    tree({ x: 270, y: 176 }),
    arrow(
      [
        [116, 127],
        [230, 127],
      ],
      { colour: palette.orange },
    ),
    cyclist({ x: 96, y: 127, turn: heading.east }),
    car({ x: 36, y: 114, turn: heading.east, indicator: 'right' }),
    you(36, 88),
  ),
  'c5-puerta-ciclovia': scene(
    straightRoad({ lanes: 3, lines: ['dashed', 'none'] }),
    cycleLane({ x: 160, y: 143 }),
    car({ x: 160, y: 116, turn: heading.east }),
    you(160, 90),
    car({ x: 222, y: 116, turn: heading.east, colour: palette.silver }),
    car({ x: 98, y: 116, turn: heading.east, colour: palette.silver }),
    callout('Ciclovía', [160, 184], [160, 145]),
  ),
  'c5-moto-tapada': scene(
    crossroads(),
    tree({ x: 270, y: 24 }),
    truck({ x: 96, y: 121, turn: heading.east }),
    motorcycle({ x: 28, y: 110, turn: heading.east }),
    callout('No la ves', [50, 28], [28, 98]),
    car({ x: 178, y: 168 }),
    you(214, 168),
  ),
};
