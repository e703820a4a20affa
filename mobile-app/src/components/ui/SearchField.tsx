import { StyleSheet, TextInput } from 'react-native';
import { colors, radius, sizes, spacing, typeScale } from '../../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Row } from './Layout';

const LONGEST_QUERY = 80;

interface Props {
  label: string;
  value: string;
  onChange: (query: string) => void;
  autoFocus?: boolean;
}

export const SearchField = ({ label, value, onChange, autoFocus }: Props) => (
  <Row gap="sm" style={styles.field}>
    <Icon name="search-outline" size={20} />
    <TextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.textSoft}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={LONGEST_QUERY}
      style={styles.input}
    />
    {value !== '' && (
      <IconButton icon="close-outline" label="Borrar búsqueda" onPress={() => onChange('')} />
    )}
  </Row>
);

const styles = StyleSheet.create({
  field: {
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    fontSize: typeScale.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
