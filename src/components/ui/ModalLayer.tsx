// ─── ModalLayer ──────────────────────────────────────────────────────────────
// A transparent layer over the whole window, above any open sheet, viewer or dialog.

import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface ModalLayerProps {
  /** The accessible name. */
  label: string;
  /** Called for Escape and Android's back button. */
  onRequestClose: () => void;
}

export function ModalLayer({ label, onRequestClose, children }: PropsWithChildren<ModalLayerProps>): ReactElement {
  // A phone's keyboard is above every layer. A browser restores the focus on close, so it must keep it.
  useEffect(() => (Platform.OS === 'web' ? undefined : Keyboard.dismiss()), []);
  // UIKit does not present a Modal while a sibling Modal is open, and React Native does not retry.
  if (Platform.OS === 'ios')
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
  // React Native's Modal adds what Paper's Portal lacks in a browser: a focus trap and Escape.
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
