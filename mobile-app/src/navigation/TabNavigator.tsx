import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { Icon, Text, type IconName } from '../components/ui';
import { PracticeScreen } from '../screens/driving/PracticeScreen';
import { ExamsScreen } from '../screens/exams/ExamsScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { guarded } from '../screens/system/CrashGuard';
import { ChaptersScreen } from '../screens/theory/ChaptersScreen';
import { colors } from '../theme';
import type { TabParams } from './types';

const BAR_HEIGHT = 60;

// The default on phones. In a browser, it removes inactive tabs from the keyboard's focus order.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator<TabParams>();

const tab = (title: string, icon: IconName): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ focused }) => (
    <Icon name={icon} size={24} tone={focused ? 'primary' : 'neutral'} />
  ),
  tabBarLabel: ({ focused }) => (
    <Text
      variant="caption"
      tone={focused ? 'primary' : 'neutral'}
      allowFontScaling={false}
      style={{ marginHorizontal: -8, fontWeight: focused ? '700' : '400' }}
    >
      {title}
    </Text>
  ),
});

export function TabNavigator() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={guarded}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: BAR_HEIGHT + bottom, borderColor: colors.line },
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={tab('Inicio', 'home-outline')} />
      <Tab.Screen
        name="Theory"
        getComponent={() => ChaptersScreen}
        options={tab('Teoría', 'book-outline')}
      />
      <Tab.Screen
        name="Practice"
        getComponent={() => PracticeScreen}
        options={tab('Práctica', 'car-outline')}
      />
      <Tab.Screen
        name="Exams"
        getComponent={() => ExamsScreen}
        options={tab('Exámenes', 'clipboard-outline')}
      />
      <Tab.Screen
        name="Progress"
        getComponent={() => ProgressScreen}
        options={tab('Progreso', 'stats-chart-outline')}
      />
    </Tab.Navigator>
  );
}
