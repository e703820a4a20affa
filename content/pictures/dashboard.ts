import { gallery, lineUp, type Exhibit } from '../drawing/gallery';
import { dial, gauge } from '../drawing/gauges';
import { palette } from '../drawing/palette';
import { callout, label, scene, type Placement } from '../drawing/scene';
import { rect, type Pictures } from '../drawing/svg';
import { telltale, type Telltale } from '../drawing/telltales';

const closeUp = (name: Telltale) => scene(telltale(name, { x: 160, y: 100, scale: 2.1 }));
const choice = (name: Telltale) => telltale(name, { y: 8, scale: 1.3 });
const coloured = (name: Telltale, colour: string) => choice(name) + label(colour, 0, -50);
const named = (name: Telltale, words: string): Exhibit => [telltale(name, {}), words];

const tachometer = (at: Placement) =>
  dial({ ...at, marks: [0, 1, 2, 3, 4, 5, 6, 7, 8], reading: 3, unit: 'x1000' });

const thermometer = (level: number, at: Placement) =>
  gauge({ ...at, ends: ['C', 'H'], level, danger: 'right' });

export const pictures: Pictures = {
  'c2-tablero': scene(
    rect(2, 36, 316, 128, { rx: 44, fill: palette.ink }),
    tachometer({ x: 63, y: 100 }),
    dial({ x: 257, y: 100, marks: [0, 40, 80, 120, 160], reading: 50, unit: 'km/h' }),
    rect(124, 50, 72, 22, { rx: 4, fill: palette.faint }),
    label('48.210 km', 160, 65.5, { size: 12 }),
    gauge({ x: 160, y: 110, ends: ['E', 'F'], level: 0.75, danger: 'left' }),
    thermometer(0.5, { x: 160, y: 152 }),
    callout('Tacómetro', [56, 16], [56, 44]),
    callout('Odómetro', [160, 16], [160, 48]),
    callout('Velocímetro', [264, 16], [264, 44]),
    callout('Combustible', [84, 184], [130, 119]),
    callout('Temperatura', [236, 184], [196, 157]),
  ),
  'c2-tacometro': scene(tachometer({ x: 160, y: 100, scale: 1.6 })),
  'c2-temperatura-alta': scene(
    rect(30, 24, 260, 152, { rx: 28, fill: palette.night }),
    thermometer(0.94, { x: 160, y: 138, scale: 3 }),
  ),

  'c2-testigo-aceite': closeUp('oil'),
  'c2-testigo-bateria': closeUp('battery'),
  'c2-testigo-abs': closeUp('abs'),
  'c2-testigo-freno-de-mano': closeUp('handbrake'),
  'c2-testigo-pastillas': closeUp('brakePads'),
  'c2-testigo-neumaticos': closeUp('tyrePressure'),
  'c2-testigo-luces-altas': closeUp('highBeam'),
  'c2-testigo-averia-luces': closeUp('blownBulb'),
  'c2-testigo-airbag': closeUp('airbag'),

  'c2-tres-testigos': lineUp(
    coloured('blownBulb', 'Amarillo'),
    coloured('lowBeam', 'Verde'),
    coloured('battery', 'Rojo'),
  ),
  'c2-testigos-exclamacion': lineUp(
    choice('tyrePressure'),
    choice('handbrake'),
    choice('blownBulb'),
  ),
  'c2-testigos-focos': lineUp(choice('fogLights'), choice('sidelights'), choice('lowBeam')),

  'c2-colores-testigos': gallery(
    named('oil', 'Rojo:\natiéndelo ya'),
    named('abs', 'Amarillo:\nrevísalo'),
    named('lowBeam', 'Verde:\nestá encendido'),
  ),
  'c2-testigos-frenos': gallery(
    named('handbrake', 'Freno\nde mano'),
    named('brakePads', 'Pastillas\ngastadas'),
    named('abs', 'Falla\ndel ABS'),
  ),
  'c2-testigos-luces': gallery(
    named('lowBeam', 'Bajas'),
    named('highBeam', 'Altas'),
    named('fogLights', 'Neblineros'),
    named('sidelights', 'De posición'),
    named('blownBulb', 'Avería\nde luces'),
    named('hazardLights', 'Advertencia\nde peligro'),
  ),
};
