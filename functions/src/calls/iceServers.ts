// ─── iceServers ──────────────────────────────────────────────────────────────
// The operator's ICE servers. Without any, only devices that reach each other directly can connect.

import { HOUR_MS } from '@domain/common/durations';
import type { IceServerSource } from '../ports/callRoomProvider';
import type { Settings } from '../settings';
import { computeExpiry, signText } from './callCredentials';

/** A device allocates a relay for each new link, so the credential must be valid until the call's last join. */
const TURN_CREDENTIAL_LIFETIME_MS = 4 * HOUR_MS;

export function createIceServerSource(getSettings: () => Settings<'iceServers'>): IceServerSource {
  return (userId) => {
    const { STUN_URL, TURN_URLS, TURN_SECRET } = getSettings();
    const stunServers = STUN_URL === undefined ? [] : [{ urls: [STUN_URL] }];
    if (TURN_URLS === undefined || TURN_SECRET === undefined) return stunServers;
    const username = `${computeExpiry(TURN_CREDENTIAL_LIFETIME_MS)}:${userId}`;
    return [...stunServers, { urls: TURN_URLS, username, credential: signText(TURN_SECRET, username) }];
  };
}
