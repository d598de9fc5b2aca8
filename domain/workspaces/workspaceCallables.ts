// ─── workspaceCallables ──────────────────────────────────────────────────────
// Contracts for creating and configuring a workspace, and administering its members.

import * as z from '../common/zod';
import { reauthenticationSchema } from '../auth/reauthentication';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import { PERSON_ROLES, workspaceNameSchema } from './workspace';

export const workspaceKeySchema = z.object({ workspaceId: idSchema });

const memberKeySchema = workspaceKeySchema.extend({ userId: idSchema });

/** The time at which a guest is removed. Null for never. */
export const accessEndSchema = z.int().max(Date.UTC(10000, 0)).nullable();

const MAX_GUEST_CHANNEL_COUNT = 200;

const optionalFeatureSchema = z.enum([
  'files',
  'remoteCalls',
  'largeCalls',
  'mail',
  'browserPush',
  'phonePush',
  'transcription',
  'summaries',
  'sso',
  'apps',
]);

export type OptionalFeature = z.output<typeof optionalFeatureSchema>;

export const workspaceCallables = {
  /** The features whose settings the deployment lacks. */
  listMissingFeatures: {
    access: 'manageWorkspace',
    request: workspaceKeySchema,
    response: z.array(optionalFeatureSchema),
  },
  createWorkspace: {
    access: 'account',
    isDeduplicated: true,
    request: z.object({ name: workspaceNameSchema }),
    response: workspaceKeySchema,
  },
  updateWorkspace: {
    access: 'manageWorkspace',
    request: workspaceKeySchema.extend({
      name: workspaceNameSchema.optional(),
      membersCanCreateChannels: z.boolean().optional(),
    }),
    response: z.void(),
  },
  /** For an existing guest, an omitted field keeps its stored value. */
  setMemberRole: {
    access: 'manageMembers',
    request: memberKeySchema.extend({
      role: z.enum(PERSON_ROLES),
      /** The public channels of a guest, who leaves all others. Private channels and DMs stay. */
      channelIds: z.array(idSchema).max(MAX_GUEST_CHANNEL_COUNT).optional(),
      accessEndsAt: accessEndSchema.optional(),
    }),
    response: z.void(),
  },
  /** The ids of the public channels that a member has joined, without #general. */
  listMemberChannels: { access: 'manageMembers', request: memberKeySchema, response: z.array(idSchema) },
  removeWorkspaceMember: { access: 'manageMembers', request: memberKeySchema, response: z.void() },
  leaveWorkspace: { access: 'openWorkspace', isDeduplicated: true, request: workspaceKeySchema, response: z.void() },
  /** Null while the caller is a member. A workspace that the caller never joined counts as deleted. */
  getWorkspaceLoss: {
    access: 'session',
    request: workspaceKeySchema,
    response: z
      .union([
        z.object({ reason: z.literal('removed'), workspaceName: z.string() }),
        z.object({ reason: z.literal('deleted') }),
      ])
      .nullable(),
  },
  deleteWorkspace: {
    access: 'manageWorkspace',
    isDeduplicated: true,
    request: workspaceKeySchema.extend({ reauthentication: reauthenticationSchema }),
    response: z.void(),
  },
} as const satisfies CallableContracts;
