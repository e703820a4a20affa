import { arrow } from '../drawing/arrows';
import { colourOf } from '../drawing/junctions';
import { roundabout } from '../drawing/roads';
import { badge, callout, tallScene, you } from '../drawing/scene';
import type { Pictures } from '../drawing/svg';
import { car } from '../drawing/vehicles';

const entering = roundabout() + car({ x: 178, y: 204 }) + you(216, 204);

const toThirdExit = arrow([
  [178, 178],
  [178, 148],
  [208, 120],
  [208, 80],
  [180, 52],
  [140, 52],
  [112, 82],
  [30, 82],
]);

export const pictures: Pictures = {
  'c6-rotonda-entrada': tallScene(
    entering,
    car({ x: 119, y: 124, turn: 150, colour: colourOf.A }),
    arrow(
      [
        [134, 145],
        [150, 153],
        [176, 148],
      ],
      { colour: colourOf.A },
    ),
    badge('A', 90, 154),
  ),
  'c6-rotonda-recorrido': tallScene(
    roundabout(),
    toThirdExit,
    car({ x: 126, y: 66, turn: 225, indicator: 'right' }),
    callout('Señaliza aquí', [56, 22], [112, 52]),
  ),
  'c6-rotonda-tres-puntos': tallScene(
    entering,
    toThirdExit,
    badge('A', 179, 160),
    badge('B', 195, 67),
    badge('C', 127, 66),
  ),
};
