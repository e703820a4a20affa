import { groupedBy } from '../lists';
import type { Bundle, Chapter, Concept, Page, Question, Topic } from './bundle';

export interface CourseChapter extends Chapter {
  topics: CourseTopic[];
  concepts: CourseConcept[];
  reading: CoursePage[];
}

export interface CourseTopic extends Topic {
  chapter: CourseChapter;
  concepts: CourseConcept[];
  reading: CoursePage[];
}

export interface CoursePage extends Page {
  topic: CourseTopic;
}

export interface CourseConcept extends Concept {
  topic: CourseTopic;
  /** Those that can be drawn: retired ones are reached only by id. */
  questions: CourseQuestion[];
}

export interface CourseQuestion extends Question {
  concept: CourseConcept;
}

/**
 * A bundle with its parts linked both ways. Look-ups can miss, since a record from another device
 * may name content that this bundle does not have.
 */
export interface Course extends Pick<
  Bundle,
  'version' | 'signs' | 'routes' | 'guide' | 'pictures'
> {
  chapters: CourseChapter[];
  topics: CourseTopic[];
  concepts: CourseConcept[];
  chapter(id: number): CourseChapter | undefined;
  topic(id: string): CourseTopic | undefined;
  concept(id: string): CourseConcept | undefined;
  question(id: string): CourseQuestion | undefined;
}

function finderOf<Id, Part extends { id: Id }>(parts: Part[]) {
  const byId = new Map(parts.map((part) => [part.id, part]));
  return (id: Id) => byId.get(id);
}

export function courseOf(bundle: Bundle): Course {
  const topicsOf = groupedBy(bundle.topics, (topic) => topic.chapterId);
  const pagesOf = groupedBy(bundle.pages, (page) => page.topicId);
  const conceptsOf = groupedBy(bundle.concepts, (concept) => concept.topicId);
  const questionsOf = groupedBy(bundle.questions, (question) => question.conceptId);
  const questions: CourseQuestion[] = [];

  function linkConcept(source: Concept, topic: CourseTopic) {
    const concept: CourseConcept = { ...source, topic, questions: [] };
    const own = (questionsOf.get(concept.id) ?? []).map((question) => ({ ...question, concept }));
    concept.questions = own.filter((question) => !question.retired);
    questions.push(...own);
    return concept;
  }

  function linkTopic(source: Topic, chapter: CourseChapter) {
    const topic: CourseTopic = { ...source, chapter, concepts: [], reading: [] };
    topic.concepts = (conceptsOf.get(topic.id) ?? []).map((concept) => linkConcept(concept, topic));
    topic.reading = (pagesOf.get(topic.id) ?? []).map((page) => ({ ...page, topic }));
    return topic;
  }

  function linkChapter(source: Chapter) {
    const chapter: CourseChapter = { ...source, topics: [], concepts: [], reading: [] };
    chapter.topics = (topicsOf.get(chapter.id) ?? []).map((topic) => linkTopic(topic, chapter));
    chapter.concepts = chapter.topics.flatMap((topic) => topic.concepts);
    chapter.reading = chapter.topics.flatMap((topic) => topic.reading);
    return chapter;
  }

  const chapters = bundle.chapters.map(linkChapter);
  const topics = chapters.flatMap((chapter) => chapter.topics);
  const concepts = chapters.flatMap((chapter) => chapter.concepts);
  const { version, signs, routes, guide, pictures } = bundle;
  return {
    version,
    signs,
    routes,
    guide,
    pictures,
    chapters,
    topics,
    concepts,
    chapter: finderOf(chapters),
    topic: finderOf(topics),
    concept: finderOf(concepts),
    question: finderOf(questions),
  };
}
