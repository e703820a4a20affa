import { run } from './commands/run';
import { drawSheets } from './commands/sheets';

run((root) => drawSheets(root, process.argv[2]));
