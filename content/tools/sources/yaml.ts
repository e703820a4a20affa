import { isNode, LineCounter, parseDocument, visit, type Document, type ErrorCode } from 'yaml';
import type { Problem } from '../draft';

/** The place of a field, or of the nearest record around it when the field is missing. */
export type Locate = (...field: (string | number)[]) => string;

interface Slip {
  offset?: number;
  message: string;
}

const QUOTE_IT = 'text that starts with a quote or a symbol must be quoted whole';

const HINTS: Partial<Record<ErrorCode, string>> = {
  BLOCK_AS_IMPLICIT_KEY: 'quote text that holds ": ", and check the indentation of the next line',
  MULTILINE_IMPLICIT_KEY: 'this line must read "field: value", or be indented under its field',
  UNEXPECTED_TOKEN: QUOTE_IT,
};

/** YAML's own errors, then the text that it would read as syntax without complaint. */
function slipsIn(document: Document): Slip[] {
  const slips: Slip[] = [...document.errors, ...document.warnings].map(
    ({ pos, message, code }) => ({
      offset: pos[0],
      message: [message, HINTS[code]].filter(Boolean).join('; '),
    }),
  );
  visit(document, {
    Alias(_, alias) {
      if (!alias.resolve(document)) slips.push({ offset: alias.range?.[0], message: QUOTE_IT });
    },
    Scalar(_, { type, comment, range }) {
      if (type !== 'PLAIN' || !comment || comment.startsWith(' ')) return;
      const message = '" #" cuts this text short; quote it, or put a space after a comment\'s "#"';
      slips.push({ offset: range?.[1], message });
    },
  });
  return slips;
}

/** Every scalar is read as text, so an option such as 3.500 or 0,30 stays as it was typed. */
export function parseYaml(
  file: string,
  typed: string,
): { locate: Locate; data?: unknown; problem?: Problem } {
  // Pasted text brings no-break spaces, which look like spaces but neither separate nor wrap.
  const text = typed.normalize('NFC').replaceAll('\u00a0', ' ');
  const lineCounter = new LineCounter();
  const document = parseDocument(text, { schema: 'failsafe', lineCounter, prettyErrors: false });

  const placeAt = (offset = 0) => {
    const { line, col } = lineCounter.linePos(offset);
    return `${file}:${line}:${col}`;
  };
  const locate: Locate = (...field) => {
    const node = document.getIn(field, true);
    if (isNode(node) && node.range) return placeAt(node.range[0]);
    return field.length ? locate(...field.slice(0, -1)) : file;
  };

  // Later slips mostly follow from the first.
  const [slip] = slipsIn(document);
  if (slip) return { locate, problem: { place: placeAt(slip.offset), message: slip.message } };
  if (!document.contents) return { locate, problem: { place: file, message: 'is empty' } };
  return { locate, data: document.toJS() };
}
