// ─── pushTokens ──────────────────────────────────────────────────────────────
// Stores one push token per session. A token receives only the workspaces that its session opens.

import { chunk, partition, uniq } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { SESSION_GRANTS_PATH } from '@domain/auth/sessionGrants';
import type { CollectionPath } from '@domain/common/documents';
import type { PushAddress } from '@domain/notifications/push';
import type { CallableHandler } from '../common/callable';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { loadDocumentsById } from '../common/loadDocumentsById';
import type { PushDelivery, PushOutcome } from '../ports/pushSender';

const MAX_DISJUNCTION_COUNT = 30;

/** `id` is the session id. */
type PushToken = PushAddress & { id: string; userId: string };

/** `workspaceIds` are those that the token's session opens. */
export type PushDevice = PushToken & { workspaceIds: string[] };

export const PUSH_TOKENS_PATH: CollectionPath<PushToken> = 'pushTokens';

export function deletePushTokens(firestore: Firestore, transaction: Transaction, sessionIds: string[]): void {
  for (const sessionId of sessionIds) transaction.delete(getCollection(firestore, PUSH_TOKENS_PATH).doc(sessionId));
}

function isReachable({ pushSender, webPushSender }: Dependencies, { platform }: PushAddress): boolean {
  return (platform === 'web' ? webPushSender : pushSender).isConfigured();
}

export async function listPushDevices(
  dependencies: Dependencies,
  workspaceId: string,
  userIds: string[],
): Promise<PushDevice[]> {
  const { firestore } = dependencies;
  const snapshots = await Promise.all(
    chunk(userIds, MAX_DISJUNCTION_COUNT).map((chunkIds) =>
      getCollection(firestore, PUSH_TOKENS_PATH).where('userId', 'in', chunkIds).get(),
    ),
  );
  const tokens = snapshots.flatMap(({ docs }) => docs.map((document) => document.data()));
  const grants = await loadDocumentsById(firestore, SESSION_GRANTS_PATH, uniq(tokens.map(({ userId }) => userId)));
  return tokens
    .map((token) => ({ ...token, workspaceIds: grants.get(token.userId)?.sessions[token.id]?.workspaceIds ?? [] }))
    .filter((device) => device.workspaceIds.includes(workspaceId) && isReachable(dependencies, device));
}

/** Deletes the tokens that are invalid, and resolves to the ids of the devices for which another attempt can succeed. */
export async function pushToDevices(
  { firestore, pushSender, webPushSender }: Dependencies,
  deliveries: PushDelivery<PushDevice>[],
): Promise<string[]> {
  const [webDeliveries, phoneDeliveries] = partition(
    deliveries,
    (delivery): delivery is PushDelivery<PushDevice & { platform: 'web' }> => delivery.address.platform === 'web',
  );
  const outcomes = (
    await Promise.all([webPushSender.sendPushes(webDeliveries), pushSender.sendPushes(phoneDeliveries)])
  ).flat();
  const listIds = (outcome: PushOutcome): string[] =>
    [...webDeliveries, ...phoneDeliveries]
      .filter((_, index) => outcomes[index] === outcome)
      .map(({ address }) => address.id);
  await Promise.all(listIds('invalid').map((id) => getCollection(firestore, PUSH_TOKENS_PATH).doc(id).delete()));
  return listIds('failed');
}

export const registerPushToken: CallableHandler<'registerPushToken'> = async (address, context) => {
  const { firestore, caller } = context;
  const tokens = getCollection(firestore, PUSH_TOKENS_PATH);
  await firestore.runTransaction(async (transaction) => {
    // After an offline sign-out, the device's previous session still holds this token.
    const { docs } = await transaction.get(tokens.where('token', '==', address.token));
    const previousSessionIds = docs.map(({ id }) => id).filter((id) => id !== caller.sessionId);
    deletePushTokens(firestore, transaction, previousSessionIds);
    transaction.set(tokens.doc(caller.sessionId), { ...address, id: caller.sessionId, userId: caller.userId });
  });
  return { isGatewayConfigured: isReachable(context, address) };
};
