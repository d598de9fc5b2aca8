import { startLoopbackServer } from '../../../../tests/support/loopbackServer';
import { createS3ObjectStore } from '../s3ObjectStore';

/** Answers as AWS does for a key without s3:ListBucket. */
async function connectStore({ canRead }) {
  const storedPaths = new Set();
  const { port } = await startLoopbackServer(({ method, url }, response) => {
    const [path] = url.split('?');
    if (method === 'PUT') storedPaths.add(path);
    response.writeHead(method === 'PUT' || (canRead && storedPaths.has(path)) ? 200 : 403).end();
  });
  return createS3ObjectStore(() => ({
    S3_BUCKET_URL: `http://127.0.0.1:${port}/bucket`,
    S3_REGION: 'us-east-1',
    S3_ACCESS_KEY_ID: 'id',
    S3_SECRET_ACCESS_KEY: 'secret',
  }));
}

test('status 403 means a missing object only if the key can read an existing one', async () => {
  expect(await (await connectStore({ canRead: true })).getObjectSize('missing')).toBeNull();
  await expect((await connectStore({ canRead: false })).getObjectSize('missing')).rejects.toThrow('status 403');
});
