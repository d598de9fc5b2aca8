// ─── startScript ─────────────────────────────────────────────────────────────
// The size of the scripts that the web export's page loads.

import { gzipSync } from 'node:zlib';
import { sum } from 'es-toolkit';
import { getContextOptions } from './browser';

/** In gzipped kB. These scripts alone show Home from the cache, which messages.offline.spec.ts checks. */
export async function measureStartScriptKb(): Promise<number> {
  const fetchText = async (path: string): Promise<string> => (await fetch(getContextOptions().baseURL + path)).text();
  const scriptTags = [...(await fetchText('/')).matchAll(/<script src="([^"]+)"/g)];
  const scripts = await Promise.all(scriptTags.map(([, path = '']) => fetchText(path)));
  return sum(scripts.map((script) => gzipSync(script).length)) / 1000;
}
