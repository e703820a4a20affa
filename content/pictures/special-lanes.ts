import { arrow, paintedArrow } from '../drawing/arrows';
import { driving, otherCar } from '../drawing/junctions';
import { palette } from '../drawing/palette';
import { cycleLane, roadAlong, roadLine, streets } from '../drawing/roads';
import { backdrop, dimension, heading, label, scene, tree } from '../drawing/scene';
import { circle, place, rect, stroke, type Pictures } from '../drawing/svg';
import { truck } from '../drawing/vehicles';

const WHITE = { colour: palette.white };

const busLane = [
  streets([{ bottom: 64 }, { right: 262, top: 136 }]),
  roadLine('M0 100H156'),
  roadLine('M166 100H262', 'dashed'),
  label('SOLO BUSES', 76, 123, WHITE),
  driving('Tú', { x: 36, y: 82, tagY: 44 }),
].join('');

const timetableRow = (y: number, turn: number, hours: string) =>
  paintedArrow('ahead', { x: 86, y, turn, scale: 1.7 }) +
  label(hours, 126, y - 3, { ...WHITE, size: 15, anchor: 'start' });

const stones = Array.from({ length: 24 }, (_, index) =>
  circle(50 + index * 5, ((index * 7) % 22) - 11, 1.4, { fill: palette.muted }),
);

const escapeRamp = place(
  { x: 110, y: 84, turn: 24 },
  rect(0, -17, 180, 34, { fill: palette.gravel }),
  ...stones,
  rect(176, -21, 8, 42, { rx: 2, fill: palette.red }),
  stroke('M180-14V20', palette.white, 8, { 'stroke-dasharray': '7 7', 'stroke-linecap': 'butt' }),
);

export const pictures: Pictures = {
  'c6-pista-de-buses': scene(
    busLane,
    arrow([
      [64, 82],
      [170, 82],
      [214, 119],
      [280, 119],
      [280, 186],
    ]),
  ),
  'c6-pista-de-buses-tramos': scene(
    busLane,
    dimension([6, 168], [155, 168], 'A'),
    dimension([161, 168], [258, 168], 'B'),
  ),
  'c6-ciclovia-pintada': scene(
    streets([{ right: 210, bottom: 64 }, { left: 274, bottom: 64 }, { top: 158 }]),
    roadLine('M200 100H0M284 100h36', 'dashed'),
    cycleLane({ x: 160, y: 147 }),
    driving('Tú', { x: 110, tagY: 90 }),
    driving('A', { x: 180, y: 116, tagY: 84, indicator: 'left', braking: true }),
    otherCar({ x: 284, y: 82, turn: heading.west }),
  ),
  'c6-letrero-reversible': scene(
    backdrop(palette.sky),
    stroke('M100 170v30M220 170v30', palette.muted, 7),
    rect(40, 12, 240, 164, { rx: 10, fill: palette.green }),
    rect(45, 17, 230, 154, { rx: 7, fill: 'none', stroke: palette.white, 'stroke-width': 2 }),
    label('VÍA REVERSIBLE', 160, 45, { ...WHITE, size: 20 }),
    roadLine('M45 57H275M45 114H275'),
    timetableRow(85, heading.west, 'LUNES A VIERNES\n7:30 A 10:00'),
    timetableRow(142, heading.east, 'RESTO DEL\nTIEMPO'),
  ),
  'c6-pista-de-emergencia': scene(
    roadAlong('M0 64H320'),
    escapeRamp,
    rect(0, 66, 320, 34, { fill: palette.asphalt }),
    truck({ x: 56, y: 82, turn: heading.east }),
    tree({ x: 50, y: 160 }) + tree({ x: 110, y: 174 }),
  ),
};
