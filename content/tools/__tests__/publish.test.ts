import { buildCourse } from '../commands/build';
import { publishCourse } from '../commands/publish';
import { conceptOf, linesOf, makeCourse, oneFault, questionOf } from './fixture';

// The fixture is below a course's minimum size, which size.test.ts covers.
jest.mock('../checks/size', () => ({ sizeShortfalls: () => [] }));

const FIRST = 'c1-riesgo-a-1';

/** Publishes, and gives the version on which the three written files agree. */
function publish(course, corrected = []) {
  expect(publishCourse(course.root, corrected).problems).toEqual([]);
  const { version } = course.bundle();
  expect(JSON.parse(course.read('published.json')).version).toBe(version);
  expect(course.read('course/course.yaml')).toBe(`# Raised on publishing.\nversion: ${version}\n`);
  return version;
}

function publishedCourse() {
  const course = makeCourse();
  expect(publish(course)).toBe(1);
  return course;
}

const explainAgain = ({ question }) => (question.explanation = 'Otra razón.');

test('the version rises only when the content changed', () => {
  const course = publishedCourse();
  expect(publish(course)).toBe(1);
  expect(publish(course.edit(explainAgain))).toBe(2);
  expect(publish(course)).toBe(2);
});

test('the build says whether its content is published', () => {
  const course = publishedCourse();
  expect(buildCourse(course.root).success).toContain('version 1, as published');
  expect(buildCourse(course.edit(explainAgain).root).success).toContain('with unpublished changes');
});

test.each([
  ['vanishes', 'has vanished', ({ question }) => (question.variation = 4)],
  ['reorders its options', 'order changed', ({ question }) => question.wrong.reverse()],
  [
    'gains an option',
    'order changed',
    ({ question }) => question.wrong.push({ text: 'Lila', note: 'No.' }),
  ],
  [
    'changes its key',
    'its key or option order changed',
    ({ question }) => ([question.answer, question.wrong[0].text] = ['Azul', 'Roja']),
  ],
])('a published question that %s is refused, even as a typo', (_, message, change) => {
  const course = publishedCourse().edit(change);
  const record = course.read('published.json');
  for (const outcome of [buildCourse(course.root), publishCourse(course.root, [FIRST])]) {
    expect(linesOf(outcome)).toEqual([
      expect.stringMatching(`${FIRST} .*${message}.*retired: true`),
    ]);
  }
  expect(course.read('published.json')).toBe(record);
});

test("an option's text changes only when the editor declares a typo", () => {
  const course = publishedCourse().edit(({ question }) => (question.answer = 'Rojo'));
  expect(linesOf(publishCourse(course.root))).toEqual(oneFault(`--typo ${FIRST}`));
  expect(publish(course, [FIRST])).toBe(2);
  expect(course.faults()).toEqual([]);
});

test('a retired question stays as it was, beside a replacement with the same stem', () => {
  const course = publishedCourse();
  const [before] = course.bundle().questions;
  course.edit(({ concept, question }) => {
    concept.questions.push({ ...questionOf(concept.id, 1), variation: 4, answer: 'Lila' });
    question.retired = true;
  });
  expect(publish(course)).toBe(2);
  expect(course.bundle().questions[0]).toEqual({ ...before, retired: true });
});

test('a concept can take a new id while its old questions keep theirs', () => {
  const course = publishedCourse().edit(({ topic, concept }) => {
    const old = concept.questions.map((question) => ({
      ...question,
      id: `${concept.id}-${question.variation}`,
      variation: question.variation + 3,
      retired: true,
    }));
    topic.concepts[0] = conceptOf('c1-corregido');
    topic.concepts[0].questions.push(...old);
  });
  expect(publish(course)).toBe(2);
  expect(course.bundle().questions[3]).toMatchObject({ id: FIRST, conceptId: 'c1-corregido' });
});

test('the version cannot go back', () => {
  const course = publishedCourse();
  publish(course.edit(explainAgain));
  course.write('course/course.yaml', 'version: 1');
  expect(course.faults()).toEqual(oneFault('says version 1, but version 2 is published'));
});
