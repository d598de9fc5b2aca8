// ─── signInMigrations ────────────────────────────────────────────────────────
// Migrates SSO connections, the accounts that SSO created, and sessions from format 1 to format 2. No session ends.

import { compact, mapValues, uniq } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { USERS_PATH } from '@domain/auth/user';
import { DAY_MS } from '@domain/common/durations';
import { SSO_CONFIRMATION_LIFETIME_DAYS } from '@domain/sso/ssoConnection';
import { getIdentitiesQuery } from '../auth/identities';
import { getSsoConfirmations } from '../auth/ssoConfirmationStore';
import { getCollection } from '../common/collections';
import { migrateDocuments, type Migration } from './migration';

interface Format1Session {
  /** Null for a password session. */
  ssoWorkspaceId: string | null;
}

interface Format1Grants {
  sessions: Record<string, Format1Session>;
  signedOutSessionIds?: string[];
}

/** Format 1 did not record a session's identity, so no later sign-in on another device renews this confirmation. */
const CONFIRMATION_ID = 'format1';

/** Sign-ins in progress last minutes. Without its document, each fails as expired and can be repeated. */
const PENDING_SIGN_IN_COLLECTION_IDS = ['loginCodes', 'signInChallenges', 'ssoAttempts', 'ssoCodes'];

const addMetadataFiles = migrateDocuments<{ draft: object; active: object | null }>(
  'ssoConnections',
  ({ draft, active }) => ({
    draft: { metadataFile: null, ...draft },
    active: active && { metadataFile: null, ...active },
  }),
);

/** An account without a password identity was created by the provider of its SSO identity. */
const addPrimarySsoWorkspaceIds = migrateDocuments<{ userId: string; workspaceId?: string }>(
  'identities',
  async ({ userId, workspaceId }, { dependencies, transaction }) => {
    if (workspaceId === undefined) return null;
    const userReference = getCollection(dependencies.firestore, USERS_PATH).doc(userId);
    const user = (await transaction.get(userReference)).data();
    if (user?.deletedAt !== null || user.primarySsoWorkspaceId !== undefined) return null;
    const passwordIdentities = await transaction.get(
      getIdentitiesQuery(dependencies, userId).where('provider', '==', 'password'),
    );
    if (!passwordIdentities.empty) return null;
    return (writer: Transaction) => void writer.update(userReference, { primarySsoWorkspaceId: workspaceId });
  },
);

function convertSession({ ssoWorkspaceId, ...session }: Format1Session, primarySsoWorkspaceId?: string): object {
  return {
    ...session,
    hasPasswordProof: ssoWorkspaceId === null,
    ssoConfirmationIds: ssoWorkspaceId === null ? {} : { [ssoWorkspaceId]: CONFIRMATION_ID },
    hasAccountAccess: ssoWorkspaceId === null || ssoWorkspaceId === primarySsoWorkspaceId,
  };
}

const convertSessionGrants = migrateDocuments<Format1Grants>(
  'sessionGrants',
  async (grants, { dependencies, reference, transaction }) => {
    if ('endedSessions' in grants) return null;
    const { sessions, signedOutSessionIds = [] } = grants;
    const userId = reference.id;
    const user = (await transaction.get(getCollection(dependencies.firestore, USERS_PATH).doc(userId))).data();
    const expiresAt = dependencies.clock.getTime() + SSO_CONFIRMATION_LIFETIME_DAYS * DAY_MS;
    return (writer: Transaction) => {
      writer.update(reference, {
        sessions: mapValues(sessions, (session) => convertSession(session, user?.primarySsoWorkspaceId)),
        endedSessions: signedOutSessionIds.map((sessionId) => ({ sessionId, reason: 'signedOutRemotely' })),
        signedOutSessionIds: FieldValue.delete(),
      });
      for (const workspaceId of uniq(compact(Object.values(sessions).map(({ ssoWorkspaceId }) => ssoWorkspaceId)))) {
        const confirmation = {
          id: CONFIRMATION_ID,
          workspaceId,
          userId,
          refreshToken: null,
          nextCheckAt: expiresAt,
          expiresAt,
        };
        writer.set(getSsoConfirmations(dependencies, confirmation).doc(CONFIRMATION_ID), confirmation);
      }
    };
  },
);

export const signInMigrations: Migration[] = [
  addMetadataFiles,
  addPrimarySsoWorkspaceIds,
  convertSessionGrants,
  ...PENDING_SIGN_IN_COLLECTION_IDS.map((collectionId) =>
    migrateDocuments(
      collectionId,
      (_data, { reference }) =>
        (writer: Transaction) =>
          void writer.delete(reference),
    ),
  ),
];
