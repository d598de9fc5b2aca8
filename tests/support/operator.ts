// ─── operator ────────────────────────────────────────────────────────────────
// Runs an operator's command against the test stack.

import { execFile } from 'node:child_process';

// The stack's GCLOUD_PROJECT would select a second deployment beside `--local`.
const environment = { ...process.env, GCLOUD_PROJECT: undefined };

export const runOperator = (commandLine: string) =>
  new Promise<{ exitCode: unknown; output: string }>((resolve) =>
    execFile(
      'tsx',
      ['scripts/operator/index.ts', ...commandLine.split(' '), '--local'],
      { env: environment },
      (error, stdout, stderr) => resolve({ exitCode: error?.code ?? 0, output: stdout + stderr }),
    ),
  );
