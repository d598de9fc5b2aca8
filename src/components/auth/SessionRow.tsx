// ─── SessionRow ──────────────────────────────────────────────────────────────
// One signed-in device: its name, how and when it signed in, and a sign-out button.

import type { ReactElement } from 'react';
import type { SessionGrant } from '@domain/auth/sessionGrants';
import { useTranslation } from '@/context/TranslationContext';
import { formatDateTime } from '@/utils/formatDate';
import { formatDevice } from '@/utils/formatDevice';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

interface SessionRowProps {
  session: SessionGrant;
  isRevoking?: boolean;
  /** Without it the row has no button. */
  onRevoke?: () => void;
}

export function SessionRow({ session, isRevoking, onRevoke }: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const device = formatDevice(session.device);
  return (
    <ListRow
      icon={session.device.platform === 'web' ? 'desktop-outline' : 'phone-portrait-outline'}
      title={device}
      description={t(`security.devices.methods.${session.method}`, { time: formatDateTime(session.createdAt) })}
      trailing={
        onRevoke && (
          <Button
            isCompact
            variant="secondary"
            label={t('settings.signOut')}
            accessibleLabel={t('security.devices.signOutDevice', { device })}
            isLoading={isRevoking}
            onPress={onRevoke}
          />
        )
      }
    />
  );
}
