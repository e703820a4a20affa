import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Badge = ({ label, tone = 'neutral', icon }: BadgeProps) => (
  <View style={[styles.badge, { backgroundColor: tones[tone].soft }]}>
    {icon && <Icon name={icon} size={14} tone={tone} />}
    <Text variant="caption" tone={tone} style={styles.label}>
      {label}
    </Text>
  </View>
);

/** A position in a numbered list, the size of an icon's tile. */
export const NumberTile = ({ number, tone = 'primary' }: { number: number; tone?: Tone }) => (
  <View style={[styles.tile, { backgroundColor: tones[tone].soft }]}>
    <Text variant="strong" tone={tone}>
      {number}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  tile: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
