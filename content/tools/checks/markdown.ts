import { markdownTexts, type Fault } from '@pista-b/core/bundle-schema';
import type { Bundle } from '@pista-b/core/course';
import { lexer, walkTokens, type MarkedToken, type Token } from 'marked';

const HEADING_DEPTH = 3;
/** What fits a screen 320 points wide. */
const MAX_COLUMNS = 3;
const DRAWN_BY_THE_APP = new Set(
  'space paragraph text escape strong em heading list list_item table blockquote image'.split(' '),
);

const holdsOnlyText = (tokens: Token[] = []) =>
  tokens.every(({ type }) => ['space', 'text', 'paragraph'].includes(type));

function tokenFault(token: MarkedToken, figures: Token[]): string | false {
  switch (token.type) {
    case 'heading':
      return token.depth !== HEADING_DEPTH && 'has a heading that is not "###"';
    case 'table':
      return token.header.length > MAX_COLUMNS && `has a table of more than ${MAX_COLUMNS} columns`;
    case 'list_item':
      return !holdsOnlyText(token.tokens) && 'has a list that is not flat';
    case 'blockquote':
      return !holdsOnlyText(token.tokens) && 'has a callout that holds more than paragraphs';
    case 'image':
      if (!token.text.trim()) return `shows ${token.href} without alt text`;
      return !figures.includes(token) && `must show ${token.href} alone in its paragraph`;
    default:
      return (
        !DRAWN_BY_THE_APP.has(token.type) &&
        `has Markdown that the app does not draw (${token.type}): ${JSON.stringify(token.raw)}`
      );
  }
}

function unsupported(markdown: string): string[] {
  const blocks = lexer(markdown);
  const figures = blocks.flatMap((block) =>
    block.type === 'paragraph' && block.tokens?.length === 1 ? block.tokens : [],
  );
  const messages = new Set<string>();
  void walkTokens(blocks, (token) => {
    // With no extensions installed, marked gives only its own kinds of token.
    const message = tokenFault(token as MarkedToken, figures);
    if (message) messages.add(message);
  });
  return [...messages];
}

export const markdownFaults = (bundle: Bundle): Fault[] =>
  markdownTexts(bundle).flatMap(({ kind, id, text }) =>
    unsupported(text).map((message) => ({ kind, id, message })),
  );
