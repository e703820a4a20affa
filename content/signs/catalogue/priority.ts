import type { Entry } from '../entry';
import { legend, roundLine } from '../ink';
import { redRing, stopOctagon, yieldTriangle } from '../shapes';

export const priority: Entry[] = [
  {
    code: 'RPI-1',
    name: 'Ceda el paso',
    meaning:
      'Los vehículos de la otra vía tienen la preferencia. Baja la velocidad y, si alguno viene tan cerca que hay riesgo, detente hasta que pase.',
    face: yieldTriangle,
  },
  {
    code: 'RPI-2',
    name: 'Pare',
    meaning:
      'Detente por completo, aunque no veas a nadie. Deja pasar a quienes van por la otra vía y sigue solo cuando no haya riesgo.',
    face: stopOctagon,
  },
  {
    code: 'RPI-3',
    name: 'Pare niños',
    meaning:
      'Se muestra para que crucen escolares. Detente por completo y no avances mientras siga a la vista o queden niños en la calzada.',
    face: redRing(legend(['PARE'], -22, 21), roundLine('M-33 0H33', 14), legend(['NIÑOS'], 23, 20)),
  },
];
