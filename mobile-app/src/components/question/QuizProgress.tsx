import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, tones } from '../../theme';
import { Text } from '../ui';

type SegmentStatus = 'correct' | 'incorrect' | 'current' | 'pending';

const Segment = memo(function Segment({ status }: { status: SegmentStatus }) {
  return <View style={[styles.segment, styles[status]]} />;
});

interface Props {
  /** Whether each answer so far was correct. */
  results: boolean[];
  /** The question on screen, counted from 1. */
  questionNumber: number;
  questionCount: number;
}

export function QuizProgress({ results, questionNumber, questionCount }: Props) {
  function getStatus(index: number): SegmentStatus {
    if (index < results.length) return results[index] ? 'correct' : 'incorrect';
    return index + 1 === questionNumber ? 'current' : 'pending';
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Pregunta ${questionNumber} de ${questionCount}`}
      style={styles.container}
    >
      {Array.from({ length: questionCount }, (_, index) => (
        <Segment key={index} status={getStatus(index)} />
      ))}
      <Text variant="label" tone="neutral" style={styles.counter}>
        {`${questionNumber}/${questionCount}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
  },
  segment: { flex: 1, height: 6, borderRadius: radius.pill },
  correct: { backgroundColor: tones.success.strong },
  incorrect: { backgroundColor: tones.danger.strong },
  current: { backgroundColor: colors.primary },
  pending: { backgroundColor: colors.line },
  counter: { minWidth: 44, textAlign: 'right' },
});
