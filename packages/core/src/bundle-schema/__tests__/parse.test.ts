import { parseBundle, referenceFaults } from '..';

const question = (variation) => ({
  id: `c1-pare-${variation}`,
  conceptId: 'c1-pare',
  variation,
  text: '¿Qué haces ante esta señal?',
  imageRef: 'sign-RPI-2',
  imageAlt: 'Una señal roja de ocho lados',
  options: ['Sigues', 'Te detienes', 'Reduces'],
  correctIndex: 1,
  optionNotes: ['Obliga a detenerse.', null, 'Reducir no basta.'],
  explanation: 'Obliga a una detención completa.',
  reviewPage: 1,
});

const sound = () => ({
  version: 1,
  chapters: [{ id: 1, title: 'Señales', summary: 'Resumen', pages: 1, free: true }],
  topics: [{ id: 't1-prioridad', chapterId: 1, title: 'Prioridad', page: 1 }],
  concepts: [
    {
      id: 'c1-pare',
      topicId: 't1-prioridad',
      title: 'PARE',
      rule: 'Detente.',
      source: 'p. 80',
      doublePoint: false,
    },
  ],
  questions: [question(1), question(2)],
  pages: [
    {
      chapterId: 1,
      number: 1,
      topicId: 't1-prioridad',
      title: 'PARE',
      body: '![La señal](sign-RPI-2)',
    },
  ],
  signs: [
    {
      code: 'RPI-2',
      name: 'Pare',
      family: 'reglamentaria',
      meaning: 'Detente.',
      imageRef: 'sign-RPI-2',
    },
  ],
  routes: [],
  guide: [{ id: 'requisitos', title: 'Requisitos', body: 'Texto' }],
  pictures: { 'sign-RPI-2': '<svg/>' },
});

function changed(list, fields) {
  const bundle = sound();
  Object.assign(bundle[list][0], fields);
  return bundle;
}

test('a sound bundle comes back as it was', () => {
  expect(parseBundle(sound())).toEqual(sound());
});

test('fields added by a later release pass', () => {
  const later = { ...changed('questions', { difficulty: 3 }), glossary: [] };
  expect(parseBundle(later)).toEqual(later);
});

test.each([[undefined], [null], ['<html>'], [[]], [{}], [{ ...sound(), version: '2' }]])(
  'what is not a bundle is refused (%#)',
  (value) => expect(() => parseBundle(value)).toThrow(/^Invalid bundle: /),
);

test.each([
  ['questions', { options: ['Una'] }, '"questions[0].options" must contain at least 2'],
  ['questions', { imageAlt: undefined }, 'without its required peers [imageAlt]'],
  ['signs', { family: 'otra' }, '"signs[0].family" must be one of'],
  ['chapters', { pages: 2 }, 'chapter 1 counts 2 pages but has 1'],
  ['pages', { number: 2 }, 'chapter 1 must number its pages in order'],
  ['topics', { page: 2 }, 'topic t1-prioridad starts on page 1, not on page 2'],
  ['questions', { conceptId: 'c1-otro' }, 'c1-pare-1 refers to concept c1-otro'],
  ['questions', { reviewPage: 2 }, 'c1-pare-1 refers to page 1/2'],
  ['questions', { imageRef: 'constructor' }, 'c1-pare-1 refers to picture constructor'],
  ['questions', { correctIndex: 3 }, 'c1-pare-1 has a correctIndex past its last option'],
  ['questions', { correctIndex: 0 }, 'c1-pare-1 needs a note for each wrong option'],
  ['questions', { optionNotes: ['Nota', null] }, 'c1-pare-1 needs a note for each wrong option'],
  ['questions', { variation: 2 }, 'concept c1-pare repeats a variation number'],
  ['signs', { imageRef: 'nada' }, 'sign RPI-2 refers to picture nada'],
  ['pages', { body: 'Mira:\n\n![Un cruce](nada)' }, 'page 1/1 refers to picture nada'],
  ['guide', { body: '![Un cruce](nada)' }, 'guide requisitos refers to picture nada'],
])('%s with %j is refused by name', (list, fields, message) => {
  expect(() => parseBundle(changed(list, fields))).toThrow(message);
});

test.each([
  ['topics', { chapterId: 2 }, 'topic', 'refers to chapter 2, which does not exist'],
  ['topics', { chapterId: 2 }, 'chapter', 'has no topic'],
  ['concepts', { topicId: 't1-otro' }, 'concept', 'refers to topic t1-otro, which does not exist'],
  ['concepts', { topicId: 't1-otro' }, 'topic', 'has no concept'],
  ['pages', { topicId: 't1-otro' }, 'page', 'refers to topic t1-otro, which does not exist'],
  ['pages', { topicId: 't1-otro' }, 'topic', 'has no reading page'],
])('%s with %j gives a fault of the %s', (list, fields, kind, message) => {
  expect(referenceFaults(changed(list, fields))).toContainEqual(
    expect.objectContaining({ kind, message }),
  );
});

test.each(['chapters', 'topics', 'concepts', 'questions', 'pages', 'signs', 'guide'])(
  'an id repeated in %s is refused',
  (list) => {
    const bundle = sound();
    bundle[list].push(bundle[list][0]);
    expect(() => parseBundle(bundle)).toThrow('shares its id');
  },
);

test('a concept whose questions are all retired is refused', () => {
  const bundle = { ...sound(), questions: [{ ...question(1), retired: true }] };
  expect(() => parseBundle(bundle)).toThrow('concept c1-pare has no live question');
});

const createRoute = (overrides) => ({
  id: 4,
  mapJson: { signs: [] },
  rules: { instructions: [] },
  checkpointQuestionIds: [],
  quizQuestionIds: [],
  ...overrides,
});

test('a route shows only signs that the bundle has a picture for', () => {
  const routes = [createRoute({ mapJson: { signs: [{ imageRef: 'sign-XX-1' }] } })];
  expect(referenceFaults({ ...changed('questions', {}), routes })).toEqual([
    { kind: 'route', id: 4, message: 'refers to picture sign-XX-1, which does not exist' },
  ]);
});

test('a route asks only live questions', () => {
  const routes = [
    createRoute({
      checkpointQuestionIds: ['c1-pare-1', 'c1-pare-2'],
      quizQuestionIds: ['c1-nada-1'],
    }),
  ];
  expect(referenceFaults({ ...changed('questions', { retired: true }), routes })).toEqual([
    { kind: 'route', id: 4, message: 'asks question c1-pare-1, which is retired' },
    { kind: 'route', id: 4, message: 'refers to question c1-nada-1, which does not exist' },
  ]);
});
