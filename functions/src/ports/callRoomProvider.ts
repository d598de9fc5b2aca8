// ─── callRoomProvider ────────────────────────────────────────────────────────
// The server side of a media transport. A deployment has one provider.

import type { CallConnection } from '@domain/calls/call';
import type { CallAdmission, IceServer } from '@domain/calls/callAdmission';
import type { RoomJoin } from '@domain/calls/janus';

/** A failure of `createRoom`, `admitParticipant` or `joinRoom` reaches the user, so it should be a DomainError. */
export interface CallRoomProvider {
  getMaxParticipantCount: () => number;
  /** Runs before the call exists, so nobody is rung if it fails. */
  createRoom: (roomName: string) => Promise<void>;
  admitParticipant: (roomName: string, connection: CallConnection) => Promise<CallAdmission>;
  joinRoom: (roomName: string, connection: CallConnection, join: RoomJoin) => Promise<void>;
  /**
   * Runs on each heartbeat. Removes any session that sends or receives without being both a connection and a publisher.
   */
  reconcileRoom: (roomName: string, loadConnections: () => Promise<CallConnection[]>) => Promise<void>;
  /** Retried until it resolves, so it must resolve if the connection or the room does not exist. */
  removeParticipant: (roomName: string, connection: CallConnection) => Promise<void>;
  /** Retried until it resolves, so it must resolve if the room does not exist. */
  destroyRoom: (roomName: string) => Promise<void>;
}

export type IceServerSource = (userId: string) => IceServer[];
