// ─── catchUp ─────────────────────────────────────────────────────────────────
// The messages that await a member's reply, and the member's read position in the decisions.

import { groupBy, maxBy, sortBy } from 'es-toolkit';
import type { CollectionPath } from '../common/documents';
import type { ConversationSummary, MessagePreview } from '../conversations/conversation';
import type { UserNotification } from '../notifications/notification';
import { getMembersPath, type MemberKey } from '../workspaces/workspace';

export const CATCH_UP_STATE_ID = 'catchUp';

export interface CatchUpState {
  id: string;
  /** `createdAt` of the newest decision shown. A plain number, so that the `maximum` transform applies. */
  decisionPosition: number;
}

type MessageNotification = Extract<UserNotification, { preview: MessagePreview }>;

/** The latest message of an unread DM, a mention, or the latest of a thread's unread replies. */
export interface WaitingItem<Conversation> {
  id: string;
  conversation: Conversation;
  parentId: string | null;
  /** Null for a DM, whose summary does not name its last message. */
  messageId: string | null;
  preview: MessagePreview;
  createdAt: number;
  /** The notifications that a reply to the item marks read. */
  notifications: UserNotification[];
}

export function getCatchUpStatePath({ workspaceId, userId }: MemberKey): CollectionPath<CatchUpState> {
  return `${getMembersPath(workspaceId)}/${userId}/settings`;
}

export function isWaitingNotification(notification: UserNotification): notification is MessageNotification {
  return notification.type === 'mention' || notification.type === 'reply';
}

/** Newest first. `conversations` are the readable ones, and `unreadIds` those that are unread and not muted. */
export function listWaitingItems<Conversation extends ConversationSummary>(
  conversations: Conversation[],
  unreadIds: ReadonlySet<string>,
  unreadNotifications: UserNotification[],
  ignoredAuthorIds: readonly string[],
): WaitingItem<Conversation>[] {
  const items = conversations.flatMap((conversation): WaitingItem<Conversation>[] => {
    const { id, type, lastMessage, lastMessageAt } = conversation;
    const getItemId = ({ parentId, targetId }: MessageNotification): string =>
      parentId === null && type === 'dm' ? id : `${id}/${parentId ?? `mention/${targetId}`}`;
    const { [id]: directNotifications = [], ...groups } = groupBy(
      unreadNotifications.filter(isWaitingNotification).filter(({ conversationId }) => conversationId === id),
      getItemId,
    );
    const notifiedItems = Object.entries(groups).flatMap(([itemId, notifications]) => {
      const mentions = notifications.filter((notification) => notification.type === 'mention');
      const latestNotification = maxBy(
        mentions.length > 0 ? mentions : notifications,
        ({ messageCreatedAt }) => messageCreatedAt,
      );
      if (!latestNotification) return [];
      const { parentId, targetId: messageId, preview, messageCreatedAt: createdAt } = latestNotification;
      return { id: itemId, conversation, parentId, messageId, preview, createdAt, notifications };
    });
    if (type !== 'dm' || !unreadIds.has(id) || !lastMessage) return notifiedItems;
    const fields = { preview: lastMessage, createdAt: lastMessageAt ?? 0, notifications: directNotifications };
    return [...notifiedItems, { ...fields, id, conversation, parentId: null, messageId: null }];
  });
  return sortBy(
    items.filter(({ preview }) => !ignoredAuthorIds.includes(preview.authorId)),
    [({ createdAt }) => -createdAt],
  );
}
