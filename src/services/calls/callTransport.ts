// ─── callTransport ───────────────────────────────────────────────────────────
// The transport of a call's audio and video. CallSession creates one per admission and depends only on this interface.

import type { CallConnection, CallKey } from '@domain/calls/call';
import type { CallAdmission, IceServer } from '@domain/calls/callAdmission';

export interface RemoteMedia {
  status: 'connecting' | 'connected' | 'failed';
  audioStream: MediaStream | null;
  videoStream: MediaStream | null;
}

export type LocalTracks = Record<'audio' | 'video', MediaStreamTrack | null>;

export interface CallTransportOptions {
  callKey: CallKey;
  localConnection: CallConnection;
  admission: CallAdmission;
  iceServers: IceServer[];
  onRemoteMedia: (userId: string, changes: Partial<RemoteMedia>) => void;
  /** The session closes this transport and requests a new admission, which the server may reject. */
  onAdmissionLost: () => void;
  /** The session leaves the call and shows `error`. */
  onFailure: (error: unknown) => void;
}

/** Each setter is called once after creation and again on any change, possibly with an equal value. */
export interface CallTransport {
  /** The other participants according to the server, in join order. The first call lists the earlier joiners. */
  setRemoteConnections: (connections: CallConnection[]) => void;
  /** A muted microphone is a disabled track. */
  setLocalTracks: (tracks: LocalTracks) => void;
  /** The users whose tiles are on screen. Only their video is needed, and the audio of all participants. */
  setVisibleUserIds: (userIds: string[]) => void;
  /** Levels from 0 to 1 by user id, the local user's included. */
  readAudioLevels: () => Promise<Record<string, number>>;
  close: () => void;
}

export type CallTransportFactory = (options: CallTransportOptions) => Promise<CallTransport>;
