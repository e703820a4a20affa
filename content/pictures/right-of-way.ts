import { arrow, paintedArrow } from '../drawing/arrows';
import { arriving, driving, otherCar } from '../drawing/junctions';
import { trafficLight } from '../drawing/lights';
import { palette } from '../drawing/palette';
import { pedestrian } from '../drawing/people';
import { crossroads, roadLine, stopLine, straightRoad } from '../drawing/roads';
import { badge, heading, label, scene, tree, you } from '../drawing/scene';
import { place, rect, stroke, type Pictures } from '../drawing/svg';
import { car, truck } from '../drawing/vehicles';
import { signPart } from '../signs';

const ambulance = place(
  { x: 60, y: 92, turn: heading.east, scale: 1.15 },
  car({ colour: palette.white }),
  rect(-10, 1, 20, 19, { rx: 3, fill: palette.white }),
  stroke('M0 6v10M-5 11H5M-6-.5H6', palette.red, 3),
  stroke('M15-3l5-3M15 2l5 2M-15-3l-5-3M-15 2l-5 2', palette.amber, 1.8),
);

const zigzag = (y: number) => roadLine(`M80 ${y}${'l15 7l15-7'.repeat(8)}`);

export const pictures: Pictures = {
  'c6-cruce-con-pare': scene(
    crossroads(),
    stopLine({ x: 114, y: 118, turn: 90 }),
    driving('Tú', { x: 87, tagY: 86 }),
    arriving('A', 'north', 'ahead'),
    place({ x: 94, y: 166 }, signPart('RPI-2', 46)),
  ),
  'c6-regla-de-la-derecha': scene(
    crossroads(),
    arriving('Tú', 'south'),
    arriving('A', 'east'),
    arrow(
      [
        [206, 82],
        [110, 82],
      ],
      { colour: palette.orange },
    ),
    label('Pasa primero', 262, 26),
    label('Cedes', 256, 179),
  ),
  'c6-tres-autos-sin-senales': scene(
    crossroads(),
    arriving('A', 'south', 'ahead'),
    arriving('B', 'west', 'ahead'),
    arriving('C', 'east', 'ahead'),
  ),
  'c6-auto-por-la-izquierda': scene(
    crossroads(),
    arriving('Tú', 'west', 'ahead'),
    arriving('A', 'north', 'ahead'),
  ),
  'c6-cruce-rural': scene(
    straightRoad({ setting: 'rural' }),
    rect(140, 0, 56, 62, { fill: palette.gravel }) +
      rect(140, 138, 56, 62, { fill: palette.gravel }),
    tree({ x: 284, y: 176 }),
    badge('Ruta principal', 62, 34),
    arriving('Tú', 'south', 'ahead'),
    arriving('A', 'west', 'ahead'),
    arriving('B', 'east', 'ahead'),
  ),
  'c6-viraje-con-auto-de-frente': scene(
    crossroads(),
    arriving('Tú', 'south', 'left'),
    arriving('A', 'north', 'ahead'),
  ),
  'c6-viraje-con-peaton': scene(
    crossroads({ line: 'none' }),
    roadLine('M160 54V0M160 146v54M114 100H0M250 100h70M214 66v68M238 66v68'),
    arriving('Tú', 'south', 'right'),
    pedestrian({ x: 226, y: 76, turn: heading.south, scale: 1.1 }),
    trafficLight({ x: 248, y: 170, lit: 'green', scale: 0.9 }),
  ),
  'c6-lineas-zigzag': scene(
    straightRoad({ lines: ['solid'] }),
    zigzag(68),
    zigzag(125),
    driving('Tú', { x: 40 }),
  ),
  'c6-pista-bloqueada': scene(
    straightRoad(),
    paintedArrow('ahead', { x: 250, y: 82, turn: heading.east }),
    truck({ x: 250, y: 118, turn: heading.east, colour: palette.teal, indicator: 'both' }),
    driving('Tú', { x: 140, indicator: 'left' }),
    driving('A', { x: 70, y: 82, tagY: 44 }),
  ),
  'c6-paso-a-ambulancia': scene(
    straightRoad({ lines: ['none'] }),
    ambulance,
    arrow(
      [
        [94, 92],
        [290, 92],
      ],
      { colour: palette.red },
    ),
    driving('Tú', { x: 160, y: 122, indicator: 'right' }),
    otherCar({ x: 236, y: 123, braking: true }),
  ),
  'c6-pista-sos': scene(
    place({ x: -64, scale: 1.4 }, straightRoad({ lanes: 3, vertical: true })),
    ...['SOS', 'VEH', 'PISTA'].map((word, row) =>
      label(word, 160, 34 + row * 36, { size: 14, colour: palette.white }),
    ),
    car({ x: 160, y: 160, scale: 1.4 }),
    you(204, 160),
  ),
};
