import { createHash } from 'node:crypto';
import type { Bundle, Question } from '@pista-b/core/course';

export const PUBLISHED_FILE = 'published.json';

/** What learners may already hold. */
export interface Published {
  /** 0 until the first publication. */
  version: number;
  digest: string;
  /** The `fingerprint` of each question, by id. */
  questions: Record<string, string>;
}

export const KEY_MARK = '*';
const OPTION_HASH_LENGTH = 8;

const hash = (text: string) => createHash('sha256').update(text).digest('hex');

/** A short hash of each option, in order, with a mark on the right one: "1a2b3c4d *5e6f7a8b". */
export const fingerprint = ({ options, correctIndex }: Question) =>
  options
    .map(
      (option, index) =>
        (index === correctIndex ? KEY_MARK : '') + hash(option).slice(0, OPTION_HASH_LENGTH),
    )
    .join(' ');

/** Covers everything but the version, so that it tells whether the version must rise. */
export const digestOf = (bundle: Bundle) => hash(JSON.stringify({ ...bundle, version: undefined }));

export const publicationOf = (bundle: Bundle): Published => ({
  version: bundle.version,
  digest: digestOf(bundle),
  questions: Object.fromEntries(
    bundle.questions.map((question) => [question.id, fingerprint(question)]),
  ),
});
