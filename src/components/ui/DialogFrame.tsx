// ─── DialogFrame ─────────────────────────────────────────────────────────────
// An opaque, centred modal dialog. The backdrop, Escape and Android's back button close it.

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useIsAppLocked } from '@/hooks/auth/useIsAppLocked';
import { radii } from '@/theme/tokens';
import { ModalLayer } from './ModalLayer';

interface DialogFrameProps {
  /** The accessible name. */
  label: string;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
}

export function DialogFrame({
  label,
  onClose,
  style,
  children,
}: PropsWithChildren<DialogFrameProps>): ReactElement | null {
  // The latest layer is on top, so a dialog that opens during the lock has to wait for its end.
  if (useIsAppLocked()) return null;
  return (
    <ModalLayer label={label} onRequestClose={onClose}>
      <Dialog visible onDismiss={onClose} style={[styles.dialog, style]}>
        {children}
      </Dialog>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: radii.extraLarge,
  },
});
