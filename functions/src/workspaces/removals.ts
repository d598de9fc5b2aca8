// ─── removals ────────────────────────────────────────────────────────────────
// Keeps a removal in force after the removed person has deleted their account. The record holds keyed hashes of
// their email and SSO identities, which name nobody and differ between workspaces.

import { createHmac, hkdfSync } from 'node:crypto';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { CollectionPath } from '@domain/common/documents';
import { DomainError } from '@domain/common/errors';
import { WORKSPACES_PATH, type Member } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';

const HASH_KEY_LENGTH = 32;

interface RemovalRecord {
  id: string;
  identifierHashes: string[];
  removedAt: number;
}

export interface Removal {
  removedAt: number;
  /** Deleted when the person is readmitted. */
  recordReferences: DocumentReference<unknown>[];
}

function getRemovalRecordsPath(workspaceId: string): CollectionPath<RemovalRecord> {
  return `${WORKSPACES_PATH}/${workspaceId}/removalRecords`;
}

/** Empty in a deployment without an encryption key, which has no SSO and so admits nobody without an invite. */
function hashIdentifiers({ getEncryptionKey }: Dependencies, workspaceId: string, identifiers: string[]): string[] {
  try {
    const key = Buffer.from(hkdfSync('sha256', getEncryptionKey(), workspaceId, 'removalRecords', HASH_KEY_LENGTH));
    return identifiers.map((identifier) => createHmac('sha256', key).update(identifier).digest('hex'));
  } catch (error) {
    if (error instanceof DomainError && error.code === 'not-configured') return [];
    throw error;
  }
}

/** `member` has the status `removed`, and `identityIds` are its SSO identities in that workspace. */
export function insertRemovalRecord(
  dependencies: Dependencies,
  transaction: Transaction,
  { workspaceId, email, updatedAt }: Member,
  identityIds: string[],
): void {
  const identifierHashes = hashIdentifiers(dependencies, workspaceId, [email, ...identityIds]);
  if (identifierHashes.length === 0) return;
  const reference = getCollection(dependencies.firestore, getRemovalRecordsPath(workspaceId)).doc();
  transaction.create(reference, { id: reference.id, identifierHashes, removedAt: updatedAt });
}

/** The latest removal of `member`, or of a deleted account with one of `identifiers` (an email or an identity id). */
export async function findRemoval(
  dependencies: Dependencies,
  transaction: Transaction,
  workspaceId: string,
  { member, identifiers }: { member: Member | undefined; identifiers: string[] },
): Promise<Removal | null> {
  const hashes = hashIdentifiers(dependencies, workspaceId, identifiers);
  const records = getCollection(dependencies.firestore, getRemovalRecordsPath(workspaceId));
  const matches =
    hashes.length === 0
      ? []
      : (await transaction.get(records.where('identifierHashes', 'array-contains-any', hashes))).docs;
  const removalTimes = matches.map((match) => match.data().removedAt);
  if (member?.status === 'removed') removalTimes.push(member.updatedAt);
  if (removalTimes.length === 0) return null;
  return { removedAt: Math.max(...removalTimes), recordReferences: matches.map(({ ref }) => ref) };
}

export function deleteRemovalRecords(transaction: Transaction, removal: Removal | null): void {
  for (const reference of removal?.recordReferences ?? []) transaction.delete(reference);
}
