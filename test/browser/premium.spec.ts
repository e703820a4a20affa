import { course, expect, History, test } from '../support/fixtures';

let account;

test.beforeEach(async ({ phone, stack }) => {
  const history = new History(course).master(course.chapter(1).topics);
  account = await stack.newAccount({ history: history.records });
  await phone.signIn(account);
  await phone.openChapter(2);
  await phone.expectText('Pista B Premium');
});

test('acceptance 10: Restore on another device removes every lock and keeps the progress', async ({
  phone,
  newPhone,
}) => {
  const otherPhone = await newPhone();
  const padlocks = otherPhone.getControl('Requiere Premium', 'img');
  await otherPhone.signIn(account);
  await otherPhone.openTab('Teoría');
  await expect(padlocks).toHaveCount(8);
  await otherPhone.openChapter(2);

  await phone.tapControl('Comprar por $9.990');
  await phone.tapControl('Pagar');
  await phone.expectText('Ya tienes Premium');

  await otherPhone.tapControl('Restaurar compra');
  await otherPhone.tapControl('Seguir estudiando');
  for (const tabName of ['Inicio', 'Práctica', 'Exámenes', 'Progreso', 'Teoría']) {
    await otherPhone.openTab(tabName);
    await expect(padlocks).toHaveCount(0);
  }
  await expect(otherPhone.getControl(course.chapter(1).title)).toContainText('100%');
});

test('a cancelled purchase leaves the Paywall unchanged', async ({ phone }) => {
  await phone.tapControl('Comprar');
  await phone.tapControl('Cancelar');
  await expect(phone.getControl('Comprar')).toBeEnabled();
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
});

test('a pending purchase shows "Procesando" and cannot be bought again', async ({ phone }) => {
  await phone.tapControl('Comprar');
  await phone.tapControl('Dejar pendiente');
  await phone.expectText('Procesando');
  await expect(phone.getControl('Comprar')).toBeHidden();
});

test('a receipt that cannot reach the server is delivered on reconnect', async ({ phone }) => {
  await phone.tapControl('Comprar');
  await phone.expectText('Tienda de prueba');
  await phone.setOffline(true);
  await phone.tapControl('Pagar');
  await phone.expectText('Procesando');
  await phone.setOffline(false);
  await phone.expectText('Ya tienes Premium');
});

test('Restore without a purchase says so', async ({ phone }) => {
  await phone.tapControl('Restaurar compra');
  await phone.expectText('No hay compras en esta cuenta');
});

test('buying offline shows "Sin conexión"', async ({ phone }) => {
  await phone.setOffline(true);
  await phone.tapControl('Comprar');
  await phone.expectText('Sin conexión');
});
