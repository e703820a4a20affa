import { counted } from '@pista-b/core/text';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, type IconName } from '../../components/ui';
import type { StudyState } from '../../stores/seat';
import { useStudy } from '../../stores/study';

function describe(status: StudyState['syncStatus'], unsent: number): [IconName, string] {
  const waiting = `${counted(unsent, 'cambio')} por enviar`;
  if (status === 'offline') {
    return [
      'cloud-offline-outline',
      `Sin conexión · ${unsent > 0 ? waiting : 'puedes estudiar igual'}`,
    ];
  }
  if (unsent > 0) return ['cloud-upload-outline', waiting];
  if (status === 'failed') return ['cloud-outline', 'Reintentaremos sincronizar'];
  return status === 'syncing'
    ? ['sync-outline', 'Sincronizando…']
    : ['cloud-done-outline', 'Avance respaldado'];
}

/** A quiet sign of what is still only on this phone. */
export function SyncLine() {
  const [icon, words] = describe(
    useStudy((state) => state.syncStatus),
    useStudy((state) => state.unsent.records),
  );
  return (
    <Row gap="sm" style={styles.line}>
      <Icon name={icon} size={16} />
      <Text variant="small" tone="neutral" style={styles.words}>
        {words}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'center' },
  words: { flexShrink: 1 },
});
