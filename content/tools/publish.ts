import { parseArgs } from 'node:util';
import { publishCourse } from './commands/publish';
import { run } from './commands/run';

run((root) => {
  const { values } = parseArgs({ options: { typo: { type: 'string', multiple: true } } });
  return publishCourse(root, values.typo);
});
