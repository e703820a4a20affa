import { DAY_MS } from '@pista-b/core/calendar';
import { course, expect, History, test } from '../support/fixtures';

const chapter = course.chapter(1);

test('following Siguiente paso masters Chapter 1', async ({ phone, stack }) => {
  await phone.signIn(await stack.newAccount());
  const nextPageButton = phone.getControl(/^Siguiente$/);
  const chapterRow = phone.getControl(chapter.title);
  await phone.openTab('Teoría');
  while (!(await chapterRow.textContent()).includes('100%')) {
    await phone.openTab('Inicio');
    await phone.tapControl('Siguiente paso');
    await nextPageButton.or(phone.getControl('Continuar')).waitFor();
    if (await nextPageButton.isVisible()) {
      await phone.finishReading();
      await phone.tapControl('Volver');
    } else {
      await phone.finishSession();
      await phone.tapControl('Salir');
    }
    await phone.openTab('Teoría');
  }
  await phone.openChapter(1);
  await phone.expectText('100% dominado');
});

test('mastered concepts that are due are recommended as a review', async ({ phone, stack }) => {
  const history = new History(course, Date.now() - 30 * DAY_MS).master(chapter.topics);
  await phone.signIn(await stack.newAccount({ history: history.records }));
  await phone.tapControl(new RegExp(`${chapter.concepts.length} conceptos por repasar`));
  expect(await phone.finishSession()).toHaveLength(10);
  await phone.tapControl('Salir');
  await phone.expectText(new RegExp(`^${chapter.concepts.length - 10} conceptos por repasar`));
});

test('an exam date sets a daily goal that counts completed sessions', async ({ phone, stack }) => {
  await phone.signIn(await stack.newAccount());
  await phone.tapControl('¿Cuándo es tu examen?');
  await phone.tapControl('Mes siguiente');
  await phone.tapControl(/^10 de/, 'radio');
  await phone.tapControl('Guardar fecha');
  await phone.expectText(/Hoy llevas 0 de \d+ sesiones/);

  await phone.openTab('Teoría');
  await phone.tapControl('Sesión de todo el curso');
  await phone.finishSession();
  await phone.launchApp();
  await phone.tapControl(/Hoy llevas 1 de/);
  await phone.tapControl('Quitar la fecha');
  await phone.expectText('¿Cuándo es tu examen?');
});

test('a locked stage of the path opens the Paywall', async ({ phone, stack }) => {
  await phone.signIn(await stack.newAccount());
  await phone.tapControl('Tu camino');
  await phone.tapControl('Examen Final');
  await phone.expectText('Pista B Premium');
});
