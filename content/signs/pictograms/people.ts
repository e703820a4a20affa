import { circle, path, place } from '../../drawing/svg';
import { hoop, line, roundLine } from '../ink';

export const walker =
  circle(-3, -30, 6.5) +
  roundLine('M0-16 1 1', 12) +
  roundLine('M-1 3-8 17l-5 16M3 3l3 15 10 14', 7.5) +
  roundLine('M-3-17-9-5l-8 6M3-19l9 10 2 12', 5);

export const standingPerson =
  circle(0, -29, 6.5) +
  path('M-8-21H8V5H-8Z') +
  roundLine('M-4.5 4V32M4.5 4V32', 7) +
  roundLine('M-13 4l1-18q0-4 5-4.5H7q5 .5 5 4.5l1 18', 5);

export const adultWithChild =
  circle(-11, -28, 6.5) +
  circle(16, -8, 5) +
  roundLine('M-11-13V2', 14) +
  roundLine('M-15 3V31M-7 3V31M14 2V15M18 2V15', 6) +
  roundLine('M-23 4l2-21H-2L4 3l5 5 4-7h7l5 13M13 15V32M19 15V32', 4);

const pupil = walker + path('M8 3h16v12H8Z');

export const schoolchildren =
  place({ x: 11, y: -4, scale: 0.82 }, pupil) + place({ x: -17, y: 4, scale: 0.6 }, pupil);

export const childWithBall =
  circle(-1, -26, 6) +
  circle(-31, 3, 5) +
  roundLine('M2-13 4 1', 11) +
  roundLine('M2 3-8 11l-8 13M6 3l2 14 13 6', 7) +
  roundLine('M0-15-8-6l-9-2M5-16l11 4 4 9', 4.5);

export const personWithHandcart =
  circle(16, -20, 5) +
  roundLine('M19-10 25 2', 9) +
  roundLine('M24 3l-5 9 1 11M26 3l3 10 6 8', 5.5) +
  roundLine('M18-11 10-3H-4', 3.5) +
  path('M-38-12H0V5H-35Z') +
  hoop(-18, 12, 12, 3) +
  line('M-18 4V22M-28 12H-8', 1.5);

export const wheelchair =
  circle(-8, -28, 7) + roundLine('M-8-17-6 6H14l9 20 7-2M-7-7H10M-16-5A19 19 0 1 0 11 18', 6);

export const worker =
  circle(2, -26, 6.5) +
  roundLine('M-4-13-11 2', 13) +
  roundLine('M-13 4l1 13-2 13M-9 3 3 10 1 24', 7.5) +
  roundLine('M-7-17-19-14l-3 8M0-13 5 1', 5) +
  line('M-29-9 20 6', 2.5) +
  path('M17 2q9-3 19 7-12 5-21 0Z');

export const flagger =
  circle(3, -26, 6.5) +
  path('M-5-17H11V7H-5ZM-33-16h13V0H-33Z') +
  roundLine('M-1.5 6V30M7.5 6V30', 7) +
  roundLine('M-24-14.5H11l10 5 1-13', 5);
