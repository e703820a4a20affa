import { useState, type ReactNode } from 'react';
import { AskedQuestion } from '../../components/question/AskedQuestion';
import { Button, FixedScreen } from '../../components/ui';
import { found } from '../../navigation/found';
import { useCourse } from '../../stores/context';
import { useDrivingRecords } from '../../stores/driving-records-store';

interface Props {
  header: ReactNode;
  questionId: string;
  runId: string;
  continueLabel: string;
  onContinue: (isCorrect: boolean) => void;
}

/** A checkpoint or closing question. The learner can move on once the answer is committed. */
export function RouteQuestion({ header, questionId, runId, continueLabel, onContinue }: Props) {
  const question = found(useCourse().question(questionId));
  const saveAnswer = useDrivingRecords((state) => state.saveAnswer);
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  function handleChoose(optionIndex: number) {
    if (chosenIndex !== null) return;
    setChosenIndex(optionIndex);
    void saveAnswer(runId, question, optionIndex).then(() => setIsSaved(true));
  }

  return (
    <FixedScreen
      header={header}
      footer={
        <Button
          label={continueLabel}
          disabled={!isSaved}
          onPress={() => onContinue(chosenIndex === question.correctIndex)}
        />
      }
    >
      <AskedQuestion
        question={question}
        contextId={runId}
        chosenIndex={chosenIndex}
        onChoose={handleChoose}
      />
    </FixedScreen>
  );
}
