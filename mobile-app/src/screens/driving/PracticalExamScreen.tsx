export const PracticalExamScreen = () => null;
