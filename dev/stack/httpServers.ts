// ─── httpServers ─────────────────────────────────────────────────────────────
// Runs a request handler on one of the stack's ports.

import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { StackPorts } from '../stackAddresses';
import type { ProcessSupervisor } from './processSupervisor';
import { getStackAddress } from './stackEnvironment';

export async function startHttpServer(
  supervisor: ProcessSupervisor,
  service: keyof StackPorts,
  handleRequest: RequestListener,
): Promise<void> {
  const { host, ports } = getStackAddress();
  const server = createServer(handleRequest).listen(ports[service], host);
  await once(server, 'listening');
  supervisor.addStopFunction(() => {
    server.close().closeAllConnections();
    return once(server, 'close');
  });
}
