// ─── recordTransaction ───────────────────────────────────────────────────────
// The one write path for receipts and store notifications. A purchase belongs to one workspace and grants once.

import { groupBy, uniqBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { PRODUCTS } from '@domain/billing/products';
import { getPurchasesPath, type Purchase } from '@domain/billing/purchase';
import { DomainError } from '@domain/common/errors';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { getCollection, requireData } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { getUsageReference } from '../common/usage';
import { PURCHASE_CLAIMS_PATH, PURCHASE_INTENTS_PATH, UNCLAIMED_REFUNDS_PATH } from './billingCollections';
import { loadActiveSubscriptions, writeEntitlementsCopy } from './entitlements';
import { buildPurchaseState, getPaidQuantity, isNewerReport } from './purchaseState';
import type { StoreTransaction } from '../ports/receiptVerifier';

type PurchaseOwner = Pick<Purchase, 'workspaceId' | 'userId'>;

interface Submission {
  store: Purchase['store'];
  report: StoreTransaction;
  /** Owns a purchase that has no other owner. Null for a notification. */
  submitter: PurchaseOwner | null;
}

interface RecordResult {
  /** Null when no workspace is known for the purchase yet, or its workspace has been purged. */
  workspaceId: string | null;
  isNew: boolean;
}

const UNOWNED_RESULT: RecordResult = { workspaceId: null, isNew: false };

function getDocumentId(store: Purchase['store'], storeKey: string): string {
  return hashText(`${store}:${storeKey}`);
}

/** Undefined for an unknown purchase, and null for one whose workspace has been purged. */
async function loadPurchase(
  { firestore }: Dependencies,
  transaction: Transaction,
  id: string,
): Promise<Purchase | null | undefined> {
  const claim = (await transaction.get(getCollection(firestore, PURCHASE_CLAIMS_PATH).doc(id))).data();
  if (!claim) return undefined;
  return (await transaction.get(getCollection(firestore, getPurchasesPath(claim.workspaceId)).doc(id))).data() ?? null;
}

async function writePurchase(
  dependencies: Dependencies,
  transaction: Transaction,
  { purchase, replaced, previous }: { purchase: Purchase; replaced?: Purchase | null; previous?: Purchase },
): Promise<void> {
  const { firestore, clock } = dependencies;
  const { id, workspaceId } = purchase;
  const product = PRODUCTS[purchase.productId];
  const changes = [purchase];
  if (replaced)
    changes.push({
      ...replaced,
      isReplaced: true,
      willRenew: false,
      expiresAt: Math.min(replaced.expiresAt ?? 0, clock.getTime()),
    });

  if (product.kind === 'consumable') {
    const reference = getUsageReference(firestore, workspaceId);
    const usage = requireData(await transaction.get(reference));
    const addedQuantity = getPaidQuantity(purchase) - (previous ? getPaidQuantity(previous) : 0);
    const previousUnrecoveredAmount = previous?.unrecoveredAmount ?? 0;
    const recoveredAmount = addedQuantity > 0 ? previousUnrecoveredAmount : 0;
    const balance = usage[product.benefit] + product.amount * addedQuantity - recoveredAmount;
    // A refund subtracts the unspent units of its pack.
    transaction.update(reference, { [product.benefit]: Math.max(0, balance) });
    const unrecoveredAmount = previousUnrecoveredAmount - recoveredAmount + Math.max(0, -balance);
    if (unrecoveredAmount !== previousUnrecoveredAmount) changes[0] = { ...purchase, unrecoveredAmount };
  } else {
    const workspaceIds = [...new Set(changes.map((change) => change.workspaceId))];
    const stored = await Promise.all(
      workspaceIds.map((affectedId) => loadActiveSubscriptions(dependencies, affectedId, transaction)),
    );
    const subscriptions = uniqBy([...changes, ...stored.flat()], (subscription) => subscription.id);
    for (const [affectedId, group] of Object.entries(
      groupBy(subscriptions, (subscription) => subscription.workspaceId),
    ))
      writeEntitlementsCopy(dependencies, transaction, affectedId, group);
  }
  for (const change of changes)
    transaction.set(getCollection(firestore, getPurchasesPath(change.workspaceId)).doc(change.id), change);
  if (!previous) transaction.create(getCollection(firestore, PURCHASE_CLAIMS_PATH).doc(id), { id, workspaceId });
}

async function applySubmission(
  dependencies: Dependencies,
  transaction: Transaction,
  { store, report, submitter }: Submission,
): Promise<RecordResult> {
  const { firestore, clock } = dependencies;
  const { accountToken, replacedPurchaseKey, transactionId, refundedAt } = report;
  const id = getDocumentId(store, report.purchaseKey);
  const stored = await loadPurchase(dependencies, transaction, id);
  if (stored === null) return UNOWNED_RESULT;
  const state = buildPurchaseState(report);
  if (stored) {
    if (isNewerReport(report, stored))
      await writePurchase(dependencies, transaction, {
        purchase: { ...stored, ...state },
        previous: stored,
      });
    return { workspaceId: stored.workspaceId, isNew: false };
  }

  const intents = getCollection(firestore, PURCHASE_INTENTS_PATH);
  const intent = accountToken === null ? undefined : (await transaction.get(intents.doc(accountToken))).data();
  const replacedPurchase =
    replacedPurchaseKey === undefined
      ? undefined
      : await loadPurchase(dependencies, transaction, getDocumentId(store, replacedPurchaseKey));
  const owner = intent ?? replacedPurchase ?? submitter;
  const refundReference = getCollection(firestore, UNCLAIMED_REFUNDS_PATH).doc(hashText(`${id}:${transactionId}`));
  if (!owner) {
    if (report.isRefundReversed) transaction.delete(refundReference);
    if (refundedAt !== null) transaction.set(refundReference, { id: refundReference.id, refundedAt });
    return UNOWNED_RESULT;
  }
  if (!report.isRefundReversed && (await transaction.get(refundReference)).exists)
    throw new DomainError('receipt-invalid', `transactionId ${transactionId} was refunded`);

  const { workspaceId, userId } = owner;
  if (!(await transaction.get(getCollection(firestore, WORKSPACES_PATH).doc(workspaceId))).exists)
    return UNOWNED_RESULT;
  const purchase = { ...state, id, workspaceId, userId, store, createdAt: clock.getTime() };
  await writePurchase(dependencies, transaction, { purchase, replaced: replacedPurchase });
  if (intent?.reservesPlus) transaction.update(intents.doc(intent.id), { reservesPlus: false });
  return { workspaceId, isNew: true };
}

/** Acknowledges only after the grant is stored: the store refunds a purchase that is never acknowledged. */
export async function recordTransaction(dependencies: Dependencies, submission: Submission): Promise<RecordResult> {
  const result = await dependencies.firestore.runTransaction((transaction) =>
    applySubmission(dependencies, transaction, submission),
  );
  if (result.workspaceId !== null) await submission.report.acknowledgePurchase?.();
  return result;
}
