// ─── OtherSessionList ────────────────────────────────────────────────────────
// The user's other signed-in devices, newest first, with remote sign-out.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionGrants } from '@domain/auth/sessionGrants';
import { requestConfirmation } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useAction, useRequest } from '@/hooks/common/useAction';
import { formatDevice } from '@/utils/formatDevice';
import { ListRow } from '../ui/ListRow';
import { SessionRow } from './SessionRow';

export function OtherSessionList({ sessions }: Pick<SessionGrants, 'sessions'>): ReactElement {
  const { t } = useTranslation();
  const { sessionId: currentSessionId } = useSession();
  const revokeAccountSessions = useRequest('revokeAccountSessions');
  const entries = Object.entries(sessions)
    .filter(([sessionId]) => sessionId !== currentSessionId)
    .sort(([, left], [, right]) => right.createdAt - left.createdAt);
  const revokeMutation = useAction(async ({ title, sessionIds }: { title: string; sessionIds: string[] }) => {
    const isConfirmed = await requestConfirmation({
      title,
      description: t('security.devices.signOutWarning', { count: sessionIds.length }),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await revokeAccountSessions({ sessionIds });
  });
  return (
    <>
      {entries.map(([sessionId, session]) => (
        <SessionRow
          key={sessionId}
          session={session}
          isRevoking={revokeMutation.isPending && revokeMutation.variables.sessionIds.includes(sessionId)}
          onRevoke={() =>
            revokeMutation.mutate({
              title: t('security.devices.signOutTitle', { device: formatDevice(session.device) }),
              sessionIds: [sessionId],
            })
          }
        />
      ))}
      {entries.length > 1 && (
        <ListRow
          isDestructive
          icon="log-out-outline"
          title={t('security.devices.signOutAll')}
          disabled={revokeMutation.isPending}
          onPress={() =>
            revokeMutation.mutate({
              title: t('security.devices.signOutAllTitle'),
              sessionIds: entries.map(([sessionId]) => sessionId),
            })
          }
        />
      )}
    </>
  );
}
