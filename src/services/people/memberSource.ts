// ─── memberSource ────────────────────────────────────────────────────────────
// The direct reads of other people's member documents: by id, by name and by role.

import { omit } from 'es-toolkit';
import type { Query, QueryConstraint } from 'firebase/firestore';
import type { Stored } from '@domain/common/documents';
import { getSortName } from '@domain/search/nameIndex';
import { getMembersPath, type Member } from '@domain/workspaces/workspace';
import type { FirebaseClient } from '@/config/firebaseClient';
import { documentId, getDocsFromServer, limit, orderBy, query, startAfter, where } from '@/config/firebaseSdk';
import {
  getCollection,
  subscribeToQuery,
  subscribeWithSdk,
  type Observer,
  type Unsubscribe,
} from '../common/collections';
import { runRequest } from '../common/requests';

/** Firestore's limit on the values of an `in` filter. */
export const MAX_IN_FILTER_SIZE = 30;

export interface MemberPageRequest {
  /** A key of domain/search/nameIndex.ts. */
  nameKey: string;
  statuses: readonly Member['status'][];
  pageSize: number;
  /** The last member of the previous page. */
  after: Member | null;
}

export const DIRECTORY_CACHE_NAME = 'knownMembers';

/** `userIds` has at most MAX_IN_FILTER_SIZE elements. */
export interface MemberSource {
  /** Sources that see different people do not share a cache. */
  cacheName: string;
  fetchMembers: (userIds: string[]) => Promise<Member[]>;
  /** Emits those of `userIds` whose `updatedAt` is after `since`. */
  subscribeToChanges: (userIds: string[], since: number, observer: Observer<Member[]>) => Unsubscribe;
  /** Ordered by `getSortName`. */
  searchMembers: (request: MemberPageRequest) => Promise<Member[]>;
  fetchAdmins: (maxCount: number) => Promise<Member[]>;
}

function removeNameIndexes(members: Member[]): Member[] {
  return members.map((member) => omit(member, ['nameKeys', 'sortName']));
}

export function createFirestoreMemberSource(firebase: FirebaseClient, workspaceId: string): MemberSource {
  const buildQuery = (constraints: QueryConstraint[]): Query<Member, Stored<Member>> =>
    query(getCollection(firebase, getMembersPath(workspaceId)), ...constraints);
  const fetchMatches = async (listConstraints: () => QueryConstraint[]): Promise<Member[]> => {
    const { docs } = await runRequest(() => getDocsFromServer(buildQuery(listConstraints())));
    return removeNameIndexes(docs.map((document) => document.data()));
  };
  const listChangeFilters = (userIds: string[], since: number): QueryConstraint[] => [
    where('userId', 'in', userIds),
    where('updatedAt', '>=', new Date(since)),
  ];
  return {
    cacheName: DIRECTORY_CACHE_NAME,
    fetchMembers: (userIds) => fetchMatches(() => listChangeFilters(userIds, 0)),
    subscribeToChanges: (userIds, since, { onData, onError }) =>
      subscribeWithSdk(
        () =>
          subscribeToQuery(buildQuery(listChangeFilters(userIds, since)), {
            onData: (changedMembers) => onData(removeNameIndexes(changedMembers)),
            onError,
          }),
        onError,
      ),
    searchMembers: ({ nameKey, statuses, pageSize, after }) =>
      fetchMatches(() => [
        where('nameKeys', 'array-contains', nameKey),
        where('status', 'in', statuses),
        orderBy('sortName'),
        orderBy(documentId()),
        ...(after ? [startAfter(getSortName(after.displayName), after.id)] : []),
        limit(pageSize),
      ]),
    fetchAdmins: (maxCount) => fetchMatches(() => [where('role', '==', 'admin'), limit(maxCount)]),
  };
}
