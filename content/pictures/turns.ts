import { arrow, paintedArrow } from '../drawing/arrows';
import { impact } from '../drawing/impact';
import { colourOf, driving, otherCar } from '../drawing/junctions';
import { palette } from '../drawing/palette';
import { crossroads, roadLine, stopLine, straightRoad, streets, zebra } from '../drawing/roads';
import { badge, dimension, heading, scene, you, type Point } from '../drawing/scene';
import { rect, stroke, type Pictures } from '../drawing/svg';
import { car, truck } from '../drawing/vehicles';

const oneWay = (x: number, turn: number) =>
  [82, 118].map((y) => paintedArrow('ahead', { x, y, turn })).join('');

const aboutToTurn = (indicator: 'left' | 'right', x = 178) =>
  crossroads() + car({ x, y: 173, indicator }) + you(220, 174);

/** One of the paths that a question offers, from the south arm to `end`. */
const choice = (name: 'A' | 'B', [x, y]: Point) =>
  arrow(
    [
      [178, 146],
      [178, y],
      [x, y],
    ],
    { colour: colourOf[name] },
  ) + badge(name, x + Math.sign(x - 178) * 15, y);

const waitingAskew = [
  streets([{ right: 196, bottom: 64 }, { left: 268, bottom: 64 }, { top: 136 }]),
  roadLine('M186 100H0M278 100h42M232 54V0', 'dashed'),
  otherCar({ x: 278, y: 82, turn: heading.west }),
  driving('A', { x: 156, y: 117, turn: 66, indicator: 'left' }),
].join('');

const river = (y: number) => rect(254, y, 44, 62, { fill: palette.cycleLane });

export const pictures: Pictures = {
  'c6-viraje-derecha': scene(
    aboutToTurn('right', 182),
    arrow([
      [182, 146],
      [182, 122],
      [270, 122],
    ]),
  ),
  'c6-derecha-dos-trayectorias': scene(
    aboutToTurn('right'),
    oneWay(60, heading.east),
    choice('A', [260, 82]),
    choice('B', [260, 118]),
  ),
  'c6-camion-se-abre': scene(
    streets([{ bottom: 64 }, { right: 230, top: 136 }, { left: 290, top: 136 }]),
    roadLine('M0 100H320', 'dashed'),
    paintedArrow('ahead', { x: 50, y: 82, turn: heading.east }),
    driving('Tú', { x: 50 }),
    truck({ x: 170, y: 90, turn: heading.east, colour: palette.teal, indicator: 'right' }),
  ),
  'c6-viraje-izquierda': scene(
    aboutToTurn('left', 175),
    paintedArrow('ahead', { x: 60, y: 118, turn: heading.east }),
    arrow(
      [
        [175, 146],
        [175, 82],
        [50, 82],
      ],
      { bend: 40 },
    ),
  ),
  'c6-izquierda-dos-trayectorias': scene(
    aboutToTurn('left'),
    oneWay(260, heading.west),
    oneWay(24, heading.west),
    choice('A', [84, 82]),
    choice('B', [84, 118]),
  ),
  'c6-espera-en-diagonal': scene(waitingAskew, otherCar({ x: 40 })),
  'c6-golpe-por-atras': scene(
    waitingAskew,
    otherCar({ x: 112, y: 121 }),
    impact({ x: 135, y: 123, scale: 0.8 }),
    arrow(
      [
        [182, 106],
        [246, 82],
      ],
      { colour: palette.red },
    ),
  ),
  'c6-viraje-en-u': scene(
    straightRoad(),
    driving('Tú', { x: 100, y: 121, indicator: 'left' }),
    arrow([
      [130, 121],
      [220, 121],
      [220, 80],
      [120, 80],
    ]),
  ),
  'c6-tres-puntos-para-u': scene(
    streets([
      { right: 244, bottom: 64 },
      { left: 304, bottom: 64 },
      { right: 244, top: 136 },
      { left: 304, top: 136 },
    ]),
    roadLine('M0 100H190', 'dashed'),
    zebra({ x: 208, y: 100, turn: 90 }),
    stopLine({ x: 186, y: 118, turn: 90 }),
    stopLine({ x: 230, y: 82, turn: 90 }),
    driving('Tú', { x: 30 }),
    badge('A', 96, 100, palette.ink),
    badge('B', 208, 100, palette.ink),
    badge('C', 274, 100, palette.ink),
  ),
  'c6-u-cerca-de-puente': scene(
    straightRoad({ setting: 'rural' }),
    river(0) + river(138),
    stroke('M238 55l8 7h60l8-7M238 145l8-7h60l8 7', palette.ink, 4),
    badge('Puente', 276, 34),
    driving('Tú', { x: 36 }),
    dimension([58, 176], [244, 176], '150 m'),
  ),
};
