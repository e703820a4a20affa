import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, spacing } from '../../theme';

export const Loading = () => (
  <ActivityIndicator
    aria-label="Cargando"
    size="large"
    color={colors.primary}
    style={styles.loading}
  />
);

const styles = StyleSheet.create({
  loading: { flexGrow: 1, padding: spacing.xl },
});
