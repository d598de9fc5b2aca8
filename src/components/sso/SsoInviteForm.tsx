// ─── SsoInviteForm ───────────────────────────────────────────────────────────
// Asks a former member for the new invite that readmits them.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { inviteCodeSchema } from '@domain/workspaces/inviteCode';
import { inviteCallables } from '@domain/workspaces/inviteCallables';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { pendingLinkStore } from '@/services/auth/pendingLinkStore';
import { FormCard } from '../ui/FormCard';
import { FormField } from '../ui/FormField';

export function SsoInviteForm({ onSubmit }: { onSubmit: (inviteCode: string) => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: inviteCallables.joinWorkspace.request,
    defaultValues: { code: inviteCodeSchema.safeParse(pendingLinkStore.getState().path).data ?? '' },
    onSubmit: ({ code }) => onSubmit(code),
  });
  return (
    <FormCard
      form={form}
      title={t('sso.inviteHeadline')}
      description={t('errors.sso-invite-required')}
      submitLabel={t('workspaces.join')}
    >
      <FormField
        control={form.control}
        name="code"
        label={t('workspaces.inviteCode')}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={form.submitForm}
      />
    </FormCard>
  );
}
