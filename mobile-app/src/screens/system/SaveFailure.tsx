import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Card, Notice } from '../../components/ui';
import { useStudy } from '../../stores/study';
import { problemNotice } from '../../text/problems';
import { spacing, tones } from '../../theme';

/** Floats over any screen while a write waits to be tried again. */
export function SaveFailure() {
  const retry = useStudy((state) => state.retrySave);
  const { top } = useSafeAreaInsets();
  if (!retry) return null;
  return (
    <Card style={[styles.floating, { top }]}>
      <Notice {...problemNotice('storage')} />
      <Button label="Reintentar" onPress={retry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    left: 0,
    right: 0,
    margin: spacing.md,
    borderWidth: 1,
    borderColor: tones.danger.strong,
  },
});
