import type { ConceptState } from '@pista-b/core/records';
import { AnswerReviewScreen } from '../../screens/drill/AnswerReviewScreen';
import { QuizScreen } from '../../screens/drill/QuizScreen';
import { ExamDateScreen } from '../../screens/home/ExamDateScreen';
import { PathScreen } from '../../screens/home/PathScreen';
import { ContentsScreen } from '../../screens/reading/ContentsScreen';
import { PageScreen } from '../../screens/reading/PageScreen';
import { ReadingScreen } from '../../screens/reading/ReadingScreen';
import { ChapterScreen } from '../../screens/theory/ChapterScreen';
import { ConceptScreen } from '../../screens/theory/ConceptScreen';
import { ConceptsScreen } from '../../screens/theory/ConceptsScreen';
import { MistakesScreen } from '../../screens/theory/MistakesScreen';
import { SearchScreen } from '../../screens/theory/SearchScreen';
import { TopicScreen } from '../../screens/theory/TopicScreen';
import { Stack } from '../stack';

export type StudyParams = {
  Path: undefined;
  ExamDate: undefined;
  Chapter: { chapterId: number };
  Topic: { topicId: string };
  Concepts: { chapterId: number; conceptState: ConceptState };
  Concept: { conceptId: string };
  Mistakes: undefined;
  Search: undefined;
  Reading: { chapterId: number; page: number; atTopicEnd?: boolean };
  Contents: { chapterId: number; page: number };
  Page: { chapterId: number; page: number };
  Quiz: undefined;
  AnswerReview: { questionId: string; chosenIndex: number | null; contextId: string };
};

export const studyScreens = (
  <>
    <Stack.Screen name="Path" getComponent={() => PathScreen} />
    <Stack.Screen name="ExamDate" getComponent={() => ExamDateScreen} />
    <Stack.Screen name="Chapter" getComponent={() => ChapterScreen} />
    <Stack.Screen name="Topic" getComponent={() => TopicScreen} />
    <Stack.Screen name="Concepts" getComponent={() => ConceptsScreen} />
    <Stack.Screen name="Concept" getComponent={() => ConceptScreen} />
    <Stack.Screen name="Mistakes" getComponent={() => MistakesScreen} />
    <Stack.Screen name="Search" getComponent={() => SearchScreen} />
    <Stack.Screen name="Reading" getComponent={() => ReadingScreen} />
    <Stack.Screen name="Contents" getComponent={() => ContentsScreen} />
    <Stack.Screen name="Page" getComponent={() => PageScreen} />
    <Stack.Screen name="Quiz" getComponent={() => QuizScreen} />
    <Stack.Screen name="AnswerReview" getComponent={() => AnswerReviewScreen} />
  </>
);
