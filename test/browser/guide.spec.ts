import { course, expect, test } from '../support/fixtures';

test.beforeEach(async ({ phone, stack }) => {
  await phone.signIn(await stack.newAccount());
  await phone.tab('Teoría');
  await phone.tap('Guía');
});

test('a section of Conducir en Chile links to the next one', async ({ phone }) => {
  const [firstSection, secondSection] = course.guide;
  await phone.tap(firstSection.title);
  await expect(phone.control(firstSection.title, 'heading')).toBeVisible();
  await phone.tap('Siguiente');
  await expect(phone.control(secondSection.title, 'heading')).toBeInViewport();
});

test.describe('the sign grid', () => {
  const searchSigns = (phone, query) => phone.type('Buscar por nombre o código', query);

  test.beforeEach(({ phone }) => phone.tab('Señales'));

  test('filters by family', async ({ phone }) => {
    await expect(phone.control('RPI-2 Pare')).toBeVisible();
    await phone.tap('Transitorias', 'radio');
    await expect(phone.control('PT-1 Trabajos en la vía')).toBeVisible();
    await expect(phone.control('RPI-2 Pare')).toBeHidden();
  });

  test('ignores case and accents in a search', async ({ phone }) => {
    await searchSigns(phone, 'BADEN');
    await expect(phone.control('PG-10 Badén')).toBeInViewport();
  });

  test('finds a sign by its code', async ({ phone }) => {
    await searchSigns(phone, 'pe-12');
    await expect(phone.control('PE-12 Peligro')).toBeInViewport();
  });

  test('shows an empty state when no sign matches', async ({ phone }) => {
    await searchSigns(phone, 'zzz (');
    await phone.sees('Ninguna señal coincide');
  });

  test("opens a sign's picture, code and meaning", async ({ phone }) => {
    await phone.tap('RPI-2 Pare');
    await phone.sees('Señal RPI-2');
    await expect(phone.control('Señal Pare', 'img')).toBeVisible();
    await phone.sees(course.signs.find(({ code }) => code === 'RPI-2').meaning);
  });
});

test.describe('the distance simulator', () => {
  const getSegmentWidth = async (phone, phase) =>
    (await phone.page.getByTestId(`${phase}-segment`).boundingBox()).width;

  test.beforeEach(({ phone }) => phone.tab('Distancia'));

  test('acceptance 8: 60 km/h on a dry road gives a total of 36,9 m', async ({ phone }) => {
    await phone.sees('60 km/h');
    await expect(phone.control('Calzada seca', 'tab')).toHaveAttribute('aria-selected', 'true');
    await phone.sees('16,7 m');
    await phone.sees('20,2 m');
    await phone.sees('36,9 m');
  });

  test('extends the braking segment on a wet road', async ({ phone }) => {
    await phone.tab('Mojada');
    await phone.sees('52,1 m');
    const reactionWidth = await getSegmentWidth(phone, 'reaction');
    await expect
      .poll(() => getSegmentWidth(phone, 'braking'))
      .toBeCloseTo((reactionWidth * 35.4) / 16.7, 0);
  });

  test('changes the speed by 5 km/h with a button', async ({ phone }) => {
    await phone.tap('Bajar la velocidad');
    await phone.sees('55 km/h');
    await phone.sees('32,3 m');
  });

  test('stops at 120 km/h when the slider is dragged past its end', async ({ phone }) => {
    const slider = phone.control('Velocidad', 'slider');
    await slider.hover();
    const { x, y, width, height } = await slider.boundingBox();
    await phone.page.mouse.down();
    await phone.page.mouse.move(x + width + 40, y + height / 2, { steps: 10 });
    await phone.page.mouse.up();
    await phone.sees('120 km/h');
    await expect(phone.control('Subir la velocidad')).toBeDisabled();
  });
});
