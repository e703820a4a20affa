import type { GoogleClients } from '../../config/settings';
import type { GoogleSignIn } from '../world';

export const phoneGoogle = (clients: GoogleClients): GoogleSignIn => ({
  async idToken() {
    // Loaded on use, because importing it throws where its native module is missing (Expo Go).
    const { GoogleSignin } = await import('@react-native-google-signin/google-signin');
    GoogleSignin.configure(clients);
    await GoogleSignin.hasPlayServices();
    // Forgets the last choice, so that a second learner on this phone can pick another account.
    await GoogleSignin.signOut();
    const { data } = await GoogleSignin.signIn();
    return data?.idToken ?? null;
  },
});
