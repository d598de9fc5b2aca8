// ─── text ────────────────────────────────────────────────────────────────────
// Unicode-aware string operations.

/** Keeps the first `maxLength` code points. */
export function truncateText(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Removes letter case and accents, for comparison. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Whether `name` contains every word of a typed filter, ignoring case, accents and a leading `#` or `@`. */
export function matchesNameFilter(name: string, filter: string): boolean {
  const foldedName = foldText(name);
  return foldText(filter)
    .replace(/^\s*[#@]/, '')
    .split(/\s+/)
    .every((word) => foldedName.includes(word));
}
