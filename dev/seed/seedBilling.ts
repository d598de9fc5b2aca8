// ─── seedBilling ─────────────────────────────────────────────────────────────
// Purchases from the fake store. The demo workspace stays on the free plan, so that its limits can be tried.

import type { ProductId } from '@domain/billing/products';
import type { TokenClaims } from '@functions/common/callable';
import {
  createFakeTransaction,
  encodeFakeReceipt,
  FAKE_STORE_NAME,
  type FakeTransaction,
} from '../billing/fakeTransactions';
import type { LocalBackend } from './localBackend';
import type { Team } from './team';

export async function seedPurchase(
  backend: LocalBackend,
  payer: TokenClaims,
  workspaceId: string,
  productId: ProductId,
  overrides: Partial<FakeTransaction> = {},
): Promise<FakeTransaction> {
  const { accountToken } = await backend.callFunction(payer, 'startPurchase', {
    workspaceId,
    store: FAKE_STORE_NAME,
    productId,
  });
  const transaction = { ...createFakeTransaction(productId, accountToken), ...overrides };
  await backend.callFunction(payer, 'verifyPurchase', { workspaceId, receipt: encodeFakeReceipt(transaction) });
  return transaction;
}

export async function seedBilling(backend: LocalBackend, { ana, bo, workspaceId }: Team): Promise<void> {
  await seedPurchase(backend, ana, workspaceId, 'transcription_hours_5');
  await seedPurchase(backend, bo, workspaceId, 'ai_credits_50');
}
