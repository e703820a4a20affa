import { buildCourse } from './commands/build';
import { run } from './commands/run';

run(buildCourse);
