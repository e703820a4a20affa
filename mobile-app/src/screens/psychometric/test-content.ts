import type { PsychoTest } from '@pista-b/core/records';
import type { IconName } from '../../components/ui';

interface TestContent {
  icon: IconName;
  summary: string;
  steps: string[];
  /** Shown between the warm-up and the scored trial. */
  goal: string;
}

export const TEST_CONTENT: Record<PsychoTest, TestContent> = {
  reaction: {
    icon: 'flash-outline',
    summary: 'Frena apenas veas la luz roja',
    steps: [
      'Mira el semáforo con el pulgar cerca del freno, sin tocarlo.',
      'Cuando se encienda la luz roja, toca el freno lo antes posible.',
      'Frenar antes de tiempo o no frenar es un error. Al cuarto error, el test termina.',
    ],
    goal: 'Son 10 luces rojas. Busca un promedio de 430 ms o menos.',
  },
  pointer: {
    icon: 'locate-outline',
    summary: 'Acierta a los orificios del disco que gira',
    steps: [
      'Toca cada orificio una sola vez, mientras pasa por la ventana de abajo.',
      'Deja el dedo apoyado un instante para sumar tiempo de contacto.',
      'Tocar fuera del orificio, o dos veces el mismo, es un error.',
    ],
    goal: 'Pasan 45 orificios en 30 segundos. Busca 24 aciertos o más y 4 segundos de contacto.',
  },
  lever: {
    icon: 'move-outline',
    summary: 'Guía el punto con los dos pulgares',
    steps: [
      'Desliza el pulgar izquierdo para subir o bajar el punto, y el derecho para moverlo a los lados.',
      'Usa ambos a la vez en las curvas. Puedes levantar un pulgar y volver a apoyarlo.',
      'Tocar el borde es un error. Si te sales, vuelve al lugar donde dejaste el camino.',
    ],
    goal: 'Tienes 60 segundos para llegar a la meta, con 12 errores o menos.',
  },
};

export const PRACTICE_DISCLAIMER =
  'La marca es lo que exige el examen municipal en sus máquinas. En una pantalla táctil, tu resultado es solo de práctica.';
