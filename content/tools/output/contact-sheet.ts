import { Resvg } from '@resvg/resvg-js';
import { el, rect, svg, text } from '../../drawing/svg';

interface Grid {
  columns: number;
  rows: number;
  width: number;
  height: number;
}

type Entry = [ref: string, picture: string];

export const SCENE_GRID: Grid = { columns: 3, rows: 3, width: 320, height: 240 };
export const SIGN_GRID: Grid = { columns: 6, rows: 5, width: 150, height: 130 };

const GAP = 14;
const CAPTION = 20;
const ZOOM = 1.5;
/** Unlike any picture's own ground, so that edges and white signs show. */
const GROUND = '#b9c0c8';

function cell([ref, picture]: Entry, index: number, { columns, width, height }: Grid): string {
  const x = GAP + (index % columns) * (width + GAP);
  const y = GAP + Math.floor(index / columns) * (CAPTION + height + GAP);
  const size = (side: string) => new RegExp(` ${side}="([\\d.]+)"`).exec(picture)?.[1];
  const viewBox = `0 0 ${size('width')} ${size('height')}`;
  const frame = { x, y: y + CAPTION, width, height, viewBox, preserveAspectRatio: 'xMidYMin' };
  return text(ref, x + width / 2, y + CAPTION - 6, 13) + el('svg', frame, picture);
}

function sheet(entries: Entry[], grid: Grid): Buffer {
  const width = GAP + grid.columns * (grid.width + GAP);
  const height = GAP + Math.ceil(entries.length / grid.columns) * (CAPTION + grid.height + GAP);
  const cells = entries.map((entry, index) => cell(entry, index, grid));
  const renderer = new Resvg(
    svg(width, height, rect(0, 0, width, height, { fill: GROUND }), ...cells),
    {
      fitTo: { mode: 'zoom', value: ZOOM },
      // It has Arial's letter widths, for systems without Arial.
      font: { sansSerifFamily: 'Liberation Sans', defaultFontFamily: 'Liberation Sans' },
    },
  );
  return renderer.render().asPng();
}

/** PNG sheets that show each picture under its ref. */
export function contactSheets(entries: Entry[], grid: Grid): Buffer[] {
  const perSheet = grid.columns * grid.rows;
  return Array.from({ length: Math.ceil(entries.length / perSheet) }, (_, index) =>
    sheet(entries.slice(index * perSheet, (index + 1) * perSheet), grid),
  );
}
