// ─── WorkspaceSignInScreen ───────────────────────────────────────────────────
// Asks a signed-in user for the further sign-in that a workspace needs: its company SSO, or the account's own.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { User } from '@domain/auth/user';
import { PasswordProofForm } from '@/components/sso/PasswordProofForm';
import { SsoContinueCard } from '@/components/sso/SsoContinueCard';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useWorkspaceSignIn, type SignInTarget } from '@/hooks/sso/useWorkspaceSignIn';
import { useAccountWorkspaces } from '@/hooks/workspaces/useAccountWorkspaces';
import type { ScreenProps } from '@/types/navigation';

function SignInSteps({ user, ...target }: SignInTarget & { user: User }): ReactElement {
  const { t } = useTranslation();
  const { workspace, ssoDomain } = target;
  const { domain, signInWithSso, signInWithPassword, departure } = useWorkspaceSignIn(target);
  const untargetedTitle = t(domain === null ? 'sso.locked.confirmTitle' : 'errors.sso-required');
  const title = workspace && domain === ssoDomain ? t('sso.locked.title', { name: workspace.name }) : untargetedTitle;
  const { email } = user;
  return (
    <>
      {domain === null && user.primarySsoWorkspaceId === undefined ? (
        <PasswordProofForm
          email={email}
          title={title}
          description={t('sso.locked.passwordDescription', { email })}
          submitLabel={t('sso.continue')}
          onSubmit={signInWithPassword}
        />
      ) : (
        <SsoContinueCard
          key={domain}
          title={title}
          description={
            domain === null ? t('sso.locked.primaryDescription', { email }) : t('sso.locked.ssoDescription', { domain })
          }
          onSignIn={signInWithSso}
        />
      )}
      {workspace && domain !== null && (
        <Button
          variant="text"
          label={t('sso.locked.leave')}
          isLoading={departure.isPending}
          onPress={() => departure.mutate(workspace)}
        />
      )}
    </>
  );
}

function LockedWorkspaceSteps({ user, workspaceId }: { user: User; workspaceId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: summaries, error, isFetching, refetch } = useAccountWorkspaces().summaryQuery;
  const summary = summaries?.find(({ id }) => id === workspaceId);
  if (summary) return <SignInSteps user={user} workspace={summary} ssoDomain={summary.ssoDomain} />;
  if (isFetching || error) return <PendingState error={error} onRetry={() => refetch()} />;
  return <EmptyState icon="checkmark-circle-outline" title={t('sso.locked.notNeeded')} />;
}

export function WorkspaceSignInScreen({ route }: ScreenProps<'WorkspaceSignIn'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { lockedWorkspaceId, domain = null, inviteCode } = route.params ?? {};
  return (
    <DetailScreen title={t('auth.signIn')}>
      {!user && <PendingState />}
      {user && lockedWorkspaceId !== undefined && <LockedWorkspaceSteps user={user} workspaceId={lockedWorkspaceId} />}
      {user && lockedWorkspaceId === undefined && (
        <SignInSteps user={user} ssoDomain={domain} inviteCode={inviteCode} />
      )}
    </DetailScreen>
  );
}
