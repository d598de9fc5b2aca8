// ─── useUnreadNotifications ──────────────────────────────────────────────────
// The user's unread notifications in the active workspace, from which all badges derive.

import type { UserNotification } from '@domain/notifications/notification';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { createUnreadNotificationsSource } from '@/services/notifications/notificationStore';
import { useLiveQuery } from '../common/useLiveQuery';

const NO_NOTIFICATIONS: UserNotification[] = [];

export function useUnreadNotifications(): UserNotification[] {
  return useLiveQuery(createUnreadNotificationsSource(useMemberDirectory().currentMember)).data ?? NO_NOTIFICATIONS;
}
