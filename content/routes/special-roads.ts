import type { RouteSource } from './assemble';
import { addRailwayCrossing } from './pieces/crossings';
import { addMotorway, addMotorwayEntry, addMotorwayExit } from './pieces/motorway';
import { SINGLE_LANE } from './pieces/segments';
import { addCheckpoint, addCurve, addFinish, addStreet } from './pieces/streets';
import { addOncomingTraffic } from './pieces/traffic';

export const specialRoadRoutes: RouteSource[] = [
  {
    id: 12,
    title: 'Cruce ferroviario',
    briefing:
      'El tren siempre tiene la preferencia y no alcanza a frenar. Detente antes de cada cruce, aunque no veas ninguno.',
    environment: 'rural',
    speedLimitKmh: 60,
    pieces: [
      addStreet(50),
      addCurve('right'),
      addRailwayCrossing({ hasTrain: true }),
      addStreet(50),
      addCheckpoint('c6-cruce-ferroviario-1'),
      addOncomingTraffic([110], 'truck'),
      addStreet(90, { instruction: { kind: 'straight', text: 'Sigue por tu pista' } }),
      addCurve('left'),
      addRailwayCrossing({ hasTrain: false }),
      addFinish(140),
    ],
    quizQuestionIds: [
      'c6-preferencia-del-tren-1',
      'c6-despejar-la-via-ferrea-1',
      'c6-cruce-ferroviario-3',
    ],
  },
  {
    id: 13,
    title: 'Entrar y salir de la autopista',
    briefing:
      'Quien ya va por la autopista tiene la preferencia. Gana velocidad en la pista de aceleración y, al salir, frena recién en la pista de salida.',
    environment: 'rural',
    pieces: [
      addStreet(110, { lanes: SINGLE_LANE }),
      addMotorwayEntry(),
      addMotorway(120),
      addCheckpoint('c7-salir-autopista-3'),
      addMotorway(200),
      addMotorwayExit(),
      addFinish(70, SINGLE_LANE),
    ],
    quizQuestionIds: ['c7-entrar-autopista-1', 'c7-entrar-autopista-3', 'c7-ceguera-velocidad-1'],
  },
];
