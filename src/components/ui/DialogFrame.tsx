// ─── DialogFrame ─────────────────────────────────────────────────────────────
// An opaque, centred modal dialog. The backdrop, Escape and Android's back button call `onClose`.

import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Dialog } from 'react-native-paper';
import { PaletteContext, useOverlayPalette } from '@/context/PaletteContext';
import { useIsAppLocked } from '@/hooks/auth/useIsAppLocked';
import { createPaperTheme } from '@/theme/paperTheme';
import { radii } from '@/theme/tokens';
import { ModalLayer } from './ModalLayer';
import { useCloseOnBrowserBack } from './useCloseOnBrowserBack';

const focusProps = Platform.select({ web: { tabIndex: -1 } as const });

interface DialogFrameProps {
  /** The accessible name. */
  label: string;
  /** Without it, only the dialog's own buttons close it. */
  onClose?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function DialogFrame({
  label,
  onClose,
  style,
  children,
}: PropsWithChildren<DialogFrameProps>): ReactElement | null {
  const palette = useOverlayPalette();
  const isAppLocked = useIsAppLocked();
  const contentRef = useRef<View>(null);
  useCloseOnBrowserBack(onClose);
  // A browser would focus the backdrop first, where Space or Enter from a user who is typing closes the dialog.
  useEffect(() => {
    const content = contentRef.current;
    if (Platform.OS === 'web' && content instanceof HTMLElement && !content.contains(document.activeElement))
      content.focus();
  }, [isAppLocked]);

  // The latest layer is on top, so a dialog that opens during the lock is deferred until the app is unlocked.
  if (isAppLocked) return null;
  return (
    <ModalLayer label={label} onRequestClose={() => onClose?.()}>
      <Dialog
        visible
        theme={createPaperTheme(palette)}
        dismissable={onClose !== undefined}
        onDismiss={onClose}
        style={[styles.dialog, style]}
      >
        <View ref={contentRef} {...focusProps} style={styles.content}>
          <PaletteContext value={palette}>{children}</PaletteContext>
        </View>
      </Dialog>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  // `marginTop` overrides the margin that Paper gives a dialog's first child.
  content: { flexGrow: 1, flexShrink: 1, marginTop: 0, outlineStyle: 'solid', outlineWidth: 0 },
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: radii.extraLarge,
  },
});
