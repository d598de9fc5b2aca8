// ─── workspaceCallables ──────────────────────────────────────────────────────
// Contracts for creating, joining and configuring a workspace.

import { z } from 'zod';
import { reauthenticationSchema } from '../auth/reauthentication';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import { INVITE_LIFETIME_DAYS, inviteCodeSchema } from './inviteCode';
import { workspaceNameSchema } from './workspace';

export const workspaceKeySchema = z.object({ workspaceId: idSchema });

const memberKeySchema = workspaceKeySchema.extend({ userId: idSchema });
const inviteSchema = z.object({ code: z.string(), expiresAt: z.number() });

const invitePreviewSchema = workspaceKeySchema.extend({
  workspaceName: z.string(),
  /** Null unless the inviter is known and still a member. */
  inviterName: z.string().nullable(),
  /** Set when the workspace requires company SSO. */
  ssoDomain: z.string().nullable(),
});

export type Invite = z.output<typeof inviteSchema>;
export type InvitePreview = z.output<typeof invitePreviewSchema>;

export const workspaceCallables = {
  createWorkspace: {
    access: 'account',
    isDeduplicated: true,
    request: z.object({ name: workspaceNameSchema }),
    response: workspaceKeySchema,
  },
  /** Refuses an unknown, expired or revoked code as `joinWorkspace` does, but needs no account. */
  previewInvite: { access: 'public', request: z.object({ code: inviteCodeSchema }), response: invitePreviewSchema },
  joinWorkspace: { access: 'session', request: z.object({ code: inviteCodeSchema }), response: workspaceKeySchema },
  updateWorkspace: {
    access: 'manageWorkspace',
    request: workspaceKeySchema.extend({
      name: workspaceNameSchema.optional(),
      membersCanCreateChannels: z.boolean().optional(),
    }),
    response: z.void(),
  },
  setMemberRole: {
    access: 'manageMembers',
    request: memberKeySchema.extend({ role: z.enum(['member', 'admin']) }),
    response: z.void(),
  },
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
  createInvite: {
    access: 'manageInvites',
    isDeduplicated: true,
    request: workspaceKeySchema.extend({ lifetimeDays: z.literal(INVITE_LIFETIME_DAYS) }),
    response: inviteSchema,
  },
  listInvites: { access: 'manageInvites', request: workspaceKeySchema, response: z.array(inviteSchema) },
  revokeInvite: {
    access: 'manageInvites',
    request: workspaceKeySchema.extend({ code: inviteCodeSchema }),
    response: z.void(),
  },
} as const satisfies CallableContracts;
