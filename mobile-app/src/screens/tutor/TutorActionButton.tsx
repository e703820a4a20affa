import type { CourseConcept } from '@pista-b/core/course';
import { Button } from '../../components/ui';
import { useDrill } from '../../hooks/useDrill';
import { useLock } from '../../hooks/useLock';
import { useWheels } from '../../stores/study';
import { useTutor, useTutorRequest } from '../../stores/tutor-store';

interface Props {
  concept: CourseConcept;
  hasNotes: boolean;
}

/** Requests a note, or leads to what the request lacks: Premium or a wheel. */
export function TutorActionButton({ concept, hasNotes }: Props) {
  const lock = useLock();
  const wheelCount = useWheels();
  const { startSession } = useDrill();
  const requestNote = useTutor((state) => state.requestNote);
  const { isLoading, problem } = useTutorRequest(concept.id);
  const { locked, onPress } = lock({ kind: 'tutor' }, () => void requestNote(concept.id));

  if (isLoading) return <Button busy label="Escribiendo…" onPress={onPress} />;
  if (locked)
    return <Button icon="lock-closed-outline" label="Conocer Premium" onPress={onPress} />;

  const kind = hasNotes ? 'secondary' : 'primary';
  if (wheelCount <= 0) {
    return (
      <Button
        kind={kind}
        label="Practicar y ganar una rueda"
        onPress={() => startSession({ kind: 'topic', topicId: concept.topicId })}
      />
    );
  }
  if (problem) return <Button label="Reintentar" onPress={onPress} />;
  const label = hasNotes ? 'Pedir otra por 1 rueda' : 'Explicar por 1 rueda';
  return <Button kind={kind} label={label} onPress={onPress} />;
}
