// ─── identities ──────────────────────────────────────────────────────────────
// Maps a Firebase password user to an account. The two have different ids, so a session
// cannot change the password through the Auth API.

import type { UserRecord } from 'firebase-admin/auth';
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH, USERS_PATH } from '@domain/auth/user';
import type { CollectionPath } from '@domain/common/documents';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';

interface Identity {
  id: string;
  userId: string;
  provider: 'password';
  /** The provider's own id of the person: the Firebase uid for `password`. */
  subject: string;
}

const IDENTITIES_PATH: CollectionPath<Identity> = 'identities';

/** Returns the id of the password user's account, and creates the account at the first sign-in. */
export function resolvePasswordIdentity({ firestore, clock }: Dependencies, passwordUser: UserRecord): Promise<string> {
  const identityReference = getCollection(firestore, IDENTITIES_PATH).doc(`password-${passwordUser.uid}`);
  return firestore.runTransaction(async (transaction) => {
    const identity = (await transaction.get(identityReference)).data();
    if (identity) return identity.userId;

    const { uid, email = '', emailVerified, displayName } = passwordUser;
    const userReference = getCollection(firestore, USERS_PATH).doc();
    transaction.create(identityReference, {
      id: identityReference.id,
      userId: userReference.id,
      provider: 'password',
      subject: uid,
    });
    transaction.create(userReference, {
      id: userReference.id,
      email,
      emailVerified,
      displayName:
        displayNameSchema.safeParse(displayName).data ?? email.replace(/@.*/, '').slice(0, MAX_DISPLAY_NAME_LENGTH),
      avatarUrl: null,
      totpEnabled: false,
      workspaceIds: [],
      createdAt: clock.getTime(),
      deletedAt: null,
    });
    return userReference.id;
  });
}

export async function findPasswordUser({ firestore, auth }: Dependencies, userId: string): Promise<UserRecord | null> {
  const identities = await getCollection(firestore, IDENTITIES_PATH)
    .where('userId', '==', userId)
    .where('provider', '==', 'password')
    .get();
  const subject = identities.docs[0]?.data().subject;
  return subject === undefined ? null : auth.getUser(subject);
}

/** Firebase has no password-reset trigger, but a reset advances `tokensValidAfterTime`. */
export function getPasswordChangeTime({ tokensValidAfterTime }: UserRecord): number {
  return new Date(tokensValidAfterTime ?? 0).getTime();
}
