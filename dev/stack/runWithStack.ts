// ─── runWithStack ────────────────────────────────────────────────────────────
// Runs a command against a fresh stack: `runWithStack [--web] [--services] [--call-servers] -- COMMAND`.
//   --web           Adds the Functions emulator, and serves a minified export of the development entry.
//   --services      Adds the real servers that production adapters connect to.
//   --call-servers  Carries calls through Janus and coturn. Needs the namespace of isolateNetwork.sh.

import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import sirv from 'sirv';
import { buildWebApp } from '../../scripts/buildWebApp';
import { LAZY_CHUNKS_PATH } from '../stackAddresses';
import { startCallServers } from './callServers';
import { assertStackCanStart } from './emulators';
import { startHttpServer } from './httpServers';
import { assertIndexCoverage } from './indexCoverage';
import { runLauncher, type ProcessSupervisor } from './processSupervisor';
import { applyStackEnvironment, getStackAddress, getStackPath, TEST_PORT_BASE } from './stackEnvironment';
import { startBackend } from './startBackend';
import { startExternalServers } from './startExternalServers';

/** The PDF renderer and the audio codecs are most of the lazy code, and no screen needs them to open. */
const MEDIA_CHUNK_PATTERN = /^(pdf|openPdf|audioCodecs)/;

/** Lets a test without the service worker load the screens' lazy code in one request, and then go offline. */
function joinLazyChunks(outputDirectory: string): void {
  const chunkDirectory = `${outputDirectory}/_expo/static/js/web`;
  const page = readFileSync(`${outputDirectory}/index.html`, 'utf8');
  const chunks = readdirSync(chunkDirectory)
    .filter((name) => !page.includes(name) && !MEDIA_CHUNK_PATTERN.test(name))
    .map((name) => readFileSync(`${chunkDirectory}/${name}`, 'utf8'));
  writeFileSync(outputDirectory + LAZY_CHUNKS_PATH, chunks.filter((code) => code.startsWith('__d(')).join('\n'));
}

async function serveWebExport(supervisor: ProcessSupervisor): Promise<void> {
  const outputDirectory = getStackPath('web');
  const args = ['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev'];
  const exitCode = await supervisor.startProcess('expo', args, { stdio: ['ignore', 'ignore', 'inherit'] });
  if (exitCode !== 0) throw new Error(`expo export failed with exit code ${exitCode}`);
  await buildWebApp(outputDirectory, {
    fileSource: `http://${getStackAddress().host}:*`,
    connectionSource: 'http: ws:',
  });
  joinLazyChunks(outputDirectory);
  const setHeaders = (response: { setHeader: (name: string, value: string) => unknown }, pathname: string): void => {
    if (/^\/(_expo|assets)\//.test(pathname))
      response.setHeader('Cache-Control', 'public, max-age=31536000, immutable');
  };
  await startHttpServer(supervisor, 'web', sirv(outputDirectory, { single: true, setHeaders }));
}

runLauncher(async (supervisor) => {
  const { values, positionals } = parseArgs({
    options: {
      web: { type: 'boolean', default: false },
      services: { type: 'boolean', default: false },
      'call-servers': { type: 'boolean', default: false },
    },
    allowPositionals: true,
  });
  const [command, ...args] = positionals;
  if (command === undefined) throw new Error('Usage: runWithStack [--web] [--services] [--call-servers] -- COMMAND');
  applyStackEnvironment(TEST_PORT_BASE);
  await assertStackCanStart();
  if (values['call-servers']) await startCallServers(supervisor);
  await Promise.all([
    startBackend(supervisor, { hasFunctions: values.web }),
    values.web && serveWebExport(supervisor),
    values.services && startExternalServers(supervisor),
  ]);
  const exitCode = await supervisor.startProcess(command, args);
  await assertIndexCoverage();
  return exitCode;
});
