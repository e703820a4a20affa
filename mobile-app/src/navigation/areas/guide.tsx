import { GuideScreen } from '../../screens/guide/GuideScreen';
import { SignScreen } from '../../screens/guide/SignScreen';
import { Stack } from '../stack';

export type GuideParams = {
  Guide: undefined;
  Sign: { code: string };
};

export const guideScreens = (
  <>
    <Stack.Screen name="Guide" getComponent={() => GuideScreen} />
    <Stack.Screen name="Sign" getComponent={() => SignScreen} />
  </>
);
