// ─── billing ─────────────────────────────────────────────────────────────────
// A new workspace for each billing test of the functions. Importing this module registers its jest hooks.

import { getPurchasesPath } from '@domain/billing/purchase';
import { getUsagePath, USAGE_ID } from '@domain/billing/usage';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { LocalBackend } from '@dev/seed/localBackend';
import { loadEntitlements } from '@functions/billing/entitlements';
import { handleStoreNotification } from '@functions/billing/storeNotifications';
import { backend, clock, listDocuments, readDocument } from './functions';

export const fixture = { payer: null, workspaceId: '' };

beforeAll(async () => {
  fixture.payer = await backend.createAccount('Ana Lee');
});
beforeEach(async () => {
  fixture.workspaceId = await backend.createWorkspace('Northwind', fixture.payer);
});

export const readWorkspace = (workspaceId = fixture.workspaceId) => readDocument(WORKSPACES_PATH, workspaceId);
export const readUsage = (workspaceId = fixture.workspaceId) => readDocument(getUsagePath(workspaceId), USAGE_ID);
export const readEntitlements = () => loadEntitlements(backend.dependencies, fixture.workspaceId);
export const listPurchases = () => listDocuments(getPurchasesPath(fixture.workspaceId));

/** Sends receipts and notifications of `store` through `verifier`. */
export function connectVerifier(store, verifier) {
  const storeBackend = new LocalBackend({ clock, receiptVerifiers: { [store]: verifier } });
  const callAsPayer = (name, input) =>
    storeBackend.callFunction(fixture.payer, name, { workspaceId: fixture.workspaceId, ...input });
  return {
    dependencies: storeBackend.dependencies,
    startPurchase: async (productId) => (await callAsPayer('startPurchase', { store, productId })).accountToken,
    submitReceipt: async (receipt, workspaceId = fixture.workspaceId) =>
      (await callAsPayer('verifyPurchase', { receipt, workspaceId })).status,
    sendNotification: (notification) => handleStoreNotification(storeBackend.dependencies, store, notification),
  };
}
