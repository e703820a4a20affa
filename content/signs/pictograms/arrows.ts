import { path, place } from '../../drawing/svg';
import { line, mirrored } from '../ink';

interface Head {
  x: number;
  y: number;
  /** Degrees clockwise from straight up. */
  turn: number;
}

/** An arrow drawn backwards: `shaft` is path data that starts at the base of the head. */
export const arrow = (head: Head, shaft: string, width = 11) =>
  line(`M${head.x} ${head.y}${shaft}`, width) +
  place({ ...head, scale: width / 10 }, path('M0-19 13 2 12 4 0 1-12 4-13 2Z'));

export const upArrow = arrow({ x: 0, y: -17, turn: 0 }, 'V39', 12);

export const rightArrow = arrow({ x: 17, y: 0, turn: 90 }, 'H-39', 12);

export const shortArrow = arrow({ x: 0, y: 0, turn: 0 }, 'V17', 9);

export const rightTurn = arrow({ x: 11, y: -12, turn: 90 }, 'H-9q-8 0-8 8V30', 12);

export const leftTurn = mirrored(rightTurn);

export const uTurn = arrow({ x: -16, y: 12, turn: 180 }, 'V-12a17 17 0 0 1 34 0V31');

export const twoWay =
  arrow({ x: -15, y: 15, turn: 180 }, 'V-31', 10) + arrow({ x: 15, y: -15, turn: 0 }, 'V31', 10);

const roundaboutArc = arrow({ x: -6, y: -33.5, turn: -108 }, 'A34 34 0 0 1 28.5-18.5', 9);

export const roundabout = [0, 120, 240].map((turn) => place({ turn }, roundaboutArc)).join('');
