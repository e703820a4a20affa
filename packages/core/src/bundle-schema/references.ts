import type { Bundle, Question } from '../course';
import { faultsOf, pageId, type Fault, type RecordName } from './faults';
import { pictureUses } from './uses';

type Id = RecordName['id'];

const byId = <T extends { id: Id }>(records: T[]) =>
  new Map<Id, T>(records.map((record) => [record.id, record]));

const namedPages = ({ pages }: Bundle) => pages.map((page) => ({ ...page, id: pageId(page) }));

const missing = (kind: RecordName['kind'], id: Id, known: { has(id: Id): boolean }) =>
  !known.has(id) && `refers to ${kind} ${id}, which does not exist`;

function repeated(kind: RecordName['kind'], records: { id: Id }[]): Fault[] {
  const lastIndex = new Map(records.map(({ id }, index) => [id, index]));
  return records
    .filter(({ id }, index) => lastIndex.get(id) !== index)
    .map(({ id }) => ({ kind, id, message: `shares its id with another ${kind}` }));
}

const repeatedIds = (bundle: Bundle) => [
  ...repeated('chapter', bundle.chapters),
  ...repeated('topic', bundle.topics),
  ...repeated('concept', bundle.concepts),
  ...repeated('question', bundle.questions),
  ...repeated('page', namedPages(bundle)),
  ...repeated(
    'sign',
    bundle.signs.map(({ code }) => ({ id: code })),
  ),
  ...repeated('route', bundle.routes),
  ...repeated('guide', bundle.guide),
];

function chapterFaults({ chapters, topics, pages }: Bundle): Fault[] {
  return faultsOf('chapter', chapters, (chapter) => {
    const own = pages.filter(({ chapterId }) => chapterId === chapter.id);
    return [
      !topics.some(({ chapterId }) => chapterId === chapter.id) && 'has no topic',
      own.length !== chapter.pages && `counts ${chapter.pages} pages but has ${own.length}`,
      own.some(({ number }, index) => number !== index + 1) &&
        'must number its pages in order from 1',
    ];
  });
}

function topicFaults({ chapters, topics, concepts, pages }: Bundle): Fault[] {
  const knownChapters = byId(chapters);
  return faultsOf('topic', topics, ({ id, chapterId, page }) => {
    const [first, ...rest] = pages.filter(({ topicId }) => topicId === id);
    if (!first) return ['has no reading page'];
    return [
      missing('chapter', chapterId, knownChapters),
      first.number !== page && `starts on page ${first.number}, not on page ${page}`,
      [first, ...rest].some((own) => own.chapterId !== chapterId) &&
        'has a page in another chapter',
      !concepts.some(({ topicId }) => topicId === id) && 'has no concept',
    ];
  });
}

function pageFaults(bundle: Bundle): Fault[] {
  const topics = byId(bundle.topics);
  return faultsOf('page', namedPages(bundle), ({ topicId }) => [missing('topic', topicId, topics)]);
}

function conceptFaults({ topics, concepts, questions }: Bundle): Fault[] {
  const knownTopics = byId(topics);
  return faultsOf('concept', concepts, ({ id, topicId }) => {
    const own = questions.filter(({ conceptId }) => conceptId === id);
    return [
      missing('topic', topicId, knownTopics),
      own.every(({ retired }) => retired) && 'has no live question',
      new Set(own.map(({ variation }) => variation)).size < own.length &&
        'repeats a variation number',
    ];
  });
}

function keyFault({ options, correctIndex, optionNotes }: Question): string | false {
  if (correctIndex >= options.length) return 'has a correctIndex past its last option';
  const notesFit =
    optionNotes.length === options.length &&
    optionNotes.every((note, index) => (note === null) === (index === correctIndex));
  return !notesFit && 'needs a note for each wrong option and null for the right one';
}

function questionFaults(bundle: Bundle): Fault[] {
  const concepts = byId(bundle.concepts);
  const topics = byId(bundle.topics);
  const pages = byId(namedPages(bundle));
  return faultsOf('question', bundle.questions, (question) => {
    const concept = concepts.get(question.conceptId);
    const chapterId = concept && topics.get(concept.topicId)?.chapterId;
    return [
      missing('concept', question.conceptId, concepts),
      chapterId !== undefined &&
        missing('page', pageId({ chapterId, number: question.reviewPage }), pages),
      keyFault(question),
    ];
  });
}

function findRouteFaults({ routes, questions }: Bundle): Fault[] {
  const known = byId(questions);
  return faultsOf('route', routes, ({ checkpointQuestionIds, quizQuestionIds }) =>
    [...checkpointQuestionIds, ...quizQuestionIds].map((id) =>
      known.get(id)?.retired
        ? `asks question ${id}, which is retired`
        : missing('question', id, known),
    ),
  );
}

function pictureFaults(bundle: Bundle): Fault[] {
  const drawn = new Set<Id>(Object.keys(bundle.pictures));
  return pictureUses(bundle).flatMap((use) =>
    faultsOf(use.kind, [use], ({ imageRef }) => [missing('picture', imageRef, drawn)]),
  );
}

/** What keeps the records of a well-shaped bundle from fitting together. */
export const referenceFaults = (bundle: Bundle): Fault[] =>
  [
    repeatedIds,
    chapterFaults,
    topicFaults,
    pageFaults,
    conceptFaults,
    questionFaults,
    findRouteFaults,
    pictureFaults,
  ].flatMap((rule) => rule(bundle));
