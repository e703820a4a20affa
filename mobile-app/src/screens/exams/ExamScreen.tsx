export const ExamScreen = () => null;
