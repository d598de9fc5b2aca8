// ─── ssoAccounts ─────────────────────────────────────────────────────────────
// Maps a provider's subject to an account. An identity is limited to one workspace.

import { compact, sortBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { USERS_PATH, type User } from '@domain/auth/user';
import { DomainError } from '@domain/common/errors';
import { getMembersPath, type Member } from '@domain/workspaces/workspace';
import { findAccountIdByEmail, getIdentitiesQuery, IDENTITIES_PATH, insertUser } from '../auth/identities';
import { getSsoConfirmations } from '../auth/ssoConfirmationStore';
import { getCollection } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { assertInviteUsable, loadInvite, type LoadedInvite } from '../workspaces/inviteStore';
import { addMember, loadAdmission } from '../workspaces/membership';
import { deleteRemovalRecords, findRemoval, type Removal } from '../workspaces/removals';
import { createOutsideDomainError } from './protocolClient';
import type { VerifiedSignIn } from './ssoAttempts';
import { writeConfirmation } from './ssoConfirmations';

interface Account {
  user: User;
  /** Undefined if the user has never belonged to the workspace. */
  member: Member | undefined;
}

interface ResolutionOptions {
  /** The account that is signed in. The identity may belong to no other. */
  expectedAccountId?: string;
  /** The account whose own sign-in the person has passed. */
  provenAccountId: string | undefined;
  inviteCode: string | undefined;
  /** After `sso-invite-required`, signs in to an account that this provider created without rejoining. */
  skipsWorkspace: boolean;
  /** After `sso-password-required` for an account outside the workspace, creates a separate one. */
  skipsLinking?: boolean;
}

export interface ConfirmedAccount {
  userId: string;
  workspaceId: string;
  ssoConfirmationIds: Record<string, string>;
}

function getIdentityId({ connection, assertion }: VerifiedSignIn): string {
  return `sso-${hashText(JSON.stringify([connection.workspaceId, assertion.issuer, assertion.subject]))}`;
}

/** Undefined without `userId`, or if the account has been deleted. */
async function loadAccount(
  { firestore }: Dependencies,
  transaction: Transaction,
  { connection: { workspaceId } }: VerifiedSignIn,
  userId: string | undefined,
): Promise<Account | undefined> {
  if (userId === undefined) return undefined;
  const user = (await transaction.get(getCollection(firestore, USERS_PATH).doc(userId))).data();
  const member = (await transaction.get(getCollection(firestore, getMembersPath(workspaceId)).doc(userId))).data();
  return user?.deletedAt === null ? { member, user } : undefined;
}

export async function findLinkedAccount(
  dependencies: Dependencies,
  transaction: Transaction,
  signIn: VerifiedSignIn,
): Promise<Account | undefined> {
  const reference = getCollection(dependencies.firestore, IDENTITIES_PATH).doc(getIdentityId(signIn));
  return loadAccount(dependencies, transaction, signIn, (await transaction.get(reference)).data()?.userId);
}

function requireDomainEmail({ connection, assertion }: VerifiedSignIn): string {
  if (assertion.email === null) throw createOutsideDomainError(connection.domain);
  return assertion.email;
}

/** Throws unless the asserted email is in the domain. Among several members it prefers an active, verified one. */
export async function findMemberByEmail(
  dependencies: Dependencies,
  transaction: Transaction,
  signIn: VerifiedSignIn,
): Promise<Account | undefined> {
  const { workspaceId } = signIn.connection;
  const members = await transaction.get(
    getCollection(dependencies.firestore, getMembersPath(workspaceId)).where('email', '==', requireDomainEmail(signIn)),
  );
  const accounts = await Promise.all(members.docs.map(({ id }) => loadAccount(dependencies, transaction, signIn, id)));
  return sortBy(compact(accounts), [({ member }) => member?.status !== 'active', ({ user }) => !user.emailVerified])[0];
}

/** An address identifies a member only if both sides have verified it: anyone can enter an unverified one. */
export function isIdentifiedByEmail({ user, member }: Account, { assertion }: VerifiedSignIn): boolean {
  return member?.email === assertion.email && user.emailVerified && assertion.isEmailVerified;
}

/** Links the identity of `signIn` to `userId`, and records the provider's confirmation of it. */
export function confirmIdentity(
  dependencies: Dependencies,
  transaction: Transaction,
  signIn: VerifiedSignIn,
  userId: string,
): ConfirmedAccount {
  const { connection, assertion } = signIn;
  const { workspaceId } = connection;
  const id = getIdentityId(signIn);
  const identity = { id, userId, provider: 'sso', subject: assertion.subject, workspaceId } as const;
  transaction.set(getCollection(dependencies.firestore, IDENTITIES_PATH).doc(id), identity);
  writeConfirmation(dependencies, transaction, connection, identity, assertion);
  return { userId, workspaceId, ssoConfirmationIds: { [workspaceId]: id } };
}

/** The existing account that a new identity would be linked to. */
async function findLinkableAccount(
  dependencies: Dependencies,
  transaction: Transaction,
  signIn: VerifiedSignIn,
  { expectedAccountId, skipsLinking }: ResolutionOptions,
): Promise<Account | undefined> {
  const memberAccount = await findMemberByEmail(dependencies, transaction, signIn);
  if (memberAccount ?? skipsLinking) return memberAccount;
  const userId = expectedAccountId ?? (await findAccountIdByEmail(dependencies, requireDomainEmail(signIn)));
  return loadAccount(dependencies, transaction, signIn, userId);
}

/**
 * Returns the person's earlier removal, if any, with the invite that overrides it. Throws unless `inviteCode` is later.
 */
async function verifyAdmission(
  dependencies: Dependencies,
  transaction: Transaction,
  signIn: VerifiedSignIn,
  { account, inviteCode, isSkippable }: { account?: Account; inviteCode?: string; isSkippable: boolean },
): Promise<{ removal: Removal; invite: LoadedInvite } | null> {
  const { workspaceId } = signIn.connection;
  const identifiers = compact([getIdentityId(signIn), signIn.assertion.email, account?.user.email]);
  const removal = await findRemoval(dependencies, transaction, workspaceId, { member: account?.member, identifiers });
  if (!removal) return null;
  if (inviteCode === undefined) {
    throw new DomainError('sso-invite-required', 'inviteCode is missing', { isSkippable: Number(isSkippable) });
  }
  const invite = await loadInvite(dependencies, inviteCode, workspaceId);
  assertInviteUsable(dependencies, invite, removal);
  return { removal, invite };
}

/**
 * Throws unless the person may link a new identity to `account`. Returns the ids of the identities that it replaces,
 * since someone else may have claimed an unverified address before its owner.
 */
async function authorizeLink(
  dependencies: Dependencies,
  transaction: Transaction,
  signIn: VerifiedSignIn,
  account: Account,
  provenAccountId: string | undefined,
): Promise<string[]> {
  if (isIdentifiedByEmail(account, signIn)) return [];
  const { id: userId, email } = account.user;
  if (provenAccountId !== userId) {
    const values = { userId, email, isSkippable: Number(account.member === undefined) };
    throw new DomainError('sso-password-required', `The asserted email does not identify userId ${userId}`, values);
  }
  const identities = await transaction.get(getIdentitiesQuery(dependencies, userId));
  return identities.docs
    .filter((identity) => identity.data().workspaceId === signIn.connection.workspaceId)
    .map(({ id }) => id);
}

/** Finds the person's account. It links, creates or readmits the account where that is needed. */
export async function resolveSsoAccount(
  dependencies: Dependencies,
  transaction: Transaction,
  signIn: VerifiedSignIn,
  options: ResolutionOptions,
): Promise<ConfirmedAccount> {
  const { expectedAccountId, provenAccountId, inviteCode, skipsWorkspace } = options;
  const { workspaceId } = signIn.connection;
  const linkedAccount = await findLinkedAccount(dependencies, transaction, signIn);
  const account = linkedAccount ?? (await findLinkableAccount(dependencies, transaction, signIn, options));
  if (expectedAccountId !== undefined && account?.user.id !== expectedAccountId) {
    throw new DomainError('sso-account-mismatch');
  }

  const isSkippable = account?.user.primarySsoWorkspaceId === workspaceId;
  const isJoining = account?.member?.status !== 'active' && !(isSkippable && skipsWorkspace);
  const readmission = isJoining
    ? await verifyAdmission(dependencies, transaction, signIn, { account, inviteCode, isSkippable })
    : null;
  const replacedIdentityIds =
    account && !linkedAccount ? await authorizeLink(dependencies, transaction, signIn, account, provenAccountId) : [];

  const { removal = null, invite = null } = readmission ?? {};
  const candidate = account?.user ?? {
    email: requireDomainEmail(signIn),
    emailVerified: signIn.assertion.isEmailVerified,
  };
  const admission =
    isJoining &&
    (await loadAdmission(dependencies, transaction, workspaceId, { applicant: candidate, invite, removal }));

  const user =
    account?.user ??
    insertUser(dependencies, transaction, {
      ...candidate,
      displayName: signIn.assertion.displayName ?? undefined,
      primarySsoWorkspaceId: workspaceId,
    });
  if (admission) addMember(dependencies, transaction, user, admission);
  deleteRemovalRecords(transaction, removal);
  for (const id of replacedIdentityIds) {
    transaction.delete(getCollection(dependencies.firestore, IDENTITIES_PATH).doc(id));
    transaction.delete(getSsoConfirmations(dependencies, { workspaceId, userId: user.id }).doc(id));
  }
  return confirmIdentity(dependencies, transaction, signIn, user.id);
}
