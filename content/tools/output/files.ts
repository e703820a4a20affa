import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseBundle } from '@pista-b/core/bundle-schema';
import type { Bundle } from '@pista-b/core/course';
import { parseDocument } from 'yaml';
import { placed, type Draft, type Problem } from '../draft';
import { publicationOf, PUBLISHED_FILE } from '../published';
import { COURSE_FILE } from '../sources';
import { minify } from './minify';

/** A reader, or a crash, meets the old file or the new one and never half of one. */
function replaceFile(file: string, text: string) {
  const temporary = `${file}.${process.pid}.tmp`;
  writeFileSync(temporary, text);
  renameSync(temporary, file);
}

/** Writes bundle.json, or gives the problems that kept it from doing so. */
export function writeBundle(root: string, draft: Draft): Problem[] {
  const { pictures, faults } = minify(draft.bundle.pictures);
  if (faults.length) return faults.map((fault) => placed(draft, fault));
  const bundle = parseBundle({ ...draft.bundle, pictures });
  replaceFile(path.join(root, 'bundle.json'), JSON.stringify(bundle));
  return [];
}

/** The version goes first: if the second write fails, publishing again finishes the job. */
export function recordPublication(root: string, bundle: Bundle) {
  const courseFile = path.join(root, COURSE_FILE);
  const course = parseDocument(readFileSync(courseFile, 'utf8'));
  course.set('version', bundle.version);
  replaceFile(courseFile, course.toString());
  replaceFile(
    path.join(root, PUBLISHED_FILE),
    `${JSON.stringify(publicationOf(bundle), null, 2)}\n`,
  );
}
