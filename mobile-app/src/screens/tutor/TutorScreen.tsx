export const TutorScreen = () => null;
