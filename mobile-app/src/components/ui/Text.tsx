import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { colors, tones, typeScale, type TextVariant, type Tone } from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone | 'inverse';
  centred?: boolean;
  /** Takes the rest of a row, and wraps within it. */
  fill?: boolean;
}

export const Text = ({ variant = 'body', tone, centred, fill, style, ...rest }: Props) => (
  <NativeText
    style={[
      variants[variant],
      styles[tone ?? 'plain'],
      centred && styles.centred,
      fill && styles.fill,
      style,
    ]}
    {...rest}
  />
);

const variants = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  plain: { color: colors.text },
  inverse: { color: colors.onPrimary },
  primary: { color: tones.primary.strong },
  neutral: { color: tones.neutral.strong },
  success: { color: tones.success.strong },
  warning: { color: tones.warning.strong },
  danger: { color: tones.danger.strong },
  centred: { textAlign: 'center' },
  fill: { flex: 1 },
});
