// ─── accountPurgeSteps ───────────────────────────────────────────────────────
// The steps that purge an account's data. A feature that stores personal data outside `members/{userId}/…` adds a step
// to one of the two lists.

import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import { FieldValue } from 'firebase-admin/firestore';
import { USERS_PATH } from '@domain/auth/user';
import { BLOCKS_COLLECTION_ID } from '@domain/moderation/memberBlock';
import { getReportsPath } from '@domain/moderation/report';
import { getNotificationPreferencesPath } from '@domain/notifications/preferences';
import type { MemberKey } from '@domain/workspaces/workspace';
import { getIdentitiesQuery } from '../auth/identities';
import { LOGIN_CODES_PATH } from '../auth/loginCodes';
import { getTwoStepReference } from '../auth/secondStep';
import { rebuildSessionGrants } from '../auth/sessions';
import { SIGN_IN_CHALLENGES_PATH } from '../auth/signInChallenges';
import { removePurchaserMapping } from '../billing/removePurchaserMapping';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { deleteMemberExports } from '../exports/exportStore';
import { eraseImportedPerson } from '../imports/importedPeople';
import { deleteMemberImports } from '../imports/importStore';
import { PUSH_TOKENS_PATH } from '../notifications/pushTokens';
import { getMemberReference, getUserMembersQuery } from '../access/members';
import { INVITES_PATH } from '../workspaces/inviteStore';
import { updateReportNotifications } from '../notifications/reportNotifications';
import { handleMemberStatusChange } from '../workspaces/memberStatusTrigger';
import { createDeletionStep, deleteQueryPage, type PurgeStep } from './purgeStep';

type MemberPurgeStep = (dependencies: Dependencies, key: MemberKey) => Promise<unknown>;

const deleteMemberSubcollections: MemberPurgeStep = async ({ firestore }, key) => {
  for (const collection of await getMemberReference(firestore, key).listCollections()) {
    await firestore.recursiveDelete(collection);
  }
};

const deleteNotificationPreferences: MemberPurgeStep = ({ firestore }, { workspaceId, userId }) =>
  getCollection(firestore, getNotificationPreferencesPath(workspaceId)).doc(userId).delete();

/** An open report of a message stays, since the message does. */
const deleteReports: MemberPurgeStep = async (dependencies, { workspaceId, userId }) => {
  const { firestore } = dependencies;
  for (const fieldName of ['reporterId', 'reportedUserId']) {
    const { docs } = await getCollection(firestore, getReportsPath(workspaceId)).where(fieldName, '==', userId).get();
    for (const report of docs) {
      const { outcome, messageLocation } = report.data();
      if (outcome === null && messageLocation !== null) continue;
      await report.ref.delete();
      await updateReportNotifications(dependencies, workspaceId, report.id);
    }
  }
};

/** Run for each workspace that the user has ever belonged to. */
const memberPurgeSteps: MemberPurgeStep[] = [
  handleMemberStatusChange,
  deleteMemberSubcollections,
  deleteNotificationPreferences,
  deleteReports,
  deleteMemberExports,
  deleteMemberImports,
  eraseImportedPerson,
];

const purgeMemberships: PurgeStep = async (dependencies, userId) => {
  for (const member of (await getUserMembersQuery(dependencies.firestore, userId).get()).docs) {
    for (const runStep of memberPurgeSteps) await runStep(dependencies, member.data());
  }
};

function deleteFirebaseUser(auth: Auth, uid: string): Promise<void> {
  return auth.deleteUser(uid).catch((error: unknown) => {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  });
}

/** Ends every session of a deleted account, and frees its email for a new one. */
export const revokeAccountAccess: PurgeStep = async (dependencies, userId) => {
  const { auth } = dependencies;
  await rebuildSessionGrants(dependencies, userId);
  // The first sign-in with a custom token created this user.
  await deleteFirebaseUser(auth, userId);
  return deleteQueryPage(getIdentitiesQuery(dependencies, userId), async ({ provider, subject }) => {
    if (provider === 'password') await deleteFirebaseUser(auth, subject);
  });
};

const deleteTwoStepSecrets: PurgeStep = (dependencies, userId) => getTwoStepReference(dependencies, userId).delete();

const deleteIncomingBlocks: PurgeStep = ({ firestore }, userId) =>
  deleteQueryPage(firestore.collectionGroup(BLOCKS_COLLECTION_ID).where('blockedUserId', '==', userId));

const anonymizeInvites: PurgeStep = async ({ firestore }, userId) => {
  const { docs } = await getCollection(firestore, INVITES_PATH).where('inviterId', '==', userId).get();
  await Promise.all(docs.map(({ ref }) => ref.update({ inviterId: FieldValue.delete() })));
};

const deleteProfile: PurgeStep = async ({ firestore, objectStore }, userId) => {
  const reference = getCollection(firestore, USERS_PATH).doc(userId);
  const photoKey = (await reference.get()).data()?.avatarUrl;
  if (photoKey) await objectStore.deleteObject(photoKey);
  await reference.delete();
};

export const accountPurgeSteps: PurgeStep[] = [
  revokeAccountAccess,
  createDeletionStep(PUSH_TOKENS_PATH, 'userId'),
  createDeletionStep(LOGIN_CODES_PATH, 'issuerUserId'),
  createDeletionStep(SIGN_IN_CHALLENGES_PATH, 'userId'),
  deleteTwoStepSecrets,
  removePurchaserMapping,
  deleteIncomingBlocks,
  anonymizeInvites,
  purgeMemberships,
  deleteProfile,
];
