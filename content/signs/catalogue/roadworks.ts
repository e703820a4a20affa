import { path, place } from '../../drawing/svg';
import type { Entry } from '../entry';
import { ORANGE, WHITE, inked, legend } from '../ink';
import { arrow } from '../pictograms/arrows';
import { endBand } from '../pictograms/objects';
import { flagger, worker } from '../pictograms/people';
import { narrowsBothSides, narrowsLeft, narrowsRight } from '../pictograms/roads';
import { busStop, loader } from '../pictograms/vehicles';
import {
  arrowBoard,
  diamondOverPlate,
  orangeDiamond,
  panel,
  square,
  yellowDiamond,
} from '../shapes';

const notice = (...symbol: string[]) => panel(ORANGE, 116, 76, ...symbol);

export const roadworks: Entry[] = [
  {
    code: 'PT-1',
    name: 'Trabajos en la vía',
    meaning:
      'Es el primer aviso de una obra y la única señal de trabajos amarilla. Reduce la velocidad y obedece las señales naranjas que siguen.',
    face: yellowDiamond(worker),
  },
  {
    code: 'PT-2',
    name: 'Fin trabajos',
    meaning: 'Aquí termina la zona de obras. Retoma de a poco la velocidad normal de la vía.',
    face: diamondOverPlate(
      ORANGE,
      worker + inked(WHITE, place({ scale: 0.66 }, endBand)),
      'FIN',
      'TRABAJOS',
    ),
  },
  {
    code: 'PT-3',
    name: 'Banderero',
    meaning:
      'Más adelante una persona regula el paso por la obra. Acércate despacio y detente o avanza según te indique.',
    face: orangeDiamond(flagger),
  },
  {
    code: 'PT-4',
    name: 'Tránsito de maquinaria',
    meaning:
      'Hay máquinas pesadas que entran, salen o maniobran en la vía. Anda lento y guarda distancia, porque quizás no te vean.',
    face: orangeDiamond(place({ x: 2, y: -1, scale: 0.85 }, loader)),
  },
  {
    code: 'PTF-1a',
    name: 'Angostamiento a ambos lados, por trabajos',
    meaning:
      'Una obra estrecha la calzada por los dos costados. Reduce la velocidad y no adelantes.',
    face: orangeDiamond(narrowsBothSides),
  },
  {
    code: 'PTF-1b',
    name: 'Angostamiento a la derecha, por trabajos',
    meaning:
      'Una obra ocupa el costado derecho de la calzada. Reduce, señaliza y córrete a la izquierda cuando tengas espacio.',
    face: orangeDiamond(narrowsRight),
  },
  {
    code: 'PTF-1c',
    name: 'Angostamiento a la izquierda, por trabajos',
    meaning:
      'Una obra ocupa el costado izquierdo de la calzada. Reduce, señaliza y córrete a la derecha cuando tengas espacio.',
    face: orangeDiamond(narrowsLeft),
  },
  {
    code: 'ITD-1',
    name: 'Desvío',
    meaning:
      'Por los trabajos, el tránsito deja aquí su ruta habitual. Sigue hacia donde apunta el letrero.',
    face: arrowBoard(
      ORANGE,
      place({ x: -19 }, legend(['DESVÍO'], 0, 18)),
      path('M13-14h8L35 0 21 14H13L27 0ZM26-14h8L48 0 34 14H26L40 0Z'),
    ),
  },
  {
    code: 'ITD-2',
    name: 'Proximidad de desvío',
    meaning:
      'A la distancia indicada empieza un desvío. Baja la velocidad y prepárate para cambiar de ruta.',
    face: notice(legend(['DESVÍO', 'A 200 M'], 1, 25)),
  },
  {
    code: 'ITD-3',
    name: 'Fin desvío',
    meaning:
      'El desvío termina y vuelves a la ruta original. Incorpórate con cuidado y atiende otra vez a sus señales.',
    face: notice(legend(['FIN', 'DESVÍO'], 0, 25)),
  },
  {
    code: 'ITO-1',
    name: 'Parada de buses provisoria',
    meaning:
      'Mientras duren las obras, los buses paran aquí. Deja libre el lugar y atiende a los pasajeros que esperan o cruzan.',
    face: square(ORANGE, busStop),
  },
  {
    code: 'ITO-2',
    name: 'Peatones',
    meaning:
      'Indica por dónde deben caminar los peatones durante la obra. Pasa despacio, porque pueden ir muy cerca de tu pista.',
    face: notice(legend(['PEATONES'], -15, 19), arrow({ x: 18, y: 14, turn: 90 }, 'H-34', 9)),
  },
  {
    code: 'ITO-3',
    name: 'Semáforo apagado',
    meaning:
      'El semáforo del cruce no está funcionando. Acércate despacio y obedece a quien dirija el tránsito o, si no hay nadie, las señales y reglas de preferencia.',
    face: notice(legend(['SEMÁFORO', 'FUERA DE', 'SERVICIO'], 1, 17)),
  },
  {
    code: 'ITO-4',
    name: 'Cruce peatonal cerrado',
    meaning:
      'Por la obra, este paso de peatones no se puede usar. A pie, busca el cruce habilitado; al volante, atiende a quien cruce por otro lado.',
    face: notice(legend(['CRUCE', 'PEATONAL', 'NO HABILITADO'], 0, 14)),
  },
];
