// ─── DialogFrame ─────────────────────────────────────────────────────────────
// An opaque, centred modal dialog. The backdrop, Escape and Android's back button close it.

import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Dialog } from 'react-native-paper';
import { radii } from '@/theme/tokens';

interface DialogFrameProps {
  /** The accessible name. */
  label: string;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
}

export function DialogFrame({ label, onClose, style, children }: PropsWithChildren<DialogFrameProps>): ReactElement {
  // React Native's Modal adds what Paper's Portal lacks in a browser: a focus trap and Escape.
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <Dialog visible onDismiss={onClose} style={[styles.dialog, style]}>
        {children}
      </Dialog>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '88%', maxWidth: 400, alignSelf: 'center', marginHorizontal: 0, borderRadius: radii.extraLarge },
});
