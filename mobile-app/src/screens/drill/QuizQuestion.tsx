import { isRight, questionsLeft, withQuestions } from '@pista-b/core/drill';
import { StateChange } from '../../components/course/ConceptState';
import { AskedQuestion } from '../../components/question/AskedQuestion';
import { QuizProgress } from '../../components/question/QuizProgress';
import { AppBar, Button, Column, FixedScreen, Text } from '../../components/ui';
import { useCourse } from '../../stores/context';
import { useQuiz } from '../../stores/quiz-store';

function SessionProgress() {
  const course = useCourse();
  const { quiz, verdict } = useQuiz((state) => state);
  if (!quiz) return null;
  const results = withQuestions(course, quiz.answers).map(isRight);
  return (
    <QuizProgress
      results={results}
      questionNumber={results.length + (verdict ? 0 : 1)}
      questionCount={results.length + questionsLeft(course, quiz).length}
    />
  );
}

function CurrentQuestion() {
  const { quiz, question, verdict, answer } = useQuiz((state) => state);
  if (!quiz || !question) return null;
  return (
    <AskedQuestion
      question={question}
      contextId={quiz.id}
      chosenIndex={verdict?.chosenIndex ?? null}
      onChoose={answer}
    >
      {verdict && (
        <Column gap="xs">
          <Text variant="label">{question.concept.title}</Text>
          <StateChange from={verdict.from} to={verdict.to} />
        </Column>
      )}
    </AskedQuestion>
  );
}

function ContinueButton() {
  const { verdict, advance } = useQuiz((state) => state);
  return <Button label="Continuar" disabled={!verdict} onPress={advance} />;
}

/** Each part subscribes to the store itself, so that a tap does not re-render this layout. */
export const QuizQuestion = () => (
  <FixedScreen
    header={
      <AppBar closes>
        <SessionProgress />
      </AppBar>
    }
    footer={<ContinueButton />}
  >
    <CurrentQuestion />
  </FixedScreen>
);
