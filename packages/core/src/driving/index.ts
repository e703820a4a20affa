export interface Route {
  id: number;
  title: string;
  mapJson: object;
  rules: object;
  checkpointQuestionIds: string[];
}

/** A practical exam under way. It stays on its device until it ends. */
export interface OpenPracticalExam {
  id: string;
}
