import { place } from '../../drawing/svg';
import type { Entry } from '../entry';
import { line, mirrored } from '../ink';
import { arrow } from '../pictograms/arrows';
import { adultWithChild } from '../pictograms/people';
import { bicycle, boldBicycle, bus, carEndOn, motorcycle } from '../pictograms/vehicles';
import { blueDisc, plate, redRing } from '../shapes';

/** A disc split by a line at `x`, with each kind of user on its side. */
const segregated = (left: string, right: string, x: number) =>
  blueDisc(
    line(`M${x}-50V50`, 3),
    place({ x: (x - 53) / 2 }, left),
    place({ x: (x + 53) / 2 }, right),
  );

const cars = place({ scale: 0.52 }, carEndOn);
const buses = place({ scale: 0.72 }, bus);
const cycles = place({ scale: 0.66 }, bicycle);
const pedestrians = place({ scale: 0.66 }, adultWithChild);

const turnAcrossCycleLane =
  arrow({ x: -16, y: -4, turn: 90 }, 'H-27q-5 0-5 5V21', 7) +
  line('M0-31V33M33-24V26', 3, '8 5') +
  place({ x: 16.5, scale: 0.38 }, boldBicycle);

const moveAcrossCycleLane =
  line('M-28 28V16q0-9 9-11', 6) +
  arrow({ x: 28, y: -16, turn: 0 }, 'q0 11-9 13', 6) +
  line('M-16-33V35M16-33V35', 3, '8 4') +
  place({ scale: 0.36 }, boldBicycle);

const cyclistsFirst = (manoeuvre: string, ...when: string[]) =>
  plate(redRing(manoeuvre), ...when, 'PREFERENCIA', 'CICLISTAS');

export const reservedLanes: Entry[] = [
  {
    code: 'RO-10',
    name: 'Solo motocicletas',
    meaning: 'La pista o vía está reservada para motos. No la ocupes con otro vehículo.',
    face: plate(blueDisc(place({ scale: 1.15 }, motorcycle)), 'SOLO', 'MOTOCICLETAS'),
  },
  {
    code: 'RO-11a',
    name: 'Vía segregada buses, a la derecha',
    meaning:
      'Las pistas de la derecha son exclusivas para buses. En auto, circula a la izquierda de la separación.',
    face: plate(segregated(cars, buses, -12), 'SOLO', 'BUSES'),
  },
  {
    code: 'RO-11b',
    name: 'Vía segregada buses, a la izquierda',
    meaning:
      'Las pistas de la izquierda son exclusivas para buses. En auto, circula a la derecha de la separación.',
    face: plate(segregated(buses, cars, 12), 'SOLO', 'BUSES'),
  },
  {
    code: 'RO-12',
    name: 'Solo transporte público',
    meaning:
      'La vía está reservada para el transporte público. No circules por ella en un auto particular mientras rija la exclusividad.',
    face: plate(blueDisc(place({ scale: 1.15 }, bus)), 'SOLO', 'TRANSPORTE', 'PÚBLICO'),
  },
  {
    code: 'RO-13a',
    name: 'Superficie segregada motorizados-ciclos, ciclos a la izquierda',
    meaning:
      'Las bicicletas y otros ciclos van por la izquierda, y los vehículos con motor, por la derecha. No invadas su espacio y búscalos antes de virar.',
    face: segregated(cycles, cars, 9),
  },
  {
    code: 'RO-13b',
    name: 'Superficie segregada motorizados-ciclos, ciclos a la derecha',
    meaning:
      'Las bicicletas y otros ciclos van por la derecha, y los vehículos con motor, por la izquierda. No invadas su espacio y búscalos antes de virar.',
    face: segregated(cars, cycles, -9),
  },
  {
    code: 'RO-14a',
    name: 'Superficie segregada peatones-ciclos, ciclos a la derecha',
    meaning:
      'Los peatones van por la izquierda y los ciclos, por la derecha. Usa el lado que te toca y no entres con un vehículo motorizado.',
    face: segregated(pedestrians, cycles, -9),
  },
  {
    code: 'RO-14b',
    name: 'Superficie segregada peatones-ciclos, ciclos a la izquierda',
    meaning:
      'Los ciclos van por la izquierda y los peatones, por la derecha. Usa el lado que te toca y no entres con un vehículo motorizado.',
    face: segregated(cycles, pedestrians, 9),
  },
  {
    code: 'RO-15',
    name: 'Solo bicicletas',
    meaning:
      'Marca una vía exclusiva para bicicletas. Con un vehículo motorizado no puedes circular, detenerte ni estacionar en ella.',
    face: blueDisc(place({ y: -2, scale: 1.15 }, bicycle)),
  },
  {
    code: 'RO-16a',
    name: 'Preferencia ciclistas al virar derecha',
    meaning:
      'Al doblar a la derecha cruzarás una ciclovía. Revisa el espejo y el punto ciego, y deja pasar primero a los ciclistas.',
    face: cyclistsFirst(turnAcrossCycleLane, 'AL VIRAR'),
  },
  {
    code: 'RO-16b',
    name: 'Preferencia ciclistas al virar izquierda',
    meaning:
      'Al doblar a la izquierda cruzarás una ciclovía. Revisa el espejo y el punto ciego, y deja pasar primero a los ciclistas.',
    face: cyclistsFirst(mirrored(turnAcrossCycleLane), 'AL VIRAR'),
  },
  {
    code: 'RO-17a',
    name: 'Preferencia ciclistas al cambiar de pista, hacia la derecha',
    meaning:
      'Para tomar la pista de la derecha tienes que atravesar la de los ciclistas. Señaliza y cédeles el paso antes de moverte.',
    face: cyclistsFirst(moveAcrossCycleLane, 'AL CAMBIAR', 'DE PISTA'),
  },
  {
    code: 'RO-17b',
    name: 'Preferencia ciclistas al cambiar de pista, hacia la izquierda',
    meaning:
      'Para tomar la pista de la izquierda tienes que atravesar la de los ciclistas. Señaliza y cédeles el paso antes de moverte.',
    face: cyclistsFirst(mirrored(moveAcrossCycleLane), 'AL CAMBIAR', 'DE PISTA'),
  },
];
