import { fetchFileStart } from '../fetchFile';

const FILE_URL = 'http://127.0.0.1/object';
const fetchSpy = jest.spyOn(globalThis, 'fetch');

test('stops at the limit when the server ignores the range', async () => {
  const infiniteBody = new ReadableStream({ pull: (controller) => controller.enqueue(Uint8Array.of(1, 2, 3)) });
  fetchSpy.mockResolvedValueOnce(new Response(infiniteBody));
  expect([...(await fetchFileStart(FILE_URL, 4))]).toEqual([1, 2, 3, 1]);
  expect(fetchSpy.mock.lastCall[1]).toMatchObject({ headers: { Range: 'bytes=0-3' }, signal: { aborted: true } });
});

test('an empty file has no bytes', async () => {
  fetchSpy.mockResolvedValueOnce(new Response('', { status: 416 }));
  expect(await fetchFileStart(FILE_URL, 1)).toHaveLength(0);
});

test.each([
  [404, 'file-missing'],
  [503, 'file-server-unreachable'],
])('status %i is %s', async (status, code) => {
  fetchSpy.mockResolvedValueOnce(new Response('', { status }));
  await expect(fetchFileStart(FILE_URL, 1)).rejects.toMatchObject({ code });
});

test('a server that never answers times out', async () => {
  jest.useFakeTimers();
  fetchSpy.mockImplementationOnce((_url, { signal }) => new Promise((_resolve, reject) => (signal.onabort = reject)));
  const request = fetchFileStart(FILE_URL, 1);
  jest.advanceTimersByTime(15_000);
  await expect(request).rejects.toMatchObject({ code: 'file-server-unreachable' });
  jest.useRealTimers();
});
