import { circle, path, place } from '../../drawing/svg';
import { line, roundLine } from '../ink';
import { car, carEndOn } from './vehicles';

export const rockfall =
  path('M-25 25l5-9H7l5-9 1-6 5-3 1-7 5-4 2-7 9 8L14 25Z') +
  path(
    'M5-22l6-2 3 5-4 5-6-2ZM-6-8l7-2 4 6-4 6-7-2ZM-20 3l6-1 2 5-4 4-5-2ZM-5 7l4-1 2 4-4 3-3-2ZM-18-10l4-1 2 4-3 3-4-2ZM7-9l4-1 1 4-4 1Z',
  ) +
  line('M-1-14l7-15M-13-14l6-13M-25 1l6-13M11-26l3-6', 1.3);

export const skid =
  place({ x: 1, y: -20, turn: 10, scale: 0.54 }, carEndOn) +
  path('M-8-6C-42 7-4 11-25 21l6 6C9 11-31 6-6-4ZM11-3C-21 9 22 14 4 26l8 5C38 12-9 10 13-1Z');

export const looseGravel =
  path('M-27-22h16q3 0 4 3l4 14q4 1 4 5v12h-3v9h-10V12H-37L-49 0l5-5H-8l-3-13H-31ZM-13 0v5h9V0Z') +
  line('M4 19 13-4M5 20 23 3M6 21l19-6', 1.4) +
  roundLine('M15-10h.1M23-9h.1M21-2h.1M29-1h.1M27 8h.1M35 6h.1M30 14h.1M8-5h.1', 3.8);

export const lightning = path('M-7-39h6v17h-6ZM-7-20 31 6-7 1 4 34-29-10-1-5Z');

const wave = (y: number, crests: number) => line(`M-2 ${y}${'q3 4 6.5 0'.repeat(crests)}`, 1.8);

export const riverBank =
  path('M-36-8H-4V30H-18L-44 1Z') +
  place({ x: 7, y: -10, turn: 27, scale: 0.68 }, car) +
  wave(15, 5) +
  wave(21, 4) +
  wave(27, 3);

export const windsock =
  roundLine('M-17-22V30', 2.6) +
  roundLine(
    'M-12-22 31-13q3 6 0 12L-12 5Q-20-8-12-22q7 14 0 27M-2-20q6 12 0 23M7-18q5 10 0 20M16-16q4 8 0 17M24-14q3 7 0 14',
    1.8,
  );

export const edgeDrop =
  path('M-38 8H-3v10H28v4H-9V15H-33Z') + place({ y: -1.5, turn: 17, scale: 0.68 }, carEndOn);

export const avalanche =
  path('M-30 20-4 11Q12 2 25-24V20Z') +
  roundLine(
    'M-20 13c-11-2-9-15 0-14-2-10 9-14 14-8 1-7 8-8 12-5L24-24M-20-1q6 1 4 7M-6-9q4 4 1 8M-9 7Q6 0 16-14',
    1.7,
  );

export const exclamation = path('M-7-29a7 7 0 0 1 14 0L3 15H-3Z') + circle(0, 28, 6.5);
