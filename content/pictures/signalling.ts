import { arrow } from '../drawing/arrows';
import { driving } from '../drawing/junctions';
import { palette } from '../drawing/palette';
import { roadLine, straightRoad, streets } from '../drawing/roads';
import {
  backdrop,
  badge,
  dimension,
  heading,
  label,
  scene,
  tree,
  type Placement,
} from '../drawing/scene';
import { circle, path, place, rect, stroke, type Pictures } from '../drawing/svg';
import { car, truck } from '../drawing/vehicles';

const bothSides = (...parts: string[]) => parts.join('') + place({ mirror: true }, ...parts);

/** A car from behind, 112x88; origin on the ground under its middle. */
const carRear = [
  bothSides(rect(32, -18, 18, 18, { rx: 4, fill: palette.ink })),
  path('M-56-20v-24q0-8 7-11l9-25q3-8 12-8h56q9 0 12 8l9 25q7 3 7 11v24q0 8-8 8h-96q-8 0-8-8z', {
    fill: palette.teal,
  }),
  path('M-41-56l7-21q1-4 6-4h56q5 0 6 4l7 21z', { fill: palette.glass }),
  path('M-33-56q0-7 13-7t13 7z', { fill: palette.amber }),
  circle(-20, -69, 7, { fill: palette.hair }),
  bothSides(rect(36, -46, 16, 10, { rx: 3, fill: palette.red })),
  rect(-13, -33, 26, 9, { rx: 2, fill: palette.faint }),
  rect(-56, -21, 112, 9, { rx: 4, fill: palette.muted }),
].join('');

const arm = (sleeve: string, forearm: string, handX: number, handY: number) =>
  stroke(forearm, palette.skin, 7) +
  circle(handX, handY, 5.5, { fill: palette.skin }) +
  stroke(sleeve, palette.amber, 10);

const ARMS = {
  level: arm('M-44-62H-62', 'M-62-62H-92', -95, -62),
  up: arm('M-44-62H-62', 'M-62-62H-76V-88', -76, -91),
  down: arm('M-44-64l-15 8', 'M-59-56l-19 28', -80, -25),
};

const armSignal = (pose: keyof typeof ARMS, at: Placement) => place(at, ARMS[pose], carRear);

const roadAhead = [
  backdrop(palette.sky),
  rect(0, 132, 320, 68, { fill: palette.grass }),
  path('M84 132H246l74 68H-40z', { fill: palette.asphalt }),
].join('');

const CAR_AHEAD = { x: 180, y: 182, scale: 1.4 };

const reversingLights = bothSides(
  circle(28, -41, 13, { fill: palette.white, opacity: 0.35 }),
  rect(21, -46, 14, 10, { rx: 3, fill: palette.white }),
);

export const pictures: Pictures = {
  'c6-espejo-senal-maniobra': scene(
    straightRoad(),
    path('M66 105L0 68v34z', { fill: palette.white, opacity: 0.35 }),
    car({ x: 58, y: 118, turn: heading.east }),
    car({ x: 156, y: 118, turn: heading.east, indicator: 'left' }),
    car({ x: 260, y: 94, turn: 70, indicator: 'left' }),
    badge('1. Espejo', 58, 170),
    badge('2. Señal', 156, 170),
    badge('3. Maniobra', 260, 170),
  ),
  'c6-camion-senaliza': scene(
    straightRoad({ setting: 'rural' }),
    tree({ x: 90, y: 24 }) + tree({ x: 280, y: 176 }),
    driving('Tú', { x: 60 }),
    truck({ x: 200, y: 119, turn: heading.east, colour: palette.teal, indicator: 'left' }),
  ),
  'c6-treinta-metros': scene(
    streets([{ bottom: 64 }, { right: 256, top: 136 }]),
    roadLine('M0 100H320', 'dashed'),
    car({ x: 36, y: 118, turn: heading.east, indicator: 'right' }),
    arrow([
      [68, 118],
      [274, 118],
      [274, 186],
    ]),
    dimension([58, 170], [254, 170], '30 m como mínimo'),
  ),
  'c6-senales-de-brazo': scene(
    armSignal('level', { x: 68, y: 120, scale: 0.62 }) + label('Izquierda', 64, 146),
    armSignal('up', { x: 172, y: 120, scale: 0.62 }) + label('Derecha', 172, 146),
    armSignal('down', { x: 276, y: 120, scale: 0.62 }) + label('Frenar', 276, 146),
  ),
  'c6-brazo-arriba': scene(roadAhead, armSignal('up', CAR_AHEAD)),
  'c6-brazo-abajo': scene(roadAhead, armSignal('down', CAR_AHEAD)),
  'c6-luces-blancas-traseras': scene(
    rect(0, 120, 320, 80, { fill: palette.asphalt }),
    roadLine('M70 120L20 200M250 120l50 80'),
    place({ ...CAR_AHEAD, x: 160 }, carRear, reversingLights),
  ),
};
