// ─── notificationCallables ───────────────────────────────────────────────────
// The contract for registering a device's push token.

import { z } from 'zod';
import type { CallableContracts } from '../common/contract';
import { pushAddressSchema } from './push';

export const notificationCallables = {
  registerPushToken: {
    access: 'session',
    request: pushAddressSchema,
    response: z.object({ isGatewayConfigured: z.boolean() }),
  },
} as const satisfies CallableContracts;
