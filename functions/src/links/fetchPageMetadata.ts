// ─── fetchPageMetadata ───────────────────────────────────────────────────────
// Reads a page's title, description and image. Every request goes through the guarded client.

import { MIMEType } from 'node:util';
import { runInNewContext } from 'node:vm';
import { SECOND_MS } from '@domain/common/durations';
import { truncateText } from '@domain/common/text';
import { parseWebUrl } from '@domain/messages/linkUrls';
import type { OutboundFetch, OutboundRequest } from '../common/outboundHttp';
import { fetchPreviewImage, PREVIEW_USER_AGENT } from './fetchPreviewImage';

const MAX_TITLE_LENGTH = 200;
const MAX_DESCRIPTION_LENGTH = 300;
const PARSE_TIMEOUT_MS = 3 * SECOND_MS;

const PREVIEW_REQUEST: OutboundRequest = {
  headers: { 'user-agent': PREVIEW_USER_AGENT, accept: 'text/html,*/*;q=0.8' },
  isTruncationAllowed: true,
};

interface PageTexts {
  title: string | null;
  description: string | null;
}

interface ParsedPage extends PageTexts {
  imageUrl: string | null;
}

export interface PageMetadata extends PageTexts {
  imageDataUrl: string | null;
}

function normalizeField(text: string | undefined, maxLength: number): string | null {
  return truncateText(text?.replace(/[\s\p{Cc}]+/gu, ' ').trim() ?? '', maxLength) || null;
}

async function parsePage(response: Response, charset: string | undefined): Promise<ParsedPage> {
  const [{ decodeBuffer }, { default: scrapeMetadata }] = await Promise.all([
    import('encoding-sniffer'),
    import('open-graph-scraper'),
  ]);
  const html = decodeBuffer(Buffer.from(await response.arrayBuffer()), {
    transportLayerEncodingLabel: charset,
    defaultEncoding: 'utf-8',
    maxBytes: 16 * 1024,
  });
  const scrapeHtml = (): ReturnType<typeof scrapeMetadata> => scrapeMetadata({ html, onlyGetOpenGraphInfo: ['image'] });
  // Parsing is synchronous, and quadratic on some markup. Only a vm timeout can interrupt it.
  const metadataPromise = runInNewContext('scrapeHtml()', { scrapeHtml }, { timeout: PARSE_TIMEOUT_MS }) as ReturnType<
    typeof scrapeHtml
  >;
  const { result } = await metadataPromise;
  const imageReference = (result.ogImage ?? result.twitterImage)?.[0]?.url;
  return {
    title: normalizeField(result.ogTitle ?? result.twitterTitle, MAX_TITLE_LENGTH),
    description: normalizeField(result.ogDescription ?? result.twitterDescription, MAX_DESCRIPTION_LENGTH),
    imageUrl: imageReference === undefined ? null : (parseWebUrl(imageReference, response.url)?.href ?? null),
  };
}

/** Resolves to null when the response has no metadata, and rejects when the request or the parsing fails. */
export async function fetchPageMetadata(fetchOutbound: OutboundFetch, url: string): Promise<PageMetadata | null> {
  const response = await fetchOutbound(url, PREVIEW_REQUEST);
  if (!response.ok) return null;
  const contentType = new MIMEType(response.headers.get('content-type') ?? 'text/html');
  // `response` is truncated at a page's size limit, which is below an image's.
  if (contentType.type === 'image')
    return { title: null, description: null, imageDataUrl: await fetchPreviewImage(fetchOutbound, response.url) };
  if (!contentType.subtype.includes('html')) return null;

  const { imageUrl, ...texts } = await parsePage(response, contentType.params.get('charset') ?? undefined);
  if (texts.title === null && texts.description === null) return null;
  const imageDataUrl = imageUrl === null ? null : await fetchPreviewImage(fetchOutbound, imageUrl).catch(() => null);
  return { ...texts, imageDataUrl };
}
