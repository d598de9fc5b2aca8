import { json } from 'node:stream/consumers';
import { error as logError } from 'firebase-functions/logger';
import { startLoopbackServer } from '../../../../tests/support/loopbackServer';
import { createGorushSender } from '../gorushSender';

jest.mock('firebase-functions/logger');

const key = { workspaceId: 'w1', conversationId: 'c1' };
const target = { kind: 'message', ...key, parentId: null, messageId: 'm1' };
const message = { id: 'p1', title: 'Ana', body: 'Hello', target, badgeCount: 3 };
const call = { ...message, target: { kind: 'call', ...key, callId: 'k1', callKind: 'voice' } };

async function sendPayloads(platform, payloads, { status = 200, logs = [] } = {}) {
  const notifications = [];
  const { port } = await startLoopbackServer(async (request, response) => {
    notifications.push(...(await json(request)).notifications);
    response.writeHead(status).end(JSON.stringify({ logs }));
  });
  const sender = createGorushSender(() => ({ PUSH_GATEWAY_URL: `http://127.0.0.1:${port}`, IOS_BUNDLE_ID: 'app' }));
  const deliveries = payloads.map((payload) => ({ address: { platform, token: 't1' }, payload, timeToLiveMs: 1000 }));
  return { outcomes: await sender.sendPushes(deliveries), notifications };
}

test('an iOS push goes to production APNs, in the thread of its conversation, and a call rings', async () => {
  const reply = { ...message, target: { ...target, parentId: 'm0' } };
  const { notifications } = await sendPayloads('ios', [message, reply, call, { dismissedGroupIds: [], badgeCount: 0 }]);
  const threadId = notifications[0]['thread-id'];
  expect(threadId).toContain('c1');
  expect(notifications).toMatchObject([
    { production: true, alert: { title: 'Ana', body: 'Hello' }, badge: 3, sound: 'default' },
    { 'thread-id': threadId },
    { category: 'call', sound: 'ringtone.wav' },
    { production: true, push_type: 'background', priority: 'normal', content_available: true },
  ]);
  expect(notifications.filter((notification) => 'message' in notification)).toEqual([]);
});

test('an Android push is a data message with one tag per conversation, and a call has its own channel', async () => {
  const { notifications } = await sendPayloads('android', [message, { ...message, id: 'p2' }, call]);
  expect(notifications.map(({ data }) => data)).toMatchObject([
    { title: 'Ana', message: 'Hello', channelId: 'activity' },
    { tag: notifications[0].data.tag },
    { channelId: 'calls', categoryId: 'call', tag: 'p1' },
  ]);
  expect(notifications.filter((notification) => 'message' in notification || 'title' in notification)).toEqual([]);
});

test('each failure is logged, and only a dead token is invalid', async () => {
  const logs = [
    { notif_id: '0', token: '****', error: 'Unregistered' },
    { notif_id: '2', token: '****', error: 'InvalidProviderToken' },
  ];
  expect((await sendPayloads('ios', [message, message, message], { logs })).outcomes).toEqual([
    'invalid',
    'sent',
    'failed',
  ]);
  expect(logError).toHaveBeenCalledWith(expect.stringContaining('InvalidProviderToken'));
  expect((await sendPayloads('ios', [message], { status: 502 })).outcomes).toEqual(['failed']);
});
