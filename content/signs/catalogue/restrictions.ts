import { place } from '../../drawing/svg';
import type { Entry } from '../entry';
import { GREY, hoop, inked, legend } from '../ink';
import { twoWay } from '../pictograms/arrows';
import {
  axleLimit,
  heightLimit,
  lengthLimit,
  speed,
  weightLimit,
  widthLimit,
} from '../pictograms/measures';
import { endBand, tollWaves } from '../pictograms/objects';
import { carEndOn, carsAbreast } from '../pictograms/vehicles';
import { plate, redRing, whitePanel } from '../shapes';

export const restrictions: Entry[] = [
  {
    code: 'RR-1',
    name: 'Velocidad máxima',
    meaning:
      'El número es el límite en km/h desde este punto. No lo superes, y anda más lento si el clima, la vía o el tránsito lo piden.',
    face: redRing(speed(50)),
  },
  {
    code: 'RR-1a',
    name: 'Velocidad máxima zona 30',
    meaning:
      'Entras a un sector de tránsito calmado. No pases de 30 km/h en ninguna de sus calles.',
    face: whitePanel(legend(['ZONA'], -35, 21), place({ y: 14, scale: 0.6 }, redRing(speed(30)))),
  },
  {
    code: 'RR-2',
    name: 'Velocidad mínima',
    meaning:
      'Ir demasiado lento en esta vía es un riesgo. Circula al menos a los km/h indicados, salvo que las condiciones lo hagan inseguro.',
    face: plate(redRing(speed(40)), 'MÍNIMA'),
  },
  {
    code: 'RR-3',
    name: 'Circulación en ambos sentidos',
    meaning:
      'Desde aquí la vía tiene tránsito en los dos sentidos. Mantente a la derecha, porque vendrán vehículos de frente.',
    face: redRing(twoWay),
  },
  {
    code: 'RR-4',
    name: 'Peso máximo permitido',
    meaning:
      'Fija cuántas toneladas puede pesar un vehículo con su carga para usar la vía o el puente. Si el tuyo pesa más, no pases.',
    face: redRing(weightLimit),
  },
  {
    code: 'RR-5',
    name: 'Peso máximo por eje',
    meaning:
      'Limita las toneladas que carga cada eje, no el peso total. No sigas si alguno de tus ejes supera la cifra.',
    face: redRing(axleLimit),
  },
  {
    code: 'RR-6',
    name: 'Altura máxima',
    meaning:
      'Prohíbe el paso de vehículos más altos que la medida indicada. Cuenta también lo que llevas sobre el techo.',
    face: redRing(heightLimit),
  },
  {
    code: 'RR-7',
    name: 'Ancho máximo',
    meaning:
      'Prohíbe el paso de vehículos más anchos que la medida indicada. Si el tuyo la supera con su carga, toma otra ruta.',
    face: redRing(widthLimit),
  },
  {
    code: 'RR-8',
    name: 'Largo máximo',
    meaning:
      'Prohíbe el paso de vehículos más largos que la medida indicada. Suma el remolque y la carga antes de entrar.',
    face: redRing(place({ scale: 1.15 }, lengthLimit)),
  },
  {
    code: 'RR-9',
    name: 'Fin prohibición o restricción',
    meaning:
      'Aquí deja de regir la restricción dibujada en gris; en este ejemplo, la de adelantar. Sigue respetando las normas generales y la demarcación.',
    face: plate(
      inked(GREY, place({ scale: 1.15 }, carsAbreast)) +
        hoop(0, 0, 58, 4) +
        place({ scale: 1.13 }, endBand),
      'FIN',
      'RESTRICCIÓN',
    ),
  },
  {
    code: 'RR-10',
    name: 'Solo televía o sistema complementario',
    meaning:
      'El peaje de esta vía se cobra de forma electrónica. Úsala solo con un TAG habilitado u otro medio aceptado, como el pase diario.',
    face: plate(
      redRing(tollWaves, place({ y: 20, scale: 0.7 }, carEndOn)),
      'SOLO TELEVÍA',
      'O SISTEMA',
      'COMPLEMENTARIO',
    ),
  },
];
