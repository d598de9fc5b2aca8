// ─── runChecks ───────────────────────────────────────────────────────────────
// `npm test`: runs one check per core at a time.

import { concurrently } from 'concurrently';
import { STACK_PORT_COUNT } from '../stackAddresses';
import { applyStackEnvironment, TEST_PORT_BASE } from './stackEnvironment';

/** Precede the caller's own options, which therefore override them. */
const RUNTIME_OPTIONS = {
  // A Firestore emulator runs for minutes, in which the JVM's optimizing compiler uses more CPU than it saves.
  JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -Xms512m',
  // Compilers and test runners collect garbage too often with the default young generation.
  NODE_OPTIONS: '--max-semi-space-size=64',
};

for (const [name, options] of Object.entries(RUNTIME_OPTIONS))
  process.env[name] = `${options} ${process.env[name] ?? ''}`;

const portBase = applyStackEnvironment(TEST_PORT_BASE).ports.web;
const getStackVariables = (index: number): NodeJS.Dict<string> => ({
  HALYARD_PORT_BASE: String(portBase + index * STACK_PORT_COUNT),
});

concurrently(
  [
    { name: 'functions 1', command: 'npm run test:functions -- --shard 1/2', env: getStackVariables(1) },
    { name: 'functions 2', command: 'npm run test:functions -- --shard 2/2', env: getStackVariables(2) },
    { name: 'lint', command: 'npm run typecheck && npm run lint' },
    { name: 'unit', command: 'npm run test:unit' },
    { name: 'rules', command: 'npm run test:rules', env: getStackVariables(3) },
    // Its stack starts and exports the web bundle while the others end. Its browsers then use every core.
    { name: 'e2e', command: 'npm run test:e2e', env: getStackVariables(0) },
  ],
  { group: true, timings: true, maxProcesses: '100%', prefix: 'name' },
).result.catch(() => (process.exitCode = 1));
