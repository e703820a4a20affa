import { pageId } from '@pista-b/core/bundle-schema';
import type { Question } from '@pista-b/core/course';
import { seeded } from '@pista-b/core/random';
import type { Draft } from '../draft';
import type { SourceFolder } from './folder';
import { topicSchema, type QuestionSource } from './schemas';

function questionOf(source: QuestionSource, conceptId: string, reviewPage: number): Question {
  const { variation, wrong } = source;
  const id = source.id ?? `${conceptId}-${variation}`;
  const correctIndex = Math.floor(seeded(id)() * (wrong.length + 1));
  const options = [
    ...wrong.slice(0, correctIndex),
    { text: source.answer, note: null },
    ...wrong.slice(correctIndex),
  ];
  return {
    id,
    conceptId,
    variation,
    text: source.text,
    imageRef: source.picture,
    imageAlt: source.alt,
    options: options.map(({ text }) => text),
    correctIndex,
    optionNotes: options.map(({ note }) => note),
    explanation: source.explanation,
    reviewPage,
    ...(source.retired && { retired: true }),
  };
}

/** Adds a topic file's records to the draft, numbering its pages after those of its chapter. */
export function addTopic(draft: Draft, folder: SourceFolder, file: string, chapterId: number) {
  const source = folder.yaml(file, topicSchema(chapterId));
  if (!source) return;
  const { bundle } = draft;
  const { id: topicId, title, pages, concepts } = source.value;
  const firstPage = bundle.pages.filter((page) => page.chapterId === chapterId).length + 1;
  const numberOf = (key: string) => firstPage + pages.findIndex((page) => page.key === key);

  bundle.topics.push({ id: topicId, chapterId, title, page: firstPage });
  folder.notePlace('topic', topicId, source.locate());

  pages.forEach(({ key, title, body }, index) => {
    const page = { chapterId, number: numberOf(key), topicId, title, body };
    bundle.pages.push(page);
    folder.notePlace('page', pageId(page), source.locate('pages', index));
  });

  concepts.forEach((concept, conceptIndex) => {
    const { id, title, rule, doublePoint } = concept;
    bundle.concepts.push({ id, topicId, title, rule, source: concept.source, doublePoint });
    folder.notePlace('concept', id, source.locate('concepts', conceptIndex));

    concept.questions.forEach((written, index) => {
      const question = questionOf(written, id, numberOf(written.page ?? concept.page));
      bundle.questions.push(question);
      if (written.situation) draft.situations.add(question.id);
      const place = source.locate('concepts', conceptIndex, 'questions', index);
      folder.notePlace('question', question.id, place);
    });
  });
}
