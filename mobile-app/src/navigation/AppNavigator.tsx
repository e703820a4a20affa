import { NavigationContainer } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { PaywallScreen } from '../screens/account/PaywallScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { renderWithExamDeadline } from '../screens/exams/ExamDeadline';
import { guarded } from '../screens/system/CrashGuard';
import { SaveFailure } from '../screens/system/SaveFailure';
import { SeatContext, useAccount } from '../stores/context';
import { colors } from '../theme';
import { authScreens } from './areas/auth';
import { drivingScreens } from './areas/driving';
import { examScreens } from './areas/exams';
import { guideScreens } from './areas/guide';
import { progressScreens } from './areas/progress';
import { psychometricScreens } from './areas/psychometric';
import { studyScreens } from './areas/study';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

type ScreensProps = Pick<ComponentProps<typeof Stack.Navigator>, 'layout' | 'children'>;

const Screens = ({ layout, children }: ScreensProps) => (
  <NavigationContainer documentTitle={{ enabled: false }}>
    <Stack.Navigator
      layout={layout}
      screenLayout={guarded}
      screenOptions={{ headerShown: false, cardStyle: { flex: 1, backgroundColor: colors.page } }}
    >
      {children}
    </Stack.Navigator>
  </NavigationContainer>
);

export function AppNavigator() {
  const seat = useAccount((account) => account.seat);
  if (!seat) return <Screens>{authScreens}</Screens>;
  return (
    <SeatContext value={seat}>
      <Screens layout={renderWithExamDeadline}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
        {studyScreens}
        {guideScreens}
        {drivingScreens}
        {psychometricScreens}
        {examScreens}
        {progressScreens}
      </Screens>
      <SaveFailure />
    </SeatContext>
  );
}
