// ─── removals ────────────────────────────────────────────────────────────────
// Enforces a removal after the removed person has deleted their account. The record holds keyed hashes of their email
// and SSO identities, which are not reversible and differ between workspaces.

import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { CollectionPath } from '@domain/common/documents';
import { WORKSPACES_PATH, type Member } from '@domain/workspaces/workspace';
import { getCollection } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { computeKeyedHash } from '../common/secretEncryption';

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

function hashIdentifiers(dependencies: Dependencies, workspaceId: string, identifiers: string[]): string[] {
  return identifiers.map((identifier) => computeKeyedHash(dependencies, workspaceId, 'removalRecords', identifier));
}

/** `member` has the status `removed`, and `identityIds` are its SSO identities in that workspace. */
export function insertRemovalRecord(
  dependencies: Dependencies,
  transaction: Transaction,
  { workspaceId, email, updatedAt }: Member,
  identityIds: string[],
): void {
  const identifierHashes = hashIdentifiers(dependencies, workspaceId, [email, ...identityIds]);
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
  const matches = (await transaction.get(records.where('identifierHashes', 'array-contains-any', hashes))).docs;
  const removalTimes = matches.map((match) => match.data().removedAt);
  if (member?.status === 'removed') removalTimes.push(member.updatedAt);
  if (removalTimes.length === 0) return null;
  return { removedAt: Math.max(...removalTimes), recordReferences: matches.map(({ ref }) => ref) };
}

export function deleteRemovalRecords(transaction: Transaction, removal: Removal | null): void {
  for (const reference of removal?.recordReferences ?? []) transaction.delete(reference);
}
