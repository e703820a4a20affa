import { palette } from '../drawing/palette';
import { backdrop, badge, label, scene, tallScene } from '../drawing/scene';
import { circle, path, place, rect, stroke, type Pictures } from '../drawing/svg';

/** A tree from the side, 36 high at scale 1; (x, y) is the foot of its trunk. */
const standingTree = (x: number, y: number, scale: number, fill = palette.green) =>
  place(
    { x, y, scale },
    rect(-2, -14, 4, 14, { fill: palette.hair }),
    circle(0, -24, 12, { fill, stroke: palette.white }),
  );

/** Sky over grass; origin at the middle of the horizon, which halves it. */
const landscape = (width: number, height: number) =>
  rect(-width / 2, -height / 2, width, height / 2, { fill: palette.sky }) +
  rect(-width / 2, 0, width, height / 2, { fill: palette.grass });

const roadToHorizon = (width: number, depth: number) =>
  path(`M-1 0h2L${width / 2} ${depth}h${-width}z`, { fill: palette.asphalt }) +
  stroke(`M0 ${depth - 2}V10`, palette.white, 1.5, { 'stroke-dasharray': '7 8' });

const effect = (name: string, x: number, y: number, ...parts: string[]) =>
  place({ x, y }, landscape(144, 88), ...parts, label(name, 0, 61));

const grove = [
  ...[-58, -44, -30, -16, 16, 30, 44, 58].map((x) => standingTree(x, 2, 0.6, palette.leaves)),
  ...[-51, -37, -23, 23, 37, 51].map((x) => standingTree(x, 8, 0.6)),
].join('');

const avenue = (name: string, x: number, trees: string) =>
  place({ x, y: 100 }, landscape(148, 184), roadToHorizon(132, 92), trees, badge(name, 0, -72));

function oncomingCar(name: string, x: number, brightness: number) {
  const lamp = (lampX: number) =>
    circle(lampX, 4, 22 * brightness, { fill: palette.amber, opacity: 0.3 }) +
    circle(lampX, 4, 8, { fill: palette.white, opacity: brightness });
  return place(
    { x, y: 100 },
    path('M-46 30V-4l12-26h68l12 26v34h-16v-8h-60v8z', { fill: palette.muted, opacity: 0.25 }),
    lamp(-29),
    lamp(29),
    badge(name, 0, 64),
  );
}

export const pictures: Pictures = {
  'c4-efectos-visuales': tallScene(
    effect('Perspectiva lineal', 82, 52, roadToHorizon(110, 44)),
    effect('Densidad de pauta', 238, 52, grove),
    effect('Tamaño relativo', 82, 168, standingTree(-30, 38, 1.9), standingTree(38, 6, 0.7)),
    effect(
      'Sobrecubrimiento',
      238,
      168,
      standingTree(13, 28, 1.7, palette.leaves),
      standingTree(-11, 28, 1.7),
    ),
  ),
  'c4-dos-arboledas': scene(
    avenue('A', 82, standingTree(-37, 8, 0.6) + standingTree(37, 8, 0.6)),
    avenue('B', 238, grove),
  ),
  'c4-dos-pares-de-focos': scene(
    backdrop(palette.night),
    stroke('M160 0V200', palette.paper, 4),
    oncomingCar('A', 79, 1),
    oncomingCar('B', 241, 0.35),
  ),
};
