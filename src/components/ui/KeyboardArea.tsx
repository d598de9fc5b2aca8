// ─── KeyboardArea ────────────────────────────────────────────────────────────
// Keeps content above the on-screen keyboard.

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider as KeyboardRoot } from 'react-native-keyboard-controller';

/** Must fill the window's height. Its content already pads the bottom inset, which the keyboard covers. */
export function KeyboardArea({ children }: PropsWithChildren): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-useSafeAreaInsets().bottom} style={styles.area}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
