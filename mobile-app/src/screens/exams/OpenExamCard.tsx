import { countAnswered, type OpenExam } from '@pista-b/core/exam';
import { Card, ProgressBar, Row, Text } from '../../components/ui';
import { Countdown } from './Countdown';
import { EXAM_TITLES } from './exam-text';

export function OpenExamCard({ exam }: { exam: OpenExam }) {
  const answeredCount = countAnswered(exam);
  const questionCount = exam.questionIds.length;
  return (
    <Card>
      <Row>
        <Countdown exam={exam} />
      </Row>
      <Text variant="title" role="heading">{`${EXAM_TITLES[exam.kind]} en curso`}</Text>
      <Text tone="neutral">{`Llevas ${answeredCount} de ${questionCount} preguntas. El tiempo sigue corriendo.`}</Text>
      <ProgressBar done={answeredCount / questionCount} />
    </Card>
  );
}
