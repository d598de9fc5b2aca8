// ─── useLocalPushes ──────────────────────────────────────────────────────────
// Derives pushes from the live data where no gateway can reach the device, by the server's preference rules.

import { useEffect, useState } from 'react';
import type { Conversation } from '@domain/conversations/conversation';
import { isNotificationEnabled, isPushSuspended } from '@domain/notifications/preferences';
import { formatMessagePush, formatReminderPush, type PushMessage } from '@domain/notifications/push';
import { useServices } from '@/context/ServicesContext';
import { useConversationList, useMemberDirectory } from '@/context/WorkspaceContext';
import { ActivityDetector, type Activity } from '@/services/notifications/activityDetector';
import { createUnreadNotificationsSource } from '@/services/notifications/notificationStore';
import { joinTexts } from '@/utils/bidiText';
import { createNameLookup, formatMemberName, type MembersById } from '@/utils/formatNames';
import { formatNotification } from '@/utils/formatNotification';
import { useLiveQuery } from '../common/useLiveQuery';
import { hasBlock, useMemberBlocks } from '../moderation/useMemberBlocks';
import { useNotificationPreferences } from './useNotificationPreferences';

function formatActivity(
  activity: Activity,
  conversations: Conversation[],
  membersById: MembersById,
): Omit<PushMessage, 'id' | 'target'> {
  if (activity.conversation) {
    const { conversation, preview } = activity;
    const authorName = formatMemberName(membersById.get(preview.authorId));
    const push = formatMessagePush(conversation, authorName, preview, createNameLookup(membersById));
    return activity.type === 'reminder' ? formatReminderPush(push) : push;
  }
  const { actorName, summary, body } = formatNotification(activity.notification, conversations, membersById);
  return { title: joinTexts([actorName, summary]), body };
}

export function useLocalPushes(): void {
  const { deliverLocally } = useServices().pushService;
  const { currentMember, membersById } = useMemberDirectory();
  const { conversations, isSynchronized } = useConversationList();
  const unreadResult = useLiveQuery(createUnreadNotificationsSource(currentMember));
  const notifications = isSynchronized && unreadResult.isSynchronized ? unreadResult.data : undefined;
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
      deliverLocally({
        ...formatActivity(activity, conversations, membersById),
        id: activity.id,
        target: activity.target,
      });
  }, [blocks, conversations, currentMember.userId, deliverLocally, detector, membersById, notifications, preferences]);
}
