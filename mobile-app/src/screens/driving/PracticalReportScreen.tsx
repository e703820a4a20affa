export const PracticalReportScreen = () => null;
