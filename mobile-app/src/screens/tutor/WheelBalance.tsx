import { counted } from '@pista-b/core/text';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/ui';
import { useWheels } from '../../stores/study';
import { spacing } from '../../theme';

export function WheelBalance() {
  const wheelCount = useWheels();
  return (
    <View style={styles.container}>
      <Badge
        icon="disc-outline"
        tone={wheelCount > 0 ? 'primary' : 'neutral'}
        label={counted(wheelCount, 'rueda')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginRight: spacing.md },
});
