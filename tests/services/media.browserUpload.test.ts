import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { chromium } from '@playwright/test';
import { MINUTE_MS } from '@domain/common/durations';
import { getObjectStoreSettings } from '@dev/media/objectStoreSettings';
import { getStackAddress } from '@dev/stack/stackEnvironment';
import { getServiceUrl } from '@dev/stackAddresses';
import { createS3ObjectStore } from '@functions/media/s3ObjectStore';
import { checkObjectStore } from '../../scripts/operator/serviceChecks';
import { getLaunchOptions } from '../support/browser';

const PART_SIZES = [8 * 1024 * 1024, 1000];

const address = getStackAddress();
const webUrl = getServiceUrl(address, 'web');
const store = createS3ObjectStore(() => getObjectStoreSettings('seaweedS3'));

test("a browser at the web app's origin uploads parts to SeaweedFS, and reads a range across them", async () => {
  const key = randomUUID();
  const upload = { key, uploadId: await store.createUpload(key) };
  const server = createServer((_request, response) => response.end('Page')).listen(address.ports.web, address.host);
  await once(server, 'listening');
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    await page.goto(webUrl);
    for (const [index, sizeBytes] of PART_SIZES.entries()) {
      const url = await store.signPartUrl(upload, { partNumber: index + 1, sizeBytes }, MINUTE_MS);
      const status = await page.evaluate(
        (part) =>
          fetch(part.url, { method: 'PUT', body: new Blob([String(part.index).repeat(part.sizeBytes)]) }).then(
            (response) => response.status,
          ),
        { url, sizeBytes, index },
      );
      expect(status).toBe(200);
    }
    await store.completeUpload(upload, await store.listParts(upload));
    const url = await store.signDownloadUrl(key, {
      fileName: 'a.txt',
      mime: 'text/plain',
      signedAt: Date.now(),
      lifetimeMs: MINUTE_MS,
    });
    const text = await page.evaluate(
      (request) => fetch(request.url, { headers: { Range: request.range } }).then((response) => response.text()),
      { url, range: `bytes=${PART_SIZES[0] - 2}-${PART_SIZES[0] + 1}` },
    );
    expect(text).toBe('0011');
  } finally {
    await browser.close();
    server.close().closeAllConnections();
  }
}, 120_000);

test("check-deployment accepts the web app's origin and refuses another", async () => {
  await checkObjectStore(store, webUrl);
  await expect(checkObjectStore(store, 'https://other.example.test')).rejects.toThrow('https://other.example.test');
});
