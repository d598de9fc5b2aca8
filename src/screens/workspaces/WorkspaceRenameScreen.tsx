// ─── WorkspaceRenameScreen ───────────────────────────────────────────────────
// Changes the workspace's name.

import type { ReactElement } from 'react';
import { workspaceCallables } from '@domain/workspaces/workspaceCallables';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useEditForm } from '@/hooks/common/useEditForm';
import { useUpdateWorkspace } from '@/hooks/workspaces/useWorkspaceSettings';

export function WorkspaceRenameScreen(): ReactElement {
  const { t } = useTranslation();
  const updateWorkspace = useUpdateWorkspace();
  const workspace = useWorkspace();
  const form = useEditForm({
    schema: workspaceCallables.createWorkspace.request,
    storedValues: { name: workspace.name },
    onSubmit: async (_values, { name }) => {
      if (name !== undefined) await updateWorkspace({ workspaceId: workspace.id, name });
      showToast({ text: t('common.saved') });
      closeScreen();
    },
  });
  const closeScreen: () => void = useDiscardConfirmation(form.formState.isDirty);
  return (
    <DetailScreen title={t('administration.rename')}>
      <FormCard form={form} submitLabel={t('common.save')}>
        <FormField
          autoFocus
          control={form.control}
          name="name"
          label={t('workspaces.name')}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
      </FormCard>
    </DetailScreen>
  );
}
