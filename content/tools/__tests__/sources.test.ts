import {
  makeCourse,
  moduleOf,
  oneFault,
  secondChapter,
  SIGN,
  svgOf,
  TOPIC,
  topicOf,
} from './fixture';

// The fixture is below a course's minimum size, which size.test.ts covers.
jest.mock('../checks/size', () => ({ sizeShortfalls: () => [] }));

test.each([
  ['an unquoted colon', 'answer: Roja', 'answer: Ojo: roja', 'quote text that holds ": "'],
  ['an unquoted #', 'answer: Roja', 'answer: Llamas al #133', '" #" cuts this text short'],
  ['an opening quotation', 'answer: Roja', 'answer: "PARE" es roja', 'must be quoted whole'],
  ['an opening asterisk', 'answer: Roja', 'answer: *Roja*', 'must be quoted whole'],
  ['text in brackets', 'answer: Roja', 'answer: [Roja]', 'answer" must be text'],
  ['an empty note', 'note: No es azul.', 'note:', 'note" is empty'],
  ['a tab', '    rule:', '\trule:', 'Tabs are not allowed'],
  ['a repeated field', '    rule:', '    title: Otro\n    rule:', 'must be unique'],
  ['an unknown field', '    rule:', '    doublepoint: true\n    rule:', 'is not a known field'],
  ['a flag in Spanish', '    rule:', '    doublePoint: sí\n    rule:', 'must be true or false'],
  ['a vague source', 'source: p. 8', 'source: el libro', 'must look like "p. 96"'],
  ['an unknown page key', 'page: segunda', 'page: tercera', 'no page of this file has that key'],
  ["another chapter's id", 'id: c1-riesgo-a', 'id: c2-riesgo-a', 'must look like c1-some-name'],
])('%s is refused with its file, line and column', (_, sound, broken, message) => {
  const course = makeCourse();
  const text = course.read(TOPIC);
  const line = text.split('\n').findIndex((one) => one.includes(sound)) + 1;
  course.write(TOPIC, text.replace(sound, broken));
  const faults = course.faults();
  expect(faults).toEqual(oneFault(message));
  expect(faults[0]).toMatch(new RegExp(`^${TOPIC}:${line}:\\d+: `));
});

test.each([
  ['wrong[0].note" is missing', ({ question }) => delete question.wrong[0].note],
  ['"concepts[0].source" is missing', ({ concept }) => delete concept.source],
  ['needs both "picture" and "alt"', ({ question }) => (question.picture = 'sign-RPI-2')],
  ['repeats the key "segunda"', ({ page }) => (page.key = 'segunda')],
  ['questions[0].id" is not allowed', ({ question }) => (question.id = 'c1-otro-1')],
])('a topic is refused when it earns: %s', (message, change) => {
  expect(makeCourse().edit(change).faults()).toEqual(oneFault(message));
});

test.each(['latin1', 'utf16le'])('a source saved as %s is refused by name', (encoding) => {
  const course = makeCourse();
  course.write(TOPIC, Buffer.from(course.read(TOPIC), encoding));
  expect(course.faults()).toEqual(oneFault(`${TOPIC}: is not UTF-8`));
});

test.each([
  [TOPIC, '', 'is empty'],
  ['course/01-siniestros/02-causas.yml', 'id: x', 'must be named like'],
  ['course/02-causas.yaml', 'id: x', 'must be named like'],
  ['guide/requisitos.yaml', 'id: x', 'must be named like'],
  ['pictures/cruces.ts', 'export const scenes = {};', 'must export "pictures"'],
  ['pictures/cruces.ts', 'throw new Error("sin auto");', 'does not load: Error: sin auto'],
  ['pictures/cruces.ts', moduleOf('pictures', { cruce: svgOf() }), '"cruce" must look like c6-'],
  ['signs/index.ts', moduleOf('signs', [{ ...SIGN, meaning: '' }]), '"[0].meaning" is empty'],
])('a bad %s is refused, not left out (%#)', (file, content, message) => {
  expect(makeCourse({ [file]: content }).faults()).toEqual(oneFault(`${file}: ${message}`));
});

test('a chapter folder needs its chapter.yaml', () => {
  const course = makeCourse({ 'course/02-principios/01-frenos.yaml': topicOf(2, 'frenos') });
  expect(course.faults()).toEqual(['course/02-principios/chapter.yaml: is missing']);
});

test('two files cannot draw the same ref', () => {
  const pictures = moduleOf('pictures', { 'c1-cruce': svgOf() });
  expect(makeCourse({ 'pictures/a.ts': pictures, 'pictures/b.ts': pictures }).faults()).toEqual(
    oneFault('pictures/b.ts: picture c1-cruce is also drawn'),
  );
});

test('one run names every broken file', () => {
  expect(makeCourse({ [TOPIC]: '', ...secondChapter('') }).faults()).toHaveLength(2);
});

test('hidden and backup files are passed over', () => {
  const course = makeCourse({ 'course/01-siniestros/._01-riesgo.yaml': 'x', [`${TOPIC}~`]: 'x' });
  expect(course.faults()).toEqual([]);
});
