import { circle, path, rect } from '../../drawing/svg';
import { GREEN, RED, WHITE, YELLOW, hoop, inked, line, roundLine } from '../ink';

/** The E of «estacionar», as an outline so that it is the same in every font. */
export const letterE = path('M-20-30H21v11H-8V-6H16V5H-8V19H21V30H-20Z');

export const horn =
  path('M-37-17Q-28-5-10-5H14c7 0 9-7 15-7a10 10 0 0 1 0 21C23 9 21 2 14 2H-10Q-28 2-37 14Z') +
  rect(-15, 0, 26, 17, { rx: 8.5, fill: 'none', 'stroke-width': 5 });

export const headlamp =
  path('M6-21C42-21 42 21 6 21Q0 0 6-21Z') +
  roundLine('M-5-18l-24 6M-5-9l-24 6M-5 0l-24 6M-5 9l-24 6M-5 18l-24 6', 4);

export const chainedTyre =
  path('M-6-37H6a19 37 0 0 1 0 74H-6a19 37 0 0 1 0-74ZM9-20a7 20 0 0 0 0 40 7 20 0 0 0 0-40Z') +
  inked(
    WHITE,
    line(
      'M2-36Q-14 0 2 36M-16-30l13 7-20 9L-6-5-25 3l20 8-16 10 20 7-12 6M-3-23l8 6M-6-5H2M-5 11l8-2M-1 28l7-9M13-17l6-8M16 0h9M13 17l6 8',
      1.8,
    ),
  );

export const tollWaves = line('M-24-29q24 10 48 0M-21-18q21 9 42 0M-18-7q18 8 36 0', 5);

export const trafficLight =
  rect(-12, -33, 24, 66, { rx: 2 }) +
  circle(0, -21, 8.5, { fill: RED }) +
  circle(0, 0, 8.5, { fill: YELLOW }) +
  circle(0, 21, 8.5, { fill: GREEN });

export const tollBooth =
  path(
    'M-36-27q0-6 6-6H-8q6 0 6 6V27H2V8q0-4 5-4t5 4V35H-40V27h4ZM-30-24V-3h9V-24Zm13 0V-3h9V-24Z',
  ) + line('M9 8 42-12', 5);

export const camera =
  path(
    'M-27-9q0-3 3-3h3v-3h7v3h3l4-7H7l4 7H24q3 0 3 3V16q0 3-3 3H-24q-3 0-3-3ZM-12 3a12 12 0 0 0 24 0 12 12 0 0 0-24 0Z',
  ) + hoop(0, 3, 9, 5);

export const radar =
  circle(-16, 0, 4.5) +
  roundLine('M-7-7q5 7 0 14M0-11q8 11 0 22M7-15q11 15 0 30M14-19q14 19 0 38', 2.5);

/** The thin diagonals that cancel the symbol under them. */
export const endBand = line('M27-41-41 27M31-38-38 31M35-35-35 35M38-31-31 38M41-27-27 41', 2);
