import path from 'node:path';
import { routeSchema } from '@pista-b/core/bundle-schema';
import type { GuideSection } from '@pista-b/core/course';
import type { Route } from '@pista-b/core/driving';
import Joi from 'joi';
import type { Draft, Problem } from '../draft';
import { PUBLISHED_FILE } from '../published';
import { readDrawings } from './drawings';
import { SourceFolder } from './folder';
import { chapterSchema, courseSchema, guideSchema, publishedSchema, SLUG } from './schemas';
import { addTopic } from './topic';

export const COURSE_FILE = 'course/course.yaml';
const ROUTES_FILE = 'routes/index.ts';

/** Wider than the names below, so that a misnamed source is refused instead of left out. */
const ANY_YAML = /\.ya?ml(\.txt)?$/i;
const CHAPTER_FILE = new RegExp(`^course/\\d\\d-${SLUG}/(chapter|\\d\\d-${SLUG})\\.yaml$`);
const GUIDE_FILE = new RegExp(`^guide/\\d\\d-(${SLUG})\\.yaml$`);

/** The chapter that a path or place lies in, if any. */
export function chapterAt(place: string): number | undefined {
  const digits = /^course\/(\d\d)-/.exec(place)?.[1];
  return digits === undefined ? undefined : Number(digits);
}

function wellNamed(folder: SourceFolder, directory: string, name: RegExp, example: string) {
  const files = folder.list(directory, ANY_YAML).filter((file) => file !== COURSE_FILE);
  for (const file of files.filter((file) => !name.test(file))) {
    folder.refuse(file, `must be named like ${example}, in lower case without accents`);
  }
  return files.filter((file) => name.test(file));
}

function addChapters(draft: Draft, folder: SourceFolder) {
  const files = wellNamed(folder, 'course', CHAPTER_FILE, 'course/06-normas/01-velocidad.yaml');
  for (const directory of new Set(files.map((file) => path.dirname(file)))) {
    const id = parseInt(path.basename(directory), 10);
    const chapterFile = `${directory}/chapter.yaml`;
    for (const file of files) {
      if (path.dirname(file) === directory && file !== chapterFile)
        addTopic(draft, folder, file, id);
    }

    const source = folder.yaml(chapterFile, chapterSchema);
    if (!source) continue;
    const { title, summary, free } = source.value;
    const pages = draft.bundle.pages.filter(({ chapterId }) => chapterId === id).length;
    draft.bundle.chapters.push({ id, title, summary, pages, free });
    folder.notePlace('chapter', id, source.locate());
  }
}

function readGuide(folder: SourceFolder): GuideSection[] {
  return wellNamed(folder, 'guide', GUIDE_FILE, 'guide/01-requisitos.yaml').flatMap((file) => {
    const source = folder.yaml(file, guideSchema);
    if (!source) return [];
    const id = file.replace(GUIDE_FILE, '$1');
    folder.notePlace('guide', id, source.locate());
    return [{ id, title: source.value.title, body: source.value.body }];
  });
}

function readRoutes(folder: SourceFolder): Route[] {
  const routes =
    folder.exported(ROUTES_FILE, 'routes', Joi.array<Route[]>().items(routeSchema)) ?? [];
  for (const { id } of routes) folder.notePlace('route', id, ROUTES_FILE);
  return routes;
}

/** Reads every source under `root`. The draft lacks what the files named in `problems` hold. */
export function readSources(root: string): { draft: Draft; problems: Problem[] } {
  const folder = new SourceFolder(root);
  const draft: Draft = {
    bundle: {
      version: folder.yaml(COURSE_FILE, courseSchema)?.value.version ?? 0,
      chapters: [],
      topics: [],
      concepts: [],
      questions: [],
      pages: [],
      routes: readRoutes(folder),
      guide: readGuide(folder),
      ...readDrawings(folder),
    },
    situations: new Set(),
    places: folder.places,
    published: folder.yaml(PUBLISHED_FILE, publishedSchema)?.value ?? {
      version: 0,
      digest: '',
      questions: {},
    },
  };
  addChapters(draft, folder);
  return { draft, problems: folder.problems };
}
