import { palette } from '../drawing/palette';
import { laneY, straightRoad } from '../drawing/roads';
import { heading, scene, you } from '../drawing/scene';
import { rect, stroke, type Pictures } from '../drawing/svg';
import { car } from '../drawing/vehicles';

const queueing = { y: laneY(1), turn: heading.east, braking: true };

const track = [
  rect(112, 0, 44, 200, { fill: palette.faint }),
  stroke('M134 2V200', palette.hair, 36, { 'stroke-dasharray': '4 8', 'stroke-linecap': 'butt' }),
  stroke('M123 0V200M145 0V200', palette.ink, 3),
].join('');

export const pictures: Pictures = {
  'c6-fila-tras-la-via-ferrea': scene(
    straightRoad({ lines: ['solid'] }),
    track,
    car({ ...queueing, x: 64 }),
    you(64, 146),
    car({ ...queueing, x: 190, colour: palette.orange }),
    car({ ...queueing, x: 244, colour: palette.teal }),
    car({ ...queueing, x: 298, colour: palette.violet }),
  ),
};
