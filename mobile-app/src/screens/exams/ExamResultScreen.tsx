import { countAnswered, getExamBreakdown } from '@pista-b/core/exam';
import { sumOf } from '@pista-b/core/lists';
import { useState } from 'react';
import { FlatList } from 'react-native';
import {
  AppBar,
  bodyStyle,
  Column,
  FixedScreen,
  Notice,
  Section,
  Segmented,
} from '../../components/ui';
import { found } from '../../navigation/found';
import type { ScreenProps } from '../../navigation/types';
import { useCourse } from '../../stores/context';
import { useStudy } from '../../stores/study';
import { ChapterResultCard } from './ChapterResultCard';
import { EXAM_NOUNS } from './exam-text';
import { ResultActions } from './ResultActions';
import { ScoreCard } from './ScoreCard';

export function ExamResultScreen({ route }: ScreenProps<'ExamResult'>) {
  const { attemptId } = route.params;
  const course = useCourse();
  const attempt = found(
    useStudy(({ learner }) => learner.examAttempts.find(({ id }) => id === attemptId)),
  );
  // A blank attempt does not consume the free mock exam, so its review would expose the whole bank.
  const isBlank = countAnswered(attempt) === 0;
  const breakdown = isBlank ? [] : getExamBreakdown(course, attempt);
  const mistakes = breakdown.flatMap((result) => result.mistakes);
  const questionCount = sumOf(breakdown, ({ answers }) => answers.length);
  const [showsAllAnswers, setShowsAllAnswers] = useState(mistakes.length === 0);

  return (
    <FixedScreen
      header={<AppBar closes title={`Resultado del ${EXAM_NOUNS[attempt.kind]}`} />}
      footer={<ResultActions attempt={attempt} mistakes={mistakes} />}
    >
      <FlatList
        tabIndex={0}
        contentContainerStyle={bodyStyle}
        data={breakdown}
        initialNumToRender={2}
        keyExtractor={({ chapter }) => String(chapter.id)}
        renderItem={({ item }) => (
          <ChapterResultCard
            result={item}
            attemptId={attemptId}
            showsAllAnswers={showsAllAnswers}
          />
        )}
        ListHeaderComponent={
          <Column gap="base">
            <ScoreCard attempt={attempt} />
            {isBlank ? (
              <Notice
                tone="primary"
                title="No respondiste ninguna pregunta"
                detail="No hay nada que revisar. Puedes rendirlo de nuevo cuando quieras."
              />
            ) : (
              <Section title="Por capítulo y concepto">
                {questionCount < attempt.questionIds.length && (
                  <Notice
                    tone="neutral"
                    title="Faltan algunas preguntas"
                    detail="Aparecerán cuando el curso se actualice en este teléfono."
                  />
                )}
                <Segmented
                  options={[
                    { value: false, label: `Errores (${mistakes.length})` },
                    { value: true, label: `Todas (${questionCount})` },
                  ]}
                  value={showsAllAnswers}
                  onChange={setShowsAllAnswers}
                />
              </Section>
            )}
          </Column>
        }
      />
    </FixedScreen>
  );
}
