import { Directory, File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { createLocalFile, createTextFile, sendFileRange } from '../localFiles';
import { saveAttachment } from '../saveAttachment';
import { outboxPlatform } from '../../outbox/outboxPlatform';

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));

// expo-file-system's own mock keeps files in memory and makes no request.
const STORE_URL = 'http://127.0.0.1/object';

function writeSourceFile(name) {
  const source = new File(Paths.cache, name);
  source.create();
  source.write('0123456789');
  return createLocalFile(source.uri, { name, mime: 'audio/mp4' });
}

const listPartFiles = () => new Directory(Paths.cache).list().filter(({ name }) => name.endsWith('.part'));

describe('sendFileRange', () => {
  const part = { offset: 3, sizeBytes: 4, url: STORE_URL, signal: new AbortController().signal, onProgress: jest.fn() };
  const uploadSpy = jest.spyOn(File.prototype, 'upload');
  afterEach(() => expect(listPartFiles()).toEqual([]));

  test('sends only the range, and reports the progress and the status', async () => {
    let sentText;
    uploadSpy.mockImplementationOnce(async function (_url, { onProgress }) {
      sentText = this.textSync();
      onProgress({ bytesSent: 2, totalBytes: 4 });
      return { status: 403 };
    });
    expect(await sendFileRange({ ...part, file: await writeSourceFile('sent.m4a') })).toBe(403);
    expect(sentText).toBe('3456');
    expect(uploadSpy).toHaveBeenCalledWith(
      STORE_URL,
      expect.objectContaining({ httpMethod: 'PUT', signal: part.signal }),
    );
    expect(part.onProgress).toHaveBeenCalledWith(2);
  });

  test('applies patches to the sent bytes, not to the source', async () => {
    let sentText;
    uploadSpy.mockImplementationOnce(async function () {
      sentText = this.textSync();
      return { status: 200 };
    });
    const patches = [0, 6].map((offset) => ({ offset, sizeBytes: 4, value: '_'.charCodeAt(0) }));
    const file = { ...(await writeSourceFile('patched.mp4')), patches };
    await sendFileRange({ ...part, file });
    expect([sentText, new File(file.uri).textSync()]).toEqual(['_45_', '0123456789']);
  });

  test('rejects when the transfer fails or the source is missing', async () => {
    const file = await writeSourceFile('failed.m4a');
    uploadSpy.mockRejectedValueOnce(new Error('Connection reset'));
    await expect(sendFileRange({ ...part, file })).rejects.toThrow('Connection reset');
    new File(file.uri).delete();
    await expect(sendFileRange({ ...part, file })).rejects.toMatchObject({ code: 'file-unavailable' });
  });
});

test('a retained copy replaces an evicted source, with its extension, until it is released', async () => {
  const file = await writeSourceFile('voice.m4a');
  await outboxPlatform.retainFile('a1', file);
  new File(file.uri).delete();
  const { uri } = await outboxPlatform.restoreFile('a1', file);
  expect(uri).toMatch(/\.m4a$/);
  expect(new File(uri).textSync()).toBe('0123456789');
  await outboxPlatform.releaseFile('a1');
  expect(await outboxPlatform.restoreFile('a1', file)).toBeNull();
});

test("releasing a file deletes a copy in a picker's directory, and no other source", async () => {
  const files = [await createTextFile('Long text', 'message.txt'), await writeSourceFile('recording.m4a')];
  for (const file of files) await outboxPlatform.releaseFile('a2', file);
  expect(files.map(({ uri }) => new File(uri).exists)).toEqual([false, true]);
});

describe('saveAttachment', () => {
  const photo = { id: 'a1', kind: 'image', mime: 'image/png', name: 'plan.png' };

  test.each([
    ['plan.png', 'plan.png'],
    ['plan', 'plan.png'],
    ['plan[1]|^.png', 'plan_1___.png'],
    ['../plan.png', '.._plan.png'],
  ])('adds a photo named %s to the library as %s', async (name, expectedName) => {
    requestPermissionsAsync.mockResolvedValue({ granted: true });
    expect(await saveAttachment({ ...photo, name }, STORE_URL)).toBe('library');
    const download = new File(Paths.cache, 'downloads', photo.id, expectedName);
    expect(Asset.create).toHaveBeenLastCalledWith(download.uri);
    expect(download.exists).toBe(false);
  });

  test('rejects when the permission is denied', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: false });
    await expect(saveAttachment(photo, STORE_URL)).rejects.toMatchObject({ code: 'photo-library-denied' });
  });
});
