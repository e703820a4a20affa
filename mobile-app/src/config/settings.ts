export interface GoogleClients {
  webClientId: string;
  iosClientId?: string;
}

export interface Settings {
  apiUrl: string;
  googleClients?: GoogleClients;
}

/** The settings of a production build. Expo writes their values into the bundle. */
export function buildSettings(platform: string): Settings {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the Pista B server.');
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!webClientId || (platform === 'ios' && !iosClientId)) return { apiUrl };
  return { apiUrl, googleClients: { webClientId, iosClientId } };
}
