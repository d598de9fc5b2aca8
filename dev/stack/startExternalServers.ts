// ─── startExternalServers ────────────────────────────────────────────────────
// Starts the real servers that `npm run test:services` tests the production adapters against.

import { startMailpit } from './mailpit';
import type { ProcessSupervisor } from './processSupervisor';
import { startSeaweedFs } from './seaweedFs';

export async function startExternalServers(supervisor: ProcessSupervisor): Promise<void> {
  await Promise.all([startSeaweedFs(supervisor), startMailpit(supervisor)]);
}
