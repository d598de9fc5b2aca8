// ─── useCatchUp ──────────────────────────────────────────────────────────────
// The items of Catch up. Showing a message there moves no read position.

import { noop, sortBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { isWaitingNotification, listWaitingItems, type WaitingItem } from '@domain/catchUp/catchUp';
import { DAY_MS } from '@domain/common/durations';
import { getConversationKey } from '@domain/conversations/conversation';
import type { Decision } from '@domain/decisions/decision';
import type { Message, TimelineKey } from '@domain/messages/message';
import { getMessagePolicy } from '@domain/messages/messageKinds';
import type { UserNotification } from '@domain/notifications/notification';
import type { Task } from '@domain/tasks/task';
import { showErrorToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { buildReadingOperation } from '@/services/conversations/readStates';
import {
  buildDecisionPositionOperation,
  createCatchUpStateSource,
  createUnreadMessagesSource,
} from '@/services/home/catchUpSources';
import { buildNotificationReadOperation } from '@/services/notifications/notificationStore';
import { createTaskListSource, INITIAL_TASK_LIMIT } from '@/services/tasks/taskStore';
import { formatConversationName } from '@/utils/formatNames';
import { useLiveQuery, usePagedLiveQuery, type PagedLiveResult } from '../common/useLiveQuery';
import { useReferencedConversations } from '../conversations/useConversation';
import { useUnmutedUnreadConversations } from '../conversations/useUnreadConversations';
import { useUnreadNotifications } from '../notifications/useUnreadNotifications';
import { useRecordPages, type RecordPages } from '../tasks/useRecordPages';
import { useToday } from '../tasks/useToday';

export const INITIAL_MESSAGE_LIMIT = 4;
const DECISION_PAGE_SIZE = 5;
/** For a member who has not been shown a decision yet. */
const DEFAULT_DECISION_AGE_MS = 7 * DAY_MS;

export interface CatchUpLists {
  waitingItems: WaitingItem<ConversationListItem>[];
  /** In an order that new messages do not change. A DM whose one unread message is in `waitingItems` is omitted. */
  unreadConversations: ConversationListItem[];
  dueTasks: Task[];
}

export function useCatchUp(): CatchUpLists {
  const { currentMember, membersById, blockedUserIds } = useMemberDirectory();
  const { userId } = currentMember;
  const today = useToday();
  const unreadConversations = useUnmutedUnreadConversations();
  const notifications = useUnreadNotifications().filter(isWaitingNotification);
  const { conversations } = useReferencedConversations(notifications.map(({ conversationId }) => conversationId));
  const unreadIds = new Set(unreadConversations.map(({ id }) => id));
  const waitingItems = listWaitingItems(conversations, unreadIds, notifications, [userId, ...blockedUserIds]);
  const tasks = useLiveQuery(createTaskListSource(currentMember, 'mine', INITIAL_TASK_LIMIT)).data ?? [];
  return {
    waitingItems,
    unreadConversations: sortBy(
      unreadConversations.filter(
        ({ id, unreadCount }) => (unreadCount ?? 1) > 1 || !waitingItems.some((item) => item.id === id),
      ),
      [
        ({ type, isFavorite }) => (type === 'dm' ? 0 : isFavorite ? 1 : 2),
        (conversation) => formatConversationName(conversation, membersById, userId),
      ],
    ),
    dueTasks: tasks.filter(({ dueAt }) => dueAt !== null && dueAt <= today),
  };
}

/** Newest first. */
export function useUnreadMessages(conversation: ConversationListItem): PagedLiveResult<Message> {
  const { currentMember, blockedUserIds } = useMemberDirectory();
  return usePagedLiveQuery(
    (messageLimit) =>
      createUnreadMessagesSource(getConversationKey(conversation), conversation.readPosition, messageLimit),
    INITIAL_MESSAGE_LIMIT,
    (message) =>
      getMessagePolicy(message).canBeUnread && ![currentMember.userId, ...blockedUserIds].includes(message.authorId),
  );
}

/** The time after which decisions are new. It keeps its first value, so that they stay while the page is open. */
export function useDecisionStartTime(): number | null {
  const state = useLiveQuery(createCatchUpStateSource(useMemberDirectory().currentMember)).data;
  const today = useToday();
  const [startTime, setStartTime] = useState<number | null>(null);
  if (startTime === null && state !== undefined)
    setStartTime(state?.decisionPosition ?? today - DEFAULT_DECISION_AGE_MS);
  return startTime;
}

/** While `isVisible`, the listed decisions count as seen. */
export function useNewDecisions(startTime: number | null, isVisible: boolean): RecordPages<Decision> {
  const { outbox, userId } = useSession();
  const { workspaceId } = useMemberDirectory().currentMember;
  const pages = useRecordPages(
    'listDecisions',
    startTime === null ? null : { createdAfter: startTime, pageSize: DECISION_PAGE_SIZE },
  );
  const position = pages.data?.[0]?.createdAt;
  useEffect(() => {
    // After a refused write the same decisions are listed again.
    if (isVisible && position !== undefined)
      outbox.enqueueOperation(buildDecisionPositionOperation({ workspaceId, userId }, position)).catch(noop);
  }, [isVisible, outbox, position, userId, workspaceId]);
  return pages;
}

/** The returned function marks `notifications` read, and the timeline up to its position. */
export function useMarkAnswered(): (
  timeline: (TimelineKey & { position: number }) | null,
  notifications: UserNotification[],
) => void {
  const { outbox, userId } = useSession();
  const { workspaceId } = useMemberDirectory().currentMember;
  return (timeline, notifications) =>
    void Promise.all([
      timeline && outbox.enqueueOperation(buildReadingOperation(timeline, userId, timeline.position)),
      notifications.length > 0 && outbox.enqueueOperation(buildNotificationReadOperation(workspaceId, notifications)),
    ]).catch(showErrorToast);
}
