import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { inspect } from 'node:util';
import { describeRecord, type RecordName } from '@pista-b/core/bundle-schema';
import type Joi from 'joi';
import type { Problem } from '../draft';
import { parseYaml, type Locate } from './yaml';

const load = createRequire(__filename);
const utf8 = new TextDecoder('utf-8', { fatal: true });

/** Enough of an error to reach the line of the source that threw it. */
const STACK_LINES = 4;

const MESSAGES = {
  'any.required': '{#label} is missing',
  'object.unknown': '{#label} is not a known field',
  'string.empty': '{#label} is empty',
  'string.base': '{#label} must be text; quote it if it holds ": " or starts with a symbol',
};

/**
 * The content folder. A file that cannot be read gives `undefined` and adds to `problems`, so that
 * one run names every broken file.
 */
export class SourceFolder {
  readonly problems: Problem[] = [];
  readonly places = new Map<string, string>();

  constructor(private readonly root: string) {}

  refuse(place: string, message: string): undefined {
    this.problems.push({ place, message });
  }

  notePlace(kind: RecordName['kind'], id: RecordName['id'], place: string) {
    this.places.set(describeRecord({ kind, id }), place);
  }

  /** The paths under `folder` that match, in order. Hidden files belong to editors and systems. */
  list(folder: string, wanted: RegExp): string[] {
    const directory = path.join(this.root, folder);
    if (!existsSync(directory)) return [];
    return readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .map((name) => [folder, ...name.split(path.sep)].join('/'))
      .filter((file) => wanted.test(file) && !file.includes('/.'))
      .sort();
  }

  yaml<T>(file: string, schema: Joi.Schema<T>): { value: T; locate: Locate } | undefined {
    const text = this.text(file);
    if (text === undefined) return undefined;
    const { data, locate, problem } = parseYaml(file, text);
    if (problem) return this.refuse(problem.place, problem.message);
    const value = this.validate(data, schema, locate);
    return value === undefined ? undefined : { value, locate };
  }

  /** An export of a TypeScript source, as it will read once it is JSON. */
  exported<T>(file: string, name: string, schema: Joi.Schema<T>): T | undefined {
    try {
      const loaded = load(path.join(this.root, file)) as Record<string, unknown>;
      if (loaded[name] === undefined) return this.refuse(file, `must export "${name}"`);
      const data: unknown = JSON.parse(JSON.stringify(loaded[name]).normalize('NFC'));
      return this.validate(data, schema, () => file);
    } catch (error) {
      const cause = inspect(error).split('\n', STACK_LINES).join('\n');
      return this.refuse(file, `does not load: ${cause}`);
    }
  }

  validate<T>(data: unknown, schema: Joi.Schema<T>, locate: Locate): T | undefined {
    const result = schema.validate(data, { abortEarly: false, messages: MESSAGES });
    if (!result.error) return result.value;
    for (const detail of result.error.details) this.refuse(locate(...detail.path), detail.message);
    return undefined;
  }

  private text(file: string): string | undefined {
    const location = path.join(this.root, file);
    if (!existsSync(location)) return this.refuse(file, 'is missing');
    const bytes = readFileSync(location);
    try {
      return utf8.decode(bytes);
    } catch {
      return this.refuse(file, 'is not UTF-8; save it again with that encoding');
    }
  }
}
