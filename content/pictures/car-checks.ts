import { arrow } from '../drawing/arrows';
import { palette } from '../drawing/palette';
import { laneY, straightRoad } from '../drawing/roads';
import { badge, callout, dimension, heading, label, scene, tallScene, you } from '../drawing/scene';
import { path, place, rect, stroke, type Pictures } from '../drawing/svg';
import { car, carSide, motorcycle } from '../drawing/vehicles';

const DRIVETRAIN = [
  { part: 'Motor', job: 'Produce la potencia' },
  { part: 'Embrague', job: 'La deja pasar o la corta' },
  { part: 'Caja de cambios', job: 'Multiplica la fuerza' },
  { part: 'Ruedas de tracción', job: 'Mueven el auto' },
];

const drivetrain = DRIVETRAIN.map(({ part, job }, step) =>
  place(
    { y: 31 + step * 46 },
    rect(32, -17, 132, 34, { rx: 8, fill: palette.ink }),
    label(part, 98, 4.5, { colour: palette.white }),
    label(job, 174, 4.5, { anchor: 'start', bold: false }),
  ),
);

const LAMP_HEIGHT = 22;

/** A car on the ground at `y`, whose beam reaches a wall up to `reach` above the ground. */
const beamOnWall = (y: number, reach: number) =>
  place(
    { y },
    path(`M148 ${-LAMP_HEIGHT}L296 ${-reach}V0H215z`, { fill: palette.amber, opacity: 0.7 }),
    carSide({ x: 90, scale: 1.2, colour: palette.teal }),
    rect(296, -58, 14, 58, { fill: palette.berma }),
    stroke('M10 0H310', palette.muted, 2),
    stroke(`M150 ${-LAMP_HEIGHT}H310`, palette.ink, 1.2, { 'stroke-dasharray': '4 4' }),
  );

const threeLanes = straightRoad({ lanes: 3 });
const yourCar = car({ x: 200, y: 100, turn: heading.east, scale: 1.2 }) + you(244, 100);

const rider = (letter: string, x: number, lane: number) =>
  motorcycle({ x, y: laneY(lane, 3), turn: heading.east }) + badge(letter, x - 32, laneY(lane, 3));

export const pictures: Pictures = {
  'c2-transmision': scene(
    arrow([
      [17, 18],
      [17, 184],
    ]),
    ...drivetrain,
  ),
  'c2-prueba-pared': scene(
    beamOnWall(136, 11),
    callout('Altura de los focos', [130, 54], [190, 114]),
    callout('La luz, más abajo', [244, 26], [288, 128]),
    dimension([150, 162], [296, 162], '10 m'),
  ),
  'c2-tres-haces': tallScene(
    beamOnWall(72, 44),
    beamOnWall(148, LAMP_HEIGHT),
    beamOnWall(224, 12),
    badge('A', 18, 28),
    badge('B', 18, 104),
    badge('C', 18, 180),
  ),
  'c2-puntos-ciegos': scene(
    threeLanes,
    path('M206 86L0 48V152L206 114z', { fill: palette.white, opacity: 0.4 }),
    path('M206 86L110 68V46h82zM206 114L110 132v22h82z', { fill: palette.amber, opacity: 0.85 }),
    motorcycle({ x: 164, y: 138, turn: heading.east }),
    yourCar,
    badge('Lo ves por los espejos', 86, 100),
    callout('Punto ciego', [150, 18], [160, 60]),
    callout('Punto ciego', [110, 182], [128, 143]),
  ),
  'c2-tres-motos': scene(
    threeLanes,
    yourCar,
    rider('A', 62, 1),
    rider('B', 168, 2),
    rider('C', 292, 0),
  ),
};
