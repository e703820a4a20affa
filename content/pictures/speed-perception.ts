import { palette } from '../drawing/palette';
import { laneY, straightRoad } from '../drawing/roads';
import { badge, heading, label, scene, tallScene } from '../drawing/scene';
import { path, place, stroke, type Pictures } from '../drawing/svg';
import { car } from '../drawing/vehicles';

const SIGHT = 66;

/** A northbound car under the fan of what its driver sees; (x, y) is the fan's tip. */
function fieldOfView(degrees: number, x: number, y: number) {
  const half = (degrees * Math.PI) / 360;
  const across = Math.round(SIGHT * Math.sin(half));
  const ahead = Math.round(SIGHT * Math.cos(half));
  return place(
    { x, y },
    path(`M0 0L${-across} ${-ahead}A${SIGHT} ${SIGHT} 0 0 1 ${across} ${-ahead}z`, {
      fill: palette.amber,
    }),
    label(`${degrees}°`, 1, -46, { size: 14 }),
    car({ y: 14 }),
  );
}

const fieldAtSpeed = (speed: number, degrees: number, x: number, y: number) =>
  fieldOfView(degrees, x, y) + label(`${speed} km/h`, x + 20, y + 22, { anchor: 'start' });

/** A line across the road, hanging from a badge at (x, y) on either side of it. */
const mark = (words: string, x: number, y: number, colour = palette.amber) =>
  stroke(`M${x} ${y}V64V136`, colour, 2.5) + badge(words, x, y);

const headOn = (yourSpeed: number) =>
  [
    straightRoad({ setting: 'rural' }),
    car({ x: 29, y: laneY(1), turn: heading.east }),
    badge(`Tú: ${yourSpeed} km/h`, 48, 168, palette.blue),
    car({ x: 291, y: laneY(0), turn: heading.west, colour: palette.red }),
    badge('100 km/h', 280, 32),
  ].join('');

export const pictures: Pictures = {
  'c4-campo-visual': tallScene(
    fieldAtSpeed(35, 100, 72, 78),
    fieldAtSpeed(65, 70, 220, 78),
    fieldAtSpeed(100, 42, 72, 194),
    fieldAtSpeed(130, 30, 220, 194),
  ),
  'c4-tres-campos': scene(
    ...[
      { name: 'A', degrees: 100, x: 74 },
      { name: 'B', degrees: 70, x: 191 },
      { name: 'C', degrees: 42, x: 277 },
    ].map(
      ({ name, degrees, x }) =>
        place({ x, y: 104, scale: 1.2 }, fieldOfView(degrees, 0, 0)) + badge(name, x, 170),
    ),
  ),
  'c4-punto-real': scene(
    headOn(60),
    mark('Estimado', 160, 32, palette.ink),
    mark('Real', 132, 168),
  ),
  'c4-tres-puntos': scene(
    headOn(50),
    ...Object.entries({ A: 123, B: 160, C: 197 }).map(([name, x]) => mark(name, x, 32)),
  ),
};
