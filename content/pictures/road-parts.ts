import { palette } from '../drawing/palette';
import { laneY, roadLine, straightRoad } from '../drawing/roads';
import {
  callout,
  dimension,
  heading,
  label,
  scene,
  tallScene,
  tree,
  WIDTH,
} from '../drawing/scene';
import { place, rect, type Pictures } from '../drawing/svg';
import { pedestrian } from '../drawing/people';
import { car } from '../drawing/vehicles';

const DEPTH = 60;

const strip = (left: number, right: number, fill: string) =>
  rect(left, 0, right - left, DEPTH, { fill });

/** A slice across a road, from its calzada on the left to whatever lies beside it. */
const slice = (top: number, name: string, ...roadside: string[]) =>
  place(
    { y: top },
    label(name, 8, -8, { anchor: 'start', size: 14 }),
    strip(0, 150, palette.asphalt),
    roadLine(`M70 0V${DEPTH}`, 'dashed'),
    car({ x: 110, y: 30, scale: 1.15 }),
    ...roadside,
    callout('Calzada', [44, 76], [44, 46]),
  );

export const pictures: Pictures = {
  'c6-partes-de-la-via': tallScene(
    slice(
      28,
      'Calle',
      strip(150, WIDTH, palette.pavement),
      strip(156, 226, palette.grass),
      tree({ x: 188, y: 24 }),
      pedestrian({ x: 274, y: 30, scale: 1.2 }),
      dimension([151, -13], [316, -13], 'Acera'),
      callout('Cuneta', [132, 76], [149, 46]),
      callout('Platabanda', [220, 76], [208, 46]),
    ),
    slice(
      148,
      'Camino',
      strip(150, WIDTH, palette.grass),
      strip(150, 204, palette.berma),
      strip(216, 240, palette.leaves),
      roadLine(`M150 0V${DEPTH}`),
      callout('Berma', [166, 76], [178, 46]),
      callout('Cuneta', [244, 76], [228, 46]),
    ),
  ),

  'c6-franja-del-camino': scene(
    straightRoad({ setting: 'rural' }),
    tree({ x: 44, y: 24 }),
    tree({ x: 280, y: 178 }),
    car({ x: 80, y: laneY(1), turn: heading.east, colour: palette.teal }),
    car({ x: 240, y: laneY(0), turn: heading.west, colour: palette.orange }),
    callout('A', [180, 180], [164, 144]),
  ),
};
