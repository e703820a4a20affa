import type { PsychoTest } from '@pista-b/core/records';
import { PsychoHubScreen } from '../../screens/psychometric/PsychoHubScreen';
import { PsychoTestScreen } from '../../screens/psychometric/PsychoTestScreen';
import { Stack } from '../stack';

export type PsychometricParams = {
  PsychoHub: undefined;
  PsychoTest: { test: PsychoTest };
};

export const psychometricScreens = (
  <>
    <Stack.Screen name="PsychoHub" getComponent={() => PsychoHubScreen} />
    <Stack.Screen name="PsychoTest" getComponent={() => PsychoTestScreen} />
  </>
);
