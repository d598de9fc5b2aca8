// ─── ssoConfirmationStore ────────────────────────────────────────────────────
// An identity provider's latest confirmation of a member. The sessions that refer to one lose it when it expires.

import type { CollectionReference } from 'firebase-admin/firestore';
import type { Stored } from '@domain/common/documents';
import { getMembersPath, type MemberKey } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';

export interface SsoConfirmation extends MemberKey {
  /** The id of the confirmed identity. */
  id: string;
  /** Null if the provider issued none. */
  refreshToken: {
    encryptedValue: string;
    /** Identifies the provider and client that issued the token. It is sent to no other. */
    clientKey: string;
  } | null;
  nextCheckAt: number;
  expiresAt: number;
}

export const SSO_CONFIRMATIONS_COLLECTION_ID = 'ssoConfirmations';

export function getSsoConfirmations(
  { firestore }: Pick<Dependencies, 'firestore'>,
  { workspaceId, userId }: MemberKey,
): CollectionReference<SsoConfirmation, Stored<SsoConfirmation>> {
  return getCollection(firestore, `${getMembersPath(workspaceId)}/${userId}/${SSO_CONFIRMATIONS_COLLECTION_ID}`);
}
