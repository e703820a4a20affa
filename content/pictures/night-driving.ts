import { glow } from '../drawing/lights';
import { palette } from '../drawing/palette';
import { pedestrian } from '../drawing/people';
import { laneY, roadLine, straightRoad } from '../drawing/roads';
import { backdrop, badge, heading, label, scene, tallScene, WIDTH, you } from '../drawing/scene';
import { circle, path, place, rect, stroke, type Pictures } from '../drawing/svg';
import { car, cyclist } from '../drawing/vehicles';

const REACH = { low: 62, high: 170 };

function litCar(beam: keyof typeof REACH, vehicle: Parameters<typeof car>[0]) {
  const cone = (share: number) =>
    path(
      `M-9-19l${-9 * share} ${-REACH[beam] * share}q${9 + 9 * share}-12 ${18 + 18 * share} 0L9-19z`,
      {
        fill: glow.amber,
        opacity: 0.3,
      },
    );
  return place(vehicle, cone(1), cone(0.5)) + car(vehicle);
}

const darkRoad = (top: number, title: string, ...traffic: string[]) =>
  place(
    { y: top },
    label(title, 12, 22, { anchor: 'start', colour: palette.white }),
    rect(0, 32, WIDTH, 76, { fill: glow.off }),
    roadLine(`M0 70H${WIDTH}`, 'dashed', palette.silver),
    ...traffic,
  );

const roadAhead = [
  backdrop(palette.night),
  path('M130 110h60L330 200H-10z', { fill: glow.off, opacity: 0.4 }),
  stroke('M60 155L-10 200M260 155l70 45', palette.muted, 2),
].join('');

/** Two lamps, one each side of the canvas's middle. */
const lampPair = (spread: number, y: number, radius: number, fill: string) =>
  [160 - spread, 160 + spread]
    .map((x) =>
      place(
        { x, y },
        circle(0, 0, radius * 2, { fill, opacity: 0.12 }),
        circle(0, 0, radius * 1.5, { fill, opacity: 0.22 }),
        circle(0, 0, radius, { fill }),
      ),
    )
    .join('');

export const pictures: Pictures = {
  'c7-cambio-de-luces': tallScene(
    backdrop(palette.night),
    darkRoad(
      2,
      '1. Al acercarse: luces bajas',
      litCar('low', { x: 42, y: 89, turn: heading.east }),
      litCar('low', { x: 278, y: 51, turn: heading.west, colour: palette.orange }),
    ),
    darkRoad(
      118,
      '2. Lado a lado: de nuevo las altas',
      litCar('high', { x: 156, y: 89, turn: heading.east }),
      litCar('high', { x: 164, y: 51, turn: heading.west, colour: palette.orange }),
    ),
  ),

  'c7-ciclista-y-peaton': scene(
    straightRoad({ setting: 'rural' }),
    rect(0, 0, WIDTH, 200, { fill: palette.night, opacity: 0.45 }),
    ...[0, 150].map((y) => rect(0, y, WIDTH, 50, { fill: palette.night })),
    litCar('high', { x: 40, y: laneY(1), turn: heading.east }),
    you(40, 150),
    cyclist({ x: 262, y: 78, turn: heading.west, scale: 1.3 }),
    badge('A: en bicicleta', 256, 42),
    pedestrian({ x: 262, y: 146, turn: heading.west }),
    badge('B: a pie', 262, 176),
  ),

  'c7-luces-de-frente': scene(
    roadAhead,
    rect(100, 24, 120, 136, { fill: palette.night }),
    lampPair(44, 138, 11, palette.white),
    lampPair(52, 32, 5, glow.amber),
  ),

  'c7-luces-rojas-y-blancas': scene(
    roadAhead,
    rect(68, 60, 184, 90, { fill: palette.night }),
    lampPair(72, 104, 12, glow.red),
    lampPair(44, 106, 7, palette.white),
  ),
};
