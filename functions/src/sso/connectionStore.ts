// ─── connectionStore ─────────────────────────────────────────────────────────
// A workspace's connection to its identity provider. Edits go to a draft, so an invalid edit cannot block members'
// sign-in.

import type { CollectionReference, Query } from 'firebase-admin/firestore';
import type { CollectionPath, Stored } from '@domain/common/documents';
import type { SsoConnectionInput } from '@domain/sso/ssoConnection';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';

export interface SsoConnection extends Omit<SsoConnectionInput, 'clientSecret'> {
  workspaceId: string;
  /** Changes with every save, which invalidates the test sign-in and the sign-ins in progress. */
  revision: string;
  /** Null for SAML. */
  encryptedClientSecret: string | null;
}

export interface SsoConnectionRecord {
  /** The workspace id. */
  id: string;
  /** The connection that members sign in with. Null while SSO is off. */
  active: SsoConnection | null;
  draft: SsoConnection;
  verifiedDomain: string | null;
  /** The session that passed a test sign-in with `draft`. */
  testedSessionId: string | null;
}

export const SSO_CONNECTIONS_PATH: CollectionPath<SsoConnectionRecord> = 'ssoConnections';

export function getConnectionRecords({
  firestore,
}: Pick<Dependencies, 'firestore'>): CollectionReference<SsoConnectionRecord, Stored<SsoConnectionRecord>> {
  return getCollection(firestore, SSO_CONNECTIONS_PATH);
}

/** Matches at most one record. */
export function queryActiveDomain(
  dependencies: Dependencies,
  domain: string,
): Query<SsoConnectionRecord, Stored<SsoConnectionRecord>> {
  return getConnectionRecords(dependencies).where('active.domain', '==', domain);
}

/** Each workspace has its own, so one provider cannot obtain another's response (the mix-up attack of RFC 9700). */
export function getCallbackUrl({ getSsoSettings }: Dependencies, workspaceId: string): string {
  return `${getSsoSettings().SSO_CALLBACK_URL.replace(/\/$/, '')}/${workspaceId}`;
}
