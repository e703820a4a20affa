import {
  finalExamGate,
  isMet,
  MASTERY_PERCENT_FOR_FINAL,
  MOCKS_TO_PASS,
  ROUTE_COUNT,
  type Requirement,
} from '@pista-b/core/progress';
import { counted } from '@pista-b/core/text';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import {
  AppBar,
  Headline,
  ListCard,
  ListRow,
  ProgressBar,
  Screen,
  Section,
} from '../../components/ui';
import { useLock } from '../../hooks/useLock';
import { useCourse } from '../../stores/context';
import { useLearner } from '../../stores/study';
import { EXAM_TITLES } from './exam-text';

const MET_TITLES: Record<Requirement['kind'], string> = {
  theory: `${MASTERY_PERCENT_FOR_FINAL}% de la teoría dominada`,
  routes: `${ROUTE_COUNT} rutas aprobadas`,
  practicalExam: 'Examen práctico aprobado',
  mockExams: `${MOCKS_TO_PASS} ensayos aprobados`,
  premium: 'Premium activo',
};

function useMissingRowProps({ kind, have, need }: Requirement): ComponentProps<typeof ListRow> {
  const navigation = useNavigation();
  const getAccess = useLock();
  const missingCount = need - have;
  const progress = `Llevas ${have} de ${need}`;
  switch (kind) {
    case 'theory':
      return {
        icon: 'book-outline',
        title: `${counted(missingCount, 'concepto dominado', 'conceptos dominados')} más`,
        subtitle: `${progress}, que son el ${MASTERY_PERCENT_FOR_FINAL}% del curso`,
        onPress: () => navigation.navigate('Tabs', { screen: 'Theory' }, { pop: true }),
      };
    case 'routes':
      return {
        icon: 'car-outline',
        title: `${counted(missingCount, 'ruta aprobada', 'rutas aprobadas')} más`,
        subtitle: progress,
        onPress: () => navigation.navigate('Tabs', { screen: 'Practice' }, { pop: true }),
      };
    case 'practicalExam':
      return {
        icon: 'flag-outline',
        title: 'Aprobar el examen práctico',
        subtitle: 'Todas las rutas, sin reintentos',
        ...getAccess({ kind: 'practicalExam' }, () => navigation.navigate('PracticalExam')),
      };
    case 'mockExams':
      return {
        icon: 'clipboard-outline',
        title: `${counted(missingCount, 'ensayo aprobado', 'ensayos aprobados')} más`,
        subtitle: progress,
        // `navigate` would replace the params of this route, which is also ExamStart.
        ...getAccess({ kind: 'mockExam' }, () =>
          navigation.dispatch(StackActions.push('ExamStart', { kind: 'mock' })),
        ),
      };
    case 'premium':
      return {
        icon: 'star-outline',
        title: 'Activar Premium',
        subtitle: 'Un solo pago, sin renovación',
        locked: true,
        onPress: () => navigation.navigate('Paywall'),
      };
  }
}

const MissingRow = ({ requirement }: { requirement: Requirement }) => (
  <ListRow {...useMissingRowProps(requirement)}>
    {requirement.need > 1 && <ProgressBar done={requirement.have / requirement.need} />}
  </ListRow>
);

export function FinalExamLock() {
  const requirements = finalExamGate(useCourse(), useLearner());
  const met = requirements.filter(isMet);
  const missing = requirements.filter((requirement) => !isMet(requirement));
  return (
    <Screen header={<AppBar title={EXAM_TITLES.final} />}>
      <Headline
        icon="lock-closed-outline"
        title="Aún está bloqueado"
        message={`Cumples ${met.length} de sus ${requirements.length} requisitos.`}
      />
      <Section title="Te falta">
        <ListCard>
          {missing.map((requirement) => (
            <MissingRow key={requirement.kind} requirement={requirement} />
          ))}
        </ListCard>
      </Section>
      {met.length > 0 && (
        <Section title="Ya cumples">
          <ListCard>
            {met.map(({ kind }) => (
              <ListRow
                key={kind}
                icon="checkmark-outline"
                tone="success"
                title={MET_TITLES[kind]}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Screen>
  );
}
