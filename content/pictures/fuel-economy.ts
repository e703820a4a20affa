import { arrow } from '../drawing/arrows';
import { chartTitle } from '../drawing/charts';
import { trafficLight } from '../drawing/lights';
import { palette } from '../drawing/palette';
import { laneY, stopLine, straightRoad } from '../drawing/roads';
import { backdrop, badge, callout, heading, label, scene, verdict } from '../drawing/scene';
import { circle, place, rect, stroke, type Pictures } from '../drawing/svg';
import { car, carSide } from '../drawing/vehicles';

const bareCar = carSide({ colour: palette.teal });

const roofLoadedCar =
  bareCar +
  stroke('M-26-40v-3M0-40v-3M-33-43H7', palette.ink, 2) +
  rect(-32, -64, 38, 20, { rx: 3, fill: palette.amber });

const airflow = (d: string) => stroke(d, palette.cycleLane, 2);

const DIAL_START = -120;
const DEGREES_PER_THOUSAND = 40;

function tachometer(name: string, thousands: number, x: number) {
  const angleOf = (reading: number) => DIAL_START + reading * DEGREES_PER_THOUSAND;
  const onDial = { colour: palette.white };
  const marks = Array.from({ length: 7 }, (_, mark) =>
    place(
      { turn: angleOf(mark) },
      stroke('M0-58v5', palette.white, 2),
      place({ y: -43, turn: -angleOf(mark) }, label(`${mark}`, 0, 4.5, onDial)),
    ),
  );
  return place(
    { x, y: 102 },
    circle(0, 0, 63, { fill: palette.ink }),
    ...marks,
    place({ turn: angleOf(thousands) }, stroke('M0 6V-33', palette.amber, 4)),
    circle(0, 0, 6, { fill: palette.silver }),
    label('RPM\n× 1.000', 0, 35, { ...onDial, size: 12, bold: false }),
    label(name, 0, 84, { size: 14 }),
  );
}

const mapRoute = (d: string, colour: string) => stroke(d, palette.white, 12) + stroke(d, colour, 7);

export const pictures: Pictures = {
  'c8-aerodinamica': scene(
    chartTitle('El aire también se empuja'),
    place(
      { x: 80, y: 146 },
      bareCar,
      airflow('M64-30C30-30 30-46 4-46H-64M64-46C30-46 30-58 4-58H-64'),
    ),
    place(
      { x: 244, y: 146 },
      roofLoadedCar,
      airflow('M64-46C26-46 30-72 4-72H-48c-22 0-22 24-6 24c10 0 10-13 1-12'),
      airflow('M64-62C32-62 34-84 4-84H-56c-30 0-30 50-10 50c8 0 8-9 2-9'),
    ),
    stroke('M14 147H306', palette.faint, 2),
    label('Techo libre', 80, 170),
    label('Bulto en el techo', 240, 170),
  ),
  'c8-dos-cargas': scene(
    stroke('M10 151H310', palette.faint, 2),
    place(
      { x: 84, y: 150, scale: 1.35 },
      bareCar,
      rect(-35, -34, 13, 9, { rx: 2, fill: palette.amber }),
    ),
    place({ x: 236, y: 150, scale: 1.35 }, roofLoadedCar),
    callout('30 kg', [46, 34], [46, 106]),
    callout('20 kg', [218, 34], [218, 76]),
    label('Auto A', 84, 176, { size: 14 }),
    label('Auto B', 236, 176, { size: 14 }),
  ),
  'c8-dos-rutas': scene(
    backdrop(palette.block),
    stroke('M0 70H320M0 146H320M40 0V200M120 0V200M200 0V200M280 0V200', palette.white, 5),
    mapRoute('M40 100V70H280v30', palette.red),
    mapRoute('M40 100v46H280V100', palette.green),
    badge('Casa', 40, 100, palette.ink),
    badge('Trabajo', 280, 100, palette.ink),
    badge('Ruta 1: 8 km, 40 min', 160, 46),
    badge('Taco', 160, 70, palette.red),
    badge('Despejada', 160, 146, palette.green),
    badge('Ruta 2: 9 km, 15 min', 160, 170),
  ),
  'c8-marchas': scene(
    chartTitle('El mismo auto, a 70 km/h'),
    tachometer('En cuarta', 2.7, 84),
    tachometer('En quinta', 2, 236),
    verdict('right', 286, 181),
  ),
  'c8-dos-tacometros': scene(tachometer('Auto A', 2, 84), tachometer('Auto B', 4, 236)),
  'c8-frenar-antes': scene(
    straightRoad(),
    stopLine({ x: 280, y: laneY(1), turn: heading.east }),
    trafficLight({ x: 296, y: 166, lit: 'red' }),
    arrow(
      [
        [72, laneY(1)],
        [272, laneY(1)],
      ],
      { dashed: true },
    ),
    car({ x: 44, y: laneY(1), turn: heading.east }),
    callout('1. Suelta el pedal', [72, 28], [72, 110]),
    callout('2. Cambio puesto', [160, 174], [160, 126]),
    callout('3. Reduce y frena', [246, 28], [246, 110]),
  ),
};
