// ─── janusRoomProvider ───────────────────────────────────────────────────────
// One VideoRoom per call. Publishing needs a signed token that is on the room's `allowed` list,
// and subscribing needs the private id that only a publisher's join returns.

import { difference } from 'es-toolkit';
import { z } from 'zod';
import { MAX_JANUS_PARTICIPANT_COUNT } from '@domain/calls/callAdmission';
import { getFeedId, ignoreJanusErrors, VIDEO_ROOM_PLUGIN } from '@domain/calls/janus';
import { DAY_MS } from '@domain/common/durations';
import type { Settings } from '../settings';
import { computeExpiry, signText } from './callCredentials';
import type { CallRoomProvider } from './callRoomProvider';
import { sendAdminRequest } from './janusAdminApi';

/** Janus checks the expiry on every request, so a connection that outlasts it is admitted again. */
const TOKEN_LIFETIME_MS = DAY_MS;

const ROOM_OPTIONS = {
  is_private: true,
  require_pvtid: true,
  signed_tokens: true,
  allowed: [],
  // `joinCall` applies the cap. A reconnecting participant has two feeds until the old one is removed.
  publishers: 2 * MAX_JANUS_PARTICIPANT_COUNT,
  bitrate: 600_000,
  bitrate_cap: true,
  opus_dtx: true,
};

const allowedTokensSchema = z.object({ allowed: z.array(z.string()) });
const participantsSchema = z.object({ participants: z.array(z.object({ id: z.string() })) });

function readFeedId(roomToken: string): string {
  return /,feed=([^:]+):/.exec(roomToken)?.[1] ?? '';
}

export function createJanusRoomProvider(getSettings: () => Settings<'janus'>): CallRoomProvider {
  const sendRequest = (room: string, request: string, fields: object = {}): Promise<unknown> => {
    const settings = getSettings();
    return sendAdminRequest(settings, { request, room, secret: signText(settings.JANUS_ADMIN_KEY, room), ...fields });
  };

  const createToken = (...scopes: string[]): string => {
    const data = [computeExpiry(TOKEN_LIFETIME_MS), ...scopes].join();
    return `${data}:${signText(getSettings().JANUS_TOKEN_SECRET, data)}`;
  };

  const createRoom = async (roomName: string): Promise<void> => {
    const fields = { ...ROOM_OPTIONS, admin_key: getSettings().JANUS_ADMIN_KEY };
    await sendRequest(roomName, 'create', fields).catch(ignoreJanusErrors('roomExists'));
  };

  const revokeTokens = async (roomName: string, isRevoked: (feedId: string) => boolean): Promise<void> => {
    // No request only reads the list. `enable` returns it and changes nothing.
    const { allowed } = allowedTokensSchema.parse(await sendRequest(roomName, 'allowed', { action: 'enable' }));
    const tokens = allowed.filter((token) => isRevoked(readFeedId(token)));
    if (tokens.length > 0) await sendRequest(roomName, 'allowed', { action: 'remove', allowed: tokens });
  };

  const kickFeed = (roomName: string, feedId: string): Promise<unknown> =>
    sendRequest(roomName, 'kick', { id: feedId }).catch(ignoreJanusErrors('noSuchFeed', 'noSuchRoom'));

  const reconcileRoom: CallRoomProvider['reconcileRoom'] = async (roomName, loadConnections) => {
    const { participants } = participantsSchema.parse(await sendRequest(roomName, 'listparticipants'));
    const joinedIds = participants.map(({ id }) => id);
    await revokeTokens(roomName, (feedId) => joinedIds.includes(feedId));
    // Read after the participants, so that a connection admitted meanwhile is included.
    const unknownIds = difference(joinedIds, (await loadConnections()).map(getFeedId));
    for (const feedId of unknownIds) await kickFeed(roomName, feedId);
  };

  return {
    getMaxParticipantCount: () => MAX_JANUS_PARTICIPANT_COUNT,
    createRoom,
    admitParticipant: async (roomName, connection) => {
      const roomToken = createToken(VIDEO_ROOM_PLUGIN, `room=${roomName}`, `feed=${getFeedId(connection)}`);
      const allowToken = (): Promise<unknown> =>
        sendRequest(roomName, 'allowed', { action: 'add', allowed: [roomToken] });
      await allowToken().catch(async (error: unknown) => {
        // Rooms are in memory, so a restart of Janus loses them.
        ignoreJanusErrors('noSuchRoom')(error);
        await createRoom(roomName);
        await allowToken();
      });
      const sessionToken = createToken('janus', VIDEO_ROOM_PLUGIN);
      return { transport: 'janus', url: getSettings().JANUS_URL, roomName, sessionToken, roomToken };
    },
    reconcileRoom: (roomName, loadConnections) =>
      reconcileRoom(roomName, loadConnections).catch(ignoreJanusErrors('noSuchRoom')),
    removeParticipant: async (roomName, connection) => {
      const removedId = getFeedId(connection);
      await revokeTokens(roomName, (feedId) => feedId === removedId).catch(ignoreJanusErrors('noSuchRoom'));
      await kickFeed(roomName, removedId);
    },
    destroyRoom: async (roomName) => {
      await sendRequest(roomName, 'destroy').catch(ignoreJanusErrors('noSuchRoom'));
    },
  };
}
