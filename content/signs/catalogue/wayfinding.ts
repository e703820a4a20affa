import { path, place, rect, text } from '../../drawing/svg';
import type { Entry } from '../entry';
import { BLACK, BLUE, GREEN, RED, WHITE, YELLOW, inked, legend, line, mirrored } from '../ink';
import { arrow, rightTurn, shortArrow } from '../pictograms/arrows';
import { bicycle, boldBicycle } from '../pictograms/vehicles';
import { arrowBoard, panel, shield, slashedRing, square } from '../shapes';

const wayRoundTheBlock =
  line('M-26-52V24M20-52V24M-46-24H46M-46 6H46', 12) +
  rect(-42, 30, 84, 19) +
  inked(
    BLACK,
    arrow({ x: -36, y: -24, turn: -90 }, 'H14q6 0 6 6V0q0 6-6 6H-20q-6 0-6 6V24', 4),
    legend(['A Av. Matta'], 39.5, 14),
  ) +
  place({ x: -26, y: -41, scale: 0.19 }, mirrored(slashedRing(rightTurn)));

/** A post with one bar for each 100 m left to the exit. */
function countdownPost(bars: number): string {
  const diagonals = Array.from(
    { length: bars },
    (_, bar) => `M-16 ${7 + bar * 13}l32-18v7l-32 18Z`,
  );
  return panel(BLUE, 38, 98, legend([`${bars}00`, 'm'], -27, 14), path(diagonals.join('')));
}

const americas = path(
  'M-30-17H2l-4 7-6 3 1 6-4-4-6 2 2 6 8 5 8-2 9 6 10 4-3 9-7 5-6 8-2 8-4-4 1-20-6-7 1-5-12-6-7-10Z',
  { fill: YELLOW },
);

export const wayfinding: Entry[] = [
  {
    code: 'IP-1',
    name: 'Ruta alternativa',
    meaning:
      'Muestra cómo llegar a una calle hacia la que no se puede virar directamente. Sigue el recorrido de la flecha alrededor de la manzana.',
    face: panel(GREEN, 102, 116, wayRoundTheBlock),
  },
  {
    code: 'ID-1a',
    name: 'Salida inmediata',
    meaning:
      'Marca el punto donde comienza la salida de la autopista y da su número. Si es la tuya, señaliza y toma la pista de desaceleración.',
    face: square(
      BLUE,
      legend(['Salida', '17'], -15, 27),
      place({ y: 32, turn: 135, scale: 0.9 }, shortArrow),
    ),
  },
  {
    code: 'ID-1b',
    name: 'Salida inmediata, con destino',
    meaning:
      'La punta del letrero indica por dónde salir hacia el destino y la ruta que nombra. Señaliza y reduce antes de virar.',
    face: arrowBoard(GREEN, place({ x: -5 }, legend(['Valparaíso', 'Ruta 68'], 0, 15))),
  },
  {
    code: 'ID-2',
    name: 'Balizas de acercamiento',
    meaning:
      'Avisan que faltan 300, 200 y 100 m para la salida de la autopista, con una barra por cada 100 m. Si vas a salir, ubícate a la derecha y señaliza.',
    face: [3, 2, 1].map((bars) => place({ x: (2 - bars) * 39.5 }, countdownPost(bars))).join(''),
  },
  {
    code: 'ID-3',
    name: 'Dirección ciclorruta',
    meaning:
      'Orienta a los ciclistas hacia un destino por una ruta pensada para ellos. Si vas en auto, cuenta con bicicletas en esa dirección.',
    face: panel(
      GREEN,
      118,
      42,
      place({ x: -37, scale: 0.38 }, boldBicycle),
      place({ x: 4 }, legend(['Centro'], 0, 16)),
      place({ x: 41, turn: 90, scale: 0.62 }, shortArrow),
    ),
  },
  {
    code: 'IV-1',
    name: 'Escudo Vía Panam',
    meaning:
      'Identifica un camino que es parte de la carretera Panamericana. Úsalo para confirmar que sigues en ella.',
    face: shield(
      WHITE,
      americas,
      legend(['CHILE'], -34, 19),
      line('M-44-22H44', 2),
      legend(['VÍA', 'PANAM'], 8, 22),
    ),
  },
  {
    code: 'IV-2',
    name: 'Escudo numeración de caminos',
    meaning:
      'Da el número de la ruta y la región por la que pasa. Compáralo con tu recorrido para saber si vas bien.',
    face: shield(BLUE, legend(['V REGIÓN'], -31, 17), line('M-44-18H44', 2), text('68', 0, 29, 50)),
  },
  {
    code: 'IV-3',
    name: 'Nombre y numeración de calle',
    meaning:
      'Dice cómo se llama la calle y qué números tiene esa cuadra. Úsala para ubicar una dirección sin frenar de golpe.',
    face: panel(
      BLACK,
      116,
      66,
      legend(['AV. GABRIELA', 'MISTRAL'], -9, 15),
      text('200', -36, 24, 14),
      text('298', 36, 24, 14),
    ),
  },
  {
    code: 'IV-4',
    name: 'Nombre o código de ciclorruta',
    meaning:
      'Identifica una ruta para bicicletas por su nombre o su número. Si pedaleas, síguelo para no salirte del recorrido.',
    face: square(
      GREEN,
      place({ y: -20, scale: 0.95 }, bicycle),
      rect(-22, 10, 44, 32, { rx: 3, fill: RED, 'stroke-width': 2 }),
      text('4', 0, 35, 26),
    ),
  },
];
