import { path, place } from '../../drawing/svg';
import { line, mirrored } from '../ink';
import { arrow } from './arrows';

const straightLeftEdge = line('M-10-30V30', 7);
const narrowingRightEdge = line('M16 30V8L8-6V-30', 7);
const wideningRightEdge = line('M8 30V6L16-8V-30', 7);
const bridgeRightEdge = line('M18-27 13-15V15l5 12', 8);

export const narrowsBothSides = narrowingRightEdge + mirrored(narrowingRightEdge);
export const narrowsRight = straightLeftEdge + narrowingRightEdge;
export const narrowsLeft = mirrored(narrowsRight);
export const widensBothSides = wideningRightEdge + mirrored(wideningRightEdge);
export const widensRight = straightLeftEdge + wideningRightEdge;
export const narrowBridge = bridgeRightEdge + mirrored(bridgeRightEdge);

export const medianAhead =
  path('M-5-30H5V-7A5 5 0 0 1-5-7Z') +
  arrow({ x: -9, y: 19, turn: 180 }, 'C-9 4-16 4-16-10V-28', 7) +
  arrow({ x: 16, y: -16, turn: 0 }, 'V-10C16 4 8 4 8 18V30', 7);

export const hump = path('M-38 7V-3h16Q0-18 22-3H38V7Z');

export const humps = path('M-38 7V-2h5q8-16 16 0h9q8-16 16 0h9q8-16 16 0h5V7Z');

export const dip = path('M-38 7V-6h18Q0 9 20-6H38V7Z');

const wedge = path('M-28-5V21H28Z');

/** Takes a vehicle that faces right and stands on y = 0. */
export const downhill = (vehicle: string) => wedge + place({ y: 7, turn: 25 }, vehicle);

/** Takes a vehicle that faces right and stands on y = 0. */
export const uphill = (vehicle: string) => mirrored(wedge) + place({ y: 7, turn: -25 }, vehicle);

export const openRailCrossing =
  line('M-39 0H39', 3) +
  line('M-33 0H35', 11, '2.4 5.55') +
  path('M-27-19l9-9L-1-11H-19ZM27-19l-9-9L1-11H19ZM-27 19l9 9L-1 11H-19ZM27 19l-9 9L1 11H19Z');

export const gatedRailCrossing =
  line('M-36 6H37M-36 13H36', 2.5) +
  line('M-33 9.5H35', 7, '3 4') +
  line('M-29-19 24-7', 4.5) +
  path('M21-13q0-3 3-3h4q3 0 3 3V18H21Z');

export const tunnel =
  path('M-13 22V-4a13 13 0 0 1 26 0V22Z') +
  line(
    'M-23 21V-4a23 23 0 0 1 46 0V21ZM-23 13H23M-23 5H23M-23-4H23M-20-15 0-4l20-11M-11-24 0-4l11-20M0-27V-4',
    1.6,
  );

export const boxJunction = line(
  'M-30 0H30V30H-30ZM-30 15l15 15L15 0 30 15 15 30-15 0ZM-30 0 0 30 30 0M-30 30 0 0 30 30',
  1.3,
);

export const zebraStripes = path(
  'M-22 12h4l-6 11h-6ZM-12 12h4l-2 11h-6ZM-2 12h4l1 11h-6ZM8 12h4l4 11h-6ZM18 12h4l8 11h-6Z',
);
