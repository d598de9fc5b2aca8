// ─── apps ────────────────────────────────────────────────────────────────────
// Serves the apps' HTTP function on loopback, for Slack's own clients in the functions tests.

import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { LogLevel, WebClient } from '@slack/web-api';
import { LocalBackend } from '@dev/seed/localBackend';
import { routeAppRequest } from '@functions/apps/serveAppRequest';
import { clock } from './functions';

const server = createServer(async (request, response) => {
  const { method, url, headers } = request;
  const result = await routeAppRequest(backend.dependencies, {
    method,
    url,
    headers,
    body: await buffer(request),
  }).catch((error) => ({ status: 500, headers: {}, body: error.stack }));
  response.writeHead(result.status, result.headers).end(result.body);
});

const getAppsUrl = () => `http://127.0.0.1:${server.address().port}`;

export const backend = new LocalBackend({
  clock,
  getAppSettings: () => ({ APPS_URL: getAppsUrl(), WEB_URL: 'https://chat.example.test' }),
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => server.close().closeAllConnections());

export function getClientOptions() {
  return { slackApiUrl: `${getAppsUrl()}/api/`, retryConfig: { retries: 0 }, logLevel: LogLevel.ERROR };
}

export function createClient(token) {
  return new WebClient(token, getClientOptions());
}

/** Resolves to Slack's name of the call's error, or to `ok`. */
export function getErrorName(call) {
  return call.then(
    () => 'ok',
    (error) => error.data?.error ?? String(error),
  );
}

/** Resolves to the status and the body. */
export async function postBody(url, body, headers = {}) {
  const text = typeof body === 'string' || body instanceof URLSearchParams ? body : JSON.stringify(body);
  const response = await fetch(url, { method: 'POST', headers, body: text });
  return `${response.status} ${await response.text()}`;
}
