// ─── parseAddressList ────────────────────────────────────────────────────────
// Finds the email addresses in pasted text: a list, a spreadsheet's cells, or a mail client's recipients.

import { uniq } from 'es-toolkit';
import { emailSchema } from '../auth/user';

export interface AddressList {
  /** In lower case, each once, in the order of the text. */
  emails: string[];
  /** The entries that are not addresses, as they were written. */
  invalidEntries: string[];
}

const COLUMN_HEADER_PATTERN = /^(?:work )?e-?mails?(?: address(?:es)?)?$/i;
/** `"Lee, Ana" <address>`, `Lee, Ana <address>` or `Ana Lee <address>`, from the start of a cell. */
const NAMED_ADDRESS_PATTERN = /(?:^|[,;\t])\s*(?:"[^"<>]*"\s*|[^<>@,;\t.]*,[^<>@,;\t]*|[^<>@,;\t]*)<([^<>]*)>/g;

function stripAddress(word: string): string {
  return word.replace(/^['"“‘([<]+|['"”’)\]>.]+$/g, '').replace(/^mailto:/i, '');
}

/** In a table, the other cells of a row with an address hold names and titles. */
function listEntries(line: string, isTable: boolean): string[] {
  const cells = line.replace(NAMED_ADDRESS_PATTERN, ',$1,').split(/[,;\t、]/);
  const hasAddress = line.includes('@');
  return cells
    .map((cell) => cell.trim())
    .flatMap((cell) => {
      if (!cell.includes('@')) return cell === '' || (hasAddress && isTable) ? [] : cell;
      const addressWords = cell.split(/\s+/).filter((word) => word.includes('@'));
      // A space inside an address makes its start ambiguous, as in `ana lee@example.com`.
      const isAmbiguous = /(?:^|\s)\p{Ll}[^\s@]*\s+[^\s@(]*@|\s@|@\s/u.test(cell.replace(/\s+and\s+/g, ' '));
      return isAmbiguous ? cell : addressWords.map(stripAddress);
    });
}

export function parseAddressList(text: string): AddressList {
  const lines = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .split(/[\r\n]+/);
  const isHeaderRow = (line: string): boolean =>
    !line.includes('@') && line.split(/[,;\t]/).some((cell) => COLUMN_HEADER_PATTERN.test(cell.trim()));
  const isTable = lines.some(isHeaderRow);
  const results = lines
    .filter((line) => !isHeaderRow(line))
    .flatMap((line) => listEntries(line, isTable || line.includes('\t')))
    .map((entry) => ({ entry, email: emailSchema.safeParse(entry).data }));
  return {
    emails: uniq(results.flatMap(({ email }) => email ?? [])),
    invalidEntries: uniq(results.flatMap(({ entry, email }) => (email === undefined ? entry : []))),
  };
}
