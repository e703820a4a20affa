import { playStrategies } from '../guessing/play';

const STEM = '¿Qué haces si se revienta un neumático?';
const question = (options, correctIndex) => ({
  id: `key-${correctIndex}`,
  text: STEM,
  options,
  correctIndex,
});
const scoreOf = (name, questions) =>
  playStrategies(questions).find(({ strategy }) => strategy === name);

/** "longest" on a bank where it is right `hits` times in `size`. */
const longest = (hits, size) =>
  scoreOf(
    'longest',
    Array.from({ length: size }, (_, index) => question(['xxx', 'xx', 'x'], index < hits ? 0 : 1)),
  );

test.each([
  ['longest', 'Una bastante larga', 'Corta', 'Mediana'],
  ['shortest', 'Corta', 'Una bastante larga', 'Mediana'],
  ['most cautious', 'Te detienes y esperas', 'Sigues', 'Reduces'],
  ['most cautious', 'Cruzas', 'Cruzas sin detenerte', 'Aceleras'],
  ['without siempre/nunca/solo', 'De noche', 'Sólo de día', 'Nunca'],
  ['middle number', '50 km/h', '40 km/h', '100 km/h'],
  ['middle number', '1.500 kg', '750 kg', '3.500 kg'],
  ['middle number', '0,5 g/l', '0,31 g/l', '0,8 g/l'],
  ['middle number', '6 meses', '45 días', '2 años'],
  ['middle number', 'Tres segundos', 'Un segundo', 'Cinco segundos'],
  ['echoes the stem', 'Miras los neumáticos', 'Haces señas', 'Frenas'],
  ['starts with No', 'No, nunca', 'Sí, de día', 'Normalmente'],
  ['the only Sí or No', 'Sí, de día', 'No, nunca', 'No, salvo de noche'],
  ['with aunque/puede', 'Sigues, aunque llueva', 'Sigues de día', 'Esperas'],
  ['with aunque/puede', 'Podría patinar', 'Frena antes', 'Gasta más'],
  ['without para/porque/pero', 'Sigues', 'Frenas para mirar', 'Sigues, pero lento'],
  ['without para/porque/pero', 'Sigues', 'Frenas porque llueve', 'Esperas, ya que llueve'],
])('"%s" picks "%s" over "%s" and "%s"', (name, ...options) => {
  expect(scoreOf(name, [question(options, 0)])).toMatchObject({ played: 1, score: 100 });
});

test('a tie is split', () => {
  expect(scoreOf('middle number', [question(['1', '2', '3', '4'], 1)])).toMatchObject({
    score: 50,
    chance: 25,
  });
});

test('questions that a strategy cannot tell apart do not dilute its score or its chance', () => {
  const blind = Array(500).fill(question(['10 m', 'Lejos', '30 m', '40 m'], 0));
  const result = scoreOf('middle number', [
    ...blind,
    ...Array(20).fill(question(['1', '2', '3'], 1)),
  ]);
  expect(result).toMatchObject({ played: 20, score: 100, fails: true });
  expect(result.chance).toBeCloseTo(100 / 3);
});

test('a small bank fails at three standard errors, above or below chance', () => {
  expect(longest(24, 72).limit).toBeCloseTo(300 * Math.sqrt(((1 / 3) * (2 / 3)) / 72));
  expect([11, 13, 35, 37].map((hits) => longest(hits, 72).fails)).toEqual([
    true,
    false,
    false,
    true,
  ]);
});

test('a large bank fails at five points, above or below chance', () => {
  expect([424, 426, 574, 576].map((hits) => longest(hits, 1500).fails)).toEqual([
    true,
    false,
    false,
    true,
  ]);
});

test('the questions named are those that push the score away from chance', () => {
  expect(longest(8, 10).pushers).toEqual(Array(8).fill('key-0'));
  expect(longest(1, 10).pushers).toEqual(Array(9).fill('key-1'));
});

test('no strategy fails on an empty bank', () => {
  expect(playStrategies([]).filter(({ fails }) => fails)).toEqual([]);
});
