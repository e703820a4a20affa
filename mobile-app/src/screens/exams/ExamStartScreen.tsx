import {
  canStartExam,
  EXAM_DOUBLE_COUNT,
  EXAM_DURATION_MINUTES,
  EXAM_MAX_POINTS,
  EXAM_PASS_POINTS,
  EXAM_QUESTION_COUNT,
  type OpenExam,
} from '@pista-b/core/exam';
import type { ExamKind } from '@pista-b/core/records';
import { useNavigation } from '@react-navigation/native';
import {
  AppBar,
  Button,
  Headline,
  ListCard,
  ListRow,
  Notice,
  Screen,
  Text,
} from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useCourse } from '../../stores/context';
import { useExam } from '../../stores/exam-store';
import { useLearner, useStudy } from '../../stores/study';
import { EXAM_NOUNS, EXAM_TITLES } from './exam-text';
import { FinalExamLock } from './FinalExamLock';
import { OpenExamCard } from './OpenExamCard';

const INTRODUCTIONS: Record<ExamKind, string> = {
  mock: 'Mide cómo vas con el mismo formato del examen teórico municipal.',
  final: 'El último paso de tu preparación. Si apruebas, recibes tu certificado de Pista B.',
};

function ExamInstructions({ kind, onStart }: { kind: ExamKind; onStart: () => void }) {
  const { premium } = useLearner();
  return (
    <Screen
      header={<AppBar title={EXAM_TITLES[kind]} />}
      footer={<Button label={`Comenzar ${EXAM_NOUNS[kind]}`} onPress={onStart} />}
    >
      {!premium && (
        <Notice
          tone="primary"
          icon="gift-outline"
          title="Este es tu ensayo gratis"
          detail="Incluye la revisión completa. Si no respondes ninguna pregunta, no lo gastas."
        />
      )}
      <Text tone="neutral">{INTRODUCTIONS[kind]}</Text>
      <ListCard>
        <ListRow
          icon="list-outline"
          title={`${EXAM_QUESTION_COUNT} preguntas`}
          subtitle={`De todos los capítulos. Las ${EXAM_DOUBLE_COUNT} marcadas con ×2 valen el doble.`}
        />
        <ListRow
          icon="time-outline"
          title={`${EXAM_DURATION_MINUTES} minutos`}
          subtitle="El reloj sigue aunque salgas de la app. Al llegar a cero, se entrega solo."
        />
        <ListRow
          icon="flag-outline"
          title={`Apruebas con ${EXAM_PASS_POINTS} de ${EXAM_MAX_POINTS} puntos`}
          subtitle="Una pregunta sin responder no suma."
        />
        <ListRow
          icon="eye-off-outline"
          title="La corrección llega al final"
          subtitle="Puedes saltar preguntas y cambiar tus respuestas hasta entregar."
        />
      </ListCard>
    </Screen>
  );
}

function MockExamLock() {
  const navigation = useNavigation();
  return (
    <Screen
      header={<AppBar title={EXAM_TITLES.mock} />}
      footer={<Button label="Conocer Premium" onPress={() => navigation.navigate('Paywall')} />}
    >
      <Headline
        fill
        icon="lock-closed-outline"
        title="Ya usaste tu ensayo gratis"
        message="Con Premium rindes todos los que quieras y conservas tu avance."
      />
    </Screen>
  );
}

const ResumePrompt = ({ exam, onResume }: { exam: OpenExam; onResume: () => void }) => (
  <Screen
    header={<AppBar title={EXAM_TITLES[exam.kind]} />}
    footer={<Button label={`Continuar ${EXAM_NOUNS[exam.kind]}`} onPress={onResume} />}
  >
    <OpenExamCard exam={exam} />
    <Text tone="neutral">Entrégalo antes de comenzar otro examen.</Text>
  </Screen>
);

export function ExamStartScreen({ navigation, route }: ScreenProps<'ExamStart'>) {
  const { kind } = route.params;
  const startExam = useExam((state) => state.startExam);
  const openExam = useStudy(({ device }) => device.openExam);
  const isUnlocked = canStartExam(useCourse(), useLearner(), kind);

  function handleStart() {
    startExam(kind);
    navigation.replace('Exam');
  }

  if (kind === 'final' && !isUnlocked) return <FinalExamLock />;
  if (openExam) return <ResumePrompt exam={openExam} onResume={() => navigation.replace('Exam')} />;
  return isUnlocked ? <ExamInstructions kind={kind} onStart={handleStart} /> : <MockExamLock />;
}
