// ─── requestDeduplication ────────────────────────────────────────────────────
// Runs a request with an idempotency key once, and returns the first response to its retries. That happens before the
// access check, because the first run can have ended the caller's access.

import { setTimeout as delay } from 'node:timers/promises';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';
import { callableContracts, type CallableName, type CallableResponse } from '@domain/callables';
import type { CallableContract } from '@domain/common/contract';
import type { CollectionPath, Stored } from '@domain/common/documents';
import { DAY_MS, MINUTE_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import type { CallableInvoker } from '../common/callable';
import { getCollection } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { decryptSecret, encryptSecret } from '../common/secretEncryption';

interface RequestReceipt {
  /** A hash of the callable's name, the caller and the idempotency key. */
  id: string;
  /** Null while the request runs. Only the idempotency key, which is not stored, decrypts it. */
  encryptedResponse: string | null;
  expiresAt: number;
}

type ReceiptReference = DocumentReference<RequestReceipt, Stored<RequestReceipt>>;

const REQUEST_RECEIPTS_PATH: CollectionPath<RequestReceipt> = 'requestReceipts';
const RECEIPT_LIFETIME_MS = DAY_MS;
const POLL_INTERVAL_MS = 500;
const MAX_POLL_COUNT = 40;

const keyedRequestSchema = z.object({ idempotencyKey: z.uuid() });

/** Resolves to the encrypted response of an earlier run, or to null once the caller holds the lease for a run. */
async function acquireReceipt(
  { firestore, clock }: Dependencies,
  reference: ReceiptReference,
  leaseMs: number,
): Promise<string | null> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const receipt = await firestore.runTransaction(async (transaction) => {
      const storedRequest = (await transaction.get(reference)).data();
      if (storedRequest && storedRequest.expiresAt > clock.getTime()) return storedRequest;
      transaction.set(reference, { id: reference.id, encryptedResponse: null, expiresAt: clock.getTime() + leaseMs });
      return null;
    });
    if (receipt?.encryptedResponse !== null) return receipt?.encryptedResponse ?? null;
    await delay(POLL_INTERVAL_MS);
  }
  throw new DomainError('request-in-progress', `Receipt ${reference.id} has no response after ${MAX_POLL_COUNT} polls`);
}

export function deduplicateRequests(invokeCallable: CallableInvoker, dependencies: Dependencies): CallableInvoker {
  return async <Name extends CallableName>(name: Name, input: unknown, claims: Parameters<CallableInvoker>[2]) => {
    const { isDeduplicated, timeoutMs = MINUTE_MS }: CallableContract = callableContracts[name];
    const idempotencyKey = isDeduplicated && keyedRequestSchema.safeParse(input).data?.idempotencyKey;
    if (!idempotencyKey) return invokeCallable(name, input, claims);

    const id = hashText(JSON.stringify([name, claims, idempotencyKey]));
    const keySource = { getEncryptionKey: () => Buffer.from(hashText(idempotencyKey), 'hex') };
    const reference = getCollection(dependencies.firestore, REQUEST_RECEIPTS_PATH).doc(id);
    const storedResponse = await acquireReceipt(dependencies, reference, timeoutMs);
    if (storedResponse !== null)
      return JSON.parse(decryptSecret(keySource, id, storedResponse)) as CallableResponse<Name>;

    const response = await invokeCallable(name, input, claims).catch(async (error: unknown) => {
      await reference.delete();
      throw error;
    });
    const encryptedResponse = encryptSecret(keySource, id, JSON.stringify(response ?? null));
    await reference.set({ id, encryptedResponse, expiresAt: dependencies.clock.getTime() + RECEIPT_LIFETIME_MS });
    return response;
  };
}
