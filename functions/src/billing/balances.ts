// ─── balances ────────────────────────────────────────────────────────────────
// Spends AI credits and transcription seconds: once per `chargeId`, and never below zero.

import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { AI_SUMMARY_CREDIT_COST } from '@domain/billing/plans';
import type { BalanceName } from '@domain/billing/products';
import type { Stored } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import { getCollection, requireData } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { getUsageReference } from '../common/usage';
import { getBalanceChargesPath, type BalanceCharge } from './billingCollections';
import { loadEntitlements } from './entitlements';

const EXHAUSTED_ERROR_CODES = {
  aiCredits: 'ai-credits-exhausted',
  transcriptionSeconds: 'transcription-exhausted',
} as const;

export interface ChargeKey {
  workspaceId: string;
  /** Identifies the work that is paid for. A repeated call with the same id spends nothing more. */
  chargeId: string;
}

export interface ChargeResult {
  chargedAmount: number;
  remainingAmount: number;
}

function getChargeReference(
  { firestore }: Dependencies,
  { workspaceId, chargeId }: ChargeKey,
): DocumentReference<BalanceCharge, Stored<BalanceCharge>> {
  return getCollection(firestore, getBalanceChargesPath(workspaceId)).doc(hashText(chargeId));
}

async function spendBalance(
  dependencies: Dependencies,
  key: ChargeKey,
  balanceName: BalanceName,
  requestedAmount: number,
): Promise<ChargeResult> {
  if (!Number.isSafeInteger(requestedAmount) || requestedAmount <= 0)
    throw new RangeError(`requestedAmount ${requestedAmount} of ${balanceName} is not a positive integer`);
  const { firestore, clock } = dependencies;
  const usageReference = getUsageReference(firestore, key.workspaceId);
  const chargeReference = getChargeReference(dependencies, key);
  return firestore.runTransaction(async (transaction) => {
    const balance = requireData(await transaction.get(usageReference))[balanceName];
    const charge = (await transaction.get(chargeReference)).data();
    if (charge) return { chargedAmount: charge.amount, remainingAmount: balance };
    if (balance === 0)
      throw new DomainError(
        EXHAUSTED_ERROR_CODES[balanceName],
        `${balanceName} of workspaceId ${key.workspaceId} is 0`,
      );
    const amount = Math.min(requestedAmount, balance);
    transaction.create(chargeReference, { id: chargeReference.id, balanceName, amount, createdAt: clock.getTime() });
    transaction.update(usageReference, { [balanceName]: balance - amount });
    return { chargedAmount: amount, remainingAmount: balance - amount };
  });
}

/** Pays for one AI summary. Throws `plus-required` or `ai-credits-exhausted`. */
export async function spendAiCredit(dependencies: Dependencies, key: ChargeKey): Promise<ChargeResult> {
  const { hasAiSummaries } = await loadEntitlements(dependencies, key.workspaceId);
  if (!hasAiSummaries) throw new DomainError('plus-required', `workspaceId ${key.workspaceId} has the free plan`);
  return spendBalance(dependencies, key, 'aiCredits', AI_SUMMARY_CREDIT_COST);
}

/** Spends the remainder of a balance that is below `durationSec`. Throws `transcription-exhausted` when it is 0. */
export function spendTranscriptionSeconds(
  dependencies: Dependencies,
  key: ChargeKey,
  durationSec: number,
): Promise<ChargeResult> {
  return spendBalance(dependencies, key, 'transcriptionSeconds', durationSec);
}

/** Returns a charge to its balance, for work that failed. Idempotent. */
export function reverseCharge(dependencies: Dependencies, key: ChargeKey): Promise<void> {
  const { firestore } = dependencies;
  const chargeReference = getChargeReference(dependencies, key);
  return firestore.runTransaction(async (transaction) => {
    const charge = (await transaction.get(chargeReference)).data();
    if (!charge) return;
    transaction.delete(chargeReference);
    transaction.update(getUsageReference(firestore, key.workspaceId), {
      [charge.balanceName]: FieldValue.increment(charge.amount),
    });
  });
}
