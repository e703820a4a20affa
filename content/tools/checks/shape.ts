import { faultsOf, pageId, type Fault } from '@pista-b/core/bundle-schema';
import type { Bundle } from '@pista-b/core/course';
import { liveQuestions } from '../draft';

const FREE_CHAPTER = 1;
const MIN_VARIATIONS = 3;
const CONCEPTS = { min: 4, max: 8, of: 'concepts' };
const PAGE_WORDS = { min: 120, max: 250, of: 'words' };
const SUMMARY_WORDS = { min: 100, max: 180, of: 'words of summary' };

/** The words that a learner reads: no alt text, list numbers or table rules. */
const wordCount = (markdown: string) =>
  markdown
    .replace(/!\[.*?\]\(.*?\)|^\d+\. |\|/gm, ' ')
    .split(/\s+/)
    .filter((word) => /[\p{L}\d]/u.test(word)).length;

const outside = (count: number, { min, max, of }: typeof CONCEPTS) =>
  (count < min || count > max) && `has ${count} ${of}, and needs ${min} to ${max}`;

export function shapeFaults(bundle: Bundle): Fault[] {
  const live = liveQuestions(bundle);
  const pages = bundle.pages.map((page) => ({ id: pageId(page), body: page.body }));
  return [
    ...faultsOf('chapter', bundle.chapters, ({ id, summary, free }) => [
      outside(wordCount(summary), SUMMARY_WORDS),
      free !== (id === FREE_CHAPTER) && `needs "free: ${!free}"`,
    ]),
    ...faultsOf('topic', bundle.topics, ({ id }) => [
      outside(bundle.concepts.filter(({ topicId }) => topicId === id).length, CONCEPTS),
    ]),
    ...faultsOf('page', pages, ({ body }) => [outside(wordCount(body), PAGE_WORDS)]),
    ...faultsOf('concept', bundle.concepts, ({ id }) => [
      live.filter(({ conceptId }) => conceptId === id).length < MIN_VARIATIONS &&
        `needs at least ${MIN_VARIATIONS} live variations`,
    ]),
  ];
}
