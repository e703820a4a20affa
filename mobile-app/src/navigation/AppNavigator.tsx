import { NavigationContainer } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { PaywallScreen } from '../screens/account/PaywallScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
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

const Screens = ({ children }: { children: ReactNode }) => (
  <NavigationContainer documentTitle={{ enabled: false }}>
    <Stack.Navigator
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
      <Screens>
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
