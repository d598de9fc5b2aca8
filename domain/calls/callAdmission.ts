// ─── callAdmission ───────────────────────────────────────────────────────────
// What the server gives an admitted participant for reaching the others.

/** Without a media server, each device encodes its video once per other participant. */
export const MAX_PEER_PARTICIPANT_COUNT = 8;

/** One member per transport. `transport` selects the app's CallTransport, and the other fields are its own. */
export type CallAdmission = { transport: 'peer' };

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}
