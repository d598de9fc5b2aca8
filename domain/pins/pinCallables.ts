// ─── pinCallables ────────────────────────────────────────────────────────────
// The contract for pinning a message to its conversation, and the limit on pins.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { messageKeySchema } from '../messages/messageActionCallables';

export const MAX_PIN_COUNT = 100;

export const pinCallables = {
  setMessagePinned: {
    access: 'postMessages',
    request: messageKeySchema.extend({ isPinned: z.boolean() }),
    response: z.void(),
  },
} as const satisfies CallableContracts;
