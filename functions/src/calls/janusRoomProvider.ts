// ─── janusRoomProvider ───────────────────────────────────────────────────────
// One VideoRoom per call. Every join needs the room's PIN, which only the functions have. They join handles of a
// connection's own session and of no other, so destroying that session ends all that it sends and receives.

import { difference, intersection } from 'es-toolkit';
import { z } from 'zod';
import { MAX_JANUS_PARTICIPANT_COUNT } from '@domain/calls/callAdmission';
import { getFeedId, ignoreJanusErrors, VIDEO_ROOM_PLUGIN } from '@domain/calls/janus';
import { DAY_MS } from '@domain/common/durations';
import type { Settings } from '../settings';
import { computeExpiry, signText } from './callCredentials';
import type { CallRoomProvider } from '../ports/callRoomProvider';
import { sendHandleMessage, sendPluginRequest } from './janusApi';
import { computeSessionId, destroySession, hasRoomHandle, listTaggedSessionIds } from './janusSessions';

/** Janus checks the expiry on every request, so a connection that lasts beyond it is admitted again. */
const TOKEN_LIFETIME_MS = DAY_MS;

const ROOM_OPTIONS = {
  is_private: true,
  require_pvtid: true,
  // `joinCall` applies the cap. A reconnecting participant has two feeds until the old one is removed.
  publishers: 2 * MAX_JANUS_PARTICIPANT_COUNT,
  bitrate: 600_000,
  bitrate_cap: true,
  opus_dtx: true,
};

const existenceSchema = z.object({ exists: z.boolean() });
const participantsSchema = z.object({ participants: z.array(z.object({ id: z.string() })) });

export function createJanusRoomProvider(getSettings: () => Settings<'janus'>): CallRoomProvider {
  const sendRequest = (room: string, request: string, fields: object = {}): Promise<unknown> => {
    const settings = getSettings();
    return sendPluginRequest(settings, { request, room, secret: signText(settings.JANUS_ADMIN_KEY, room), ...fields });
  };

  const computePin = (roomName: string): string => signText(getSettings().JANUS_ADMIN_KEY, `pin:${roomName}`);

  const createSessionToken = (): string => {
    const tokenPayload = [computeExpiry(TOKEN_LIFETIME_MS), 'janus', VIDEO_ROOM_PLUGIN].join();
    return `${tokenPayload}:${signText(getSettings().JANUS_TOKEN_SECRET, tokenPayload)}`;
  };

  const createRoom = async (roomName: string): Promise<void> => {
    const fields = { ...ROOM_OPTIONS, pin: computePin(roomName), admin_key: getSettings().JANUS_ADMIN_KEY };
    await sendRequest(roomName, 'create', fields).catch(ignoreJanusErrors('roomExists'));
  };

  const reconcileRoom: CallRoomProvider['reconcileRoom'] = async (roomName, loadConnections) => {
    const settings = getSettings();
    const listAdmittedSessionIds = async (): Promise<number[]> => {
      const { participants } = participantsSchema.parse(await sendRequest(roomName, 'listparticipants'));
      const joinedIds = participants.map(({ id }) => id);
      const feedIds = intersection(joinedIds, (await loadConnections()).map(getFeedId));
      return feedIds.map((feedId) => computeSessionId(settings, roomName, feedId));
    };
    const sessionIds = await listTaggedSessionIds(settings, roomName);
    for (const sessionId of difference(sessionIds, await listAdmittedSessionIds())) {
      if (!(await hasRoomHandle(settings, roomName, sessionId))) continue;
      // Read again, since the session may have joined after the first read.
      if (!(await listAdmittedSessionIds()).includes(sessionId)) await destroySession(settings, sessionId);
    }
  };

  return {
    getMaxParticipantCount: () => MAX_JANUS_PARTICIPANT_COUNT,
    createRoom,
    admitParticipant: async (roomName, connection) => {
      // Rooms are in memory, so a restart of Janus loses them.
      if (!existenceSchema.parse(await sendRequest(roomName, 'exists')).exists) await createRoom(roomName);
      const sessionId = computeSessionId(getSettings(), roomName, getFeedId(connection));
      return { transport: 'janus', url: getSettings().JANUS_URL, sessionToken: createSessionToken(), sessionId };
    },
    joinRoom: (roomName, connection, { handleId, transaction, role }) => {
      const feedId = getFeedId(connection);
      return sendHandleMessage(getSettings(), {
        transaction,
        token: createSessionToken(),
        session_id: computeSessionId(getSettings(), roomName, feedId),
        handle_id: handleId,
        body: { ...role, request: 'join', room: roomName, pin: computePin(roomName), id: feedId },
      });
    },
    reconcileRoom: (roomName, loadConnections) =>
      reconcileRoom(roomName, loadConnections).catch(ignoreJanusErrors('noSuchRoom')),
    removeParticipant: (roomName, connection) =>
      destroySession(getSettings(), computeSessionId(getSettings(), roomName, getFeedId(connection))),
    destroyRoom: async (roomName) => {
      await sendRequest(roomName, 'destroy').catch(ignoreJanusErrors('noSuchRoom'));
    },
  };
}
