// ─── callSignals ─────────────────────────────────────────────────────────────
// The documents that a participant writes during a call: their media state, and their side of each peer link.

import type { CollectionPath } from '../common/documents';
import { getCallsPath, type CallConnection, type CallKey } from './call';

export interface CallMediaState {
  /** The user id. */
  id: string;
  isMuted: boolean;
  videoSource: 'none' | 'camera' | 'screen';
  handRaisedAt: number | null;
}

/**
 * The sender's full state of one link. Each write replaces the previous one, so a delayed or skipped write has no
 * effect.
 */
export interface CallSignal {
  /** The sender's and the recipient's user ids, joined by a colon. */
  id: string;
  sender: CallConnection;
  recipient: CallConnection;
  /** JSON that only the peer transport reads. */
  payload: string;
  /** For Firestore's TTL policy, since a payload holds IP addresses. */
  expiresAt: number;
}

export function getMediaStatesPath(key: CallKey): CollectionPath<CallMediaState> {
  return `${getCallsPath(key)}/${key.callId}/callMediaStates`;
}

export function getSignalsPath(key: CallKey): CollectionPath<CallSignal> {
  return `${getCallsPath(key)}/${key.callId}/callSignals`;
}
