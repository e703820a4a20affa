import { isChapterLocked } from '@pista-b/core/access';
import { weakConcepts } from '@pista-b/core/drill';
import { FlatList } from 'react-native';
import { AppBar, bodyStyle, Button, FixedScreen, Headline, ListCard } from '../../components/ui';
import { useDrill } from '../../hooks/useDrill';
import { useCourse } from '../../stores/context';
import { useLearner } from '../../stores/study';
import { ImprovementAreaRow } from './ImprovementAreaRow';

export function ImprovementAreasScreen() {
  const learner = useLearner();
  const { startSession } = useDrill();
  const areas = weakConcepts(useCourse(), learner);
  const hasUnlockedArea = areas.some(
    ({ concept }) => !isChapterLocked(learner, concept.topic.chapter),
  );
  return (
    <FixedScreen
      header={<AppBar title="Áreas por mejorar" />}
      footer={
        hasUnlockedArea && (
          <Button label="Reforzar ahora" onPress={() => startSession({ kind: 'studied' })} />
        )
      }
    >
      <FlatList
        contentContainerStyle={bodyStyle}
        data={areas}
        keyExtractor={({ concept }) => concept.id}
        renderItem={({ item }) => (
          <ListCard>
            <ImprovementAreaRow {...item} />
          </ListCard>
        )}
        ListEmptyComponent={
          <Headline
            fill
            icon="checkmark-done-outline"
            tone="success"
            title="Nada por reforzar"
            message="Cuando falles un concepto, aparecerá aquí hasta que lo aciertes."
          />
        }
      />
    </FixedScreen>
  );
}
