// ─── fetchPageMetadata ───────────────────────────────────────────────────────
// Reads a page's title, description and image. Every request goes through the guarded client.

import { MIMEType } from 'node:util';
import { runInNewContext } from 'node:vm';
import { SECOND_MS } from '@domain/common/durations';
import { truncateText } from '@domain/common/text';
import type { PageMetadata } from '@domain/messages/linkPreview';
import { parseWebUrl } from '@domain/messages/linkUrls';
import type { OutboundFetch, OutboundRequest } from '../common/outboundHttp';

const MAX_TITLE_LENGTH = 200;
const MAX_DESCRIPTION_LENGTH = 300;
const MAX_IMAGE_URL_LENGTH = 2000;
const PARSE_TIMEOUT_MS = 3 * SECOND_MS;

const PREVIEW_REQUEST: OutboundRequest = {
  headers: { 'user-agent': 'Mozilla/5.0 (compatible; HalyardBot/1.0)', accept: 'text/html,*/*;q=0.8' },
  isTruncationAllowed: true,
};

function normalizeField(text: string | undefined, maxLength: number): string | null {
  return truncateText(text?.replace(/[\s\p{Cc}]+/gu, ' ').trim() ?? '', maxLength) || null;
}

function isImageResponse(response: Response): boolean {
  return response.ok && /^image\//i.test(response.headers.get('content-type') ?? '');
}

/** Readers' devices load the image, so it is kept only if it exists at an address that the client allows. */
async function verifyImageUrl(fetchOutbound: OutboundFetch, imageUrl: string | null): Promise<string | null> {
  if (imageUrl === null || imageUrl.length > MAX_IMAGE_URL_LENGTH) return null;
  const response = await fetchOutbound(imageUrl, { ...PREVIEW_REQUEST, maxBodyBytes: 0 }).catch(() => null);
  return response && isImageResponse(response) ? imageUrl : null;
}

async function parsePage(response: Response, charset: string | undefined): Promise<PageMetadata> {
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
  const scraping = runInNewContext('scrapeHtml()', { scrapeHtml }, { timeout: PARSE_TIMEOUT_MS }) as ReturnType<
    typeof scrapeHtml
  >;
  const { result } = await scraping;
  const imageReference = (result.ogImage ?? result.twitterImage)?.[0]?.url;
  return {
    title: normalizeField(result.ogTitle ?? result.twitterTitle, MAX_TITLE_LENGTH),
    description: normalizeField(result.ogDescription ?? result.twitterDescription, MAX_DESCRIPTION_LENGTH),
    imageUrl: imageReference === undefined ? null : (parseWebUrl(imageReference, response.url)?.href ?? null),
  };
}

/** Resolves to null when the response has nothing to show, and rejects when the request or the parsing fails. */
export async function fetchPageMetadata(fetchOutbound: OutboundFetch, url: string): Promise<PageMetadata | null> {
  const response = await fetchOutbound(url, PREVIEW_REQUEST);
  if (isImageResponse(response)) return { title: null, description: null, imageUrl: url };
  const contentType = new MIMEType(response.headers.get('content-type') ?? 'text/html');
  if (!response.ok || !contentType.subtype.includes('html')) return null;
  const metadata = await parsePage(response, contentType.params.get('charset') ?? undefined);
  if (metadata.title === null && metadata.description === null) return null;
  return { ...metadata, imageUrl: await verifyImageUrl(fetchOutbound, metadata.imageUrl) };
}
