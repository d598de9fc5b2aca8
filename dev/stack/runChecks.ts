// ─── runChecks ───────────────────────────────────────────────────────────────
// The first phase of `npm test`: every check that needs no browser, one per core, the longest first.

import { concurrently } from 'concurrently';
import { STACK_PORT_COUNT } from '../stackAddresses';
import { applyStackEnvironment, getWebExportArguments, TEST_PORT_BASE } from './stackEnvironment';

const portBase = applyStackEnvironment(TEST_PORT_BASE).ports.web;
const getStackVariables = (index: number): NodeJS.Dict<string> => ({
  HALYARD_PORT_BASE: String(portBase + index * STACK_PORT_COUNT),
});

concurrently(
  [
    { name: 'functions 1', command: 'npm run test:functions -- --shard 1/2', env: getStackVariables(0) },
    { name: 'functions 2', command: 'npm run test:functions -- --shard 2/2', env: getStackVariables(1) },
    { name: 'lint', command: 'npm run typecheck && npm run lint' },
    { name: 'unit', command: 'npm run test:unit' },
    { name: 'rules', command: 'npm run test:rules', env: getStackVariables(2) },
    // Fills Metro's cache for the browser tests.
    { name: 'web export', command: ['expo', ...getWebExportArguments().map((argument) => `"${argument}"`)].join(' ') },
  ],
  { group: true, timings: true, maxProcesses: '100%', prefix: 'name' },
).result.catch(() => (process.exitCode = 1));
