// Exports the iOS and Android bundles, and fails if one holds development code or is too large.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_BYTECODE_MB = 6;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|server|scripts)\/|\.test\.tsx?$/;

function checkBundle(outputDirectory: string, platform: string): void {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const bytecodeName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
  if (!bytecodeName) throw new Error(`${bundleDirectory} has no .hbc file`);
  const bytecodePath = path.join(bundleDirectory, bytecodeName);

  const { sources } = JSON.parse(readFileSync(`${bytecodePath}.map`, 'utf8')) as { sources: string[] };
  const projectSources = sources
    .filter((source) => !source.includes('node_modules/'))
    .map((source) => source.replace(process.cwd(), ''));
  if (!projectSources.includes('/services/device-services.ts')) {
    throw new Error(`the ${platform} source map does not list /services/device-services.ts`);
  }
  const forbiddenSources = projectSources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`the ${platform} bundle holds ${forbiddenSources.join(', ')}`);

  const sizeMb = statSync(bytecodePath).size / 1e6;
  if (sizeMb >= MAX_BYTECODE_MB) {
    throw new RangeError(`${platform} bytecode must be under ${MAX_BYTECODE_MB} MB, received ${sizeMb} MB`);
  }
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of bytecode, no development code`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sixleaf-export-'));
try {
  const platformFlags = ['--platform', 'ios', '--platform', 'android'];
  execFileSync(
    'npx',
    ['expo', 'export', ...platformFlags, '--source-maps', '--output-dir', outputDirectory],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  for (const platform of ['ios', 'android']) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
