import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui';
import { colors, radius, spacing, tones } from '../../theme';

interface Props {
  /** Whether each answer so far was right. */
  results: boolean[];
  /** The question on screen, from 1. */
  position: number;
  total: number;
}

/** A session's progress as the dashes of a lane line. */
export function LaneProgress({ results, position, total }: Props) {
  function dashStyle(index: number) {
    if (index < results.length) return results[index] ? styles.right : styles.wrong;
    return index + 1 === position && styles.current;
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Pregunta ${position} de ${total}`}
      style={styles.lane}
    >
      {Array.from({ length: total }, (_, index) => (
        <View key={index} style={[styles.dash, dashStyle(index)]} />
      ))}
      <Text variant="label" tone="neutral" style={styles.count}>{`${position}/${total}`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
  },
  dash: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.line },
  current: { backgroundColor: colors.primary },
  right: { backgroundColor: tones.success.strong },
  wrong: { backgroundColor: tones.danger.strong },
  count: { minWidth: 44, textAlign: 'right' },
});
