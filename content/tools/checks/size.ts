import { countsOf } from '../counts';
import { inChapter, type Draft } from '../draft';

const CONCEPTS_BY_CHAPTER = [12, 38, 10, 30, 18, 74, 30, 10, 28];

type Minimum = [what: string, has: number, needs: number];

function courseMinimums(draft: Draft): Minimum[] {
  const counts = countsOf(draft);
  return [
    ['questions', counts.questions, 750],
    ['situations', counts.situations, Math.ceil(counts.questions / 2)],
    ['questions with a picture', counts.withPicture, 120],
    ['questions with a sign', counts.withSign, 60],
    ['signs', counts.signs, 150],
    ['routes', counts.routes, 14],
  ];
}

/** Where the course, or one chapter, is smaller than a whole one must be. */
export function sizeShortfalls(draft: Draft, chapterId?: number): string[] {
  const chapterMinimums = CONCEPTS_BY_CHAPTER.flatMap((needs, index): Minimum[] => {
    const id = index + 1;
    if (!inChapter(id, chapterId)) return [];
    return [[`concepts in chapter ${id}`, countsOf(draft, id).concepts, needs]];
  });
  return [...chapterMinimums, ...(chapterId === undefined ? courseMinimums(draft) : [])]
    .filter(([, has, needs]) => has < needs)
    .map(([what, has, needs]) => `needs at least ${needs} ${what}, and has ${has}`);
}
