import { hasRead, stateOf } from '@pista-b/core/drill';
import { counted } from '@pista-b/core/text';
import { ConceptRow } from '../../components/course/ConceptRow';
import { StateBadge } from '../../components/course/ConceptState';
import { AppBar, Button, Column, ListCard, Row, Screen, Text } from '../../components/ui';
import { useDrill } from '../../hooks/useDrill';
import { found } from '../../navigation/found';
import type { ScreenProps } from '../../navigation/types';
import { useCourse } from '../../stores/context';
import { useLearner } from '../../stores/study';

export function TopicScreen({ route }: ScreenProps<'Topic'>) {
  const { topicId } = route.params;
  const topic = found(useCourse().topic(topicId));
  const learner = useLearner();
  const { startSession, readTopic } = useDrill();
  const read = hasRead(learner, topic);
  return (
    <Screen
      header={<AppBar title={`Tema del capítulo ${topic.chapterId}`} />}
      footer={
        <Row gap="sm" wrap>
          <Button
            kind={read ? 'secondary' : 'primary'}
            label="Leer tema"
            onPress={() => readTopic(topic)}
            fill
          />
          <Button
            kind={read ? 'primary' : 'secondary'}
            label="Practicar tema"
            onPress={() => startSession({ kind: 'topic', topicId })}
            fill
          />
        </Row>
      }
    >
      <Column gap="xs">
        <Text variant="title" role="heading">
          {topic.title}
        </Text>
        <Text tone="neutral">{`${counted(topic.reading.length, 'página')} · ${read ? 'Leído' : 'Sin leer'}`}</Text>
      </Column>
      <ListCard>
        {topic.concepts.map((concept) => (
          <ConceptRow key={concept.id} concept={concept}>
            <Row>
              <StateBadge state={stateOf(learner, concept)} />
            </Row>
          </ConceptRow>
        ))}
      </ListCard>
    </Screen>
  );
}
