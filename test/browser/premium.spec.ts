import { course, expect, History, test } from '../support/fixtures';

let account;

test.beforeEach(async ({ phone, stack }) => {
  const history = new History(course).master(course.chapter(1).topics);
  account = await stack.newAccount({ history: history.records });
  await phone.signIn(account);
  await phone.openChapter(2);
  await phone.sees('Pista B Premium');
});

test('acceptance 10: Restore on another device removes every lock and keeps the progress', async ({
  phone,
  newPhone,
}) => {
  const otherPhone = await newPhone();
  const padlocks = otherPhone.control('Requiere Premium', 'img');
  await otherPhone.signIn(account);
  await otherPhone.tab('Teoría');
  await expect(padlocks).toHaveCount(8);
  await otherPhone.openChapter(2);

  await phone.tap('Comprar por $9.990');
  await phone.tap('Pagar');
  await phone.sees('Ya tienes Premium');

  await otherPhone.tap('Restaurar compra');
  await otherPhone.tap('Seguir estudiando');
  for (const tabName of ['Inicio', 'Práctica', 'Exámenes', 'Progreso', 'Teoría']) {
    await otherPhone.tab(tabName);
    await expect(padlocks).toHaveCount(0);
  }
  await expect(otherPhone.control(course.chapter(1).title)).toContainText('100%');
});

test('a cancelled purchase leaves the Paywall unchanged', async ({ phone }) => {
  await phone.tap('Comprar');
  await phone.tap('Cancelar');
  await expect(phone.control('Comprar')).toBeEnabled();
  await expect(phone.page.getByRole('alert')).toHaveCount(0);
});

test('a pending purchase shows "Procesando" and cannot be bought again', async ({ phone }) => {
  await phone.tap('Comprar');
  await phone.tap('Dejar pendiente');
  await phone.sees('Procesando');
  await expect(phone.control('Comprar')).toBeHidden();
});

test('a receipt that cannot reach the server is delivered on reconnect', async ({ phone }) => {
  await phone.tap('Comprar');
  await phone.sees('Tienda de prueba');
  await phone.setOffline(true);
  await phone.tap('Pagar');
  await phone.sees('Procesando');
  await phone.setOffline(false);
  await phone.sees('Ya tienes Premium');
});

test('Restore without a purchase says so', async ({ phone }) => {
  await phone.tap('Restaurar compra');
  await phone.sees('No hay compras en esta cuenta');
});

test('buying offline shows "Sin conexión"', async ({ phone }) => {
  await phone.setOffline(true);
  await phone.tap('Comprar');
  await phone.sees('Sin conexión');
});
