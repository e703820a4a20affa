import { course, expect, test } from '../support/fixtures';

const { reading, topics } = course.chapter(1);
const SWIPE_STEP_COUNT = 8;

async function swipeHorizontally(page, fromX, toX) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [{ x: fromX, y: 200 }]);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    const x = fromX + ((toX - fromX) * step) / SWIPE_STEP_COUNT;
    await dispatchTouch('touchMove', [{ x, y: 200 }]);
  }
  await dispatchTouch('touchEnd', []);
}

test.beforeEach(async ({ phone, stack }) => {
  await phone.signIn(await stack.newAccount());
  await phone.openChapter(1);
  await phone.tapControl('Leer');
  await phone.expectText(reading[0].title);
});

test('a swipe turns the page in either direction', async ({ phone }) => {
  await swipeHorizontally(phone.page, 320, 100);
  await phone.expectText(reading[1].title);
  await swipeHorizontally(phone.page, 100, 320);
  await phone.expectText(reading[0].title);
});

test('the reader reopens on the last page viewed', async ({ phone }) => {
  await phone.tapControl('Siguiente');
  await phone.tapControl('Siguiente');
  await phone.tapControl('Anterior');
  await phone.tapControl('Volver');
  await phone.tapControl('Leer');
  await phone.expectText(`Pág. 2 de ${reading.length}`);
});

test("a topic's last page offers a session on that topic", async ({ phone }) => {
  const topic = topics.at(-1);
  await phone.tapControl('Índice');
  await phone.tapControl(topic.reading[0].title);
  await phone.finishReading();
  await phone.tapControl('Practicar este tema');
  expect((await phone.getQuestion()).concept.topicId).toBe(topic.id);
});

test('a picture can be enlarged', async ({ phone }) => {
  const inlineBounds = await phone.getControl('Ampliar imagen').first().boundingBox();
  await phone.tapControl('Ampliar imagen');
  await phone.tapControl('Acercar');
  const enlargedBounds = await phone.page.getByRole('dialog').getByRole('img').boundingBox();
  expect(enlargedBounds.width).toBeGreaterThan(inlineBounds.width * 2);
});

test.describe('search', () => {
  test.beforeEach(({ phone }) => phone.tapControl('Buscar'));

  test('finds concepts, pages and signs, ignoring case and accents', async ({ phone }) => {
    await phone.fillField('Buscar en el curso', ' SEMAFORO ');
    await expect(phone.page.getByRole('heading')).toHaveText([
      /^Conceptos/,
      /^Páginas/,
      /^Señales/,
    ]);
  });

  test('shows only the title of a locked concept, which opens the Paywall', async ({ phone }) => {
    const { title } = course.chapter(6).concepts[0];
    await phone.fillField('Buscar en el curso', title);
    await phone.tapControl(`${title} Requiere Premium`);
    await phone.expectText('Pista B Premium');
  });

  test('shows an empty state when nothing matches', async ({ phone }) => {
    await phone.fillField('Buscar en el curso', 'zzzz');
    await phone.expectText('Sin resultados');
  });
});
