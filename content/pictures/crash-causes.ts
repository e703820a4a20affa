import { bars, chartTitle } from '../drawing/charts';
import { impact, speedStreaks } from '../drawing/impact';
import { palette } from '../drawing/palette';
import { person } from '../drawing/people';
import { badge, label, scene } from '../drawing/scene';
import { circle, path, place, rect, stroke, type Pictures } from '../drawing/svg';
import { car, carSide } from '../drawing/vehicles';

const ground = (y: number) => stroke(`M14 ${y}H306`, palette.faint, 2);

const domino = (name: string, x: number, turn: number, fill: string) =>
  place(
    { x, y: 164, turn },
    rect(-32, -104, 32, 104, { rx: 6, fill }),
    place({ x: -11, y: -52, turn: -90 }, label(name, 0, 0, { size: 16, colour: palette.white })),
  );

const tenCars = Array.from({ length: 10 }, (_, index) =>
  car({ x: 25 + index * 30, y: 88, colour: index < 9 ? palette.red : palette.silver }),
);

const bust = (fill: string) =>
  circle(0, -4, 3.6, { fill }) + path('M-6 8a6 7 0 0 1 12 0z', { fill });

/** A grid of 16 by 7 less a gap of 4 by 3 in its middle: exactly one hundred. */
const mourners = Array.from({ length: 16 * 7 }, (_, index) => {
  const [column, row] = [index % 16, Math.floor(index / 16)];
  const inGap = column >= 6 && column <= 9 && row >= 2 && row <= 4;
  return inGap ? '' : place({ x: 25 + column * 18, y: 52 + row * 21 }, bust(palette.teal));
});

function urbanShare(name: string, percent: number, y: number) {
  const split = 2.8 * percent;
  const onBar = { size: 15, colour: palette.white };
  return place(
    { x: 20, y },
    label(name, 0, -8, { size: 14, anchor: 'start' }),
    rect(0, 0, split - 1, 34, { rx: 5, fill: palette.teal }),
    rect(split + 1, 0, 279 - split, 34, { rx: 5, fill: palette.ink }),
    label(`Ciudad ${percent}%`, split / 2, 22, onBar),
    label(`${100 - percent}%`, 140 + split / 2, 22, onBar),
    label('Vías no urbanas', 280, 50, { size: 12, anchor: 'end', bold: false }),
  );
}

const outcome = (speed: number, words: string, colour: string, y: number) =>
  place(
    { y },
    rect(10, -36, 300, 48, { rx: 10, fill: palette.white }),
    place(
      { x: 76, y: 1, scale: 0.6 },
      speedStreaks({ x: -54, length: speed - 24 }),
      carSide({ colour }),
    ),
    label(`${speed}`, 134, -10, { size: 22 }),
    label('km/h', 134, 4, { size: 12, bold: false }),
    label(words, 166, -15, { anchor: 'start' }),
  );

const approach = (name: string, speed: number, colour: string, y: number) =>
  [
    ground(y + 1),
    badge(name, 26, y - 54),
    label(`${speed} km/h`, 150, y - 48, { size: 16 }),
    speedStreaks({ x: 94, y, length: speed * 2 - 44 }),
    carSide({ x: 150, y, colour }),
    person({ x: 256, y, pose: 'walking' }),
  ].join('');

export const pictures: Pictures = {
  'c1-domino': scene(
    chartTitle('Saca una ficha y no hay choque'),
    ground(165),
    domino('Lluvia', 44, 30, palette.teal),
    domino('Apuro', 100, 18, palette.violet),
    domino('Celular', 152, 7, palette.red),
    carSide({ x: 206, y: 164, scale: 0.64, colour: palette.orange }),
    carSide({ x: 272, y: 164, scale: 0.64, colour: palette.muted }),
    impact({ x: 238, y: 138, scale: 1.7 }),
  ),
  'c1-nueve-de-diez': scene(
    chartTitle('De cada 10 siniestros…'),
    ...tenCars,
    stroke('M13 120v8H277v-8M145 128v8', palette.ink, 2),
    label('9 o más', 145, 160, { size: 22, colour: palette.red }),
    label('tienen una falla humana', 145, 180, { size: 14 }),
  ),
  'c1-cien-personas': scene(
    chartTitle('Una muerte, cien personas que sufren'),
    ...mourners,
    place({ x: 160, y: 115, scale: 3 }, bust(palette.ink)),
  ),
  'c1-ciudad-carretera': scene(urbanShare('Siniestros', 80, 38), urbanShare('Muertes', 37, 130)),
  'c1-grafico-sin-titulo': scene(
    rect(80, 16, 160, 28, {
      rx: 6,
      fill: 'none',
      stroke: palette.muted,
      'stroke-dasharray': '5 4',
    }),
    label('¿?', 160, 36, { size: 16 }),
    bars(
      [
        { name: 'Zona urbana', value: 37, shown: '37%', colour: palette.teal },
        { name: 'Zona no urbana', value: 63, shown: '63%', colour: palette.ink },
      ],
      { left: 116, right: 266, top: 64, bottom: 174 },
    ),
  ),
  'c1-atropello': scene(
    chartTitle('Si un auto atropella a un peatón'),
    outcome(30, 'Sobreviven\n9 de cada 10', palette.green, 74),
    outcome(45, 'Sobrevive menos\nde la mitad', palette.orange, 127),
    outcome(65, 'Lo más probable\nes que muera', palette.red, 180),
  ),
  'c1-dos-velocidades': scene(
    approach('A', 30, palette.teal, 84),
    approach('B', 50, palette.orange, 180),
  ),
};
