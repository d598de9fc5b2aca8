// ─── Toast ───────────────────────────────────────────────────────────────────
// A short notice at the top of the screen, which hides itself.

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideToast, type ToastOptions } from '@/context/overlayStore';
import { usePalette } from '@/context/PaletteContext';
import { useTranslation } from '@/context/TranslationContext';
import { createPaperTheme } from '@/theme/paperTheme';
import { MAX_CONTENT_WIDTH, radii, shadows } from '@/theme/tokens';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

/** Keeps the toast clear of the header's buttons. */
const TOP_OFFSET = 62;

export function Toast({ title, text, action }: ToastOptions): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  return (
    <Snackbar
      visible
      theme={createPaperTheme(palette)}
      elevation={0}
      duration={action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      action={action}
      icon={({ size }) => <Icon name="close" size={size} />}
      iconAccessibilityLabel={t('common.hideToast')}
      onIconPress={action && hideToast}
      onDismiss={hideToast}
      wrapperStyle={[styles.position, { top: top + TOP_OFFSET }]}
      style={[styles.toast, palette.bevel]}
    >
      <ThemedText role="alert" numberOfLines={5}>
        {title !== undefined && <ThemedText variant="bodyStrong">{`${title}\n`}</ThemedText>}
        {text}
      </ThemedText>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  position: { bottom: 'auto', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  toast: { borderRadius: radii.large, boxShadow: shadows.overlay },
});
