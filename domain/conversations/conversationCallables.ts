// ─── conversationCallables ───────────────────────────────────────────────────
// Contracts for creating conversations and changing their details and members.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import { workspaceKeySchema } from '../workspaces/workspaceCallables';
import {
  channelNameSchema,
  channelTopicSchema,
  MAX_ADDED_MEMBER_COUNT,
  MAX_DM_MEMBER_COUNT,
  MAX_POSTER_COUNT,
} from './conversation';

export const conversationKeySchema = workspaceKeySchema.extend({ conversationId: idSchema });

export const channelDetailsSchema = z.object({ name: channelNameSchema, topic: channelTopicSchema });

const restorableChannelSchema = z.object({ conversationId: idSchema, name: z.string() });

export type RestorableChannel = z.output<typeof restorableChannelSchema>;

export const conversationCallables = {
  createChannel: {
    access: 'createChannels',
    isDeduplicated: true,
    request: workspaceKeySchema.extend({ ...channelDetailsSchema.shape, isPublic: z.boolean() }),
    response: conversationKeySchema,
  },
  updateChannel: {
    access: 'editChannels',
    request: conversationKeySchema.extend(channelDetailsSchema.partial().shape),
    response: z.void(),
  },
  setChannelArchived: {
    access: 'editChannels',
    request: conversationKeySchema.extend({ isArchived: z.boolean() }),
    response: z.void(),
  },
  /** Null `posterIds` lets every member post. */
  setChannelPolicy: {
    access: 'editChannels',
    request: conversationKeySchema.extend({
      posterIds: z.array(idSchema).max(MAX_POSTER_COUNT, 'poster-limit').nullable().optional(),
      isMentionRestricted: z.boolean().optional(),
    }),
    response: z.void(),
  },
  makeChannelPrivate: { access: 'manageChannels', request: conversationKeySchema, response: z.void() },
  joinChannel: { access: 'readPublicChannels', request: conversationKeySchema, response: z.void() },
  leaveChannel: { access: 'openWorkspace', isDeduplicated: true, request: conversationKeySchema, response: z.void() },
  addChannelMembers: {
    access: 'editChannels',
    request: conversationKeySchema.extend({
      userIds: z.array(idSchema).min(1).max(MAX_ADDED_MEMBER_COUNT, 'added-member-limit'),
    }),
    response: z.void(),
  },
  removeChannelMember: {
    access: 'editChannels',
    request: conversationKeySchema.extend({ userId: idSchema }),
    response: z.void(),
  },
  /** The private channels that the caller was the last to leave. */
  listRestorableChannels: {
    access: 'openWorkspace',
    request: workspaceKeySchema,
    response: z.array(restorableChannelSchema),
  },
  /** The name gets a numeric suffix if another channel has the same name. */
  restoreChannel: { access: 'openWorkspace', request: conversationKeySchema, response: restorableChannelSchema },
  openDirectConversation: {
    access: 'openDirectConversations',
    request: workspaceKeySchema.extend({ userIds: z.array(idSchema).max(MAX_DM_MEMBER_COUNT, 'dm-member-limit') }),
    response: conversationKeySchema,
  },
} as const satisfies CallableContracts;
