import { palette } from './palette';
import { backdrop, badge, label, scene, WIDTH } from './scene';
import { place, svg } from './svg';

const ROW_HEIGHT = 120;

/** A drawing up to 76 high, centred on the origin, and a caption of one or two lines. */
export type Exhibit = readonly [drawing: string, words: string];

const columnX = (column: number, columns: number) => Math.round((WIDTH * (column + 0.5)) / columns);

/** Up to six captioned drawings: one row of up to three, or two rows. */
export function gallery(...exhibits: Exhibit[]) {
  const half = Math.ceil(exhibits.length / 2);
  const rows = exhibits.length > 3 ? [exhibits.slice(0, half), exhibits.slice(half)] : [exhibits];
  const cells = rows.flatMap((row, index) =>
    row.map(([drawing, words], column) =>
      place(
        { x: columnX(column, row.length), y: 46 + index * (ROW_HEIGHT - 2) },
        drawing,
        label(words, 0, 51, { size: 12 }),
      ),
    ),
  );
  return svg(WIDTH, rows.length * ROW_HEIGHT, backdrop(palette.paper), ...cells);
}

/** Three drawings up to 100x140, centred on the origin, lettered for a question to choose among. */
export const lineUp = (...drawings: [string, string, string]) =>
  scene(
    ...drawings.map((drawing, column) =>
      place({ x: columnX(column, 3), y: 86 }, drawing, badge('ABC'.charAt(column), 0, 90)),
    ),
  );
