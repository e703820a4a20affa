import type { Control } from '@pista-b/core/driving';
import type { IconName } from '../../../components/ui';

interface ControlLabel {
  icon: IconName;
  caption: string;
  accessibleName: string;
  /** Shown while the control is the suggested one. */
  hint: string;
}

export const CONTROL_LABELS: Record<Control, ControlLabel> = {
  indicatorLeft: {
    icon: 'caret-back',
    caption: 'Señalizar',
    accessibleName: 'Señalizar a la izquierda',
    hint: 'Toca Señalizar, a la izquierda',
  },
  indicatorRight: {
    icon: 'caret-forward',
    caption: 'Señalizar',
    accessibleName: 'Señalizar a la derecha',
    hint: 'Toca Señalizar, a la derecha',
  },
  laneLeft: {
    icon: 'arrow-back-outline',
    caption: 'Pista',
    accessibleName: 'Pista izquierda',
    hint: 'Toca Pista, a la izquierda',
  },
  laneRight: {
    icon: 'arrow-forward-outline',
    caption: 'Pista',
    accessibleName: 'Pista derecha',
    hint: 'Toca Pista, a la derecha',
  },
  steerLeft: {
    icon: 'arrow-undo-outline',
    caption: 'Volante',
    accessibleName: 'Volante a la izquierda',
    hint: 'Mantén Volante a la izquierda',
  },
  steerRight: {
    icon: 'arrow-redo-outline',
    caption: 'Volante',
    accessibleName: 'Volante a la derecha',
    hint: 'Mantén Volante a la derecha',
  },
  brake: {
    icon: 'hand-left-outline',
    caption: 'Frenar',
    accessibleName: 'Frenar',
    hint: 'Toca Frenar: se vira a unos 20 km/h',
  },
  accelerate: {
    icon: 'chevron-up-outline',
    caption: 'Acelerar',
    accessibleName: 'Acelerar',
    hint: 'Mantén Acelerar y suelta a 30 km/h',
  },
};
