import { inChapter, liveQuestions, SIGN_PREFIX, type Draft } from './draft';

/** The size of the course, or of one chapter. Retired questions do not count. */
export function countsOf({ bundle, situations }: Draft, chapterId?: number) {
  const questions = liveQuestions(bundle, chapterId);
  const own = (records: { id: string | number }[]) =>
    records.filter(({ id }) => inChapter(id, chapterId)).length;
  return {
    chapters: own(bundle.chapters),
    topics: own(bundle.topics),
    concepts: own(bundle.concepts),
    pages: bundle.pages.filter((page) => inChapter(page.chapterId, chapterId)).length,
    questions: questions.length,
    situations: questions.filter(({ id }) => situations.has(id)).length,
    withPicture: questions.filter(({ imageRef }) => imageRef).length,
    withSign: questions.filter(({ imageRef }) => imageRef?.startsWith(SIGN_PREFIX)).length,
    signs: bundle.signs.length,
    routes: bundle.routes.length,
  };
}
