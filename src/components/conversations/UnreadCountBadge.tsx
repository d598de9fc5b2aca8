// ─── UnreadCountBadge ────────────────────────────────────────────────────────
// The unread count of a conversation or thread, or a dot while the count is unknown.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '../ui/CountBadge';

export function UnreadCountBadge({
  count,
  color,
}: {
  count: number | null;
  color?: 'accent' | 'danger';
}): ReactElement {
  const { t } = useTranslation();
  return (
    <CountBadge
      color={color}
      count={count}
      label={count ? t('common.unreadCount', { count }) : t('conversations.unread')}
    />
  );
}
