import { meetsLimit, meetsPassMark, PASS_MARKS, type Measure } from '@pista-b/core/psychometric';
import type { PsychoAttempt, PsychoTest } from '@pista-b/core/records';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, ListCard, Row, Text } from '../../../components/ui';
import { formatDayOfYear } from '../../../text/formats';
import { spacing } from '../../../theme';
import { formatAttempt, formatLimit, formatMeasure, MEASURES } from './measure-formats';
import { getVerdict, VerdictIcon } from './Verdict';

const INDICATORS: Record<PsychoTest, Measure[]> = {
  reaction: ['meanMs', 'hits', 'errors', 'accuracy'],
  pointer: ['hits', 'errors', 'contactMs', 'accuracy'],
  lever: ['errors', 'errorMs', 'covered', 'durationMs'],
};

function IndicatorRow({ attempt, measure }: { attempt: PsychoAttempt; measure: Measure }) {
  const limit = PASS_MARKS[attempt.test].find((candidate) => candidate.measure === measure);
  return (
    <Row wrap gap="xs" style={styles.indicator}>
      <Column gap="xs" style={styles.labels}>
        <Text variant="strong">{MEASURES[measure].label}</Text>
        {limit && <Text variant="small" tone="neutral">{`Marca: ${formatLimit(limit)}`}</Text>}
      </Column>
      <Row gap="sm">
        <Text variant="strong" testID={`indicator-${measure}`}>
          {formatMeasure(attempt, measure)}
        </Text>
        {limit && <VerdictIcon isMet={meetsLimit(attempt, limit)} />}
      </Row>
    </Row>
  );
}

export const ResultCard = ({ attempt }: { attempt: PsychoAttempt }) => (
  <>
    <Card>
      <Column gap="xs">
        <Text variant="small" tone="neutral">
          {`Resultado de práctica · ${formatDayOfYear(attempt.day)}`}
        </Text>
        <Text variant="display" maxFontSizeMultiplier={1.4}>
          {formatAttempt(attempt)}
        </Text>
      </Column>
      <Row>
        <Badge {...getVerdict(meetsPassMark(attempt))} />
      </Row>
    </Card>
    <ListCard>
      {INDICATORS[attempt.test].map((measure) => (
        <IndicatorRow key={measure} attempt={attempt} measure={measure} />
      ))}
    </ListCard>
  </>
);

const styles = StyleSheet.create({
  indicator: { justifyContent: 'space-between', paddingVertical: spacing.md },
  labels: { flexShrink: 1 },
});
