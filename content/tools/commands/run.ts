import path from 'node:path';
import { counted } from '@pista-b/core/text';
import type { Problem } from '../draft';

export interface Outcome {
  /** Printed whether or not there are problems. */
  figures?: string[];
  problems: Problem[];
  /** Printed when there are none. */
  success?: string;
}

const CONTENT_FOLDER = path.join(__dirname, '..', '..');

const print = (stream: NodeJS.WriteStream, lines: string[]) =>
  stream.write(lines.map((line) => `${line}\n`).join(''));

function fail(lines: string[]) {
  print(process.stderr, lines);
  process.exitCode = 1;
}

/** Runs a command on the content folder, prints its outcome and sets the exit code. */
export function run(command: (root: string) => Outcome) {
  try {
    const { figures = [], problems, success = '' } = command(CONTENT_FOLDER);
    print(process.stdout, problems.length ? figures : [...figures, success]);
    if (!problems.length) return;
    const lines = problems
      .map(({ place, message }) => `content/${place}: ${message}`)
      .sort(new Intl.Collator('en', { numeric: true }).compare);
    fail([...lines, `\n${counted(problems.length, 'fault')}. Nothing was written.`]);
  } catch (error) {
    fail([String(error)]);
  }
}
