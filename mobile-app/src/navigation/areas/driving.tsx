import { PracticalExamScreen } from '../../screens/driving/PracticalExamScreen';
import { PracticalReportScreen } from '../../screens/driving/PracticalReportScreen';
import { RouteScreen } from '../../screens/driving/RouteScreen';
import { Stack } from '../stack';

export type DrivingParams = {
  Route: { routeId: number };
  PracticalExam: undefined;
  PracticalReport: { examId: string };
};

export const drivingScreens = (
  <>
    <Stack.Screen name="Route" getComponent={() => RouteScreen} />
    <Stack.Screen name="PracticalExam" getComponent={() => PracticalExamScreen} />
    <Stack.Screen name="PracticalReport" getComponent={() => PracticalReportScreen} />
  </>
);
