// ─── linkSite ────────────────────────────────────────────────────────────────
// A stand-in for the web: the pages that link previews are fetched from in a local stack.

import { createReadStream } from 'node:fs';
import type { RequestListener } from 'node:http';
import { getStackAddress } from '../stack/stackEnvironment';
import { getServiceUrl } from '../stackAddresses';

export const ARTICLE_PATH = '/blog/spring-release/';

function buildPage(title: string, description: string, imagePath: string): string {
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>${title}</title>
<meta property="og:description" content="${description}"><meta property="og:image" content="${imagePath}">
<h1>${title}</h1><p>${description}</p><p>This page is served by Halyard’s local stack.</p>`;
}

const PAGES_BY_PATH = new Map([
  [
    ARTICLE_PATH,
    buildPage(
      'What’s new in the spring release',
      'Faster checkout, a three-step onboarding &amp; a yearly plan.',
      'cover.png',
    ),
  ],
  ['/handbook', buildPage('Northwind handbook', 'How we plan, review and ship our work.', 'missing.png')],
]);

export function getLinkSiteUrl(path: string): string {
  return getServiceUrl(getStackAddress(), 'linkSite') + path;
}

export const handleLinkSiteRequest: RequestListener = (request, response) => {
  const path = request.url?.split('?')[0] ?? '';
  const page = PAGES_BY_PATH.get(path);
  if (page !== undefined) response.writeHead(200, { 'Content-Type': 'text/html' }).end(page);
  else if (path === '/spring') response.writeHead(302, { Location: ARTICLE_PATH }).end();
  else if (path === `${ARTICLE_PATH}cover.png`)
    createReadStream('dev/links/cover.png').pipe(response.writeHead(200, { 'Content-Type': 'image/png' }));
  else response.writeHead(path === '/favicon.ico' ? 204 : 404).end();
};
