import { path, place } from '../../drawing/svg';
import type { Entry } from '../entry';
import { line } from '../ink';
import { cow, deer, horseAndCart } from '../pictograms/animals';
import { twoWay } from '../pictograms/arrows';
import { trafficLight } from '../pictograms/objects';
import { childWithBall, schoolchildren, walker } from '../pictograms/people';
import { zebraStripes } from '../pictograms/roads';
import { bicycle, fireEngine, tractor } from '../pictograms/vehicles';
import { stopOctagon, yellowDiamond, yieldTriangle } from '../shapes';

const ahead = path('M0-42 11-28H5v8H-5v-8h-6Z');

export const trafficAhead: Entry[] = [
  {
    code: 'PO-1',
    name: 'Dos sentidos de tránsito',
    meaning:
      'La vía de un solo sentido por la que vas pasará a tener dos. Ubícate a la derecha antes de encontrar vehículos de frente.',
    face: yellowDiamond(place({ scale: 0.88 }, twoWay)),
  },
  {
    code: 'PO-2',
    name: 'Ciclistas en la vía',
    meaning:
      'En este tramo es común encontrar ciclistas. Baja la velocidad y, al pasarlos, deja al menos 1,5 m de separación.',
    face: yellowDiamond(place({ y: -2, scale: 0.85 }, bicycle)),
  },
  {
    code: 'PO-3',
    name: 'Maquinaria agrícola',
    meaning:
      'Pueden aparecer tractores y otras máquinas lentas y anchas. Modera la velocidad y ten paciencia si quedas detrás de una.',
    face: yellowDiamond(place({ y: -1, scale: 0.82 }, tractor)),
  },
  {
    code: 'PO-4',
    name: 'Carretelas en la vía',
    meaning:
      'Por aquí circulan carros tirados por animales. Acércate despacio, dales espacio y no toques la bocina.',
    face: yellowDiamond(place({ scale: 0.86 }, horseAndCart)),
  },
  {
    code: 'PO-5',
    name: 'Animales en la vía',
    meaning:
      'Puede haber ganado en el camino. Anda despacio, listo para detenerte, y no lo asustes con la bocina ni con las luces.',
    face: yellowDiamond(place({ scale: 0.9 }, cow)),
  },
  {
    code: 'PO-6',
    name: 'Animales indómitos en la vía',
    meaning:
      'Advierte de animales silvestres en la vía, que pueden cruzar de improviso. Reduce la velocidad y vigila las orillas, sobre todo con poca luz.',
    face: yellowDiamond(deer),
  },
  {
    code: 'PO-7',
    name: 'Zona de peatones',
    meaning:
      'En este sector hay personas que caminan junto a la calzada o la cruzan. Baja la velocidad y prepárate para frenar.',
    face: yellowDiamond(place({ scale: 0.92 }, walker)),
  },
  {
    code: 'PO-8',
    name: 'Proximidad de paso de cebra',
    meaning:
      'Te acercas a un paso donde los peatones tienen la preferencia. Reduce, no adelantes y detente si alguien cruza o está por hacerlo.',
    face: yellowDiamond(place({ y: -14, scale: 0.7 }, walker), zebraStripes),
  },
  {
    code: 'PO-9',
    name: 'Zona de escuela',
    meaning:
      'Hay un colegio cerca y pueden cruzar escolares. En sus horas de entrada y salida, no pases de 30 km/h.',
    face: yellowDiamond(schoolchildren),
  },
  {
    code: 'PO-10',
    name: 'Niños jugando',
    meaning:
      'Hay una plaza o un lugar de juegos junto a la vía. Anda despacio: un niño puede salir corriendo sin mirar.',
    face: yellowDiamond(childWithBall),
  },
  {
    code: 'PO-11',
    name: 'Proximidad de semáforo',
    meaning:
      'Más adelante hay un semáforo que quizás no esperas o aún no ves. Reduce la velocidad por si te toca detenerte.',
    face: yellowDiamond(trafficLight),
  },
  {
    code: 'PO-12',
    name: 'Proximidad de señal «Ceda el paso»',
    meaning:
      'En el próximo cruce hay un Ceda el paso. Empieza a reducir, porque la preferencia será de la otra vía.',
    face: yellowDiamond(ahead, place({ y: 13, scale: 0.52 }, yieldTriangle)),
  },
  {
    code: 'PO-13',
    name: 'Proximidad de señal «Pare»',
    meaning:
      'En el próximo cruce hay una señal Pare. Frena de a poco, porque ahí tendrás que detenerte por completo.',
    face: yellowDiamond(ahead, place({ y: 11, scale: 0.45 }, stopOctagon)),
  },
  {
    code: 'PO-14',
    name: 'Cruce de ciclistas',
    meaning:
      'Una ciclovía atraviesa la calzada más adelante. Reduce la velocidad y busca ciclistas hacia ambos lados.',
    face: yellowDiamond(
      place({ y: -1, scale: 0.76 }, bicycle),
      line('M-18-25H18M-25 23H25', 3, '8 6'),
    ),
  },
  {
    code: 'PO-15',
    name: 'Salida carro bomberos',
    meaning:
      'Hay un cuartel del que pueden salir carros a una emergencia. Prepárate para darles el paso y deja libre la salida.',
    face: yellowDiamond(place({ scale: 0.88 }, fireEngine)),
  },
];
