// ─── OverlayHost ─────────────────────────────────────────────────────────────
// Renders the toast, confirmation dialog and action menu of the overlay store.

import { Suspense, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { hideToast, overlayStore } from '@/context/overlayStore';
import { usePalette } from '@/context/PaletteContext';
import { MAX_CONTENT_WIDTH, radii, shadows } from '@/theme/tokens';
import { createLazyComponent } from '@/utils/lazyComponents';
import { ConfirmationDialog } from './ConfirmationDialog';
import { trackInputAnchor } from './inputAnchor';
import { ThemedText } from './ThemedText';

/** Keeps the toast clear of the header's buttons. */
const TOAST_TOP_OFFSET = 62;

const ActionMenu = createLazyComponent(async () => (await import('./ActionMenu')).ActionMenu);

export function OverlayHost(): ReactElement {
  const { t } = useTranslation();
  const { toast, confirmation, actionMenu } = useStore(overlayStore);
  const { bevel } = usePalette();
  const { top } = useSafeAreaInsets();
  useEffect(() => trackInputAnchor(), []);
  const closeConfirmation = (isConfirmed: boolean): void => {
    overlayStore.setState({ confirmation: null });
    confirmation?.resolve(isConfirmed);
  };
  return (
    <>
      <Suspense>{actionMenu && <ActionMenu {...actionMenu} />}</Suspense>
      {confirmation && <ConfirmationDialog {...confirmation} onClose={closeConfirmation} />}
      {toast && (
        <Snackbar
          key={toast.id}
          visible
          elevation={0}
          duration={toast.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
          action={toast.action}
          icon="close"
          iconAccessibilityLabel={t('common.hideToast')}
          onIconPress={toast.action && hideToast}
          onDismiss={hideToast}
          wrapperStyle={[styles.toastPosition, { top: top + TOAST_TOP_OFFSET }]}
          style={[styles.toast, bevel]}
        >
          <ThemedText role="alert" numberOfLines={5}>
            {toast.title !== undefined && <ThemedText variant="bodyStrong">{`${toast.title}\n`}</ThemedText>}
            {toast.text}
          </ThemedText>
        </Snackbar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toastPosition: { bottom: 'auto', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  toast: { borderRadius: radii.large, boxShadow: shadows.overlay },
});
