import { arrow } from '../drawing/arrows';
import { chartTitle } from '../drawing/charts';
import { palette } from '../drawing/palette';
import { laneY, straightRoad } from '../drawing/roads';
import { backdrop, badge, heading, label, scene, tree, you } from '../drawing/scene';
import { path, place, rect, stroke, type Pictures } from '../drawing/svg';
import { car, truck } from '../drawing/vehicles';

const ON_COLOUR = { size: 15, colour: palette.white };

const pillars = (...names: string[]) =>
  scene(
    path('M24 66V50L160 10L296 50V66z', { fill: palette.ink }),
    label('Seguridad vial', 160, 52, ON_COLOUR),
    ...names.map((name, index) =>
      place(
        { x: 72 + index * 88 },
        rect(-36, 70, 72, 82, { rx: 4, fill: palette.blue }),
        label(name, 0, 116, ON_COLOUR),
      ),
    ),
    rect(24, 156, 272, 32, { rx: 4, fill: palette.faint }),
    label('Educación vial', 160, 177, { size: 15 }),
  );

const perception = (name: string, x: number, felt: number) =>
  place(
    { x },
    rect(-49, 38, 98, 152, { rx: 10, fill: palette.white }),
    label(name, 0, 57),
    rect(-39, 106, 28, 58, { rx: 2, fill: palette.ink }),
    rect(5, 164 - felt, 28, felt, { rx: 2, fill: palette.orange }),
    label('Real', -25, 180, { size: 12, bold: false }),
    label('Sentido', 19, 180, { size: 12, bold: false }),
  );

const countryRoad =
  straightRoad({ setting: 'rural' }) + tree({ x: 44, y: 24 }) + tree({ x: 276, y: 176 });

export const pictures: Pictures = {
  'c3-pilares': pillars('Valores', 'Normas', 'Señales'),
  'c3-pilar-que-falta': pillars('Normas', 'Señales', '¿?'),
  'c3-iceberg': scene(
    backdrop(palette.sky),
    rect(0, 58, 320, 142, { fill: palette.blue }),
    path('M72 58l14-24l9 6l11-20l24 38z', { fill: palette.white, stroke: palette.silver }),
    path('M72 58h58l36 34l6 42l-34 42l-42 14l-48-26l-20-54z', { fill: palette.glass }),
    path('M106 58h24l36 34l6 42l-34 42l-42 14l24-70z', { fill: palette.cycleLane, opacity: 0.5 }),
    stroke('M126 34h62', palette.ink, 1.2),
    label('El riesgo\nque sientes', 196, 28, { size: 15, anchor: 'start' }),
    stroke('M176 122h12', palette.white, 1.2),
    label('El riesgo\nque no notas', 196, 118, { ...ON_COLOUR, anchor: 'start' }),
  ),
  'c3-tres-percepciones': scene(
    chartTitle('Riesgo real y riesgo sentido'),
    perception('Gráfico 1', 56, 96),
    perception('Gráfico 2', 160, 58),
    perception('Gráfico 3', 264, 8),
  ),
  'c3-doble-sentido': scene(
    countryRoad,
    arrow([
      [110, laneY(1)],
      [190, laneY(1)],
    ]),
    arrow(
      [
        [210, laneY(0)],
        [130, laneY(0)],
      ],
      { colour: palette.orange },
    ),
    car({ x: 82, y: laneY(1), turn: heading.east }),
    car({ x: 238, y: laneY(0), turn: heading.west, colour: palette.orange }),
    you(82, 146),
  ),
  'c3-no-te-ve': scene(
    straightRoad({ lines: ['none'] }),
    rect(224, 134, 40, 66, { fill: palette.berma }),
    tree({ x: 150, y: 24 }),
    tree({ x: 60, y: 176 }),
    truck({ x: 176, y: 120, turn: heading.east, colour: palette.teal }),
    arrow([
      [76, 86],
      [140, 86],
    ]),
    car({ x: 48, y: 86, turn: heading.east }),
    you(48, 58),
    arrow(
      [
        [244, 98],
        [244, 72],
      ],
      { colour: palette.orange },
    ),
    car({ x: 244, y: 122, turn: heading.south, colour: palette.orange }),
    badge('A', 274, 122),
  ),
  'c3-te-adelantan': scene(
    countryRoad,
    truck({ x: 208, y: laneY(1), turn: heading.east, colour: palette.teal }),
    car({ x: 100, y: laneY(1), turn: heading.east }),
    you(100, 146),
    car({ x: 120, y: laneY(0), turn: heading.east, colour: palette.orange, indicator: 'right' }),
    badge('A', 120, 54),
  ),
};
