import type { CourseTopic } from '@pista-b/core/course';
import {
  countStates,
  hasRead,
  hasScope,
  masteryPercent,
  type DrillScope,
} from '@pista-b/core/drill';
import { Markdown } from '../../components/course/Markdown';
import { MasteryBar } from '../../components/course/MasteryBar';
import {
  AppBar,
  Button,
  Card,
  ListCard,
  ListRow,
  Row,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useDrill } from '../../hooks/useDrill';
import { found } from '../../navigation/found';
import type { ScreenProps } from '../../navigation/types';
import { useCourse } from '../../stores/context';
import { useReading } from '../../stores/reading-store';
import { useLearner, useStudy } from '../../stores/study';
import { StateCounts } from './StateCounts';

function TopicRow({ topic, onPress }: { topic: CourseTopic; onPress: () => void }) {
  const learner = useLearner();
  const read = hasRead(learner, topic);
  const { mastered } = countStates(learner, topic.concepts);
  const complete = mastered === topic.concepts.length;
  return (
    <ListRow
      icon={complete ? 'checkmark-done-outline' : read ? 'checkmark-outline' : 'book-outline'}
      tone={complete ? 'success' : read ? 'primary' : 'neutral'}
      title={topic.title}
      subtitle={`${read ? 'Leído' : 'Sin leer'} · ${mastered} de ${topic.concepts.length} dominados`}
      onPress={onPress}
    />
  );
}

export function ChapterScreen({ navigation, route }: ScreenProps<'Chapter'>) {
  const { chapterId } = route.params;
  const chapter = found(useCourse().chapter(chapterId));
  const percent = masteryPercent(useLearner(), chapter.concepts);
  const { startSession } = useDrill();
  const placeIn = useReading((state) => state.placeIn);
  const scope: DrillScope = { kind: 'chapter', chapterId };
  const resumes = useStudy(({ device }) => hasScope(device.openQuiz, scope));
  return (
    <Screen
      header={<AppBar title={`Capítulo ${chapterId}`} />}
      footer={
        <Row gap="sm" wrap>
          <Button
            kind="secondary"
            label="Leer"
            onPress={() => navigation.navigate('Reading', { chapterId, page: placeIn(chapter) })}
            fill
          />
          <Button
            label={resumes ? 'Continuar sesión' : 'Comenzar sesión'}
            onPress={() => startSession(scope)}
            fill
          />
        </Row>
      }
    >
      <Text variant="title" role="heading">
        {chapter.title}
      </Text>
      <Card>
        <Text variant="strong">{`${percent}% dominado`}</Text>
        <MasteryBar concepts={chapter.concepts} />
        <StateCounts chapter={chapter} />
      </Card>
      <Section title="Temas">
        <ListCard>
          {chapter.topics.map((topic) => (
            <TopicRow
              key={topic.id}
              topic={topic}
              onPress={() => navigation.navigate('Topic', { topicId: topic.id })}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="Resumen">
        <Card>
          <Markdown source={chapter.summary} variant="body" />
        </Card>
      </Section>
    </Screen>
  );
}
