import { TutorScreen } from '../../screens/tutor/TutorScreen';
import { Stack } from '../stack';

export type ProgressParams = {
  Tutor: undefined;
};

export const progressScreens = (
  <>
    <Stack.Screen name="Tutor" getComponent={() => TutorScreen} />
  </>
);
