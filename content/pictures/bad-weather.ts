import { arrow } from '../drawing/arrows';
import { bridge } from '../drawing/bridge';
import { bars, chartTitle } from '../drawing/charts';
import { palette } from '../drawing/palette';
import { laneX, straightRoad } from '../drawing/roads';
import { badge, label, scene, you } from '../drawing/scene';
import { circle, path, place, rect, stroke, type Pictures } from '../drawing/svg';
import { car } from '../drawing/vehicles';

interface WetTyre {
  left: number;
  title: string;
  outcome: string;
  /** The outline of the water, as an SVG path. */
  water: string;
  clearance: number;
}

const wetTyre = ({ left, title, outcome, water, clearance }: WetTyre) =>
  place(
    { x: left },
    label(title, 72, 24, { size: 14 }),
    path(water, { fill: palette.cycleLane }),
    rect(0, 146, 144, 14, { fill: palette.asphalt }),
    place(
      { x: 64, y: 102 - clearance },
      circle(0, 0, 42, {
        fill: palette.ink,
        stroke: palette.ink,
        'stroke-width': 5,
        'stroke-dasharray': '8 3',
      }),
      circle(0, 0, 24, { fill: palette.faint }),
      arrow(
        [
          [-14, 0],
          [16, 0],
        ],
        { colour: palette.muted },
      ),
    ),
    label(outcome, 72, 182, { bold: false }),
  );

const roof = (x: number) =>
  rect(x, 12, 34, 26, { rx: 2, fill: palette.orange }) +
  stroke(`M${x + 2} 25h30`, palette.block, 1.5);

export const pictures: Pictures = {
  'c7-aquaplaning': scene(
    wetTyre({
      left: 10,
      title: 'Despacio',
      outcome: 'Toca el pavimento',
      water: 'M0 143h48v3H0zM76 146l12-10h56v10z',
      clearance: 0,
    }),
    wetTyre({
      left: 166,
      title: 'Muy rápido',
      outcome: 'Flota sobre el agua',
      water: 'M0 136h60l42-26q10-2 14 10t28 16v10H0z',
      clearance: 9,
    }),
  ),

  'c7-frenado-segun-suelo': scene(
    chartTitle('Distancia de frenado a igual velocidad'),
    bars(
      [
        { name: 'Seco', value: 1, shown: 'la normal', colour: palette.muted },
        { name: 'Mojado', value: 2, shown: 'al menos × 2' },
        { name: 'Hielo', value: 10, shown: 'hasta × 10', colour: palette.red },
      ],
      { left: 66, right: 236 },
    ),
  ),

  'c7-tramos-del-camino': scene(
    straightRoad({ setting: 'rural' }),
    roof(14),
    roof(58),
    bridge(160),
    badge('A', 54, 100),
    badge('B', 160, 100),
    badge('C', 266, 100),
  ),

  'c7-viento-de-costado': scene(
    straightRoad({ setting: 'rural', vertical: true }),
    label('Viento', 56, 46, { size: 14 }),
    ...[68, 100, 132].map((y) =>
      arrow(
        [
          [18, y],
          [100, y],
        ],
        { colour: palette.teal },
      ),
    ),
    car({ x: laneX(1), y: 110 }),
    arrow([
      [laneX(1), 80],
      [laneX(1), 40],
    ]),
    you(laneX(1), 148),
  ),
};
