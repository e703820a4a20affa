import { isChapterLocked } from '@pista-b/core/access';
import type { CourseConcept } from '@pista-b/core/course';
import { openMistakes } from '@pista-b/core/drill';
import { groupedBy } from '@pista-b/core/lists';
import { SectionList } from 'react-native';
import { ConceptRow } from '../../components/course/ConceptRow';
import { AnswerRow } from '../../components/question/AnswerRow';
import {
  AppBar,
  bodyStyle,
  Button,
  FixedScreen,
  Headline,
  ListCard,
  Text,
} from '../../components/ui';
import { useDrill } from '../../hooks/useDrill';
import { useCourse } from '../../stores/context';
import { useLearner } from '../../stores/study';

export function MistakesScreen() {
  const learner = useLearner();
  const { startSession } = useDrill();
  const isOpen = (concept: CourseConcept) => !isChapterLocked(learner, concept.topic.chapter);
  const mistakes = openMistakes(useCourse(), learner);
  const questionIds = mistakes
    .filter(({ question }) => isOpen(question.concept))
    .map(({ questionId }) => questionId);
  const byConcept = groupedBy(mistakes, ({ question }) => question.concept);
  const byChapter = groupedBy(byConcept, ([concept]) => concept.topic.chapter);
  return (
    <FixedScreen
      header={<AppBar title="Mis errores" />}
      footer={
        questionIds.length > 0 && (
          <Button
            label="Practicar mis errores"
            onPress={() => startSession({ kind: 'mistakes', questionIds })}
          />
        )
      }
    >
      <SectionList
        contentContainerStyle={bodyStyle}
        stickySectionHeadersEnabled={false}
        sections={[...byChapter].map(([{ id, title }, data]) => ({
          title: `${id}. ${title}`,
          data,
        }))}
        keyExtractor={([concept]) => concept.id}
        renderSectionHeader={({ section }) => (
          <Text variant="heading" role="heading">
            {section.title}
          </Text>
        )}
        renderItem={({ item: [concept, own] }) => (
          <ListCard>
            <ConceptRow concept={concept} />
            {isOpen(concept) &&
              own.map((mistake) => <AnswerRow key={mistake.questionId} {...mistake} />)}
          </ListCard>
        )}
        ListEmptyComponent={
          <Headline
            fill
            icon="checkmark-done-outline"
            tone="success"
            title="Sin errores pendientes"
            message="Cuando falles una pregunta, quedará aquí hasta que la corrijas."
          />
        }
      />
    </FixedScreen>
  );
}
