import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, type Space } from '../../theme';

interface Props extends ViewProps {
  gap?: Space;
  /** Takes the rest of its parent. */
  fill?: boolean;
}

export const Column = ({ gap = 'md', fill, style, ...rest }: Props) => (
  <View style={[{ gap: spacing[gap] }, fill && styles.fill, style]} {...rest} />
);

export const Row = ({ wrap, top, style, ...rest }: Props & { wrap?: boolean; top?: boolean }) => (
  <Column style={[styles.row, wrap && styles.wrap, top && styles.top, style]} {...rest} />
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
