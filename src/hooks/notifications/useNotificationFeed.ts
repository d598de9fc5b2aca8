// ─── useNotificationFeed ─────────────────────────────────────────────────────
// The user's notifications, grouped by thread and newest first, in pages that all stay live, and their read state.

import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { DomainError } from '@domain/common/errors';
import {
  groupNotifications,
  type NotificationFilter,
  type NotificationGroup,
} from '@domain/notifications/notificationGroups';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import {
  buildNotificationReadOperation,
  createNotificationPageSource,
  fetchMarkAllReadOperations,
  NOTIFICATION_PAGE_SIZE,
  type PageCursor,
} from '@/services/notifications/notificationStore';
import { useAction } from '../common/useAction';
import { useLiveQueries, useLiveQuery } from '../common/useLiveQuery';
import { useSubmitOperation } from '../outbox/useSubmitOperation';

/** A shorter list may not scroll, and so would never request its next page. */
const MIN_GROUP_COUNT = 12;

interface NotificationFeed {
  groups: NotificationGroup[];
  /** Whether the last requested page has not arrived. */
  isPending: boolean;
  error: DomainError | undefined;
  loadNextPage: () => void;
}

/** The component must be remounted when `filter` changes. */
export function useNotificationFeed(filter: NotificationFilter): NotificationFeed {
  const { liveQueries, userId } = useSession();
  const workspaceId = useWorkspace().id;
  const [endCursors, setEndCursors] = useState<PageCursor[]>([]);
  const pages = useLiveQueries(
    [undefined, ...endCursors].map((startCursor, index) =>
      createNotificationPageSource({ workspaceId, userId }, filter, startCursor, endCursors[index]),
    ),
  );
  const { data: lastPage, error } = pages.at(-1) ?? {};

  const loadNextPage = (): void => {
    const endCursor = lastPage?.[NOTIFICATION_PAGE_SIZE - 1];
    if (!endCursor) return;
    // A full page gets a fixed end, or a new notification would move its last entry outside every page.
    const { key } = createNotificationPageSource({ workspaceId, userId }, filter, endCursors.at(-1), endCursor);
    liveQueries.results.setResult(key, { data: lastPage });
    setEndCursors([...endCursors, endCursor]);
  };
  const groups = groupNotifications(pages.flatMap(({ data }) => data ?? []));
  useEffect(() => {
    if (groups.length < MIN_GROUP_COUNT) loadNextPage();
  });
  return {
    groups,
    isPending: lastPage === undefined,
    error,
    loadNextPage,
  };
}

export function useMarkGroupRead(): (group: NotificationGroup) => void {
  const { outbox } = useSession();
  const workspaceId = useWorkspace().id;
  return (group) => {
    const unreadNotifications = group.notifications.filter(({ read }) => !read);
    if (unreadNotifications.length > 0)
      outbox.enqueueOperation(buildNotificationReadOperation(workspaceId, unreadNotifications)).catch(showErrorToast);
  };
}

export function useMarkAllNotificationsRead(): UseMutationResult<void, Error, void> {
  const { firebase } = useSession();
  const { currentMember } = useMemberDirectory();
  const submitOperation = useSubmitOperation();
  return useAction(async () => {
    const operations = await fetchMarkAllReadOperations(firebase, currentMember);
    await Promise.all(operations.map((operation) => submitOperation(operation)));
  });
}

/** Keeps the cached first page current, so that deleted text leaves the device without a visit to the tab. */
export function useNotificationPageRefresh(): void {
  useLiveQuery(createNotificationPageSource(useMemberDirectory().currentMember, 'all'));
}
