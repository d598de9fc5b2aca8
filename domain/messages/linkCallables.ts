// ─── linkCallables ───────────────────────────────────────────────────────────
// The contract by which an author removes a link's card from their message.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { messageKeySchema } from './messageActionCallables';

/** A link can fill a message, and percent-encoding turns one character into up to nine. */
const MAX_URL_LENGTH = 36_000;

export const linkCallables = {
  removeLinkCard: {
    access: 'postMessages',
    request: messageKeySchema.extend({ url: z.string().max(MAX_URL_LENGTH) }),
    response: z.void(),
  },
} as const satisfies CallableContracts;
