import { glow } from './lights';
import { palette } from './palette';
import type { Placement } from './scene';
import { circle, el, path, place, text } from './svg';

const HIGH_BEAM_BLUE = '#5AA9FF';

const outline = (d: string, width?: number) => path(d, { fill: 'none', 'stroke-width': width });
const dot = (x: number, y: number, radius: number) => circle(x, y, radius, { stroke: 'none' });

const exclamation = outline('M0-9V2', 4) + dot(0, 9, 2.4);
const brakeDrum = circle(0, 0, 17, { fill: 'none' });
const brakeShoes = outline('M-19-15a24 24 0 0 0 0 30M19-15a24 24 0 0 1 0 30');
const headlamp = outline('M2-14q22 0 22 14T2 14q-4-14 0-28z');
const sidelight = outline('M14-8Q3-8 3 0t11 8zM20-7l6-4M21 0h7M20 7l6 4');

const TELLTALES = {
  oil: {
    colour: glow.red,
    symbol:
      outline('M-16-4H0l5 4l19-7L9 12h-25zM-16 2l-11-4l2-7l9 5M-8-4v-7M-13-11H-3') +
      path('M26 0q7 10 0 10t0-10', { stroke: 'none' }),
  },
  battery: {
    colour: glow.red,
    symbol: outline('M-22-11h44v28h-44zM-15-11v-5h7v5M8-11v-5h7v5M-16 2h9M7 2h9M11.5-2.5v9'),
  },
  handbrake: { colour: glow.red, symbol: brakeDrum + brakeShoes + exclamation },
  brakePads: {
    colour: glow.amber,
    symbol:
      brakeDrum +
      [-32, 0, 32, 148, 180, 212].map((turn) => place({ turn }, outline('M24.5-3.5v7'))).join(''),
  },
  abs: {
    colour: glow.amber,
    symbol: brakeDrum + brakeShoes + text('ABS', 0, 4.6, 13, { stroke: 'none' }),
  },
  tyrePressure: {
    colour: glow.red,
    symbol:
      outline('M-14-19c0 8-7 10-7 21q0 9 5 15h32q5-6 5-15c0-11-7-13-7-21') +
      outline('M-13 17v4M-4.5 17v4M4.5 17v4M13 17v4') +
      place({ y: -2 }, exclamation),
  },
  airbag: {
    colour: glow.red,
    symbol: dot(-13, -9, 11) + dot(13, -18, 5.5) + outline('M13-6L7 13L-8 9l-9 12', 7),
  },
  lowBeam: {
    colour: glow.green,
    symbol: headlamp + outline('M-7-13l-16 6M-8-5l-16 6M-8 3l-16 6M-7 11l-16 6'),
  },
  highBeam: {
    colour: HIGH_BEAM_BLUE,
    symbol: headlamp + outline('M-7-13h-17M-7-6.5h-17M-7 0h-17M-7 6.5h-17M-7 13h-17'),
  },
  fogLights: {
    colour: glow.amber,
    symbol: headlamp + outline('M-7-10l-18 4M-7-2l-18 4M-7 6l-18 4M-15-16q-4 8-1 16t-1 16'),
  },
  sidelights: { colour: glow.green, symbol: sidelight + place({ mirror: true }, sidelight) },
  blownBulb: {
    colour: glow.amber,
    symbol:
      outline('M-6-21H6v9a14 14 0 1 1-12 0z') +
      outline('M-20 1h-6M20 1h6M-15 15l-4 4M15 15l4 4M0 21v5M-16-12l-4-4M16-12l4-4') +
      place({ scale: 0.75 }, exclamation),
  },
  hazardLights: { colour: glow.red, symbol: outline('M0-25L23 15h-46zM0-9L9.5 7.5h-19z') },
};

export type Telltale = keyof typeof TELLTALES;

/** A lit dashboard light on a dark disc 72 across; origin at its middle. */
export function telltale(name: Telltale, at: Placement) {
  const { colour, symbol } = TELLTALES[name];
  const lit = {
    fill: colour,
    stroke: colour,
    'stroke-width': 3,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
  };
  return place(at, circle(0, 0, 36, { fill: palette.night }), el('g', lit, symbol));
}
