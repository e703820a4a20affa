import { PageLink } from '../../components/question/PageLink';
import { AppBar, FixedScreen, Notice, ScrollBody, Text } from '../../components/ui';
import { found } from '../../navigation/found';
import type { ScreenProps } from '../../navigation/types';
import { useCourse } from '../../stores/context';
import { useLearner } from '../../stores/study';
import { useTutorRequest } from '../../stores/tutor-store';
import { getTutorNotice } from './tutor-notices';
import { TutorActionButton } from './TutorActionButton';
import { TutorNoteCard } from './TutorNoteCard';
import { WheelBalance } from './WheelBalance';

export function TutorConceptScreen({ route }: ScreenProps<'TutorConcept'>) {
  const concept = found(useCourse().concept(route.params.conceptId));
  const { tutorNotes } = useLearner();
  const { isLoading, problem } = useTutorRequest(concept.id);
  const [latestNote, ...olderNotes] = tutorNotes
    .filter(({ conceptId }) => conceptId === concept.id)
    .reverse();
  return (
    <FixedScreen
      header={
        <AppBar title="Tutor con IA">
          <WheelBalance />
        </AppBar>
      }
      footer={<TutorActionButton concept={concept} hasNotes={latestNote !== undefined} />}
    >
      {/* The key resets the scroll offset, so that a request's status and result are visible. */}
      <ScrollBody key={isLoading ? 'loading' : 'idle'}>
        <Text variant="title" role="heading">
          {concept.title}
        </Text>
        {isLoading && (
          <Notice
            tone="primary"
            icon="sparkles-outline"
            title="El tutor está revisando tus errores"
            detail="Tarda unos segundos. Si sales, la explicación quedará guardada."
          />
        )}
        {problem && <Notice {...getTutorNotice(problem)} />}
        {latestNote ? (
          <TutorNoteCard note={latestNote} />
        ) : (
          <Text variant="reading">{concept.rule}</Text>
        )}
        <PageLink concept={concept} />
        {olderNotes.map((note) => (
          <TutorNoteCard key={note.id} note={note} />
        ))}
      </ScrollBody>
    </FixedScreen>
  );
}
