import { course, expect, test } from '../support/fixtures';

test.beforeEach(async ({ phone, stack }) => {
  await phone.signIn(await stack.newAccount());
  await phone.openTab('Teoría');
  await phone.tapControl('Guía');
});

test('a section of Conducir en Chile links to the next one', async ({ phone }) => {
  const [firstSection, secondSection] = course.guide;
  await phone.tapControl(firstSection.title);
  await expect(phone.getControl(firstSection.title, 'heading')).toBeVisible();
  await phone.tapControl('Siguiente');
  await expect(phone.getControl(secondSection.title, 'heading')).toBeInViewport();
});

test.describe('the sign grid', () => {
  const searchSigns = (phone, query) => phone.fillField('Buscar por nombre o código', query);

  test.beforeEach(({ phone }) => phone.openTab('Señales'));

  test('filters by family', async ({ phone }) => {
    await expect(phone.getControl('RPI-2 Pare')).toBeVisible();
    await phone.tapControl('Transitorias', 'radio');
    await expect(phone.getControl('PT-1 Trabajos en la vía')).toBeVisible();
    await expect(phone.getControl('RPI-2 Pare')).toBeHidden();
  });

  test('ignores case and accents in a search', async ({ phone }) => {
    await searchSigns(phone, 'BADEN');
    await expect(phone.getControl('PG-10 Badén')).toBeInViewport();
  });

  test('finds a sign by its code', async ({ phone }) => {
    await searchSigns(phone, 'pe-12');
    await expect(phone.getControl('PE-12 Peligro')).toBeInViewport();
  });

  test('shows an empty state when no sign matches', async ({ phone }) => {
    await searchSigns(phone, 'zzz (');
    await phone.expectText('Ninguna señal coincide');
  });

  test("opens a sign's picture, code and meaning", async ({ phone }) => {
    await phone.tapControl('RPI-2 Pare');
    await phone.expectText('Señal RPI-2');
    await expect(phone.getControl('Señal Pare', 'img')).toBeVisible();
    await phone.expectText(course.signs.find(({ code }) => code === 'RPI-2').meaning);
  });
});

test.describe('the distance simulator', () => {
  const getSegmentWidth = async (phone, phase) =>
    (await phone.page.getByTestId(`${phase}-segment`).boundingBox()).width;

  test.beforeEach(({ phone }) => phone.openTab('Distancia'));

  test('acceptance 8: 60 km/h on a dry road gives a total of 36,9 m', async ({ phone }) => {
    await phone.expectText('60 km/h');
    await expect(phone.getControl('Calzada seca', 'tab')).toHaveAttribute('aria-selected', 'true');
    await phone.expectText('16,7 m');
    await phone.expectText('20,2 m');
    await phone.expectText('36,9 m');
  });

  test('extends the braking segment on a wet road', async ({ phone }) => {
    await phone.openTab('Mojada');
    await phone.expectText('52,1 m');
    const reactionWidth = await getSegmentWidth(phone, 'reaction');
    await expect
      .poll(() => getSegmentWidth(phone, 'braking'))
      .toBeCloseTo((reactionWidth * 35.4) / 16.7, 0);
  });

  test('changes the speed by 5 km/h with a button', async ({ phone }) => {
    await phone.tapControl('Bajar la velocidad');
    await phone.expectText('55 km/h');
    await phone.expectText('32,3 m');
  });

  test('stops at 120 km/h when the slider is dragged past its end', async ({ phone }) => {
    const slider = phone.getControl('Velocidad', 'slider');
    await slider.hover();
    const { x, y, width, height } = await slider.boundingBox();
    await phone.page.mouse.down();
    await phone.page.mouse.move(x + width + 40, y + height / 2, { steps: 10 });
    await phone.page.mouse.up();
    await phone.expectText('120 km/h');
    await expect(phone.getControl('Subir la velocidad')).toBeDisabled();
  });
});
