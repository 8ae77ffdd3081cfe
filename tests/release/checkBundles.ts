// Checks the output of `expo export --platform ios --platform android --source-maps`.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { PLATFORMS } from '@nearwell/shared';

import { findBundleProblems } from './bundleSources';

const TARGET_SIZE_MB = 5.5;
const BYTES_PER_MB = 1_000_000;

async function readJson(filePath: string) {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

const exportDirectory = process.argv[2];
if (!exportDirectory) throw new Error('Usage: tsx tests/release/checkBundles.ts <exportDirectory>');
const { fileMetadata } = await readJson(path.join(exportDirectory, 'metadata.json'));

for (const platform of PLATFORMS) {
  const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle);
  const sources: string[] = (await readJson(`${bundlePath}.map`)).sources;
  const sizeMb = (await stat(bundlePath)).size / BYTES_PER_MB;
  const format = bundlePath.endsWith('.hbc') ? 'Hermes bytecode' : 'JavaScript';
  console.log(
    `${platform}: ${sources.length} modules, ${sizeMb.toFixed(2)} MB of ${format}`,
    `(target: ${TARGET_SIZE_MB} MB of bytecode)`,
  );

  for (const problem of findBundleProblems(sources)) {
    console.error(`The ${platform} bundle ${problem}`);
    process.exitCode = 1;
  }
}
