import { DAY_MS } from '@pista-b/core/calendar';
import { course, expect, History, test } from '../support/fixtures';

const chapter = course.chapter(1);

test('following Siguiente paso masters Chapter 1', async ({ phone, stack }) => {
  await phone.signIn(await stack.newAccount());
  const nextPageButton = phone.control(/^Siguiente$/);
  const chapterRow = phone.control(chapter.title);
  await phone.tab('Teoría');
  while (!(await chapterRow.textContent()).includes('100%')) {
    await phone.tab('Inicio');
    await phone.tap('Siguiente paso');
    await nextPageButton.or(phone.control('Continuar')).waitFor();
    if (await nextPageButton.isVisible()) {
      await phone.finishReading();
      await phone.tap('Volver');
    } else {
      await phone.finishSession();
      await phone.tap('Salir');
    }
    await phone.tab('Teoría');
  }
  await phone.openChapter(1);
  await phone.sees('100% dominado');
});

test('mastered concepts that are due are recommended as a review', async ({ phone, stack }) => {
  const history = new History(course, Date.now() - 30 * DAY_MS).master(chapter.topics);
  await phone.signIn(await stack.newAccount({ history: history.records }));
  await phone.tap(new RegExp(`${chapter.concepts.length} conceptos por repasar`));
  expect(await phone.finishSession()).toHaveLength(10);
  await phone.tap('Salir');
  await phone.sees(new RegExp(`^${chapter.concepts.length - 10} conceptos por repasar`));
});

test('an exam date sets a daily goal that counts completed sessions', async ({ phone, stack }) => {
  await phone.signIn(await stack.newAccount());
  await phone.tap('¿Cuándo es tu examen?');
  await phone.tap('Mes siguiente');
  await phone.tap(/^10 de/, 'radio');
  await phone.tap('Guardar fecha');
  await phone.sees(/Hoy llevas 0 de \d+ sesiones/);

  await phone.tab('Teoría');
  await phone.tap('Sesión de todo el curso');
  await phone.finishSession();
  await phone.open();
  await phone.tap(/Hoy llevas 1 de/);
  await phone.tap('Quitar la fecha');
  await phone.sees('¿Cuándo es tu examen?');
});

test('a locked stage of the path opens the Paywall', async ({ phone, stack }) => {
  await phone.signIn(await stack.newAccount());
  await phone.tap('Tu camino');
  await phone.tap('Examen Final');
  await phone.sees('Pista B Premium');
});
