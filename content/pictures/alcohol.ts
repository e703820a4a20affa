import { chartTitle } from '../drawing/charts';
import { palette } from '../drawing/palette';
import { plot, plotsToCompare } from '../drawing/plots';
import { callout, label, scene } from '../drawing/scene';
import { circle, path, place, rect, stroke, type Pictures } from '../drawing/svg';

const threshold = (level: string, x: number) =>
  stroke(`M${x} 62V146`, palette.ink, 2) + label(level, x, 168, { size: 18 });

const breathalyser = (driver: string, reading: string, x: number) =>
  place(
    { x, y: 40 },
    rect(-8, -22, 16, 26, { rx: 3, fill: palette.silver }),
    rect(-42, 0, 84, 116, { rx: 14, fill: palette.ink }),
    rect(-33, 12, 66, 56, { rx: 6, fill: palette.glass }),
    label(reading, 0, 42, { size: 25 }),
    label('g/l', 0, 59, { bold: false }),
    circle(0, 92, 11, { fill: palette.muted }),
    label(driver, 0, 141, { size: 16 }),
  );

export const pictures: Pictures = {
  'c4-curva-alcoholemia': scene(
    chartTitle('Alcohol en la sangre'),
    place({ x: 24, y: 170 }, plot('M0 0C10-50 16-96 34-96q8 0 24 6L268 0', 278, 126)),
    callout('Máximo: 1 hora después', [184, 54], [58, 74]),
    label('Baja entre 0,10 y\n0,15 g/l por hora', 304, 102, { anchor: 'end' }),
    label('Bebes', 24, 188, { anchor: 'start', bold: false }),
    label('Muchas horas después', 302, 188, { anchor: 'end', bold: false }),
  ),
  'c4-tres-curvas': scene(
    chartTitle('Alcohol en la sangre'),
    plotsToCompare(
      {
        A: 'M0 0L64-72q7-7 8 2L80 0',
        B: 'M0 0L8-70q1-9 8-2L80 0',
        C: 'M0 0L35-70q5-10 10 0L80 0',
      },
      'Horas',
    ),
  ),
  'c4-tramos-alcohol': scene(
    chartTitle('Gramos de alcohol por litro de sangre'),
    rect(16, 70, 68, 64, { fill: palette.faint }),
    rect(84, 70, 108, 64, { fill: palette.amber }),
    path('M192 70h98l20 32l-20 32h-98z', { fill: palette.red }),
    label('Ya te\nafecta', 50, 98, { size: 14, bold: false }),
    label('Bajo la\ninfluencia', 138, 98, { size: 15 }),
    label('Estado de\nebriedad', 245, 98, { size: 15, colour: palette.white }),
    threshold('0', 16),
    threshold('0,31', 84),
    threshold('0,8', 192),
  ),
  'c4-tres-alcotest': scene(
    breathalyser('Ana', '0,62', 58),
    breathalyser('Luis', '0,85', 160),
    breathalyser('Rosa', '1,20', 262),
  ),
};
