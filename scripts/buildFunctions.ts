// ─── buildFunctions ──────────────────────────────────────────────────────────
// `npm run build:functions`: bundles the production entry of the functions.

import { buildSync } from 'esbuild';
import { FUNCTIONS_BUNDLE, getFunctionsBuildOptions } from './functionsBuildOptions';

buildSync(getFunctionsBuildOptions('functions/src/index.ts', FUNCTIONS_BUNDLE));
