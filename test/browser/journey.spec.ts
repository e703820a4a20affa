import { SYNC_LIMITS } from '@pista-b/core/api';
import { answerClosingQuiz, driveRoute, openRoute, passPracticalExam } from '../support/driver';
import { completeExam } from '../support/exam';
import { course, expect, History, test } from '../support/fixtures';

/** Pushes the mastery of every topic, as another device would after weeks of sessions. */
async function pushCourseMastery({ api }) {
  const updatedAt = new Date().toISOString();
  const { records } = new History(course, Date.now()).master(course.topics);
  const changes = records.map((record) => ({ ...record, updatedAt }));
  while (changes.length > 0) {
    await api.sync({ cursor: null, changes: changes.splice(0, SYNC_LIMITS.changes) });
  }
}

test('a learner goes from the free tier to a certificate on a second device', async ({
  phone,
  newPhone,
  stack,
}) => {
  test.setTimeout(15 * 60_000);
  const account = await stack.newAccount();
  await phone.signIn(account);

  await test.step('use the free route and the free mock exam', async () => {
    await openRoute(phone, 1);
    await driveRoute(phone, 1);
    await answerClosingQuiz(phone, 1);
    await phone.tapControl('Salir');
    await completeExam(phone);
    await phone.tapControl('Salir');
  });

  await test.step('buy Premium', async () => {
    for (const name of ['Más ensayos con Premium', 'Comprar', 'Pagar', 'Seguir estudiando']) {
      await phone.tapControl(name);
    }
  });

  await test.step("meet the Final Exam's requirements", async () => {
    await pushCourseMastery(account);
    for (let examCount = 0; examCount < 2; examCount++) {
      await completeExam(phone);
      await phone.tapControl('Salir');
    }
    await phone.openTab('Práctica');
    await phone.tapControl('Examen práctico');
    await passPracticalExam(phone);
    await phone.expectText('Examen aprobado');
    await phone.tapControl('Volver');
  });

  await test.step('pass the Final Exam', async () => {
    await completeExam(phone, { kind: 'final' });
    await phone.tapControl('Salir');
    await phone.expectText('Tu certificado');
    await phone.openTab('Inicio');
    await phone.waitForSync();
  });

  const otherPhone = await newPhone();
  await otherPhone.signIn(account);
  await otherPhone.openTab('Exámenes');
  await otherPhone.tapControl('Tu certificado');
  await otherPhone.tapControl('Descargar PDF');
  const certificate = otherPhone.page.frameLocator('#printed-document').locator('body');
  await expect(certificate).toContainText('38 de 38');
});
