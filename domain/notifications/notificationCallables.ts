// ─── notificationCallables ───────────────────────────────────────────────────
// The contracts for registering a device and clearing its pushes.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import { pushAddressSchema } from './push';

export const notificationCallables = {
  getNotificationSetup: {
    access: 'session',
    request: z.object({}),
    response: z.object({ vapidPublicKey: z.string().nullable(), isMailConfigured: z.boolean() }),
  },
  /** Removes the caller's pushes that have been read from their badge and phones. */
  dismissReadPushes: {
    access: 'openWorkspace',
    request: z.object({ workspaceId: idSchema }),
    response: z.object({ unreadSourceIds: z.array(z.string()) }),
  },
  registerPushToken: {
    access: 'session',
    request: pushAddressSchema,
    response: z.object({ isGatewayConfigured: z.boolean() }),
  },
} as const satisfies CallableContracts;
