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
  figure: string;
  /** The figure in words, for screen readers. */
  says: string;
  tab: keyof TabParams;
  done: number;
  started?: number;
}

function Ring({ name, figure, says, tab, ...shares }: RingProps) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`${name}: ${says}`}
      onPress={() => navigation.navigate('Tabs', { screen: tab })}
      style={styles.ring}
    >
      <ProgressRing size={68} {...shares}>
        <Text variant="label" maxFontSizeMultiplier={1.2}>
          {figure}
        </Text>
      </ProgressRing>
      <Text variant="label" tone="neutral">
        {name}
      </Text>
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
        figure={`${theory}%`}
        says={`${theory}% dominado`}
        tab="Theory"
        {...masteryShares(learner, concepts)}
      />
      <Ring
        name="Rutas"
        figure={`${routes}/${ROUTE_COUNT}`}
        says={`${routes} de ${ROUTE_COUNT} aprobadas`}
        tab="Practice"
        done={routes / ROUTE_COUNT}
      />
      <Ring
        name="Ensayos"
        figure={`${mocks}/${MOCKS_TO_PASS}`}
        says={`${mocks} de ${MOCKS_TO_PASS} aprobados`}
        tab="Exams"
        done={mocks / MOCKS_TO_PASS}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  rings: { flexDirection: 'row', flexWrap: 'wrap' },
  ring: { flexGrow: 1, alignItems: 'center', gap: spacing.sm },
});
