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

function QuizEnd() {
  const quiz = useQuiz((state) => state.quiz);
  return quiz?.answers.length ? <QuizSummary quiz={quiz} /> : <NothingDue />;
}

export function QuizScreen() {
  const hasQuestion = useQuiz(({ question }) => question !== undefined);
  return hasQuestion ? <QuizQuestion /> : <QuizEnd />;
}
