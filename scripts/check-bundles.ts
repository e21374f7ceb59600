// Exports the iOS and Android bundles, prints their sizes, and fails if either holds a module from
// dev/ or test/. Arguments are passed on to `expo export`.
import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './run-expo';

const PLATFORMS = ['ios', 'android'] as const;
const BYTES_PER_MEGABYTE = 1_000_000;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  // The filter below matches nothing if the format of the source paths changes.
  assert.ok(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts.`);
  const developmentModules = sources.filter((source) => /^\/(dev|test)\//.test(source));
  assert.ok(
    developmentModules.length === 0,
    `The ${platform} bundle holds development modules: ${developmentModules.join(', ')}`,
  );

  const megabytes = (statSync(bundlePath).size / BYTES_PER_MEGABYTE).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB (${path.extname(bundlePath)}), ${sources.length} modules`,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'walktab-bundles-'));
try {
  runExpo([
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...process.argv.slice(2),
  ]);
  const { fileMetadata }: ExportMetadata = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  for (const platform of PLATFORMS) {
    checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle));
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
