import { TUTOR_MISTAKES_LIMIT } from '@pista-b/core/api';
import { getRecentMistakes } from '@pista-b/core/progress';
import type { Problem } from '../services/api/problem';
import type { AccountProblem } from './account-store';
import { seatStore } from './context';
import { useStudy } from './study';

interface TutorRequestState {
  /** Becomes the note's id. The server charges each `requestId` at most once. */
  requestId: string;
  isLoading: boolean;
  problem: AccountProblem | null;
}

interface TutorState {
  /** The latest request for each concept, by concept id. */
  requests: Record<string, TutorRequestState>;
  /** Never rejects: a failure is stored in `requests`. */
  requestNote: (conceptId: string) => Promise<void>;
}

export const useTutor = seatStore<TutorState>(({ api, journal, sync, world }) => (set, get) => {
  const getNotes = (conceptId: string) =>
    journal.snapshot.learner.tutorNotes.filter((note) => note.conceptId === conceptId);

  const setRequest = (conceptId: string, request: TutorRequestState) =>
    set(({ requests }) => ({ requests: { ...requests, [conceptId]: request } }));

  /** Reuses the previous `requestId` until its note is stored, so a retry is never charged twice. */
  function getRequestId(conceptId: string) {
    const previousId = journal.snapshot.device.tutorRequestIds[conceptId];
    const isRetry = previousId && !getNotes(conceptId).some(({ id }) => id === previousId);
    return isRetry ? previousId : world.newId();
  }

  async function sendRequest(conceptId: string, requestId: string): Promise<Problem | null> {
    const tutorRequestIds = { ...journal.snapshot.device.tutorRequestIds, [conceptId]: requestId };
    await journal.write({ device: { tutorRequestIds } });
    const answers = await journal.answersTo(conceptId);
    const wrongAnswers = getRecentMistakes(answers, TUTOR_MISTAKES_LIMIT);
    const outcome = await api.askTutor({ requestId, conceptId, wrongAnswers });
    if (!outcome.ok) return outcome.problem;
    await journal.receive([outcome.data.note], { user: outcome.data.user });
    return null;
  }

  /** The sync pushes wheels earned offline, and pulls a paid note whose response was lost. */
  async function fetchNote(conceptId: string, requestId: string): Promise<Problem | null> {
    const initialNoteCount = getNotes(conceptId).length;
    if (!(await world.connectivity.isOnline())) return 'offline';
    const syncProblem = await sync.syncNow();
    if (syncProblem) return syncProblem;
    if (getNotes(conceptId).length > initialNoteCount) return null;
    return sync.inTurn(() => sendRequest(conceptId, requestId));
  }

  return {
    requests: {},

    async requestNote(conceptId) {
      if (get().requests[conceptId]?.isLoading) return;
      const requestId = getRequestId(conceptId);
      setRequest(conceptId, { requestId, isLoading: true, problem: null });
      const problem = await fetchNote(conceptId, requestId).catch(() => 'storage' as const);
      setRequest(conceptId, { requestId, isLoading: false, problem });
    },
  };
});

/** The latest request for `conceptId`. Its failure is cleared if a later sync delivers the note. */
export function useTutorRequest(conceptId: string): Omit<TutorRequestState, 'requestId'> {
  const request = useTutor(({ requests }) => requests[conceptId]);
  const isFulfilled = useStudy(({ learner }) =>
    learner.tutorNotes.some(({ id }) => id === request?.requestId),
  );
  return request && !isFulfilled ? request : { isLoading: false, problem: null };
}
