import { readFileSync } from 'node:fs';
import { courseOf } from '@pista-b/core/course';

/** The real course, as `npm run content:build` last wrote it. */
export const bundle = JSON.parse(
  readFileSync(require.resolve('@pista-b/content/bundle.json'), 'utf8'),
);

export const course = courseOf(bundle);
