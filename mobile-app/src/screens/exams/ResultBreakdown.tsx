import type { ChapterResult } from '@pista-b/core/exam';
import { sumOf } from '@pista-b/core/lists';
import type { ExamAttempt, WithId } from '@pista-b/core/records';
import { useState } from 'react';
import { Notice, Section, Segmented } from '../../components/ui';
import { ChapterResultCard } from './ChapterResultCard';

interface Props {
  attempt: WithId<ExamAttempt>;
  breakdown: ChapterResult[];
}

export function ResultBreakdown({ attempt, breakdown }: Props) {
  const questionCount = sumOf(breakdown, ({ answers }) => answers.length);
  const mistakeCount = sumOf(breakdown, ({ mistakes }) => mistakes.length);
  const [showsAllAnswers, setShowsAllAnswers] = useState(mistakeCount === 0);
  return (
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
          { value: false, label: `Errores (${mistakeCount})` },
          { value: true, label: `Todas (${questionCount})` },
        ]}
        value={showsAllAnswers}
        onChange={setShowsAllAnswers}
      />
      {breakdown.map((result) => (
        <ChapterResultCard
          key={result.chapter.id}
          result={result}
          attemptId={attempt.id}
          showsAllAnswers={showsAllAnswers}
        />
      ))}
    </Section>
  );
}
