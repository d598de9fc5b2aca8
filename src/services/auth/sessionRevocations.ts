// ─── sessionRevocations ──────────────────────────────────────────────────────
// Ends this device's session on the server. A sign-out destroys the credential at once, so without a connection the
// device keeps the session's revocation token until it can deliver it.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { sessionRevocationSchema, type SessionRevocation } from '@domain/auth/authCallables';
import { SECOND_MS } from '@domain/common/durations';
import type { FirebaseClient } from '@/config/firebaseClient';
import { normalizeError } from '../common/normalizeError';
import { callFunction } from '../common/requests';
import { parseStoredJson, STORAGE_PREFIX } from '../common/userStorage';

const CURRENT_TOKEN_KEY = `${STORAGE_PREFIX}revocationToken`;
const PENDING_KEY_PREFIX = `${STORAGE_PREFIX}pendingRevocation:`;
const REVOCATION_TIMEOUT_MS = 5 * SECOND_MS;

async function readRevocation(key: string): Promise<SessionRevocation | undefined> {
  return sessionRevocationSchema.safeParse(parseStoredJson(await AsyncStorage.getItem(key))).data;
}

export function storeRevocationToken(revocation: SessionRevocation | null): Promise<void> {
  return revocation
    ? AsyncStorage.setItem(CURRENT_TOKEN_KEY, JSON.stringify(revocation))
    : AsyncStorage.removeItem(CURRENT_TOKEN_KEY);
}

/** Fetches the token of a restored session that has none. */
export async function ensureRevocationToken(firebase: FirebaseClient, isSessionOpen: () => boolean): Promise<void> {
  if (await readRevocation(CURRENT_TOKEN_KEY)) return;
  const revocation = await callFunction(firebase, 'getRevocationToken', {});
  if (isSessionOpen()) await storeRevocationToken(revocation);
}

export async function revokeOwnSession(firebase: FirebaseClient, sessionId: string): Promise<void> {
  const revocation = await readRevocation(CURRENT_TOKEN_KEY);
  await callFunction(firebase, 'revokeSession', { sessionId }, REVOCATION_TIMEOUT_MS).catch(
    () => revocation && AsyncStorage.setItem(PENDING_KEY_PREFIX + sessionId, JSON.stringify(revocation)),
  );
}

export async function sendPendingRevocations(firebase: FirebaseClient): Promise<void> {
  const pendingKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PENDING_KEY_PREFIX));
  for (const key of pendingKeys) {
    const revocation = await readRevocation(key);
    try {
      if (revocation) await callFunction(firebase, 'revokeSessionByToken', revocation);
    } catch (error) {
      if (normalizeError(error).code !== 'access-denied') throw error;
    }
    await AsyncStorage.removeItem(key);
  }
}
