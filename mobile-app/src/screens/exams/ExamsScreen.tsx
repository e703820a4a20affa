export const ExamsScreen = () => null;
