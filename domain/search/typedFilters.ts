// ─── typedFilters ────────────────────────────────────────────────────────────
// Parses the filters that are typed into the search box, such as `from:Bo`, `after:2026-03-15` and `-draft`.

import { maxBy } from 'es-toolkit';
import { foldText } from '../common/text';
import { normalizeQuotationMarks } from './matchesQuery';
import type { SearchFilters } from './searchCallables';

/** The first alternative skips a quoted phrase, in which nothing is a filter. */
const FILTER_PATTERN = /"[^"]*"?|(?<=^|\s)(in: ?|from: ?|has:|is:|before:|after:|-(?=["\p{L}\p{N}]))("[^"]*"?|\S*)/giu;
const DATE_PATTERN = /^(\d{4})(?:[-/.](\d\d?)(?:[-/.](\d\d?))?)?$/;
const DAY_OFFSETS: Record<string, number> = { today: 0, yesterday: -1 };

export const SEARCH_SCOPES = ['all', 'decision', 'task', 'meeting', 'message', 'file', 'person', 'channel'] as const;

export type SearchScope = (typeof SEARCH_SCOPES)[number];
type FilterName = 'in' | 'from' | 'has' | 'is' | 'before' | 'after' | '-';
export type FilterChanges = Partial<SearchFilters> & { scope?: SearchScope; excludedWord?: string };

export interface TypedFilter {
  name: FilterName;
  /** Without quotation marks, `#` or `@`, except for an excluded phrase. */
  value: string;
  /** Whether a space follows it. */
  isComplete: boolean;
  textBefore: string;
  textAfter: string;
}

export interface FilterChoice {
  label: string;
  changes: FilterChanges;
}

/** `remainingText` is the search box's text without the filter. */
type FilterResolution = { changes: FilterChanges; remainingText: string } | 'incomplete' | 'unknown' | 'ambiguous';

/** The values that `has:` and `is:` accept. */
export const KEYWORD_CHOICES: Record<'has' | 'is', FilterChoice[]> = {
  has: [
    { label: 'file', changes: { hasFile: true } },
    { label: 'link', changes: { hasLink: true } },
  ],
  is: SEARCH_SCOPES.slice(1).map((scope) => ({ label: scope, changes: { scope } })),
};

export function findTypedFilter(typedText: string): TypedFilter | null {
  const text = normalizeQuotationMarks(typedText);
  for (const { 0: match, 1: prefix, 2: value = '', index } of text.matchAll(FILTER_PATTERN)) {
    if (prefix === undefined) continue;
    const name = prefix.toLowerCase().replace(/: ?/, '') as FilterName;
    const textAfter = typedText.slice(index + match.length);
    return {
      name,
      value: name === '-' ? value : value.replace(/^[#@]|"/g, ''),
      isComplete: textAfter !== '',
      textBefore: typedText.slice(0, index),
      textAfter,
    };
  }
  return null;
}

export function removeTypedFilter({ textBefore, textAfter }: TypedFilter): string {
  return textBefore + textAfter.trimStart();
}

/** The local start and end of a day, a month or a year. Null if `value` is none. */
function parsePeriod(value: string, now: number): { startTime: number; endTime: number } | null {
  const today = new Date(now);
  const dayOffset = Object.hasOwn(DAY_OFFSETS, value) ? DAY_OFFSETS[value] : undefined;
  if (dayOffset !== undefined) {
    const getTime = (offset: number): number =>
      new Date(today.getFullYear(), today.getMonth(), today.getDate() + offset).getTime();
    return { startTime: getTime(dayOffset), endTime: getTime(dayOffset + 1) };
  }
  const [, yearText, monthText, dayText] = DATE_PATTERN.exec(value) ?? [];
  const [year, monthIndex, day] = [Number(yearText), Number(monthText ?? 1) - 1, Number(dayText ?? 1)];
  const start = new Date(year, monthIndex, day);
  if (start.getFullYear() !== year || start.getMonth() !== monthIndex) return null;
  const end = dayText ? new Date(year, monthIndex, day + 1) : new Date(year, monthText ? monthIndex + 1 : 12);
  return { startTime: start.getTime(), endTime: end.getTime() };
}

/** A name can span the words after the filter's value, so a space does not end one that is still being typed. */
function resolveChoice(filter: TypedFilter, choices: FilterChoice[], isSubmitted: boolean): FilterResolution {
  const value = foldText(filter.value);
  const typedName = value + foldText(filter.textAfter);
  const names = choices.map(({ label, changes }) => ({
    changes,
    words: foldText(label).split(' '),
    text: foldText(label),
  }));
  if (!isSubmitted && names.some(({ text }) => text.startsWith(typedName))) return 'incomplete';

  const wholeNames = names.filter(({ text }) => `${typedName} `.startsWith(`${text} `));
  const longestName = maxBy(wholeNames, ({ text }) => text.length);
  const [match, otherMatch] =
    [
      wholeNames.filter(({ text }) => text === longestName?.text),
      names.filter(({ words }) => words.some((word) => word === value || `${word}s` === value)),
      names.filter(({ words }) => value !== '' && words.some((word) => word.startsWith(value))),
      names.filter(({ text }) => value !== '' && text.includes(value)),
    ].find(({ length }) => length > 0) ?? [];
  if (!match || otherMatch) return match ? 'ambiguous' : 'unknown';
  const extraWordCount = longestName ? Math.max(0, longestName.words.length - value.split(' ').length) : 0;
  const textAfter = filter.textAfter.trimStart().split(' ').slice(extraWordCount).join(' ');
  return { changes: match.changes, remainingText: removeTypedFilter({ ...filter, textAfter }) };
}

/** `choices` are the valid values of `in:`, `from:`, `has:` or `is:`. `before:` and `after:` exclude their date. */
export function resolveTypedFilter(
  filter: TypedFilter,
  choices: FilterChoice[],
  { isSubmitted, now }: { isSubmitted: boolean; now: number },
): FilterResolution {
  const { name, value, isComplete } = filter;
  if (!isComplete && !isSubmitted) return 'incomplete';
  const remainingText = removeTypedFilter(filter);
  if (name === '-') return { changes: { excludedWord: value.replace(/^"[^"]*$/, '$&"') }, remainingText };
  if (name !== 'before' && name !== 'after') return resolveChoice(filter, choices, isSubmitted);
  const period = parsePeriod(value.toLowerCase(), now);
  if (!period) return 'unknown';
  return { changes: name === 'before' ? { endTime: period.startTime } : { startTime: period.endTime }, remainingText };
}
