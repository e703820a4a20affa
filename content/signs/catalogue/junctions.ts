import { place } from '../../drawing/svg';
import type { Entry } from '../entry';
import { YELLOW, legend, line } from '../ink';
import { roundabout } from '../pictograms/arrows';
import { gatedRailCrossing, openRailCrossing } from '../pictograms/roads';
import { cutOut, yellowDiamond } from '../shapes';

const crossArm = (turn: number, ...words: string[]) =>
  place({ y: -17, turn }, cutOut(YELLOW, 'M-52-9H52l6 9-6 9H-52l-6-9Z', ...words));

const trackCount = cutOut(
  YELLOW,
  'M-10 9H10V26H21V45H-21V26H-10Z',
  legend(['2', 'VÍAS'], 27.5, 14),
);

export const junctions: Entry[] = [
  {
    code: 'PI-1a',
    name: 'Cruce ferroviario a nivel sin barreras',
    meaning:
      'Vas a cruzar una línea de tren que no tiene barreras. Detente antes, mira a ambos lados y escucha: el tren siempre tiene la preferencia.',
    face: yellowDiamond(openRailCrossing),
  },
  {
    code: 'PI-1b',
    name: 'Cruce ferroviario a nivel con barreras',
    meaning:
      'Vas a cruzar una línea de tren protegida con barreras. Aunque estén levantadas, detente, mira y escucha antes de pasar.',
    face: yellowDiamond(gatedRailCrossing),
  },
  {
    code: 'PI-2',
    name: 'Cruz de San Andrés',
    meaning:
      'Marca el lugar mismo del cruce ferroviario, y su placa dice cuántas vías tiene. Detente y cruza solo si no viene un tren por ninguna.',
    face: crossArm(25) + crossArm(-25, legend(['FERROCARRIL'], 0, 13.5)) + trackCount,
  },
  {
    code: 'PI-3',
    name: 'Proximidad rotonda',
    meaning:
      'Te acercas a una rotonda. Baja la velocidad, elige tu pista y prepárate para ceder el paso a quienes ya circulan por ella.',
    face: yellowDiamond(place({ scale: 0.78 }, roundabout)),
  },
  {
    code: 'PI-4',
    name: 'Cruces, bifurcaciones y convergencias',
    meaning:
      'Anuncia un encuentro de vías y dibuja su forma: en cruz, como aquí, en T, en Y o con ramales que llegan por un costado. Reduce la velocidad y atiende a quienes puedan cruzar o incorporarse.',
    face: yellowDiamond(line('M0-36V36M-36 0H36', 11)),
  },
];
