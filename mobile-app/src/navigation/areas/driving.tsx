import { PracticalExamScreen } from '../../screens/driving/PracticalExamScreen';
import { PracticalReportScreen } from '../../screens/driving/PracticalReportScreen';
import { RouteScreen } from '../../screens/driving/RouteScreen';
import { Stack } from '../stack';

export type DrivingParams = {
  Route: { routeId: number };
  PracticalExam: undefined;
  PracticalReport: { examId: string };
};

/** The steering buttons sit on the edge where iOS's back swipe starts. */
const PLAYER_OPTIONS = { gestureEnabled: false };

export const drivingScreens = (
  <>
    <Stack.Screen name="Route" getComponent={() => RouteScreen} options={PLAYER_OPTIONS} />
    <Stack.Screen
      name="PracticalExam"
      getComponent={() => PracticalExamScreen}
      options={PLAYER_OPTIONS}
    />
    <Stack.Screen name="PracticalReport" getComponent={() => PracticalReportScreen} />
  </>
);
