import { ROUTE_COUNT, type ActivityResult } from '@pista-b/core/progress';
import { PSYCHO_TEST_NAMES } from '@pista-b/core/psychometric';
import type { PsychoAttempt } from '@pista-b/core/records';
import { counted } from '@pista-b/core/text';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { Badge, ListRow, Row, Text, type BadgeProps } from '../../components/ui';
import { useCourse } from '../../stores/context';
import { formatDayOfYear } from '../../text/formats';
import { EXAM_TITLES, formatScore } from '../exams/exam-text';
import { getVerdict } from '../psychometric/results/Verdict';

function getOutcomeBadge({ kind, passed }: ActivityResult): BadgeProps {
  if (kind === 'psychoTest') return getVerdict(passed);
  const isRoute = kind === 'route';
  return passed
    ? {
        label: isRoute ? 'Aprobada' : 'Aprobado',
        tone: 'success',
        icon: 'checkmark-circle-outline',
      }
    : { label: isRoute ? 'Reprobada' : 'Reprobado', tone: 'danger', icon: 'close-circle-outline' };
}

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
        title: EXAM_TITLES[result.attempt.kind],
        subtitle: formatScore(result.attempt),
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
  return (
    <ListRow {...rowProps}>
      <Row gap="xs" wrap>
        <Badge {...getOutcomeBadge(result)} />
        <Text variant="small" tone="neutral">
          {formatDayOfYear(result.day)}
        </Text>
      </Row>
    </ListRow>
  );
}
