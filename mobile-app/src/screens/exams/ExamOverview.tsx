import { countAnswered, type OpenExam } from '@pista-b/core/exam';
import { counted } from '@pista-b/core/text';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppBar, Button, ConfirmDialog, Screen, Text } from '../../components/ui';
import { useExam } from '../../stores/exam-store';
import { spacing } from '../../theme';
import { Countdown } from './Countdown';
import { EXAM_NOUNS } from './exam-text';
import { QuestionGrid } from './QuestionGrid';

function describeCompletion(exam: OpenExam) {
  const blankCount = exam.questionIds.length - countAnswered(exam);
  return blankCount === 0
    ? 'Respondiste todas las preguntas'
    : `Tienes ${counted(blankCount, 'pregunta')} sin responder`;
}

function SubmitButton({ exam }: { exam: OpenExam }) {
  const submitExam = useExam((state) => state.submitExam);
  const [isConfirming, setIsConfirming] = useState(false);
  const noun = EXAM_NOUNS[exam.kind];

  return (
    <>
      <Button
        label={`Entregar ${noun}`}

        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`¿Entregar el ${noun}?`}
          message={`${describeCompletion(exam)}. Después no podrás cambiar tus respuestas.`}
          confirm={{ label: 'Sí, entregar', onPress: submitExam }}
          cancelLabel="Seguir revisando"
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function ExamOverview({ exam, onClose }: { exam: OpenExam; onClose: () => void }) {
  const showQuestion = useExam((state) => state.showQuestion);
  // The back arrow, Android's back button and iOS's back swipe return to the current question.
  usePreventRemove(true, onClose);

  function handleSelect(questionIndex: number) {
    showQuestion(questionIndex);
    onClose();
  }

  return (
    <Screen
      header={
        <AppBar title="Revisar">
          <View style={styles.countdown}>
            <Countdown exam={exam} />
          </View>
        </AppBar>
      }
      footer={<SubmitButton exam={exam} />}
    >
      <Text variant="heading">{describeCompletion(exam)}</Text>
      <QuestionGrid exam={exam} onSelect={handleSelect} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  countdown: { marginRight: spacing.md },
});
