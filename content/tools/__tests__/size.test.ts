import { sizeShortfalls } from '../checks/size';

const imageRefAt = (index) => (index < 60 ? 'sign-RPI-2' : 'c1-cruce');

/** A course with exactly the least of everything. */
function leastCourse() {
  const concepts = [12, 38, 10, 30, 18, 74, 30, 10, 28].flatMap((length, chapter) =>
    Array.from({ length }, (_, index) => ({ id: `c${chapter + 1}-${index}` })),
  );
  const questions = concepts
    .flatMap(({ id }) => [1, 2, 3].map((variation) => `${id}-${variation}`))
    .map((id, index) => ({ id, imageRef: index < 120 ? imageRefAt(index) : undefined }));
  const [signs, routes] = [Array(150).fill({}), Array(14).fill({})];
  return {
    bundle: { chapters: [], topics: [], pages: [], concepts, questions, signs, routes },
    situations: new Set(questions.slice(0, 375).map(({ id }) => id)),
  };
}

function oneShort() {
  const draft = leastCourse();
  draft.bundle.questions[0].retired = true;
  for (const list of ['concepts', 'signs', 'routes']) draft.bundle[list].pop();
  return draft;
}

test('a course at every minimum is whole', () => {
  expect(sizeShortfalls(leastCourse())).toEqual([]);
});

test('one short of any minimum is named, and retired questions do not count', () => {
  expect(sizeShortfalls(oneShort())).toEqual([
    'needs at least 28 concepts in chapter 9, and has 27',
    'needs at least 750 questions, and has 749',
    'needs at least 375 situations, and has 374',
    'needs at least 120 questions with a picture, and has 119',
    'needs at least 60 questions with a sign, and has 59',
    'needs at least 150 signs, and has 149',
    'needs at least 14 routes, and has 13',
  ]);
});

test('one chapter answers only for its own concepts', () => {
  expect(sizeShortfalls(oneShort(), 1)).toEqual([]);
  expect(sizeShortfalls(oneShort(), 9)).toEqual([
    'needs at least 28 concepts in chapter 9, and has 27',
  ]);
});
