// ─── SecuritySettingsScreen ──────────────────────────────────────────────────
// Two-step verification, the password, the biometric lock and the signed-in devices.

import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { canManageAccount, type SessionGrants } from '@domain/auth/sessionGrants';
import { RECOVERY_CODE_COUNT } from '@domain/auth/twoStep';
import { SessionRow } from '@/components/auth/SessionRow';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { RowGroupCard } from '@/components/ui/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { PendingState } from '@/components/ui/StateViews';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { requestConfirmation } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useCurrentUser, useSessionGrants } from '@/hooks/auth/useCurrentUser';
import { useIsAppLockEnabled } from '@/hooks/auth/useIsAppLocked';
import { useRevokeAccountSessions } from '@/hooks/auth/useSignOut';
import { useRecoveryCodes } from '@/hooks/auth/useTwoStep';
import { useAction } from '@/hooks/common/useAction';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { saveAppLock } from '@/services/auth/appLock';
import { formatDevice } from '@/utils/formatDevice';

/** The user's other signed-in devices, newest first, with remote sign-out. */
function OtherSessionList({ sessions }: Pick<SessionGrants, 'sessions'>): ReactElement {
  const { t } = useTranslation();
  const { sessionId: currentSessionId } = useSession();
  const revokeAccountSessions = useRevokeAccountSessions();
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
    <RowGroupCard>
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
    </RowGroupCard>
  );
}

/** Shows how many recovery codes are left. */
function RecoveryCodesRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data } = useRecoveryCodes().status;
  return (
    <ListRow
      icon="document-lock-outline"
      title={t('security.recovery.title')}
      description={
        data &&
        (data.isSaved
          ? t('security.recovery.unusedCount', { count: data.unusedCount, total: RECOVERY_CODE_COUNT })
          : t('security.recovery.unsaved'))
      }
      onPress={() => navigation.navigate('RecoveryCodes')}
    />
  );
}

/** The switch of the biometric lock. */
function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const { sessionId } = useSession();
  const isEnabled = useIsAppLockEnabled();
  const saveMutation = useAction(saveAppLock);
  return (
    <SwitchRow
      icon="finger-print"
      title={t('security.appLock.title')}
      description={t('security.appLock.description')}
      value={isEnabled}
      isDisabled={saveMutation.isPending}
      onChange={(shouldEnable) => saveMutation.mutate(shouldEnable ? sessionId : null)}
    />
  );
}

function SecuritySections(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const user = useCurrentUser();
  const { sessions, currentSession, error } = useSessionGrants();
  if (!user || !sessions || !currentSession) return <PendingState error={error} />;

  const hasAccountAccess = canManageAccount(currentSession, user.workspaceIds);
  return (
    <>
      <SectionHeader title={t('security.signingIn')} />
      {!hasAccountAccess && <NoticeBanner icon="business-outline" text={t('security.ssoRestriction')} />}
      <RowGroupCard>
        {hasAccountAccess && (
          <ListRow
            icon={user.totpEnabled ? 'shield-checkmark-outline' : 'shield-outline'}
            title={t('security.twoStep')}
            description={t(user.totpEnabled ? 'security.twoStepOn' : 'security.twoStepOff')}
            onPress={() => navigation.navigate(user.totpEnabled ? 'TwoStepDisable' : 'TwoStepSetup')}
          />
        )}
        {hasAccountAccess && user.totpEnabled && <RecoveryCodesRow />}
        {currentSession.hasPasswordProof && (
          <ListRow
            icon="key-outline"
            title={t('security.changePassword')}
            onPress={() => navigation.navigate('PasswordChange')}
          />
        )}
      </RowGroupCard>

      <SectionHeader title={t('settings.thisDevice')} />
      <RowGroupCard>
        <SessionRow session={currentSession} />
        {Platform.OS !== 'web' && <AppLockRow />}
      </RowGroupCard>

      <SectionHeader title={t('security.devices.title')} />
      <ListRow
        icon="qr-code-outline"
        title={t('security.loginCode.title')}
        description={t('security.loginCode.description')}
        onPress={() => navigation.navigate('LoginCode')}
      />
      {hasAccountAccess && <OtherSessionList sessions={sessions} />}
    </>
  );
}

export function SecuritySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('security.title')}>
      <SecuritySections />
    </DetailScreen>
  );
}
