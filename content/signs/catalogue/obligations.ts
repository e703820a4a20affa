import { place } from '../../drawing/svg';
import type { Entry } from '../entry';
import { BLACK, mirrored, roundLine } from '../ink';
import { arrow, rightArrow, roundabout, shortArrow, twoWay } from '../pictograms/arrows';
import { chainedTyre, headlamp } from '../pictograms/objects';
import { standingPerson, walker } from '../pictograms/people';
import { carEndOn, truckEndOn } from '../pictograms/vehicles';
import { blueDisc, panel, plate, redRing, square } from '../shapes';

const keepToSide = (who: string, scale: number) =>
  redRing(place({ x: -23, turn: 90 }, shortArrow), place({ x: 18, scale }, who));

const rightHalf = arrow({ x: 25, y: 0, turn: 90 }, 'H-1', 12);
const passRight = place({ turn: 45, scale: 1.2 }, rightArrow);
const forkRight = arrow({ x: 25, y: 7, turn: 135 }, 'L-3.9-21.9');

export const obligations: Entry[] = [
  {
    code: 'RO-1a',
    name: 'Tránsito en un sentido',
    meaning:
      'La calle tiene un solo sentido: el que marca la flecha. Mírala antes de virar para no entrar contra el tránsito.',
    face: panel(BLACK, 116, 48, arrow({ x: 22, y: 0, turn: 90 }, 'H-43', 12)),
  },
  {
    code: 'RO-1b',
    name: 'Tránsito en ambos sentidos',
    meaning:
      'La calle es de doble sentido. Mira hacia los dos lados antes de cruzarla y, si entras en ella, toma la mitad derecha.',
    face: panel(BLACK, 116, 48, rightHalf, mirrored(rightHalf)),
  },
  {
    code: 'RO-1c',
    name: 'Tránsito peatonal',
    meaning:
      'La calle es un paseo destinado a quienes van a pie. No vires hacia ella con tu vehículo.',
    face: square(BLACK, place({ scale: 1.15 }, walker)),
  },
  {
    code: 'RO-2a',
    name: 'Mantenga su derecha',
    meaning:
      'Circula por la pista de la derecha y deja libre la izquierda para quienes necesiten pasar.',
    face: keepToSide(carEndOn, 0.68),
  },
  {
    code: 'RO-2b',
    name: 'Vehículo pesado mantenga su derecha',
    meaning:
      'Los camiones y otros vehículos pesados deben ir por la pista derecha. Cuenta con encontrarlos ahí, a menor velocidad que tú.',
    face: keepToSide(truckEndOn, 0.92),
  },
  {
    code: 'RO-3',
    name: 'Dirección obligada',
    meaning: 'Solo puedes continuar hacia donde apunta la flecha. Señaliza y ubícate con tiempo.',
    face: redRing(rightArrow),
  },
  {
    code: 'RO-4',
    name: 'Preferencia al sentido contrario',
    meaning:
      'En el tramo que viene cabe un vehículo a la vez, y pasa primero el que viene de frente. Espera a que esté despejado para entrar.',
    face: plate(redRing(twoWay), 'PREFERENCIA', 'AL SENTIDO', 'CONTRARIO'),
  },
  {
    code: 'RO-5',
    name: 'Tránsito de peatones',
    meaning:
      'Ordena a los peatones caminar por el costado indicado; donde no hay acera, van de frente a los vehículos. Si conduces, cuenta con gente en la orilla y dale espacio.',
    face: keepToSide(standingPerson, 0.92),
  },
  {
    code: 'RO-6a',
    name: 'Paso obligado derecha',
    meaning:
      'Hay una isla, un bandejón u otro obstáculo en la calzada. Debes pasar por la derecha de la señal.',
    face: blueDisc(passRight),
  },
  {
    code: 'RO-6b',
    name: 'Paso obligado izquierda',
    meaning:
      'Hay una isla, un bandejón u otro obstáculo en la calzada. Debes pasar por la izquierda de la señal.',
    face: blueDisc(mirrored(passRight)),
  },
  {
    code: 'RO-6c',
    name: 'Paso vértice',
    meaning:
      'Una isla separa pistas que van en el mismo sentido. Puedes pasar por cualquiera de sus lados: elige uno con anticipación.',
    face: blueDisc(forkRight, mirrored(forkRight)),
  },
  {
    code: 'RO-6d',
    name: 'Minirrotonda',
    meaning:
      'Rodea el centro como muestran las flechas, dejándolo a tu izquierda. Antes de entrar, cede el paso a quienes ya van girando.',
    face: blueDisc(place({ scale: 1.08 }, roundabout)),
  },
  {
    code: 'RO-7',
    name: 'Control',
    meaning:
      'Llegas a un puesto de control, como una aduana. Detente y sigue las instrucciones del personal.',
    face: plate(redRing(roundLine('M-30 0H30', 14)), 'CONTROL', 'ADUANA'),
  },
  {
    code: 'RO-8',
    name: 'Uso obligatorio de cadenas',
    meaning:
      'Por la nieve o el hielo, desde aquí solo se puede seguir con cadenas. Instálalas al menos en las ruedas de tracción.',
    face: plate(redRing(chainedTyre), 'USO', 'OBLIGATORIO', 'DE CADENAS'),
  },
  {
    code: 'RO-9',
    name: 'Luces encendidas',
    meaning:
      'En este tramo debes llevar las luces encendidas, también de día. Las de estacionamiento no sirven para circular.',
    face: redRing(headlamp),
  },
];
