// ─── guestSources ────────────────────────────────────────────────────────────
// A guest's member directory. It comes from functions, so it is polled instead of listened to.

import { uniq } from 'es-toolkit';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import { getConversationsPath } from '@domain/conversations/conversation';
import type { Presence } from '@domain/people/presence';
import type { Member } from '@domain/workspaces/workspace';
import type { FirebaseClient } from '@/config/firebaseClient';
import { query, where } from '@/config/firebaseSdk';
import { getCollection, subscribeToQuery, type Observer, type Unsubscribe } from '../common/collections';
import type { LiveSource } from '../common/liveQueries';
import { callFunction } from '../common/requests';
import type { MemberSource } from './memberSource';

const PRESENCE_INTERVAL_MS = MINUTE_MS;
const PROFILE_INTERVAL_MS = 2 * MINUTE_MS;
/** MemberStore reopens a subscription for each person whom a screen adds. */
const FIRST_PROFILE_DELAY_MS = 5 * SECOND_MS;

function startPolling<Data>(
  fetchData: () => Promise<Data>,
  { onData, onError }: Observer<Data>,
  intervalMs: number,
  firstDelayMs = 0,
): Unsubscribe {
  let isStopped = false;
  const pollOnce = (): void => {
    timer = setTimeout(pollOnce, intervalMs);
    fetchData().then(
      (data) => isStopped || onData(data),
      (error: Error) => isStopped || onError(error),
    );
  };
  let timer = setTimeout(pollOnce, firstDelayMs);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

export function createGuestMemberSource(firebase: FirebaseClient, workspaceId: string): MemberSource {
  const fetchMembers = (userIds: string[]): Promise<Member[]> =>
    callFunction(firebase, 'getVisibleMembers', { workspaceId, userIds });
  return {
    cacheName: 'visibleMembers',
    fetchMembers,
    subscribeToChanges: (userIds, _since, observer) =>
      startPolling(() => fetchMembers(userIds), observer, PROFILE_INTERVAL_MS, FIRST_PROFILE_DELAY_MS),
    searchMembers: ({ nameKey, pageSize, after }) =>
      callFunction(firebase, 'searchVisibleMembers', { workspaceId, nameKey, pageSize, afterId: after?.id ?? null }),
    fetchAdmins: () => Promise.resolve([]),
  };
}

/** The sorted ids of all members of the user's conversations, including the user. */
export function createVisibleIdsSource(workspaceId: string, userId: string): LiveSource<string[]> {
  return {
    key: [workspaceId, 'visibleIds'],
    isPersistent: false,
    subscribe: (firebase, { onData, onError }) =>
      subscribeToQuery(
        query(getCollection(firebase, getConversationsPath(workspaceId)), where('memberIds', 'array-contains', userId)),
        {
          onData: (conversations) =>
            onData(uniq([userId, ...conversations.flatMap(({ memberIds }) => memberIds)]).sort()),
          onError,
        },
      ),
  };
}

export function createVisiblePresenceSource(workspaceId: string): LiveSource<Presence[]> {
  return {
    key: [workspaceId, 'visiblePresence'],
    isPersistent: false,
    subscribe: (firebase, observer) =>
      startPolling(
        () => callFunction(firebase, 'listVisiblePresence', { workspaceId }),
        observer,
        PRESENCE_INTERVAL_MS,
      ),
  };
}
