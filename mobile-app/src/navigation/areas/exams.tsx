import type { ExamKind } from '@pista-b/core/records';
import { CertificateScreen } from '../../screens/exams/CertificateScreen';
import { ExamScreen } from '../../screens/exams/ExamScreen';
import { ExamResultScreen } from '../../screens/exams/ExamResultScreen';
import { ExamStartScreen } from '../../screens/exams/ExamStartScreen';
import { Stack } from '../stack';

export type ExamParams = {
  ExamStart: { kind: ExamKind };
  Exam: undefined;
  ExamResult: { attemptId: string };
  Certificate: undefined;
};

export const examScreens = (
  <>
    <Stack.Screen name="ExamStart" getComponent={() => ExamStartScreen} />
    <Stack.Screen name="Exam" getComponent={() => ExamScreen} />
    <Stack.Screen name="ExamResult" getComponent={() => ExamResultScreen} />
    <Stack.Screen name="Certificate" getComponent={() => CertificateScreen} />
  </>
);
