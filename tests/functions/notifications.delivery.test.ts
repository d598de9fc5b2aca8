import { createPublicKey, randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { jwtVerify } from 'jose';
import { getCallsPath } from '@domain/calls/call';
import { DAY_MS, MINUTE_MS } from '@domain/common/durations';
import { getPushGroupId } from '@domain/notifications/pushGroups';
import { joinSimulatedParticipant } from '@dev/calls/simulatedParticipants';
import { createTeam } from '@dev/seed/team';
import { handleCallChange } from '@functions/calls/callTrigger';
import { expireDeliveries } from '@functions/migrations/expireDeliveries';
import { getDeliveriesPath } from '@functions/notifications/notifyUsers';
import { getPendingPushesPath, sendDuePushes } from '@functions/notifications/pendingPushes';
import { PUSH_TOKENS_PATH } from '@functions/notifications/pushTokens';
import { advanceClock, backend, clock, listDocuments, readDocument } from '../support/functions';
import { writeDeletion, writeEdit } from '../support/messageChanges';
import {
  createDirectTeam,
  listNotifications,
  markRead,
  postMessage,
  processChange,
  setPreferences,
} from '../support/notifications';
import { createTestSubscription, registerTestDevice } from '../support/push';

jest.mock('firebase-functions/logger');

const { dependencies } = backend;
const { firestore } = dependencies;
const failPushes = async (deliveries) => deliveries.map(() => 'failed');

afterEach(() => jest.restoreAllMocks());

function runSchedule(durationMs) {
  advanceClock(durationMs);
  return Promise.all([sendDuePushes(dependencies), sendDuePushes(dependencies)]);
}

async function registerBrowser(userId, subscription) {
  const session = await backend.createSession(userId);
  await backend.callFunction(session, 'registerPushToken', {
    platform: 'web',
    token: subscription.endpoint,
    keys: subscription.keys,
  });
  return session;
}

test('an outage delays a push, which follows its message and reaches each device once', async () => {
  const { ana, bo, direct, workspaceId } = await createDirectTeam();
  const phone = await registerTestDevice(backend, bo);
  const browser = createTestSubscription();
  await registerBrowser(bo.userId, browser);
  const sendPushesSpy = jest.spyOn(dependencies.pushSender, 'sendPushes').mockImplementation(failPushes);
  const readMessage = await postMessage(direct, ana, 'Read');
  const [unchangedMessage, editedMessage, deletedMessage] = await Promise.all(
    ['Kept', 'Typo', 'Deleted'].map((text) => postMessage(direct, ana, text)),
  );
  await markRead(direct, bo, readMessage.after);
  await processChange(writeEdit(backend, editedMessage, { text: 'Edited' }));
  await processChange(writeDeletion(backend, deletedMessage));
  expect(JSON.stringify(await listDocuments(getPendingPushesPath(workspaceId)))).not.toMatch(/Typo|Deleted/);
  await runSchedule(MINUTE_MS);
  expect(await phone.drainBodies()).toEqual([]);

  sendPushesSpy.mockRestore();
  await processChange(unchangedMessage);
  await runSchedule(MINUTE_MS);
  await runSchedule(20 * MINUTE_MS);
  expect((await phone.drainBodies()).sort()).toEqual(['Edited', 'Kept']);
  expect((await browser.drainRequests()).filter(({ text }) => 'target' in JSON.parse(text))).toHaveLength(4);
  expect(await listDocuments(getPendingPushesPath(workspaceId))).toEqual([]);
});

test('a stale push is dropped', async () => {
  const { ana, bo, direct, workspaceId } = await createDirectTeam();
  const phone = await registerTestDevice(backend, bo);
  const sendPushesSpy = jest.spyOn(dependencies.pushSender, 'sendPushes').mockImplementation(failPushes);
  await postMessage(direct, ana, 'Lunch?');
  sendPushesSpy.mockRestore();
  await runSchedule(DAY_MS);
  expect(await phone.drainBodies()).toEqual([]);
  expect(await listDocuments(getPendingPushesPath(workspaceId))).toEqual([]);
});

test('a call rings once through an outage and a repeated trigger, and a decline stops the other phones', async () => {
  const { ana, bo, direct } = await createDirectTeam();
  const phone = await registerTestDevice(backend, bo);
  const key = await joinSimulatedParticipant(backend, ana, direct);
  const call = await readDocument(getCallsPath(key), key.callId);
  let attemptCount = 0;
  const { sendPushes } = dependencies.pushSender;
  jest
    .spyOn(dependencies.pushSender, 'sendPushes')
    .mockImplementation((deliveries) =>
      (deliveries.length > 0 && ++attemptCount < 3 ? failPushes : sendPushes)(deliveries),
    );
  await handleCallChange(dependencies, null, call);
  await handleCallChange(dependencies, null, call);
  const pushes = await phone.drainMessages();
  expect(pushes).toMatchObject([{ body: '📞 Incoming voice call', target: { kind: 'call', callId: key.callId } }]);

  await backend.callFunction(bo, 'declineCall', key);
  await handleCallChange(dependencies, call, await readDocument(getCallsPath(key), key.callId));
  expect(await phone.drainPayloads()).toEqual([
    { dismissedGroupIds: [getPushGroupId(pushes[0].target)], badgeCount: 0 },
  ]);
});

test('a Web Push is encrypted and signed, and an expired subscription is deleted', async () => {
  const { ana, bo, direct } = await createDirectTeam();
  const browser = createTestSubscription();
  await registerBrowser(bo.userId, browser);
  const expiredRegistration = await registerBrowser(bo.userId, createTestSubscription(`unregistered-${randomUUID()}`));
  await postMessage(direct, ana, 'Grüße');
  const [{ headers, text }] = await browser.drainRequests();
  expect(JSON.parse(text)).toMatchObject({ title: 'Ana Lee', body: 'Grüße', badgeCount: 1 });
  const { vapidPublicKey } = await backend.callFunction(bo, 'getNotificationSetup', {});
  const point = Buffer.from(vapidPublicKey, 'base64url');
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((bytes) => bytes.toString('base64url'));
  const publicKey = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  const { payload } = await jwtVerify(/t=([^,]+)/.exec(headers.authorization)[1], publicKey);
  expect(payload.aud).toBe(new URL(browser.endpoint).origin);
  expect(await readDocument(PUSH_TOKENS_PATH, expiredRegistration.sessionId)).toBeUndefined();
});

test('a phone receives nothing while its user is at a computer, and afterwards only what is unread', async () => {
  const { ana, bo, direct, workspaceId } = await createDirectTeam();
  const phone = await registerTestDevice(backend, bo);
  await firestore
    .doc(`workspaces/${workspaceId}/members/${bo.userId}/pushState/desk`)
    .set({ updatedAt: new Date(clock.getTime()) });
  await markRead(direct, bo, (await postMessage(direct, ana, 'Read at the desk')).after);
  await postMessage(direct, ana, 'Still unread');
  await runSchedule(MINUTE_MS);
  expect(await phone.drainBodies()).toEqual([]);
  await runSchedule(MINUTE_MS);
  expect(await phone.drainBodies()).toEqual(['Still unread']);
});

test('the badge counts unread conversations, and reading one clears it from the phones', async () => {
  const { ana, bo, direct, general, workspaceId } = await createDirectTeam();
  const phone = await registerTestDevice(backend, bo);
  const dismissPushes = () => backend.callFunction(bo, 'dismissReadPushes', { workspaceId });
  await postMessage(direct, ana, 'One');
  const latest = await postMessage(direct, ana, 'Two');
  await postMessage(general, ana, '@Bo Kim three', { mentions: [bo.userId] });
  const pushes = await phone.drainMessages();
  expect(pushes.map(({ badgeCount }) => badgeCount)).toEqual([1, 1, 2]);
  expect((await dismissPushes()).unreadSourceIds).toHaveLength(2);

  await markRead(direct, bo, latest.after);
  await dismissPushes();
  await dismissPushes();
  expect(await phone.drainPayloads()).toEqual([
    { dismissedGroupIds: [getPushGroupId(pushes[0].target)], badgeCount: 1 },
  ]);
});

test('a keyword notifies the members of the conversation who chose it', async () => {
  const { ana, bo, cy, general, workspaceId } = await createTeam(backend);
  const channel = await backend.createChannel(workspaceId, 'design', ana, [bo]);
  const setKeywords = (account, keywords) =>
    setPreferences(general, account, { keywords, keywordsUpdatedAt: FieldValue.serverTimestamp() });
  await Promise.all([ana, bo, cy].map((account) => setKeywords(account, 'outage, Café menu')));
  for (const text of ['An **OUTAGE**!', 'No outages', 'The cafe menu']) await postMessage(channel, ana, text);
  await setKeywords(bo, 'launch');
  for (const text of ['Second outage', 'Launch day']) await postMessage(channel, ana, text);
  expect(await listNotifications(general, bo)).toEqual([
    'keyword: An OUTAGE!',
    'keyword: Launch day',
    'keyword: The cafe menu',
  ]);
  for (const account of [ana, cy]) expect(await listNotifications(general, account)).toEqual([]);
});

test('a delivery record expires unless it locates text, which it does until its source is deleted', async () => {
  const { ana, bo, direct, workspaceId } = await createDirectTeam();
  const listExpiries = async () =>
    (await listDocuments(getDeliveriesPath(workspaceId)))
      .map(({ expiresAt }) => expiresAt > clock.getTime() + DAY_MS)
      .sort();
  await postMessage(direct, ana, 'Plain');
  const change = await postMessage(direct, ana, 'Later a mention');
  expect(await listExpiries()).toEqual([true, true]);
  const edit = await processChange(writeEdit(backend, change, { text: '@Bo Kim hi', mentions: [bo.userId] }));
  expect(await listExpiries()).toEqual([false, true]);

  for (const { ref } of (await firestore.collection(getDeliveriesPath(workspaceId)).get()).docs)
    await ref.update({ expiresAt: FieldValue.delete() });
  const cursor = `${getDeliveriesPath(workspaceId)}/0`;
  const { writeChanges } = await expireDeliveries(dependencies, cursor);
  await firestore.runTransaction(writeChanges);
  expect(await listExpiries()).toEqual([false, true]);

  await processChange(writeDeletion(backend, edit));
  expect(await listExpiries()).toEqual([true]);
});

test('an edit replaces a delivered push once, and a deletion withdraws it', async () => {
  const { ana, bo, direct } = await createDirectTeam();
  const phone = await registerTestDevice(backend, bo, { platform: 'ios' });
  const browser = createTestSubscription();
  await registerBrowser(bo.userId, browser);
  const earlier = await postMessage(direct, ana, 'Wrong window');
  const latest = await postMessage(direct, ana, 'Tpyo');
  const [earlierPush, latestPush] = await phone.drainMessages();
  await browser.drainRequests();

  const edit = await writeEdit(backend, latest, { text: 'Typo' });
  await processChange(edit);
  await processChange(edit);
  await processChange(writeDeletion(backend, earlier));
  const replacement = {
    revised: { id: latestPush.id, target: latestPush.target },
    content: { title: 'Ana Lee', body: 'Typo' },
  };
  expect(await phone.drainPayloads()).toEqual([
    replacement,
    { revised: { id: earlierPush.id, target: earlierPush.target }, content: null },
  ]);
  // A browser shows only the latest push of a conversation.
  expect((await browser.drainRequests()).map(({ text }) => JSON.parse(text))).toEqual([replacement]);
});

test('an edit that removes a mention withdraws its push without the new text', async () => {
  const { ana, bo, general } = await createTeam(backend);
  const phone = await registerTestDevice(backend, bo);
  const mention = await postMessage(general, ana, `<@${bo.userId}> hello`, { mentions: [bo.userId] });
  expect(await phone.drainMessages()).toHaveLength(1);
  await processChange(writeEdit(backend, mention, { text: 'Hello', mentions: [] }));
  expect(await phone.drainPayloads()).toMatchObject([{ content: null }]);
});
