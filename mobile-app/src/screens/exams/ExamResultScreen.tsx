export const ExamResultScreen = () => null;
