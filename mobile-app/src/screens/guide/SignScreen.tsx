export const SignScreen = () => null;
