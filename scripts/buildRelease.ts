// ─── buildRelease ────────────────────────────────────────────────────────────
// Exports the app's production entry, and fails if that or the functions' bundle contains development or test code.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildAppLinkFiles } from './appLinkFiles';
import { buildWebApp } from './buildWebApp';
import { getReleaseSources } from './contentSecurityPolicy';
import { FUNCTIONS_BUNDLE } from './functionsBuildOptions';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE_PATTERN = /^(\/|(\.\.\/)*)(dev|tests|bench)\//;

function assertNoDevelopmentSources(sourceMapPaths: string[]): void {
  const sources = sourceMapPaths.flatMap(
    (mapPath) => (JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] }).sources,
  );
  if (!sources.includes('/App.tsx'))
    throw new Error('No source map lists /App.tsx, so DEVELOPMENT_SOURCE_PATTERN cannot match their paths');
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0)
    throw new Error(`Production bundles contain development sources: ${developmentSources.join(', ')}`);
  console.log(`${sourceMapPaths.length} production bundles contain nothing from dev/ or tests/`);
}

function writeWellKnownFiles(contentByName: Record<string, unknown>): void {
  const directory = path.join(OUTPUT_DIRECTORY, '.well-known');
  mkdirSync(directory, { recursive: true });
  for (const [name, content] of Object.entries(contentByName))
    writeFileSync(path.join(directory, name), JSON.stringify(content));
}

// Before the export, so that an invalid variable fails at once.
const appLinkFiles = buildAppLinkFiles(process.env);
const policySources = getReleaseSources(process.env.S3_BUCKET_URL as string | undefined);
if (!policySources.fileSource) console.warn('S3_BUCKET_URL is not set, so the web app will load no stored file');
// Hermes ships no compiler for Linux on Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
// `--clear` is needed because Metro's cache holds the EXPO_PUBLIC_* values of the previous build.
execFileSync(
  'expo',
  ['export', '--clear', '--platform', 'all', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeFlags],
  {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
const exportedMaps = readdirSync(OUTPUT_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter((file) =>
  file.endsWith('.map'),
);
assertNoDevelopmentSources([
  `${FUNCTIONS_BUNDLE}.map`,
  ...exportedMaps.map((file) => path.join(OUTPUT_DIRECTORY, file)),
]);
writeWellKnownFiles(appLinkFiles);
// A rejection ends the process with an error.
void buildWebApp(OUTPUT_DIRECTORY, policySources);
