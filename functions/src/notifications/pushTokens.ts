// ─── pushTokens ──────────────────────────────────────────────────────────────
// Stores one push token per session. A token receives only the workspaces that its session opens.

import { chunk, uniq } from 'es-toolkit';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { SESSION_GRANTS_PATH } from '@domain/auth/sessionGrants';
import type { CollectionPath } from '@domain/common/documents';
import type { PushAddress } from '@domain/notifications/push';
import type { CallableHandler } from '../common/callable';
import { getCollection } from '../common/collections';
import { loadDocumentsById } from '../common/loadDocumentsById';

const MAX_DISJUNCTION_COUNT = 30;

interface PushToken extends PushAddress {
  /** The session id. */
  id: string;
  userId: string;
}

export const PUSH_TOKENS_PATH: CollectionPath<PushToken> = 'pushTokens';

export function deletePushTokens(firestore: Firestore, transaction: Transaction, sessionIds: string[]): void {
  for (const sessionId of sessionIds) transaction.delete(getCollection(firestore, PUSH_TOKENS_PATH).doc(sessionId));
}

export async function listPushTokens(
  firestore: Firestore,
  workspaceId: string,
  userIds: string[],
): Promise<PushToken[]> {
  const snapshots = await Promise.all(
    chunk(userIds, MAX_DISJUNCTION_COUNT).map((chunkIds) =>
      getCollection(firestore, PUSH_TOKENS_PATH).where('userId', 'in', chunkIds).get(),
    ),
  );
  const tokens = snapshots.flatMap(({ docs }) => docs.map((document) => document.data()));
  const grants = await loadDocumentsById(firestore, SESSION_GRANTS_PATH, uniq(tokens.map(({ userId }) => userId)));
  return tokens.filter(({ id, userId }) => grants.get(userId)?.sessions[id]?.workspaceIds.includes(workspaceId));
}

export const registerPushToken: CallableHandler<'registerPushToken'> = async (address, context) => {
  const { firestore, pushSender, caller } = context;
  const tokens = getCollection(firestore, PUSH_TOKENS_PATH);
  await firestore.runTransaction(async (transaction) => {
    // After an offline sign-out, the device's previous session still holds this token.
    const { docs } = await transaction.get(tokens.where('token', '==', address.token));
    const previousSessionIds = docs.map(({ id }) => id).filter((id) => id !== caller.sessionId);
    deletePushTokens(firestore, transaction, previousSessionIds);
    transaction.set(tokens.doc(caller.sessionId), { ...address, id: caller.sessionId, userId: caller.userId });
  });
  return { isGatewayConfigured: pushSender.isConfigured() };
};
