// ─── useTextParser ───────────────────────────────────────────────────────────
// Access to the Markdown parser, which loads after the first screen. Until then, text shows as it was typed.

import { noop } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { createPlainBlocks, mayContainMarkup, type TextBlock } from '@domain/messages/textBlocks';
import type { textParser } from '@/services/messages/textParser';

type TextParser = typeof textParser;

const parserStore = createStore<{ parser: TextParser | null }>(() => ({ parser: null }));

export async function loadTextParser(): Promise<TextParser> {
  const parser = parserStore.getState().parser ?? (await import('@/services/messages/textParser')).textParser;
  parserStore.setState({ parser });
  return parser;
}

/** Returns null while the parser loads, and for a text that needs none. */
function useTextParser(text: string): TextParser | null {
  const isNeeded = mayContainMarkup(text);
  const parser = useStore(parserStore, (state) => (isNeeded ? state.parser : null));
  useEffect(() => {
    // A failed load is repeated for the next text.
    if (isNeeded && !parser) loadTextParser().catch(noop);
  }, [isNeeded, parser]);
  return parser;
}

export function useTextBlocks(text: string): TextBlock[] {
  const parser = useTextParser(text);
  return useMemo(() => parser?.getTextBlocks(text) ?? createPlainBlocks(text), [parser, text]);
}

/** Like `usePlainText`, for a text that is already on screen, so that the parser has loaded if it is needed. */
export function getPlainText(text: string): string {
  return parserStore.getState().parser?.convertToPlainText(text) ?? text;
}

/** A message's text without Markdown syntax, for excerpts. */
export function usePlainText(text: string): string {
  const parser = useTextParser(text);
  return useMemo(() => parser?.convertToPlainText(text) ?? text, [parser, text]);
}
