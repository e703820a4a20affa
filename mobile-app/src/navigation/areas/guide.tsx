import { GuideScreen } from '../../screens/guide/GuideScreen';
import { GuideSectionScreen } from '../../screens/guide/GuideSectionScreen';
import { SignScreen } from '../../screens/guide/SignScreen';
import { Stack } from '../stack';

export type GuideParams = {
  Guide: undefined;
  GuideSection: { index: number };
  Sign: { code: string };
};

export const guideScreens = (
  <>
    <Stack.Screen name="Guide" getComponent={() => GuideScreen} />
    <Stack.Screen name="GuideSection" getComponent={() => GuideSectionScreen} />
    <Stack.Screen name="Sign" getComponent={() => SignScreen} />
  </>
);
