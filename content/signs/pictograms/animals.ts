import { path } from '../../drawing/svg';
import { hoop, line, roundLine } from '../ink';

export const cow =
  path(
    'M-35-5l5-10 4-2 9 1q5-2 11 0 13 2 26-1 8 0 8 8l-1 11 2 8-1 12h-5l1-11-4-5-1 6-1 10h-5l2-11-1-3q-4 3-7-1-8 1-14-1l-1 16h-4l-1-13-2 13h-5l1-18q-4-3-6-8l-7 3q-3 0-3-4Z',
  ) + roundLine('M-29-15q-4-2-3-6M-26-16q3-2 2-6M26-14q7 2 6 19', 2);

export const deer =
  path(
    'M-25-20l8-6-2-8 6 6 6-5-2 8q1 10 7 14Q8-7 17-2q8 5 5 14l-1 5-7-1-6-6Q-4 8-14 1q-4-7-2-19l-8 1Z',
  ) + roundLine('M-12-4-25-7l-7 6M-11 0-23 0l-5 8M18 12l7 8-1 9M14 12l3 10-2 10M19 0l6-3', 3.2);

export const horseAndCart =
  path('M-41-6l5-10 1-4 3 3q6 1 9 8H-9q6 0 6 7L-5 4H-27q-4-4-4-12l-3 1-4 3ZM3-14H41L37 1H6Z') +
  roundLine('M-27 2l-6 5 2 6M-24 3V18M-9 2l-2 8-3 8M-6 2l3 8v8', 3) +
  line('M-10-4H6M22 0V18M13 9H31', 1.6) +
  hoop(22, 9, 10.5, 2.5);
