import { getDrillQuestionIds, type GradedAnswer } from '@pista-b/core/exam';
import type { ExamAttempt } from '@pista-b/core/records';
import { useNavigation } from '@react-navigation/native';
import { Button, Text } from '../../components/ui';
import { useDrill } from '../../hooks/useDrill';
import { useLearner } from '../../stores/study';

interface DrillProps {
  mistakes: GradedAnswer[];
  kind: 'primary' | 'secondary';
}

function DrillButton({ mistakes, kind }: DrillProps) {
  const navigation = useNavigation();
  const { startSession } = useDrill();
  const questionIds = getDrillQuestionIds(useLearner(), mistakes);
  if (questionIds.length === 0) {
    return (
      <Button
        kind={kind}
        icon="lock-closed-outline"
        label="Practicar con Premium"
        onPress={() => navigation.navigate('Paywall')}
      />
    );
  }
  return (
    <>
      {questionIds.length < mistakes.length && (
        <Text variant="small" tone="neutral" centred>
          {`Sin Premium practicas ${questionIds.length} de ${mistakes.length}`}
        </Text>
      )}
      <Button
        kind={kind}
        label="Practicar mis errores"
        onPress={() => startSession({ kind: 'mistakes', questionIds })}
      />
    </>
  );
}

interface Props {
  attempt: ExamAttempt;
  mistakes: GradedAnswer[];
}

export function ResultActions({ attempt, mistakes }: Props) {
  const navigation = useNavigation();
  const canDrill = mistakes.length > 0;
  if (attempt.kind === 'final' && attempt.passed) {
    return (
      <>
        <Button label="Ver certificado" onPress={() => navigation.navigate('Certificate')} />
        {canDrill && <DrillButton kind="secondary" mistakes={mistakes} />}
      </>
    );
  }
  if (canDrill) return <DrillButton kind="primary" mistakes={mistakes} />;
  return <Button label="Listo" onPress={() => navigation.goBack()} />;
}
