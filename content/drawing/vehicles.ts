import { palette } from './palette';
import type { Placement } from './scene';
import { circle, el, path, place, rect, stroke } from './svg';

/** Vehicles from above face north and have their origin at their middle. */
interface Vehicle extends Placement {
  colour?: string;
  indicator?: 'left' | 'right' | 'both';
  braking?: boolean;
}

// A pale outline keeps every colour of bodywork distinct from the asphalt.
const outlined = (fill: string) => ({ fill, stroke: palette.white, 'stroke-width': 1 });
const GLASS = { fill: palette.glass };
const RUBBER = { fill: palette.ink };

const blink = (at: Placement) =>
  place(
    at,
    circle(0, 0, 3.4, outlined(palette.amber)),
    stroke('M6 0h4M4.5-4.5l3-3M4.5 4.5l3 3', palette.amber, 1.8),
  );

function fromAbove(vehicle: Vehicle, width: number, length: number, ...body: string[]) {
  const { indicator, braking } = vehicle;
  const [x, y] = [width / 2 - 1, length / 2 - 3];
  const rightSide = blink({ x, y: -y, turn: -25 }) + blink({ x, y, turn: 25 });
  const brakeLight = (left: number) => rect(left, y, 7, 4.5, { rx: 2, ...outlined(palette.red) });
  return place(
    vehicle,
    ...body,
    braking ? brakeLight(-x) + brakeLight(x - 7) : '',
    indicator === 'right' || indicator === 'both' ? rightSide : '',
    indicator === 'left' || indicator === 'both' ? place({ mirror: true }, rightSide) : '',
  );
}

/** A car from above, 22x42; the learner's blue unless given a colour. */
export const car = ({ colour = palette.blue, ...vehicle }: Vehicle) =>
  fromAbove(
    vehicle,
    22,
    42,
    rect(-13.5, -8, 27, 3, { rx: 1.5, fill: colour }),
    path('M-11-12q0-9 8-9h6q8 0 8 9v27q0 6-6 6H-5q-6 0-6-6z', outlined(colour)),
    path('M-8.5-9Q0-13 8.5-9L7-2.5Q0-4.5-7-2.5zM-7 11q7 1.5 14 0l1 4.5q-8 2.5-16 0z', GLASS),
    stroke('M-8.7-1V9M8.7-1V9', palette.glass, 1.2),
    stroke('M-8.3-16.5l3-2M8.3-16.5l-3-2', palette.white, 1.6),
  );

/** A bus from above, 26x84. */
export const bus = ({ colour = palette.red, ...vehicle }: Vehicle) =>
  fromAbove(
    vehicle,
    26,
    84,
    rect(-16, -38, 32, 3, { rx: 1.5, ...RUBBER }),
    rect(-13, -42, 26, 84, { rx: 5, ...outlined(colour) }),
    path('M-10.5-38Q0-41 10.5-38v5h-21z', GLASS),
    rect(-9, -29, 18, 66, { rx: 3, fill: palette.white, opacity: 0.9 }),
    ...[-23, -2, 19].map((y) => rect(-5, y, 10, 12, { rx: 2, fill: palette.faint })),
  );

/** A truck from above, 28x78; `colour` is its cab's. */
export const truck = ({ colour = palette.orange, ...vehicle }: Vehicle) =>
  fromAbove(
    vehicle,
    28,
    78,
    rect(-16, -32, 32, 3, { rx: 1.5, ...RUBBER }),
    rect(-7, -22, 14, 8, RUBBER),
    rect(-12.5, -39, 25, 19, { rx: 5, ...outlined(colour) }),
    path('M-10-34Q0-37 10-34l-1 5H-9z', GLASS),
    rect(-14, -17, 28, 56, { rx: 2, fill: palette.paper, stroke: palette.silver }),
    stroke('M-10-6h20M-10 5h20M-10 16h20M-10 27h20', palette.faint, 1.2),
  );

const rider = (colour: string) =>
  stroke('M-6 1l-1-9M6 1l1-9', colour, 3) +
  el('ellipse', { cy: 2, rx: 7.5, ry: 5.5, ...outlined(colour) }) +
  circle(0, -0.5, 4, { fill: palette.white, stroke: palette.ink });

/** A motorcycle and its rider from above, 16x34. */
export const motorcycle = ({ colour = palette.violet, ...vehicle }: Vehicle) =>
  fromAbove(
    vehicle,
    12,
    34,
    stroke('M0-15V15', palette.ink, 4),
    rect(-4.5, -13, 9, 26, { rx: 4.5, ...outlined(colour) }),
    stroke('M-8-8.5H8', palette.ink, 2),
    rider(colour),
  );

/** A cyclist from above, 16x30. */
export const cyclist = ({ colour = palette.orange, ...at }: Placement & { colour?: string }) =>
  place(at, stroke('M0-15V15M-7-8.5H7', palette.ink, 2.2), rider(colour));

const wheel = (x: number) => circle(x, -9, 9, RUBBER) + circle(x, -9, 4, { fill: palette.faint });

/** A car from the side facing right, 100x40; origin on the ground under its middle. */
export const carSide = ({ colour = palette.blue, ...at }: Placement & { colour?: string }) =>
  place(
    at,
    path('M-46-7q-4 0-4-4v-9q0-4 3-6l8-10q3-4 9-4H4q5 0 9 3l13 11l16 3q8 2 8 8v4q0 4-4 4z', {
      fill: colour,
    }),
    path('M-39-26l6-8q1.5-2 4-2h16v10zM-9-36H3q4 0 7 2.5L19-26H-9z', GLASS),
    rect(43, -20, 6, 4, { rx: 2, fill: palette.white }),
    rect(-50, -22, 4, 6, { rx: 1.5, fill: palette.red }),
    stroke('M-7-21h5M-31-21h5', palette.glass, 1.4),
    wheel(-30),
    wheel(30),
  );
