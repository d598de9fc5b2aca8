// ─── importedPeople ──────────────────────────────────────────────────────────
// Maps each Slack user id to a member of a workspace. The records persist after an import, so later imports use the
// same mapping.

import { chunk, compact, uniq } from 'es-toolkit';
import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { USERS_PATH } from '@domain/auth/user';
import type { CollectionPath } from '@domain/common/documents';
import { buildMemberNameIndex } from '@domain/search/nameIndex';
import { getMembersPath, WORKSPACES_PATH, type MemberKey } from '@domain/workspaces/workspace';
import { getMemberReference } from '../access/members';
import { getCollection } from '../common/collections';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import { loadDocumentsById } from '../common/loadDocumentsById';
import type { ArchivePerson } from './archiveCatalog';
import type { StoredSelection } from './importStore';

const MAX_DISJUNCTION_COUNT = 30;
const UNNAMED_PERSON_NAME = 'Slack user';
const UNNAMED_APP_NAME = 'Slack app';

export interface ImportedPerson {
  /** See `getPersonId`. */
  id: string;
  /** The member document that represents the person wherever `authorId` or `accessUserId` is null. */
  placeholderId: string;
  email: string | null;
  /** The member who has the person's messages. It never changes once set. */
  authorId: string | null;
  /** The member who has the person's conversations: by verified email, or by the operator. */
  accessUserId: string | null;
  /** Stored data still names the placeholder where it should name one of those members. */
  isTransferPending: boolean;
  /** The DM that the transfer is moving, and its destination. */
  directMove: { sourceId: string; targetId: string } | null;
}

export function getImportedPeoplePath(workspaceId: string): CollectionPath<ImportedPerson> {
  return `${WORKSPACES_PATH}/${workspaceId}/importedPeople`;
}

type PersonIdentity = Pick<ArchivePerson, 'id' | 'email'>;

/** An admin can edit an archive, so one that gives a Slack id another email describes another person. */
export function getPersonId({ id, email }: PersonIdentity): string {
  return hashText(`${id}/${email ?? ''}`).slice(0, 32);
}

/** The records of `people`, by Slack id. */
export async function loadImportedPeople(
  firestore: Firestore,
  workspaceId: string,
  people: PersonIdentity[],
  transaction?: Transaction,
): Promise<Map<string, ImportedPerson>> {
  const slackIds = new Map(people.map((person) => [getPersonId(person), person.id]));
  const records = await loadDocumentsById(
    firestore,
    getImportedPeoplePath(workspaceId),
    [...slackIds.keys()],
    transaction,
  );
  return new Map([...records].map(([id, record]) => [slackIds.get(id) ?? '', record]));
}

export function getAuthorId({ authorId, placeholderId }: ImportedPerson): string {
  return authorId ?? placeholderId;
}

/** The active member of each of `people` whose account has that verified email, by email. */
export async function findVerifiedMembers(
  firestore: Firestore,
  workspaceId: string,
  people: Pick<ArchivePerson, 'email'>[],
): Promise<Map<string, string>> {
  const emails = uniq(compact(people.map(({ email }) => email)));
  const members = getCollection(firestore, getMembersPath(workspaceId));
  const snapshots = await Promise.all(
    chunk(emails, MAX_DISJUNCTION_COUNT).map((part) => members.where('email', 'in', part).get()),
  );
  const userIds = snapshots.flatMap(({ docs }) =>
    docs.filter((member) => member.data().status === 'active').map(({ id }) => id),
  );
  const users = await loadDocumentsById(firestore, USERS_PATH, userIds);
  return new Map([...users.values()].filter(({ emailVerified }) => emailVerified).map(({ email, id }) => [email, id]));
}

/** Creates the records and placeholders of new people, and adds matches to known ones. */
export async function registerPeople(
  { firestore, clock }: Dependencies,
  workspaceId: string,
  people: ArchivePerson[],
  { matches, grants }: StoredSelection,
): Promise<void> {
  const path = getImportedPeoplePath(workspaceId);
  const authorIdsByPerson = new Map(matches.map(({ personId, userId }) => [personId, userId]));
  const accessIdsByPerson = new Map(grants.map(({ personId, userId }) => [personId, userId]));
  await firestore.runTransaction(async (transaction) => {
    const storedPeople = await loadImportedPeople(firestore, workspaceId, people, transaction);
    const userIdsByEmail = await findVerifiedMembers(firestore, workspaceId, people);
    for (const person of people) {
      const { name, email, isApp } = person;
      const id = getPersonId(person);
      const storedPerson = storedPeople.get(person.id);
      const accessUserId =
        storedPerson?.accessUserId ?? accessIdsByPerson.get(person.id) ?? userIdsByEmail.get(email ?? '') ?? null;
      const authorId = storedPerson?.authorId ?? accessUserId ?? authorIdsByPerson.get(person.id) ?? null;
      if (storedPerson?.accessUserId === accessUserId && storedPerson.authorId === authorId) continue;
      const placeholderId = `slack-${hashText(`${workspaceId}/${id}`).slice(0, 14)}`;
      const record = {
        id,
        placeholderId,
        email,
        directMove: null,
        ...storedPerson,
        authorId,
        accessUserId,
        isTransferPending: !!storedPerson,
      };
      transaction.set(getCollection(firestore, path).doc(id), record);
      if (storedPerson || accessUserId !== null) continue;
      const profile = {
        displayName: name || (isApp ? UNNAMED_APP_NAME : UNNAMED_PERSON_NAME),
        avatarUrl: null,
        email: '',
      };
      transaction.set(getMemberReference(firestore, { workspaceId, userId: placeholderId }), {
        ...profile,
        ...buildMemberNameIndex(profile),
        id: placeholderId,
        userId: placeholderId,
        workspaceId,
        role: 'member',
        status: 'placeholder',
        joinedAt: clock.getTime(),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
  });
}

/** With an account, its imported name and email are erased. */
export async function eraseImportedPerson(
  { firestore }: Dependencies,
  { workspaceId, userId }: MemberKey,
): Promise<void> {
  const { docs } = await getCollection(firestore, getImportedPeoplePath(workspaceId))
    .where('accessUserId', '==', userId)
    .get();
  for (const document of docs) {
    const placeholder = await getMemberReference(firestore, {
      workspaceId,
      userId: document.data().placeholderId,
    }).get();
    const profile = { displayName: '', email: '' };
    if (placeholder.exists)
      await placeholder.ref.update({
        ...profile,
        ...buildMemberNameIndex(profile),
        status: 'deleted',
        updatedAt: FieldValue.serverTimestamp(),
      });
    await document.ref.update({ email: null });
  }
}
