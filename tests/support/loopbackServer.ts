// ─── loopbackServer ──────────────────────────────────────────────────────────
// An HTTP server on a free loopback port, which records its requests and stops after the test.

import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';

const servers: Server[] = [];

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

export const resolveToLoopback = async () => [{ address: '127.0.0.1', family: 4 }];

export async function startLoopbackServer(handleRequest: RequestListener) {
  const requestedPaths: string[] = [];
  const server = createServer((request, response) => {
    requestedPaths.push(request.url);
    handleRequest(request, response);
  }).listen(0, '127.0.0.1');
  servers.push(server);
  await once(server, 'listening');
  return { server, port: server.address().port, requestedPaths };
}
