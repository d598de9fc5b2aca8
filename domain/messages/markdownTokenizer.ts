// ─── markdownTokenizer ───────────────────────────────────────────────────────
// markdown-it, configured for chat: no HTML, headings, tables or images, and only links that are safe to open.

import MarkdownIt from 'markdown-it';
import { APP_URL_SCHEME, isOpenableUrl } from './linkUrls';

/** markdown-it discards content that is nested deeper than this. */
export const MAX_NESTING_LEVEL = 12;

const RULE_NAMES = [
  'autolink',
  'backticks',
  'blockquote',
  'emphasis',
  'escape',
  'fence',
  'link',
  'linkify',
  'list',
  'strikethrough',
];

const ADDED_TOP_LEVEL_DOMAINS = ['app', 'blog', 'cloud', 'dev', 'page', 'site', 'tech', 'xyz'];

/**
 * Many top-level domains are also file extensions or property names (`views.py`, `user.id`). So an address
 * without a scheme needs `www.`, a top-level domain that is rarely anything else, or a path.
 */
const EVIDENT_ADDRESS_PATTERN =
  /^www\.|\.(?:com|org|net|edu|gov|io|co|dev|eu|uk|de|fr|nl|es|ch|ca|au|nz|jp|br|ru|cn|рф)(?:$|[?#])|^[^/]+\.(?!(?:md|py)\/)[^./]+\//i;

export const markdownTokenizer = new MarkdownIt('zero', { linkify: true, maxNesting: MAX_NESTING_LEVEL }).enable(
  RULE_NAMES,
);

markdownTokenizer.validateLink = isOpenableUrl;
markdownTokenizer.normalizeLink = (url: string): string => url;
markdownTokenizer.normalizeLinkText = (text: string): string => text;

// CommonMark continues a quote or list item on a following unmarked line. In a chat, that line is the reply.
markdownTokenizer.block.ruler.before(
  'paragraph',
  'unmarked_line',
  (state, line, _endLine, isLookahead) =>
    isLookahead && (state.parentType === 'blockquote' || (state.sCount[line] ?? 0) < state.blkIndent),
  { alt: ['blockquote', 'paragraph'] },
);

markdownTokenizer.linkify
  .set({ fuzzyLink: true })
  .tlds(ADDED_TOP_LEVEL_DOMAINS, true)
  .add(`${APP_URL_SCHEME}:`, { validate: (text, index, linkify) => linkify.testSchemaAt(text, 'https:', index) });

// A match that is left without a scheme fails `validateLink` and stays text.
markdownTokenizer.linkify.normalize = (match): void => {
  if (match.schema === '' && EVIDENT_ADDRESS_PATTERN.test(match.url)) match.url = `https://${match.url}`;
  if (match.schema === 'mailto:') match.url = match.url.replace(/^(?:mailto:)?/i, 'mailto:');
};

// A path may contain `~`, so a link would otherwise swallow the end of its strikethrough.
const matchLinkAtStart = markdownTokenizer.linkify.matchAtStart.bind(markdownTokenizer.linkify);
markdownTokenizer.linkify.matchAtStart = (text): ReturnType<typeof matchLinkAtStart> =>
  matchLinkAtStart(text.replace(/~~(?!\w).*/s, ''));
