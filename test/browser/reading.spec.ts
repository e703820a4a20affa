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
  await phone.tap('Leer');
  await phone.sees(reading[0].title);
});

test('a swipe turns the page in either direction', async ({ phone }) => {
  await swipeHorizontally(phone.page, 320, 100);
  await phone.sees(reading[1].title);
  await swipeHorizontally(phone.page, 100, 320);
  await phone.sees(reading[0].title);
});

test('the reader reopens on the last page viewed', async ({ phone }) => {
  await phone.tap('Siguiente');
  await phone.tap('Siguiente');
  await phone.tap('Anterior');
  await phone.tap('Volver');
  await phone.tap('Leer');
  await phone.sees(`Pág. 2 de ${reading.length}`);
});

test("a topic's last page offers a session on that topic", async ({ phone }) => {
  const topic = topics.at(-1);
  await phone.tap('Índice');
  await phone.tap(topic.reading[0].title);
  await phone.finishReading();
  await phone.tap('Practicar este tema');
  expect((await phone.question()).concept.topicId).toBe(topic.id);
});

test('a picture can be enlarged', async ({ phone }) => {
  const inlineBounds = await phone.control('Ampliar imagen').first().boundingBox();
  await phone.tap('Ampliar imagen');
  await phone.tap('Acercar');
  const enlargedBounds = await phone.page.getByRole('dialog').getByRole('img').boundingBox();
  expect(enlargedBounds.width).toBeGreaterThan(inlineBounds.width * 2);
});

test.describe('search', () => {
  test.beforeEach(({ phone }) => phone.tap('Buscar'));

  test('finds concepts, pages and signs, ignoring case and accents', async ({ phone }) => {
    await phone.type('Buscar en el curso', ' SEMAFORO ');
    await expect(phone.page.getByRole('heading')).toHaveText([
      /^Conceptos/,
      /^Páginas/,
      /^Señales/,
    ]);
  });

  test('shows only the title of a locked concept, which opens the Paywall', async ({ phone }) => {
    const { title } = course.chapter(6).concepts[0];
    await phone.type('Buscar en el curso', title);
    await phone.tap(`${title} Requiere Premium`);
    await phone.sees('Pista B Premium');
  });

  test('shows an empty state when nothing matches', async ({ phone }) => {
    await phone.type('Buscar en el curso', 'zzzz');
    await phone.sees('Sin resultados');
  });
});
