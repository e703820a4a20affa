import { palette } from './palette';
import { heading, type Placement } from './scene';
import { circle, place, rect, stroke } from './svg';

/** The colours of a lamp, brighter than the palette's so that they glow on the housing. */
export const glow = { red: '#FF5252', amber: '#FFC531', green: '#2FDB7F', off: '#3E4A5E' };

const LAMPS = ['red', 'amber', 'green'] as const;
const ARROW_TURNS = { left: heading.west, ahead: heading.north, right: heading.east };

type Direction = keyof typeof ARROW_TURNS;

interface TrafficLight extends Placement {
  lit?: (typeof LAMPS)[number];
  /** Draws rays beside the lit lamp. */
  flashing?: boolean;
  /** A green arrow in place of the round green lamp. */
  arrow?: Direction;
}

/** The dark box of a signal; origin at its middle. */
export const housing = (width: number, height: number) =>
  rect(-width / 2, -height / 2, width, height, { rx: 6, fill: palette.ink, stroke: palette.white });

/** A lit green arrow pointing up, 10x10; origin at its middle. */
export const greenArrow = (at: Placement) =>
  place(at, stroke('M0 4.5V-4.5M-4-.5l4-4l4 4', glow.green, 2));

/** A traffic light's head, 22x54, sized for a junction (`scale: 2.5` for a close view); origin at its middle. */
export function trafficLight({ lit, flashing, arrow, ...at }: TrafficLight) {
  const rays = 'M14 0h6M14-5l5-3M14 5l5 3M-14 0h-6M-14-5l-5-3M-14 5l-5 3';
  const lamps = LAMPS.map((lamp, index) =>
    place(
      { y: (index - 1) * 16 },
      circle(0, 0, 6.8, { fill: lamp === lit ? glow[lamp] : glow.off }),
      lamp === lit ? circle(0, 0, 9, { fill: glow[lamp], opacity: 0.25 }) : '',
      lamp === lit && flashing ? stroke(rays, palette[lamp], 1.8) : '',
    ),
  );
  const turnArrow = arrow ? greenArrow({ y: 16, turn: ARROW_TURNS[arrow] }) : '';
  return place(at, housing(22, 54), ...lamps, turnArrow);
}
