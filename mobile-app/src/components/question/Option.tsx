import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing, tones, type Tone } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

/** `picked` says nothing of correctness; `missed` is the right option when another was chosen. */
export type OptionMark = 'none' | 'picked' | 'right' | 'missed' | 'wrong';

const createToneStyles = (tone: Tone) =>
  StyleSheet.create({
    option: { borderColor: tones[tone].strong, backgroundColor: tones[tone].soft },
    bullet: { backgroundColor: tones[tone].strong },
  });

const CORRECT = { styles: createToneStyles('success'), icon: 'checkmark-outline' } as const;
const INCORRECT = { styles: createToneStyles('danger'), icon: 'close-outline' } as const;

const APPEARANCES = {
  none: null,
  picked: { styles: createToneStyles('primary'), icon: null, labelPrefix: '' },
  right: { ...CORRECT, labelPrefix: 'Tu respuesta, correcta: ' },
  missed: { ...CORRECT, labelPrefix: 'Respuesta correcta: ' },
  wrong: { ...INCORRECT, labelPrefix: 'Tu respuesta, incorrecta: ' },
};

interface Props {
  index: number;
  letter: string;
  text: string;
  mark: OptionMark;
  onChoose?: (index: number) => void;
}

export const Option = memo(function Option({ index, letter, text, mark, onChoose }: Props) {
  const appearance = APPEARANCES[mark];
  return (
    <Touchable
      role="radio"
      aria-checked={mark !== 'none' && mark !== 'missed'}
      aria-label={`${appearance?.labelPrefix ?? ''}${text}`}
      disabled={!onChoose}
      onPress={() => onChoose?.(index)}
      style={[styles.option, appearance?.styles.option]}
    >
      <View style={[styles.bullet, appearance?.styles.bullet]}>
        {appearance?.icon ? (
          <Icon name={appearance.icon} size={18} tone="inverse" />
        ) : (
          <Text
            variant="label"
            tone={appearance ? 'inverse' : 'neutral'}
            maxFontSizeMultiplier={1.3}
          >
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
