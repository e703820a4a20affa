import { arrow } from '../drawing/arrows';
import { palette } from '../drawing/palette';
import { callout, label, scene, tallScene, WIDTH, type Placement } from '../drawing/scene';
import { circle, place, rect, stroke, type Pictures } from '../drawing/svg';
import { carSide } from '../drawing/vehicles';

const crate = (x: number, y: number) =>
  rect(x - 11, y, 22, 17, { rx: 2, fill: palette.orange, stroke: palette.white }) +
  stroke(`M${x - 4} ${y + 5}h8`, palette.white, 1.5);

interface Rig extends Placement {
  /** How far ahead of the trailer's axle the load sits. */
  load: number;
  /** Degrees by which the hitch is lifted; negative when it is pressed down. */
  lift?: number;
}

/** A car towing to the right; origin on the ground under the hitch. Each half tips about a wheel. */
const rig = ({ load, lift = 0, ...at }: Rig) =>
  place(
    at,
    place(
      { x: -62, y: -9, turn: -lift * 1.4 },
      stroke('M38-5H62', palette.ink, 3),
      crate(load, -32),
      crate(load, -49),
      rect(-42, -15, 84, 13, { rx: 2, fill: palette.muted }),
      circle(0, 0, 9, { fill: palette.ink }),
      circle(0, 0, 4, { fill: palette.faint }),
    ),
    place(
      { x: 86, turn: lift },
      stroke('M-86-13v3h9', palette.ink, 3),
      circle(-86, -14, 3.5, { fill: palette.ink }),
      carSide({ x: -30 }),
    ),
  );

const ground = (y: number, depth: number) => rect(0, y, WIDTH, depth, { fill: palette.berma });

export const pictures: Pictures = {
  'c7-peso-en-enganche': tallScene(
    label('Carga atrás: la cola sube', 308, 22, { anchor: 'end' }),
    rig({ x: 160, y: 104, scale: 1.25, load: -29, lift: 3 }),
    ground(104, 8),
    arrow(
      [
        [156, 70],
        [156, 38],
      ],
      { colour: palette.red },
    ),
    label('Carga adelante: la cola se hunde', 308, 136, { anchor: 'end' }),
    rig({ x: 160, y: 228, scale: 1.25, load: 29, lift: -3 }),
    ground(228, 12),
    arrow(
      [
        [156, 168],
        [156, 202],
      ],
      { colour: palette.red },
    ),
  ),

  'c7-remolque-cargado': scene(
    rect(0, 0, WIDTH, 160, { fill: palette.sky }),
    ground(160, 40),
    rig({ x: 160, y: 160, scale: 1.35, load: -29 }),
    callout('Carga', [84, 48], [40, 88]),
  ),
};
