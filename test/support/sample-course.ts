import { courseOf } from '@pista-b/core/course';

const getRange = (count) => Array.from({ length: count }, (_, index) => index + 1);

/**
 * Returns 2 chapters × 3 topics × 5 concepts × 3 questions. Only chapter 1 is free. Ids are paths:
 * question "1.2.3.1" is variation 1 of concept "1.2.3" in topic "1.2". Option 0 is always correct.
 */
export function createSampleBundle() {
  const chapters = getRange(2).map((id) => ({
    id,
    title: `Capítulo ${id}`,
    summary: 'Resumen',
    pages: 3,
    free: id === 1,
  }));
  const topics = chapters.flatMap(({ id: chapterId }) =>
    getRange(3).map((page) => ({
      id: `${chapterId}.${page}`,
      chapterId,
      title: `Tema ${chapterId}.${page}`,
      page,
    })),
  );
  const pages = topics.map(({ id, chapterId, page, title }) => ({
    chapterId,
    number: page,
    topicId: id,
    title,
    body: 'Texto',
  }));
  const concepts = topics.flatMap(({ id: topicId }) =>
    getRange(5).map((number) => ({
      id: `${topicId}.${number}`,
      topicId,
      title: `Concepto ${number}`,
      rule: 'Regla',
      source: 'p. 1',
      doublePoint: false,
    })),
  );
  const questions = concepts.flatMap(({ id: conceptId }) =>
    getRange(3).map((variation) => ({
      id: `${conceptId}.${variation}`,
      conceptId,
      variation,
      text: `¿${conceptId}.${variation}?`,
      options: ['Una', 'Otra', 'Aquella'],
      correctIndex: 0,
      optionNotes: [null, 'No es esa.', 'Tampoco.'],
      explanation: 'Porque sí.',
      reviewPage: 1,
    })),
  );
  return {
    version: 1,
    chapters,
    topics,
    pages,
    concepts,
    questions,
    signs: [],
    routes: [],
    guide: [],
    pictures: {},
  };
}

export function createSampleCourse({ retiredQuestionId } = {}) {
  const bundle = createSampleBundle();
  for (const question of bundle.questions) question.retired = question.id === retiredQuestionId;
  return courseOf(bundle);
}
