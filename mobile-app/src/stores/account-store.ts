import type { Credentials, PasswordReset, SignIn, User } from '@pista-b/core/api';
import { courseOf, type Course } from '@pista-b/core/course';
import { createStore } from 'zustand';
import type { Outcome, Problem, SignOutReason } from '../services/api/problem';
import { createLane } from '../services/lane';
import { BundleShelf } from '../services/storage/bundle-shelf';
import { Journal } from '../services/storage/journal';
import { fetchNewerBundle } from '../services/sync/content-update';
import type { SavedSignIn, World } from '../services/world';
import { openSeat, type Seat } from './seat';

export type AccountProblem = Problem | 'storage';

/** Null when it worked, or when the learner backed out. */
type Attempt = Promise<AccountProblem | null>;

export interface AccountState {
  /** Null while nobody is signed in. */
  seat: Seat | null;
  /** Why the last sign-in ended, when it was not the learner's own sign-out. */
  endedBy: SignOutReason | null;
  register: (credentials: Credentials) => Attempt;
  logIn: (credentials: Credentials) => Attempt;
  logInWithGoogle: () => Attempt;
  mailCode: (email: string) => Attempt;
  resetPassword: (reset: PasswordReset) => Attempt;
  signOut: () => Attempt;
  deleteAccount: () => Attempt;
}

export type AccountStore = Awaited<ReturnType<typeof startAccountStore>>;

async function loadCourse(world: World): Promise<Course> {
  const shelf = await BundleShelf.open(world.storage);
  const bundle = (await shelf.newerThan(world.builtInBundle.version)) ?? world.builtInBundle;
  // A failed update changes nothing, and the next start tries again.
  fetchNewerBundle(world.api, shelf, bundle.version).catch(() => undefined);
  return courseOf(bundle);
}

/** Opens the course and resumes the last sign-in, with no need of a network. */
export async function startAccountStore(world: World) {
  const { api, vault, storage } = world;
  const [course, saved] = await Promise.all([loadCourse(world), vault.read()]);
  // A sign-in must not open a journal that a sign-out is still closing.
  const inTurn = createLane();
  const onDevice = (task: () => Promise<void>): Attempt =>
    inTurn(task).then(
      () => null,
      () => 'storage',
    );

  async function enter(signIn: SavedSignIn, user?: User) {
    const journal = await Journal.open(world, course, signIn.userId);
    if (user) {
      await journal.write({ device: { user } });
      await vault.write(signIn);
    } else if (!journal.snapshot.device.user) {
      // iOS keeps the token through an uninstall, which the learner meant as a goodbye.
      await journal.close();
      return vault.write(null);
    }
    const seat = openSeat(world, course, journal, signIn, (reason) => void leave(seat, reason));
    store.setState({ seat, endedBy: null });
  }

  const leave = (seat: Seat, endedBy: SignOutReason | null) =>
    onDevice(async () => {
      if (store.getState().seat !== seat) return;
      store.setState({ seat: null, endedBy });
      await seat.close();
      if (endedBy === 'account_deleted') {
        await Journal.erase(storage, seat.userId);
        world.documents.eraseSaved();
      }
      await vault.write(null);
    });

  async function signInBy(call: Promise<Outcome<SignIn>>): Attempt {
    const outcome = await call;
    if (!outcome.ok) return outcome.problem;
    const { token, user } = outcome.data;
    return onDevice(async () => {
      if (!store.getState().seat) await enter({ token, userId: user.id }, user);
    });
  }

  const store = createStore<AccountState>((_set, get) => ({
    seat: null,
    endedBy: null,
    register: (credentials) => signInBy(api.register(credentials)),
    logIn: (credentials) => signInBy(api.logIn(credentials)),
    resetPassword: (reset) => signInBy(api.resetPassword(reset)),

    async logInWithGoogle() {
      try {
        const idToken = await world.google?.idToken();
        return idToken ? await signInBy(api.logInWithGoogle(idToken)) : null;
      } catch {
        return 'google_refused';
      }
    },

    async mailCode(email) {
      const outcome = await api.mailCode(email);
      return outcome.ok ? null : outcome.problem;
    },

    async signOut(): Attempt {
      const { seat } = get();
      // Signing out has to work offline, so it does not wait for the server.
      void seat?.api.logOut();
      return seat && leave(seat, null);
    },

    async deleteAccount(): Attempt {
      const { seat } = get();
      if (!seat) return null;
      const outcome = await seat.api.deleteAccount();
      return outcome.ok ? leave(seat, 'account_deleted') : outcome.problem;
    },
  }));

  if (saved) await enter(saved);
  return store;
}
