// ─── WorkspaceSetupScreen ────────────────────────────────────────────────────
// Creates a workspace, or joins one with an invite code or link.

import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import type { ErrorCode } from '@domain/common/errors';
import { inviteCallables } from '@domain/workspaces/inviteCallables';
import { workspaceCallables } from '@domain/workspaces/workspaceCallables';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { InviteSummary } from '@/components/workspaces/InviteSummary';
import { WorkspaceLossBanner } from '@/components/workspaces/WorkspaceLossBanner';
import { useTranslation } from '@/context/TranslationContext';
import { useSessionState } from '@/hooks/auth/useSessionState';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { useAccountWorkspaces } from '@/hooks/workspaces/useAccountWorkspaces';
import { useInvitePreview } from '@/hooks/workspaces/useInvitePreview';
import { useCreateWorkspace, useJoinWorkspace, useWorkspaceEntry } from '@/hooks/workspaces/useWorkspaceEntry';
import { normalizeError } from '@/services/common/normalizeError';
import type { ScreenProps } from '@/types/navigation';

/** The user's workspaces that this device cannot open yet. Each row links to the sign-in that it needs. */
function LockedWorkspaceRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return useAccountWorkspaces()
    .workspaces.filter(({ isLocked }) => isLocked)
    .map(({ id, label, lockReason }) => (
      <ListRow
        key={id}
        icon="lock-closed-outline"
        title={label}
        description={t(`sso.locked.reasons.${lockReason}`)}
        onPress={() => navigation.navigate('WorkspaceSignIn', { lockedWorkspaceId: id })}
      />
    ));
}

function CreationForm(): ReactElement {
  const { t } = useTranslation();
  const enterWorkspace = useWorkspaceEntry();
  const requestCreateWorkspace = useCreateWorkspace();
  const form = useSchemaForm({
    schema: workspaceCallables.createWorkspace.request,
    defaultValues: { name: '' },
    onSubmit: (request) => enterWorkspace(requestCreateWorkspace(request)),
  });
  return (
    <FormCard
      form={form}
      title={t('workspaces.createHeadline')}
      description={t('workspaces.createDescription')}
      submitLabel={t('workspaces.create')}
    >
      <FormField
        control={form.control}
        name="name"
        label={t('workspaces.name')}
        autoCapitalize="words"
        onSubmitEditing={form.submitForm}
      />
    </FormCard>
  );
}

/** Asks for the code only if no link supplied a usable one. */
function JoinForm({ code }: { code: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const enterWorkspace = useWorkspaceEntry();
  const requestJoinWorkspace = useJoinWorkspace();
  const navigation = useRootNavigation();
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  const hasCodeField = useInvitePreview(code).isError || code === undefined;
  const form = useSchemaForm({
    schema: inviteCallables.joinWorkspace.request,
    defaultValues: { code: code ?? '' },
    fieldsByErrorCode: hasCodeField
      ? {
          'invite-invalid': 'code',
          'invite-expired': 'code',
          'invite-revoked': 'code',
          'invite-used': 'code',
        }
      : {},
    onSubmit: (request) =>
      enterWorkspace(requestJoinWorkspace(request), request.code).catch((error: unknown) => {
        setErrorCode(normalizeError(error).code);
        throw error;
      }),
  });
  const verificationNotice = errorCode === 'invite-email-unverified' && (
    <NoticeBanner icon="mail-unread-outline" text={t('invitations.verificationHint')}>
      <Button
        isCompact
        variant="text"
        label={t('invitations.sendAgain')}
        onPress={() => navigation.navigate('EmailVerification')}
      />
    </NoticeBanner>
  );
  // The summary must stay mounted: a new observer refetches a failed preview.
  return (
    <>
      {code !== undefined && (
        <InviteSummary code={code}>
          {() => (
            <>
              {verificationNotice}
              {form.submissionError !== undefined && <ErrorText text={form.submissionError} />}
              <Button label={t('workspaces.join')} isLoading={form.isSubmitting} onPress={form.submitForm} />
            </>
          )}
        </InviteSummary>
      )}
      {hasCodeField && (
        <FormCard
          form={form}
          title={t('workspaces.joinHeadline')}
          description={code ? undefined : t('workspaces.joinDescription')}
          submitLabel={t('workspaces.join')}
          submitVariant={code ? 'primary' : 'secondary'}
        >
          <FormField
            control={form.control}
            name="code"
            label={t('workspaces.inviteCode')}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={form.submitForm}
          />
          {verificationNotice}
        </FormCard>
      )}
    </>
  );
}

/** Skips the form if the session already opens the invite's workspace, as it does after signing in through its SSO. */
function OpenedInvite({ code }: { code: string }): ReactElement {
  const enterWorkspace = useWorkspaceEntry();
  const [initialWorkspaceIds] = useState(useSessionState(({ workspaceIds }) => workspaceIds));
  const { data: preview } = useInvitePreview(code);
  const joinedWorkspaceId = initialWorkspaceIds?.find((id) => id === preview?.workspaceId);
  const openWorkspace = useEffectEvent((workspaceId: string) => enterWorkspace(Promise.resolve({ workspaceId })));
  useEffect(() => {
    if (joinedWorkspaceId !== undefined) void openWorkspace(joinedWorkspaceId);
  }, [joinedWorkspaceId]);
  return <JoinForm code={code} />;
}

export function WorkspaceSetupScreen({ navigation, route }: ScreenProps<'WorkspaceSetup'>): ReactElement {
  const { t } = useTranslation();
  const hasWorkspace = useSessionState(({ workspaceIds }) => Boolean(workspaceIds?.length));
  const signOut = useSignOut();
  const code = route.params?.code;

  return (
    <DetailScreen
      title={t('workspaces.setupTitle')}
      actions={
        !hasWorkspace && <Button isCompact variant="text" label={t('settings.signOut')} onPress={signOut.mutate} />
      }
    >
      <WorkspaceLossBanner />
      <LockedWorkspaceRows />
      {code === undefined ? (
        <>
          <CreationForm />
          <JoinForm code={undefined} />
        </>
      ) : (
        <OpenedInvite key={code} code={code} />
      )}
      {code !== undefined && (
        <Button
          variant="text"
          label={t('workspaces.createHeadline')}
          onPress={() => navigation.setParams({ code: undefined })}
        />
      )}
      {!hasWorkspace && (
        <Button
          variant="text"
          label={t('accountDeletion.title')}
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      )}
    </DetailScreen>
  );
}
