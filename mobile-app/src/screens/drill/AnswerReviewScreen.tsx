import { Feedback } from '../../components/question/Feedback';
import { QuestionView } from '../../components/question/QuestionView';
import { AppBar, Notice, Screen } from '../../components/ui';
import { found } from '../../navigation/found';
import type { ScreenProps } from '../../navigation/types';
import { useCourse } from '../../stores/context';

export function AnswerReviewScreen({ route }: ScreenProps<'AnswerReview'>) {
  const { questionId, chosenIndex, contextId } = route.params;
  const question = found(useCourse().question(questionId));
  return (
    <Screen header={<AppBar title="Tu respuesta" />}>
      {question.retired && (
        <Notice
          tone="warning"
          title="Retiramos esta pregunta"
          detail="Su respuesta puede estar desactualizada. Guíate por la lectura."
        />
      )}
      <QuestionView question={question} contextId={contextId} chosenIndex={chosenIndex} revealed />
      <Feedback question={question} chosenIndex={chosenIndex} />
    </Screen>
  );
}
