import type { CourseTopic } from '@pista-b/core/course';
import type { DrillScope } from '@pista-b/core/drill';
import { useNavigation } from '@react-navigation/native';
import { useQuiz } from '../stores/quiz-store';
import { useReading } from '../stores/reading-store';

/** Reading and drilling lead to each other, so each reuses its screen and the stack stays short. */
const REUSE = { pop: true };

/** The ways into a session and into a topic's reading. */
export function useDrill() {
  const navigation = useNavigation();
  const begin = useQuiz((state) => state.begin);
  const placeIn = useReading((state) => state.placeIn);
  return {
    /** With no scope, it resumes the open session. */
    startSession: (scope?: DrillScope) => {
      begin(scope);
      navigation.navigate('Quiz', undefined, REUSE);
    },
    readTopic: (topic: CourseTopic) =>
      navigation.navigate('Reading', { chapterId: topic.chapterId, page: placeIn(topic) }, REUSE),
  };
}
