// ─── pageTitle ───────────────────────────────────────────────────────────────
// The text of the browser's tab: the unread count, the screen's title and the app's name.

import { t } from 'i18next';
import { formatBadgeCount } from '@/components/ui/CountBadge';

/** Held outside React state, because rendering the navigation container again would render every screen. */
let unreadCount = 0;

export function setPageUnreadCount(count: number): void {
  unreadCount = count;
}

export function formatPageTitle({ title }: { title?: unknown } = {}): string {
  const pageTitle = typeof title === 'string' ? t('common.pageTitle', { title }) : t('common.appName');
  return unreadCount === 0 ? pageTitle : `(${formatBadgeCount(unreadCount)}) ${pageTitle}`;
}
