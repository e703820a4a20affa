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

const nameTag = (driver: Driver, x: number, y: number) =>
  driver === 'Tú' ? you(x, y) : badge(driver, x, y);

function pathAcross(arm: Arm, move: Move, colour: string) {
  const at = FROM[arm];
  const start = at(18, 46);
  if (move === 'left') return arrow([start, at(18, -18), at(-12, -18)], { colour });
  if (move === 'right') return arrow([start, at(18, 18), at(48, 18)], { colour });
  return arrow([start, at(18, 22)], { colour });
}

/** A named car reaching `crossroads` by one arm, with the path and indicator of its move. */
export function arriving(driver: Driver, arm: Arm, move?: Move) {
  const colour = colourOf[driver];
  const [x, y] = FROM[arm](18, 73);
  return [
    move ? pathAcross(arm, move, colour) : '',
    car({ x, y, colour, turn: heading[arm] + 180, indicator: move === 'ahead' ? undefined : move }),
    nameTag(driver, ...FROM[arm](54, 74)),
  ].join('');
}

type Driving = Parameters<typeof car>[0] & { x: number; tagY?: number };

/** A named car, by default eastbound in the lower lane of a two-lane road with its name below. */
export const driving = (driver: Driver, { tagY = 156, ...vehicle }: Driving) =>
  car({ y: 118, turn: heading.east, colour: colourOf[driver], ...vehicle }) +
  nameTag(driver, vehicle.x, tagY);

/** A grey car that the question does not name, placed like `driving`. */
export const otherCar = (vehicle: Parameters<typeof car>[0]) =>
  car({ y: 118, turn: heading.east, colour: palette.silver, ...vehicle });
