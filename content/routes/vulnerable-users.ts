import type { RouteSource } from './assemble';
import { addZebraCrossing } from './pieces/crossings';
import { getSignRef, PARKING_LANE, TWO_WAY } from './pieces/segments';
import {
  addCheckpoint,
  addCurve,
  addFinish,
  addHigherLimit,
  addLowerLimit,
  addSign,
  addStreet,
} from './pieces/streets';
import { addCyclist, addOncomingTraffic, addParkedVehicles } from './pieces/traffic';

export const vulnerableUserRoutes: RouteSource[] = [
  {
    id: 8,
    title: 'Paso de cebra',
    briefing:
      'En un paso de cebra la preferencia es de quien camina. Detente antes de la línea y espera a que termine de cruzar.',
    pieces: [
      addStreet(60),
      addZebraCrossing([{ from: 'right' }]),
      addStreet(40),
      addCheckpoint('c6-ceder-en-cebra-1'),
      addOncomingTraffic([100]),
      addCurve('right'),
      addZebraCrossing([]),
      addCurve('left'),
      addZebraCrossing([{ from: 'left', speedKmh: 2.8 }, { from: 'right' }]),
      addFinish(80),
    ],
    quizQuestionIds: ['c5-cebra-tapada-1', 'c5-peaton-mayor-1', 'c6-ceder-en-cebra-2'],
  },
  {
    id: 9,
    title: 'Zona de escuela',
    briefing:
      'Es la hora de salida de clases: pasa a 30 km/h como máximo. Cerca de un furgón escolar pueden aparecer niñas y niños.',
    pieces: [
      addOncomingTraffic([140]),
      addStreet(60),
      addCurve('left'),
      addCheckpoint('c6-velocidad-colegio-1'),
      addSign('PO-9', 60),
      addStreet(120),
      addLowerLimit(30, 'Escuela: baja a 30 km/h'),
      addParkedVehicles([30, 38, 62], 'schoolVan'),
      addParkedVehicles([16, 70]),
      addSign('PO-9', 48),
      addStreet(80, {
        lanes: [...TWO_WAY, PARKING_LANE],
        instruction: {
          kind: 'slow',
          text: 'Pasa despacio junto a los furgones',
          imageRef: getSignRef('PO-9'),
        },
      }),
      addZebraCrossing([
        { from: 'right', kind: 'child' },
        { from: 'right', speedKmh: 3.4 },
        { from: 'right', kind: 'child', speedKmh: 3.2 },
      ]),
      addStreet(60),
      addHigherLimit(50),
      addFinish(130),
    ],
    quizQuestionIds: ['c5-lugares-con-ninos-1', 'c5-senales-de-ninos-3', 'c6-velocidad-colegio-2'],
  },
  {
    id: 11,
    title: 'Adelantar a un ciclista',
    briefing:
      'Deja al menos 1,5 m al pasar a un ciclista. Espera detrás mientras la línea sea continua o venga alguien. Luego señaliza, cámbiate de pista y vuelve.',
    environment: 'rural',
    pieces: [
      addSign('PO-2', 55),
      addCyclist(70, 900),
      addOncomingTraffic([150, 200, 250]),
      addStreet(160, {
        laneLine: 'solid',
        instruction: {
          kind: 'slow',
          text: 'Línea continua: espera detrás del ciclista',
          imageRef: getSignRef('PO-2'),
        },
      }),
      addStreet(230, {
        instruction: { kind: 'left', text: 'Señaliza, adelanta y vuelve a tu pista' },
      }),
      addCheckpoint('c5-distancia-ciclista-2'),
      addSign('PO-2', 40),
      addCyclist(110, 500),
      addOncomingTraffic([80], 'truck'),
      addStreet(300, {
        instruction: {
          kind: 'left',
          text: 'Otro ciclista: adelanta si no viene nadie',
          imageRef: getSignRef('PO-2'),
        },
      }),
      addFinish(60),
    ],
    quizQuestionIds: ['c5-distancia-ciclista-1', 'c5-senales-de-brazo-1', 'c5-ciclista-en-cruce-3'],
  },
];
