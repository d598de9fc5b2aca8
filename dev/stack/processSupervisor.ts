// ─── processSupervisor ───────────────────────────────────────────────────────
// Starts the processes and servers of a stack, and stops all of them when the launcher ends or is interrupted.

import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { attempt, delay, once as callOnce } from 'es-toolkit';
import which from 'which';

const STOP_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 200;

export class ProcessSupervisor {
  private readonly stopFunctions: (() => Promise<unknown>)[] = [];

  /** Stops all processes and servers in reverse start order. */
  readonly stopAll = callOnce(async (): Promise<void> => {
    for (const stopResource of this.stopFunctions.reverse()) await stopResource();
  });

  addStopFunction(stopResource: () => Promise<unknown>): void {
    this.stopFunctions.push(stopResource);
  }

  /** Resolves to the exit code. Each process leads its own group, so that its children can be stopped too. */
  startProcess(command: string, args: string[], options: SpawnOptions = {}): Promise<number> {
    const child = spawn(command, args, { stdio: ['ignore', 'inherit', 'inherit'], detached: true, ...options });
    const exit = once(child, 'exit').then(([exitCode]: unknown[]) => (typeof exitCode === 'number' ? exitCode : 1));
    this.addStopFunction(async () => {
      const { pid } = child;
      if (pid === undefined) return;
      child.kill('SIGINT');
      await Promise.race([exit, delay(STOP_TIMEOUT_MS)]);
      attempt(() => process.kill(-pid, 'SIGKILL'));
    });
    return exit;
  }
}

/** Runs a launcher, then exits with its exit code once everything that it started has stopped. */
export function runLauncher(launch: (supervisor: ProcessSupervisor) => Promise<number>): void {
  const supervisor = new ProcessSupervisor();
  const exitProcess = (exitCode: number): void => void supervisor.stopAll().finally(() => process.exit(exitCode));
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exitProcess(130));
  launch(supervisor).then(exitProcess, (error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    exitProcess(1);
  });
}

/** `descriptions` maps each command name to the package that provides it. */
export function assertCommandsExist(descriptions: Record<string, string>): void {
  const missingCommands = Object.entries(descriptions).filter(
    ([command]) => which.sync(command, { nothrow: true }) === null,
  );
  if (missingCommands.length > 0)
    throw new Error(
      missingCommands
        .map(([command, description]) => `Missing prerequisite: "${command}" is not on PATH. Install ${description}.`)
        .join('\n'),
    );
}

export async function assertPortsAvailable(host: string, ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, host);
    await once(server, 'listening').catch((error: unknown) => {
      throw new Error(`Cannot listen on ${host}:${port} (${String(error)}). Set HALYARD_PORT_BASE to move the stack.`);
    });
    await once(server.close(), 'close');
  }
}

export async function waitUntil(
  description: string,
  isSatisfied: () => Promise<boolean>,
  timeoutMs = 240_000,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) throw new Error(`Timeout of ${timeoutMs} ms while waiting for ${description}`);
    await delay(POLL_INTERVAL_MS);
  }
}
