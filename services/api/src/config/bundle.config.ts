import { existsSync, readFileSync } from 'node:fs';

import { parseBundle } from '@pista-b/core/bundle-schema';
import type { Bundle } from '@pista-b/core/course';

import { BUNDLE_FILE } from '../paths';

export function readBundle(): Bundle {
  if (!existsSync(BUNDLE_FILE)) throw new Error(`${BUNDLE_FILE} is missing. Run npm run build.`);
  return parseBundle(JSON.parse(readFileSync(BUNDLE_FILE, 'utf8')));
}
