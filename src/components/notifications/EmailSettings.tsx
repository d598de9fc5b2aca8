// ─── EmailSettings ──────────────────────────────────────────────────────────
// The switch for emails about unread notifications, and what keeps them from being sent.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EMAIL_DELAY_MINUTES } from '@domain/notifications/preferences';
import { useCurrentUser, useEmailVerificationRefresh } from '@/hooks/auth/useCurrentUser';
import { useIsMailConfigured, useSavePreferences } from '@/hooks/notifications/useNotificationPreferences';
import { NoticeBanner } from '../ui/NoticeBanner';
import { SwitchRow } from '../ui/SwitchRow';

export function EmailSettings({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const savePreferences = useSavePreferences();
  const user = useCurrentUser();
  useEmailVerificationRefresh(user);
  if (useIsMailConfigured() === false)
    return <NoticeBanner icon="mail-outline" text={t('notifications.email.unconfigured')} />;
  return (
    <>
      <SwitchRow
        icon="mail-outline"
        title={t('notifications.email.title')}
        description={t('notifications.email.description', { count: EMAIL_DELAY_MINUTES })}
        value={isEnabled}
        onChange={(isEmailEnabled) => savePreferences({ isEmailEnabled })}
      />
      {isEnabled && user?.emailVerified === false && (
        <NoticeBanner icon="alert-circle-outline" text={t('notifications.email.unverified', { email: user.email })} />
      )}
    </>
  );
}
