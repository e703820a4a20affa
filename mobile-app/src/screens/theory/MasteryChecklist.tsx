import type { CourseConcept } from '@pista-b/core/course';
import { masteryGap, VARIATIONS_TO_MASTER } from '@pista-b/core/drill';
import { counted } from '@pista-b/core/text';
import { ListCard, ListRow } from '../../components/ui';
import { useDrill } from '../../hooks/useDrill';
import { useLearner } from '../../stores/study';

interface CheckProps {
  title: string;
  subtitle: string;
  done: boolean;
  onPress: () => void;
}

const Check = ({ done, onPress, ...words }: CheckProps) =>
  done ? (
    <ListRow icon="checkmark-outline" tone="success" {...words} />
  ) : (
    <ListRow icon="ellipse-outline" tone="neutral" onPress={onPress} {...words} />
  );

/** The three things that master a concept. One that is missing leads to what gets it done. */
export function MasteryChecklist({ concept }: { concept: CourseConcept }) {
  const { variations, reading, unansweredSiblings } = masteryGap(useLearner(), concept);
  const { startSession, readTopic } = useDrill();
  const practise = () => startSession({ kind: 'topic', topicId: concept.topicId });
  return (
    <ListCard>
      <Check
        title="Acertar preguntas distintas"
        subtitle={`Llevas ${VARIATIONS_TO_MASTER - variations} de ${VARIATIONS_TO_MASTER} sin fallar`}
        done={variations === 0}
        onPress={practise}
      />
      <Check
        title="Leer su tema"
        subtitle={reading ? `Te falta «${concept.topic.title}»` : 'Leído'}
        done={!reading}
        onPress={() => readTopic(concept.topic)}
      />
      <Check
        title="Responder el resto del tema"
        subtitle={
          unansweredSiblings > 0
            ? `${counted(unansweredSiblings, 'concepto')} sin responder`
            : 'Respondido'
        }
        done={unansweredSiblings === 0}
        onPress={practise}
      />
    </ListCard>
  );
}
