// ─── WorkspaceSignInScreen ───────────────────────────────────────────────────
// Asks a signed-in user for the further sign-in that a workspace needs: its company SSO, the account's own, or
// the setup of two-step verification.

import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { User } from '@domain/auth/user';
import { PasswordProofForm } from '@/components/sso/PasswordProofForm';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { ErrorText } from '@/components/ui/ErrorText';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { TitledCard } from '@/components/ui/TitledCard';
import { useTranslation } from '@/context/TranslationContext';
import { useCurrentUser, useSessionGrants } from '@/hooks/auth/useCurrentUser';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useWorkspaceSignIn, type SignInTarget } from '@/hooks/sso/useWorkspaceSignIn';
import { useAccountWorkspaces } from '@/hooks/workspaces/useAccountWorkspaces';
import { useWorkspaceEntry } from '@/hooks/workspaces/useWorkspaceEntry';
import type { ScreenProps } from '@/types/navigation';
import { formatError } from '@/utils/formatError';

interface SsoContinueCardProps {
  title: string;
  description: string;
  onSignIn: (choosesAccount: boolean) => Promise<void>;
}

/** Opens a known identity provider, with its current account or with a choice of account. */
function SsoContinueCard({ onSignIn, ...cardProps }: SsoContinueCardProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({ mutationFn: onSignIn });
  return (
    <>
      <TitledCard {...cardProps}>
        {error && <ErrorText text={formatError(error)} />}
        <Button label={t('sso.continueWithSso')} isLoading={isPending} onPress={() => mutate(false)} />
      </TitledCard>
      <Button variant="text" label={t('sso.chooseAccount')} isDisabled={isPending} onPress={() => mutate(true)} />
    </>
  );
}

interface LeaveButtonProps extends Pick<ReturnType<typeof useWorkspaceSignIn>, 'leaveMutation'> {
  workspace: { id: string; name: string };
}

function LeaveButton({ workspace, leaveMutation }: LeaveButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="text"
      label={t('sso.locked.leave')}
      isLoading={leaveMutation.isPending}
      onPress={() => leaveMutation.mutate(workspace)}
    />
  );
}

function SignInSteps({
  user,
  isSignedOut,
  ...target
}: SignInTarget & { user: User; isSignedOut?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { workspace, ssoDomain } = target;
  const { domain, signInWithSso, signInWithPassword, leaveMutation } = useWorkspaceSignIn(target);
  const untargetedTitle = t(domain === null ? 'sso.locked.confirmTitle' : 'errors.sso-required');
  const title = workspace && domain === ssoDomain ? t('sso.locked.title', { name: workspace.name }) : untargetedTitle;
  const { email } = user;
  return (
    <>
      {domain === null && user.primarySsoWorkspaceId === undefined ? (
        <PasswordProofForm
          email={email}
          title={title}
          description={t(isSignedOut ? 'sso.locked.signedOutDescription' : 'sso.locked.passwordDescription', { email })}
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
      {workspace && domain !== null && <LeaveButton workspace={workspace} leaveMutation={leaveMutation} />}
    </>
  );
}

function TwoStepSteps({ user, workspace }: { user: User; workspace: { id: string; name: string } }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { leaveMutation } = useWorkspaceSignIn({ workspace, ssoDomain: null });
  return (
    <>
      <TitledCard
        title={t('sso.locked.twoStep.title', { name: workspace.name })}
        description={t(user.totpEnabled ? 'sso.locked.twoStep.finishDescription' : 'sso.locked.twoStep.description')}
      >
        <Button
          label={t(user.totpEnabled ? 'sso.locked.twoStep.finish' : 'sso.locked.twoStep.start')}
          onPress={() => navigation.navigate(user.totpEnabled ? 'RecoveryCodes' : 'TwoStepSetup')}
        />
      </TitledCard>
      <LeaveButton workspace={workspace} leaveMutation={leaveMutation} />
    </>
  );
}

function LockedWorkspaceSteps({ user, workspaceId }: { user: User; workspaceId: string }): ReactElement {
  const { t } = useTranslation();
  const { currentSession } = useSessionGrants();
  const enterWorkspace = useWorkspaceEntry();
  const { workspaces, summaryQuery } = useAccountWorkspaces();
  const { data: summaries, error, isFetching, refetch } = summaryQuery;
  const summary = summaries?.find(({ id }) => id === workspaceId);
  const openWorkspace = workspaces.find(({ id, isLocked }) => id === workspaceId && !isLocked);
  if (summary && !openWorkspace) {
    if (summary.lockReason !== 'twoStepRequired')
      return (
        <SignInSteps
          user={user}
          workspace={summary}
          ssoDomain={summary.ssoDomain}
          isSignedOut={summary.lockReason === 'signedOut'}
        />
      );
    // The setup changes the whole account, which a workspace's identity provider alone may not.
    return currentSession?.hasAccountAccess === false ? (
      <SignInSteps user={user} workspace={summary} ssoDomain={null} />
    ) : (
      <TwoStepSteps user={user} workspace={summary} />
    );
  }
  if (!openWorkspace && (isFetching || error)) return <PendingState error={error} onRetry={() => refetch()} />;
  return (
    <EmptyState icon="checkmark-circle-outline" title={t('sso.locked.notNeeded')}>
      {openWorkspace && (
        <Button
          label={t('sso.locked.open', { name: openWorkspace.label })}
          onPress={() => void enterWorkspace(Promise.resolve({ workspaceId }))}
        />
      )}
    </EmptyState>
  );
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
