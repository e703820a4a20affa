import { palette } from './palette';
import { badge, label } from './scene';
import { place, stroke } from './svg';

/** A curve over two bare axes; origin where they meet, so the curve's y values are negative. */
export const plot = (curve: string, width: number, height: number) =>
  stroke(`M0 ${-height}V0H${width}`, palette.muted, 1.5) + stroke(curve, palette.violet, 3.5);

/** Two or three plots of 84x90 side by side, each under its name, with `across` naming their x axis. */
export const plotsToCompare = (curves: Record<string, string>, across: string) =>
  Object.entries(curves)
    .map(([name, curve], index, { length }) =>
      place(
        { x: 118 + (index - (length - 1) / 2) * (306 / length), y: 166 },
        badge(name, 42, -110),
        plot(curve, 84, 90),
        label(across, 42, 18, { bold: false }),
      ),
    )
    .join('');
