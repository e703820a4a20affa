import { palette } from '../drawing/palette';
import { laneY, straightRoad } from '../drawing/roads';
import { badge, callout, heading, label, scene } from '../drawing/scene';
import { circle, place, rect, stroke, type Pictures } from '../drawing/svg';
import { car, carSide } from '../drawing/vehicles';
import { signPart } from '../signs';

const SPEEDERS = [
  { words: 'A: 68 km/h', x: 112, colour: palette.teal },
  { words: 'B: 79 km/h', x: 152, colour: palette.orange },
  { words: 'C: 95 km/h', x: 192, colour: palette.violet },
];

const speeders = SPEEDERS.map(({ words, x, colour }, lane) => {
  const y = laneY(lane, 3);
  return car({ x, y, colour, turn: heading.east }) + badge(words, x - 66, y);
});

const puff = (x: number, y: number, radius: number) =>
  circle(x, y, radius, { fill: palette.cycleLane, opacity: 0.8 });

export const pictures: Pictures = {
  'c9-patente': scene(
    rect(16, 48, 288, 104, { rx: 12, fill: palette.white, stroke: palette.ink, 'stroke-width': 4 }),
    label('LK·PB·74', 160, 116, { size: 56 }),
    label('CHILE', 160, 141, { size: 16 }),
  ),
  'c9-tres-velocidades': scene(
    place({ y: -32 }, straightRoad({ lanes: 3 }), ...speeders),
    place({ x: 268, y: 160 }, signPart('RR-1', 66)),
  ),
  'c9-humo': scene(
    stroke('M10 161H310', palette.faint, 2),
    stroke('M130 147h16', palette.ink, 5),
    carSide({ x: 222, y: 160, scale: 1.7, colour: palette.muted }),
    puff(116, 145, 7),
    puff(99, 139, 13),
    puff(74, 129, 21),
    puff(42, 122, 26),
    puff(60, 102, 21),
    callout('Humo azul', [96, 44], [60, 102]),
  ),
};
