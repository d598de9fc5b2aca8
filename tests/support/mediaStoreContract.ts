// ─── mediaStoreContract ──────────────────────────────────────────────────────
// The contract of the app's MediaStore, the functions and an object store together. It runs once per object store.

import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { parse as parseContentDisposition } from 'content-disposition';
import { DAY_MS } from '@domain/common/durations';
import { PLAIN_FILE_METADATA } from '@domain/media/attachment';
import { getObjectStoreSettings } from '@dev/media/objectStoreSettings';
import { LocalBackend } from '@dev/seed/localBackend';
import { createTeam } from '@dev/seed/team';
import { getStackAddress } from '@dev/stack/stackEnvironment';
import { getServiceUrl } from '@dev/stackAddresses';
import { PART_SIZE_BYTES } from '@functions/media/multipartUploads';
import { storeObjectChunks } from '@functions/media/objectStreams';
import { createS3ObjectStore } from '@functions/media/s3ObjectStore';
import { createPresignedMediaStore } from '@/services/media/presignedMediaStore';

const hashBytes = (bytes) => createHash('sha256').update(new Uint8Array(bytes)).digest('hex');

async function putPart({ file, offset, sizeBytes, url, signal }) {
  return (await fetch(url, { method: 'PUT', body: file.content.subarray(offset, offset + sizeBytes), signal })).status;
}

export function testMediaStoreContract(service: 'objectStore' | 'seaweedS3') {
  const objectStore = createS3ObjectStore(() => getObjectStoreSettings(service));
  const backend = new LocalBackend({ objectStore });
  const sendPart = jest.fn();
  let team;
  const mediaStore = createPresignedMediaStore({
    callFunction: (name, input) => backend.callFunction(team.ana, name, input),
    sendPart,
  });

  const createUpload = (content: Buffer, name = 'data.bin', mime = 'application/octet-stream', thumbnail?: Buffer) => ({
    ...team.general,
    messageId: randomUUID(),
    attachment: {
      ...PLAIN_FILE_METADATA,
      id: randomUUID(),
      name,
      mime,
      sizeBytes: content.length,
      hasThumbnail: !!thumbnail,
    },
    original: { sizeBytes: content.length, content },
    thumbnail: thumbnail ? { sizeBytes: thumbnail.length, content: thumbnail } : null,
  });
  const getUrl = async ({ workspaceId, attachment }, variant = 'original') =>
    (await mediaStore.urlFor({ workspaceId, variant, id: attachment.id })).url;
  const storeFile = async (...parameters) => {
    const upload = createUpload(...parameters);
    await mediaStore.upload(upload, () => undefined);
    return upload;
  };

  beforeAll(async () => {
    team = await createTeam(backend);
  });
  beforeEach(() => void sendPart.mockReset().mockImplementation(putPart));
  afterAll(() => backend.dependencies.firestore.terminate());

  test.each([
    ['Отчёт 報告.pdf', 100],
    ['100%.png', 100],
    ['a+b %41 & "final" \'copy\'; é.txt', 100],
    ['SCAN.PDF', 100],
    ['empty.txt', 0],
  ])('%s keeps its name and its %i bytes', async (name, sizeBytes) => {
    const content = randomBytes(sizeBytes);
    const response = await fetch(await getUrl(await storeFile(content, name)));
    expect(response.status).toBe(200);
    expect(parseContentDisposition(response.headers.get('Content-Disposition'))).toMatchObject({
      type: 'attachment',
      parameters: { filename: name },
    });
    expect(hashBytes(await response.arrayBuffer())).toBe(hashBytes(content));
  });

  test('a retry sends only the part that failed, and reports progress from the stored parts', async () => {
    const content = randomBytes(PART_SIZE_BYTES + 1000);
    const upload = createUpload(content);
    let firstPart;
    sendPart
      .mockImplementationOnce((request) => (firstPart = putPart(request)))
      .mockImplementationOnce(() => firstPart.then(() => 503));
    await expect(mediaStore.upload(upload, () => undefined)).rejects.toMatchObject({ code: 'upload-failed' });
    await expect(getUrl(upload)).rejects.toMatchObject({ code: 'not-found' });

    const onProgress = jest.fn();
    await mediaStore.upload(upload, onProgress);
    await mediaStore.upload(upload, () => undefined);
    expect(sendPart.mock.calls.map(([{ offset }]) => offset)).toEqual([0, PART_SIZE_BYTES, PART_SIZE_BYTES]);
    expect(onProgress.mock.calls).toEqual([PART_SIZE_BYTES, content.length].map((bytes) => [bytes, bytes]));
    expect(hashBytes(await (await fetch(await getUrl(upload))).arrayBuffer())).toBe(hashBytes(content));
  });

  test('a video is served by Range requests to the web app, and its thumbnail as a JPEG', async () => {
    const upload = await storeFile(Buffer.from('0123456789'), 'clip.mp4', 'video/mp4', Buffer.from('frame'));
    const origin = getServiceUrl(getStackAddress(), 'web');
    const response = await fetch(await getUrl(upload), { headers: { Range: 'bytes=2-4', Origin: origin } });
    expect([response.status, response.headers.get('Content-Type'), await response.text()]).toEqual([
      206,
      'video/mp4',
      '234',
    ]);
    expect([origin, '*']).toContain(response.headers.get('Access-Control-Allow-Origin'));
    const thumbnail = await fetch(await getUrl(upload, 'thumbnail'));
    expect([thumbnail.headers.get('Content-Type'), await thumbnail.text()]).toEqual(['image/jpeg', 'frame']);
  });

  test('a browser may not keep a file in its HTTP cache', async () => {
    const { headers } = await fetch(await getUrl(await storeFile(Buffer.from('photo'), 'photo.png', 'image/png')));
    expect(headers.get('Cache-Control')).toBe('no-store');
  });

  test.each(['text/html', 'image/svg+xml', 'video/x+xml'])('%s is served as a binary download', async (mime) => {
    const { headers } = await fetch(await getUrl(await storeFile(Buffer.from('<p>Hello</p>'), 'page', mime)));
    expect(headers.get('Content-Type')).toBe('application/octet-stream');
    expect(headers.get('Content-Disposition')).toMatch(/^attachment/);
  });

  test('a part URL accepts no more bytes than were reserved, and none after completion', async () => {
    const upload = createUpload(Buffer.from('first'));
    sendPart.mockImplementationOnce(async ({ url }) => (await fetch(url, { method: 'PUT', body: 'oversized' })).status);
    await expect(mediaStore.upload(upload, () => undefined)).rejects.toThrow('status 403');
    await mediaStore.upload(upload, () => undefined);
    await fetch(sendPart.mock.lastCall[0].url, { method: 'PUT', body: 'other' });
    expect(await (await fetch(await getUrl(upload))).text()).toBe('first');
  });

  test('an upload that is interrupted after its parts were joined completes without sending them again', async () => {
    const upload = createUpload(Buffer.from('text'));
    const { completeUpload } = objectStore;
    jest.spyOn(objectStore, 'completeUpload').mockImplementationOnce(async (...parameters) => {
      await completeUpload(...parameters);
      throw new Error('Lost response');
    });
    await expect(mediaStore.upload(upload, () => undefined)).rejects.toThrow('Lost response');
    await mediaStore.upload(upload, () => undefined);
    expect([sendPart.mock.calls.length, await (await fetch(await getUrl(upload))).text()]).toEqual([1, 'text']);
  });

  test('a download needs a signature that has not expired', async () => {
    const key = randomUUID();
    await objectStore.putObject(key, Buffer.from('text'));
    const url = await objectStore.signDownloadUrl(key, {
      fileName: 'a',
      mime: 'text/plain',
      signedAt: Date.now() - DAY_MS,
      lifetimeMs: 60_000,
    });
    expect([(await fetch(url)).status, (await fetch(url.split('?')[0])).status]).toEqual([403, 403]);
  });

  test('the functions store an object in parts and read a range of it', async () => {
    const key = randomUUID();
    const content = randomBytes(PART_SIZE_BYTES + 100);
    expect(await storeObjectChunks(objectStore, key, [content.subarray(0, 7), content.subarray(7)])).toBe(
      content.length,
    );
    const offset = PART_SIZE_BYTES - 5;
    expect(await objectStore.readObject(key, { offset, sizeBytes: 10 })).toEqual(content.subarray(offset, offset + 10));
  });

  test('a removed file is gone, and a second removal succeeds', async () => {
    const upload = await storeFile(Buffer.from('text'));
    const url = await getUrl(upload);
    const key = { workspaceId: team.workspaceId, attachmentId: upload.attachment.id };
    await mediaStore.remove(key);
    await mediaStore.remove(key);
    expect((await fetch(url)).status).toBe(404);
    await expect(getUrl(upload)).rejects.toMatchObject({ code: 'not-found' });
  });
}
