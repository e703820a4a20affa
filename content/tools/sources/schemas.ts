import type { Chapter, GuideSection } from '@pista-b/core/course';
import Joi from 'joi';
import type { Published } from '../published';

export interface QuestionSource {
  /** Only for a retired question that moved here from a concept that is gone. */
  id?: string;
  variation: number;
  situation: boolean;
  text: string;
  picture?: string;
  alt?: string;
  answer: string;
  wrong: { text: string; note: string }[];
  explanation: string;
  page?: string;
  retired: boolean;
}

export interface ConceptSource {
  id: string;
  title: string;
  rule: string;
  source: string;
  page: string;
  doublePoint: boolean;
  questions: QuestionSource[];
}

interface TopicSource {
  id: string;
  title: string;
  pages: { key: string; title: string; body: string }[];
  concepts: ConceptSource[];
}

export const SLUG = '[a-z0-9]+(?:-[a-z0-9]+)*';
const CITATION = /^pp?\. \d+([-–]\d+)?(, \d+([-–]\d+)?)*$|^\S.*, arts?\. \d+/;

const markdown = Joi.string().trim().required();
const line = markdown.replace(/[ \t\n]+/g, ' ');
const flag = Joi.boolean()
  .default(false)
  .messages({ 'boolean.base': '{#label} must be true or false' });
const ordinal = Joi.number().integer().min(1).required();

const listOf = (item: Joi.Schema) => Joi.array().items(item).required();

const shaped = (pattern: RegExp, example: string) =>
  line.pattern(pattern).message(`{#label} must look like ${example}`);

const idWith = (prefix: string) =>
  shaped(new RegExp(`^${prefix}-${SLUG}$`), `${prefix}-some-name, in lower case without accents`);

const keysOf = (pages: unknown) =>
  Array.isArray(pages) ? pages.map((page: { key?: unknown } | null) => page?.key) : [];

const pageKey = line
  .valid(Joi.in('/pages', { adjust: keysOf }))
  .messages({ 'any.only': '{#label} is "{#value}", but no page of this file has that key' });

const questionSchema = Joi.object<QuestionSource>({
  id: line.optional().when('retired', { not: true, then: Joi.forbidden() }),
  variation: ordinal,
  situation: flag,
  text: line,
  picture: line.optional(),
  alt: line.optional(),
  answer: line,
  wrong: listOf(Joi.object({ text: line, note: line }))
    .min(1)
    .max(3),
  explanation: line,
  page: pageKey.optional(),
  retired: flag,
})
  .and('picture', 'alt')
  .messages({ 'object.and': '{#label} needs both "picture" and "alt", or neither' });

export const topicSchema = (chapterId: number) =>
  Joi.object<TopicSource>({
    id: idWith(`t${chapterId}`),
    title: line,
    pages: listOf(Joi.object({ key: line, title: line, body: markdown }))
      .unique('key')
      .message('{#label} repeats the key "{#value.key}"'),
    concepts: listOf(
      Joi.object<ConceptSource>({
        id: idWith(`c${chapterId}`),
        title: line,
        rule: line,
        source: shaped(CITATION, '"p. 96", "pp. 23-24, 30" or "Ley de Tránsito, art. 162"'),
        page: pageKey,
        doublePoint: flag,
        questions: listOf(questionSchema),
      }),
    ),
  });

export const chapterSchema = Joi.object<Omit<Chapter, 'id' | 'pages'>>({
  title: line,
  summary: markdown,
  free: flag,
});

export const guideSchema = Joi.object<Omit<GuideSection, 'id'>>({ title: line, body: markdown });

export const courseSchema = Joi.object<{ version: number }>({ version: ordinal });

export const publishedSchema = Joi.object<Published>({
  version: ordinal.allow(0),
  digest: line.allow(''),
  questions: Joi.object().pattern(Joi.string(), line).required(),
});
