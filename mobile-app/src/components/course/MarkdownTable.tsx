import type { Tokens } from 'marked';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import { Text } from '../ui';
import { inline } from './MarkdownInline';

/** Room for a column's longest word comes first, then some for the rest of its text. */
function shareOf(texts: string[]) {
  const longest = (parts: string[]) => Math.max(...parts.map((part) => part.length));
  const plain = texts.map((text) => text.replaceAll('*', ''));
  return 2 + longest(plain.flatMap((text) => text.split(' '))) + longest(plain) / 10;
}

export function MarkdownTable({ table }: { table: Tokens.Table }) {
  const rows = [table.header, ...table.rows];
  const shares = table.header.map((_, column) =>
    shareOf(rows.map((row) => row[column]?.text ?? '')),
  );
  return (
    <View role="table" style={styles.table}>
      {rows.map((cells, row) => (
        <View key={row} role="row" style={[styles.row, row === 0 ? styles.head : styles.divided]}>
          {cells.map((cell, column) => (
            <View
              key={column}
              role={row === 0 ? 'columnheader' : 'cell'}
              style={{ flex: shares[column] }}
            >
              <Text variant={row === 0 ? 'label' : 'small'}>{inline(cell.tokens)}</Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    marginHorizontal: -spacing.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', gap: spacing.sm, padding: spacing.sm },
  head: { backgroundColor: colors.sunken },
  divided: { borderTopWidth: 1, borderTopColor: colors.line },
});
