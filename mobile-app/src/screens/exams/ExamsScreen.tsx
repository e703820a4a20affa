import { needsPremium } from '@pista-b/core/access';
import {
  EXAM_DURATION_MINUTES,
  EXAM_QUESTION_COUNT,
  getCertifiedAttempt,
} from '@pista-b/core/exam';
import { finalExamGate, isMet, MOCKS_TO_PASS, passedExams } from '@pista-b/core/progress';
import { counted } from '@pista-b/core/text';
import { useNavigation } from '@react-navigation/native';
import {
  Badge,
  Button,
  Card,
  Column,
  ListCard,
  ListRow,
  ProgressBar,
  ProgressRing,
  Row,
  Screen,
  Section,
  TabTitle,
  Text,
} from '../../components/ui';
import { useLock } from '../../hooks/useLock';
import { useCourse } from '../../stores/context';
import { useLearner, useStudy } from '../../stores/study';
import { formatDayOfYear } from '../../text/formats';
import { EXAM_NOUNS, EXAM_TITLES, formatScore, getOutcome } from './exam-text';
import { OpenExamCard } from './OpenExamCard';

const RECENT_ATTEMPT_LIMIT = 5;

function MockExamCard() {
  const learner = useLearner();
  const passedCount = passedExams(learner, 'mock').length;
  const cappedCount = Math.min(passedCount, MOCKS_TO_PASS);
  const isLocked = needsPremium(learner, { kind: 'mockExam' });
  return (
    <Card>
      <Row gap="base">
        <ProgressRing size={64} done={cappedCount / MOCKS_TO_PASS}>
          <Text variant="strong" aria-hidden maxFontSizeMultiplier={1.2}>
            {`${cappedCount}/${MOCKS_TO_PASS}`}
          </Text>
        </ProgressRing>
        <Column gap="xs" fill>
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.6}>
            Ensayos
          </Text>
          <Text variant="small" tone="neutral">
            {passedCount < MOCKS_TO_PASS
              ? `Llevas ${passedCount} de ${MOCKS_TO_PASS} aprobados para el Examen Final`
              : `Llevas ${counted(passedCount, 'aprobado')}`}
          </Text>
        </Column>
      </Row>
      <Row gap="sm" wrap>
        <Badge icon="list-outline" label={`${EXAM_QUESTION_COUNT} preguntas`} />
        <Badge icon="time-outline" label={`${EXAM_DURATION_MINUTES} minutos`} />
        {isLocked && <Badge icon="lock-closed-outline" label="Ya usaste tu ensayo gratis" />}
        {!isLocked && !learner.premium && (
          <Badge tone="primary" icon="gift-outline" label="El primero es gratis" />
        )}
      </Row>
    </Card>
  );
}

function FinalExamCard() {
  const navigation = useNavigation();
  const learner = useLearner();
  const requirements = finalExamGate(useCourse(), learner);
  const metCount = requirements.filter(isMet).length;
  const certifiedAttempt = getCertifiedAttempt(learner);
  const isLocked = !certifiedAttempt && metCount < requirements.length;

  function getSubtitle() {
    if (certifiedAttempt) return `Aprobado con ${formatScore(certifiedAttempt)}`;
    if (isLocked) return `Cumples ${metCount} de ${requirements.length} requisitos`;
    return 'Ya puedes rendirlo';
  }

  return (
    <ListCard>
      <ListRow
        icon={isLocked ? 'lock-closed-outline' : 'school-outline'}
        tone={isLocked ? 'neutral' : 'primary'}
        title={EXAM_TITLES.final}
        subtitle={getSubtitle()}
        onPress={() => navigation.navigate('ExamStart', { kind: 'final' })}
      >
        {isLocked && <ProgressBar done={metCount / requirements.length} />}
      </ListRow>
      {certifiedAttempt && (
        <ListRow
          icon="document-text-outline"
          title="Tu certificado"
          subtitle="Descárgalo o compártelo"
          onPress={() => navigation.navigate('Certificate')}
        />
      )}
    </ListCard>
  );
}

function RecentAttempts() {
  const navigation = useNavigation();
  const { examAttempts } = useLearner();
  const recentAttempts = examAttempts.slice(-RECENT_ATTEMPT_LIMIT).reverse();
  if (recentAttempts.length === 0) {
    return <Text tone="neutral">Rinde un ensayo y aquí verás tu puntaje y qué repasar.</Text>;
  }
  return (
    <>
      <ListCard>
        {recentAttempts.map((attempt) => {
          const { label, icon, tone } = getOutcome(attempt);
          return (
            <ListRow
              key={attempt.id}
              icon={icon}
              tone={tone}
              title={formatScore(attempt)}
              subtitle={`${EXAM_TITLES[attempt.kind]} ${label.toLowerCase()} · ${formatDayOfYear(attempt.day)}`}
              onPress={() => navigation.navigate('ExamResult', { attemptId: attempt.id })}
            />
          );
        })}
      </ListCard>
      {examAttempts.length > RECENT_ATTEMPT_LIMIT && (
        <Button
          kind="quiet"
          label="Ver todo el historial"
          onPress={() => navigation.navigate('ResultHistory')}
        />
      )}
    </>
  );
}

export function ExamsScreen() {
  const navigation = useNavigation();
  const getAccess = useLock();
  const openExam = useStudy(({ device }) => device.openExam);
  const mockAccess = getAccess({ kind: 'mockExam' }, () =>
    navigation.navigate('ExamStart', { kind: 'mock' }),
  );
  return (
    <Screen
      header={<TabTitle title="Exámenes" />}
      footer={
        openExam ? (
          <Button
            label={`Continuar ${EXAM_NOUNS[openExam.kind]}`}
            onPress={() => navigation.navigate('Exam')}
          />
        ) : (
          <Button
            label={mockAccess.locked ? 'Más ensayos con Premium' : 'Rendir un ensayo'}
            icon={mockAccess.locked ? 'lock-closed-outline' : undefined}
            onPress={mockAccess.onPress}
          />
        )
      }
    >
      {openExam ? <OpenExamCard exam={openExam} /> : <MockExamCard />}
      <FinalExamCard />
      <Section title="Últimos resultados">
        <RecentAttempts />
      </Section>
    </Screen>
  );
}
