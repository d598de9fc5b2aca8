// ─── growingInputProps.web ───────────────────────────────────────────────────
// Makes a textarea start at one line and grow with its text.

import type { TextInputProps, TextStyle } from 'react-native';

export const growingInputProps: TextInputProps = { numberOfLines: 1, style: { fieldSizing: 'content' } as TextStyle };

/** Keeps a long placeholder on one line. */
export const emptyInputStyle = { whiteSpace: 'nowrap', overflow: 'hidden', textOverflow: 'ellipsis' } as TextStyle;
