import { getPracticalReports, passedRouteIds, ROUTE_COUNT } from '@pista-b/core/progress';
import { useNavigation } from '@react-navigation/native';
import {
  AppBar,
  Button,
  Headline,
  ListCard,
  ListRow,
  Notice,
  Screen,
  Section,
} from '../../components/ui';
import { useLearner } from '../../stores/study';
import { formatDay } from '../../text/formats';
import { SCORING_RULE } from './scoring-rule';

export function PracticalExamIntro({ onStart }: { onStart: () => void }) {
  const navigation = useNavigation();
  const { routeRuns } = useLearner();
  const reports = getPracticalReports(routeRuns).reverse();
  const passedRouteCount = passedRouteIds(routeRuns).size;
  return (
    <Screen header={<AppBar />} footer={<Button label="Comenzar examen" onPress={onStart} />}>
      <Headline
        icon="car-outline"
        title="Examen práctico"
        message={`Las ${ROUTE_COUNT} rutas en orden y sin preguntas. Dura unos 20 minutos.`}
      />
      {passedRouteCount < ROUTE_COUNT && (
        <Notice
          tone="primary"
          title={`Llevas ${passedRouteCount} de ${ROUTE_COUNT} rutas aprobadas`}
          detail="Te conviene practicarlas antes de rendirlo."
        />
      )}
      <ListCard>
        <ListRow icon="flag-outline" title="Debes aprobarlas todas" subtitle={SCORING_RULE} />
        <ListRow
          icon="repeat-outline"
          title="Sin reintentos"
          subtitle="Puedes descansar entre rutas. Si interrumpes una, empieza de nuevo y cuenta el peor recorrido."
        />
        <ListRow
          icon="document-text-outline"
          title="Informe en PDF"
          subtitle="Al terminar podrás descargarlo y compartirlo."
        />
      </ListCard>
      {reports.length > 0 && (
        <Section title="Tus informes">
          <ListCard>
            {reports.map(({ examId, passed, passedCount, day }) => (
              <ListRow
                key={examId}
                icon={passed ? 'checkmark-circle-outline' : 'close-circle-outline'}
                tone={passed ? 'success' : 'danger'}
                title={`${passed ? 'Aprobado' : 'Reprobado'}: ${passedCount} de ${ROUTE_COUNT} rutas`}
                subtitle={formatDay(day)}
                onPress={() => navigation.navigate('PracticalReport', { examId })}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
