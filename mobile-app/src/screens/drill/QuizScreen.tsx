import { AppBar, Button, Headline, Screen } from '../../components/ui';
import { useNextStep } from '../../hooks/useNextStep';
import { useQuiz } from '../../stores/quiz-store';
import { QuizQuestion } from './QuizQuestion';
import { QuizSummary } from './QuizSummary';

function NothingDue() {
  const { title, take } = useNextStep();
  return (
    <Screen header={<AppBar closes />} footer={<Button label={title} onPress={take} />}>
      <Headline
        fill
        icon="checkmark-done-outline"
        tone="success"
        title="Estás al día"
        message="No hay preguntas pendientes. Los conceptos volverán cuando empieces a olvidarlos."
      />
    </Screen>
  );
}

export function QuizScreen() {
  const { quiz, question, verdict, answer, advance } = useQuiz((state) => state);
  if (quiz && question) {
    return (
      <QuizQuestion
        quiz={quiz}
        question={question}
        verdict={verdict}
        onAnswer={answer}
        onAdvance={advance}
      />
    );
  }
  return quiz?.answers.length ? <QuizSummary quiz={quiz} /> : <NothingDue />;
}
