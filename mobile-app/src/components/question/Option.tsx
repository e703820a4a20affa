import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing, tones, type Tone } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

/** `picked` says nothing of correctness; `missed` is the right option when another was chosen. */
export type OptionMark = 'none' | 'picked' | 'right' | 'missed' | 'wrong';

const createToneStyles = (tone: Tone) =>
  StyleSheet.create({
    option: { borderColor: tones[tone].strong, backgroundColor: tones[tone].soft },
    bullet: { borderColor: tones[tone].strong, backgroundColor: tones[tone].strong },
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
  text: string;
  mark: OptionMark;
  onChoose?: (index: number) => void;
}

/** Options have no letters, because pictures use letters to label cars and paths. */
export const Option = memo(function Option({ index, text, mark, onChoose }: Props) {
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
        {appearance?.icon && <Icon name={appearance.icon} size={18} tone="inverse" />}
        {mark === 'picked' && <View style={styles.dot} />}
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
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.lineStrong,
    borderRadius: radius.pill,
  },
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.onPrimary },
});
