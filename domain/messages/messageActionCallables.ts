// ─── messageActionCallables ─────────────────────────────────────────────────
// Contracts for the operations on any readable message: react, follow its thread, and forward it.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import { conversationKeySchema } from '../conversations/conversationCallables';

/** Fits a custom emoji's `:name:`. */
const MAX_EMOJI_LENGTH = 102;

export const messageKeySchema = conversationKeySchema.extend({ messageId: idSchema });

export const messageActionCallables = {
  setReaction: {
    access: 'postMessages',
    request: messageKeySchema.extend({ emoji: z.string().max(MAX_EMOJI_LENGTH), isActive: z.boolean() }),
    /** Every version of the message from `updatedAt` on includes the change. */
    response: z.object({ updatedAt: z.number() }),
  },
  setThreadFollowed: {
    access: 'openWorkspace',
    request: conversationKeySchema.extend({ parentId: idSchema, isFollowed: z.boolean() }),
    response: z.void(),
  },
  createForwardedMessage: {
    access: 'postMessages',
    /** The client chooses `targetMessageId`, so that a repeated call creates one copy. */
    request: messageKeySchema.extend({ targetConversationId: idSchema, targetMessageId: idSchema }),
    response: z.void(),
  },
} as const satisfies CallableContracts;
