// ─── startBackend ────────────────────────────────────────────────────────────
// Starts everything that the app talks to: the emulators and the stand-in servers.

import { startEmulators, type EmulatorOptions } from './emulators';
import type { ProcessSupervisor } from './processSupervisor';

export async function startBackend(supervisor: ProcessSupervisor, options: EmulatorOptions): Promise<void> {
  await startEmulators(supervisor, options);
}
