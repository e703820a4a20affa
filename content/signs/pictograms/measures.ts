import { path, place, text } from '../../drawing/svg';
import { legend } from '../ink';
import { truck } from './vehicles';

export const speed = (limit: number) => text(String(limit), 0, 21, 59);

export const weightLimit = text('10', 0, 11, 50) + legend(['TON'], 24, 17);

export const axleLimit =
  legend(['2 TON'], -22, 19) +
  path('M-8-10H8L0 3ZM-32-2h10V9H-6q6-7 12 0H22V-2H32V26H22V15H6q-6 7-12 0H-22V26H-32Z');

export const heightLimit =
  place({ x: -9 }, legend(['4,2'], -1, 37)) +
  text('m', 24, 12, 20) +
  path('M-11-35H11L0-21ZM-11 35H11L0 21Z');

export const widthLimit =
  legend(['2,4'], -2, 36) + text('m', 0, 33, 20) + path('M-38-11V11L-26 0ZM38-11V11L26 0Z');

export const lengthLimit =
  place({ y: -11, scale: 0.66 }, truck) +
  legend(['10 m'], 16, 16) +
  path('M-31 16l9-6v4h4v4h-4v4ZM31 16l-9-6v4h-4v4h4v4Z');
