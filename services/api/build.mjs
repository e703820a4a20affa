import { build } from 'esbuild';

import manifest from './package.json' with { type: 'json' };

await build({
  entryPoints: ['src/index.ts'],
  outfile: 'dist/index.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  // Core is TypeScript source, so it is the one dependency that goes into the file.
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@pista-b/core'),
});
