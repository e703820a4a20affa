import { place } from '../../drawing/svg';
import type { Entry } from '../entry';
import { mirrored } from '../ink';
import { heightLimit, lengthLimit, weightLimit, widthLimit } from '../pictograms/measures';
import {
  medianAhead,
  narrowBridge,
  narrowsBothSides,
  narrowsLeft,
  narrowsRight,
  widensBothSides,
  widensRight,
} from '../pictograms/roads';
import { yellowDiamond } from '../shapes';

export const physicalLimits: Entry[] = [
  {
    code: 'PF-1a',
    name: 'Angostamiento a ambos lados',
    meaning: 'La calzada se estrecha por los dos costados. Baja la velocidad y no adelantes.',
    face: yellowDiamond(narrowsBothSides),
  },
  {
    code: 'PF-1b',
    name: 'Angostamiento a la derecha',
    meaning:
      'La calzada se estrecha por la derecha. Baja la velocidad y, si vas por ese lado, señaliza y córrete con tiempo.',
    face: yellowDiamond(narrowsRight),
  },
  {
    code: 'PF-1c',
    name: 'Angostamiento a la izquierda',
    meaning:
      'La calzada se estrecha por la izquierda. Baja la velocidad y, si vas por ese lado, señaliza y córrete con tiempo.',
    face: yellowDiamond(narrowsLeft),
  },
  {
    code: 'PF-2',
    name: 'Puente angosto',
    meaning:
      'El puente que viene es más estrecho que el camino. Acércate despacio, fíjate si viene alguien de frente y no adelantes.',
    face: yellowDiamond(narrowBridge),
  },
  {
    code: 'PF-3a',
    name: 'Ensanchamiento a ambos lados',
    meaning:
      'La calzada se hace más ancha por los dos costados. Conserva tu pista y atiende a quienes se cambien de la suya.',
    face: yellowDiamond(widensBothSides),
  },
  {
    code: 'PF-3b',
    name: 'Ensanchamiento a la derecha',
    meaning:
      'La calzada gana espacio por la derecha. Si vas a ocuparlo, mira los espejos y señaliza primero.',
    face: yellowDiamond(widensRight),
  },
  {
    code: 'PF-3c',
    name: 'Ensanchamiento a la izquierda',
    meaning:
      'La calzada gana espacio por la izquierda. Si vas a ocuparlo, mira los espejos y señaliza primero.',
    face: yellowDiamond(mirrored(widensRight)),
  },
  {
    code: 'PF-4',
    name: 'Peso máximo',
    meaning:
      'Más adelante hay un puente o un tramo que resiste solo las toneladas indicadas. Si tu vehículo cargado pesa más, desvíate antes.',
    face: yellowDiamond(weightLimit),
  },
  {
    code: 'PF-5',
    name: 'Altura máxima (advertencia)',
    meaning:
      'Más adelante hay un túnel o un paso con la altura limitada. Si tu vehículo con su carga supera la medida, desvíate antes.',
    face: yellowDiamond(heightLimit),
  },
  {
    code: 'PF-6',
    name: 'Ancho máximo (advertencia)',
    meaning:
      'Más adelante hay un paso con el ancho limitado. Si tu vehículo con su carga supera la medida, desvíate antes.',
    face: yellowDiamond(widthLimit),
  },
  {
    code: 'PF-7',
    name: 'Largo máximo (advertencia)',
    meaning:
      'Más adelante hay un tramo donde no caben vehículos más largos que lo indicado. Cuenta el remolque y, si te pasas, desvíate antes.',
    face: yellowDiamond(lengthLimit),
  },
  {
    code: 'PF-8a',
    name: 'Inicio de mediana',
    meaning:
      'Más adelante una franja central separa los dos sentidos del tránsito. Sigue por la derecha de ella.',
    face: yellowDiamond(medianAhead),
  },
  {
    code: 'PF-8b',
    name: 'Fin de mediana',
    meaning:
      'Se acaba la franja que separa los dos sentidos. Conserva tu derecha: tendrás al lado a quienes vienen de frente.',
    face: yellowDiamond(place({ turn: 180 }, medianAhead)),
  },
];
