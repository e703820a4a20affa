import { appIn } from '@pista-b/mobile-app/App';
import { realWorld } from '@pista-b/mobile-app/src/services/device/real-world';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { StoreSheet, testBilling } from './test-store';

/** The API runs on the machine that serves the app. */
function apiAtExpoHost() {
  const host =
    Platform.OS === 'web' ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

const App = appIn({
  ...realWorld({ apiUrl: process.env.EXPO_PUBLIC_API_URL ?? apiAtExpoHost() }),
  billing: testBilling,
  google: { idToken: () => Promise.resolve('dev-google:google@pistab.test') },
});

registerRootComponent(() => (
  <>
    <App />
    <StoreSheet />
  </>
));
