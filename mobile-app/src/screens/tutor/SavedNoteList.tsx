import { groupedBy } from '@pista-b/core/lists';
import { counted } from '@pista-b/core/text';
import { useNavigation } from '@react-navigation/native';
import { FlatList } from 'react-native';
import { ConceptRow } from '../../components/course/ConceptRow';
import { bodyStyle, Headline, ListCard } from '../../components/ui';
import { useCourse } from '../../stores/context';
import { useLearner } from '../../stores/study';

/** One row per explained concept, most recently explained first. */
export function SavedNoteList() {
  const navigation = useNavigation();
  const course = useCourse();
  const notes = [...useLearner().tutorNotes].reverse();
  const rows = [...groupedBy(notes, (note) => note.conceptId)].flatMap(([conceptId, group]) => {
    const concept = course.concept(conceptId);
    return concept ? [{ concept, noteCount: group.length }] : [];
  });
  return (
    <FlatList
      contentContainerStyle={bodyStyle}
      data={rows}
      keyExtractor={({ concept }) => concept.id}
      renderItem={({ item: { concept, noteCount } }) => (
        <ListCard>
          <ConceptRow
            concept={concept}
            subtitle={counted(noteCount, 'explicación', 'explicaciones')}
            onPress={() => navigation.navigate('TutorConcept', { conceptId: concept.id })}
          />
        </ListCard>
      )}
      ListEmptyComponent={
        <Headline
          fill
          icon="chatbubbles-outline"
          tone="neutral"
          title="Aún no tienes explicaciones"
          message="Las que pidas quedarán aquí, y podrás leerlas sin internet."
        />
      }
    />
  );
}
