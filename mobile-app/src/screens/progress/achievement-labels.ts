import type { AchievementCode } from '@pista-b/core/progress';
import type { IconName } from '../../components/ui';

interface AchievementLabel {
  icon: IconName;
  title: string;
  requirement: string;
}

export const ACHIEVEMENT_LABELS: Record<AchievementCode, AchievementLabel> = {
  'first-session': { icon: 'key-outline', title: 'En marcha', requirement: 'Completa una sesión' },
  'first-mastery': { icon: 'bulb-outline', title: 'Clarísimo', requirement: 'Domina un concepto' },
  'first-chapter': {
    icon: 'book-outline',
    title: 'Capítulo listo',
    requirement: 'Domina un capítulo',
  },
  'half-course': {
    icon: 'trail-sign-outline',
    title: 'Medio camino',
    requirement: 'Domina la mitad del curso',
  },
  'whole-course': {
    icon: 'library-outline',
    title: 'De pe a pa',
    requirement: 'Domina todo el curso',
  },
  'fifty-sessions': {
    icon: 'speedometer-outline',
    title: 'Kilometraje',
    requirement: 'Completa 50 sesiones',
  },
  'streak-3': {
    icon: 'flame-outline',
    title: 'Tres al hilo',
    requirement: 'Estudia 3 días seguidos',
  },
  'streak-7': {
    icon: 'calendar-outline',
    title: 'Una semana',
    requirement: 'Estudia 7 días seguidos',
  },
  'streak-30': {
    icon: 'bonfire-outline',
    title: 'Un mes',
    requirement: 'Estudia 30 días seguidos',
  },
  'first-route': { icon: 'car-outline', title: 'Al volante', requirement: 'Aprueba una ruta' },
  'all-routes': {
    icon: 'map-outline',
    title: 'Todo el mapa',
    requirement: 'Aprueba todas las rutas',
  },
  'practical-exam': {
    icon: 'flag-outline',
    title: 'En la meta',
    requirement: 'Aprueba el examen práctico',
  },
  'all-psycho-tests': {
    icon: 'pulse-outline',
    title: 'Reflejos',
    requirement: 'Haz los tres tests psicométricos',
  },
  'first-mock': { icon: 'clipboard-outline', title: 'Luz verde', requirement: 'Aprueba un ensayo' },
  'perfect-exam': {
    icon: 'star-outline',
    title: 'Impecable',
    requirement: 'Rinde un ensayo sin errores',
  },
  'final-exam': {
    icon: 'trophy-outline',
    title: 'Lo lograste',
    requirement: 'Aprueba el Examen Final',
  },
};
