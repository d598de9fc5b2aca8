// ─── linkCards ───────────────────────────────────────────────────────────────
// Which links of a message get a card, and of which kind. Only a web card needs a fetch.

import { getSiteName, parseWebUrl } from './linkUrls';

const MAX_CARD_COUNT = 3;

/** Tested against the host without `www.`, followed by the path. */
const MEETING_URL_PATTERNS = {
  Zoom: /^(?:[\w-]+\.)*(?:zoom\.us|zoom\.com|zoomgov\.com)\/(?:j|my|s|w|wc)\/./,
  'Google Meet': /^meet\.google\.com\/(?:[a-z]{3}-[a-z]{4}-[a-z]{3}|lookup\/.)/i,
  'Microsoft Teams': /^teams\.(?:microsoft\.(?:com|us)|live\.com|cloud\.microsoft)\/(?:l\/meetup-join|meet)\/./,
  Webex: /^(?:[\w-]+\.)+webex\.com\/(?:(?:meet|join|wbxmjs\/joinservice)\/.|[^/]+\/j\.php)/,
  Jitsi: /^(?:meet\.jit\.si|8x8\.vc)\/./,
};

export type LinkCard = { url: string } & (
  { type: 'web' } | { type: 'email'; address: string } | { type: 'meeting'; provider: string }
);

function classifyLink(url: string): LinkCard | null {
  const address = /^mailto:([^?]+)/i.exec(url)?.[1];
  if (address !== undefined) return { type: 'email', url, address };
  const webUrl = parseWebUrl(url);
  if (!webUrl) return null;
  const location = `${getSiteName(url)}${webUrl.pathname}`;
  const provider = Object.entries(MEETING_URL_PATTERNS).find(([, pattern]) => pattern.test(location))?.[0];
  return provider === undefined ? { type: 'web', url } : { type: 'meeting', url, provider };
}

/** A removed card still counts towards the limit, so that no other one takes its position. */
export function listLinkCards(urls: string[], removedCardUrls: string[] = []): LinkCard[] {
  return urls
    .flatMap((url) => classifyLink(url) ?? [])
    .slice(0, MAX_CARD_COUNT)
    .filter(({ url }) => !removedCardUrls.includes(url));
}
