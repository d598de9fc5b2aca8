// ─── callCallables ───────────────────────────────────────────────────────────
// The contracts for joining, staying in and leaving a call.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import { conversationKeySchema } from '../conversations/conversationCallables';
import type { Call } from './call';
import type { CallAdmission, IceServer } from './callAdmission';
import { CALL_KINDS } from './callSummaries';
import { roomJoinSchema } from './janus';

export const callKeySchema = conversationKeySchema.extend({ callId: idSchema });

const connectionKeySchema = callKeySchema.extend({ connectionId: idSchema });

export const callCallables = {
  /** Joins the conversation's call in progress, or starts one of `kind`. */
  joinCall: {
    access: 'joinCalls',
    request: conversationKeySchema.extend({
      kind: z.enum(CALL_KINDS),
      connectionId: idSchema,
      /** Fails with `call-ended` instead of starting or joining another call. */
      callId: idSchema.nullable().default(null),
      /** Fails with `call-moved` instead of replacing a connection of another of the user's sessions. */
      isRejoin: z.boolean().default(false),
    }),
    response: z.custom<{
      callId: string;
      call: Call;
      admission: CallAdmission;
      iceServers: IceServer[];
      serverTime: number;
    }>(),
  },
  /** Joins a current connection to the media server's room, for which clients have no credential. */
  joinCallRoom: {
    access: 'joinCalls',
    request: connectionKeySchema.extend({ join: roomJoinSchema }),
    response: z.void(),
  },
  sendCallHeartbeat: {
    access: 'joinCalls',
    request: connectionKeySchema,
    response: z.object({ isConnected: z.boolean(), serverTime: z.number() }),
  },
  leaveCall: { access: 'joinCalls', request: connectionKeySchema, response: z.void() },
  declineCall: { access: 'joinCalls', request: callKeySchema, response: z.void() },
  /** Rings a member of the conversation into the call that the caller is in. */
  ringCallMember: { access: 'joinCalls', request: callKeySchema.extend({ userId: idSchema }), response: z.void() },
  /** The maximum participant count of this deployment's transport, independent of the plan. */
  getCallCapacity: {
    access: 'session',
    request: z.object({}),
    response: z.object({ maxParticipantCount: z.number() }),
  },
} as const satisfies CallableContracts;
