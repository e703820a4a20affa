import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing, type Tone } from '../../theme';
import { Icon, IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Stands where the icon would. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Goes under the texts. */
  children?: ReactNode;
  /** Shows Premium's padlock in place of the chevron. */
  locked?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  children,
  locked,
  onPress,
}: Props) {
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="small" tone="neutral">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      {locked ? <Padlock /> : <Icon name="chevron-forward-outline" size={18} />}
    </Touchable>
  );
}

export const Padlock = () => (
  <View role="img" aria-label="Requiere Premium">
    <Icon name="lock-closed-outline" size={18} />
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs },
});
