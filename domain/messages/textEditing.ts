// ─── textEditing ─────────────────────────────────────────────────────────────
// The composer's edits to Markdown: toggling a format, continuing a list, and linking a selection to a pasted URL.

export interface TextSelection {
  start: number;
  end: number;
}

export interface EditorState {
  text: string;
  selection: TextSelection;
}

const DELIMITERS = { bold: '**', italic: '_', strikethrough: '~~', code: '`' } as const;
const LINE_MARKERS = {
  bulletList: { pattern: /^- /, getMarker: () => '- ' },
  numberedList: { pattern: /^\d+[.)] /, getMarker: (index: number) => `${index + 1}. ` },
  quote: { pattern: /^> /, getMarker: () => '> ' },
} as const;
const FENCE = '```';
const LINK_PLACEHOLDER = 'https://';
const URL_PATTERN = /^(?:https?:\/\/|mailto:)\S+$/i;
const LIST_ITEM_PATTERN = /^([ \t]*)(?:(-)|(\d{1,9})([.)])) (.*)$/;

export type TextFormat = keyof typeof DELIMITERS | keyof typeof LINE_MARKERS | 'link';

/** Replaces `range` by the three parts, and selects the middle one. */
function replaceRange(text: string, range: TextSelection, prefix: string, selectedText = '', suffix = ''): EditorState {
  const start = range.start + prefix.length;
  return {
    text: text.slice(0, range.start) + prefix + selectedText + suffix + text.slice(range.end),
    selection: { start, end: start + selectedText.length },
  };
}

/** Replaces the selection, and leaves the caret after `insertedText`. */
export function insertText({ text, selection }: EditorState, insertedText: string): EditorState {
  return replaceRange(text, selection, insertedText);
}

function getLineStart(text: string, index: number): number {
  return text.slice(0, index).lastIndexOf('\n') + 1;
}

/** A delimiter beside a space marks nothing, and a double click can select the space after a word. */
function trimSelection({ text, selection: { start, end } }: EditorState): TextSelection {
  const selectedText = text.slice(start, end);
  if (selectedText.trim() === '') return { start: end, end };
  return { start: end - selectedText.trimStart().length, end: start + selectedText.trimEnd().length };
}

function toggleMark(state: EditorState, delimiter: string): EditorState {
  const { text } = state;
  const { start, end } = trimSelection(state);
  const selectedText = text.slice(start, end);
  const { length } = delimiter;
  const isClosed = text.startsWith(delimiter, end);
  if (isClosed && text.endsWith(delimiter, start))
    return replaceRange(text, { start: start - length, end: end + length }, '', selectedText);
  // If the caret is at the end of a marked run, it moves past the closing delimiter.
  if (isClosed && selectedText === '') return { text, selection: { start: end + length, end: end + length } };
  const inner = selectedText.slice(length, -length);
  if (inner !== '' && selectedText === delimiter + inner + delimiter && !inner.includes(delimiter))
    return replaceRange(text, { start, end }, '', inner);
  if (!selectedText.includes('\n')) return replaceRange(text, { start, end }, delimiter, selectedText, delimiter);
  if (delimiter === DELIMITERS.code)
    return replaceRange(text, { start, end }, `${FENCE}\n`, selectedText, `\n${FENCE}`);
  const markedLines = selectedText.replace(
    /^([ \t]*(?:[->] |\d+[.)] )?)(.*\S)/gm,
    (_line, marker: string, content: string) => marker + delimiter + content + delimiter,
  );
  return replaceRange(text, { start, end }, '', markedLines);
}

function toggleLineMarker({ text, selection }: EditorState, format: keyof typeof LINE_MARKERS): EditorState {
  const { pattern, getMarker } = LINE_MARKERS[format];
  const lineEnd = text.indexOf('\n', Math.max(selection.start, selection.end - 1));
  const range = { start: getLineStart(text, selection.start), end: lineEnd < 0 ? text.length : lineEnd };
  const lines = text.slice(range.start, range.end).split('\n');
  const isMarked = lines.every((line) => pattern.test(line));
  const replacedPattern = format === 'quote' ? pattern : /^(?:-|\d+[.)]) /;
  const result = lines
    .map((line, index) => (isMarked ? '' : getMarker(index)) + line.replace(replacedPattern, ''))
    .join('\n');
  return lines.length > 1 ? replaceRange(text, range, '', result) : replaceRange(text, range, result);
}

function insertLink(state: EditorState): EditorState {
  const range = trimSelection(state);
  const selectedText = state.text.slice(range.start, range.end);
  if (selectedText === '' || URL_PATTERN.test(selectedText))
    return replaceRange(state.text, range, '[', '', `](${selectedText || LINK_PLACEHOLDER})`);
  return replaceRange(state.text, range, `[${selectedText}](`, LINK_PLACEHOLDER, ')');
}

export function applyFormat(state: EditorState, format: TextFormat): EditorState {
  if (format === 'link') return insertLink(state);
  if (format === 'bulletList' || format === 'numberedList' || format === 'quote')
    return toggleLineMarker(state, format);
  return toggleMark(state, DELIMITERS[format]);
}

export function isInCodeFence(text: string, index: number): boolean {
  return (text.slice(0, index).match(/`{3,}/g)?.length ?? 0) % 2 === 1;
}

/** A line break in an empty item ends the list. */
function continueList({ text, selection }: EditorState): EditorState | null {
  const lineStart = getLineStart(text, selection.start);
  const [item, indent = '', bullet, number = '', separator = '', content] =
    LIST_ITEM_PATTERN.exec(text.slice(lineStart, selection.start)) ?? [];
  if (item === undefined) return null;
  if (content === '' && /^\n?$/.test(text.charAt(selection.end)))
    return replaceRange(text, { start: lineStart, end: selection.end }, '');
  return replaceRange(text, selection, `\n${indent}${bullet ?? `${Number(number) + 1}${separator}`} `);
}

function linkSelection(state: EditorState, url: string): EditorState | null {
  const range = trimSelection(state);
  const label = state.text.slice(range.start, range.end);
  const isInLinkOrCode = /\]\([^\s)]*$|:\/\/\S*$|^[^`]*(?:`[^`]*`[^`]*)*`[^`]*$/.test(state.text.slice(0, range.start));
  if (label === '' || isInLinkOrCode || /[\n[\]]|:\/\//.test(label)) return null;
  return replaceRange(state.text, range, `[${label}](${url.replaceAll('(', '%28').replaceAll(')', '%29')})`);
}

/** Returns the replacement for the input's change from `state` to `nextText`, or null to accept the change. */
export function applyTypingRules(state: EditorState, nextText: string): EditorState | null {
  const { text, selection } = state;
  const insertedText = nextText.slice(selection.start, nextText.length - (text.length - selection.end));
  const isUrl = URL_PATTERN.test(insertedText.trim());
  if (insertedText !== '\n' && !isUrl) return null;
  if (insertText(state, insertedText).text !== nextText || isInCodeFence(text, selection.start)) return null;
  return isUrl ? linkSelection(state, insertedText.trim()) : continueList(state);
}
