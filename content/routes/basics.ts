import type { RouteSource } from './assemble';
import { addStopJunction, addTurn } from './pieces/junctions';
import { LEFT_OFFSET, ONE_WAY, PARKING_LANE, ROADSIDE_OFFSET } from './pieces/segments';
import {
  addCheckpoint,
  addCurve,
  addFinish,
  addHigherLimit,
  addLowerLimit,
  addParkingFinish,
  addSign,
  addStreet,
} from './pieces/streets';
import { addOncomingTraffic, addParkedVehicles } from './pieces/traffic';

const ONE_WAY_WITH_PARKING = [...ONE_WAY, PARKING_LANE];

export const basicRoutes: RouteSource[] = [
  {
    id: 1,
    title: 'Partir y cambiar de pista',
    briefing:
      'Aprende los controles en una calle tranquila de un solo sentido. Señaliza siempre antes de partir, de cambiarte de pista y de virar.',
    isTutorial: true,
    startOffset: ROADSIDE_OFFSET,
    pieces: [
      addParkedVehicles([22, 190, 197, 330]),
      addStreet(140, {
        lanes: ONE_WAY_WITH_PARKING,
        instruction: { kind: 'left', text: 'Señaliza, acelera y sal a la pista', laneOffset: 0 },
      }),
      addParkedVehicles([175], 'truck', 0),
      addSign('PT-1', 90),
      addStreet(150, {
        lanes: ONE_WAY_WITH_PARKING,
        instruction: {
          kind: 'left',
          text: 'Hay trabajos: cámbiate a la pista izquierda',
          laneOffset: LEFT_OFFSET,
        },
      }),
      addStreet(40, {
        lanes: ONE_WAY_WITH_PARKING,
        instruction: { kind: 'straight', text: 'Pasa el camión por la izquierda' },
      }),
      addStreet(130, {
        lanes: ONE_WAY_WITH_PARKING,
        instruction: { kind: 'right', text: 'Vuelve a la pista derecha', laneOffset: 0 },
      }),
      addStreet(10, { lanes: ONE_WAY }),
      addCheckpoint('c6-espejo-senal-maniobra-1'),
      addStreet(50, { lanes: ONE_WAY }),
      addTurn('right', { lanes: ONE_WAY }),
      addFinish(140, ONE_WAY),
    ],
    quizQuestionIds: [
      'c6-espejo-senal-maniobra-3',
      'c6-revisar-antes-del-cambio-1',
      'c6-entrar-al-transito-3',
    ],
  },
  {
    id: 2,
    title: 'Límites de velocidad',
    briefing:
      'Cada límite rige desde su señal: frena antes de llegar a ella. Si te pasas, verás un aviso y tendrás unos segundos para corregir.',
    pieces: [
      addOncomingTraffic([130, 190]),
      addStreet(170),
      addLowerLimit(30),
      addSign('PO-10', 35),
      addStreet(120),
      addHigherLimit(50),
      addCheckpoint('c6-limite-urbano-1'),
      addCurve('left'),
      addHigherLimit(60),
      addOncomingTraffic([120], 'truck'),
      addOncomingTraffic([200, 260]),
      addCurve('right'),
      addStreet(170),
      addLowerLimit(40),
      addFinish(160),
    ],
    quizQuestionIds: ['c6-limite-senalizado-2', 'c6-transito-calmado-1', 'c6-limite-no-urbano-1'],
  },
  {
    id: 14,
    title: 'Orillarse y estacionar',
    briefing:
      'Busca un lugar permitido, señaliza a la derecha y entra despacio. Avanza hasta quedar en paralelo, a no más de 30 cm de la cuneta, y detente.',
    pieces: [
      addStreet(60),
      addStopJunction({ from: 'right', count: 2 }),
      addStreet(40),
      addCheckpoint('c6-lineas-amarillas-1'),
      addOncomingTraffic([100]),
      addCurve('left'),
      addTurn('right'),
      addStreet(60),
      addLowerLimit(30),
      addStreet(20),
      addParkingFinish(),
    ],
    quizQuestionIds: [
      'c6-posicion-al-estacionar-1',
      'c6-senales-no-estacionar-1',
      'c6-distancia-grifos-y-accesos-1',
    ],
  },
];
