import type { Fault } from '@pista-b/core/bundle-schema';
import { optimize, type Config } from 'svgo';
import type { Pictures } from '../../drawing/svg';

/** Apple's SVG decoder misreads arc flags that have no space after them. */
const SPACED_FLAGS = { noSpaceAfterFlags: false };

const CONFIG: Config = {
  floatPrecision: 2,
  plugins: [
    {
      name: 'preset-default',
      params: { overrides: { convertPathData: SPACED_FLAGS, mergePaths: SPACED_FLAGS } },
    },
  ],
};

export function minify(drawn: Pictures): { pictures: Pictures; faults: Fault[] } {
  const pictures: Pictures = {};
  const faults: Fault[] = [];
  for (const [id, svg] of Object.entries(drawn)) {
    try {
      pictures[id] = optimize(svg, CONFIG).data;
    } catch (error) {
      faults.push({ kind: 'picture', id, message: `is not valid SVG: ${String(error)}` });
    }
  }
  return { pictures, faults };
}
