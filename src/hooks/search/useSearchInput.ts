// ─── useSearchInput ──────────────────────────────────────────────────────────
// The text of the search box, and the query that follows it after a pause in typing.

import { useEffect, useState } from 'react';
import { searchQuerySchema } from '@domain/search/searchCallables';
import { useIsOnline } from '../common/useIsOnline';

const DEBOUNCE_DELAY_MS = 200;

interface SearchInput {
  text: string;
  /** Null while the text is too long. */
  query: string | null;
  setText: (text: string) => void;
  /** Sets the text and the query without the delay. */
  submitText: (text: string) => void;
}

export function useSearchInput(): SearchInput {
  const [text, setText] = useState('');
  const [debouncedText, setDebouncedText] = useState('');
  const isOnline = useIsOnline();
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return {
    text,
    // An offline search costs no request, so it follows every keystroke.
    query: searchQuerySchema.safeParse(isOnline ? debouncedText : text).data ?? null,
    setText,
    submitText: (submittedText) => {
      setText(submittedText);
      setDebouncedText(submittedText);
    },
  };
}
