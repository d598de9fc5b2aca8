// ─── useLocalPushes ──────────────────────────────────────────────────────────
// Derives pushes from the live data where no gateway can reach the device, by the server's preference rules.

import { useEffect, useState } from 'react';
import { isNotificationEnabled, isPushSuspended } from '@domain/notifications/preferences';
import { formatMessagePush, formatReminderPush, type PushMessage } from '@domain/notifications/push';
import { useServices } from '@/context/ServicesContext';
import { useConversationList, useMemberDirectory, useMemberStore } from '@/context/WorkspaceContext';
import { ActivityDetector, type Activity } from '@/services/notifications/activityDetector';
import { createUnreadNotificationsSource } from '@/services/notifications/notificationStore';
import { joinTexts } from '@/utils/bidiText';
import { createNameLookup, formatMemberName, type MembersById } from '@/utils/formatNames';
import { formatNotification } from '@/utils/formatNotification';
import { useLiveQuery } from '../common/useLiveQuery';
import { useReferencedConversations } from '../conversations/useConversation';
import { hasBlock, useMemberBlocks } from '../moderation/useMemberBlocks';
import { useNotificationPreferences } from './useNotificationPreferences';

function formatActivity(activity: Activity, membersById: MembersById): Omit<PushMessage, 'id' | 'target'> {
  if (activity.conversation) {
    const { conversation, preview } = activity;
    const authorName = formatMemberName(membersById.get(preview.authorId));
    const push = formatMessagePush(conversation, authorName, preview, createNameLookup(membersById));
    return activity.type === 'reminder' ? formatReminderPush(push) : push;
  }
  const { actorName, summary, body } = formatNotification(activity.notification, undefined, membersById);
  return { title: joinTexts([actorName, summary]), body };
}

export function useLocalPushes(): void {
  const { deliverLocally } = useServices().pushService;
  const { currentMember } = useMemberDirectory();
  const memberStore = useMemberStore();
  const { isSynchronized } = useConversationList();
  const unreadResult = useLiveQuery(createUnreadNotificationsSource(currentMember));
  const { conversations, isLoading } = useReferencedConversations(
    (deliverLocally && unreadResult.data?.flatMap((item) => ('messageCreatedAt' in item ? item.conversationId : []))) ??
      [],
  );
  const notifications = isSynchronized && unreadResult.isSynchronized && !isLoading ? unreadResult.data : undefined;
  const preferences = useNotificationPreferences().data;
  const blocks = useMemberBlocks().data;
  const [detector] = useState(() => new ActivityDetector());

  useEffect(() => {
    if (!deliverLocally || !notifications || !preferences || !blocks) return;
    const isIgnoredAuthor = (authorId: string): boolean =>
      authorId === currentMember.userId || hasBlock(blocks, authorId);
    const isEnabled = (activity: Activity): boolean =>
      (activity.conversation === null || activity.type === 'reminder' || !isIgnoredAuthor(activity.preview.authorId)) &&
      (activity.type !== 'message' ||
        conversations.some(({ id, isJoined }) => id === activity.conversation?.id && isJoined)) &&
      isNotificationEnabled(preferences, activity.type, activity.conversation) &&
      !isPushSuspended(preferences, Date.now());
    for (const activity of detector.detectActivities(conversations, notifications, isEnabled))
      void memberStore
        .formatWithMembers((membersById) => formatActivity(activity, membersById))
        .then((text) => deliverLocally({ ...text, id: activity.id, target: activity.target }));
  }, [blocks, conversations, currentMember.userId, deliverLocally, detector, memberStore, notifications, preferences]);
}
