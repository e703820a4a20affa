import { place } from '../../drawing/svg';
import type { Entry } from '../entry';
import { GREY, inked, legend, line, mirrored } from '../ink';
import { arrow, rightTurn, uTurn, upArrow } from '../pictograms/arrows';
import { horseAndCart } from '../pictograms/animals';
import { horn, letterE } from '../pictograms/objects';
import { personWithHandcart, walker, wheelchair } from '../pictograms/people';
import { boxJunction } from '../pictograms/roads';
import {
  bicycle,
  bus,
  carEndOn,
  carsAbreast,
  motorcycle,
  tractor,
  truck,
} from '../pictograms/vehicles';
import { crossedRing, plate, slashedRing, whitePanel } from '../shapes';

export const prohibitions: Entry[] = [
  {
    code: 'RPO-1',
    name: 'No entrar',
    meaning:
      'Ningún vehículo puede ingresar por aquí, por lo general porque quedaría contra el tránsito. Busca otra vía.',
    face: slashedRing(upArrow),
  },
  {
    code: 'RPO-2a',
    name: 'No virar izquierda',
    meaning:
      'En este cruce está prohibido doblar a la izquierda. Continúa hasta un lugar donde el viraje esté permitido.',
    // The slash is mirrored too, as on the real sign.
    face: mirrored(slashedRing(rightTurn)),
  },
  {
    code: 'RPO-2b',
    name: 'No virar derecha',
    meaning:
      'En este cruce está prohibido doblar a la derecha, incluso con luz verde. Continúa hasta donde puedas virar.',
    face: slashedRing(rightTurn),
  },
  {
    code: 'RPO-2c',
    name: 'No virar en U',
    meaning:
      'Aquí no puedes dar media vuelta para regresar por la misma vía. Sigue hasta un retorno o rodea la manzana.',
    face: slashedRing(uTurn),
  },
  {
    code: 'RPO-3',
    name: 'No adelantar',
    meaning:
      'Desde aquí está prohibido adelantar. Quédate detrás del vehículo que va adelante hasta que termine la restricción.',
    face: slashedRing(carsAbreast),
  },
  {
    code: 'RPO-4',
    name: 'No cambiar de pista',
    meaning:
      'En este tramo no puedes pasar a la pista del lado. Mantente en la tuya, aunque la otra avance más rápido.',
    face: plate(
      slashedRing(
        line('M0-38V38', 6),
        arrow({ x: 18, y: -20, turn: 0 }, 'v4C18 6-19 0-19 22V35', 8.5),
      ),
      'NO CAMBIAR',
      'DE PISTA',
    ),
  },
  {
    code: 'RPO-5',
    name: 'Prohibida circulación de vehículos de carga',
    meaning:
      'Los camiones y demás vehículos de carga no pueden usar esta vía. Si conduces uno, toma otra ruta.',
    face: slashedRing(truck),
  },
  {
    code: 'RPO-6',
    name: 'Prohibida circulación de vehículos motorizados',
    meaning: 'La vía está cerrada a todo vehículo con motor. No entres en auto ni en moto.',
    face: plate(slashedRing(carEndOn), 'NO', 'VEHÍCULOS', 'MOTOR'),
  },
  {
    code: 'RPO-7',
    name: 'Prohibida circulación de buses',
    meaning:
      'Los buses no pueden transitar por esta vía. Si vas en auto, la prohibición no te afecta.',
    face: slashedRing(bus),
  },
  {
    code: 'RPO-8',
    name: 'Prohibida circulación de bicicletas',
    meaning: 'Por esta vía no se puede andar en bicicleta. Si vas pedaleando, elige otro camino.',
    face: slashedRing(bicycle),
  },
  {
    code: 'RPO-9',
    name: 'Prohibida circulación de motocicletas',
    meaning: 'Las motos no pueden entrar a esta vía. Si conduces una, busca una ruta alternativa.',
    face: slashedRing(motorcycle),
  },
  {
    code: 'RPO-10',
    name: 'Prohibida circulación de maquinaria agrícola',
    meaning:
      'Los tractores y otras máquinas agrícolas no pueden usar esta vía. Si manejas una, ve por otro camino.',
    face: slashedRing(tractor),
  },
  {
    code: 'RPO-11',
    name: 'Prohibida circulación de vehículos de tracción animal',
    meaning:
      'Por aquí no pueden pasar carretas ni carretelas tiradas por animales. Si guías una, usa otra vía.',
    face: slashedRing(horseAndCart),
  },
  {
    code: 'RPO-12',
    name: 'Prohibida circulación de carros de mano',
    meaning:
      'Los carros de mano entorpecen el tránsito de esta vía. No entres empujando o tirando uno.',
    face: slashedRing(personWithHandcart),
  },
  {
    code: 'RPO-13',
    name: 'Prohibido estacionar',
    meaning:
      'No puedes estacionar aquí, aunque te quedes al volante. Sí puedes detenerte el tiempo justo para que alguien suba o baje.',
    face: slashedRing(letterE),
  },
  {
    code: 'RPO-14',
    name: 'Prohibido estacionar, con excepción',
    meaning:
      'Solo pueden estacionar los vehículos que indica la leyenda; en este caso, los de personas con discapacidad. Si no te corresponde, deja libre el espacio.',
    face: whitePanel(
      place({ y: -23, scale: 0.5 }, slashedRing(letterE)),
      legend(['EXCEPTO', 'VEHÍCULOS'], 20, 11),
      place({ y: 42, scale: 0.26 }, wheelchair),
    ),
  },
  {
    code: 'RPO-15',
    name: 'Prohibido estacionar y detenerse',
    meaning:
      'La X prohíbe tanto estacionar como detenerse. No pares ni siquiera un momento para tomar o dejar pasajeros.',
    face: crossedRing(letterE),
  },
  {
    code: 'RPO-16',
    name: 'No peatones',
    meaning:
      'Está prohibido transitar a pie por este lugar. Si vas caminando, usa la pasarela o el paso habilitado.',
    face: plate(slashedRing(walker), 'NO', 'PEATONES'),
  },
  {
    code: 'RPO-17',
    name: 'No bloquear cruce',
    meaning:
      'No puedes quedar detenido dentro de la intersección. Aunque tengas luz verde, entra solo si hay espacio para salir al otro lado.',
    face: slashedRing(inked(GREY, boxJunction), place({ y: -7, scale: 0.8 }, carEndOn)),
  },
  {
    code: 'RPO-18',
    name: 'Silencio',
    meaning:
      'Estás en un sector donde se debe evitar el ruido, como el entorno de un hospital. No toques la bocina ni hagas rugir el motor.',
    face: slashedRing(horn),
  },
];
