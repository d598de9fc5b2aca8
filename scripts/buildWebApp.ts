// ─── buildWebApp ────────────────────────────────────────────────────────────
// Makes a web export installable and able to start offline: adds the manifest, its icons and the service worker.

import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import sharp from 'sharp';
import { getManifest } from 'workbox-build';
import { RING_TIMEOUT_MS } from '@domain/calls/callTiming';
import appJson from '../app.json';
import { addContentSecurityPolicy, type PolicySources } from './contentSecurityPolicy';

const ICON_SIZES = [192, 512];
const HEAD_LINKS = '<link rel="manifest" href="/manifest.json"><link rel="apple-touch-icon" href="/icon-192.png">';
const SCRIPT_DIRECTORY = '_expo/static/js/web';
const MAX_FILE_BYTES = 20 * 1024 * 1024;

async function writeManifest(outputDirectory: string): Promise<void> {
  const { name, icon, backgroundColor, web } = appJson.expo;
  for (const size of ICON_SIZES)
    await sharp(icon)
      .resize(size)
      .toFile(path.join(outputDirectory, `icon-${size}.png`));
  const manifest = {
    id: '/',
    name,
    start_url: '/',
    display: 'standalone',
    background_color: backgroundColor,
    theme_color: web.themeColor,
    icons: ICON_SIZES.map((size) => ({ src: `/icon-${size}.png`, sizes: `${size}x${size}`, type: 'image/png' })),
  };
  await writeFile(path.join(outputDirectory, 'manifest.json'), JSON.stringify(manifest));
}

/**
 * The start script requests the Firebase SDK only after it has run. This lets a returning user, whose first screen can
 * need the SDK, download both at once. A new visitor has no stored values, and gets Welcome first.
 */
async function buildSdkPreloadScript(outputDirectory: string): Promise<string> {
  const fileNames = await readdir(path.join(outputDirectory, SCRIPT_DIRECTORY));
  const sdkName = fileNames.find((name) => /^firebaseExports-\w+\.js$/.test(name));
  if (!sdkName) throw new Error(`${outputDirectory}/${SCRIPT_DIRECTORY} has no firebaseExports script`);
  const link = JSON.stringify({
    rel: 'preload',
    as: 'script',
    fetchPriority: 'low',
    href: `/${SCRIPT_DIRECTORY}/${sdkName}`,
  });
  return `<script>localStorage.length&&document.head.append(Object.assign(document.createElement("link"),${link}))</script>`;
}

export async function buildWebApp(outputDirectory: string, sources: PolicySources): Promise<void> {
  await writeManifest(outputDirectory);
  const pagePath = path.join(outputDirectory, 'index.html');
  const headTags = HEAD_LINKS + (await buildSdkPreloadScript(outputDirectory));
  const page = (await readFile(pagePath, 'utf8')).replace('</head>', `${headTags}</head>`);
  await writeFile(pagePath, addContentSecurityPolicy(page, sources));
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: outputDirectory,
    // The phones' assets have no extension.
    globPatterns: ['{index.html,manifest.json,*.png,*.ico}', `${SCRIPT_DIRECTORY}/*.js`, 'assets/**/*.*'],
    globIgnores: [],
    dontCacheBustURLsMatching: /^\/?(_expo|assets)\//,
    modifyURLPrefix: { '': '/' },
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
  });
  if (warnings.length > 0) throw new Error(`The precache of ${outputDirectory} is incomplete: ${warnings.join('; ')}`);
  await build({
    entryPoints: ['src/serviceWorker.ts'],
    outfile: path.join(outputDirectory, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: {
      PRECACHE_ENTRIES: JSON.stringify(manifestEntries),
      RING_TIMEOUT_MS: String(RING_TIMEOUT_MS),
      'process.env.NODE_ENV': '"production"',
    },
  });
}
