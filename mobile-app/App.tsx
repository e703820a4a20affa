import { StatusBar } from 'expo-status-bar';
import { Portal, ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Loading } from './src/components/ui';
import { useLoaded } from './src/hooks/useLoaded';
import { AppNavigator } from './src/navigation/AppNavigator';
import { StartFailedScreen } from './src/screens/system/StartFailedScreen';
import type { World } from './src/services/world';
import { startAccountStore } from './src/stores/account-store';
import { AccountContext, WorldContext } from './src/stores/context';
import { paperTheme } from './src/theme/paper';

/** The app's root component, living in the world that an entry point hands it. */
export function appIn(world: World) {
  // Storage opens on its own thread while React draws the first frame.
  const starting = startAccountStore(world);
  const start = () => starting;

  function Started() {
    const account = useLoaded(start);
    if (account.state === 'loading') return <Loading />;
    if (account.state === 'failed') return <StartFailedScreen error={account.error} />;
    return (
      <AccountContext value={account.value}>
        <AppNavigator />
      </AccountContext>
    );
  }

  return function App() {
    return (
      <WorldContext value={world}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider theme={paperTheme}>
            <Portal.Host>
              <StatusBar style="dark" />
              <Started />
            </Portal.Host>
          </ThemeProvider>
        </SafeAreaProvider>
      </WorldContext>
    );
  };
}
