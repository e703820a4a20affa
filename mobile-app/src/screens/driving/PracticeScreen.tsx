import { getBestScore, getRouteStatus, type Route } from '@pista-b/core/driving';
import { hasPassedPractical, passedRouteIds, ROUTE_COUNT } from '@pista-b/core/progress';
import { useNavigation } from '@react-navigation/native';
import {
  Button,
  Card,
  Column,
  Icon,
  ListCard,
  ListRow,
  NumberTile,
  ProgressBar,
  Screen,
  Section,
  TabTitle,
  Text,
} from '../../components/ui';
import { useLock } from '../../hooks/useLock';
import { useCourse } from '../../stores/context';
import { useLearner, useStudy } from '../../stores/study';

function useRouteAccess(routeId: number) {
  const navigation = useNavigation();
  return useLock()({ kind: 'route', routeId }, () => navigation.navigate('Route', { routeId }));
}

function NextRouteCard({ route, passedCount }: { route: Route; passedCount: number }) {
  const { locked, onPress } = useRouteAccess(route.id);
  return (
    <Card>
      <Column gap="xs">
        <Text variant="label" tone="primary">
          Tu próxima ruta
        </Text>
        <Text variant="title" role="heading">
          {route.title}
        </Text>
      </Column>
      <ProgressBar done={passedCount / ROUTE_COUNT} />
      <Text
        variant="small"
        tone="neutral"
      >{`${passedCount} de ${ROUTE_COUNT} rutas aprobadas`}</Text>
      <Button
        label={`Manejar la ruta ${route.id}`}
        icon={locked ? 'lock-closed-outline' : 'car-outline'}
        onPress={onPress}
      />
    </Card>
  );
}

function RouteRow({ route: { id, title } }: { route: Route }) {
  const { routeRuns } = useLearner();
  const access = useRouteAccess(id);
  const status = getRouteStatus(routeRuns, id);
  if (status === 'passed') {
    return (
      <ListRow
        leading={<NumberTile number={id} tone="success" />}
        title={title}
        subtitle={`Aprobada · ${getBestScore(routeRuns, id)} puntos`}
        {...access}
      />
    );
  }
  if (access.locked)
    return (
      <ListRow
        leading={<NumberTile number={id} tone="neutral" />}
        title={title}
        subtitle="Con Premium"
        {...access}
      />
    );
  if (status === 'available')
    return (
      <ListRow
        leading={<NumberTile number={id} />}
        title={title}
        subtitle="Disponible"
        {...access}
      />
    );
  return (
    <ListRow
      leading={<NumberTile number={id} tone="neutral" />}
      title={title}
      subtitle={`Se abre al aprobar la ruta ${id - 1}`}
      trailing={<Icon name="lock-closed-outline" size={18} />}
    />
  );
}

function PracticalExamRow() {
  const navigation = useNavigation();
  const openExam = useStudy(({ device }) => device.openPracticalExam);
  const isPassed = hasPassedPractical(useLearner());
  const access = useLock()({ kind: 'practicalExam' }, () => navigation.navigate('PracticalExam'));
  const summary = isPassed ? 'Aprobado' : `Las ${ROUTE_COUNT} rutas, sin reintentos`;
  return (
    <ListRow
      icon="ribbon-outline"
      tone={isPassed ? 'success' : 'primary'}
      title="Examen práctico"
      subtitle={openExam ? `En curso: ${openExam.runs.length} de ${ROUTE_COUNT} rutas` : summary}
      {...access}
    />
  );
}

export function PracticeScreen() {
  const navigation = useNavigation();
  const { routes } = useCourse();
  const passedIds = passedRouteIds(useLearner().routeRuns);
  const nextRoute = routes.find(({ id }) => !passedIds.has(id));
  return (
    <Screen header={<TabTitle title="Práctica" />}>
      {nextRoute && <NextRouteCard route={nextRoute} passedCount={passedIds.size} />}
      <ListCard>
        <PracticalExamRow />
        <ListRow
          icon="pulse-outline"
          title="Tests psicométricos"
          subtitle="Reacción, punteado y palanca"
          onPress={() => navigation.navigate('PsychoHub')}
        />
      </ListCard>
      <Section title="Rutas">
        <ListCard>
          {routes.map((route) => (
            <RouteRow key={route.id} route={route} />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
