import { searchOver } from '../text';
import type { Sign } from './bundle';
import type { Course } from './course';

const IMAGE_ADDRESS = /\]\([^)]*\)/g;

export const signSearch = (signs: readonly Sign[]) =>
  searchOver(signs, ({ name, code, meaning }) => ({ title: `${name} ${code}`, body: meaning }));

export function courseSearch(course: Course) {
  const pages = searchOver(
    course.chapters.flatMap((chapter) => chapter.reading),
    ({ title, body }) => ({ title, body: body.replace(IMAGE_ADDRESS, '') }),
  );
  const concepts = searchOver(course.concepts, ({ title, rule }) => ({ title, body: rule }));
  const signs = signSearch(course.signs);
  return (query: string) => ({
    pages: pages(query),
    concepts: concepts(query),
    signs: signs(query),
  });
}
