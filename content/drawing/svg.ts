type Attributes = Record<string, string | number | undefined>;

/** SVG text by `imageRef`. */
export type Pictures = Record<string, string>;

const escape = (words: string) =>
  words.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;');

export function el(tag: string, attributes: Attributes, ...children: string[]): string {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ` ${name}="${escape(String(value))}"`)
    .join('');
  return children.length
    ? `<${tag}${written}>${children.join('')}</${tag}>`
    : `<${tag}${written}/>`;
}

export const svg = (width: number, height: number, ...children: string[]) =>
  el(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', viewBox: `0 0 ${width} ${height}`, width, height },
    ...children,
  );

export const rect = (x: number, y: number, width: number, height: number, more: Attributes = {}) =>
  el('rect', { x, y, width, height, ...more });

export const circle = (cx: number, cy: number, r: number, more: Attributes = {}) =>
  el('circle', { cx, cy, r, ...more });

export const path = (d: string, more: Attributes = {}) => el('path', { d, ...more });

/** An unfilled line with round ends. */
export const stroke = (d: string, colour: string, width: number, more: Attributes = {}) =>
  path(d, {
    fill: 'none',
    stroke: colour,
    'stroke-width': width,
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
    ...more,
  });

/** Bold text, centred on `x` with its baseline at `y`. */
export const text = (words: string, x: number, y: number, size: number, more: Attributes = {}) =>
  el(
    'text',
    {
      x,
      y,
      'font-size': size,
      'font-family': 'Arial,sans-serif',
      'font-weight': 700,
      'text-anchor': 'middle',
      ...more,
    },
    escape(words),
  );

interface Placement {
  x?: number;
  y?: number;
  /** Degrees clockwise. */
  turn?: number;
  scale?: number;
  mirror?: boolean;
}

/** Moves a part that was drawn around the origin to where it belongs. */
export const place = (
  { x = 0, y = 0, turn = 0, scale = 1, mirror = false }: Placement,
  ...children: string[]
) =>
  el(
    'g',
    {
      transform: `translate(${x} ${y}) rotate(${turn}) scale(${mirror ? -scale : scale} ${scale})`,
    },
    ...children,
  );
