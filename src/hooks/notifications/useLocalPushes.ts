// ─── useLocalPushes ──────────────────────────────────────────────────────────
// Derives pushes from the live data where no gateway can reach the device, by the server's preference rules.

import { useEffect, useState } from 'react';
import { isNotificationEnabled, isPushSuspended } from '@domain/notifications/preferences';
import { formatMessagePush } from '@domain/notifications/push';
import { useServices } from '@/context/ServicesContext';
import { useConversationList, useMemberDirectory } from '@/context/WorkspaceContext';
import { ActivityDetector, type Activity } from '@/services/notifications/activityDetector';
import { createUnreadNotificationsSource } from '@/services/notifications/notificationStore';
import { formatMemberName } from '@/utils/formatNames';
import { useLiveQuery } from '../common/useLiveQuery';
import { useNotificationPreferences } from './useNotificationPreferences';

export function useLocalPushes(): void {
  const { deliverLocally } = useServices().pushService;
  const { currentMember, membersById } = useMemberDirectory();
  const { conversations, isSynchronized } = useConversationList();
  const unreadResult = useLiveQuery(createUnreadNotificationsSource(currentMember));
  const notifications = isSynchronized && unreadResult.isSynchronized ? unreadResult.data : undefined;
  const preferences = useNotificationPreferences().data;
  const [detector] = useState(() => new ActivityDetector());

  useEffect(() => {
    if (!deliverLocally || !notifications || !preferences) return;
    const isEnabled = ({ type, conversation, preview }: Activity): boolean =>
      preview.authorId !== currentMember.userId &&
      (type !== 'message' || conversations.some(({ id, isJoined }) => id === conversation.id && isJoined)) &&
      isNotificationEnabled(preferences, type, conversation) &&
      !isPushSuspended(preferences, Date.now());
    for (const { id, conversation, preview, target } of detector.detectActivities(
      conversations,
      notifications,
      isEnabled,
    )) {
      const authorName = formatMemberName(membersById.get(preview.authorId));
      deliverLocally({ ...formatMessagePush(conversation, authorName, preview), id, target });
    }
  }, [conversations, currentMember.userId, deliverLocally, detector, membersById, notifications, preferences]);
}
