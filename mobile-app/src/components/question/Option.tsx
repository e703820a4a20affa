import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing, tones } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

/** `picked` says nothing of correctness; `missed` is the right option when another was chosen. */
export type OptionMark = 'none' | 'picked' | 'right' | 'missed' | 'wrong';

const LOOKS = {
  none: null,
  picked: { tone: tones.primary, icon: null, says: '' },
  right: { tone: tones.success, icon: 'checkmark-outline', says: 'Tu respuesta, correcta: ' },
  missed: { tone: tones.success, icon: 'checkmark-outline', says: 'Respuesta correcta: ' },
  wrong: { tone: tones.danger, icon: 'close-outline', says: 'Tu respuesta, incorrecta: ' },
} as const;

interface Props {
  index: number;
  letter: string;
  text: string;
  mark: OptionMark;
  onChoose?: (index: number) => void;
}

export const Option = memo(function Option({ index, letter, text, mark, onChoose }: Props) {
  const look = LOOKS[mark];
  return (
    <Touchable
      role="radio"
      aria-checked={mark !== 'none' && mark !== 'missed'}
      aria-label={`${look?.says ?? ''}${text}`}
      disabled={!onChoose}
      onPress={() => onChoose?.(index)}
      style={[
        styles.option,
        look && { borderColor: look.tone.strong, backgroundColor: look.tone.soft },
      ]}
    >
      <View style={[styles.bullet, look && { backgroundColor: look.tone.strong }]}>
        {look?.icon ? (
          <Icon name={look.icon} size={18} tone="inverse" />
        ) : (
          <Text variant="label" tone={look ? 'inverse' : 'neutral'} maxFontSizeMultiplier={1.3}>
            {letter}
          </Text>
        )}
      </View>
      <Text fill>{text}</Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  bullet: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
  },
});
