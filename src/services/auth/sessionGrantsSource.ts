// ─── sessionGrantsSource ─────────────────────────────────────────────────────
// The live list of the signed-in user's sessions.

import { SESSION_GRANTS_PATH, type SessionGrants } from '@domain/auth/sessionGrants';
import { getDocumentReference, subscribeToDocument } from '../common/collections';
import { ACCOUNT_SCOPE, type LiveSource } from '../common/liveQueries';

export function createSessionGrantsSource(userId: string): LiveSource<SessionGrants | null> {
  return {
    key: [ACCOUNT_SCOPE, 'sessionGrants'],
    isPersistent: true,
    subscribe: (firebase, observer) =>
      subscribeToDocument(getDocumentReference(firebase, SESSION_GRANTS_PATH, userId), observer),
  };
}
