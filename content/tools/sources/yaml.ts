import { isNode, LineCounter, parseDocument, type ErrorCode } from 'yaml';
import type { Problem } from '../draft';

/** The place of a field, or of the nearest record around it when the field is missing. */
export type Locate = (...field: (string | number)[]) => string;

const HINTS: Partial<Record<ErrorCode, string>> = {
  BLOCK_AS_IMPLICIT_KEY: 'quote text that holds ": ", and check the indentation of the next line',
  UNEXPECTED_TOKEN: 'text that starts with a quote or a symbol must be quoted whole',
};

/** Every scalar is read as text, so an option such as 3.500 or 0,30 stays as it was typed. */
export function parseYaml(
  file: string,
  text: string,
): { locate: Locate; data?: unknown; problem?: Problem } {
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { schema: 'failsafe', lineCounter, prettyErrors: false });

  const placeAt = (offset: number) => {
    const { line, col } = lineCounter.linePos(offset);
    return `${file}:${line}:${col}`;
  };
  const locate: Locate = (...field) => {
    const node = document.getIn(field, true);
    if (isNode(node) && node.range) return placeAt(node.range[0]);
    return field.length ? locate(...field.slice(0, -1)) : file;
  };

  // Later errors mostly follow from the first.
  const [error] = [...document.errors, ...document.warnings];
  if (!error) return { locate, data: document.toJS() };
  const message = [error.message, HINTS[error.code]].filter(Boolean).join('; ');
  return { locate, problem: { place: placeAt(error.pos[0]), message } };
}
