import { stateOf } from '@pista-b/core/drill';
import { StateBadge } from '../../components/course/ConceptState';
import { PageLink } from '../../components/question/PageLink';
import { AppBar, Card, Column, Row, Screen, Section, Text } from '../../components/ui';
import { found } from '../../navigation/found';
import type { ScreenProps } from '../../navigation/types';
import { useCourse } from '../../stores/context';
import { useLearner } from '../../stores/study';
import { MasteryChecklist } from './MasteryChecklist';
import { PastAnswers } from './PastAnswers';

export function ConceptScreen({ route }: ScreenProps<'Concept'>) {
  const concept = found(useCourse().concept(route.params.conceptId));
  const learner = useLearner();
  const state = stateOf(learner, concept);
  const newestAnswerId = learner.concepts.get(concept.id)?.last.id;
  return (
    <Screen header={<AppBar title="Concepto" />}>
      <Column gap="sm">
        <Text variant="title" role="heading">
          {concept.title}
        </Text>
        <Row>
          <StateBadge state={state} />
        </Row>
      </Column>
      <Card>
        <Text variant="reading">{concept.rule}</Text>
        <PageLink concept={concept} />
      </Card>
      <Section title={state === 'mastered' ? 'Cómo lo dominaste' : 'Para dominarlo'}>
        <MasteryChecklist concept={concept} />
      </Section>
      <Section title="Tus respuestas">
        <PastAnswers key={newestAnswerId} conceptId={concept.id} />
      </Section>
    </Screen>
  );
}
