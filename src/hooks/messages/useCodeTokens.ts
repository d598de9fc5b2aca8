// ─── useCodeTokens ───────────────────────────────────────────────────────────
// Highlights code. The highlighter loads with the first block that names a language.

import { noop } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import type { CodeToken, tokenizeCode } from '@/services/messages/tokenizeCode';

const tokenizerStore = createStore<{ tokenizeCode?: typeof tokenizeCode }>(() => ({}));

/** Returns null without a `language`, and until the highlighter has loaded. */
export function useCodeTokens(code: string, language: string | undefined): CodeToken[] | null {
  const tokenizer = useStore(tokenizerStore);
  useEffect(() => {
    // A failed load is repeated for the next block.
    if (language !== undefined && !tokenizer.tokenizeCode)
      import('@/services/messages/tokenizeCode').then(
        ({ tokenizeCode }) => tokenizerStore.setState({ tokenizeCode }),
        noop,
      );
  }, [language, tokenizer]);
  return useMemo(
    () => (language === undefined ? null : (tokenizer.tokenizeCode?.(code, language) ?? null)),
    [code, language, tokenizer],
  );
}
