import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stringify } from 'yaml';
import { checkCourse } from '../commands/check';

export const TOPIC = 'course/01-siniestros/01-riesgo.yaml';

export const words = (count) => Array(count).fill('señal').join(' ');

export const svgOf = (inside = '<circle cx="20" cy="20" r="9"/>') =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 200" width="320" height="200">${inside}</svg>`;

export const moduleOf = (name, value) => `export const ${name} = ${JSON.stringify(value)};\n`;

export const SIGN = {
  code: 'RPI-2',
  name: 'Señal PARE',
  family: 'reglamentaria',
  meaning: 'Detente.',
  svg: svgOf(),
};

/** Its options are alike to every guessing strategy. */
export const questionOf = (name, variation) => ({
  variation,
  text: `¿Qué luz ves en ${name.replaceAll('-', '')}${variation}?`,
  answer: 'Roja',
  wrong: [
    { text: 'Azul', note: 'No es azul.' },
    { text: 'Gris', note: 'No es gris.' },
  ],
  explanation: 'Así lo dice la norma.',
});

export const conceptOf = (id) => ({
  id,
  title: 'Un concepto',
  rule: 'Una regla.',
  source: 'p. 8',
  page: 'segunda',
  questions: [1, 2, 3].map((variation) => questionOf(id, variation)),
});

export const topicOf = (chapter, name) => ({
  id: `t${chapter}-${name}`,
  title: 'Un tema',
  pages: ['primera', 'segunda'].map((key) => ({
    key,
    title: 'Una página',
    body: `${words(60)}\n\n${words(60)}\n`,
  })),
  concepts: ['a', 'b', 'c', 'd'].map((letter) => conceptOf(`c${chapter}-${name}-${letter}`)),
});

export const linesOf = ({ problems }) =>
  problems.map(({ place, message }) => `${place}: ${message}`);

const roots = [];
afterAll(() => roots.forEach((root) => rmSync(root, { recursive: true })));

/** A content folder with one sound chapter of one topic, and any `files` laid over it. */
export function makeCourse(files = {}) {
  const root = mkdtempSync(path.join(tmpdir(), 'pista-b-content-'));
  roots.push(root);
  const topic = topicOf(1, 'riesgo');

  const read = (file) => readFileSync(path.join(root, file), 'utf8');
  const write = (file, content) => {
    const raw = typeof content === 'string' || Buffer.isBuffer(content);
    mkdirSync(path.dirname(path.join(root, file)), { recursive: true });
    writeFileSync(path.join(root, file), raw ? content : stringify(content, { lineWidth: 0 }));
  };

  Object.entries({
    'course/course.yaml': '# Raised on publishing.\nversion: 1\n',
    'course/01-siniestros/chapter.yaml': { title: 'Siniestros', summary: words(100), free: true },
    [TOPIC]: topic,
    'signs/index.ts': moduleOf('signs', [SIGN]),
    'routes/index.ts': moduleOf('routes', []),
    'published.json': JSON.stringify({ version: 0, digest: '', questions: {} }),
    ...files,
  }).forEach(([file, content]) => write(file, content));

  return {
    root,
    read,
    write,
    bundle: () => JSON.parse(read('bundle.json')),
    faults: (chapterId?) => linesOf(checkCourse(root, { chapterId })),
    /** `change` gets the topic with its first page, concept and question. */
    edit(change) {
      const [concept] = topic.concepts;
      change({ topic, concept, page: topic.pages[0], question: concept.questions[0] });
      write(TOPIC, topic);
      return this;
    },
  };
}

export const secondChapter = (topic = topicOf(2, 'frenos')) => ({
  'course/02-principios/chapter.yaml': { title: 'Principios', summary: words(100) },
  'course/02-principios/01-frenos.yaml': topic,
});

/** Matches a list of exactly one fault, which holds `text`. */
export const oneFault = (text) => [expect.stringContaining(text)];
