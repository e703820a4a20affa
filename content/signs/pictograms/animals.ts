import { path } from '../../drawing/svg';
import { hoop, line, roundLine } from '../ink';

export const cow =
  path(
    'M-35-5l5-10 4-2 9 1q5-2 11 0 13 2 26-1 8 0 8 8l-1 11 2 8-1 12h-5l1-11-4-5-1 6-1 10h-5l2-11-1-3q-4 3-7-1-8 1-14-1l-1 16h-4l-1-13-2 13h-5l1-18q-4-3-6-8l-7 3q-3 0-3-4Z',
  ) + roundLine('M-29-15q-4-2-3-6M-26-16q3-2 2-6M26-14q7 2 6 19', 2);

export const deer =
  path(
    'M-26-22l9-6-2-7 5 5 7-4-3 7q0 11 6 16Q5-6 13-4q8 2 7 11l-2 8-5 1Q7 12 5 5-5 6-14 0q-4-6-3-20l-8 1Z',
  ) + roundLine('M-12-5-24-10l-8 6M-11-1-23-3l-6 8M15 12l6 5 2 8M13 13l3 7 1 10M17-2l6-4', 3);

export const horseAndCart =
  path('M-41-7l5-9 1-4 3 3q7 1 10 8 5 2 11 0 7-1 7 6L-5 4Q-11 1-17 4H-27q-4-4-4-12l-3 1-4 3Z') +
  path('M4-13H41L37 2H7Z') +
  roundLine('M-27 2l-6 5 2 6M-24 3V18M-9 2l-2 8-3 8M-6 2l3 8v8', 3) +
  roundLine('M-7-8q7 0 7 12', 2.2) +
  line('M-10-3H8M22 0V18M13 9H31', 1.6) +
  hoop(22, 9, 10.5, 2.5);
