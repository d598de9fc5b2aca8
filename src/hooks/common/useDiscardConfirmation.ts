// ─── useDiscardConfirmation ──────────────────────────────────────────────────
// Requests confirmation before a screen with unsaved changes closes, and in a browser before its page unloads, as for an update.

import { usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { requestConfirmation, type ConfirmationOptions } from '@/context/overlayStore';
import { useRootNavigation } from './useRootNavigation';

interface DiscardOptions extends Partial<ConfirmationOptions> {
  onDiscard?: () => void;
  /** Whether the changes survive a restart. */
  isStored?: boolean;
}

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
  { onDiscard, isStored = false, ...texts }: DiscardOptions = {},
): () => void {
  const navigation = useRootNavigation();
  const isSavedRef = useRef(false);
  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedChanges || isStored) return undefined;
    const abortController = new AbortController();
    addEventListener('beforeunload', (event) => event.preventDefault(), abortController);
    return () => abortController.abort();
  }, [hasUnsavedChanges, isStored]);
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
