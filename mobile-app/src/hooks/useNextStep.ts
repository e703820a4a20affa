import { getNextStep, type OpenActivity, type Step } from '@pista-b/core/path';
import { useNavigation } from '@react-navigation/native';
import { useCourse } from '../stores/context';
import type { StudyState } from '../stores/seat';
import { useLearner, useMoment, useStudy } from '../stores/study';
import { useDrill } from './useDrill';

/** An exam comes first, because its clock is running. */
function openActivity({ device }: StudyState): OpenActivity | null {
  if (device.openExam) return 'exam';
  if (device.openQuiz) return 'quiz';
  return device.openPracticalExam && 'practicalExam';
}

/** The recommended step, with the words for its button and what takes the learner there. */
export function useNextStep() {
  const navigation = useNavigation();
  const { startSession, readTopic } = useDrill();
  const next = getNextStep(useCourse(), useLearner(), useStudy(openActivity), useMoment());

  function actionFor(step: Step): [label: string, take: () => void] {
    switch (step.kind) {
      case 'resume':
        if (step.activity === 'quiz') return ['Continuar sesión', () => startSession()];
        return [
          'Continuar examen',
          () => navigation.navigate(step.activity === 'exam' ? 'Exam' : 'PracticalExam'),
        ];
      case 'reinforce':
      case 'practise':
        return ['Comenzar sesión', () => startSession({ kind: 'studied' })];
      case 'review':
        return ['Comenzar repaso', () => startSession({ kind: 'review' })];
      case 'read':
        return ['Leer ahora', () => readTopic(step.topic)];
      case 'route':
        return ['Ir a la ruta', () => navigation.navigate('Route', { routeId: step.route.id })];
      case 'psychoTest':
        return ['Ir al test', () => navigation.navigate('PsychoTest', { test: step.test })];
      case 'practicalExam':
        return ['Ir al examen', () => navigation.navigate('PracticalExam')];
      case 'rehearse':
      case 'mockExam':
        return ['Ir al ensayo', () => navigation.navigate('ExamStart', { kind: 'mock' })];
      case 'finalExam':
        return ['Ir al examen', () => navigation.navigate('ExamStart', { kind: 'final' })];
      case 'certificate':
        return ['Ver certificado', () => navigation.navigate('Certificate')];
      case 'freeWorkDone':
        return ['Conocer Premium', () => navigation.navigate('Paywall')];
    }
  }

  const [label, take] = actionFor(next);
  return { title: next.title, reason: next.reason, label, take };
}
