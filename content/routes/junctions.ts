import type { RouteSource } from './assemble';
import { addZebraCrossing } from './pieces/crossings';
import { addStopJunction, addTrafficLight, addTurn, addYieldJunction } from './pieces/junctions';
import { addRoundabout } from './pieces/roundabout';
import { addCheckpoint, addCurve, addFinish, addStreet } from './pieces/streets';
import { addOncomingTraffic } from './pieces/traffic';

const LEFT_TURN_TEXT = 'Señaliza, cede el paso y vira a la izquierda';

export const junctionRoutes: RouteSource[] = [
  {
    id: 3,
    title: 'Señal PARE',
    briefing:
      'Ante un PARE, detente por completo justo antes de la línea, aunque no venga nadie. Sigue solo cuando el cruce esté libre.',
    pieces: [
      addStreet(60),
      addStopJunction({ from: 'left', count: 3 }),
      addStreet(40),
      addCheckpoint('c6-cruce-con-pare-1'),
      addOncomingTraffic([100]),
      addCurve('right'),
      addStopJunction(),
      addStreet(30),
      addStopJunction({ from: 'right', count: 3 }),
      addFinish(70),
    ],
    quizQuestionIds: ['c6-cruce-con-pare-3', 'c6-senal-proximidad-1', 'c6-cruce-con-pare-2'],
  },
  {
    id: 4,
    title: 'Ceda el paso',
    briefing:
      'Acércate despacio y mira a ambos lados. Si viene alguien, espera antes de la línea. Si no, puedes seguir sin detenerte.',
    pieces: [
      addStreet(60),
      addYieldJunction({ from: 'right', count: 3 }),
      addOncomingTraffic([110]),
      addCurve('left'),
      addYieldJunction(),
      addStreet(40),
      addCheckpoint('c6-ceder-el-paso-1'),
      addCurve('right'),
      addYieldJunction({ from: 'left', count: 4 }),
      addFinish(90),
    ],
    quizQuestionIds: ['c6-ceder-el-paso-2', 'c6-preferencia-derecha-3', 'c6-ceder-el-paso-3'],
  },
  {
    id: 5,
    title: 'Semáforos',
    briefing:
      'Con luz roja, espera antes de la línea. La amarilla también te pide detenerte, salvo que ya no alcances a frenar con seguridad.',
    pieces: [
      addStreet(60),
      addTrafficLight([{ color: 'red', durationMs: 11_000 }]),
      addOncomingTraffic([110, 140]),
      addStreet(40),
      addTrafficLight([]),
      addStreet(40),
      addCheckpoint('c6-luz-amarilla-2'),
      addCurve('left'),
      addTrafficLight([
        { color: 'green', durationMs: 500 },
        { color: 'amber', durationMs: 3000 },
        { color: 'red', durationMs: 8000 },
      ]),
      addFinish(100),
    ],
    quizQuestionIds: ['c6-luz-amarilla-1', 'c6-verde-espacio-2', 'c6-semaforo-intermitente-1'],
  },
  {
    id: 6,
    title: 'Viraje a la derecha',
    briefing:
      'Señaliza al menos 30 m antes, baja a unos 20 km/h y mantén el volante a la derecha. Al virar, los peatones tienen la preferencia.',
    pieces: [
      addStreet(70),
      addTurn('right'),
      addOncomingTraffic([110]),
      addStreet(50),
      addCheckpoint('c6-anticipacion-viraje-1'),
      addCurve('left'),
      addTurn('right', { text: 'Señaliza y vira despacio: hay un paso de cebra' }),
      addZebraCrossing([{ from: 'left', speedKmh: 3 }], 6),
      addCurve('left'),
      addTurn('right'),
      addFinish(70),
    ],
    quizQuestionIds: [
      'c6-viraje-derecha-1',
      'c6-virar-sin-preferencia-2',
      'c5-ciclista-en-cruce-1',
    ],
  },
  {
    id: 7,
    title: 'Viraje a la izquierda',
    briefing:
      'Quien viene de frente pasa primero. Señaliza 30 m antes, espera a la entrada del cruce y vira cuando la pista contraria esté libre.',
    pieces: [
      addStreet(70),
      addTurn('left', { oncomingCount: 3, text: LEFT_TURN_TEXT }),
      addStreet(60),
      addCheckpoint('c6-espera-para-virar-1'),
      addOncomingTraffic([100], 'truck'),
      addCurve('right'),
      addStreet(50),
      addTurn('left', { oncomingCount: 5, text: LEFT_TURN_TEXT }),
      addFinish(130),
    ],
    quizQuestionIds: [
      'c6-viraje-izquierda-2',
      'c6-virar-sin-preferencia-1',
      'c6-virar-sin-visibilidad-2',
    ],
  },
  {
    id: 10,
    title: 'Rotondas',
    briefing:
      'Cede el paso a quienes ya van por la rotonda. Dentro, mantén el volante a la izquierda, y señaliza a la derecha antes de tu salida.',
    pieces: [
      addStreet(60),
      addRoundabout('second', 4),
      addCheckpoint('c6-salir-de-rotonda-1'),
      addOncomingTraffic([100]),
      addStreet(70),
      addRoundabout('third', 5),
      addFinish(50),
    ],
    quizQuestionIds: ['c6-entrar-a-rotonda-1', 'c6-salir-de-rotonda-3', 'c6-entrar-a-rotonda-3'],
  },
];
