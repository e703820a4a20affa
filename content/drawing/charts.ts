import { palette } from './palette';
import { label } from './scene';
import { place, rect, stroke } from './svg';

interface Bar {
  name: string;
  value: number;
  /** The value as the learner reads it, such as "25 m". */
  shown: string;
  colour?: string;
}

interface ChartArea {
  left?: number;
  top?: number;
  right?: number;
  bottom?: number;
}

/** Horizontal bars from zero filling x 96-256 and y 44-184, names to their left and values to their right. */
export function bars(rows: Bar[], area: ChartArea = {}) {
  const { left = 96, top = 44, right = 256, bottom = 184 } = area;
  const largest = Math.max(...rows.map(({ value }) => value));
  const step = (bottom - top) / rows.length;
  const thickness = Math.min(26, Math.round(step * 0.65));
  const drawn = rows.map(({ name, value, shown, colour = palette.blue }, row) => {
    const length = Math.round((value / largest) * (right - left));
    return place(
      { x: left, y: Math.round(top + (row + 0.5) * step) },
      label(name, -8, 4.5, { anchor: 'end', bold: false }),
      rect(0, -thickness / 2, length, thickness, { rx: 3, fill: colour }),
      label(shown, length + 7, 4.5, { anchor: 'start' }),
    );
  });
  return stroke(`M${left} ${top}V${bottom}`, palette.faint, 1.5) + drawn.join('');
}

/** A figure's heading of up to 40 letters, centred at the top of the canvas. */
export const chartTitle = (words: string) => label(words, 160, 26, { size: 14 });
