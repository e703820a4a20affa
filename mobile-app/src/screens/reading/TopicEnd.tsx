import type { CourseTopic } from '@pista-b/core/course';
import { countStates, drawSession, hasRead } from '@pista-b/core/drill';
import { counted } from '@pista-b/core/text';
import { AppBar, Button, Headline, Screen, Text } from '../../components/ui';
import { useCourse } from '../../stores/context';
import { useLearner, useMoment } from '../../stores/study';

interface Props {
  topic: CourseTopic;
  onPractise: () => void;
  /** Absent at the end of the chapter. */
  onReadOn?: () => void;
}

export function TopicEnd({ topic, onPractise, onReadOn }: Props) {
  const learner = useLearner();
  const { now } = useMoment();
  const questions = drawSession(useCourse(), learner, { kind: 'topic', topicId: topic.id }, now);
  const unreadCount = questions.filter(
    ({ concept }) => concept.topic !== topic && !hasRead(learner, concept.topic),
  ).length;
  const { mastered } = countStates(learner, topic.concepts);
  const total = topic.concepts.length;
  const message =
    mastered > 0
      ? `Ya dominas ${mastered} de sus ${total} conceptos.`
      : `Ahora que está fresco, pon a prueba sus ${total} conceptos.`;
  return (
    <Screen
      header={<AppBar />}
      footer={
        <>
          <Button label="Practicar este tema" onPress={onPractise} />
          {onReadOn && <Button kind="quiet" label="Seguir leyendo" onPress={onReadOn} />}
        </>
      }
    >
      <Headline
        fill
        icon="checkmark-done-outline"
        tone="success"
        title={`Leíste «${topic.title}»`}
        message={message}
      >
        {unreadCount > 0 && (
          <Text variant="small" tone="neutral" centred>
            {`La sesión se completa con ${counted(unreadCount, 'pregunta')} de materia que aún no lees.`}
          </Text>
        )}
      </Headline>
    </Screen>
  );
}
