// ─── removePurchaserMapping ──────────────────────────────────────────────────
// Detaches a deleted account from its purchases. The workspaces keep their entitlements.

import type { Dependencies } from '../common/dependencies';
import { PURCHASE_INTENTS_PATH } from './billingCollections';

/** Idempotent. Intents are deleted first, since a purchase that is verified meanwhile copies its payer from one. */
export async function removePurchaserMapping({ firestore }: Dependencies, userId: string): Promise<void> {
  for (const collection of [firestore.collection(PURCHASE_INTENTS_PATH), firestore.collectionGroup('purchases')]) {
    const { docs } = await collection.where('userId', '==', userId).get();
    await Promise.all(docs.map(({ ref }) => ref.update({ userId: null })));
  }
}
