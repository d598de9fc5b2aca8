import { getCallsPath } from '@domain/calls/call';
import { RING_TIMEOUT_MS } from '@domain/calls/callTiming';
import { HOUR_MS, MINUTE_MS } from '@domain/common/durations';
import { joinSimulatedParticipant } from '@dev/calls/simulatedParticipants';
import { getStackAddress } from '@dev/stack/stackEnvironment';
import { getServiceUrl } from '@dev/stackAddresses';
import { enforceCallTimeouts } from '@functions/calls/callTimeouts';
import { handleCallChange } from '@functions/calls/callTrigger';
import { buildUnsubscribeUrl, handleUnsubscribe } from '@functions/notifications/unsubscribe';
import { scheduledHandlers } from '@functions/scheduledHandlers';
import { updateTaskNotification } from '@functions/tasks/taskNotifications';
import { insertBlock } from '../support/blocks';
import { advanceClock, backend, clock, readDocument } from '../support/functions';
import { writeDeletion, writeEdit } from '../support/messageChanges';
import { createDirectTeam, markRead, postMessage, setPreferences } from '../support/notifications';

jest.mock('firebase-functions/logger');

const { dependencies } = backend;
const { auth, firestore } = dependencies;

afterEach(() => jest.restoreAllMocks());

function runSchedule(durationMs) {
  advanceClock(durationMs);
  const { runHandler } = scheduledHandlers.sendDueEmails;
  return Promise.all([runHandler(dependencies), runHandler(dependencies)]);
}

async function listMails({ email }) {
  return (await fetch(`${getServiceUrl(getStackAddress(), 'mailInbox')}/mails?to=${email}`)).json();
}

async function setVerified({ email, userId }, emailVerified) {
  await auth.updateUser((await auth.getUserByEmail(email)).uid, { emailVerified });
  await firestore.doc(`users/${userId}`).update({ emailVerified: false });
}

async function createVerifiedTeam() {
  const team = await createDirectTeam();
  await setVerified(team.bo, true);
  return team;
}

// A run of the schedule is bounded, so alerts of earlier test files must not be ahead of these.
beforeAll(async () => {
  const { docs } = await firestore.collectionGroup('pendingEmails').get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
});

test('unread mentions, DMs, tasks and missed calls go out in one mail, with their text as text', async () => {
  const { ana, bo, cy, direct, general, workspaceId } = await createVerifiedTeam();
  await setVerified(cy, false);
  await firestore.doc(`workspaces/${workspaceId}`).update({ name: 'A<b>\r\nBcc: x@example.test' });
  await postMessage(direct, ana, 'Is 1 < 2 & "<img src=x>"?');
  await postMessage(general, ana, `@Bo Kim and @${cy.displayName} please review`, { mentions: [bo.userId, cy.userId] });
  await postMessage(general, ana, 'Ordinary');
  const task = firestore.collection(`workspaces/${workspaceId}/tasks`).doc();
  await task.set({
    workspaceId,
    title: 'Renew the domain',
    ownerId: bo.userId,
    assignerId: ana.userId,
    assignedAt: new Date(1),
  });
  await updateTaskNotification(dependencies, { workspaceId, taskId: task.id }, 'assignedAt', 1);
  const key = await joinSimulatedParticipant(backend, ana, direct);
  const call = await readDocument(getCallsPath(key), key.callId);
  advanceClock(RING_TIMEOUT_MS);
  await enforceCallTimeouts(dependencies, key);
  await handleCallChange(dependencies, call, await readDocument(getCallsPath(key), key.callId));
  await runSchedule(10 * MINUTE_MS);
  expect(await listMails(bo)).toEqual([]);

  await runSchedule(5 * MINUTE_MS);
  await runSchedule(HOUR_MS);
  const [mail, ...otherMails] = await listMails(bo);
  expect(otherMails).toEqual([]);
  expect(mail.text).toMatch(/1 < 2[^]*please review[^]*Task assigned to you: Renew the domain[^]*Missed voice call/);
  expect(mail.text).not.toContain('Ordinary');
  expect(mail.html).toContain('1 &lt; 2 &amp; &quot;&lt;img src=x&gt;&quot;');
  expect(mail.html).not.toMatch(/<b>|<img/);
  const headers = Object.fromEntries(mail.headers.map(({ key, value }) => [key, value]));
  expect(headers.bcc).toBeUndefined();
  expect(headers['list-unsubscribe']).toBe(
    `<${buildUnsubscribeUrl(dependencies, { workspaceId, userId: bo.userId })}>`,
  );
  expect(headers['list-unsubscribe-post']).toBe('List-Unsubscribe=One-Click');
  expect(await listMails(cy)).toEqual([]);
});

test('reading, deletion, edits, blocks and access are checked at sending', async () => {
  const { ana, bo, cy, direct, general, workspaceId } = await createVerifiedTeam();
  const channel = await backend.createChannel(workspaceId, 'secret', ana, [bo]);
  const mention = { mentions: [bo.userId] };
  await markRead(direct, bo, (await postMessage(direct, ana, 'Read')).after);
  await writeDeletion(backend, await postMessage(general, ana, '@Bo Kim deleted', mention));
  await writeEdit(backend, await postMessage(direct, ana, 'Typo'), { text: 'Edited' });
  await postMessage(general, cy, '@Bo Kim blocked', mention);
  await postMessage(channel, ana, '@Bo Kim private', mention);
  await insertBlock(backend, workspaceId, bo, cy);
  await firestore
    .doc(`workspaces/${workspaceId}/conversations/${channel.conversationId}`)
    .update({ isPublic: false, memberIds: [ana.userId] });
  await runSchedule(15 * MINUTE_MS);
  expect(await listMails(bo)).toMatchObject([
    { subject: expect.stringMatching(/^1 unread notification in/), text: expect.stringContaining('Edited') },
  ]);
});

test('a pause and an outage postpone a mail, and neither loses nor repeats it', async () => {
  const { ana, bo, direct } = await createVerifiedTeam();
  await setPreferences(direct, bo, { pausedUntil: clock.getTime() + HOUR_MS });
  await postMessage(direct, ana, 'Got a minute?');
  await runSchedule(30 * MINUTE_MS);
  const sendMailSpy = jest.spyOn(dependencies.mailSender, 'sendMail').mockRejectedValue(new Error('ECONNREFUSED'));
  await runSchedule(31 * MINUTE_MS);
  expect(sendMailSpy).toHaveBeenCalledTimes(1);
  expect(await listMails(bo)).toEqual([]);
  sendMailSpy.mockRestore();
  await runSchedule(5 * MINUTE_MS);
  await runSchedule(HOUR_MS);
  expect(await listMails(bo)).toHaveLength(1);
});

test('an unknown recipient is a permanent refusal', async () => {
  const mail = { id: 'm1', to: 'unknown@example.test', subject: 'Hello', text: 'Hello', html: 'Hello' };
  expect(await dependencies.mailSender.sendMail(mail)).toBe('refused');
});

test('only a POST with the signature of that member unsubscribes', async () => {
  const { ana, bo, direct, workspaceId } = await createVerifiedTeam();
  const query = Object.fromEntries(
    new URL(buildUnsubscribeUrl(dependencies, { workspaceId, userId: bo.userId })).searchParams,
  );
  const getStatus = async (method, changes) => {
    const status = jest.fn(() => ({ send: jest.fn() }));
    await handleUnsubscribe(dependencies, { method, query: { ...query, ...changes } }, { status });
    return status.mock.calls[0][0];
  };
  expect(await getStatus('POST', { userId: ana.userId })).toBe(400);
  expect(await getStatus('POST', { signature: 'short' })).toBe(400);
  expect(await getStatus('GET')).toBe(200);
  await postMessage(direct, ana, 'First');
  await runSchedule(15 * MINUTE_MS);
  await postMessage(direct, ana, 'Second');
  expect(await getStatus('POST')).toBe(200);
  await runSchedule(15 * MINUTE_MS);
  expect(await listMails(bo)).toMatchObject([{ text: expect.stringContaining('First') }]);
});
