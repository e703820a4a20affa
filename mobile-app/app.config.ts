import type { ExpoConfig } from 'expo/config';

const IDENTIFIER = 'cl.pistab.app';
const BLUE = '#2563EB';

/** Without a URL scheme, which is the iOS client id reversed, this plugin would assume Firebase. */
function googlePlugins(iosClientId?: string): [string, object][] {
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

export default {
  name: 'Pista B',
  slug: 'pista-b',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: IDENTIFIER,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BLUE },
    // A copy restored by the system would outlive the deletion of its account.
    allowBackup: false,
    // Expo's template and file library ask for these, and the app uses none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { lang: 'es-CL', favicon: './assets/icon.png' },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: BLUE }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/mark.png', color: BLUE }],
    ['expo-localization', { supportedLocales: ['es-CL'] }],
    ...googlePlugins(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
  ],
} satisfies ExpoConfig;
