import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

// With no sign-in, the only request is the check for a newer course.
jest.mock('axios');

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
process.env.EXPO_PUBLIC_API_URL = 'https://api.pistab.test';
jest.requireActual('@pista-b/mobile-app');

test('the production entry point boots to Welcome', async () => {
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const App = getRootComponent();
  await renderAsync(<App />);
  expect(await screen.findByText('Crear cuenta gratis', {}, { timeout: 30_000 })).toBeOnTheScreen();
});
