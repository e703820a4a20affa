import { appIn } from '@pista-b/mobile-app/App';
import { realWorld } from '@pista-b/mobile-app/src/services/device/real-world';
import { configure, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { enrol } from '../../dev/learners/enrol';
import { CONTROL_ROLES, createNamePattern } from '../support/control-name';
import { bundle } from '../support/course';
import { createCredentials } from '../support/credentials';
import { startMemoryBackend } from '../support/memory-backend';

const CONTROL_ROLE_PATTERN = new RegExp(`^(${CONTROL_ROLES.join('|')})$`);
let backend;

configure({ asyncUtilTimeout: 30_000 });
beforeAll(async () => {
  backend = await startMemoryBackend({ bundle });
});
afterAll(() => backend.stop());

export async function tapControl(name) {
  const [control] = await screen.findAllByRole(CONTROL_ROLE_PATTERN, {
    name: createNamePattern(name),
  });
  await fireEventAsync.press(control);
}

export async function expectText(text) {
  const [element] = await screen.findAllByText(text, { exact: false });
  expect(element).toBeOnTheScreen();
}

async function signIn({ email, password }) {
  await tapControl('Ya tengo cuenta');
  await fireEventAsync.changeText(await screen.findByLabelText('Correo'), email);
  await fireEventAsync.changeText(await screen.findByLabelText('Contraseña'), password);
  await tapControl('Entrar');
  await expectText('Avance respaldado');
}

/** Renders the app with its phone adapters. With a `profile`, signs in to a new account. */
export async function launchApp(profile, worldOverrides) {
  const world = { ...realWorld({ apiUrl: backend.url }), ...worldOverrides };
  await world.vault.write(null);
  const App = appIn(world);
  await renderAsync(<App />);
  if (!profile) return;
  const credentials = createCredentials();
  await enrol(backend.url, { ...credentials, ...profile });
  await signIn(credentials);
}
