// ─── identities ──────────────────────────────────────────────────────────────
// Maps a Firebase password user to an account. The two have different ids, so a session
// cannot change the password through the Auth API.

import type { UserRecord } from 'firebase-admin/auth';
import type { Query, Transaction } from 'firebase-admin/firestore';
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH, USERS_PATH, type User } from '@domain/auth/user';
import type { CollectionPath, Stored } from '@domain/common/documents';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';

interface Identity {
  id: string;
  userId: string;
  provider: 'password' | 'sso';
  /** The provider's own id of the person: the Firebase uid for `password`. */
  subject: string;
  /** For `sso`, the workspace whose identity provider asserted `subject`. */
  workspaceId?: string;
}

export const IDENTITIES_PATH: CollectionPath<Identity> = 'identities';

export function getIdentitiesQuery({ firestore }: Dependencies, userId: string): Query<Identity, Stored<Identity>> {
  return getCollection(firestore, IDENTITIES_PATH).where('userId', '==', userId);
}

function getPasswordIdentityId(uid: string): string {
  return `password-${uid}`;
}

export async function findPasswordAccountId({ firestore }: Dependencies, uid: string): Promise<string | null> {
  return (await getCollection(firestore, IDENTITIES_PATH).doc(getPasswordIdentityId(uid)).get()).data()?.userId ?? null;
}

/** Creates an account. Without a valid `displayName` it is named after `email`. */
export function insertUser(
  { firestore, clock }: Dependencies,
  transaction: Transaction,
  {
    email,
    displayName,
    ...fields
  }: Pick<User, 'email' | 'emailVerified' | 'primarySsoWorkspaceId'> & { displayName?: string },
): User {
  const reference = getCollection(firestore, USERS_PATH).doc();
  const user = {
    ...fields,
    id: reference.id,
    email,
    displayName:
      displayNameSchema.safeParse(displayName).data ?? email.replace(/@.*/, '').slice(0, MAX_DISPLAY_NAME_LENGTH),
    avatarUrl: null,
    totpEnabled: false,
    workspaceIds: [],
    createdAt: clock.getTime(),
    deletedAt: null,
  };
  transaction.create(reference, user);
  return user;
}

/** Returns the id of the password user's account, and creates the account at the first sign-in. */
export function resolvePasswordIdentity(dependencies: Dependencies, passwordUser: UserRecord): Promise<string> {
  const { firestore } = dependencies;
  const identityReference = getCollection(firestore, IDENTITIES_PATH).doc(getPasswordIdentityId(passwordUser.uid));
  return firestore.runTransaction(async (transaction) => {
    const identity = (await transaction.get(identityReference)).data();
    if (identity) return identity.userId;

    const { uid, email = '', emailVerified, displayName } = passwordUser;
    const userId = insertUser(dependencies, transaction, { email, emailVerified, displayName }).id;
    transaction.create(identityReference, { id: identityReference.id, userId, provider: 'password', subject: uid });
    return userId;
  });
}

/**
 * Gives an account that SSO created a password user without a password, so that the owner of `email` can set one with
 * a password reset. Returns false if another account's password user has `email`.
 */
export async function ensurePasswordUser(dependencies: Dependencies, userId: string, email: string): Promise<boolean> {
  if (await findPasswordUser(dependencies, userId)) return true;
  const { firestore, auth } = dependencies;
  // The uid is deterministic, so a repeated or parallel call recognizes the password user as this account's.
  const subject = `account-${userId}`;
  const passwordUser = await auth.createUser({ uid: subject, email }).catch(() => auth.getUserByEmail(email));
  if (passwordUser.uid !== subject) return false;
  const id = getPasswordIdentityId(subject);
  await getCollection(firestore, IDENTITIES_PATH).doc(id).set({ id, userId, provider: 'password', subject });
  return true;
}

/** The account that signs in with `email` and a password, if any. */
export async function findAccountIdByEmail(dependencies: Dependencies, email: string): Promise<string | undefined> {
  const uid = (await dependencies.auth.getUsers([{ email }])).users[0]?.uid;
  if (uid === undefined) return undefined;
  return (await findPasswordAccountId(dependencies, uid)) ?? undefined;
}

export async function findPasswordUser(dependencies: Dependencies, userId: string): Promise<UserRecord | null> {
  const identities = await getIdentitiesQuery(dependencies, userId).where('provider', '==', 'password').get();
  const subject = identities.docs[0]?.data().subject;
  return subject === undefined ? null : dependencies.auth.getUser(subject);
}

/** Firebase has no password-reset trigger, but a reset advances `tokensValidAfterTime`. */
export function getPasswordChangeTime({ tokensValidAfterTime }: UserRecord): number {
  return new Date(tokensValidAfterTime ?? 0).getTime();
}
