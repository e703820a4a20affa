import { ImprovementAreasScreen } from '../../screens/progress/ImprovementAreasScreen';
import { ResultHistoryScreen } from '../../screens/progress/ResultHistoryScreen';
import { TutorConceptScreen } from '../../screens/tutor/TutorConceptScreen';
import { TutorScreen } from '../../screens/tutor/TutorScreen';
import { Stack } from '../stack';

export type ProgressParams = {
  ImprovementAreas: undefined;
  ResultHistory: undefined;
  Tutor: undefined;
  TutorConcept: { conceptId: string };
};

export const progressScreens = (
  <>
    <Stack.Screen name="ImprovementAreas" getComponent={() => ImprovementAreasScreen} />
    <Stack.Screen name="ResultHistory" getComponent={() => ResultHistoryScreen} />
    <Stack.Screen name="Tutor" getComponent={() => TutorScreen} />
    <Stack.Screen name="TutorConcept" getComponent={() => TutorConceptScreen} />
  </>
);
