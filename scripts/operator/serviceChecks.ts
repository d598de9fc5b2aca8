// ─── serviceChecks ───────────────────────────────────────────────────────────
// Sends each of the operator's services the requests that the functions and the web app send it.

import { createECDH, randomUUID } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import { GENERIC_MIME } from '@domain/media/attachment';
import { sendHandleMessage } from '@functions/calls/janusApi';
import { createJanusRoomProvider } from '@functions/calls/janusRoomProvider';
import type { ObjectStore } from '@functions/ports/objectStore';
import type { Settings } from '@functions/settings';

const TIMEOUT_MS = 20 * SECOND_MS;
/** The header of a WAV file with SILENCE_BYTES of 16 kHz, 16-bit mono samples. */
const WAV_HEADER_HEX = '5249464624fa000057415645666d74201000000001000100803e0000007d0000020010006461746100fa0000';
const SILENCE_BYTES = 64_000;

export function createSilentAudio(): Blob {
  return new Blob([Buffer.from(WAV_HEADER_HEX, 'hex'), Buffer.alloc(SILENCE_BYTES)], { type: 'audio/wav' });
}

async function sendCorsRequest(
  url: string,
  origin: string,
  description: string,
  init: RequestInit & { headers?: Record<string, string> },
): Promise<Response> {
  const response = await fetch(url, {
    ...init,
    headers: { ...init.headers, Origin: origin },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`${description} from ${origin} returned status ${response.status}`);
  if (![origin, '*'].includes(response.headers.get('Access-Control-Allow-Origin') ?? ''))
    throw new Error(`The CORS rules do not allow ${description} from ${origin}`);
  return response;
}

/** Uploads, downloads and deletes one object as a browser at `webUrl` does. */
export async function checkObjectStore(store: ObjectStore, webUrl: string | undefined): Promise<void> {
  if (!webUrl) throw new Error('WEB_URL is not set, so the CORS rules cannot be checked');
  const { origin } = new URL(webUrl);
  const key = `deployment-checks/${randomUUID()}`;
  if ((await store.getObjectSize(key)) !== null) throw new Error(`The store reports the missing key ${key} as present`);
  const upload = { key, uploadId: await store.createUpload(key) };
  try {
    const partUrl = await store.signPartUrl(upload, { partNumber: 1, sizeBytes: 1 }, MINUTE_MS);
    const headers = { 'Access-Control-Request-Method': 'PUT', 'Access-Control-Request-Headers': 'content-type' };
    await sendCorsRequest(partUrl, origin, 'the preflight of PUT', { method: 'OPTIONS', headers });
    await sendCorsRequest(partUrl, origin, 'PUT', { method: 'PUT', body: new Uint8Array(1) });
    await store.completeUpload(upload, (await store.listParts(upload)) ?? []);
    const url = await store.signDownloadUrl(key, {
      fileName: 'check',
      mime: GENERIC_MIME,
      signedAt: Date.now(),
      lifetimeMs: MINUTE_MS,
    });
    await sendCorsRequest(url, origin, 'GET', {});
    const unsignedResponse = await fetch(url.replace(/\?.*/, ''), { signal: AbortSignal.timeout(TIMEOUT_MS) });
    if (unsignedResponse.ok) throw new Error('The bucket serves objects without a signature');
  } finally {
    await store.abortUpload(upload);
    await store.deleteObject(key);
  }
}

/** The web app's Content-Security-Policy names the object store only if its build had `S3_BUCKET_URL`. */
export async function checkWebPolicy(webUrl: string | undefined, bucketUrl: string): Promise<void> {
  if (!webUrl) throw new Error('WEB_URL is not set');
  const page = await (await fetch(webUrl, { signal: AbortSignal.timeout(TIMEOUT_MS) })).text();
  const { origin } = new URL(bucketUrl);
  if (!/img-src ([^;]*)/.exec(page)?.[1]?.split(' ').includes(origin))
    throw new Error(`The Content-Security-Policy of ${webUrl} allows no image from ${origin}`);
}

/** gorush responds with 400 to an empty list, which shows that the address and the authorization are correct. */
export async function checkPushGateway(settings: Settings<'pushGateway'>): Promise<void> {
  const authorization = settings.PUSH_GATEWAY_AUTHORIZATION;
  const { ok, status } = await fetch(settings.PUSH_GATEWAY_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...(authorization && { Authorization: authorization }) },
    body: JSON.stringify({ notifications: [] }),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!ok && status !== 400) throw new Error(`PUSH_GATEWAY_URL returned status ${status}`);
}

export function checkVapidKeys({ VAPID_PRIVATE_KEY, VAPID_PUBLIC_KEY }: Settings<'webPush'>): void {
  const keyPair = createECDH('prime256v1');
  keyPair.setPrivateKey(VAPID_PRIVATE_KEY, 'base64url');
  if (keyPair.getPublicKey('base64url') !== VAPID_PUBLIC_KEY)
    throw new Error('VAPID_PUBLIC_KEY does not belong to VAPID_PRIVATE_KEY');
}

export async function checkJanus(settings: Settings<'janus'>): Promise<void> {
  const provider = createJanusRoomProvider(() => settings);
  const roomName = `deployment-check-${randomUUID()}`;
  await provider.createRoom(roomName);
  await provider.destroyRoom(roomName);
  await sendHandleMessage(settings, { janus: 'ping', transaction: roomName });
}
