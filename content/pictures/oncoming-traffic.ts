import { arrow } from '../drawing/arrows';
import { palette } from '../drawing/palette';
import { laneY, straightRoad } from '../drawing/roads';
import { badge, heading, scene, tree, you } from '../drawing/scene';
import { stroke, type Pictures } from '../drawing/svg';
import { car, truck } from '../drawing/vehicles';

const countryRoad = straightRoad({ setting: 'rural' });
const eastbound = { y: laneY(1), turn: heading.east };
const westbound = { y: laneY(0), turn: heading.west };

const mark = (letter: string, x: number) =>
  stroke(`M${x} 40V136`, palette.amber, 2.5) + badge(letter, x, 34);

export const pictures: Pictures = {
  'c6-camino-de-dos-pistas': scene(
    countryRoad,
    tree({ x: 60, y: 24 }),
    tree({ x: 250, y: 176 }),
    car({ ...eastbound, x: 70 }),
    you(70, 146),
    arrow([
      [100, laneY(1)],
      [144, laneY(1)],
    ]),
    car({ ...westbound, x: 256, colour: palette.orange }),
    arrow(
      [
        [226, laneY(0)],
        [182, laneY(0)],
      ],
      { colour: palette.orange },
    ),
  ),

  'c6-punto-de-encuentro': scene(
    countryRoad,
    mark('A', 124),
    mark('B', 160),
    mark('C', 196),
    car({ ...eastbound, x: 31 }),
    badge('Tú: 50 km/h', 50, 166, palette.blue),
    car({ ...westbound, x: 289, colour: palette.orange }),
    badge('100 km/h', 280, 34),
  ),

  'c6-auto-en-tu-pista': scene(
    countryRoad,
    car({ ...eastbound, x: 44 }),
    you(44, 146),
    car({ x: 284, y: laneY(1), turn: heading.west, colour: palette.orange }),
    arrow(
      [
        [256, laneY(1)],
        [216, laneY(1)],
      ],
      { colour: palette.orange },
    ),
    arrow([
      [72, 113],
      [96, 113],
      [126, laneY(0)],
      [158, laneY(0)],
    ]),
    badge('A', 174, laneY(0)),
    arrow([
      [72, 123],
      [96, 123],
      [126, 144],
      [158, 144],
    ]),
    badge('B', 174, 144),
  ),

  'c6-camion-en-pana': scene(
    straightRoad(),
    truck({ ...eastbound, x: 140, colour: palette.red, indicator: 'both' }),
    badge('En pana', 140, 154),
    car({ ...eastbound, x: 52, colour: palette.orange }),
    badge('A', 52, 146),
    car({ ...westbound, x: 272, colour: palette.teal }),
    arrow(
      [
        [244, laneY(0)],
        [208, laneY(0)],
      ],
      { colour: palette.teal },
    ),
    badge('B', 272, 54),
  ),
};
