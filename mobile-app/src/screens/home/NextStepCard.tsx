import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Icon, Row, Text, Touchable } from '../../components/ui';
import { useNextStep } from '../../hooks/useNextStep';
import { colors, radius, sizes, spacing } from '../../theme';

const BEND = 'M28 110C34 62 76 44 150 42';

export function NextStepCard() {
  const { title, reason, label, take } = useNextStep();
  return (
    <Touchable onPress={take} style={styles.card}>
      <View aria-hidden style={styles.road}>
        <Svg width={120} height={84} viewBox="0 0 130 91">
          <Path d={BEND} fill="none" stroke={colors.primaryDeep} strokeWidth={44} />
          <Path
            d={BEND}
            fill="none"
            stroke={colors.onPrimary}
            strokeWidth={3}
            strokeDasharray={[12, 10]}
          />
        </Svg>
      </View>
      <Text variant="label" tone="inverse">
        Siguiente paso
      </Text>
      <Text variant="title" tone="inverse">
        {title}
      </Text>
      <Text tone="inverse">{reason}</Text>
      <Row gap="sm" style={styles.action}>
        <Text variant="strong" tone="primary" style={styles.label}>
          {label}
        </Text>
        <Icon name="arrow-forward-outline" size={18} tone="primary" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.primary,
  },
  road: { position: 'absolute', right: 0, bottom: 0 },
  action: {
    minHeight: sizes.target,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    marginTop: spacing.md,
    paddingHorizontal: spacing.base,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
});
