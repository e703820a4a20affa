export interface Route {
  id: number;
  title: string;
  mapJson: object;
  rules: object;
  checkpointQuestionIds: string[];
}
