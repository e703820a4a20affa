import { readdirSync, readFileSync } from 'node:fs';
import { parseBundle } from '@pista-b/core/bundle-schema';
import { buildCourse } from '../commands/build';
import { checkCourse } from '../commands/check';
import { drawSheets } from '../commands/sheets';
import {
  linesOf,
  makeCourse,
  moduleOf,
  oneFault,
  secondChapter,
  svgOf,
  TOPIC,
  topicOf,
} from './fixture';

// The fixture is below a course's minimum size, which size.test.ts covers.
jest.mock('../checks/size', () => ({ sizeShortfalls: () => [] }));

function built(course) {
  expect(buildCourse(course.root).problems).toEqual([]);
  return course.bundle();
}

const withPicture = (svg) =>
  makeCourse({ 'pictures/cruces.ts': moduleOf('pictures', { 'c1-cruce': svg }) }).edit(
    ({ question }) =>
      Object.assign(question, { picture: 'c1-cruce', alt: 'Un cruce', situation: true }),
  );

test('the app accepts the bundle that the builder writes', () => {
  const guide = { 'guide/01-requisitos.yaml': { title: 'Requisitos', body: 'Tener 18 años.\n' } };
  const bundle = parseBundle(built(makeCourse(guide)));
  expect(bundle.questions).toHaveLength(12);
  expect(bundle.signs[0].imageRef).toBe('sign-RPI-2');
  expect(bundle.guide).toEqual([{ id: 'requisitos', title: 'Requisitos', body: 'Tener 18 años.' }]);
});

test('the key points at the answer, and each note stays with its option', () => {
  const notes = { Roja: null, Azul: 'No es azul.', Gris: 'No es gris.' };
  for (const { options, correctIndex, optionNotes } of built(makeCourse()).questions) {
    expect(options[correctIndex]).toBe('Roja');
    expect(optionNotes).toEqual(options.map((option) => notes[option]));
  }
});

test("the answer's position varies, and depends on the question's id alone", () => {
  const keys = (course) =>
    Object.fromEntries(built(course).questions.map((one) => [one.id, one.correctIndex]));
  const inOrder = keys(makeCourse());
  expect(new Set(Object.values(inOrder))).toEqual(new Set([0, 1, 2]));
  expect(keys(makeCourse().edit(({ topic }) => topic.concepts.reverse()))).toEqual(inOrder);
});

test('pages are numbered within their chapter, and a question may name its own', () => {
  const course = makeCourse({
    'course/01-siniestros/02-causas.yaml': topicOf(1, 'causas'),
    ...secondChapter(),
  });
  const { chapters, topics, questions } = built(
    course.edit(({ question }) => (question.page = 'primera')),
  );
  expect(chapters.map(({ pages }) => pages)).toEqual([4, 2]);
  expect(topics.map(({ page }) => page)).toEqual([1, 3, 1]);
  expect([0, 1, 12, 24].map((index) => questions[index].reviewPage)).toEqual([1, 2, 4, 2]);
});

test.each(['3.500', '0.30', '050', 'No', 'null', 'true'])(
  'the bare option %s stays as typed',
  (typed) => {
    const course = makeCourse();
    course.write(TOPIC, course.read(TOPIC).replace('Roja', typed));
    expect(built(course).questions[0].options).toContain(typed);
  },
);

test.each([
  ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['a BOM', (text) => `\ufeff${text}`],
  ['decomposed accents', (text) => text.normalize('NFD')],
  ['no-break spaces', (text) => text.replace(/(?<=:|señal) /g, '\u00a0')],
])('sources saved with %s build the same bytes', (_, save) => {
  const clean = makeCourse();
  const files = [
    TOPIC,
    'course/course.yaml',
    'course/01-siniestros/chapter.yaml',
    'signs/index.ts',
  ];
  const saved = makeCourse(Object.fromEntries(files.map((file) => [file, save(clean.read(file))])));
  [clean, saved].forEach(built);
  expect(saved.read('bundle.json')).toBe(clean.read('bundle.json'));
});

test.each([
  ['a broken source', (course) => course.write(TOPIC, 'id: [')],
  ['a failed check', (course) => course.edit(({ question }) => (question.answer = 'Azul'))],
])('%s leaves the last bundle intact', (_, spoil) => {
  const course = makeCourse();
  const last = built(course);
  spoil(course);
  expect(linesOf(buildCourse(course.root))).toEqual(oneFault(TOPIC));
  expect(course.bundle()).toEqual(last);
});

test('checking writes nothing', () => {
  const { root } = makeCourse();
  const before = readdirSync(root);
  expect(checkCourse(root).problems).toEqual([]);
  expect(readdirSync(root)).toEqual(before);
});

test('a minified picture keeps its size, its text and the spaces between its arc flags', () => {
  const drawn = svgOf(
    '<g><path d="M 10.00001 10 A 30 20 0 0 1 50 40"/></g><text x="9" y="9">Tú y B</text>',
  );
  const shipped = built(withPicture(drawn)).pictures['c1-cruce'];
  expect(shipped.length).toBeLessThan(drawn.length);
  for (const kept of [
    'viewBox="0 0 320 200"',
    'width="320"',
    'height="200"',
    '>Tú y B<',
    '30 20 0 0 1 ',
  ]) {
    expect(shipped).toContain(kept);
  }
});

test('malformed SVG names its file, and no bundle is written', () => {
  const { root } = withPicture(svgOf('<g>'));
  expect(linesOf(buildCourse(root))).toEqual(
    oneFault('pictures/cruces.ts: picture c1-cruce is not valid SVG'),
  );
  expect(readdirSync(root)).not.toContain('bundle.json');
});

test('the build reports its counts and each strategy beside chance', () => {
  const course = withPicture(svgOf()).edit(({ question }) => (question.answer = 'Amarilla'));
  const figures = buildCourse(course.root).figures.map((line) => line.trim().replace(/ +/g, ' '));
  expect(figures).toEqual(
    expect.arrayContaining([
      'concepts 4',
      'questions 12',
      'situations 1 8%',
      'with a picture 1 8%',
      'with a sign 0 0%',
      'longest 1 100.0% 33.3% +66.7 ±141.4',
      '"longest" is right too often (1 question), as in: c1-riesgo-a-1',
    ]),
  );
});

test('contact sheets hold the pictures with a prefix, nine to a sheet', () => {
  const pictures = Object.fromEntries(
    Array.from({ length: 10 }, (_, index) => [`c1-${index}`, svgOf()]),
  );
  const { root } = makeCourse({ 'pictures/cruces.ts': moduleOf('pictures', pictures) });
  drawSheets(root, 'c1-');
  expect(readdirSync(`${root}/sheets`)).toEqual(['c1-01.png', 'c1-02.png']);
  expect(readFileSync(`${root}/sheets/c1-01.png`).toString('latin1', 1, 4)).toBe('PNG');
  expect(linesOf(drawSheets(root, 'c2-'))).toEqual(oneFault('no ref starts with "c2-"'));
});
