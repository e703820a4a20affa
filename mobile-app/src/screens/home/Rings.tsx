import { masteryPercent } from '@pista-b/core/drill';
import { MOCKS_TO_PASS, passedExams, passedRouteIds, ROUTE_COUNT } from '@pista-b/core/progress';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { masteryShares } from '../../components/course/MasteryBar';
import { Card, ProgressRing, Text, Touchable } from '../../components/ui';
import type { TabParams } from '../../navigation/types';
import { useCourse } from '../../stores/context';
import { useLearner } from '../../stores/study';
import { spacing } from '../../theme';

interface RingProps {
  name: string;
  value: string;
  /** Follows `value` in the accessibility label. */
  valueSuffix: string;
  tab: keyof TabParams;
  done: number;
  started?: number;
}

function Ring({ name, value, valueSuffix, tab, ...fractions }: RingProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${name}: ${value} ${valueSuffix}`}
      onPress={() => navigation.navigate('Tabs', { screen: tab })}
      style={styles.ring}
    >
      <Text variant="label" tone="neutral">
        {name}
      </Text>
      <ProgressRing size={68} {...fractions}>
        <Text variant="label" maxFontSizeMultiplier={1.2}>
          {value}
        </Text>
      </ProgressRing>
    </Touchable>
  );
}

export function Rings() {
  const { concepts } = useCourse();
  const learner = useLearner();
  const theory = masteryPercent(learner, concepts);
  const routes = passedRouteIds(learner.routeRuns).size;
  const mocks = Math.min(passedExams(learner, 'mock').length, MOCKS_TO_PASS);
  return (
    <Card style={styles.rings}>
      <Ring
        name="Teoría"
        value={`${theory}%`}
        valueSuffix="dominado"
        tab="Theory"
        {...masteryShares(learner, concepts)}
      />
      <Ring
        name="Rutas"
        value={`${routes}/${ROUTE_COUNT}`}
        valueSuffix="aprobadas"
        tab="Practice"
        done={routes / ROUTE_COUNT}
      />
      <Ring
        name="Ensayos"
        value={`${mocks}/${MOCKS_TO_PASS}`}
        valueSuffix="aprobados"
        tab="Exams"
        done={mocks / MOCKS_TO_PASS}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  rings: { flexDirection: 'row', flexWrap: 'wrap' },
  ring: { flexGrow: 1, flexDirection: 'column-reverse', alignItems: 'center', gap: spacing.sm },
});
