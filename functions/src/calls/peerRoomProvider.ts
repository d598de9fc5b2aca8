// ─── peerRoomProvider ────────────────────────────────────────────────────────
// Peer-to-peer calls have no media server. The rules admit signals between a call's connections only.

import { MAX_PEER_PARTICIPANT_COUNT } from '@domain/calls/callAdmission';
import type { CallRoomProvider } from '../ports/callRoomProvider';

export const peerRoomProvider: CallRoomProvider = {
  getMaxParticipantCount: () => MAX_PEER_PARTICIPANT_COUNT,
  createRoom: () => Promise.resolve(),
  admitParticipant: () => Promise.resolve({ transport: 'peer' }),
  joinRoom: () => Promise.resolve(),
  reconcileRoom: () => Promise.resolve(),
  removeParticipant: () => Promise.resolve(),
  destroyRoom: () => Promise.resolve(),
};
