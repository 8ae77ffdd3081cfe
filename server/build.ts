// Usage: tsx build.ts [outputDirectory]

import { build } from 'esbuild';

import manifest from './package.json';

const [outputDirectory = 'dist'] = process.argv.slice(2);

await build({
  absWorkingDir: import.meta.dirname,
  // passwordHasher.ts looks for the worker beside the file that it is bundled into.
  entryPoints: { main: 'src/main.ts', passwordWorker: 'src/services/passwordWorker.js' },
  outdir: outputDirectory,
  bundle: true,
  // A workspace is TypeScript source, which Node 20 cannot import, so it is bundled.
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith('@nearwell/')),
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  sourcesContent: false,
  logLevel: 'info',
});
