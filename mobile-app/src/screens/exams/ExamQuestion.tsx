import { countAnswered, type OpenExam } from '@pista-b/core/exam';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { QuestionView } from '../../components/question/QuestionView';
import {
  AppBar,
  Badge,
  Button,
  FixedScreen,
  IconButton,
  Notice,
  ProgressBar,
  Row,
  ScrollBody,
} from '../../components/ui';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCourse } from '../../stores/context';
import { useExam } from '../../stores/exam-store';
import { spacing } from '../../theme';
import { Countdown } from './Countdown';

interface Props {
  exam: OpenExam;
  onOpenOverview: () => void;
}

export function ExamQuestion({ exam, onOpenOverview }: Props) {
  const questionIndex = useExam((state) => state.questionIndex);
  const showQuestion = useExam((state) => state.showQuestion);
  const chooseOption = useExam((state) => state.chooseOption);
  const questionId = exam.questionIds[questionIndex] ?? '';
  const question = useCourse().question(questionId);
  const position = `${questionIndex + 1} de ${exam.questionIds.length}`;
  const isLast = questionIndex === exam.questionIds.length - 1;
  const scrollView = useRef<ScrollView>(null);

  useAnnouncement(`Pregunta ${position}`);
  useLayoutEffect(() => {
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }, [questionIndex]);

  return (
    <FixedScreen
      header={
        <>
          <AppBar closes title={position}>
            <Countdown exam={exam} />
            <IconButton icon="apps-outline" label="Revisar y entregar" onPress={onOpenOverview} />
          </AppBar>
          <View style={styles.progress}>
            <ProgressBar done={countAnswered(exam) / exam.questionIds.length} />
          </View>
        </>
      }
      footer={
        <Row gap="sm" wrap>
          <Button
            kind="secondary"
            label="Anterior"
            disabled={questionIndex === 0}
            onPress={() => showQuestion(questionIndex - 1)}
            fill
          />
          <Button
            label={isLast ? 'Terminar' : 'Siguiente'}
            onPress={isLast ? onOpenOverview : () => showQuestion(questionIndex + 1)}
            fill
          />
        </Row>
      }
    >
      <ScrollBody ref={scrollView}>
        {exam.doubleIds.includes(questionId) && (
          <Row>
            <Badge tone="primary" label="×2 · Vale 2 puntos" />
          </Row>
        )}
        {question ? (
          <QuestionView
            question={question}
            contextId={exam.id}
            chosenIndex={exam.answers[questionIndex] ?? null}
            revealed={false}
            onChoose={chooseOption}
          />
        ) : (
          <Notice tone="warning" title="Retiramos esta pregunta" detail="Sigue con las demás." />
        )}
      </ScrollBody>
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
});
