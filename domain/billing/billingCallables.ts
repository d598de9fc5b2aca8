// ─── billingCallables ────────────────────────────────────────────────────────
// The contracts for the steps before and after a store's payment sheet.

import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import { idSchema } from '../common/validation';
import { productIdSchema } from './products';
import { receiptSchema, storeNameSchema } from './receipt';

const verificationStatusSchema = z.enum(['recorded', 'alreadyRecorded', 'otherWorkspace']);

export type VerificationStatus = z.output<typeof verificationStatusSchema>;

export const billingCallables = {
  startPurchase: {
    access: 'makePurchases',
    isDeduplicated: true,
    request: z.object({ workspaceId: idSchema, store: storeNameSchema, productId: productIdSchema }),
    response: z.object({ accountToken: z.uuid() }),
  },
  cancelPurchase: {
    access: 'makePurchases',
    request: z.object({ workspaceId: idSchema, accountToken: z.uuid() }),
    response: z.void(),
  },
  verifyPurchase: {
    access: 'makePurchases',
    request: z.object({ workspaceId: idSchema, receipt: receiptSchema }),
    response: z.object({ status: verificationStatusSchema }),
  },
} as const satisfies CallableContracts;
