// ─── ErrorText ───────────────────────────────────────────────────────────────
// An inline error that screen readers announce.

import type { ReactElement } from 'react';
import { ThemedText } from './ThemedText';

export function ErrorText({ text }: { text: string }): ReactElement {
  return (
    <ThemedText role="alert" variant="secondaryStrong" tone="error">
      {text}
    </ThemedText>
  );
}
