// ─── LoginCodeScreen ─────────────────────────────────────────────────────────
// Shows a login code, and then the device that signed in with it.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SessionGrants } from '@domain/auth/sessionGrants';
import { LoginCodeCard } from '@/components/auth/LoginCodeCard';
import { SessionRow } from '@/components/auth/SessionRow';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { useSession } from '@/context/ServicesContext';
import { useSessionGrants } from '@/hooks/auth/useSessionGrants';
import { useCallable } from '@/hooks/common/useAction';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';

function LoginCodeFlow({ sessions }: Pick<SessionGrants, 'sessions'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { sessionId: currentSessionId } = useSession();
  const [knownSessionIds, setKnownSessionIds] = useState(() => Object.keys(sessions));
  const revokeMutation = useCallable('revokeSession');
  const issuedEntries = Object.entries(sessions).filter(
    ([sessionId, { issuerSessionId }]) => issuerSessionId === currentSessionId && !knownSessionIds.includes(sessionId),
  );
  const showNewCode = (): void => {
    setKnownSessionIds(Object.keys(sessions));
    revokeMutation.reset();
  };

  // After a revocation no code is shown without a request, since the person who scanned the last one may still see this
  // screen.
  if (issuedEntries.length === 0 && revokeMutation.isIdle) {
    return (
      <>
        <LoginCodeCard />
        <NoticeBanner icon="warning-outline" text={t('security.loginCode.warning')} />
      </>
    );
  }
  return (
    <>
      {issuedEntries.length > 0 ? (
        <EmptyState
          icon="checkmark-circle-outline"
          title={t('security.loginCode.signedIn')}
          description={t('security.loginCode.signedInDescription')}
        />
      ) : (
        <EmptyState icon="log-out-outline" title={t('security.loginCode.signedOut')} />
      )}
      {issuedEntries.map(([sessionId, session]) => (
        <SessionRow
          key={sessionId}
          session={session}
          isRevoking={revokeMutation.isPending}
          onRevoke={() => revokeMutation.mutate({ sessionId })}
        />
      ))}
      <Button label={t('security.loginCode.done')} onPress={() => navigation.goBack()} />
      <Button variant="text" label={t('security.loginCode.showNew')} onPress={showNewCode} />
    </>
  );
}

export function LoginCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { sessions, error } = useSessionGrants();
  return (
    <DetailScreen title={t('security.loginCode.title')}>
      {sessions ? <LoginCodeFlow sessions={sessions} /> : <PendingState error={error} />}
    </DetailScreen>
  );
}
