import { arrow, paintedArrow } from '../drawing/arrows';
import { palette } from '../drawing/palette';
import { laneY, straightRoad } from '../drawing/roads';
import { backdrop, badge, dimension, heading, label, scene, WIDTH, you } from '../drawing/scene';
import { circle, path, place, rect, stroke, type Pictures } from '../drawing/svg';
import { car } from '../drawing/vehicles';

const turn = heading.east;
const STEERING = { left: -35, straight: 0, right: 35 };

/** A close view of an eastbound street's right-hand side, with the kerb at y 130. */
const kerbside =
  backdrop(palette.asphalt) +
  rect(0, 130, WIDTH, 70, { fill: palette.pavement }) +
  rect(0, 130, WIDTH, 6, { fill: palette.silver });

/** A car facing north with its front wheels showing, and the kerb at x 0; 130 high. */
function parkedWithWheels(steering: keyof typeof STEERING, roadWidth: number, colour?: string) {
  const tyre = rect(-2.2, -6, 4.4, 12, {
    rx: 1.5,
    fill: palette.ink,
    stroke: palette.white,
    'stroke-width': 0.7,
  });
  return [
    rect(-roadWidth, 0, roadWidth, 130, { fill: palette.berma }),
    rect(0, 0, 18, 130, { fill: palette.pavement }),
    rect(0, 0, 4, 130, { fill: palette.muted }),
    place(
      { x: -38, y: 68, scale: 2.1 },
      car({ colour }),
      ...[-12, 12].map((x) => place({ x, y: -12, turn: STEERING[steering] }, tyre)),
    ),
  ].join('');
}

const hydrant = [
  path('M-7 14V-8a7 7 0 0 1 14 0v22z', {
    fill: palette.amber,
    stroke: palette.ink,
    'stroke-width': 1.5,
  }),
  stroke('M-10 14h20M-9-7H9M-11 1h3M8 1h3M0-15v-2', palette.ink, 3),
  circle(0, 1, 2.5, { fill: palette.ink }),
].join('');

const cone = (x: number, y: number) =>
  place(
    { x, y },
    path('M-7 7h14v-2H5L1.5-8h-3L-5 5h-2z', {
      fill: palette.orange,
      stroke: palette.white,
      'stroke-width': 0.8,
    }),
    stroke('M-2.4 0h4.8', palette.white, 2),
  );

export const pictures: Pictures = {
  'c6-medidas-al-estacionar': scene(
    kerbside,
    car({ x: 92, y: 88, turn, scale: 2.3 }),
    car({ x: 226, y: 88, turn, scale: 2.3, colour: palette.orange }),
    dimension([142, 88], [176, 88], 'Mínimo 60 cm', { colour: palette.white, shift: [0, -50] }),
    dimension([80, 115], [80, 129], 'Máximo 30 cm', { colour: palette.white, shift: [0, 30] }),
    label('Acera', 306, 184, { anchor: 'end', bold: false }),
  ),

  'c6-ruedas-en-pendiente': scene(
    label('En subida', 82, 21, { size: 14 }),
    place({ x: 134, y: 30 }, parkedWithWheels('left', 122)),
    label('Ruedas hacia\nla calzada', 82, 177, { bold: false }),
    label('En bajada', 238, 21, { size: 14 }),
    place({ x: 290, y: 30 }, parkedWithWheels('right', 122)),
    label('Ruedas hacia\nla cuneta', 238, 177, { bold: false }),
  ),

  'c6-tres-autos-en-bajada': scene(
    arrow(
      [
        [72, 28],
        [72, 6],
      ],
      { colour: palette.ink },
    ),
    label('La calle baja hacia allá', 86, 22, { anchor: 'start' }),
    place({ x: 86, y: 36 }, parkedWithWheels('left', 80, palette.orange), badge('A', -38, 146)),
    place({ x: 191, y: 36 }, parkedWithWheels('straight', 80, palette.teal), badge('B', -38, 146)),
    place({ x: 296, y: 36 }, parkedWithWheels('right', 80, palette.violet), badge('C', -38, 146)),
  ),

  'c6-autos-junto-al-grifo': scene(
    kerbside,
    car({ x: 44, y: 106, turn, scale: 1.6, colour: palette.orange }),
    badge('A', 44, 68),
    car({ x: 276, y: 106, turn, scale: 1.6, colour: palette.teal }),
    badge('B', 276, 68),
    stroke('M138 106v34', palette.white, 1.5, { 'stroke-dasharray': '2 4' }),
    dimension([79, 106], [138, 106], '4 m', { colour: palette.white, shift: [0, -18] }),
    dimension([138, 106], [241, 106], '7 m', { colour: palette.white, shift: [0, -18] }),
    place({ x: 138, y: 166, scale: 1.2 }, hydrant),
    label('Grifo', 160, 172, { anchor: 'start' }),
  ),

  'c6-frente-a-una-excavacion': scene(
    straightRoad({ lanes: 3 }),
    ...[0, 1, 2].map((lane) => paintedArrow('ahead', { x: 292, y: laneY(lane, 3), turn })),
    rect(146, 50, 68, 22, { rx: 8, fill: palette.hair, stroke: palette.skin, 'stroke-width': 3 }),
    cone(116, 56),
    ...[132, 164, 196, 228].map((x) => cone(x, 76)),
    car({ x: 60, y: laneY(2, 3), turn }),
    you(60, 172),
    rect(150, 123, 60, 27, { rx: 5, fill: palette.white, opacity: 0.3 }),
    badge('A', 180, laneY(2, 3)),
  ),
};
