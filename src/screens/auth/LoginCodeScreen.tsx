// ─── LoginCodeScreen ─────────────────────────────────────────────────────────
// Shows a login code, and then the device that signed in with it.

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLoginQrText, LOGIN_CODE_LIFETIME_MS } from '@domain/auth/loginCode';
import type { SessionGrants } from '@domain/auth/sessionGrants';
import { SECOND_MS } from '@domain/common/durations';
import { QR_IMAGE_SIZE, QrCodeImage } from '@/components/auth/QrCodeImage';
import { SessionRow } from '@/components/auth/SessionRow';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { ThemedText } from '@/components/ui/ThemedText';
import { TitledCard } from '@/components/ui/TitledCard';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useSessionGrants } from '@/hooks/auth/useCurrentUser';
import { useLoginCode } from '@/hooks/auth/useLoginCode';
import { useRevokeSessionMutation } from '@/hooks/auth/useSignOut';
import { useRemainingSeconds } from '@/hooks/common/useRemainingSeconds';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { spacing } from '@/theme/tokens';

/** Leaves time to exchange a code that is scanned in its last displayed second. */
const DISPLAY_DURATION_MS = LOGIN_CODE_LIFETIME_MS - 2 * SECOND_MS;

/** The current login code with its countdown. It is replaced shortly before it expires, while the screen is visible. */
function LoginCodeCard(): ReactElement {
  const { t } = useTranslation();
  const { data, dataUpdatedAt, error, refetch } = useLoginCode(DISPLAY_DURATION_MS);
  const remainingSeconds = useRemainingSeconds(dataUpdatedAt + DISPLAY_DURATION_MS);
  return (
    <TitledCard>
      <ThemedText style={styles.text}>{t('security.loginCode.instructions')}</ThemedText>
      <View style={styles.codeArea}>
        {data && remainingSeconds > 0 ? (
          <>
            <QrCodeImage text={formatLoginQrText(data.code)} label={t('security.loginCode.imageLabel')} />
            <ThemedText role="timer" variant="secondaryStrong" tone="secondaryText" style={styles.text}>
              {t('security.loginCode.countdown', { count: remainingSeconds })}
            </ThemedText>
          </>
        ) : (
          <PendingState error={error} onRetry={refetch} />
        )}
      </View>
    </TitledCard>
  );
}

function LoginCodeFlow({ sessions }: Pick<SessionGrants, 'sessions'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { sessionId: currentSessionId } = useSession();
  const [knownSessionIds, setKnownSessionIds] = useState(() => Object.keys(sessions));
  const revokeMutation = useRevokeSessionMutation();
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

const styles = StyleSheet.create({
  codeArea: { minHeight: QR_IMAGE_SIZE + 30, gap: spacing.medium },
  text: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
