import {
  MAX_ROUTE_SCORE,
  PENALTIES,
  ROUTE_PASS_SCORE,
  VIOLATION_RULES,
} from '@pista-b/core/driving';
import type { DriveResult, Violation } from '@pista-b/core/driving';
import { counted } from '@pista-b/core/text';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Column,
  Icon,
  ListCard,
  ListRow,
  ProgressRing,
  Row,
  Section,
  Text,
} from '../../components/ui';
import { formatMinutes } from '../../text/formats';
import { spacing } from '../../theme';

const SEVERITY_LABELS = {
  minor: { name: 'Falta menor', tone: 'warning' },
  serious: { name: 'Falta seria', tone: 'danger' },
} as const;

function describeResult({ score, passed, violations }: DriveResult): string {
  if (violations.length === 0) return 'Manejaste sin ninguna falta.';
  if (passed) return `Tuviste ${counted(violations.length, 'falta menor', 'faltas menores')}.`;
  return score < ROUTE_PASS_SCORE
    ? `Necesitas ${ROUTE_PASS_SCORE} puntos y ninguna falta seria.`
    : 'Una falta seria reprueba la ruta, sea cual sea el puntaje.';
}

function ViolationRow({ violation }: { violation: Violation }) {
  const { title, advice, severity, municipalClass } = VIOLATION_RULES[violation.type];
  const { name, tone } = SEVERITY_LABELS[severity];
  return (
    <ListRow title={title} subtitle={advice}>
      {municipalClass && (
        <Text variant="small">{`En el examen municipal es un error ${municipalClass}.`}</Text>
      )}
      <Row gap="sm" wrap>
        <Badge tone={tone} label={`${name}: −${PENALTIES[severity]}`} />
        <Badge icon="time-outline" label={formatMinutes(violation.at)} />
      </Row>
    </ListRow>
  );
}

export function DriveSummary({ result }: { result: DriveResult }) {
  const { score, passed, violations } = result;
  return (
    <>
      <Column style={styles.headline}>
        <ProgressRing done={score / MAX_ROUTE_SCORE} size={128}>
          <Text variant="display" testID="final-score" maxFontSizeMultiplier={1.4}>
            {score}
          </Text>
          <Text variant="caption" tone="neutral" maxFontSizeMultiplier={1.4}>
            puntos
          </Text>
        </ProgressRing>
        <Row gap="sm">
          <Icon
            name={passed ? 'checkmark-circle-outline' : 'close-circle-outline'}
            size={26}
            tone={passed ? 'success' : 'danger'}
          />
          <Text variant="title" role="heading" style={styles.verdict}>
            {passed ? 'Ruta aprobada' : 'Ruta reprobada'}
          </Text>
        </Row>
        <Text tone="neutral" centred>
          {describeResult(result)}
        </Text>
      </Column>
      {violations.length > 0 && (
        <Section title="Faltas">
          <ListCard>
            {violations.map((violation, index) => (
              <ViolationRow key={index} violation={violation} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', paddingVertical: spacing.base },
  verdict: { flexShrink: 1 },
});
