// ─── ssoAccounts ─────────────────────────────────────────────────────────────
// Maps a provider's subject to an account. Both the identity and the match by email are limited to one workspace.

import { compact, sortBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { USERS_PATH, type User } from '@domain/auth/user';
import { DomainError } from '@domain/common/errors';
import { isEmailInDomain } from '@domain/sso/ssoConnection';
import { getMembersPath, type Member } from '@domain/workspaces/workspace';
import { IDENTITIES_PATH, insertUser } from '../auth/identities';
import { getCollection } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { assertInviteUsable, loadInvite } from '../workspaces/invites';
import { addMember, loadGeneralChannel } from '../workspaces/membership';
import { deleteRemovalRecords, findRemoval, type Removal } from '../workspaces/removals';
import type { VerifiedSignIn } from './ssoAttempts';

interface MemberAccount {
  member: Member;
  user: User;
}

interface AdditionalProofs {
  /** The account whose password the person has given. */
  passwordAccountId: string | undefined;
  inviteCode: string | undefined;
}

function getIdentityId({ connection, assertion }: VerifiedSignIn): string {
  return `sso-${hashText(JSON.stringify([connection.workspaceId, assertion.issuer, assertion.subject]))}`;
}

/** Undefined if the account has been deleted. */
async function loadMemberAccount(
  { firestore }: Dependencies,
  transaction: Transaction,
  workspaceId: string,
  userId: string,
): Promise<MemberAccount | undefined> {
  const user = (await transaction.get(getCollection(firestore, USERS_PATH).doc(userId))).data();
  const member = (await transaction.get(getCollection(firestore, getMembersPath(workspaceId)).doc(userId))).data();
  return member && user?.deletedAt === null ? { member, user } : undefined;
}

export async function findLinkedAccount(
  dependencies: Dependencies,
  transaction: Transaction,
  signIn: VerifiedSignIn,
): Promise<MemberAccount | undefined> {
  const reference = getCollection(dependencies.firestore, IDENTITIES_PATH).doc(getIdentityId(signIn));
  const identity = (await transaction.get(reference)).data();
  return identity && loadMemberAccount(dependencies, transaction, signIn.connection.workspaceId, identity.userId);
}

function requireDomainEmail({ connection: { domain }, assertion: { email } }: VerifiedSignIn): string {
  if (email !== null && isEmailInDomain(email, domain)) return email;
  throw new DomainError('sso-email-outside-domain', `The assertion has no email in domain ${domain}`, { domain });
}

/** Throws unless the asserted email is in the domain. Among several matches it prefers an active, verified one. */
export async function findAccountByEmail(
  dependencies: Dependencies,
  transaction: Transaction,
  signIn: VerifiedSignIn,
): Promise<MemberAccount | undefined> {
  const { workspaceId } = signIn.connection;
  const members = await transaction.get(
    getCollection(dependencies.firestore, getMembersPath(workspaceId)).where('email', '==', requireDomainEmail(signIn)),
  );
  const accounts = await Promise.all(
    members.docs.map(({ id }) => loadMemberAccount(dependencies, transaction, workspaceId, id)),
  );
  return sortBy(
    accounts.filter((account) => account !== undefined),
    [({ member }) => member.status !== 'active', ({ user }) => !user.emailVerified],
  )[0];
}

export function linkIdentity(
  { firestore }: Dependencies,
  transaction: Transaction,
  signIn: VerifiedSignIn,
  userId: string,
): void {
  const id = getIdentityId(signIn);
  transaction.set(getCollection(firestore, IDENTITIES_PATH).doc(id), {
    id,
    userId,
    provider: 'sso',
    subject: signIn.assertion.subject,
    workspaceId: signIn.connection.workspaceId,
  });
}

/** Returns the person's earlier removal, if any. Throws unless `inviteCode` was created after it. */
async function verifyAdmission(
  dependencies: Dependencies,
  transaction: Transaction,
  signIn: VerifiedSignIn,
  member: Member | undefined,
  inviteCode: string | undefined,
): Promise<Removal | null> {
  const { workspaceId } = signIn.connection;
  const identifiers = compact([getIdentityId(signIn), signIn.assertion.email]);
  const removal = await findRemoval(dependencies, transaction, workspaceId, { member, identifiers });
  if (!removal) return null;
  if (inviteCode === undefined) throw new DomainError('sso-invite-required');
  const invite = await loadInvite(dependencies, transaction, inviteCode);
  if (invite.workspaceId !== workspaceId) throw new DomainError('invite-invalid');
  assertInviteUsable(dependencies, invite, removal);
  return removal;
}

/** Returns the id of the person's account. It links, creates or readmits the account where that is needed. */
export async function resolveSsoAccount(
  dependencies: Dependencies,
  transaction: Transaction,
  signIn: VerifiedSignIn,
  { passwordAccountId, inviteCode }: AdditionalProofs,
): Promise<string> {
  const { workspaceId } = signIn.connection;
  const linkedAccount = await findLinkedAccount(dependencies, transaction, signIn);
  const account = linkedAccount ?? (await findAccountByEmail(dependencies, transaction, signIn));
  const isActiveMember = account?.member.status === 'active';

  const removal = isActiveMember
    ? null
    : await verifyAdmission(dependencies, transaction, signIn, account?.member, inviteCode);
  // Anyone can register an address without verifying it, so the address alone does not identify that account's owner.
  if (account && !linkedAccount && !account.user.emailVerified && passwordAccountId !== account.user.id) {
    throw new DomainError('sso-password-required', 'emailVerified is false', { email: account.user.email });
  }

  const general = isActiveMember ? null : await loadGeneralChannel(dependencies, transaction, workspaceId);
  const user =
    account?.user ??
    insertUser(dependencies, transaction, {
      email: requireDomainEmail(signIn),
      emailVerified: true,
      displayName: signIn.assertion.displayName ?? undefined,
    });
  if (general) addMember(dependencies, transaction, user, general);
  deleteRemovalRecords(transaction, removal);
  if (!linkedAccount) linkIdentity(dependencies, transaction, signIn, user.id);
  return user.id;
}
