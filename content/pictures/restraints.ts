import { arrow } from '../drawing/arrows';
import { lineUp } from '../drawing/gallery';
import { belted, headRestraint, seated } from '../drawing/occupants';
import { palette } from '../drawing/palette';
import { callout, label, scene, verdict } from '../drawing/scene';
import { rect, stroke, type Pictures } from '../drawing/svg';

export const pictures: Pictures = {
  'c2-cinturon-correcto': scene(
    belted({ x: 84, y: 100, scale: 1.25 }),
    callout('Sobre la clavícula', [234, 50], [106, 66]),
    callout('Por el centro del pecho', [234, 100], [88, 94]),
    callout('Sobre las caderas', [234, 150], [110, 150]),
  ),
  'c2-tres-cinturones': lineUp(
    belted({ chest: 'shoulder' }),
    belted({ chest: 'neck' }),
    belted({}),
  ),
  'c2-cinturon-pasajero': scene(belted({ x: 160, y: 100, scale: 1.25, lap: 'belly' })),
  'c2-efecto-submarino': scene(
    seated('upright', { x: 60, y: 112 }),
    seated('sliding', { x: 226, y: 112 }),
    arrow(
      [
        [246, 72],
        [290, 82],
      ],
      { colour: palette.red },
    ),
    verdict('right', 116, 32),
    verdict('wrong', 286, 32),
    label('El cinturón\nsujeta la cadera', 76, 172),
    label('El cuerpo resbala\npor debajo', 240, 172),
  ),
  'c2-apoya-cabezas-correcto': scene(
    rect(36, 24, 276, 39, { fill: palette.grass }),
    headRestraint({ x: 122, y: 102, scale: 1.5 }),
    stroke('M36 24H312M36 63H312', palette.green, 1.2, { 'stroke-dasharray': '4 4' }),
    label('El borde superior,\nen esta franja', 252, 40, { size: 12 }),
    callout('4 cm o menos', [107, 12], [107, 66]),
  ),
  'c2-tres-apoya-cabezas': lineUp(
    headRestraint({ x: -6, scale: 0.85 }),
    headRestraint({ x: -12, scale: 0.85, drop: 36, gap: -5 }),
    headRestraint({ x: 4, scale: 0.85, gap: 28 }),
  ),
};
