import { arrow } from '../drawing/arrows';
import { impact, speedStreaks } from '../drawing/impact';
import { palette } from '../drawing/palette';
import { pedestrian } from '../drawing/people';
import { crossroads, roadLine, zebra } from '../drawing/roads';
import { backdrop, badge, callout, heading, label, scene, tree } from '../drawing/scene';
import { circle, path, place, rect, stroke, type Pictures } from '../drawing/svg';
import { bus, car, carSide } from '../drawing/vehicles';

const TRAFFIC = [palette.orange, palette.teal, palette.silver, palette.violet, palette.red];
const CRESCENT = 'M3-10a10 10 0 1 0 7 14a9 9 0 0 1-7-14z';

const moon = path(CRESCENT, { fill: palette.white });
const sun = circle(0, 0, 10, { fill: palette.amber });
const settingSun = path('M-13 17a13 13 0 0 1 26 0z', { fill: palette.orange });

function building(x: number, height: number) {
  const top = 136 - height;
  return (
    rect(x, top, 44, height, { fill: palette.muted, opacity: 0.45 }) +
    rect(x + 8 + (height % 3) * 10, top + 10, 7, 9, { fill: palette.amber, opacity: 0.8 })
  );
}

interface Moment {
  when: string;
  sky: string;
  light: string;
  cars: number;
}

function moment({ when, sky, light, cars }: Moment, x: number) {
  const queue = Array.from({ length: cars }, (_, index) =>
    car({
      x: index % 2 ? -18 : 18,
      y: Math.round(92 + (86 * (index + 0.5)) / cars),
      turn: index % 2 ? heading.south : heading.north,
      scale: 0.55,
      colour: TRAFFIC[index % TRAFFIC.length],
    }),
  );
  return place(
    { x },
    label(when, 0, 20),
    rect(-47, 44, 94, 34, { fill: sky }),
    place({ y: 61 }, light),
    rect(-47, 78, 94, 114, { fill: palette.pavement }),
    rect(-36, 78, 72, 114, { fill: palette.asphalt }),
    roadLine('M0 78V192', 'dashed'),
    ...queue,
  );
}

export const pictures: Pictures = {
  'c1-cruce-conflictos': scene(
    crossroads(),
    zebra({ x: 218, y: 100, turn: 90 }),
    tree({ x: 40, y: 24 }),
    tree({ x: 282, y: 176 }),
    arrow(
      [
        [96, 118],
        [268, 118],
      ],
      { colour: palette.orange },
    ),
    arrow([
      [178, 148],
      [178, 30],
    ]),
    arrow(
      [
        [244, 82],
        [142, 82],
        [142, 170],
      ],
      { colour: palette.teal },
    ),
    car({ x: 70, y: 118, turn: heading.east, colour: palette.orange }),
    car({ x: 178, y: 174 }),
    car({ x: 270, y: 82, turn: heading.west, colour: palette.teal, indicator: 'left' }),
    pedestrian({ x: 218, y: 143 }),
    ...[142, 178, 218].map((x) => impact({ x, y: 118, scale: 0.85 })),
    impact({ x: 178, y: 82, scale: 0.85 }),
  ),
  'c1-tres-lugares': scene(
    crossroads(),
    tree({ x: 40, y: 24 }),
    tree({ x: 282, y: 24 }),
    car({ x: 26, y: 123, turn: heading.east, scale: 0.9, colour: palette.teal }),
    car({ x: 70, y: 123, turn: heading.east, scale: 0.9, colour: palette.orange }),
    bus({ x: 272, y: 120, turn: heading.east }),
    rect(276, 140, 38, 10, { rx: 2, fill: palette.muted }),
    pedestrian({ x: 262, y: 146, scale: 0.8 }),
    callout('Lugar 1', [48, 176], [48, 130]),
    callout('Lugar 2', [160, 22], [160, 100]),
    callout('Lugar 3', [244, 176], [244, 138]),
  ),
  'c1-madrugada': scene(
    backdrop(palette.night),
    place({ x: 282, y: 28, scale: 1.3 }, moon),
    ...[62, 84, 49, 76, 57, 71].map((height, index) => building(6 + index * 53, height)),
    rect(0, 136, 320, 64, { fill: palette.asphalt, opacity: 0.6 }),
    stroke('M0 136H320', palette.silver, 3),
    roadLine('M0 160H320', 'dashed'),
    path('M168 166l130-12v34z', { fill: palette.amber, opacity: 0.4 }),
    speedStreaks({ x: 64, y: 184, length: 46 }),
    carSide({ x: 120, y: 184 }),
    badge('Sábado, 3:00', 62, 24),
  ),
  'c1-tres-momentos': scene(
    moment({ when: 'Lunes\n8:00', sky: palette.sky, light: sun, cars: 7 }, 56),
    moment({ when: 'Jueves\n19:00', sky: palette.skin, light: settingSun, cars: 5 }, 160),
    moment({ when: 'Domingo\n5:00', sky: palette.night, light: moon, cars: 1 }, 264),
  ),
};
