// ─── growingInputProps ───────────────────────────────────────────────────────
// On a phone a multiline input grows with its text automatically.

import { PixelRatio, type TextInputProps, type TextStyle } from 'react-native';

export const growingInputProps: TextInputProps = { textAlignVertical: 'top' };

/** Keeps a long placeholder from making the input grow. */
export const emptyInputStyle: TextStyle = { maxHeight: 22 + 20 * PixelRatio.getFontScale() };
