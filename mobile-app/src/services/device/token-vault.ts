import * as SecureStore from 'expo-secure-store';
import type { SavedSignIn, TokenVault } from '../world';

const KEY = 'pista-b.sign-in';

const parse = (text: string | null) => JSON.parse(text ?? 'null') as SavedSignIn | null;

export const phoneVault: TokenVault = {
  read: async () => parse(await SecureStore.getItemAsync(KEY)),
  write: (signIn) => SecureStore.setItemAsync(KEY, JSON.stringify(signIn)),
};

export const browserVault: TokenVault = {
  read: () => Promise.resolve(parse(localStorage.getItem(KEY))),
  write: (signIn) => Promise.resolve(localStorage.setItem(KEY, JSON.stringify(signIn))),
};
