// ─── SecretText ──────────────────────────────────────────────────────────────
// A key or code that the user copies: selectable, with digits of equal width.

import type { ReactElement } from 'react';
import { StyleSheet, type TextProps } from 'react-native';
import { MONOSPACE_FONT_FAMILY } from '@/theme/fonts';
import { ThemedText } from '../ui/ThemedText';

export function SecretText({ style, ...props }: TextProps): ReactElement {
  return <ThemedText selectable variant="bodyStrong" {...props} style={[styles.text, style]} />;
}

const styles = StyleSheet.create({
  text: { fontFamily: MONOSPACE_FONT_FAMILY, textAlign: 'center' },
});
