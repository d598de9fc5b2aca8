// ─── functionsBuildOptions ───────────────────────────────────────────────────
// The esbuild options for a functions entry. Only the runtime dependencies of functions/package.json stay external.

import type { BuildOptions } from 'esbuild';
import functionsManifest from '../functions/package.json';

export const FUNCTIONS_BUNDLE = `functions/${functionsManifest.main}`;

export function getFunctionsBuildOptions(entryPoint: string, outputFile: string): BuildOptions {
  return {
    entryPoints: [entryPoint],
    outfile: outputFile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    sourcemap: true,
    external: Object.keys(functionsManifest.dependencies),
    logLevel: 'warning',
  };
}
