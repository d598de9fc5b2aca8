import { startLoopbackServer } from '../../tests/support/loopbackServer';
import { addContentSecurityPolicy, getReleaseSources } from '../contentSecurityPolicy';
import { checkWebPolicy } from '../operator/serviceChecks';

const PAGE = '<head><meta charset="utf-8" /><script src="/a.js"></script><script>alert(1)</script></head>';

test("allows only the page's own scripts, and images from the object store", () => {
  const page = addContentSecurityPolicy(PAGE, getReleaseSources(' https://files.example.com/halyard '));
  expect(page).toContain("script-src 'self' 'wasm-unsafe-eval' 'sha256-bhHHL3z2vDgxUt0W3dWQOrprscmda2Y5pLsLg4GF+pI=';");
  expect(page).toContain("img-src 'self' blob: data: https://files.example.com;");
});

test('rejects a bucket URL without a scheme', () => {
  expect(() => getReleaseSources('files.example.com')).toThrow('S3_BUCKET_URL');
});

test('allows no remote image without a bucket URL', () => {
  expect(addContentSecurityPolicy(PAGE, getReleaseSources(undefined))).toMatch(/img-src 'self' blob: data: ?;/);
});

test('the deployment check finds a web app that was built without the bucket URL', async () => {
  const bucketUrl = 'https://files.example.com/halyard';
  const { port } = await startLoopbackServer(({ url }, response) =>
    response.end(addContentSecurityPolicy(PAGE, getReleaseSources(url === '/complete' ? bucketUrl : undefined))),
  );
  await checkWebPolicy(`http://127.0.0.1:${port}/complete`, bucketUrl);
  await expect(checkWebPolicy(`http://127.0.0.1:${port}/`, bucketUrl)).rejects.toThrow('allows no image');
});
