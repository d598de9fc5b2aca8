// ─── linkCallables ───────────────────────────────────────────────────────────
// The contract by which an author removes a link's card from their message.

import { z } from 'zod';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import { conversationKeySchema } from '../conversations/conversationCallables';

export const linkCallables = {
  removeLinkCard: {
    access: 'member',
    request: conversationKeySchema.extend({ messageId: idSchema, url: z.string() }),
    response: z.void(),
  },
} as const satisfies CallableContracts;
