// ─── growingInputProps ───────────────────────────────────────────────────────
// On a phone a multiline input grows with its text by itself.

import type { TextInputProps } from 'react-native';

export const growingInputProps: TextInputProps = { textAlignVertical: 'top' };
