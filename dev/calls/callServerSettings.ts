// ─── callServerSettings ──────────────────────────────────────────────────────
// The settings of a stack's own Janus and coturn, and the call dependencies of a stack with or without them.

import { createIceServerSource } from '@functions/calls/iceServers';
import { createJanusRoomProvider } from '@functions/calls/janusRoomProvider';
import { peerRoomProvider } from '@functions/calls/peerRoomProvider';
import type { Dependencies } from '@functions/common/dependencies';
import type { Settings } from '@functions/settings';
import { getStackAddress } from '../stack/stackEnvironment';
import { getServiceUrl } from '../stackAddresses';

export const LOCAL_TURN_SECRET = 'development-turn-secret';

export function getJanusSettings(): Settings<'janus'> {
  const address = getStackAddress();
  return {
    JANUS_URL: `ws://${address.host}:${address.ports.janusWebsocket}`,
    JANUS_ADMIN_URL: `${getServiceUrl(address, 'janusAdmin')}/admin`,
    JANUS_ADMIN_SECRET: 'development-admin-secret',
    JANUS_ADMIN_KEY: 'development-admin-key',
    JANUS_TOKEN_SECRET: 'development-token-secret',
  };
}

function getRelaySettings(): Settings<'iceServers'> {
  const { host, ports } = getStackAddress();
  return { TURN_URLS: [`turn:${host}:${ports.coturn}?transport=tcp`], TURN_SECRET: LOCAL_TURN_SECRET };
}

export function createCallDependencies(): Pick<Dependencies, 'callRoomProvider' | 'listIceServers'> {
  if (!process.env.HALYARD_HAS_CALL_SERVERS) return { callRoomProvider: peerRoomProvider, listIceServers: () => [] };
  return {
    callRoomProvider: createJanusRoomProvider(getJanusSettings),
    listIceServers: createIceServerSource(getRelaySettings),
  };
}
