import builtInBundle from '@pista-b/content/bundle.json';
import { localDay } from '@pista-b/core/calendar';
import { randomUUID } from 'expo-crypto';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { AppState, Platform } from 'react-native';
import type { Settings } from '../../config/settings';
import { ApiClient } from '../api/api-client';
import { httpTransport } from '../api/transport';
import type { World } from '../world';
import { browserDocuments } from './browser-documents';
import { phoneDocuments } from './phone-documents';
import { phoneGoogle } from './phone-google';
import { phoneReminders } from './phone-reminders';
import { browserVault, phoneVault } from './token-vault';

const remover = (subscription: { remove(): void }) => () => subscription.remove();

/** The device that the app runs on. Billing is left for an entry point to hand in. */
export function realWorld({ apiUrl, googleClients }: Settings): World {
  const onPhone = Platform.OS !== 'web';
  return {
    api: new ApiClient(httpTransport(apiUrl)),
    storage: { open: openDatabaseAsync, erase: deleteDatabaseAsync },
    vault: onPhone ? phoneVault : browserVault,
    billing: null,
    google: onPhone && googleClients ? phoneGoogle(googleClients) : null,
    documents: onPhone ? phoneDocuments : browserDocuments,
    reminders: onPhone ? phoneReminders : null,
    connectivity: {
      isOnline: async () => (await getNetworkStateAsync()).isConnected !== false,
      onChange: (listener) => remover(addNetworkStateListener(listener)),
    },
    clock: {
      now: () => Date.now(),
      dayOf: (ms) => localDay(ms, -new Date(ms).getTimezoneOffset()),
    },
    builtInBundle,
    newId: randomUUID,
    onForeground: (listener) =>
      remover(AppState.addEventListener('change', (state) => state === 'active' && listener())),
  };
}
