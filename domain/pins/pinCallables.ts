// ─── pinCallables ────────────────────────────────────────────────────────────
// The contract for pinning a message to its conversation, and the limit on pins.

import { z } from 'zod';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import { conversationKeySchema } from '../conversations/conversationCallables';

export const MAX_PIN_COUNT = 100;

export const pinCallables = {
  setMessagePinned: {
    access: 'member',
    request: conversationKeySchema.extend({ messageId: idSchema, isPinned: z.boolean() }),
    response: z.void(),
  },
} as const satisfies CallableContracts;
