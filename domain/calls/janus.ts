// ─── janus ───────────────────────────────────────────────────────────────────
// The parts of Janus's VideoRoom protocol that the app and the functions share.

import * as z from '../common/zod';
import { DomainError } from '../common/errors';
import type { CallConnection } from './call';

export const VIDEO_ROOM_PLUGIN = 'janus.plugin.videoroom';

const JANUS_ERROR_CODES = { noSuchRoom: 426, roomExists: 427, noSuchFeed: 428, noSuchSession: 458, noSuchHandle: 459 };

export const janusResponseSchema = z.object({
  janus: z.string(),
  error: z.object({ code: z.number(), reason: z.string() }).optional(),
  plugindata: z.object({ data: z.unknown() }).optional(),
  /** The Admin API's counterpart of `plugindata.data`. */
  response: z.unknown().optional(),
});

const MAX_STREAM_COUNT = 200;
const janusIdSchema = z.string().max(512);

/** A `join` that the functions send on a client's handle. Janus responds to the client, under `transaction`. */
export const roomJoinSchema = z.object({
  handleId: z.int().positive(),
  transaction: janusIdSchema,
  /** Parsing drops every other field, so a client cannot choose its room or its feed id. */
  role: z.discriminatedUnion('ptype', [
    z.object({ ptype: z.literal('publisher') }),
    z.object({
      ptype: z.literal('subscriber'),
      private_id: z.int().positive(),
      autoupdate: z.boolean(),
      streams: z.array(z.object({ feed: janusIdSchema, mid: janusIdSchema })).max(MAX_STREAM_COUNT),
    }),
  ]),
});

export type RoomJoin = z.output<typeof roomJoinSchema>;

const pluginErrorSchema = z.object({ error_code: z.number(), error: z.string() });

/** Any failure of the media server. `janusCode` is null unless Janus itself refused a request. */
export class JanusError extends DomainError {
  readonly janusCode: number | null;

  constructor(message: string, janusCode: number | null = null) {
    super('call-server-unreachable', janusCode === null ? message : `Janus error ${janusCode}: ${message}`);
    this.janusCode = janusCode;
  }
}

/** Throws the error that Janus's core or the plugin has reported. */
export function assertJanusSuccess({ error, plugindata, response }: z.output<typeof janusResponseSchema>): void {
  if (error) throw new JanusError(error.reason, error.code);
  const pluginError = pluginErrorSchema.safeParse(plugindata?.data ?? response).data;
  if (pluginError) throw new JanusError(pluginError.error, pluginError.error_code);
}

/** Returns a rejection handler that rethrows every error except those in `names`. */
export function ignoreJanusErrors(...names: (keyof typeof JANUS_ERROR_CODES)[]): (error: unknown) => void {
  return (error) => {
    if (!(error instanceof JanusError && names.some((name) => JANUS_ERROR_CODES[name] === error.janusCode)))
      throw error;
  };
}

/** A connection's id in the room. It includes `userId`, since a client chooses its own `connectionId`. */
export function getFeedId({ userId, connectionId }: CallConnection): string {
  return `${userId}.${connectionId}`;
}
