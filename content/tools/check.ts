import { checkCourse } from './commands/check';
import { run } from './commands/run';

run((root) => {
  const chapter = process.argv.slice(2).join(' ');
  if (!/^\d*$/.test(chapter)) throw new Error(`Give one chapter number or none, not "${chapter}".`);
  return checkCourse(root, { chapterId: chapter ? Number(chapter) : undefined });
});
