import { PSYCHO_TEST_NAMES } from '../psychometric';
import { counted } from '../text';
import type { Focus, Step } from './step';

export interface Wording {
  title: string;
  reason: string;
}

const RESUMING = {
  quiz: { title: 'Continúa tu sesión', reason: 'Sigues en la pregunta donde quedaste.' },
  exam: { title: 'Vuelve a tu examen', reason: 'El tiempo sigue corriendo.' },
  practicalExam: {
    title: 'Continúa el examen práctico',
    reason: 'Sigues en la ruta donde quedaste.',
  },
};

const about = ({ count, topic, otherTopics }: Focus, purpose: string) =>
  `${counted(count, 'concepto')} ${purpose} en ${topic.title}` +
  (otherTopics > 0 ? ` y ${counted(otherTopics, 'tema')} más` : '');

export function getStepWording(step: Step): Wording {
  switch (step.kind) {
    case 'resume':
      return RESUMING[step.activity];
    case 'reinforce':
      return { title: 'Refuerza lo que fallaste', reason: about(step.focus, 'por reforzar') };
    case 'practise':
      return { title: 'Haz una sesión', reason: about(step.focus, 'por practicar') };
    case 'review':
      return { title: 'Repasa antes de olvidar', reason: about(step.focus, 'por repasar') };
    case 'read': {
      const why =
        step.before === 'questions' ? 'antes de sus preguntas' : 'para dominar sus conceptos';
      return {
        title: `Lee «${step.topic.title}»`,
        reason: `${counted(step.topic.reading.length, 'página')} del capítulo ${step.topic.chapterId}, ${why}`,
      };
    }
    case 'route':
      return { title: `Maneja la ruta ${step.route.id}`, reason: step.route.title };
    case 'psychoTest':
      return {
        title: `Prueba el test de ${PSYCHO_TEST_NAMES[step.test].toLowerCase()}`,
        reason: 'Es parte del examen psicométrico.',
      };
    case 'rehearse': {
      const when = step.daysLeft === 0 ? 'hoy' : `en ${counted(step.daysLeft, 'día')}`;
      return { title: 'Rinde un ensayo', reason: `Tu examen es ${when}: mide cómo vas.` };
    }
    case 'mockExam':
      return {
        title: 'Rinde un ensayo',
        reason: `${counted(step.toPass, 'ensayo')} por aprobar antes del Examen Final`,
      };
    case 'practicalExam':
      return { title: 'Rinde el examen práctico', reason: 'Ya aprobaste cada ruta por separado.' };
    case 'finalExam':
      return { title: 'Rinde el Examen Final', reason: 'Ya cumples todos sus requisitos.' };
    case 'certificate':
      return { title: 'Tu certificado está listo', reason: 'Completaste toda la preparación.' };
    case 'freeWorkDone':
      return {
        title: 'Completaste la parte gratis',
        reason: 'Con Premium sigues desde aquí, con todo tu avance.',
      };
  }
}
