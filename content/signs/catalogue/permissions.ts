import type { Entry } from '../entry';
import { leftTurn, rightTurn } from '../pictograms/arrows';
import { letterE } from '../pictograms/objects';
import { greenRing, plate } from '../shapes';

const turnOnRed = (turn: string) =>
  plate(greenRing(turn), 'PERMITIDO', 'VIRAR CON', 'LUZ ROJA Y', 'PRECAUCIÓN');

export const permissions: Entry[] = [
  {
    code: 'RA-1a',
    name: 'Permitido virar derecha con luz roja',
    meaning:
      'En este cruce puedes doblar a la derecha con el semáforo en rojo. Primero detente, y cede el paso a los peatones y al tránsito de la otra vía.',
    face: turnOnRed(rightTurn),
  },
  {
    code: 'RA-1b',
    name: 'Permitido virar izquierda con luz roja',
    meaning:
      'En este cruce puedes doblar a la izquierda con el semáforo en rojo. Primero detente, y cede el paso a los peatones y al tránsito de la otra vía.',
    face: turnOnRed(leftTurn),
  },
  {
    code: 'RA-2',
    name: 'Estacionamiento reservado',
    meaning:
      'El espacio es para los vehículos de quien nombra la señal. Puedes esperar ahí solo si no te bajas y te retiras apenas llegue uno de ellos.',
    face: plate(greenRing(letterE), 'RESERVADO', 'EMBAJADA', '2 VEHÍCULOS'),
  },
];
