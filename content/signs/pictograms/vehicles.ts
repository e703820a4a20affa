import { circle, path, place } from '../../drawing/svg';
import { hoop, legend, line, roundLine } from '../ink';

export const carEndOn = path(
  'M-17-22h34q3 0 4 3l5 15q4 1 4 5v13h-4v8H16v-8h-32v8h-10v-8h-4V1q0-4 4-5l5-15q1-3 4-3Z' +
    'M-17-18l-4 13h42l-4-13ZM-25 2v5h9V2ZM16 2v5h9V2Z',
);

export const carsAbreast = [-21, 21].map((x) => place({ x, scale: 0.62 }, carEndOn)).join('');

/** Faces right, and stands on y = 13. */
export const car =
  path(
    'M-35 6V-2q0-3 3-3l8-1 8-8q1-1 3-1H5q2 0 3 1l10 8 14 2q4 1 4 4v6h-7a8 8 0 0 0-16 0h-26a8 8 0 0 0-16 0Z' +
      'M-19-6l6-6h8v6ZM-2-12h7l7 6H-2Z',
  ) +
  hoop(-21, 6.5, 6.5, 4) +
  hoop(21, 6.5, 6.5, 4);

/** Faces right, and stands on y = 21. */
export const truck =
  path(
    'M-37-21H8V5h2V-15H23l4 11 8 2q2 1 2 3V13H33a9 9 0 0 0-18 0H-12a9 9 0 0 0-18 0H-37Z' +
      'M13-12v8H23l-3-8Z',
  ) +
  hoop(-21, 14, 7.5, 5) +
  hoop(24, 14, 7.5, 5);

export const truckEndOn = path(
  'M-17-26h34v3h-34ZM-17-21h34V-9h4v8h-4V10h-34V-1h-4v-8h4ZM-16 12h32v3h-32Z' +
    'M-17 17h4v10h-4Zm5 0h4v10h-4ZM8 17h4v10H8Zm5 0h4v10h-4ZM-8 22l8-3 8 3-8 3Z',
);

export const bus =
  path(
    'M-37-15H33q3 0 4 3l2 11V10H30a8 8 0 0 0-16 0H-12a8 8 0 0 0-16 0H-39V-13q0-2 2-2Z' +
      'M-35-11v9h11v-9Zm14 0v9h11v-9Zm14 0v9H4v-9Zm14 0v9H18v-9Zm14 0v9H35l-2-9Z',
  ) +
  hoop(-20, 10, 6.5, 4.5) +
  hoop(22, 10, 6.5, 4.5);

export const busStop = place({ y: -17, scale: 1.1 }, bus) + legend(['PARADA'], 26, 23);

const bicycleOf = (tube: number) =>
  hoop(-23, 7, 15.5, tube) +
  hoop(23, 7, 15.5, tube) +
  roundLine('M-23 7l9-28h-7M-16-13H10L23 7H2ZM2 7l10-27M7-20H17', tube);

export const bicycle = bicycleOf(3.2);

/** Stays visible when drawn very small. */
export const boldBicycle = bicycleOf(5.5);

export const motorcycle =
  hoop(-25, 10, 13, 5) +
  hoop(25, 10, 13, 5) +
  path('M-37-12l16 1q9 3 16 0 4-7 13-6l8 3 1 6-7 8-3 13H-9l-5-12q-7-8-22-8ZM19-17l7-2v9l-6-1Z') +
  roundLine('M25 10 13-22l-8-1M-25 10l18-2', 3.5);

export const tractor =
  hoop(20, 9, 17, 7) +
  hoop(-26, 17, 9, 4) +
  circle(20, 9, 3.5) +
  circle(17, -27, 4.5) +
  path('M-35-11h7v-11h3v11H3l4 4Q0 0 1 10H-17q-5-6-17-4Z') +
  roundLine('M18-19v8', 7) +
  roundLine('M17-19 6-16M2-10l3-7M1-19l7 5', 2.5);

export const fireEngine =
  path(
    'M-36-13H-11V-3h3v-4H38V10H29a8 8 0 0 0-16 0H-15a8 8 0 0 0-16 0h-8V-2Z' +
      'M-34-10l-2 8h10v-8Zm11 0v8h8v-8ZM-6-3v3H8v-3Zm0 6v3H8V3ZM-30-17h6v3h-6Z',
  ) +
  line('M-8-17H38M-8-11H38M-2-11v4M32-11v4', 1.8) +
  line('M-5-14H38', 6, '1.6 4') +
  hoop(-23, 10, 6.5, 4.5) +
  hoop(21, 10, 6.5, 4.5);

export const loader =
  path(
    'M0-24H22V-9H33q3 0 3 3V8H32A12 12 0 0 0 10 6H4A12 12 0 0 0-16 3V-5q0-4 4-4H0Z' +
      'M4-20V-9H9V-20Zm8 0V-9h6V-20ZM-26-6h3V17H-42l10-8Z',
  ) +
  line('M-14-4-24 5', 5) +
  hoop(-7, 11, 10, 6) +
  hoop(21, 11, 10, 6);

export const aeroplane = path(
  'M0-36q5 2 5 12v12L35 7v7L5 4 4 21l10 8v5L0 30l-14 4v-5l10-8-1-17-30 10V7l30-19v-12q0-10 5-12Z',
);
