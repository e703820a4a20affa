import { arrow, paintedArrow } from '../drawing/arrows';
import { colourOf, driving, otherCar } from '../drawing/junctions';
import { palette } from '../drawing/palette';
import { laneY, roadLine, straightRoad } from '../drawing/roads';
import { badge, callout, dimension, heading, label, scene, tree } from '../drawing/scene';
import { place, rect, stroke, type Pictures } from '../drawing/svg';
import { car, motorcycle } from '../drawing/vehicles';

const UNITS_PER_METRE = 2.5;

function gap(y: number, title: string, metres: number, colour = palette.blue) {
  const end = 60 + metres * UNITS_PER_METRE;
  return place(
    { y },
    label(title, 14, -32, { anchor: 'start' }),
    rect(0, -22, 320, 44, { fill: palette.asphalt }),
    car({ x: 36, turn: heading.east, colour }),
    otherCar({ x: end + 24, y: 0 }),
    dimension([60, 0], [end, 0], `${metres} m`, { colour: palette.white }),
  );
}

const parkedRow =
  straightRoad({ lines: ['none'] }) +
  [50, 106, 162, 218, 274].map((x) => otherCar({ x, y: 123 })).join('');

const leavingRightLane =
  straightRoad({ lanes: 3 }) +
  driving('Tú', { x: 34, y: laneY(2, 3), tagY: 174, indicator: 'left' });

export const pictures: Pictures = {
  'c6-metros-de-distancia': scene(
    gap(62, 'En carretera, a 80 km/h', 80),
    gap(154, 'En ciudad, a 50 km/h', 25),
  ),
  'c6-dos-distancias': scene(
    gap(62, 'A va a 90 km/h', 60, colourOf.A),
    gap(154, 'B va a 60 km/h', 60, colourOf.B),
  ),
  'c6-tres-segundos': scene(
    straightRoad({ setting: 'rural' }),
    tree({ x: 264, y: 168 }),
    label('Punto fijo', 242, 173, { anchor: 'end' }),
    driving('Tú', { x: 34 }),
    otherCar({ x: 288 }),
    dimension([58, 118], [264, 118], 'mil uno, mil dos, mil tres', { colour: palette.white }),
  ),
  'c6-tres-ubicaciones': scene(
    straightRoad({ lanes: 3, setting: 'rural', lines: ['none', 'none'] }),
    roadLine('M0 100H320', 'dashed'),
    driving('A', { x: 60, y: 114, tagY: 184 }),
    driving('B', { x: 160, y: 138, tagY: 184 }),
    driving('C', { x: 260, y: 156, tagY: 184 }),
    otherCar({ x: 200, y: 66, turn: heading.west }),
  ),
  'c6-ancho-de-puerta': scene(
    parkedRow,
    otherCar({ x: 218, y: 123, colour: palette.orange }),
    stroke('M227 112l-11-15', palette.white, 5) + stroke('M227 112l-11-15', palette.orange, 3),
    driving('Tú', { x: 130, y: 80, tagY: 44 }),
    arrow([
      [158, 80],
      [280, 80],
    ]),
    label('Deja el ancho de una puerta', 160, 180),
  ),
  'c6-pegado-a-estacionados': scene(
    parkedRow,
    paintedArrow('ahead', { x: 260, y: 84, turn: heading.east }),
    driving('Tú', { x: 110, y: 96, tagY: 44 }),
    callout('30 cm', [134, 174], [124, 110]),
  ),
  'c6-cambio-por-etapas': scene(
    leavingRightLane,
    arrow([
      [62, 136],
      [80, 136],
      [116, 100],
      [170, 100],
    ]),
    arrow([
      [184, 100],
      [220, 100],
      [256, 64],
      [304, 64],
    ]),
    badge('1', 124, 136),
    badge('2', 264, 100),
  ),
  'c6-cambio-de-corrido': scene(
    leavingRightLane,
    arrow([
      [62, 136],
      [96, 136],
      [190, 64],
      [250, 64],
    ]),
  ),
  'c6-moto-al-costado': scene(
    straightRoad(),
    ...[82, 118].map((y) => paintedArrow('ahead', { x: 280, y, turn: heading.east })),
    driving('Tú', { x: 170 }),
    motorcycle({ x: 146, y: 82, turn: heading.east }),
  ),
};
