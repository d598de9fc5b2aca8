// ─── AccountDeletionForm ─────────────────────────────────────────────────────
// Takes the typed confirmation and the re-authentication, deletes the account and erases this device's data.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DELETION_CONFIRMATION_TEXT,
  deletionConfirmationSchema,
  listDeletedWorkspaceIds,
  type DeletionEffect,
} from '@domain/auth/accountDeletion';
import { showToast } from '@/context/overlayStore';
import { useDeleteAccount } from '@/hooks/auth/useAccountDeletion';
import { useReauthentication } from '@/hooks/auth/useReauthentication';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { normalizeError } from '@/services/common/normalizeError';
import { FormCard } from '../ui/FormCard';
import { FormField } from '../ui/FormField';
import { ReauthenticationFields } from './ReauthenticationFields';

interface AccountDeletionFormProps {
  effects: DeletionEffect[];
  /** Called when the server refuses the deletion because `effects` no longer applies. */
  onEffectsStale: () => void;
}

export function AccountDeletionForm({ effects, onEffectsStale }: AccountDeletionFormProps): ReactElement {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount();
  const reauthenticationState = useReauthentication();
  const acknowledgedWorkspaceIds = listDeletedWorkspaceIds(effects);
  const form = useSchemaForm({
    schema: deletionConfirmationSchema,
    defaultValues: { confirmation: '' },
    onSubmit: ({ confirmation }) =>
      reauthenticationState
        .runReauthenticated(async (reauthentication) => {
          await deleteAccount({ confirmation, reauthentication, acknowledgedWorkspaceIds });
          showToast({ text: t('accountDeletion.done') });
        })
        .catch((error: unknown) => {
          const { code } = normalizeError(error);
          if (code === 'last-admin' || code === 'deletion-preview-stale') onEffectsStale();
          throw error;
        }),
  });
  return (
    <FormCard form={form} submitLabel={t('accountDeletion.submit')} submitVariant="destructive">
      <FormField
        control={form.control}
        name="confirmation"
        label={t('accountDeletion.confirmationLabel', { text: DELETION_CONFIRMATION_TEXT })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType={reauthenticationState.usesSso ? 'go' : 'next'}
        onSubmitEditing={
          reauthenticationState.usesSso ? form.submitForm : () => reauthenticationState.form.setFocus('password')
        }
      />
      <ReauthenticationFields state={reauthenticationState} onSubmitEditing={form.submitForm} />
    </FormCard>
  );
}
