import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, sizes, spacing, tones } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_TONES = {
  primary: 'inverse',
  secondary: 'primary',
  quiet: 'primary',
  danger: 'inverse',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof LABEL_TONES;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a row with other buttons. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  busy,
  fill,
}: ButtonProps) {
  const inactive = Boolean(disabled) || Boolean(busy);
  const tone = inactive ? 'neutral' : LABEL_TONES[kind];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={inactive}
      aria-busy={busy}
      style={[
        styles.button,
        styles[kind],
        inactive && kind !== 'quiet' && styles.inactive,
        fill && styles.fill,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.textSoft} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text variant="strong" tone={tone} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> & { icon: IconName };

export const IconButton = ({ icon, label, onPress, disabled }: IconButtonProps) => (
  <Touchable
    aria-label={label}
    onPress={() => onPress()}
    disabled={disabled}
    style={[styles.iconButton, disabled && styles.faded]}
  >
    <Icon name={icon} size={24} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.base,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primarySoft },
  quiet: { minHeight: sizes.target },
  danger: { backgroundColor: tones.danger.strong },
  inactive: { backgroundColor: colors.line },
  fill: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  iconButton: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  faded: { opacity: 0.35 },
});
