export const ProgressScreen = () => null;
