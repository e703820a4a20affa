import type { CourseTopic } from '@pista-b/core/course';
import { countStates } from '@pista-b/core/drill';
import { AppBar, Button, Headline, Screen } from '../../components/ui';
import { useLearner } from '../../stores/study';

interface Props {
  topic: CourseTopic;
  onPractise: () => void;
  /** Absent at the end of the chapter. */
  onReadOn?: () => void;
}

export function TopicEnd({ topic, onPractise, onReadOn }: Props) {
  const { mastered } = countStates(useLearner(), topic.concepts);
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
      />
    </Screen>
  );
}
