export const PsychoHubScreen = () => null;
