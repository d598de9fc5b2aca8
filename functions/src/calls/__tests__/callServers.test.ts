import { createHmac } from 'node:crypto';
import { startLoopbackServer } from '../../../../tests/support/loopbackServer';
import { readSettings } from '../../settings';
import { createIceServerSource } from '../iceServers';
import { createJanusRoomProvider } from '../janusRoomProvider';

const SECRET = 'a-secret-for-this-test';

const listIceServers = (environment) => createIceServerSource(() => readSettings('iceServers', environment))('ana');

test('a relay gets an expiring credential for the user', () => {
  const urls = ['turn:turn.example.test:3478', 'turns:turn.example.test:443?transport=tcp'];
  const [server] = listIceServers({ TURN_URLS: urls.join(), TURN_SECRET: SECRET });
  const [expiry, userId] = server.username.split(':');
  expect([server.urls, userId]).toEqual([urls, 'ana']);
  expect((expiry - Date.now() / 1000) / 3600).toBeCloseTo(4, 1);
  expect(server.credential).toBe(createHmac('sha1', SECRET).update(server.username).digest('base64'));
});

test('a relay is optional, but needs its secret', () => {
  expect(listIceServers({})).toEqual([]);
  expect(() => listIceServers({ TURN_URLS: 'turn:turn.example.test' })).toThrow('TURN_SECRET');
});

test.each([
  ['a closed connection', (response) => response.destroy()],
  ['a proxy error', (response) => response.writeHead(502).end()],
  ['a body that is not JSON', (response) => response.end('<html>')],
  [
    'a wrong admin_secret',
    (response) => response.end('{"janus":"error","error":{"code":403,"reason":"Unauthorized"}}'),
  ],
  [
    'a wrong admin_key',
    (response) => response.end('{"janus":"success","response":{"error_code":433,"error":"Unauthorized"}}'),
  ],
])('creating a room reports %s as call-server-unreachable', async (_description, sendResponse) => {
  const { port } = await startLoopbackServer((_request, response) => sendResponse(response));
  const provider = createJanusRoomProvider(() => ({
    JANUS_ADMIN_URL: `http://127.0.0.1:${port}/admin`,
    JANUS_ADMIN_SECRET: SECRET,
    JANUS_ADMIN_KEY: SECRET,
  }));
  await expect(provider.createRoom('room')).rejects.toMatchObject({ code: 'call-server-unreachable' });
});

test('joining a room reports a refused WebSocket as call-server-unreachable', async () => {
  const { port } = await startLoopbackServer((_request, response) => response.writeHead(502).end());
  const provider = createJanusRoomProvider(() => ({
    JANUS_URL: `ws://127.0.0.1:${port}`,
    JANUS_ADMIN_KEY: SECRET,
    JANUS_TOKEN_SECRET: SECRET,
  }));
  const join = { handleId: 1, transaction: '1', role: { ptype: 'publisher' } };
  await expect(provider.joinRoom('room', { userId: 'ana', connectionId: 'c1' }, join)).rejects.toMatchObject({
    code: 'call-server-unreachable',
  });
});
