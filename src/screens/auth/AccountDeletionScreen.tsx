// ─── AccountDeletionScreen ───────────────────────────────────────────────────
// Explains what deleting the account does, and deletes it once no workspace depends on the user as its only admin.

import type { ReactElement } from 'react';
import {
  DELETION_CONFIRMATION_TEXT,
  deletionConfirmationSchema,
  listDeletedWorkspaceIds,
  type DeletionEffect,
} from '@domain/auth/accountDeletion';
import { AdminTransferCard, DeletionEffectsCard } from '@/components/auth/AccountDeletionNotices';
import { ReauthenticationFields } from '@/components/auth/ReauthenticationFields';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { PendingState } from '@/components/ui/StateViews';
import { showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useAccountDeletionPreview, useDeleteAccount } from '@/hooks/auth/useAccountDeletion';
import { useReauthentication } from '@/hooks/auth/useReauthentication';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { normalizeError } from '@/services/common/normalizeError';

interface AccountDeletionFormProps {
  effects: DeletionEffect[];
  /** Called when the server refuses the deletion because `effects` no longer applies. */
  onEffectsStale: () => void;
}

/** Takes the typed confirmation and the re-authentication, deletes the account and erases this device's data. */
function AccountDeletionForm({ effects, onEffectsStale }: AccountDeletionFormProps): ReactElement {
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

export function AccountDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  // Fetched again whenever the screen becomes visible, as it does after the admin role has been transferred.
  const { data: effects, error, refetch } = useAccountDeletionPreview();
  const blockingEffects = effects?.filter(({ outcome }) => outcome === 'transferRequired') ?? [];
  return (
    <DetailScreen title={t('accountDeletion.title')}>
      {blockingEffects.map((effect) => (
        <AdminTransferCard key={effect.workspaceId} effect={effect} />
      ))}
      {effects ? <DeletionEffectsCard effects={effects} /> : <PendingState error={error} onRetry={() => refetch()} />}
      {effects && blockingEffects.length === 0 && (
        <AccountDeletionForm effects={effects} onEffectsStale={() => void refetch()} />
      )}
    </DetailScreen>
  );
}
