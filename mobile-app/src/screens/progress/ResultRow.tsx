import { ROUTE_COUNT, type ActivityResult } from '@pista-b/core/progress';
import { PSYCHO_TEST_NAMES } from '@pista-b/core/psychometric';
import type { PsychoAttempt } from '@pista-b/core/records';
import { counted } from '@pista-b/core/text';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { Badge, ListRow, Row, Text } from '../../components/ui';
import { useCourse } from '../../stores/context';
import { formatDayOfYear } from '../../text/formats';

const OUTCOME_LABELS: Record<ActivityResult['kind'], { passed: string; failed: string }> = {
  exam: { passed: 'Aprobado', failed: 'Reprobado' },
  practicalExam: { passed: 'Aprobado', failed: 'Reprobado' },
  route: { passed: 'Aprobada', failed: 'Reprobada' },
  psychoTest: { passed: 'Cumple', failed: 'No cumple' },
};

function formatPsychoScore({ test, meanMs, hits = 0, errors }: PsychoAttempt) {
  const errorCountText = counted(errors, 'error', 'errores');
  switch (test) {
    case 'reaction':
      return `${Math.round(meanMs)} ms en promedio`;
    case 'pointer':
      return `${counted(hits, 'acierto')} · ${errorCountText}`;
    case 'lever':
      return errorCountText;
  }
}

function useRowProps(result: ActivityResult): ComponentProps<typeof ListRow> {
  const navigation = useNavigation();
  const { routes } = useCourse();
  switch (result.kind) {
    case 'exam':
      return {
        icon: 'clipboard-outline',
        title: result.attempt.kind === 'final' ? 'Examen Final' : 'Ensayo',
        subtitle: `${result.attempt.points} de ${result.attempt.maxPoints} puntos`,
        onPress: () => navigation.navigate('ExamResult', { attemptId: result.id }),
      };
    case 'practicalExam':
      return {
        icon: 'flag-outline',
        title: 'Examen práctico',
        subtitle: `${result.passedRouteCount} de ${ROUTE_COUNT} rutas aprobadas`,
        onPress: () => navigation.navigate('PracticalReport', { examId: result.id }),
      };
    case 'route': {
      const { routeId, score, violations } = result.run;
      const route = routes.find(({ id }) => id === routeId);
      return {
        icon: 'car-outline',
        title: route ? `Ruta ${routeId}: ${route.title}` : `Ruta ${routeId}`,
        subtitle: `${score} puntos · ${counted(violations.length, 'falta')}`,
      };
    }
    case 'psychoTest': {
      const { test } = result.attempt;
      return {
        icon: 'pulse-outline',
        title: `Test de ${PSYCHO_TEST_NAMES[test].toLowerCase()}`,
        subtitle: formatPsychoScore(result.attempt),
        onPress: () => navigation.navigate('PsychoTest', { test }),
      };
    }
  }
}

export function ResultRow({ result }: { result: ActivityResult }) {
  const rowProps = useRowProps(result);
  const labels = OUTCOME_LABELS[result.kind];
  return (
    <ListRow {...rowProps}>
      <Row gap="sm" wrap>
        {result.passed ? (
          <Badge tone="success" icon="checkmark-circle-outline" label={labels.passed} />
        ) : (
          <Badge tone="danger" icon="close-circle-outline" label={labels.failed} />
        )}
        <Text variant="small" tone="neutral">
          {formatDayOfYear(result.day)}
        </Text>
      </Row>
    </ListRow>
  );
}
