import { arrow } from './arrows';
import { palette } from './palette';
import { badge, heading, you, type Point } from './scene';
import { car } from './vehicles';

type Arm = keyof typeof heading;
type Move = 'left' | 'ahead' | 'right';

/** The colour that each lettered vehicle keeps from picture to picture. */
export const colourOf = { Tú: palette.blue, A: palette.orange, B: palette.teal, C: palette.violet };

type Driver = keyof typeof colourOf;

/** For each arm, where a point given for the south arm, relative to the centre, falls on the canvas. */
const FROM: Record<Arm, (x: number, y: number) => Point> = {
  south: (x, y) => [160 + x, 100 + y],
  west: (x, y) => [160 - y, 100 + x],
  north: (x, y) => [160 - x, 100 - y],
  east: (x, y) => [160 + y, 100 - x],
};

function pathAcross(arm: Arm, move: Move, colour: string) {
  const at = FROM[arm];
  const start = at(18, 46);
  if (move === 'left') return arrow([start, at(18, -18), at(-12, -18)], { colour });
  if (move === 'right') return arrow([start, at(18, 18), at(48, 18)], { colour });
  return arrow([start, at(18, 22)], { colour });
}

/** A named car reaching `crossroads` or `tJunction` by one arm, with the path and indicator of its move. */
export function arriving(driver: Driver, arm: Arm, move?: Move) {
  const colour = colourOf[driver];
  const [x, y] = FROM[arm](18, 73);
  const tag = FROM[arm](54, 74);
  return [
    move ? pathAcross(arm, move, colour) : '',
    car({ x, y, colour, turn: heading[arm] + 180, indicator: move === 'ahead' ? undefined : move }),
    driver === 'Tú' ? you(...tag) : badge(driver, ...tag),
  ].join('');
}
