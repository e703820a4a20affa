import { currentStreak } from '@pista-b/core/progress';
import { counted } from '@pista-b/core/text';
import { useNavigation } from '@react-navigation/native';
import { Badge, IconButton, ListCard, ListRow, Row, Screen, TabTitle } from '../../components/ui';
import { useLock } from '../../hooks/useLock';
import { useLearner, useMoment, useWheels } from '../../stores/study';
import { NextStepCard } from './NextStepCard';
import { PlanRow } from './PlanRow';
import { Rings } from './Rings';
import { SyncLine } from './SyncLine';

export function HomeScreen() {
  const navigation = useNavigation();
  const lock = useLock();
  const streak = currentStreak(useLearner().activeDays, useMoment().today);
  const wheels = useWheels();
  return (
    <Screen
      header={
        <TabTitle title="Pista B">
          <IconButton
            icon="settings-outline"
            label="Ajustes"
            onPress={() => navigation.navigate('Settings')}
          />
        </TabTitle>
      }
    >
      <Row gap="sm" wrap>
        <Badge
          icon="flame-outline"
          tone={streak > 0 ? 'primary' : 'neutral'}
          label={`${counted(streak, 'día')} de racha`}
        />
        <Badge
          icon="disc-outline"
          tone={wheels > 0 ? 'primary' : 'neutral'}
          label={counted(wheels, 'rueda')}
        />
      </Row>
      <NextStepCard />
      <Rings />
      <ListCard>
        <PlanRow />
        <ListRow
          icon="map-outline"
          title="Tu camino"
          subtitle="Toda la preparación, paso a paso"
          onPress={() => navigation.navigate('Path')}
        />
        <ListRow
          icon="chatbubbles-outline"
          title="Tutor con IA"
          subtitle="Te explica tus errores por una rueda"
          {...lock({ kind: 'tutor' }, () => navigation.navigate('Tutor'))}
        />
      </ListCard>
      <SyncLine />
    </Screen>
  );
}
