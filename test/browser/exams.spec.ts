import { readyForFinal } from '../../dev/learners/test-logins';
import {
  answerQuestions,
  completeExam,
  startExam,
  submitExam,
  waitForQuestion,
} from '../support/exam';
import { course, expect, History, test } from '../support/fixtures';
import { getServerRecords } from '../support/server-records';

async function signInNewAccount(phone, stack, profile) {
  const account = await stack.newAccount(profile);
  await phone.signIn(account);
  return account;
}

/** The Exámenes tab shows the committed exam, so this also waits for the answers to be stored. */
async function leaveExam(phone, answeredCount) {
  await phone.tapControl('Salir');
  await phone.expectText(`Llevas ${answeredCount} de 35 preguntas`);
}

test.describe('the countdown', () => {
  let account;

  test.beforeEach(async ({ phone, stack }) => {
    await phone.page.clock.install();
    account = await signInNewAccount(phone, stack);
    await startExam(phone);
  });

  test('acceptance 4: the exam submits itself after 45 minutes, with a score out of 38', async ({
    phone,
  }) => {
    await phone.answerQuestion();
    await phone.page.clock.fastForward('41:00');
    await expect(phone.getControl('Tiempo restante', 'timer')).toHaveAccessibleName(/ [1-4]:\d\d$/);
    await phone.page.clock.fastForward('04:00');
    await phone.expectText(/^[12] de 38 puntos$/);
    await phone.expectText('Se acabó el tiempo');
  });

  test('expiry replaces an open confirmation with the result', async ({ phone }) => {
    await phone.tapControl('Revisar y entregar');
    await phone.tapControl('Entregar ensayo');
    await phone.page.clock.fastForward('45:00');
    await phone.expectText('0 de 38 puntos');
    await expect(phone.getControl('Sí, entregar')).toBeHidden();
  });

  test('expiry on another screen submits the exam without interrupting that screen', async ({
    phone,
  }) => {
    await leaveExam(phone, 0);
    await phone.openChapter(1);
    await phone.page.clock.fastForward('45:00');
    await expect.poll(() => getServerRecords(account, 'examAttempt')).toHaveLength(1);
    await expect(phone.getControl('Ver resultado')).toBeHidden();
    await phone.tapControl('Volver');
    await phone.tapControl('Ver resultado');
    await phone.expectText('0 de 38 puntos');
  });

  test('expiry while the app is closed submits the exam exactly once', async ({ phone }) => {
    await answerQuestions(phone, { count: 2 });
    await leaveExam(phone, 2);
    await phone.page.goto('about:blank');
    await phone.page.clock.fastForward('02:00:00');
    await phone.launchApp();
    await phone.expectText('Entregamos tu ensayo tal como lo dejaste.');
    await expect.poll(() => getServerRecords(account, 'examAttempt')).toHaveLength(1);
    await phone.launchApp();
    await phone.waitForSync();
    expect(await getServerRecords(account, 'examAttempt')).toHaveLength(1);
    expect(await getServerRecords(account, 'answer')).toHaveLength(2);
  });

  test('after a kill the exam resumes with its answers and the time left', async ({ phone }) => {
    const [, question] = await answerQuestions(phone, { count: 2 });
    await leaveExam(phone, 2);
    await phone.page.goto('about:blank');
    await phone.page.clock.fastForward('10:00');
    await phone.launchApp();
    await phone.tapControl(/Continuar examen/);
    await waitForQuestion(phone, 3);
    await expect(phone.getControl('Tiempo restante', 'timer')).toHaveAccessibleName(
      / 3[2-4]:\d\d$/,
    );
    await phone.tapControl('Anterior');
    await expect(phone.page.getByRole('radio', { checked: true })).toHaveAccessibleName(
      question.options[question.correctIndex],
    );
  });
});

test.describe('an open exam', () => {
  let account;

  test.beforeEach(async ({ phone, stack }) => {
    account = await signInNewAccount(phone, stack, { premium: true });
    await startExam(phone);
  });

  test('acceptance 5: a right and a wrong answer look the same until submission', async ({
    phone,
  }) => {
    async function getAppearanceAfterAnswer(isCorrect) {
      await phone.answerQuestion(isCorrect);
      const optionStyles = await phone.page.getByRole('radio').evaluateAll((options) =>
        options.map((option) => {
          const { backgroundColor, borderColor } = getComputedStyle(option);
          return `${option.ariaChecked} ${backgroundColor} ${borderColor}`;
        }),
      );
      const accessibilityTree = await phone.page.locator('body').ariaSnapshot();
      return {
        optionStyles: optionStyles.sort(),
        accessibilityTree: accessibilityTree.replace(/ \[checked\]|\d+:\d\d/g, ''),
      };
    }

    expect(await getAppearanceAfterAnswer(true)).toEqual(await getAppearanceAfterAnswer(false));
    await expect(phone.page.getByTestId('feedback')).toHaveCount(0);
    await submitExam(phone);
    await phone.expectText('0 de 38 puntos');
  });

  test('an answer reaches Mis errores and the server only on submission', async ({ phone }) => {
    await phone.answerQuestion(false);
    await leaveExam(phone, 1);
    await phone.launchApp();
    await phone.waitForSync();
    await phone.openTab('Teoría');
    await phone.expectText('Ninguno pendiente');
    expect(await getServerRecords(account, 'answer')).toHaveLength(0);

    await phone.openTab('Exámenes');
    await phone.tapControl('Continuar ensayo');
    await submitExam(phone);
    await phone.tapControl('Salir');
    await phone.openTab('Teoría');
    await phone.expectText('1 por corregir');
    await expect.poll(() => getServerRecords(account, 'answer')).toHaveLength(1);
  });

  test('the overview tells answered from unanswered questions', async ({ phone }) => {
    await phone.tapControl('Siguiente');
    await waitForQuestion(phone, 2);
    await phone.answerQuestion();
    await phone.tapControl('Revisar y entregar');
    await expect(phone.getControl('Pregunta 2, respondida')).toBeVisible();
    await expect(phone.getControl(/sin responder/)).toHaveCount(34);
  });

  test('three questions are marked ×2', async ({ phone }) => {
    await phone.tapControl('Revisar y entregar');
    await expect(phone.getControl(/vale 2 puntos/)).toHaveCount(3);
    await phone.tapControl(/vale 2 puntos/);
    await phone.expectText('×2 · Vale 2 puntos');
  });

  test('cancelling the confirmation and going back returns to the question', async ({ phone }) => {
    await phone.tapControl('Siguiente');
    await phone.tapControl('Revisar y entregar');
    await phone.tapControl('Entregar ensayo');
    await phone.tapControl('Seguir revisando');
    await phone.tapControl('Volver');
    await waitForQuestion(phone, 2);
  });

  test('one tap on the result drills its mistakes', async ({ phone }) => {
    const questions = await answerQuestions(phone, { isCorrect: (index) => index >= 2 });
    await submitExam(phone);
    await phone.tapControl('Practicar mis errores');
    const getSortedIds = (list) => list.map(({ id }) => id).sort();
    expect(getSortedIds(await phone.finishSession())).toEqual(getSortedIds(questions.slice(0, 2)));
  });
});

test.describe('the free ensayo', () => {
  let account;

  test.beforeEach(async ({ phone, stack }) => {
    account = await signInNewAccount(phone, stack);
  });

  test('it explains a mistake from a locked chapter', async ({ phone }) => {
    const questions = await completeExam(phone, { count: 3, isCorrect: () => false });
    const question = questions.find(({ concept }) => !concept.topic.chapter.free);
    await phone
      .getControl(/Incorrecta/)
      .filter({ hasText: question.concept.title })
      .first()
      .click();
    await phone.expectText(question.explanation);
  });

  test('it is not consumed by a submission with no answers', async ({ phone }) => {
    await completeExam(phone, { count: 0 });
    await phone.tapControl('Listo');
    await phone.tapControl('Rendir un ensayo');
    await phone.expectText('Este es tu ensayo gratis');
  });

  test('it is consumed by a submission with one answer', async ({ phone }) => {
    await completeExam(phone, { count: 1 });
    await phone.tapControl('Salir');
    await phone.tapControl('Más ensayos con Premium');
    await expect(phone.getControl('Restaurar')).toBeVisible();
  });

  test('its start screen locks once another device has consumed it', async ({
    phone,
    newPhone,
  }) => {
    await phone.openTab('Exámenes');
    await phone.tapControl('Rendir un ensayo');
    await phone.setOffline(true);
    const otherPhone = await newPhone();
    await otherPhone.signIn(account);
    await completeExam(otherPhone, { count: 1 });
    await expect.poll(() => getServerRecords(account, 'examAttempt')).toHaveLength(1);
    await phone.setOffline(false);
    await phone.expectText('Ya usaste tu ensayo gratis');
    await expect(phone.getControl('Comenzar ensayo')).toBeHidden();
  });
});

test.describe('the Final Exam', () => {
  test('acceptance 9: with two passed ensayos the lock screen lists and links the third', async ({
    phone,
    stack,
  }) => {
    const history = new History(course)
      .master(course.topics)
      .passRoutes('single')
      .passRoutes('exam')
      .passExam('mock')
      .passExam('mock');
    await signInNewAccount(phone, stack, { premium: true, history: history.records });
    await phone.openTab('Exámenes');
    await phone.tapControl('Examen Final');
    await phone.expectText('Cumples 4 de sus 5 requisitos.');
    await phone.tapControl('1 ensayo aprobado más');
    await expect(phone.getControl('Comenzar ensayo')).toBeVisible();
  });

  test('a pass leads to a certificate with its score', async ({ phone, stack }) => {
    await signInNewAccount(phone, stack, { premium: true, history: readyForFinal(course).records });
    await completeExam(phone, { kind: 'final' });
    await phone.tapControl('Ver certificado');
    await phone.expectText('Certificado de preparación');
    await phone.expectText('38 de 38 puntos');
  });
});

test.describe('the certificate', () => {
  let account;

  const getPrintedBody = (phone) => phone.page.frameLocator('#printed-document').locator('body');

  /** Headless Chromium has no print dialog or share sheet, so their calls are recorded. */
  function recordSystemCalls() {
    top.systemCalls ??= [];
    window.print = () => top.systemCalls.push('print');
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => void top.systemCalls.push(`share ${files[0].name}`);
  }

  async function openCertificate(phone) {
    await phone.openTab('Exámenes');
    await phone.tapControl('Tu certificado');
  }

  test.beforeEach(async ({ phone, stack }) => {
    await phone.page.addInitScript(recordSystemCalls);
    const history = new History(course).at(Date.parse('2026-11-20T12:00:00')).passExam('final');
    account = await signInNewAccount(phone, stack, { premium: true, history: history.records });
    await openCertificate(phone);
  });

  test('acceptance 11: Download prints the date and score, and Share opens the share sheet', async ({
    phone,
  }) => {
    await phone.tapControl('Descargar PDF');
    for (const text of [
      '20 de noviembre de 2026',
      '37 de 38 puntos',
      'No es un documento oficial',
    ]) {
      await expect(getPrintedBody(phone)).toContainText(text);
    }
    await phone.tapControl('Compartir');
    await expect
      .poll(() => phone.page.evaluate('systemCalls'))
      .toEqual(['print', 'share certificado-pista-b-2026-11-20.html']);
  });

  test('markup in the typed name is printed as text', async ({ phone }) => {
    const name = `<b>Ñandú</b> O'Higgins & "Co"`;
    await phone.fillField('Tu nombre (opcional)', name);
    await phone.tapControl('Descargar PDF');
    await expect(getPrintedBody(phone)).toContainText(name);
  });

  test('the typed name is kept after a restart', async ({ phone }) => {
    await phone.fillField('Tu nombre (opcional)', 'Javiera Muñoz');
    await phone.tapControl('Volver');
    await expect.poll(() => getServerRecords(account, 'preference')).toHaveLength(1);
    await phone.launchApp();
    await openCertificate(phone);
    await phone.expectText('Javiera Muñoz');
  });

  test('offline, Share says "Sin conexión" and only Download works', async ({ phone }) => {
    await phone.setOffline(true);
    await phone.tapControl('Compartir');
    await phone.expectText('Sin conexión');
    await phone.tapControl('Descargar PDF');
    await expect.poll(() => phone.page.evaluate('systemCalls')).toEqual(['print']);
  });
});
