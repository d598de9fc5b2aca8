// ─── useDiscardConfirmation ──────────────────────────────────────────────────
// Requests confirmation before a screen with unsaved changes closes.

import { usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useRef } from 'react';
import { requestConfirmation, type ConfirmationOptions } from '@/context/overlayStore';
import { useRootNavigation } from './useRootNavigation';

export function confirmDiscard(texts?: Partial<ConfirmationOptions>): Promise<boolean> {
  return requestConfirmation({
    title: t('common.discardTitle'),
    description: t('common.discardWarning'),
    confirmLabel: t('common.discard'),
    isDestructive: true,
    ...texts,
  });
}

/** Returns a function that closes the screen without confirmation, for use after a save. */
export function useDiscardConfirmation(
  hasUnsavedChanges: boolean,
  { onDiscard, ...texts }: Partial<ConfirmationOptions> & { onDiscard?: () => void } = {},
): () => void {
  const navigation = useRootNavigation();
  const isSavedRef = useRef(false);
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isSavedRef.current) return navigation.dispatch(action);
    void confirmDiscard(texts).then((isConfirmed) => {
      if (!isConfirmed) return;
      onDiscard?.();
      navigation.dispatch(action);
    });
  });
  return () => {
    isSavedRef.current = true;
    // The user can leave before a request ends.
    if (navigation.isFocused()) navigation.goBack();
  };
}
