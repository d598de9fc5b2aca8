// ─── parseMessageText ────────────────────────────────────────────────────────
// Turns a message's text into blocks. Rendering, links, mentions and previews all read this one result.
// CommonMark's block rules do not apply: they drop signs, indentation and blank lines, and open no fence mid-line.

import { takeWhile } from 'es-toolkit';
import { trimBlankLines } from '../common/text';
import { parseSpans } from './parseSpans';
import { createPlainBlocks, mayContainMarkup, type TextBlock } from './textBlocks';

/** Markers of quotes and lists that are nested deeper than this stay text. */
const MAX_NESTING_LEVEL = 6;

/** The first alternative skips a quoted line, whose fences are parsed after its marker is removed. */
const FENCE_PATTERN = /^> .*|(?<![`\\])(`{3,})(?!`)([^]*?)\1(?!`)/gm;
const QUOTE_START_PATTERN = /^> +\S/;
const QUOTE_MARKER_PATTERN = /^>(?: |$)/;
const LIST_MARKER_PATTERN = /^(-|\d{1,9}[.)]) (?=.*[^\s-])/;
const MARKER_ESCAPE_PATTERN = /^\\(?=[->] )|(?<=^\d{1,9})\\(?=\. )/gm;
const DIFF_LINE_PATTERN = /^(?:\+|@@ )/;

/** Any other word after an opening fence is the first line of the code. */
const LANGUAGE_NAMES = new Set(
  `bash bat c c# c++ clojure cmake console cpp cs csharp css csv dart diff dockerfile elixir erlang fsharp go golang
  gradle graphql groovy haskell hcl html http ini java javascript js json json5 jsonc jsx julia kotlin kt latex log lua
  makefile markdown matlab md mermaid nginx objc objective-c ocaml perl php plaintext powershell proto protobuf ps1 py
  python r rb rs ruby rust sass scala scss sh shell solidity sql svelte swift terraform tex text toml ts tsx txt
  typescript vue xml yaml yml zig zsh`.split(/\s+/),
);

function parseFencedCode(content: string): TextBlock {
  const [firstLine = '', ...otherLines] = content.split('\n');
  const remainder = trimBlankLines(otherLines.join('\n'));
  const language = firstLine.trim().toLowerCase();
  return remainder !== '' && LANGUAGE_NAMES.has(language)
    ? { type: 'code', text: remainder, language }
    : { type: 'code', text: trimBlankLines(content) };
}

/** Whether the lines around `lineIndex`, up to a blank line, include one that occurs only in a diff. */
function isInDiff(lines: string[], lineIndex: number): boolean {
  return [lines.slice(0, lineIndex).reverse(), lines.slice(lineIndex)].some((neighbors) =>
    takeWhile(neighbors, (line) => line !== '').some((line) => DIFF_LINE_PATTERN.test(line)),
  );
}

function parseLines(lines: string[], level: number): TextBlock[] {
  const blocks: TextBlock[] = [];
  let paragraphLines: string[] = [];
  const closeParagraph = (): void => {
    const paragraph = trimBlankLines(paragraphLines.join('\n')).replace(MARKER_ESCAPE_PATTERN, '');
    if (paragraph !== '') blocks.push({ type: 'paragraph', spans: parseSpans(paragraph) });
    paragraphLines = [];
  };

  for (let index = 0; index < lines.length; index++) {
    const line = lines[index] ?? '';
    const marker = LIST_MARKER_PATTERN.exec(line)?.[1];
    if (QUOTE_START_PATTERN.test(line)) {
      closeParagraph();
      const quotedLines = takeWhile(lines.slice(index), (next) => QUOTE_MARKER_PATTERN.test(next));
      const content = quotedLines.map((next) => next.replace(QUOTE_MARKER_PATTERN, '')).join('\n');
      blocks.push({ type: 'quote', blocks: parseBlocks(content, level + 1) });
      index += quotedLines.length - 1;
    } else if (marker !== undefined && !(marker === '-' && isInDiff(lines, index))) {
      closeParagraph();
      const nestedLines = takeWhile(lines.slice(index + 1), (next) => /^[ \t]+\S/.test(next));
      const indentWidth = Math.min(...nestedLines.map((next) => next.search(/\S/)));
      const content = [line.slice(marker.length + 1), ...nestedLines.map((next) => next.slice(indentWidth))].join('\n');
      const item = { marker: marker === '-' ? '•' : marker, blocks: parseBlocks(content, level + 1) };
      const lastBlock = blocks.at(-1);
      if (lastBlock?.type === 'list') lastBlock.items.push(item);
      else blocks.push({ type: 'list', items: [item] });
      index += nestedLines.length;
    } else paragraphLines.push(line);
  }
  closeParagraph();
  return blocks;
}

function parseBlocks(text: string, level: number): TextBlock[] {
  if (level === MAX_NESTING_LEVEL) return [{ type: 'paragraph', spans: parseSpans(text) }];
  const blocks: TextBlock[] = [];
  let proseIndex = 0;
  const appendProse = (endIndex: number): void => {
    const prose = text.slice(proseIndex, endIndex);
    blocks.push(...parseLines((proseIndex === 0 ? prose : prose.replace(/^ +/, '')).split('\n'), level));
  };
  for (const { 0: source, 2: content = '', index } of text.matchAll(FENCE_PATTERN)) {
    // Fences on one line are a code span.
    if (!content.includes('\n') || content.trim() === '') continue;
    appendProse(index);
    blocks.push(parseFencedCode(content));
    proseIndex = index + source.length;
  }
  appendProse(text.length);
  return blocks;
}

export function parseMessageText(text: string): TextBlock[] {
  return mayContainMarkup(text) ? parseBlocks(text.replaceAll('\r\n', '\n'), 0) : createPlainBlocks(text);
}
