import type { ChapterResult, GradedAnswer } from '@pista-b/core/exam';
import { counted } from '@pista-b/core/text';
import { AnswerRow } from '../../components/question/AnswerRow';
import { ListCard, ListRow, NumberTile, ProgressBar } from '../../components/ui';

function formatCaption({ question, chosenIndex, isCorrect, isDouble }: GradedAnswer) {
  const verdict = isCorrect ? 'Correcta' : 'Incorrecta';
  const status = chosenIndex === null ? 'Sin responder' : verdict;
  return `${status}${isDouble ? ' ×2' : ''} · ${question.concept.title}`;
}

interface Props {
  result: ChapterResult;
  attemptId: string;
  showsAllAnswers: boolean;
}

export function ChapterResultCard({ result, attemptId, showsAllAnswers }: Props) {
  const { chapter, answers, mistakes } = result;
  const correctCount = answers.length - mistakes.length;
  return (
    <ListCard>
      <ListRow
        leading={
          <NumberTile number={chapter.id} tone={mistakes.length > 0 ? 'primary' : 'success'} />
        }
        title={chapter.title}
        subtitle={`${counted(correctCount, 'correcta')} de ${answers.length}`}
      >
        <ProgressBar done={correctCount / answers.length} />
      </ListRow>
      {(showsAllAnswers ? answers : mistakes).map((answer) => (
        <AnswerRow
          key={answer.question.id}
          question={answer.question}
          chosenIndex={answer.chosenIndex}
          contextId={attemptId}
          caption={formatCaption(answer)}
        />
      ))}
    </ListCard>
  );
}
