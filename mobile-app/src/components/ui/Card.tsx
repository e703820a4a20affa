import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { cardShadow, colors, radius, spacing } from '../../theme';
import { Column } from './Layout';
import { Text } from './Text';

export const Card = ({ style, ...rest }: ViewProps) => (
  <View style={[styles.card, styles.padded, style]} {...rest} />
);

/** A card of rows, with a line between each two. */
export const ListCard = ({ children }: { children: ReactNode }) => (
  <View style={[styles.card, styles.list]}>
    {Children.toArray(children).map((row, index) => (
      <View key={index} style={index > 0 && styles.divided}>
        {row}
      </View>
    ))}
  </View>
);

export const Section = ({ title, children }: { title: string; children: ReactNode }) => (
  <Column style={styles.section}>
    <Text variant="heading" role="heading">
      {title}
    </Text>
    {children}
  </Column>
);

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.card, boxShadow: cardShadow },
  padded: { padding: spacing.lg, gap: spacing.md },
  list: { paddingHorizontal: spacing.base, paddingVertical: spacing.xs },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.line },
  section: { marginTop: spacing.sm },
});
