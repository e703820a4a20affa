import { findBestAttempt, meetsPassMark, PSYCHO_TEST_NAMES } from '@pista-b/core/psychometric';
import { PSYCHO_TESTS, type PsychoTest } from '@pista-b/core/records';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import {
  AppBar,
  Badge,
  Button,
  Column,
  ListCard,
  ListRow,
  Row,
  Screen,
  Text,
} from '../../components/ui';
import { useLock } from '../../hooks/useLock';
import { usePsychoAttempts } from '../../stores/psychometric-store';
import { useLearner } from '../../stores/study';
import { spacing } from '../../theme';
import { formatAttempt } from './results/measure-formats';
import { getVerdict } from './results/Verdict';
import { Stat } from './Stat';
import { PRACTICE_DISCLAIMER, TEST_CONTENT } from './test-content';

function TestCard({ test }: { test: PsychoTest }) {
  const navigation = useNavigation();
  const lock = useLock();
  const { premium } = useLearner();
  const attempts = usePsychoAttempts(test);
  const bestAttempt = findBestAttempt(attempts);
  const openTest = () => navigation.navigate('PsychoTest', { test });
  const { locked, onPress } = lock({ kind: 'psychoTest', test }, openTest);
  return (
    <ListCard>
      <ListRow
        icon={TEST_CONTENT[test].icon}
        title={PSYCHO_TEST_NAMES[test]}
        subtitle={TEST_CONTENT[test].summary}
        locked={locked}
        onPress={onPress}
      />
      <Column testID={`${test}-summary`} style={styles.summary}>
        <Row top>
          <Stat label="Intentos usados" value={String(attempts.length)} />
          <Stat
            label="Mejor resultado"
            value={bestAttempt ? formatAttempt(bestAttempt) : 'Aún no hay'}
          />
        </Row>
        {bestAttempt && (
          <Row>
            <Badge {...getVerdict(meetsPassMark(bestAttempt))} />
          </Row>
        )}
        {!premium && !locked && (
          <Row>
            <Badge tone="primary" icon="gift-outline" label="1 intento gratis" />
          </Row>
        )}
        {locked && <Button kind="secondary" label="Ver resultado" onPress={openTest} />}
      </Column>
    </ListCard>
  );
}

export const PsychoHubScreen = () => (
  <Screen header={<AppBar title="Tests psicométricos" />}>
    {PSYCHO_TESTS.map((test) => (
      <TestCard key={test} test={test} />
    ))}
    <Text variant="small" tone="neutral">
      {PRACTICE_DISCLAIMER}
    </Text>
  </Screen>
);

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.md },
});
