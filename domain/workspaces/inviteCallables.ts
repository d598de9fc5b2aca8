// ─── inviteCallables ─────────────────────────────────────────────────────────
// Contracts for the two kinds of invite: a shared link, and an invitation for one address.

import { compact, uniq } from 'es-toolkit';
import * as z from '../common/zod';
import { emailSchema } from '../auth/user';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import {
  INVITE_LIFETIME_DAYS,
  inviteCodeSchema,
  MAX_INVITATION_CHANNEL_COUNT,
  MAX_INVITE_DOMAIN_COUNT,
  MAX_INVITED_ADDRESS_COUNT,
} from './inviteCode';
import { parseAddressList } from './parseAddressList';
import { MAX_WORKSPACE_MEMBER_COUNT, PERSON_ROLES } from './workspace';
import { accessEndSchema, workspaceKeySchema } from './workspaceCallables';

const inviteKeySchema = workspaceKeySchema.extend({ code: inviteCodeSchema });
const channelIdsSchema = z.array(idSchema).max(MAX_INVITATION_CHANNEL_COUNT, 'invitation-channel-limit');
const termsShape = { role: z.enum(PERSON_ROLES), channelIds: channelIdsSchema, accessEndsAt: accessEndSchema };

const domainsSchema = z
  .array(z.string().max(253, 'invite-domain-invalid').regex(z.regexes.domain, 'invite-domain-invalid').toLowerCase())
  .max(MAX_INVITE_DOMAIN_COUNT, 'invite-domain-invalid');
const useCountSchema = z
  .int('invite-use-count')
  .min(1, 'invite-use-count')
  .max(MAX_WORKSPACE_MEMBER_COUNT, 'invite-use-count');

/** The limits of a shared link as they are typed. `@example.com`, an address and a URL all name their domain. */
export const inviteLimitsFormSchema = z.object({
  allowedDomains: z
    .string()
    .transform((text) =>
      uniq(
        compact(text.toLowerCase().split(/[\s,;]+/)).map((word) =>
          word.replace(/^.*@|^https?:\/\/(?:www\.)?|\/.*$/g, ''),
        ),
      ),
    )
    .refine((domains) => domainsSchema.safeParse(domains).success, 'invite-domain-invalid'),
  maxUseCount: z
    .string()
    .transform((text) => (text.trim() === '' ? undefined : Number(text.normalize('NFKC').replace(/[\s,]/g, ''))))
    .pipe(useCountSchema.optional()),
});

/** `addressText` is the list as it was pasted. It needs one address; its invalid entries are omitted. */
export const invitationFormSchema = z.object({
  addressText: z
    .string()
    .refine((text) => parseAddressList(text).emails.length > 0, 'invitation-address-required')
    .refine((text) => parseAddressList(text).emails.length <= MAX_INVITED_ADDRESS_COUNT, 'invitation-limit'),
  ...termsShape,
});

const inviteSchema = z.object({
  code: z.string(),
  expiresAt: z.number(),
  allowedDomains: z.array(z.string()).optional(),
  maxUseCount: z.number().optional(),
  useCount: z.number().optional(),
});

const invitationSchema = z.object({
  code: z.string(),
  expiresAt: z.number(),
  email: z.string(),
  role: z.enum(PERSON_ROLES),
  channelIds: z.array(z.string()),
  accessEndsAt: z.number().nullable(),
  /** `unsent` when no mail server was set up. */
  mailStatus: z.enum(['queued', 'sent', 'refused', 'unsent']),
});

const invitePreviewSchema = workspaceKeySchema.extend({
  workspaceName: z.string(),
  /** Null unless the inviter is known and still a member. */
  inviterName: z.string().nullable(),
  /** Set when the workspace requires company SSO. */
  ssoDomain: z.string().nullable(),
  /** The address that an invitation is for. */
  email: z.string().optional(),
  allowedDomains: z.array(z.string()).optional(),
});

export type Invite = z.output<typeof inviteSchema>;
export type Invitation = z.output<typeof invitationSchema>;
export type InvitePreview = z.output<typeof invitePreviewSchema>;

export const inviteCallables = {
  /** Rejects an unknown, expired, used or revoked code as `joinWorkspace` does, but needs no account. */
  previewInvite: { access: 'public', request: z.object({ code: inviteCodeSchema }), response: invitePreviewSchema },
  joinWorkspace: { access: 'session', request: z.object({ code: inviteCodeSchema }), response: workspaceKeySchema },
  createInvite: {
    access: 'manageInvites',
    isDeduplicated: true,
    request: workspaceKeySchema.extend({
      lifetimeDays: z.literal(INVITE_LIFETIME_DAYS),
      allowedDomains: domainsSchema.optional(),
      maxUseCount: useCountSchema.optional(),
    }),
    response: inviteSchema,
  },
  listInvites: { access: 'manageInvites', request: workspaceKeySchema, response: z.array(inviteSchema) },
  /** Revokes a link or an invitation. */
  revokeInvite: { access: 'manageInvites', request: inviteKeySchema, response: z.void() },
  /** An address that is invited already keeps its link, with the new role and channels. */
  createInvitations: {
    access: 'manageInvites',
    isDeduplicated: true,
    request: workspaceKeySchema.extend({
      emails: z.array(emailSchema).min(1, 'email-invalid').max(MAX_INVITED_ADDRESS_COUNT, 'invitation-limit'),
      ...termsShape,
    }),
    response: z.object({ invitedCount: z.number(), memberEmails: z.array(z.string()) }),
  },
  /** The invitations that can still be accepted, newest first. */
  listInvitations: {
    access: 'manageInvites',
    request: workspaceKeySchema,
    response: z.object({ invitations: z.array(invitationSchema), canSendMail: z.boolean() }),
  },
  /** Also renews the invitation's lifetime. */
  resendInvitation: { access: 'manageInvites', isDeduplicated: true, request: inviteKeySchema, response: z.void() },
  setDefaultChannels: {
    access: 'manageInvites',
    request: workspaceKeySchema.extend({ channelIds: channelIdsSchema }),
    response: z.void(),
  },
} as const satisfies CallableContracts;
