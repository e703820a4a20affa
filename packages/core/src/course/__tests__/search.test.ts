import { createSampleBundle } from '../../../../../test/support/sample-course';
import { courseOf, courseSearch } from '..';

const bundle = createSampleBundle();
bundle.pages[0].body = 'Ante un **semáforo** en rojo. ![Un cruce](figura-interna)';
bundle.pages[1].title = 'El semáforo';
bundle.concepts[0].rule = 'Los semáforos mandan sobre las señales.';
bundle.signs.push({ code: 'PO-11', name: 'Proximidad de semáforo', meaning: 'Baja la velocidad.' });
const searchCourse = courseSearch(courseOf(bundle));

function countMatches(query) {
  const { pages, concepts, signs } = searchCourse(query);
  return { pages: pages.length, concepts: concepts.length, signs: signs.length };
}

test.each(['semáforo', 'SEMAFORO', '  Sema\u0301f '])(
  '"%s" matches pages, concepts and signs',
  (query) => {
    expect(countMatches(query)).toEqual({ pages: 2, concepts: 1, signs: 1 });
  },
);

test('a title match ranks above a body match', () => {
  expect(searchCourse('semaforo').pages.map(({ number }) => number)).toEqual([2, 1]);
});

test('every word of the query must match, in any order', () => {
  expect(countMatches('rojo semaforo')).toEqual({ pages: 1, concepts: 0, signs: 0 });
});

test('a sign matches by its code', () => {
  expect(countMatches('po-11').signs).toBe(1);
});

test('an imageRef is not searchable', () => {
  expect(countMatches('interna').pages).toBe(0);
});
