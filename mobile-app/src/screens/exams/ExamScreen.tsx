import { useEffect, useState } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { useExam } from '../../stores/exam-store';
import { ExamOverview } from './ExamOverview';
import { ExamQuestion } from './ExamQuestion';

export function ExamScreen({ navigation }: ScreenProps<'Exam'>) {
  const exam = useExam((state) => state.exam);
  const attemptId = useExam((state) => state.submittedAttempt?.id);
  const clearPendingResult = useExam((state) => state.clearPendingResult);
  const [isOverviewOpen, setIsOverviewOpen] = useState(false);

  useEffect(() => {
    if (!attemptId) return;
    clearPendingResult();
    navigation.replace('ExamResult', { attemptId });
  }, [attemptId, clearPendingResult, navigation]);

  if (!exam) return null;
  return isOverviewOpen ? (
    <ExamOverview exam={exam} onClose={() => setIsOverviewOpen(false)} />
  ) : (
    <ExamQuestion exam={exam} onOpenOverview={() => setIsOverviewOpen(true)} />
  );
}
