// ─── useTextEditor ───────────────────────────────────────────────────────────
// The composer's edits at the caret: typing, formatting, and inserting an emoji or the start of a mention.

import {
  applyFormat,
  applyTypingRules,
  insertText,
  type EditorState,
  type TextFormat,
} from '@domain/messages/textEditing';
import { showEmojiPicker } from '@/context/reactionSheetStore';
import { useStableCallback } from '../common/useStableCallback';
import type { Caret } from './useCaret';

/** All but `handleChange` keep their identity, so the toolbar does not render at each key. */
interface TextEditor {
  handleChange: (nextText: string) => void;
  formatSelection: (format: TextFormat) => void;
  startMention: () => void;
  pickEmoji: () => void;
}

export function useTextEditor(text: string, caret: Caret, onChange: (text: string) => void): TextEditor {
  const applyEdit = (state: EditorState): void => {
    onChange(state.text);
    caret.moveCaret(state);
  };
  const insertAtCaret = useStableCallback((insertedText: string) => {
    const selection = caret.readSelection();
    // A mention and a custom emoji count only as words of their own.
    const prefix = /^[@:]/.test(insertedText) && /\S$/.test(text.slice(0, selection.start)) ? ' ' : '';
    applyEdit(insertText({ text, selection }, prefix + insertedText + (insertedText.endsWith(':') ? ' ' : '')));
  });
  return {
    handleChange: (nextText) => {
      const state = applyTypingRules({ text, selection: caret.selection }, nextText);
      if (state) return applyEdit(state);
      onChange(nextText);
      caret.updateSelection();
    },
    formatSelection: useStableCallback((format) =>
      applyEdit(applyFormat({ text, selection: caret.readSelection() }, format)),
    ),
    startMention: useStableCallback(() => insertAtCaret('@')),
    pickEmoji: useStableCallback(() => showEmojiPicker(insertAtCaret)),
  };
}
