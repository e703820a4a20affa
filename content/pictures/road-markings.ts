import { arrow, paintedArrow } from '../drawing/arrows';
import { driving, otherCar } from '../drawing/junctions';
import { trafficLight } from '../drawing/lights';
import { palette } from '../drawing/palette';
import { pedestrian } from '../drawing/people';
import {
  bicycleSymbol,
  crossroads,
  laneX,
  roadLine,
  stopLine,
  straightRoad,
  streets,
} from '../drawing/roads';
import {
  backdrop,
  badge,
  callout,
  dimension,
  heading,
  label,
  scene,
  tree,
  verdict,
  you,
} from '../drawing/scene';
import { path, place, rect, stroke, type Pictures } from '../drawing/svg';
import { car, truck } from '../drawing/vehicles';

const onAsphalt = { colour: palette.white };

const centreLine = (kind: 'dashed' | 'solid', x = 0) => roadLine(`M${x} -78V78`, kind);

const pullingOut = arrow([
  [24, 24],
  [24, 4],
  [-18, -44],
]);

const lineSample = (x: number, name: string, ...parts: string[]) =>
  place(
    { x, y: 88 },
    rect(-46, -78, 92, 156, { rx: 8, fill: palette.asphalt }),
    ...parts,
    car({ x: 24, y: 50 }),
    label(name, 0, 99),
  );

const diagonals = [0, 16, 32, 48]
  .map((shift) => `M${shift - 32} -32L32 ${32 - shift}M-32 ${shift - 32}L${32 - shift} 32`)
  .join('');

const yellowGrid = [false, true]
  .map((mirror) =>
    place({ x: 160, y: 100, mirror }, stroke(`M-32-32H32V32H-32z${diagonals}`, palette.amber, 1.6)),
  )
  .join('');

const chevrons = [150, 172, 194, 216, 238]
  .map((x) => {
    const spread = (x - 80) / 5;
    return `M${x} ${100 - spread}L${x - spread} 100L${x} ${100 + spread}`;
  })
  .join('');

const fork = [
  backdrop(palette.grass),
  path('M0 64H80L320 16v36L260 64v72l60 12v36L80 136H0z', { fill: palette.asphalt }),
  roadLine('M0 64H80L320 16M0 136H80L320 184M320 52L80 100L320 148M260 64v72'),
  roadLine('M70 100H0', 'dashed'),
  stroke(chevrons, palette.white, 4, { 'stroke-linecap': 'butt' }),
].join('');

export const pictures: Pictures = {
  'c6-calzada-pista-y-eje': scene(
    straightRoad(),
    pedestrian({ x: 100, y: 55, turn: heading.east, scale: 0.8 }),
    car({ x: 130, y: 118, turn: heading.east }),
    dimension([44, 66], [44, 134], 'Calzada', onAsphalt),
    dimension([250, 103], [250, 134], 'Pista', { ...onAsphalt, shift: [32, 0] }),
    callout('Acera', [150, 24], [150, 56]),
    callout('Eje de calzada', [187, 174], [187, 100]),
  ),
  'c6-franja-a': scene(
    straightRoad({ setting: 'rural' }),
    tree({ x: 60, y: 24 }) + tree({ x: 270, y: 176 }),
    otherCar({ x: 70 }),
    otherCar({ x: 260, y: 82, turn: heading.west }),
    dimension([160, 67], [160, 133], 'A', { colour: palette.amber }),
  ),
  'c6-tipos-de-linea': scene(
    lineSample(56, 'Segmentada', centreLine('dashed'), pullingOut),
    lineSample(160, 'Continua', centreLine('solid'), verdict('wrong', 22, 8)),
    lineSample(
      264,
      'Mixta',
      centreLine('solid', -3),
      centreLine('dashed', 3),
      pullingOut,
      otherCar({ x: -24, y: 20, turn: heading.south }),
      verdict('wrong', -23, 60),
    ),
  ),
  'c6-camion-linea-continua': scene(
    straightRoad({ setting: 'rural', lines: ['solid'] }),
    tree({ x: 250, y: 24 }),
    driving('Tú', { x: 60 }),
    truck({ x: 190, y: 118, turn: heading.east }),
  ),
  'c6-mixta-dos-autos': scene(
    straightRoad({ setting: 'rural', lines: [['dashed', 'solid']] }),
    driving('A', { x: 90, y: 81, turn: heading.west, tagY: 44 }),
    driving('B', { x: 230, y: 119 }),
  ),
  'c6-solera-amarilla': scene(
    straightRoad(),
    tree({ x: 70, y: 30 }) + tree({ x: 240, y: 30 }),
    rect(120, 134, 200, 5, { fill: palette.amber }),
    otherCar({ x: 30, y: 123 }),
    otherCar({ x: 84, y: 123 }),
  ),
  'c6-dos-lineas-de-detencion': scene(
    streets([
      { right: 250, bottom: 64 },
      { right: 250, top: 136 },
    ]),
    roadLine('M0 100H202M214 66v68M234 66v68'),
    rect(148, 103, 46, 31, { fill: palette.cycleLane }),
    bicycleSymbol({ x: 171, y: 118, scale: 1.2 }),
    stopLine({ x: 142, y: 118, turn: 90 }) + badge('A', 142, 152),
    stopLine({ x: 200, y: 118, turn: 90 }) + badge('B', 200, 152),
    driving('Tú', { x: 44 }),
    trafficLight({ x: 232, y: 170, lit: 'red', scale: 0.9 }),
  ),
  'c6-reja-amarilla': scene(crossroads(), yellowGrid),
  'c6-pista-con-flecha': scene(
    streets([
      { right: 106, bottom: 20 },
      { left: 214, bottom: 20 },
      { right: 106, top: 84 },
      { left: 214, top: 84 },
    ]),
    roadLine('M142 98V200M178 98V200'),
    stopLine({ x: 160, y: 98, lanes: 3 }),
    paintedArrow('left', { x: laneX(0, 3) + 2, y: 124 }),
    ...[1, 2].map((lane) => paintedArrow('ahead', { x: laneX(lane, 3), y: 124 })),
    car({ x: laneX(0, 3), y: 170 }) + you(84, 170),
    otherCar({ x: laneX(1, 3), y: 174, turn: heading.north }),
  ),
  'c6-flechas-inclinadas': scene(
    straightRoad({ lanes: 3, vertical: true, setting: 'rural', lines: ['dashed', 'dotted'] }),
    ...[26, 70, 114].map((y) => paintedArrow('ahead', { x: laneX(2, 3), y, turn: -32 })),
    car({ x: laneX(2, 3), y: 168 }) + you(236, 168),
  ),
  'c6-achurado': scene(fork, otherCar({ x: 40 }), otherCar({ x: 190, y: 60, turn: 79 })),
};
