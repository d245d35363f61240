// Exports the production bundle of each phone platform and fails if one contains a file from dev/.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];
// Source maps give paths relative to the project root, with a leading slash.
const ENTRY_SOURCE = '/index.ts';
const DEV_SOURCE_PREFIX = '/dev/';

function exportBundle(platform: string, outputDirectory: string): void {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory],
    { stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function listBundledSources(outputDirectory: string): string[] {
  return readdirSync(outputDirectory, { encoding: 'utf8', recursive: true })
    .filter((filePath) => filePath.endsWith('.map'))
    .map((filePath) => readFileSync(path.join(outputDirectory, filePath), 'utf8'))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

function checkSources(platform: string, sources: string[]): void {
  // Without this check, a change in the format of source paths would make every bundle pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const devSources = sources.filter((source) => source.startsWith(DEV_SOURCE_PREFIX));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains files from dev/: ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} files bundled, none from dev/`);
}

for (const platform of PLATFORMS) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), `netroster-${platform}-`));
  try {
    exportBundle(platform, outputDirectory);
    checkSources(platform, listBundledSources(outputDirectory));
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
