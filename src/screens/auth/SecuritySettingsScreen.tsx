// ─── SecuritySettingsScreen ──────────────────────────────────────────────────
// Two-step verification, the password, the biometric lock and the signed-in devices.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { canManageAccount } from '@domain/auth/sessionGrants';
import { AppLockRow } from '@/components/auth/AppLockRow';
import { OtherSessionList } from '@/components/auth/OtherSessionList';
import { SessionRow } from '@/components/auth/SessionRow';
import { TwoStepRows } from '@/components/auth/TwoStepRows';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { PendingState } from '@/components/ui/StateViews';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useSessionGrants } from '@/hooks/auth/useSessionGrants';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';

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
      {hasAccountAccess ? (
        <TwoStepRows isEnabled={user.totpEnabled} />
      ) : (
        <NoticeBanner icon="business-outline" text={t('security.ssoRestriction')} />
      )}
      {currentSession.hasPasswordProof && (
        <ListRow
          icon="key-outline"
          title={t('security.changePassword')}
          onPress={() => navigation.navigate('PasswordChange')}
        />
      )}

      <SectionHeader title={t('settings.thisDevice')} />
      <SessionRow session={currentSession} />
      {Platform.OS !== 'web' && <AppLockRow />}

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
