// ─── findAddresses ───────────────────────────────────────────────────────────
// Finds the web and email addresses in plain text, and the end index of each within its sentence.

import { sortBy } from 'es-toolkit';
import { UNSPACED_CHARACTER, WORD_CHARACTER } from '../common/text';
import { APP_URL_SCHEME } from './linkUrls';
import { markdownTokenizer } from './markdownTokenizer';

interface AddressMatch {
  startIndex: number;
  endIndex: number;
  url: string;
}

const HOST_LABEL = `(?:(?:${WORD_CHARACTER}|[_-])+|${UNSPACED_CHARACTER}[\\p{L}\\p{M}\\p{N}_-]*)`;
const ORIGIN_PATTERN = new RegExp(
  `(?<![a-z\\d])(?:https?|${APP_URL_SCHEME})://(?:[\\w.~%:+-]+@)?` +
    `(?:\\[[\\da-f:.]+\\]|${HOST_LABEL}(?:\\.${HOST_LABEL})*)(?::\\d+)?`,
  'giu',
);
const UNSPACED_CHARACTERS_PATTERN = new RegExp(UNSPACED_CHARACTER, 'gu');
const PATH_PATTERN =
  /^[/?#][^\s\p{Cc}<>"`“”„«»—…、。，：；！？（）「」『』【】《》〈〉\u200b\u200e\u200f\u2066-\u2069]*/u;
/** A Japanese or Korean particle after an ASCII path. In the title of a wiki page it belongs to the address. */
const ATTACHED_PARTICLE_PATTERN = /^(?!\/wiki\/)([!-~]*[a-z\d])[\u3040-\u309f\uac00-\ud7af].*/i;
const SENTENCE_PUNCTUATION = ".,:;!?'’*–،؛؟।";
const OPENING_BRACKETS = '([{';
const CLOSING_BRACKETS = ')]}';

const ADDED_TOP_LEVEL_DOMAINS = ['app', 'blog', 'cloud', 'dev', 'page', 'site', 'tech', 'xyz'];

/**
 * Many top-level domains are also file extensions or property names (`views.py`, `user.id`, `System.IO`). So an
 * address without a scheme needs `www.`, a top-level domain that is rarely anything else, or a path.
 */
const UNAMBIGUOUS_ADDRESS_PATTERN =
  /^[wW]{3}\.|\.(?:com|COM|org|net|edu|gov|io|co|dev|eu|uk|de|fr|nl|es|ch|ca|au|nz|jp|br|ru|cn|рф)(?::\d+)?(?:$|[?#])|^[^/]+\.(?!(?:md|py)\/)[^./A-Z]+\//;
/** `icon@2x.png` and `react@19.0.0-rc.ab`. */
const VERSIONED_NAME_PATTERN = /@\d+(?:x\.\w+$|\.\d)/;

const { linkify } = markdownTokenizer;
linkify.set({ fuzzyLink: true }).tlds(ADDED_TOP_LEVEL_DOMAINS, true);

/** Returns the path, query and fragment at the start of `text`, without the punctuation of the surrounding sentence. */
function readPath(text: string): string {
  const path = (PATH_PATTERN.exec(text)?.[0] ?? '').replace(ATTACHED_PARTICLE_PATTERN, '$1');
  let endIndex = 0;
  for (let depth = 0; endIndex < path.length; endIndex++) {
    if (OPENING_BRACKETS.includes(path.charAt(endIndex))) depth++;
    else if (CLOSING_BRACKETS.includes(path.charAt(endIndex)) && --depth < 0) break;
  }
  while (endIndex > 0 && (SENTENCE_PUNCTUATION + OPENING_BRACKETS).includes(path.charAt(endIndex - 1))) endIndex--;
  return path.slice(0, endIndex);
}

function findUrls(text: string): AddressMatch[] {
  return Array.from(text.matchAll(ORIGIN_PATTERN), ({ 0: origin, index }) => {
    const url = origin + readPath(text.slice(index + origin.length));
    return { startIndex: index, endIndex: index + url.length, url };
  });
}

function findSchemelessAddresses(text: string): AddressMatch[] {
  const matches = linkify.match(text.replace(UNSPACED_CHARACTERS_PATTERN, ' ')) ?? [];
  return matches.flatMap(({ schema, raw, index: startIndex, lastIndex }) => {
    // Part of a file path or of a URL with another scheme, such as a database's connection string.
    if (/:\/\/[!-~]*$|[/\\]$/.test(text.slice(0, startIndex))) return [];
    if (schema === 'mailto:') {
      const isRemotePath = /^:[\w~/]/.test(text.slice(lastIndex));
      if (isRemotePath || VERSIONED_NAME_PATTERN.test(raw)) return [];
      return { startIndex, endIndex: lastIndex, url: raw.replace(/^(?:mailto:)?/i, 'mailto:') };
    }
    const host = raw.replace(/[/?#].*/s, '');
    const address = host + readPath(text.slice(startIndex + host.length));
    if (schema !== '' || !UNAMBIGUOUS_ADDRESS_PATTERN.test(address)) return [];
    return { startIndex, endIndex: startIndex + address.length, url: `https://${address}` };
  });
}

/** The matches are in reading order and do not overlap. */
export function findAddresses(text: string): AddressMatch[] {
  let previousEndIndex = 0;
  return sortBy([...findUrls(text), ...findSchemelessAddresses(text)], ['startIndex']).filter((match) => {
    if (match.startIndex < previousEndIndex) return false;
    previousEndIndex = match.endIndex;
    return true;
  });
}
