// ─── faultProxy ──────────────────────────────────────────────────────────────
// A loopback TCP proxy to the Firestore emulator that can lose responses and drop connections.

import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { getStackAddress } from '@dev/stack/stackEnvironment';

export async function startFaultProxy() {
  const { host, ports } = getStackAddress();
  const upstreams = new Map<Socket, Socket>();
  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ host, port: ports.firestore, noDelay: true });
    upstreams.set(client, upstream);
    client.pipe(upstream).pipe(client);
    const closeBoth = () => {
      upstreams.delete(client);
      client.destroy();
      upstream.destroy();
    };
    for (const socket of [client, upstream]) socket.on('error', closeBoth).on('close', closeBoth);
  });
  await once(server.listen(0, host), 'listening');
  const dropConnections = () => upstreams.forEach((upstream) => upstream.destroy());

  return {
    host,
    port: server.address().port,
    dropConnections,
    /** Requests still reach the server, but its responses are discarded until the connections are dropped. */
    discardResponses: () => upstreams.forEach((upstream) => upstream.unpipe().resume()),
    close: () => {
      dropConnections();
      return once(server.close(), 'close');
    },
  };
}
