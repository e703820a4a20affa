import { phoneGoogle } from '@pista-b/mobile-app/src/services/device/phone-google';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import * as Notifications from 'expo-notifications';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { DeviceEventEmitter, Platform } from 'react-native';
import { History } from '../../dev/learners/history';
import { bundle, course } from '../support/course';
import { expectText, launchApp, tapControl } from './app-driver';

jest.mock('expo-print');
jest.mock('expo-sharing');
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signOut: jest.fn(),
    signIn: jest.fn(),
  },
}));

beforeEach(() => jest.clearAllMocks());

test('a session runs to its summary', async () => {
  await launchApp({});
  await tapControl(/^Teoría$/);
  await tapControl('Sesión de todo el curso');
  for (const { questions } of course.concepts.slice(0, 10)) {
    const [{ text, options, correctIndex }] = questions;
    await expectText(text);
    await fireEventAsync.press(screen.getByLabelText(options[correctIndex]));
    await tapControl(/^Continuar$/);
  }
  await expectText('10 correctas de 10');
});

test('a screen that crashes offers a way back', async () => {
  await launchApp({}, { builtInBundle: { ...bundle, guide: null } });
  const logError = jest.spyOn(console, 'error').mockImplementation();
  await tapControl(/^Teoría$/);
  await tapControl('Guía');
  await expectText('Esta pantalla tuvo un problema');
  await tapControl('Volver');
  await expectText('Capítulos');
  logError.mockRestore();
});

if (Platform.OS === 'android') {
  test('the back button asks before leaving a drive', async () => {
    await launchApp({});
    for (const name of ['Práctica', 'Manejar la ruta 1', 'Comenzar ruta']) await tapControl(name);
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    await expectText('¿Salir de la ruta?');
  });
}

describe('Google sign-in', () => {
  async function signInWithGoogle(response) {
    GoogleSignin.signIn.mockResolvedValue(response);
    await launchApp(undefined, { google: phoneGoogle({ webClientId: 'web-client' }) });
    await tapControl('Ya tengo cuenta');
    await tapControl('Continuar con Google');
  }

  test('opens the account of the ID token', async () => {
    await signInWithGoogle({ type: 'success', data: { idToken: 'dev-google:ana@pistab.test' } });
    await tapControl('Ajustes');
    await expectText('ana@pistab.test');
  });

  test('shows no error when it is cancelled', async () => {
    await signInWithGoogle({ type: 'cancelled', data: null });
    await screen.findByRole('button', { name: 'Continuar con Google', disabled: false });
    expect(screen.queryByText('No pudimos entrar con Google')).toBeNull();
  });
});

test('the Paywall says that buying is unavailable when there is no billing', async () => {
  await launchApp({});
  await tapControl('Tutor con IA');
  await expectText('La compra no está disponible en esta versión.');
});

describe('enabling the reminder', () => {
  async function enableReminder() {
    await launchApp({});
    await tapControl('Ajustes');
    await fireEventAsync(await screen.findByLabelText('Recordatorio diario'), 'valueChange', true);
  }

  test('schedules a daily notification at 20:00', async () => {
    await enableReminder();
    await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalled());
    const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(trigger).toMatchObject({ type: 'daily', hour: 20, minute: 0 });
  });

  test('explains a denied permission', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
    await enableReminder();
    await expectText('Las notificaciones están desactivadas');
  });
});

describe('the certificate', () => {
  const savedPdfUri = expect.stringMatching(/\/document\/documentos\/.+\.pdf$/);

  beforeEach(async () => {
    const temporaryPdf = new File(Paths.cache, 'print.pdf');
    temporaryPdf.create({ overwrite: true });
    Print.printToFileAsync.mockResolvedValue({ uri: temporaryPdf.uri });
    Sharing.isAvailableAsync.mockResolvedValue(true);
    await launchApp({ premium: true, history: new History(course).passExam('final').records });
    await tapControl('Exámenes');
    await tapControl('Tu certificado');
  });

  test('is saved and opened as a PDF', async () => {
    await tapControl('Descargar PDF');
    await waitFor(() => expect(Print.printAsync).toHaveBeenCalledWith({ uri: savedPdfUri }));
  });

  test('is passed to the share sheet as a PDF', async () => {
    await tapControl('Compartir');
    const options = expect.objectContaining({ mimeType: 'application/pdf' });
    await waitFor(() => expect(Sharing.shareAsync).toHaveBeenCalledWith(savedPdfUri, options));
  });
});
