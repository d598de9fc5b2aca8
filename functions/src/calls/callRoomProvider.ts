// ─── callRoomProvider ────────────────────────────────────────────────────────
// The server's side of a media transport. A deployment has one provider.

import type { CallConnection } from '@domain/calls/call';
import type { CallAdmission } from '@domain/calls/callAdmission';

/** A failure of `createRoom` or `admitParticipant` reaches the user, so it should be a DomainError. */
export interface CallRoomProvider {
  getMaxParticipantCount: () => number;
  /** Runs before the call exists, so nobody is rung if it fails. */
  createRoom: (roomName: string) => Promise<void>;
  admitParticipant: (roomName: string, connection: CallConnection) => Promise<CallAdmission>;
  /** Runs on each heartbeat. Revokes the admissions that have been used, and removes whoever is not a connection. */
  reconcileRoom: (roomName: string, loadConnections: () => Promise<CallConnection[]>) => Promise<void>;
  /** Retried until it resolves, so it must resolve if the connection or the room is gone. */
  removeParticipant: (roomName: string, connection: CallConnection) => Promise<void>;
  /** Retried until it resolves, so it must resolve if the room is gone. */
  destroyRoom: (roomName: string) => Promise<void>;
}
