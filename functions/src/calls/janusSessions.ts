// ─── janusSessions ──────────────────────────────────────────────────────────
// Each connection has one Janus session, which holds all of its handles. Its id is derived, so nothing is stored.

import { z } from 'zod';
import { ignoreJanusErrors } from '@domain/calls/janus';
import type { Settings } from '../settings';
import { signText } from './callCredentials';
import { sendAdminRequest } from './janusApi';

/** A session id is a 32-bit prefix and a 20-bit room tag, which together fit in a safe JavaScript integer. */
const ROOM_TAG_RANGE = 2 ** 20;

const idsSchema = z.array(z.number());
const handleInfoSchema = z.object({ plugin_specific: z.object({ room: z.string().optional() }).optional() });

function computeHash(settings: Settings<'janus'>, text: string): number {
  return Buffer.from(signText(settings.JANUS_ADMIN_KEY, text), 'base64').readUInt32BE();
}

function appendRoomTag(settings: Settings<'janus'>, roomName: string, prefix: number): number {
  return prefix * ROOM_TAG_RANGE + (computeHash(settings, `tag:${roomName}:${prefix}`) % ROOM_TAG_RANGE);
}

/** A session's id is a bearer credential, so all 52 bits depend on JANUS_ADMIN_KEY and `feedId`. */
export function computeSessionId(settings: Settings<'janus'>, roomName: string, feedId: string): number {
  return appendRoomTag(settings, roomName, computeHash(settings, `session:${roomName}:${feedId}`));
}

/** The sessions that have the tag of `roomName`. Another room's session matches once in ROOM_TAG_RANGE. */
export async function listTaggedSessionIds(settings: Settings<'janus'>, roomName: string): Promise<number[]> {
  const { sessions } = await sendAdminRequest(settings, 'list_sessions');
  return idsSchema
    .parse(sessions)
    .filter((sessionId) => sessionId === appendRoomTag(settings, roomName, Math.floor(sessionId / ROOM_TAG_RANGE)));
}

/** Whether the session has a publisher or a subscriber in `roomName`. */
export async function hasRoomHandle(
  settings: Settings<'janus'>,
  roomName: string,
  sessionId: number,
): Promise<boolean> {
  const querySession = (janus: string, fields: object = {}): Promise<Record<string, unknown>> =>
    sendAdminRequest(settings, janus, { session_id: sessionId, ...fields }).catch((error: unknown) => {
      ignoreJanusErrors('noSuchSession', 'noSuchHandle')(error);
      return {};
    });
  const { handles = [] } = await querySession('list_handles');
  for (const handleId of idsSchema.parse(handles)) {
    const { info = {} } = await querySession('handle_info', { handle_id: handleId, plugin_only: true });
    if (handleInfoSchema.parse(info).plugin_specific?.room === roomName) return true;
  }
  return false;
}

/** Closes every link of the session, regardless of the state of its handles. */
export async function destroySession(settings: Settings<'janus'>, sessionId: number): Promise<void> {
  await sendAdminRequest(settings, 'destroy_session', { session_id: sessionId }).catch(
    ignoreJanusErrors('noSuchSession'),
  );
}
