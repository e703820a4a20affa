import { stateOf } from '@pista-b/core/drill';
import { groupedBy } from '@pista-b/core/lists';
import type { ConceptState } from '@pista-b/core/records';
import { ConceptRow } from '../../components/course/ConceptRow';
import { STATE_LOOKS } from '../../components/course/ConceptState';
import { AppBar, Headline, ListCard, Screen, Section, Text } from '../../components/ui';
import { found } from '../../navigation/found';
import type { ScreenProps } from '../../navigation/types';
import { useCourse } from '../../stores/context';
import { useLearner } from '../../stores/study';

const MEANINGS: Record<ConceptState, string> = {
  reinforce:
    'Aquí llega un concepto cuando fallas una de sus preguntas. Sale primero en tu próxima sesión.',
  practice:
    'Aquí llega un concepto cuando lo aciertas. Para dominarlo, acierta dos preguntas distintas y completa su tema.',
  new: 'Aquí están los conceptos que aún no te preguntamos.',
  mastered:
    'Aquí llega un concepto cuando aciertas dos preguntas distintas, y su tema está leído y respondido.',
};

export function ConceptsScreen({ route }: ScreenProps<'Concepts'>) {
  const { chapterId, conceptState } = route.params;
  const learner = useLearner();
  const { label, icon } = STATE_LOOKS[conceptState];
  const concepts = found(useCourse().chapter(chapterId)).concepts.filter(
    (concept) => stateOf(learner, concept) === conceptState,
  );
  return (
    <Screen header={<AppBar title={`${label} · Capítulo ${chapterId}`} />}>
      {concepts.length === 0 ? (
        <Headline
          fill
          icon={icon}
          tone="neutral"
          title="Ninguno por ahora"
          message={MEANINGS[conceptState]}
        />
      ) : (
        <Text tone="neutral">{MEANINGS[conceptState]}</Text>
      )}
      {[...groupedBy(concepts, (concept) => concept.topic)].map(([topic, own]) => (
        <Section key={topic.id} title={topic.title}>
          <ListCard>
            {own.map((concept) => (
              <ConceptRow key={concept.id} concept={concept} />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
