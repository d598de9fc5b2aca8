// ─── notificationIcons ───────────────────────────────────────────────────────
// The icon of each notification type. Its keys are also the rows of the preferences screen.

import type { PreferenceType } from '@domain/notifications/preferences';
import type { IconName } from '@/types/icons';

export const NOTIFICATION_TYPE_ICONS: Record<PreferenceType, IconName> = {
  mention: 'at',
  reply: 'arrow-undo-outline',
  keyword: 'pricetag-outline',
  task: 'checkbox-outline',
  missed_call: 'call-outline',
  reminder: 'alarm-outline',
  report: 'flag-outline',
  message: 'chatbubble-outline',
};
