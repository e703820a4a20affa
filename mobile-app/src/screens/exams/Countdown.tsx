import type { OpenExam } from '@pista-b/core/exam';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../components/ui';
import { useExamCountdown } from '../../hooks/useExamCountdown';
import { formatMinutes } from '../../text/formats';
import { radius, spacing, tones } from '../../theme';

const WARNING_MINUTES = 5;

export function Countdown({ exam }: { exam: OpenExam }) {
  const remainingSeconds = useExamCountdown(exam);
  const remainingTime = formatMinutes(remainingSeconds);
  const isWarning = remainingSeconds < WARNING_MINUTES * 60;
  const tone = isWarning ? 'warning' : 'neutral';

  useEffect(() => {
    if (!isWarning) return;
    AccessibilityInfo.announceForAccessibility(`Quedan menos de ${WARNING_MINUTES} minutos`);
  }, [isWarning]);

  return (
    <Row
      accessible
      role="timer"
      aria-label={`Tiempo restante: ${remainingTime}`}
      gap="xs"
      style={[styles.container, { backgroundColor: tones[tone].soft }]}
    >
      <Icon name={isWarning ? 'warning-outline' : 'time-outline'} size={18} tone={tone} />
      <Text variant="strong" tone={tone} maxFontSizeMultiplier={1.3} style={styles.digits}>
        {remainingTime}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
