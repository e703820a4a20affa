import type { Route } from '@pista-b/core/driving';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Card, Text } from '../../../components/ui';
import { colors, spacing } from '../../../theme';

export function PauseMenu({ route, onResume }: { route: Route; onResume: () => void }) {
  const navigation = useNavigation();
  return (
    <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
      <Card style={styles.card}>
        <Text variant="title" role="heading">
          En pausa
        </Text>
        <Text tone="neutral">{`Ruta ${route.id}: ${route.title}`}</Text>
        <Button label="Seguir manejando" onPress={onResume} />
        <Button kind="quiet" label="Salir" onPress={() => navigation.goBack()} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  card: { width: '100%', maxWidth: 400 },
});
