// ─── emulators ───────────────────────────────────────────────────────────────
// Configures and starts the Firebase emulators.

import { existsSync, mkdirSync, openSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { context as createBuildContext } from 'esbuild';
import functionsManifest from '../../functions/package.json';
import { getFunctionsBuildOptions } from '../../scripts/functionsBuildOptions';
import { DEMO_PROJECT_ID, getServiceUrl } from '../stackAddresses';
import { assertCommandsExist, assertPortsAvailable, waitUntil, type ProcessSupervisor } from './processSupervisor';
import { getStackAddress, getStackPath, LOOPBACK_HOST } from './stackEnvironment';

export interface EmulatorOptions {
  hasFunctions: boolean;
  /** The directory that persists data between runs. Without it the emulators start empty. */
  dataDirectory?: string;
}

function writeJson(filePath: string, value: unknown): void {
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, JSON.stringify(value));
}

function writeConfiguration(): void {
  const { host, ports } = getStackAddress();
  writeJson(getStackPath('firebase.json'), {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs20' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.hub },
      logging: { host: LOOPBACK_HOST, port: ports.logging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
  writeJson(getStackPath('functions/package.json'), { main: 'index.js', dependencies: functionsManifest.dependencies });
  // A current `motd.fetched` prevents the CLI from requesting its message of the day.
  writeJson(getStackPath('config/configstore/firebase-tools.json'), { motd: { fetched: Date.now() } });
  rmSync(getStackPath('firestore.rules'), { force: true });
  symlinkSync(path.resolve('firestore.rules'), getStackPath('firestore.rules'));
  rmSync(getStackPath('tmp'), { recursive: true, force: true });
  mkdirSync(getStackPath('tmp'));
}

async function buildFunctions(supervisor: ProcessSupervisor, shouldWatch: boolean): Promise<void> {
  const buildContext = await createBuildContext(
    getFunctionsBuildOptions('dev/functions/index.ts', getStackPath('functions/index.js')),
  );
  supervisor.addStopFunction(() => buildContext.dispose());
  await buildContext.rebuild();
  if (shouldWatch) await buildContext.watch();
}

export async function assertStackCanStart(): Promise<void> {
  assertCommandsExist({
    java: 'Java 17 or later',
    firebase: 'the Firebase CLI (npm install --global firebase-tools@14)',
  });
  const { host, ports } = getStackAddress();
  await assertPortsAvailable(host, Object.values(ports));
}

export async function startEmulators(
  supervisor: ProcessSupervisor,
  { hasFunctions, dataDirectory }: EmulatorOptions,
): Promise<void> {
  const { ports } = getStackAddress();
  writeConfiguration();
  const args = [
    'emulators:start',
    '--project',
    DEMO_PROJECT_ID,
    '--only',
    hasFunctions ? 'auth,firestore,functions' : 'auth,firestore',
  ];
  if (hasFunctions) {
    await buildFunctions(supervisor, dataDirectory !== undefined);
    // With an inspector all functions share one worker. Otherwise each concurrent call starts its own, in 1–2 s.
    args.push('--inspect-functions', String(ports.inspector));
  }
  if (dataDirectory !== undefined)
    args.push('--export-on-exit', dataDirectory, ...(existsSync(dataDirectory) ? ['--import', dataDirectory] : []));

  const logPath = getStackPath('emulators.log');
  const logFile = openSync(logPath, 'w');
  const exit = supervisor.startProcess('firebase', args, {
    cwd: getStackPath(),
    stdio: ['ignore', logFile, logFile],
    env: {
      ...process.env,
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require "${path.resolve('dev/stack/disableKeepAlive.js')}"`,
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      npm_config_update_notifier: 'false',
      // The hub's locator file is named by project, so concurrent stacks need separate directories.
      TMPDIR: getStackPath('tmp'),
      VSCODE_WEBHOOK_PORT: String(ports.editorWebhook),
      XDG_CONFIG_HOME: getStackPath('config'),
    },
  });
  const readLog = (): string => readFileSync(logPath, 'utf8');
  const exitCode = await Promise.race([
    exit,
    waitUntil(`the emulators (see ${logPath})`, () => Promise.resolve(readLog().includes('All emulators ready'))),
  ]);
  if (typeof exitCode === 'number' || readLog().includes('Failed to load function'))
    throw new Error(`The emulators did not start:\n${readLog()}`);
}

/** Runs `operation` with Firestore triggers off, to seed thousands of documents quickly. It affects the whole stack. */
export async function runWithoutTriggers<Result>(operation: () => Promise<Result>): Promise<Result> {
  const hubUrl = getServiceUrl({ ...getStackAddress(), host: LOOPBACK_HOST }, 'hub');
  await fetch(`${hubUrl}/functions/disableBackgroundTriggers`, { method: 'PUT' });
  try {
    return await operation();
  } finally {
    await fetch(`${hubUrl}/functions/enableBackgroundTriggers`, { method: 'PUT' });
  }
}
