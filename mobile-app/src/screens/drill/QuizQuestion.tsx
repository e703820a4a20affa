import type { CourseQuestion } from '@pista-b/core/course';
import { isRight, questionsLeft, withQuestions, type OpenQuiz } from '@pista-b/core/drill';
import { StateChange } from '../../components/course/ConceptState';
import { AskedQuestion } from '../../components/question/AskedQuestion';
import { AppBar, Button, Column, FixedScreen, Text } from '../../components/ui';
import { useCourse } from '../../stores/context';
import type { Verdict } from '../../stores/quiz-store';
import { LaneProgress } from './LaneProgress';

interface Props {
  quiz: OpenQuiz;
  question: CourseQuestion;
  verdict: Verdict | null;
  onAnswer: (chosenIndex: number) => void;
  onAdvance: () => void;
}

export function QuizQuestion({ quiz, question, verdict, onAnswer, onAdvance }: Props) {
  const course = useCourse();
  const results = withQuestions(course, quiz.answers).map(isRight);
  return (
    <FixedScreen
      header={
        <AppBar closes>
          <LaneProgress
            results={results}
            position={results.length + (verdict ? 0 : 1)}
            total={results.length + questionsLeft(course, quiz).length}
          />
        </AppBar>
      }
      footer={<Button label="Continuar" disabled={!verdict} onPress={onAdvance} />}
    >
      <AskedQuestion
        question={question}
        contextId={quiz.id}
        chosenIndex={verdict?.chosenIndex ?? null}
        onChoose={onAnswer}
      >
        {verdict && (
          <Column gap="xs">
            <Text variant="label">{question.concept.title}</Text>
            <StateChange from={verdict.from} to={verdict.to} />
          </Column>
        )}
      </AskedQuestion>
    </FixedScreen>
  );
}
