import { EXAM_PASS_POINTS, getDurationMs, hasTimedOut } from '@pista-b/core/exam';
import type { ExamAttempt } from '@pista-b/core/records';
import { counted } from '@pista-b/core/text';
import { StyleSheet } from 'react-native';
import { Badge, Card, Column, Icon, ProgressRing, Row, Text } from '../../components/ui';
import { formatDay, formatMinutes } from '../../text/formats';
import { formatScore, getOutcome } from './exam-text';

export function ScoreCard({ attempt }: { attempt: ExamAttempt }) {
  const { points, maxPoints, passed, day } = attempt;
  const { label, icon, tone } = getOutcome(attempt);
  return (
    <Card style={styles.centered}>
      <ProgressRing size={96} done={points / maxPoints}>
        <Text variant="display" aria-hidden maxFontSizeMultiplier={1.2}>
          {points}
        </Text>
      </ProgressRing>
      <Column gap="xs" style={styles.centered}>
        <Row gap="sm">
          <Icon name={icon} size={24} tone={tone} />
          <Text variant="title" role="heading" tone={tone} maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        </Row>
        <Text variant="strong" centred>
          {formatScore(attempt)}
        </Text>
        <Text variant="small" tone="neutral" centred>
          {passed
            ? `Se aprueba con ${EXAM_PASS_POINTS}.`
            : `Se aprueba con ${EXAM_PASS_POINTS}: quedaste a ${counted(EXAM_PASS_POINTS - points, 'punto')}.`}
        </Text>
      </Column>
      <Row gap="sm" wrap style={styles.centered}>
        <Badge icon="calendar-outline" label={formatDay(day)} />
        {hasTimedOut(attempt) ? (
          <Badge icon="time-outline" tone="warning" label="Se acabó el tiempo" />
        ) : (
          <Badge
            icon="time-outline"
            label={`${formatMinutes(getDurationMs(attempt) / 1000)} min`}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
