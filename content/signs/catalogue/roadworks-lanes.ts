import { place } from '../../drawing/svg';
import type { Entry } from '../entry';
import { ORANGE, line, mirrored } from '../ink';
import { arrow } from '../pictograms/arrows';
import { panel } from '../shapes';

const lanePlan = (...lanes: string[]) => panel(ORANGE, 88, 116, ...lanes);

const throughLane = arrow({ x: -16, y: -28, turn: 0 }, 'V46', 10);
const rightLaneEnds = throughLane + line('M18 46V28C18 10-16 12-16-10', 10);
const rightLaneBegins = throughLane + arrow({ x: 18, y: -28, turn: 0 }, 'V-14C18 6-16 4-16 26', 10);

const shiftedLane = arrow({ x: 0, y: -32, turn: 0 }, 'v6l14 16V10L0 26V47', 8);
const shiftedOncomingLane = arrow({ x: -20, y: 32, turn: 180 }, 'v-6l14-16V-10l-14-16V-47', 8);
const shiftedRightLane = place({ x: 8 }, shiftedLane);
const lanesShiftRight = place({ x: -20 }, shiftedLane) + shiftedRightLane;

export const roadworksLanes: Entry[] = [
  {
    code: 'ITP-1a',
    name: 'Fin pista derecha',
    meaning:
      'Más adelante la obra cierra la pista derecha. Si vas por ella, señaliza y cámbiate a la izquierda, cediendo el paso a quienes ya van por ahí.',
    face: lanePlan(rightLaneEnds),
  },
  {
    code: 'ITP-2a',
    name: 'Fin pista izquierda',
    meaning:
      'Más adelante la obra cierra la pista izquierda. Si vas por ella, señaliza y cámbiate a la derecha, cediendo el paso a quienes ya van por ahí.',
    face: lanePlan(mirrored(rightLaneEnds)),
  },
  {
    code: 'ITP-3a',
    name: 'Generación pista derecha',
    meaning:
      'En la zona de obras se abre una pista más a la derecha. Si quieres tomarla, mira y señaliza antes.',
    face: lanePlan(rightLaneBegins),
  },
  {
    code: 'ITP-4a',
    name: 'Generación pista izquierda',
    meaning:
      'En la zona de obras se abre una pista más a la izquierda. Si quieres tomarla, mira y señaliza antes.',
    face: lanePlan(mirrored(rightLaneBegins)),
  },
  {
    code: 'ITP-5a',
    name: 'Cambio de alineamiento lado derecho',
    meaning:
      'Las pistas se corren hacia la derecha para rodear la obra. Baja la velocidad y sigue el trazado sin salir de la tuya.',
    face: lanePlan(lanesShiftRight),
  },
  {
    code: 'ITP-6a',
    name: 'Cambio de alineamiento lado izquierdo',
    meaning:
      'Las pistas se corren hacia la izquierda para rodear la obra. Baja la velocidad y sigue el trazado sin salir de la tuya.',
    face: lanePlan(mirrored(lanesShiftRight)),
  },
  {
    code: 'ITP-7a',
    name: 'Cambio de alineamiento calzada bidireccional',
    meaning:
      'Los dos sentidos del tránsito se corren para rodear la obra. Anda despacio y conserva tu derecha, porque vienen vehículos de frente.',
    face: lanePlan(shiftedOncomingLane, shiftedRightLane),
  },
];
