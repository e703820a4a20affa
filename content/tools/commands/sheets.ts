import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { placed, SIGN_PREFIX } from '../draft';
import { contactSheets, SCENE_GRID, SIGN_GRID } from '../output/contact-sheet';
import { minify } from '../output/minify';
import { readDrawings } from '../sources/drawings';
import { SourceFolder } from '../sources/folder';
import type { Outcome } from './run';

/** Replaces the sheets folder with the pictures whose ref starts with `prefix`, as they ship. */
export function drawSheets(root: string, prefix = ''): Outcome {
  const folder = new SourceFolder(root);
  const wanted = Object.entries(readDrawings(folder).pictures).filter(([ref]) =>
    ref.startsWith(prefix),
  );
  if (folder.problems.length) return { problems: folder.problems };
  if (!wanted.length)
    return { problems: [{ place: 'pictures', message: `no ref starts with "${prefix}"` }] };

  const { pictures, faults } = minify(Object.fromEntries(wanted));
  if (faults.length) return { problems: faults.map((fault) => placed(folder, fault)) };

  const signs = Object.entries(pictures).filter(([ref]) => ref.startsWith(SIGN_PREFIX));
  const scenes = Object.entries(pictures).filter(([ref]) => !ref.startsWith(SIGN_PREFIX));
  const sheets = [...contactSheets(scenes, SCENE_GRID), ...contactSheets(signs, SIGN_GRID)];

  const directory = path.join(root, 'sheets');
  rmSync(directory, { recursive: true, force: true });
  mkdirSync(directory);
  const files = sheets.map((png, index) => {
    const file = path.join(directory, `${prefix}${String(index + 1).padStart(2, '0')}.png`);
    writeFileSync(file, png);
    return file;
  });
  return { problems: [], success: files.join('\n') };
}
