export const ExamStartScreen = () => null;
