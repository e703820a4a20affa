import { course, expect, History, test } from '../support/fixtures';
import { getServerRecords } from '../support/server-records';

const createMasteredHistory = () => new History(course).master(course.chapter(1).topics).records;

test('Welcome shows the independence disclaimer', async ({ phone }) => {
  await phone.launchApp();
  await phone.expectText('herramienta educativa independiente');
});

test('each invalid field shows its own error', async ({ phone }) => {
  await phone.register({ email: 'sin-arroba', password: 'corta' });
  await phone.expectText('Escribe un correo como');
  await phone.expectText('Usa al menos 8 caracteres');
});

test('a registered e-mail is refused inline, ignoring case and spaces', async ({
  phone,
  stack,
}) => {
  const { email, password } = await stack.newAccount();
  await phone.register({ email: ` ${email.toUpperCase()} `, password });
  await phone.expectText('Ese correo ya tiene una cuenta');
});

test('a mailed code sets a new password', async ({ phone, stack }) => {
  const { email } = await stack.newAccount();
  const password = 'otra contraseña';
  await phone.launchApp();
  await phone.tapControl('Ya tengo cuenta');
  await phone.fillField('Correo', email);
  await phone.tapControl('Olvidé mi contraseña');
  await phone.tapControl('Enviar código');
  const findMail = () => stack.mailbox.find(({ to }) => to === email);
  await expect.poll(findMail).toBeDefined();

  await phone.fillField('Código', findMail().text.match(/\d{6}/)[0]);
  await phone.fillField('Contraseña nueva', password);
  await phone.tapControl('Guardar y entrar');
  await phone.signOut();
  await phone.signIn({ email, password });
  await phone.expectText('Siguiente paso');
});

test("Google sign-in opens the Google address's account", async ({ phone }) => {
  await phone.launchApp();
  await phone.tapControl('Ya tengo cuenta');
  await phone.tapControl('Continuar con Google');
  await phone.tapControl('Ajustes');
  await phone.expectText('google@pistab.test');
});

test('acceptance 12: a session completed offline reaches the server on reconnect', async ({
  phone,
  stack,
}) => {
  const account = await stack.newAccount();
  async function getServerQuestionIds() {
    const answers = await getServerRecords(account, 'answer');
    return answers.map(({ questionId }) => questionId);
  }
  await phone.signIn(account);
  await phone.setOffline(true);
  await phone.openTab('Teoría');
  await phone.tapControl('Sesión de todo el curso');
  const questions = await phone.finishSession();
  await phone.tapControl('Salir');
  await phone.openTab('Inicio');
  await phone.expectText(/Sin conexión · \d+ cambios por enviar/);
  expect(await getServerQuestionIds()).toEqual([]);

  await phone.setOffline(false);
  await phone.waitForSync();
  expect(await getServerQuestionIds()).toEqual(questions.map(({ id }) => id));
});

test("a second account on the same phone sees none of the first one's progress", async ({
  phone,
  stack,
}) => {
  await phone.signIn(await stack.newAccount({ premium: true, history: createMasteredHistory() }));
  await phone.signOut();
  await phone.signIn(await stack.newAccount());
  await phone.expectText('0 ruedas');
  await expect(phone.getControl('Teoría: 0% dominado')).toBeVisible();
  await expect(phone.getControl(/Tutor con IA.*Requiere Premium/)).toBeVisible();
});

test('the reminder setting survives a restart', async ({ phone, stack }) => {
  await phone.signIn(await stack.newAccount());
  await phone.tapControl('Ajustes');
  await phone.tapControl('Recordatorio diario', 'switch');
  await expect(phone.getControl('Recordatorio diario', 'switch')).toBeChecked();
  await phone.launchApp();
  await phone.tapControl('Ajustes');
  await expect(phone.getControl('Recordatorio diario', 'switch')).toBeChecked();
});

test('account deletion signs out every device', async ({ phone, newPhone, stack }) => {
  const account = await stack.newAccount({ history: createMasteredHistory() });
  const otherPhone = await newPhone();
  await phone.signIn(account);
  await otherPhone.signIn(account);

  await phone.tapControl('Ajustes');
  await phone.tapControl('Eliminar cuenta');
  await phone.tapControl('Eliminar para siempre');
  await phone.expectText('Tu cuenta y sus datos fueron eliminados');
  await otherPhone.launchApp();
  await otherPhone.expectText('Tu cuenta y sus datos fueron eliminados');
});

test('a second browser tab reports that the app is already open', async ({ phone, stack }) => {
  await phone.signIn(await stack.newAccount());
  const secondTab = await phone.page.context().newPage();
  await secondTab.goto(stack.url);
  await expect(secondTab.getByText('abierta en otra pestaña')).toBeVisible();
});
