import { gallery } from '../drawing/gallery';
import { scene } from '../drawing/scene';
import { codedSign, signGallery, uncodedSign } from '../drawing/sign-gallery';
import { path, place, type Pictures } from '../drawing/svg';
import { BLUE, inked, legend, line } from '../signs/ink';
import { arrow } from '../signs/pictograms/arrows';
import { ended, panel, square } from '../signs/shapes';

const BROWN = '#7a4a21';

const carriageways = path('M-36 42L-13-42h9L-6 42ZM36 42L13-42H4L6 42Z');

const motorway = square(
  BLUE,
  carriageways,
  inked(BLUE, line('M-40-6H40', 16)),
  line('M-40-6H40M-32-6V8M32-6V8', 7),
);

const U_TURN = 'M27 26V4a27 24 0 0 0-54 0v4h-10l17 24L-3 8h-10V4a13 11 0 0 1 26 0V26';

const turnaround = square(BLUE, carriageways, path(U_TURN, { stroke: BLUE, 'stroke-width': 3 }));

const sideExit = square(
  BLUE,
  place({ x: -10 }, carriageways),
  arrow({ x: 30, y: -14, turn: 35 }, 'L8 18', 10),
);

const board = (ground: string, ...lines: string[]) => panel(ground, 156, 96, legend(lines, 0, 28));
const closeUp = (face: string) => scene(place({ x: 160, y: 100, scale: 1.5 }, face));

export const pictures: Pictures = {
  'c6-senales-colores': gallery(
    uncodedSign(board(BLUE, 'Rancagua', 'Talca'), 'Autopistas\ny autovías'),
    codedSign('ID-1b', 'Otras vías'),
    uncodedSign(board(BROWN, 'Salto', 'del Laja'), 'Atractivos\nturísticos'),
  ),
  'c6-senales-guia': signGallery({
    'IP-1': 'Ruta\nalternativa',
    'IV-2': 'Número\ndel camino',
    'IV-3': 'Calle y\nnumeración',
    'ID-2': 'Balizas de\nacercamiento',
    'ID-1a': 'Salida\ninmediata',
  }),
  'c6-senales-lugares': signGallery({
    'IE-1a': 'Estacionamiento\npermitido',
    'IO-1': 'Plaza\nde peaje',
    'IO-3c': 'Parada mixta',
    'IO-5': 'Pista\nsolo buses',
    'IO-6': 'Control\nfotográfico',
    'IO-10a': 'Zona de espera\nde motos',
  }),
  'c6-senales-autopista': gallery(
    uncodedSign(sideExit, 'Salida lateral\nderecha'),
    uncodedSign(turnaround, 'Retorno\nen autopista'),
  ),
  'c6-senales-terminos': gallery(
    uncodedSign(motorway, 'Inicio de\nautopista'),
    codedSign('IO-7a', 'Inicio de\nciclobanda'),
    codedSign('IO-11a', 'Zona 30'),
    uncodedSign(ended(motorway), 'Fin de\nautopista'),
    codedSign('IO-7b', 'Fin de\nciclobanda'),
    codedSign('IO-11b', 'Fin de\nzona 30'),
  ),
  'c6-senales-retorno': closeUp(turnaround),
  'c6-senales-fin-autopista': closeUp(ended(motorway)),
  'c6-senales-obras': signGallery({
    'PT-1': 'Trabajos\nen la vía',
    'PTF-1b': 'Angostamiento\npor obras',
    'ITD-2': 'Proximidad\nde desvío',
    'ITD-1': 'Desvío',
    'ITD-3': 'Fin de desvío',
    'PT-2': 'Fin de trabajos',
  }),
  'c6-senales-faena': signGallery({
    'PT-1': 'Trabajos\nen la vía',
    'PT-3': 'Banderero',
    'PT-4': 'Tránsito de\nmaquinaria',
  }),
};
