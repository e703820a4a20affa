import { arrow } from '../drawing/arrows';
import { palette } from '../drawing/palette';
import { pedestrian } from '../drawing/people';
import { roadLine } from '../drawing/roads';
import {
  backdrop,
  badge,
  heading,
  label,
  scene,
  tree,
  verdict,
  WIDTH,
  you,
} from '../drawing/scene';
import { path, rect, stroke, type Pictures } from '../drawing/svg';
import { car, truck } from '../drawing/vehicles';

const LEFT_LANE = 38;
const RIGHT_LANE = 74;
const ROADSIDE = 110;
const turn = heading.east;

/** Two eastbound lanes, above a right-hand edge that follows the SVG path `edge` from west to east. */
const carriageway = (edge: string, bermaWidth: number) =>
  [
    backdrop(palette.grass),
    stroke(edge, palette.berma, 2 * bermaWidth),
    path(`${edge}V14H0z`, { fill: palette.asphalt }),
    rect(0, 8, WIDTH, 6, { fill: palette.silver }),
    roadLine(`M0 20H${WIDTH}${edge}`),
    roadLine(`M0 56H${WIDTH}`, 'dashed'),
  ].join('');

const entry = [
  carriageway(`M-20 168Q30 128 90 128H200L290 92H${WIDTH}`, 12),
  path('M0 92H70Q30 96 0 114z', { fill: palette.berma }),
  roadLine('M0 92H70Q30 96 0 114'),
  stroke('M76 92H284', palette.white, 4, { 'stroke-dasharray': '8 8', 'stroke-linecap': 'butt' }),
  tree({ x: 288, y: 166 }),
].join('');

const breakdown = [
  carriageway(`M0 92H${WIDTH}`, 36),
  truck({ x: 60, y: RIGHT_LANE, turn }),
  car({ x: 236, y: LEFT_LANE, turn, colour: palette.teal }),
  car({ x: 160, y: ROADSIDE + 4, turn, indicator: 'both' }),
  label('Berma', 314, ROADSIDE + 5, { anchor: 'end' }),
  tree({ x: 292, y: 174 }),
].join('');

export const pictures: Pictures = {
  'c7-entrada-autopista': scene(
    entry,
    car({ x: 286, y: RIGHT_LANE, turn, colour: palette.orange }),
    car({ x: 150, y: LEFT_LANE, turn, colour: palette.teal }),
    car({ x: 100, y: ROADSIDE, turn, indicator: 'left' }),
    you(58, 118),
    arrow([
      [130, ROADSIDE],
      [166, ROADSIDE],
      [204, RIGHT_LANE],
      [240, RIGHT_LANE],
    ]),
    label('Pista de aceleración', 146, 162),
  ),

  'c7-incorporacion': scene(
    entry,
    car({ x: 130, y: RIGHT_LANE, turn, colour: palette.orange }),
    badge('A', 92, RIGHT_LANE),
    car({ x: 152, y: ROADSIDE + 2, turn, colour: palette.teal, indicator: 'left' }),
    badge('B', 112, ROADSIDE + 2),
  ),

  'c7-pana-en-berma': scene(
    breakdown,
    arrow(
      [
        [160, 130],
        [160, 168],
        [128, 168],
      ],
      { colour: palette.green },
    ),
    pedestrian({ x: 108, y: 168, colour: palette.amber }),
    pedestrian({ x: 82, y: 172 }),
    verdict('right', 50, 170),
  ),

  'c7-donde-esperar': scene(
    breakdown,
    badge('A', 96, ROADSIDE + 2),
    badge('B', 222, ROADSIDE + 2),
    badge('C', 140, 170),
  ),
};
