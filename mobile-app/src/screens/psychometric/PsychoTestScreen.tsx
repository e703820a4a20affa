export const PsychoTestScreen = () => null;
