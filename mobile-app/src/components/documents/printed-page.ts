import { DISCLAIMER } from '../../text/legal';
import { colors, tones } from '../../theme';

class Markup {
  constructor(readonly source: string) {}
}

type Part = string | number | Markup | Part[];

function sourceOf(part: Part): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(sourceOf).join('');
  return String(part).replace(/[&<>"']/g, (char) => `&#${char.charCodeAt(0)};`);
}

/** A template whose values stay text, unless they came from this same tag. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(String.raw({ raw: strings }, ...parts.map(sourceOf)));

const STYLE = new Markup(`
  @page { margin: 16mm; }
  body { margin: 0; font: 11pt/1.45 Helvetica, Arial, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
  header { padding-bottom: 8pt; border-bottom: 3pt dashed ${colors.primary}; font-size: 16pt; font-weight: 700; color: ${colors.primary}; }
  h1 { margin: 18pt 0 6pt; font-size: 22pt; }
  table { width: 100%; margin-top: 12pt; border-collapse: collapse; overflow-wrap: normal; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt 6pt; border-bottom: 1px solid ${colors.line}; text-align: left; vertical-align: top; }
  footer { margin-top: 20pt; font-size: 9pt; }
  footer, .soft { color: ${colors.textSoft}; }
  .passed { color: ${tones.success.strong}; }
  .failed { color: ${tones.danger.strong}; }
`);

/** A whole document for printing, with the app's name on top and the disclaimer below. */
export const printedPage = (title: string, body: Markup) =>
  html`<!doctype html>
    <html lang="es-CL">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <header>Pista B</header>
        ${body}
        <footer>${DISCLAIMER}</footer>
      </body>
    </html>`.source;
