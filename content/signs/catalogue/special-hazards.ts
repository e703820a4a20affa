import { path, place, rect } from '../../drawing/svg';
import type { Entry } from '../entry';
import { BLACK, RED, WHITE, YELLOW } from '../ink';
import {
  avalanche,
  edgeDrop,
  exclamation,
  lightning,
  looseGravel,
  riverBank,
  rockfall,
  skid,
  windsock,
} from '../pictograms/hazards';
import { tunnel } from '../pictograms/roads';
import { aeroplane } from '../pictograms/vehicles';
import { diamondOverPlate, yellowDiamond } from '../shapes';

const stripedBoard =
  rect(-58, -12, 116, 24, { fill: WHITE, stroke: BLACK }) +
  path([-57, -29, -1, 27].map((x) => `M${x}-11.5h14l16 23h-14Z`).join(''), { fill: RED });

export const specialHazards: Entry[] = [
  {
    code: 'PE-1',
    name: 'Zona de derrumbes',
    meaning:
      'Del cerro pueden caer rocas o tierra, y quizás ya haya algunas en la calzada. Anda más lento y evita detenerte en el tramo.',
    face: yellowDiamond(rockfall),
  },
  {
    code: 'PE-2',
    name: 'Pavimento resbaladizo',
    meaning:
      'Los neumáticos pueden perder agarre, sobre todo con agua o hielo. Reduce la velocidad y usa con suavidad el freno y el volante.',
    face: yellowDiamond(skid),
  },
  {
    code: 'PE-3',
    name: 'Proyección de gravilla',
    meaning:
      'Hay piedrecillas sueltas que las ruedas hacen saltar. Anda más lento y aléjate del vehículo de adelante.',
    face: yellowDiamond(looseGravel),
  },
  {
    code: 'PE-4',
    name: 'Proximidad de cables de alta tensión',
    meaning:
      'Un tendido eléctrico de alta tensión pasa sobre el camino. Ten especial cuidado si llevas una carga alta o una antena larga.',
    face: yellowDiamond(lightning),
  },
  {
    code: 'PE-5',
    name: 'Proximidad de túnel',
    meaning: 'Te acercas a un túnel. Enciende las luces, sácate los lentes de sol y no adelantes.',
    face: yellowDiamond(tunnel),
  },
  {
    code: 'PE-6',
    name: 'Ribera sin protección',
    meaning:
      'El camino llega a la orilla de un río, un lago o el mar, sin barrera que evite una caída. Avanza despacio y lejos del borde.',
    face: yellowDiamond(riverBank),
  },
  {
    code: 'PE-7',
    name: 'Aeropuerto o aeródromo',
    meaning:
      'Pueden pasar aeronaves a baja altura sobre el camino. No dejes que su ruido te sobresalte ni apartes la vista de la vía.',
    face: yellowDiamond(place({ turn: -50, scale: 0.92 }, aeroplane)),
  },
  {
    code: 'PE-8',
    name: 'Viento lateral',
    meaning:
      'En este tramo las ráfagas de costado pueden desviar tu vehículo. Reduce la velocidad y sujeta firme el volante.',
    face: yellowDiamond(windsock),
  },
  {
    code: 'PE-9',
    name: 'Desnivel severo',
    meaning:
      'Hay un escalón entre dos pistas o entre la calzada y la berma. Baja la velocidad y evita que las ruedas caigan en él.',
    face: yellowDiamond(edgeDrop),
  },
  {
    code: 'PE-10',
    name: 'Zona de avalanchas',
    meaning:
      'La nieve de la ladera puede deslizarse sobre el camino. Pasa con atención y no te detengas en el sector.',
    face: yellowDiamond(avalanche),
  },
  {
    code: 'PE-11',
    name: 'Barrera',
    meaning:
      'Marca el final de una vía, o su cierre momentáneo en un peaje o un cruce de trenes. Detente ante ella y no intentes rodearla.',
    face: stripedBoard,
  },
  {
    code: 'PE-12',
    name: 'Peligro',
    meaning:
      'Avisa de un riesgo que no tiene una señal propia. Reduce la velocidad y prepárate para un imprevisto.',
    face: diamondOverPlate(YELLOW, exclamation, 'PELIGRO'),
  },
];
