// ─── UnreadCountBadge ────────────────────────────────────────────────────────
// The unread count of a conversation or thread, or a dot while the count is unknown.

import { t } from 'i18next';
import type { ReactElement } from 'react';
import { CountBadge } from '../ui/CountBadge';

export function formatUnreadCount(count: number | null): string {
  return count ? t('common.unreadCount', { count }) : t('conversations.unread');
}

export function UnreadCountBadge({
  count,
  color,
}: {
  count: number | null;
  color?: 'accent' | 'danger';
}): ReactElement {
  return <CountBadge color={color} count={count} label={formatUnreadCount(count)} />;
}
