// ─── WorkspaceDeletionScreen ─────────────────────────────────────────────────
// Lists the data that a workspace's deletion removes, and requires its name and a re-authentication as the
// confirmation.

import type { ReactElement } from 'react';
import * as z from '@domain/common/zod';
import { matchesWorkspaceName } from '@domain/workspaces/workspace';
import { DeletionEffectRow } from '@/components/auth/AccountDeletionNotices';
import { ReauthenticationFields } from '@/components/auth/ReauthenticationFields';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { TitledCard } from '@/components/ui/TitledCard';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useReauthentication } from '@/hooks/auth/useReauthentication';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { useActiveMemberCount } from '@/hooks/people/useMemberSearch';
import { useDeleteWorkspace } from '@/hooks/workspaces/useLeaveWorkspace';

export function WorkspaceDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const { name: workspaceName } = useWorkspace();
  const otherMemberCount = useActiveMemberCount() - 1;
  const reauthenticationState = useReauthentication();
  const deleteWorkspace = useDeleteWorkspace();
  const form = useSchemaForm({
    schema: z.object({
      name: z.string().refine((name) => matchesWorkspaceName(name, workspaceName), 'workspace-name-mismatch'),
    }),
    defaultValues: { name: '' },
    onSubmit: () => reauthenticationState.runReauthenticated(deleteWorkspace),
  });
  return (
    <DetailScreen title={t('administration.deletion.title')} subtitle={workspaceName}>
      <TitledCard title={t('administration.deletion.headline')}>
        <DeletionEffectRow isWarning icon="warning-outline" text={t('administration.deletion.content')} />
        {otherMemberCount > 0 && (
          <DeletionEffectRow
            icon="people-outline"
            text={t('administration.deletion.members', { count: otherMemberCount })}
          />
        )}
        <DeletionEffectRow icon="card-outline" text={t('accountDeletion.consequences.subscriptions')} />
      </TitledCard>
      <FormCard form={form} submitLabel={t('administration.deletion.submit')} submitVariant="destructive">
        <FormField
          control={form.control}
          name="name"
          label={t('accountDeletion.confirmationLabel', { text: workspaceName })}
          autoComplete="off"
          autoCorrect={false}
          onSubmitEditing={form.submitForm}
        />
        <ReauthenticationFields state={reauthenticationState} onSubmitEditing={form.submitForm} />
      </FormCard>
    </DetailScreen>
  );
}
