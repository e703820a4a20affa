import { weakConcepts, type WeakConcept } from '@pista-b/core/drill';
import { counted } from '@pista-b/core/text';
import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';
import { ConceptRow } from '../../components/course/ConceptRow';
import { bodyStyle, Headline, ListCard, ScrollBody, Text } from '../../components/ui';
import { useCourse } from '../../stores/context';
import { useLearner, useStudy } from '../../stores/study';
import { useTutor } from '../../stores/tutor-store';

/** Requests the concept's first note. A concept that has a note opens it at no cost. */
function WeakConceptRow({ concept, mistakeCount }: WeakConcept) {
  const navigation = useNavigation();
  const requestNote = useTutor((state) => state.requestNote);
  const hasNote = useStudy(({ learner }) =>
    learner.tutorNotes.some(({ conceptId }) => conceptId === concept.id),
  );

  function handlePress() {
    if (!hasNote) void requestNote(concept.id);
    navigation.navigate('TutorConcept', { conceptId: concept.id });
  }

  return (
    <ListCard>
      <ConceptRow concept={concept} onPress={handlePress}>
        <Text variant="small" tone="neutral">
          {`${counted(mistakeCount, 'error', 'errores')} · `}
          <Text variant="label" tone="primary">
            {hasNote ? 'Ver explicación' : 'Explicar por 1 rueda'}
          </Text>
        </Text>
      </ConceptRow>
    </ListCard>
  );
}

export function WeakConceptList() {
  const concepts = weakConcepts(useCourse(), useLearner());
  if (concepts.length === 0) {
    return (
      <ScrollBody>
        <Headline
          fill
          icon="checkmark-done-outline"
          tone="success"
          title="Nada por reforzar"
          message="Cuando falles una pregunta, vuelve aquí y el tutor te explicará su concepto."
        />
      </ScrollBody>
    );
  }
  return (
    <FlatList
      contentContainerStyle={bodyStyle}
      data={concepts}
      keyExtractor={({ concept }) => concept.id}
      renderItem={({ item }) => <WeakConceptRow {...item} />}
      ListHeaderComponent={
        <Text tone="neutral">
          Toca un concepto y recibe una explicación simple, ejemplos y un consejo, a partir de tus
          errores. Ganas una rueda por cada sesión.
        </Text>
      }
    />
  );
}
