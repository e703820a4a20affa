import { StyleSheet, View } from 'react-native';
import { cardShadow, colors, radius, sizes, spacing } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({ options, value, onChange }: Props<Value>) {
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && styles.selected]}
          >
            <Text variant="label" tone={selected ? 'primary' : 'neutral'} centred>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.control,
    backgroundColor: colors.line,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control - 2,
  },
  selected: { backgroundColor: colors.card, boxShadow: cardShadow },
});
