// ─── iceServers ──────────────────────────────────────────────────────────────
// The operator's ICE servers. Without any, only devices that reach each other directly can connect.

import type { IceServer } from '@domain/calls/callAdmission';
import type { Settings } from '../settings';

export type IceServerSource = (userId: string) => IceServer[];

export function createIceServerSource(getSettings: () => Settings<'iceServers'>): IceServerSource {
  return () => {
    const { STUN_URL } = getSettings();
    return STUN_URL === undefined ? [] : [{ urls: [STUN_URL] }];
  };
}
