import { SIGN_FAMILIES, type SignFamily } from '@pista-b/core/course';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon, Text, Touchable } from '../../components/ui';
import { colors, radius, sizes, spacing } from '../../theme';
import { SIGN_FAMILY_LABELS } from './sign-families';

interface Props {
  /** Null selects every family. */
  value: SignFamily | null;
  onChange: (family: SignFamily | null) => void;
}

export const FamilyFilter = ({ value, onChange }: Props) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label="Familia de señales"
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scrollView}
    contentContainerStyle={styles.chips}
  >
    {[null, ...SIGN_FAMILIES].map((family) => {
      const name = family ? SIGN_FAMILY_LABELS[family].name : 'Todas';
      const isSelected = family === value;
      return (
        <Touchable
          key={name}
          role="radio"
          aria-checked={isSelected}
          onPress={() => onChange(family)}
          style={[styles.chip, isSelected && styles.selectedChip]}
        >
          {isSelected && <Icon name="checkmark-outline" size={16} tone="primary" />}
          <Text variant="label" tone={isSelected ? 'primary' : 'neutral'}>
            {name}
          </Text>
        </Touchable>
      );
    })}
  </ScrollView>
);

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.xl },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  chip: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
});
