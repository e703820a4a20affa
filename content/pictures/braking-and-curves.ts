import { arrow } from '../drawing/arrows';
import { bars, chartTitle } from '../drawing/charts';
import { palette } from '../drawing/palette';
import { curve, straightRoad } from '../drawing/roads';
import { badge, callout, dimension, heading, label, scene, verdict, you } from '../drawing/scene';
import { place, rect, stroke, type Pictures } from '../drawing/svg';
import { car, carSide } from '../drawing/vehicles';

const crate = (x: number, y: number) =>
  place(
    { x, y },
    rect(-10, -10, 20, 20, { rx: 2, fill: palette.skin, stroke: palette.hair }),
    stroke('M-9-9L9 9M9-9L-9 9', palette.hair, 1),
  );

/** The path of a northbound car that leaves `from` and ends up at `to`, both along x. */
const swerve = (from: number, to: number) =>
  arrow([
    [from, 138],
    [from, 118],
    [to, 88],
    [to, 48],
  ]);

const straightOn = (x: number, colour?: string) =>
  arrow(
    [
      [x, 138],
      [x, 56],
    ],
    { colour },
  );

const MOMENTS = [
  { x: 62, words: 'Ves el\npeligro' },
  { x: 162, words: 'Pisas\nel freno' },
  { x: 296, words: 'El auto\nqueda quieto' },
];

const stopInThreeMoments =
  MOMENTS.map(
    ({ x, words }) =>
      carSide({ x: x - 27, y: 100, scale: 0.54 }) +
      label(words, x - 27, 46, { bold: false }) +
      stroke(`M${x} 76V108`, palette.muted, 1.2),
  ).join('') + stroke('M6 100H314', palette.muted, 2);

const stretch = (words: string, from: number, to: number, fill: string) =>
  rect(from, 108, to - from, 26, { fill }) +
  label(words, (from + to) / 2, 125.5, { colour: palette.white });

const brakingFrom = (speed: string, y: number) =>
  carSide({ x: 52, y, scale: 0.7 }) +
  label(speed, 52, y + 18) +
  stroke(`M10 ${y}H310`, palette.muted, 2);

export const pictures: Pictures = {
  'c2-ruedas-bloqueadas': scene(
    straightRoad({ lanes: 3, vertical: true }),
    crate(124, 40),
    crate(196, 40),
    swerve(124, 160),
    straightOn(196, palette.red),
    car({ x: 124, y: 164, braking: true, colour: palette.teal }),
    car({ x: 196, y: 164, braking: true, colour: palette.orange }),
    verdict('right', 46, 70),
    label('Ruedas\ngirando:\nesquivas', 46, 102),
    verdict('wrong', 274, 70),
    label('Ruedas\nbloqueadas:\nsigues recto', 274, 102),
  ),
  'c2-trayectorias-frenada': scene(
    straightRoad({ lanes: 3, vertical: true }),
    crate(160, 40),
    swerve(160, 124),
    swerve(160, 196),
    straightOn(160),
    car({ x: 160, y: 164, braking: true }),
    you(196, 168),
    badge('A', 124, 78),
    badge('B', 160, 84),
    badge('C', 196, 78),
  ),
  'c2-tomar-curva': scene(
    curve(),
    arrow(
      [
        [110, 148],
        [126, 82],
        [250, 78],
      ],
      { bend: 70 },
    ),
    car({ x: 108, y: 176 }),
    callout('Reduce antes', [214, 182], [124, 182]),
    callout('Acelera suave al salir', [240, 136], [262, 84]),
  ),
  'c2-puntos-curva': scene(
    curve(),
    car({ x: 292, y: 42, turn: heading.west }),
    you(292, 17),
    badge('A', 240, 42),
    badge('B', 151, 52),
    badge('C', 87, 110),
  ),
  'c2-distancia-detencion': scene(
    stopInThreeMoments,
    stretch('Reacción', 62, 162, palette.violet),
    stretch('Frenado', 162, 296, palette.ink),
    dimension([62, 158], [296, 158], 'Distancia de detención'),
  ),
  'c2-tramo-incognito': scene(
    place({ y: 12 }, stopInThreeMoments, dimension([62, 130], [296, 130], '?')),
  ),
  'c2-frenado-al-cuadrado': scene(
    chartTitle('Cuánto crece la distancia de frenado'),
    bars(
      [
        { name: '30 km/h', value: 1, shown: '1 vez' },
        { name: '60 km/h', value: 4, shown: '4 veces' },
        { name: '90 km/h', value: 9, shown: '9 veces' },
      ],
      { left: 72, right: 252 },
    ),
  ),
  'c2-frenado-incognito': scene(
    chartTitle('Distancia de frenado'),
    brakingFrom('40 km/h', 84),
    dimension([90, 68], [150, 68], '9 m'),
    brakingFrom('80 km/h', 160),
    label('?', 112, 152, { size: 28, colour: palette.blue }),
  ),
};
