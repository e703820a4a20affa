export const RouteScreen = () => null;
