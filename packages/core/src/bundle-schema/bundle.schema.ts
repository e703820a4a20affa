import Joi from 'joi';
import { SIGN_FAMILIES } from '../course';
import type {
  Bundle,
  Chapter,
  Concept,
  GuideSection,
  Page,
  Question,
  Sign,
  Topic,
} from '../course';
import { routeSchema } from './route.schema';

const text = Joi.string().required();
const count = Joi.number().integer().min(0).required();
const ordinal = count.min(1);
const flag = Joi.boolean().required();
const listOf = (item: Joi.Schema) => Joi.array().items(item).required();

const chapterSchema = Joi.object<Chapter>({
  id: ordinal,
  title: text,
  summary: text,
  pages: count,
  free: flag,
});

const topicSchema = Joi.object<Topic>({ id: text, chapterId: ordinal, title: text, page: ordinal });

const conceptSchema = Joi.object<Concept>({
  id: text,
  topicId: text,
  title: text,
  rule: text,
  source: text,
  doublePoint: flag,
});

const questionSchema = Joi.object<Question>({
  id: text,
  conceptId: text,
  variation: ordinal,
  text,
  imageRef: text.optional(),
  imageAlt: text.optional(),
  options: listOf(Joi.string()).min(2).max(4),
  correctIndex: count,
  optionNotes: listOf(Joi.string().allow(null)),
  explanation: text,
  reviewPage: ordinal,
  retired: flag.optional(),
}).and('imageRef', 'imageAlt');

const pageSchema = Joi.object<Page>({
  chapterId: ordinal,
  number: ordinal,
  topicId: text,
  title: text,
  body: text,
});

export const signSchema = Joi.object<Sign>({
  code: text,
  name: text,
  family: text.valid(...SIGN_FAMILIES),
  meaning: text,
  imageRef: text,
});

const guideSectionSchema = Joi.object<GuideSection>({ id: text, title: text, body: text });

export const bundleSchema = Joi.object<Bundle>({
  version: ordinal,
  chapters: listOf(chapterSchema),
  topics: listOf(topicSchema),
  concepts: listOf(conceptSchema),
  questions: listOf(questionSchema),
  pages: listOf(pageSchema),
  signs: listOf(signSchema),
  routes: listOf(routeSchema),
  guide: listOf(guideSectionSchema),
  pictures: Joi.object().pattern(Joi.string(), text).required(),
}).required();
