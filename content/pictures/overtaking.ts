import { arrow, paintedArrow } from '../drawing/arrows';
import { bridge } from '../drawing/bridge';
import { palette } from '../drawing/palette';
import { LANE, laneY, roadLine, stopLine, straightRoad, zebra } from '../drawing/roads';
import { badge, dimension, heading, label, scene, tallScene, WIDTH, you } from '../drawing/scene';
import { place, rect, type Pictures } from '../drawing/svg';
import { bus, car, truck } from '../drawing/vehicles';

const turn = heading.east;
const eastbound = { y: laneY(1), turn };
const countryRoad = straightRoad({ setting: 'rural' });

/** The learner's car in the lane at `y`, and its way round the middle of the canvas through `aside`. */
const passing = (y: number, aside: number) =>
  car({ x: 44, y, turn }) +
  arrow([
    [70, y],
    [88, y],
    [120, aside],
    [200, aside],
    [232, y],
    [266, y],
  ]);

const manoeuvre = (top: number, title: string, leftLaneHeading: number) =>
  place(
    { y: top },
    label(title, 12, 22, { anchor: 'start' }),
    rect(0, 32, WIDTH, 2 * LANE, { fill: palette.asphalt }),
    roadLine(`M0 68H${WIDTH}`, 'dashed'),
    ...[30, 296].map((x) => paintedArrow('ahead', { x, y: 50, turn: leftLaneHeading })),
    paintedArrow('ahead', { x: 296, y: 86, turn }),
    car({ x: 160, y: 86, turn, colour: palette.orange }),
    passing(86, 50),
  );

export const pictures: Pictures = {
  'c6-adelantar-y-sobrepasar': tallScene(
    manoeuvre(4, 'Adelantar: por el sentido contrario', heading.west),
    manoeuvre(120, 'Sobrepasar: por tu mismo sentido', heading.east),
  ),

  'c6-maniobra-en-avenida': scene(
    straightRoad({ lanes: 4, lines: ['dashed', ['solid', 'solid']] }),
    car({ x: 250, y: laneY(1, 4), turn: heading.west, colour: palette.silver }),
    ...[0, 1].map((lane) =>
      paintedArrow('ahead', { x: 60, y: laneY(lane, 4), turn: heading.west }),
    ),
    ...[2, 3].map((lane) => paintedArrow('ahead', { x: 296, y: laneY(lane, 4), turn })),
    car({ x: 160, y: laneY(3, 4), turn, colour: palette.orange }),
    passing(laneY(3, 4), laneY(2, 4)),
    you(44, 184),
  ),

  'c6-espacio-para-adelantar': scene(
    countryRoad,
    truck({ ...eastbound, x: 84, colour: palette.teal }),
    car({ x: 28, y: laneY(0), turn }),
    arrow([
      [54, laneY(0)],
      [156, laneY(0)],
    ]),
    badge('Tú: 200 m', 100, 36, palette.blue),
    car({ x: 292, y: laneY(0), turn: heading.west, colour: palette.orange }),
    arrow(
      [
        [266, laneY(0)],
        [164, laneY(0)],
      ],
      { colour: palette.orange },
    ),
    badge('El otro: 200 m', 220, 36),
    dimension([49, 174], [271, 174], '400 m en 8 segundos'),
  ),

  'c6-fila-tras-un-camion': scene(
    countryRoad,
    car({ ...eastbound, x: 44 }),
    you(44, 146),
    car({ ...eastbound, x: 144, colour: palette.teal, indicator: 'left' }),
    badge('A', 144, 146),
    truck({ ...eastbound, x: 258, colour: palette.red }),
  ),

  'c6-antes-del-puente': scene(
    straightRoad({ setting: 'rural', lines: ['none'] }),
    bridge(274),
    badge('Puente', 274, 100),
    car({ ...eastbound, x: 28 }),
    you(28, 90),
    truck({ ...eastbound, x: 110 }),
    dimension([49, 174], [238, 174], '150 m'),
  ),

  'c6-bus-ante-paso-de-cebra': scene(
    straightRoad(),
    zebra({ x: 244, y: 100, turn }),
    stopLine({ x: 223, y: 100, turn, lanes: 2 }),
    ...[0, 1].map((lane) => paintedArrow('ahead', { x: 30, y: laneY(lane), turn })),
    bus({ ...eastbound, x: 170 }),
    car({ x: 96, y: laneY(0), turn }),
    you(96, 54),
  ),

  'c6-paso-por-la-berma': scene(
    countryRoad,
    rect(0, 138, WIDTH, 32, { fill: palette.berma }),
    rect(196, 0, 30, 62, { fill: palette.berma }),
    label('Entrada a\nuna parcela', 234, 20, { anchor: 'start', size: 12 }),
    label('Berma', 312, 159, { anchor: 'end' }),
    car({ ...eastbound, x: 160, colour: palette.teal, indicator: 'left', braking: true }),
    badge('A', 160, 84),
    passing(laneY(1), 154),
    you(44, 84),
  ),
};
