// ─── useDiscardConfirmation ──────────────────────────────────────────────────
// Asks before a screen with unsaved changes closes.

import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { requestConfirmation, type ConfirmationOptions } from '@/context/overlayStore';
import { useRootNavigation } from './useRootNavigation';

/** Returns a function that closes the screen without asking, for use after a save. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean, texts?: ConfirmationOptions): () => void {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isSavedRef = useRef(false);
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isSavedRef.current) return navigation.dispatch(action);
    void requestConfirmation({
      title: t('common.discardTitle'),
      description: t('common.discardWarning'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
      ...texts,
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });
  return () => {
    isSavedRef.current = true;
    // The user can leave before a request ends.
    if (navigation.isFocused()) navigation.goBack();
  };
}
