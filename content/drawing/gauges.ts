import { glow } from './lights';
import { palette } from './palette';
import { label, type Placement } from './scene';
import { circle, place, stroke } from './svg';

const LIT = { size: 12, colour: palette.white };

const needle = (turn: number, length: number) =>
  place({ turn }, stroke(`M0 4V${-length}`, palette.orange, 2.5)) +
  circle(0, 0, 4, { fill: palette.silver });

interface Dial extends Placement {
  marks: number[];
  reading: number;
  unit: string;
}

/** A round instrument 112 across, marked evenly from zero; origin at its middle. */
export function dial({ marks, reading, unit, ...at }: Dial) {
  const turnAt = (value: number) => (value / Math.max(...marks)) * 240 - 120;
  const scale = marks.map((value) =>
    place(
      { turn: turnAt(value) },
      stroke('M0-54v4', palette.white, 1.5),
      place({ y: -38, turn: -turnAt(value) }, label(String(value), 0, 4, LIT)),
    ),
  );
  return place(
    at,
    circle(0, 0, 56, { fill: palette.night, stroke: palette.muted, 'stroke-width': 2 }),
    ...scale,
    label(unit, 0, 42, { ...LIT, bold: false }),
    needle(turnAt(reading), 28),
  );
}

interface Gauge extends Placement {
  ends: readonly [string, string];
  /** From 0 at the left end to 1 at the right. */
  level: number;
  danger: 'left' | 'right';
}

/** A small gauge 70x36 for a dark ground; origin at its needle's hub. */
export const gauge = ({ ends, level, danger, ...at }: Gauge) =>
  place(
    at,
    stroke('M-24.2-14A28 28 0 0 1 24.2-14M0-28v4', palette.white, 2),
    place({ mirror: danger === 'left' }, stroke('M16-23A28 28 0 0 1 24.2-14', glow.red, 4)),
    label(ends[0], -29, 2, LIT),
    label(ends[1], 29, 2, LIT),
    needle(Math.round(level * 120 - 60), 22),
  );
