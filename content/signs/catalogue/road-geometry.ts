import { place } from '../../drawing/svg';
import type { Entry } from '../entry';
import { YELLOW, mirrored } from '../ink';
import { arrow, shortArrow } from '../pictograms/arrows';
import { dip, downhill, hump, humps, uphill } from '../pictograms/roads';
import { car, truck } from '../pictograms/vehicles';
import { diamondOverPlate, yellowDiamond } from '../shapes';

const bend = arrow({ x: 6, y: -15, turn: 58 }, 'Q-14-4-14 16V28');
const sharpBend = arrow({ x: 12, y: -10, turn: 90 }, 'H-8q-9 0-9 9V26');
const windingRoad = arrow(
  { x: 0, y: -24, turn: 0 },
  'v3C0-14-12-15-12-6-12 5 11 1 11 13 11 23-3 19-3 30v7',
  10,
);
const reverseBend = arrow({ x: 8, y: -16, turn: 5 }, 'C8 8-13 0-13 21v8');
const sharpReverseBend = arrow({ x: 7, y: -16, turn: 0 }, 'V-2q0 5-5 5H-10q-5 0-5 5V28');
const hairpin = arrow({ x: 16, y: 2, turn: 180 }, 'V-5a16 16 0 0 0-33 0V26');

const carOnSlope = place({ y: -9, scale: 0.7 }, car);
const truckOnSlope = place({ y: -14, scale: 0.66 }, truck);

export const roadGeometry: Entry[] = [
  {
    code: 'PG-1a',
    name: 'Curva a la derecha',
    meaning:
      'Viene una curva hacia la derecha. Ajusta la velocidad antes de entrar y no adelantes.',
    face: yellowDiamond(bend),
  },
  {
    code: 'PG-1b',
    name: 'Curva a la izquierda',
    meaning:
      'Viene una curva hacia la izquierda. Ajusta la velocidad antes de entrar y no invadas la pista contraria.',
    face: yellowDiamond(mirrored(bend)),
  },
  {
    code: 'PG-2a',
    name: 'Curva cerrada a la derecha',
    meaning:
      'El camino dobla con fuerza a la derecha. Frena mientras aún vas en línea recta, para no abrirte hacia la otra pista.',
    face: yellowDiamond(sharpBend),
  },
  {
    code: 'PG-2b',
    name: 'Curva cerrada a la izquierda',
    meaning:
      'El camino dobla con fuerza a la izquierda. Frena mientras aún vas en línea recta y no cortes la curva.',
    face: yellowDiamond(mirrored(sharpBend)),
  },
  {
    code: 'PG-3a',
    name: 'Zona de curvas a la derecha',
    meaning:
      'Vienen varias curvas seguidas, y la primera es a la derecha. Lleva una velocidad baja y pareja, sin adelantar.',
    face: yellowDiamond(windingRoad),
  },
  {
    code: 'PG-3b',
    name: 'Zona de curvas a la izquierda',
    meaning:
      'Vienen varias curvas seguidas, y la primera es a la izquierda. Lleva una velocidad baja y pareja, sin adelantar.',
    face: yellowDiamond(mirrored(windingRoad)),
  },
  {
    code: 'PG-4a',
    name: 'Curva y contracurva a la derecha',
    meaning:
      'Hay una curva a la derecha y enseguida otra a la izquierda. Reduce antes de la primera y no aceleres entre ambas.',
    face: yellowDiamond(reverseBend),
  },
  {
    code: 'PG-4b',
    name: 'Curva y contracurva a la izquierda',
    meaning:
      'Hay una curva a la izquierda y enseguida otra a la derecha. Reduce antes de la primera y no aceleres entre ambas.',
    face: yellowDiamond(mirrored(reverseBend)),
  },
  {
    code: 'PG-5a',
    name: 'Curva y contracurva cerrada a la derecha',
    meaning:
      'Vienen dos curvas cerradas: primero a la derecha y luego a la izquierda. Baja bastante la velocidad antes de llegar.',
    face: yellowDiamond(sharpReverseBend),
  },
  {
    code: 'PG-5b',
    name: 'Curva y contracurva cerrada a la izquierda',
    meaning:
      'Vienen dos curvas cerradas: primero a la izquierda y luego a la derecha. Baja bastante la velocidad antes de llegar.',
    face: yellowDiamond(mirrored(sharpReverseBend)),
  },
  {
    code: 'PG-6a',
    name: 'Curva muy cerrada a la derecha',
    meaning:
      'El camino gira a la derecha hasta casi devolverse. Entra muy despacio, en una marcha baja y sin salir de tu pista.',
    face: yellowDiamond(hairpin),
  },
  {
    code: 'PG-6b',
    name: 'Curva muy cerrada a la izquierda',
    meaning:
      'El camino gira a la izquierda hasta casi devolverse. Entra muy despacio, en una marcha baja y sin salir de tu pista.',
    face: yellowDiamond(mirrored(hairpin)),
  },
  {
    code: 'PG-7a',
    name: 'Pendiente fuerte de bajada',
    meaning:
      'Se acerca una bajada pronunciada. Pon una marcha baja para que el motor retenga el auto y los frenos no se recalienten.',
    face: yellowDiamond(downhill(carOnSlope)),
  },
  {
    code: 'PG-7b',
    name: 'Pendiente fuerte de bajada, con camión',
    meaning:
      'Se acerca una bajada pronunciada, exigente sobre todo para los vehículos pesados. Frena con el motor y guarda distancia de los camiones.',
    face: yellowDiamond(downhill(truckOnSlope)),
  },
  {
    code: 'PG-7c',
    name: 'Pendiente fuerte de subida',
    meaning:
      'Se acerca una subida pronunciada. Baja de marcha antes de que el motor pierda fuerza y no adelantes cerca de la cima.',
    face: yellowDiamond(uphill(carOnSlope)),
  },
  {
    code: 'PG-7d',
    name: 'Pendiente fuerte de subida, con camión',
    meaning:
      'Se acerca una subida pronunciada, donde los vehículos pesados van muy lento. Guarda distancia y no los adelantes sin visibilidad.',
    face: yellowDiamond(uphill(truckOnSlope)),
  },
  {
    code: 'PG-8a',
    name: 'Resalto',
    meaning:
      'Más adelante hay un resalto o lomo de toro. Reduce la velocidad con tiempo para pasarlo suavemente.',
    face: yellowDiamond(hump),
  },
  {
    code: 'PG-8b',
    name: 'Ubicación resalto',
    meaning: 'La flecha marca el punto exacto donde está el lomo de toro. Crúzalo despacio.',
    face: yellowDiamond(
      place({ y: -4 }, hump),
      place({ y: 24, turn: 180, scale: 0.9 }, shortArrow),
    ),
  },
  {
    code: 'PG-9',
    name: 'Resaltos sucesivos',
    meaning:
      'Hay varios lomos de toro en la distancia que indica la placa. Mantén una velocidad baja, sin acelerar entre uno y otro.',
    face: diamondOverPlate(YELLOW, humps, 'PRÓXIMOS', '300 m'),
  },
  {
    code: 'PG-10',
    name: 'Badén',
    meaning:
      'La calzada tiene una depresión brusca, donde puede correr o juntarse agua. Frena antes de llegar y crúzala despacio.',
    face: yellowDiamond(dip),
  },
];
