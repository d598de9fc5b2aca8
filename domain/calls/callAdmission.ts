// ─── callAdmission ───────────────────────────────────────────────────────────
// The connection parameters that the server returns to an admitted participant.

/** Without a media server, each device encodes its video once per other participant. */
export const MAX_PEER_PARTICIPANT_COUNT = 8;
export const MAX_JANUS_PARTICIPANT_COUNT = 50;

export interface JanusAdmission {
  transport: 'janus';
  url: string;
  /** Accompanies every request to Janus, and admits to no room. */
  sessionToken: string;
  /** The id of the session to create. The functions join only this session's handles to the room. */
  sessionId: number;
}

/** One member per transport. `transport` selects the app's CallTransport, and the other fields are its own. */
export type CallAdmission = { transport: 'peer' } | JanusAdmission;

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}
