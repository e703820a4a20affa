import { stagesOf, type Stage } from '@pista-b/core/path';
import { isMet } from '@pista-b/core/progress';
import { useNavigation } from '@react-navigation/native';
import {
  AppBar,
  Badge,
  ListCard,
  ListRow,
  NumberTile,
  ProgressBar,
  Row,
  Screen,
  Section,
} from '../../components/ui';
import { useCourse } from '../../stores/context';
import { useLearner } from '../../stores/study';
import { NextStepCard } from './NextStepCard';

const LEGS: { title: string; kinds: Stage['kind'][] }[] = [
  { title: 'Domina la teoría', kinds: ['chapter'] },
  { title: 'Practica', kinds: ['routes', 'psychoTests', 'practicalExam'] },
  { title: 'Ponte a prueba', kinds: ['mockExams', 'finalExam'] },
];

function useStageWords(stage: Stage): [title: string, subtitle: string, open: () => void] {
  const navigation = useNavigation();
  const tally = `${stage.have} de ${stage.need}`;
  switch (stage.kind) {
    case 'chapter':
      return [
        stage.chapter.title,
        `${tally} conceptos dominados`,
        () => navigation.navigate('Chapter', { chapterId: stage.chapter.id }),
      ];
    case 'routes':
      return [
        'Rutas',
        `${tally} aprobadas`,
        () => navigation.navigate('Tabs', { screen: 'Practice' }, { pop: true }),
      ];
    case 'psychoTests':
      return ['Tests psicométricos', `${tally} probados`, () => navigation.navigate('PsychoHub')];
    case 'practicalExam':
      return [
        'Examen práctico',
        isMet(stage) ? 'Aprobado' : 'Todas las rutas, sin reintentos',
        () => navigation.navigate('PracticalExam'),
      ];
    case 'mockExams':
      return [
        'Ensayos',
        `${tally} aprobados`,
        () => navigation.navigate('ExamStart', { kind: 'mock' }),
      ];
    case 'finalExam':
      return [
        'Examen Final',
        isMet(stage) ? 'Aprobado' : 'Apruébalo y recibe tu certificado',
        () => navigation.navigate('ExamStart', { kind: 'final' }),
      ];
  }
}

function StageRow({ stage, number, current }: { stage: Stage; number: number; current: boolean }) {
  const navigation = useNavigation();
  const [title, subtitle, open] = useStageWords(stage);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      icon={isMet(stage) ? 'checkmark-outline' : undefined}
      tone="success"
      leading={<NumberTile number={number} tone={current ? 'primary' : 'neutral'} />}
      locked={stage.locked}
      onPress={stage.locked ? () => navigation.navigate('Paywall') : open}
    >
      {stage.have > 0 && !isMet(stage) && <ProgressBar done={stage.have / stage.need} />}
      {current && (
        <Row>
          <Badge tone="primary" icon="car-outline" label="Vas aquí" />
        </Row>
      )}
    </ListRow>
  );
}

export function PathScreen() {
  const stages = stagesOf(useCourse(), useLearner());
  const current = stages.find((stage) => !isMet(stage) && !stage.locked);
  return (
    <Screen header={<AppBar title="Tu camino" />}>
      <NextStepCard />
      {LEGS.map(({ title, kinds }) => (
        <Section key={title} title={title}>
          <ListCard>
            {stages.map(
              (stage, index) =>
                kinds.includes(stage.kind) && (
                  <StageRow
                    key={index}
                    stage={stage}
                    number={index + 1}
                    current={stage === current}
                  />
                ),
            )}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
