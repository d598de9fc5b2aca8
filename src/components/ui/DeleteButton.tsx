// ─── DeleteButton ────────────────────────────────────────────────────────────
// The button below a form that deletes its record after a confirmation.

import type { ReactElement } from 'react';
import { requestConfirmation } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useAction } from '@/hooks/common/useAction';
import { Button } from './Button';

interface DeleteButtonProps {
  label: string;
  title: string;
  warning: string;
  onDelete: () => Promise<unknown>;
}

export function DeleteButton({ label, title, warning, onDelete }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const deleteMutation = useAction(onDelete);
  const confirmDeletion = async (): Promise<void> => {
    const options = { title, description: warning, confirmLabel: t('common.delete'), isDestructive: true };
    if (await requestConfirmation(options)) deleteMutation.mutate();
  };
  return (
    <Button
      variant="secondary"
      icon="trash-outline"
      label={label}
      isLoading={deleteMutation.isPending}
      onPress={() => void confirmDeletion()}
    />
  );
}
