import { carabinero, carabineroFromAbove } from '../drawing/carabinero';
import { arriving, otherCar } from '../drawing/junctions';
import { glow, greenArrow, housing, trafficLight } from '../drawing/lights';
import { palette } from '../drawing/palette';
import { crossroads, laneX, stopLine, straightRoad } from '../drawing/roads';
import { backdrop, dimension, heading, label, scene, you } from '../drawing/scene';
import { path, place, rect, stroke, type Pictures } from '../drawing/svg';
import { car } from '../drawing/vehicles';

type Lamps = Parameters<typeof trafficLight>[0];

const skyline = path('M0 124V52h38v22h34V62h30v62z', { fill: palette.faint });

const junctionAhead = [
  backdrop(palette.sky),
  skyline + place({ x: 320, mirror: true }, skyline),
  rect(0, 124, 320, 76, { fill: palette.pavement }),
  path('M132 124h56l22 16h110v26h-74l46 34H28l46-34H0v-26h110z', { fill: palette.asphalt }),
].join('');

const onPole = (x: number, lamps: Lamps) =>
  stroke(`M${x} 100V182`, palette.ink, 5) + trafficLight({ x, y: 62, scale: 1.6, ...lamps });

const closeUp = (lamps: Lamps) =>
  scene(
    backdrop(palette.sky),
    rect(154, 160, 12, 40, { fill: palette.muted }),
    trafficLight({ x: 160, y: 94, scale: 2.9, ...lamps }),
  );

const meaning = (x: number, seen: string, order: string) =>
  label(seen, x, 173, { bold: false, size: 12 }) + label(order, x, 190, { size: 14 });

const waitingOnGreen = [
  crossroads(),
  stopLine({ x: 114, y: 118, turn: 90 }),
  arriving('Tú', 'west'),
  trafficLight({ x: 116, y: 170, lit: 'green', scale: 0.9 }),
].join('');

const lastInQueue = (x: number) => otherCar({ x, braking: true });

const lanePanel = (lane: number, symbol: string) =>
  place({ x: laneX(lane, 3), y: 44 }, housing(32, 32), symbol);

const laneOpen = greenArrow({ turn: heading.south, scale: 1.9 });

export const pictures: Pictures = {
  'c6-carabinero-senales': scene(
    carabinero('front', { x: 56, y: 154 }),
    carabinero('armRaised', { x: 164, y: 154 }),
    carabinero('side', { x: 264, y: 154 }),
    meaning(56, 'Frente o espalda', 'Detente'),
    meaning(164, 'Brazo en alto', 'Atención'),
    meaning(264, 'De costado', 'Avanza'),
  ),
  'c6-carabinero-costado-roja': scene(
    junctionAhead,
    onPole(284, { lit: 'red' }),
    carabinero('side', { x: 160, y: 172, scale: 1.1 }),
  ),
  'c6-carabinero-espalda': scene(junctionAhead, carabinero('back', { x: 160, y: 172, scale: 1.1 })),
  'c6-carabinero-brazo': scene(
    junctionAhead,
    carabinero('armRaised', { x: 160, y: 172, scale: 1.1 }),
  ),
  'c6-carabinero-cruce': scene(
    crossroads(),
    arriving('A', 'west'),
    arriving('B', 'south'),
    arriving('C', 'east'),
    carabineroFromAbove({ x: 160, y: 100, turn: heading.west, scale: 1.2 }),
  ),
  'c6-diez-metros': scene(
    waitingOnGreen,
    lastInQueue(318),
    dimension([198, 118], [293, 118], '10 m', { colour: palette.white }),
  ),
  'c6-verde-sin-espacio': scene(
    waitingOnGreen,
    lastInQueue(280),
    lastInQueue(330),
    dimension([198, 118], [255, 118], '6 m', { colour: palette.white }),
  ),
  'c6-roja-fija': closeUp({ lit: 'red' }),
  'c6-roja-flecha': closeUp({ lit: 'red', arrow: 'right' }),
  'c6-flecha-verde': closeUp({ arrow: 'ahead' }),
  'c6-roja-intermitente': closeUp({ lit: 'red', flashing: true }),
  'c6-amarilla-intermitente': closeUp({ lit: 'amber', flashing: true }),
  'c6-intermitentes': scene(
    trafficLight({ x: 84, y: 84, scale: 2.4, lit: 'red', flashing: true }),
    trafficLight({ x: 236, y: 84, scale: 2.4, lit: 'amber', flashing: true }),
    meaning(84, 'Roja intermitente', 'Cede el paso'),
    meaning(236, 'Amarilla intermitente', 'Peligro: ve lento'),
  ),
  'c6-pista-cerrada': scene(
    straightRoad({ lanes: 3, vertical: true, setting: 'rural' }),
    stroke('M88 44H232', palette.ink, 5),
    lanePanel(0, laneOpen),
    lanePanel(1, laneOpen),
    lanePanel(2, stroke('M-8-8L8 8M8-8L-8 8', glow.red, 4)),
    car({ x: laneX(2, 3), y: 166 }),
    you(236, 166),
  ),
};
