import { randomUUID } from 'node:crypto';
import { isEqual, pickBy, range, uniq } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { getAuditEntriesPath } from '@domain/audit/auditEntry';
import { DAY_MS, MINUTE_MS } from '@domain/common/durations';
import { getDecisionsPath } from '@domain/decisions/decision';
import { getNoteSectionsPath } from '@domain/notes/meetingNotes';
import { getTasksPath } from '@domain/tasks/task';
import { joinSimulatedParticipant, removeSimulatedParticipants } from '@dev/calls/simulatedParticipants';
import { MemoryObjectServer } from '@dev/media/memoryObjectServer';
import { getObjectStoreSettings } from '@dev/media/objectStoreSettings';
import { LocalBackend } from '@dev/seed/localBackend';
import { postFiles } from '@dev/seed/seedAttachments';
import { seedDemoWorkspace } from '@dev/seed/seedDemoWorkspace';
import { insertNoteSection, insertTranscript } from '@dev/seed/seedMeetingNotes';
import { insertSavedMessage } from '@dev/seed/seedSavedMessages';
import { createTeam } from '@dev/seed/team';
import { handleMessageWrite } from '@functions/derivedData/messageTrigger';
import { jobDefinitions } from '@functions/jobDefinitions';
import { getJobReference } from '@functions/jobs/jobStore';
import { runJob } from '@functions/jobs/runJob';
import { createS3ObjectStore } from '@functions/media/s3ObjectStore';
import { EXPIRY_PAGE_SIZE } from '@functions/retention/expireMessages';
import { retentionJob, startDueRetentionJobs } from '@functions/retention/retentionJob';
import { sendDueReminders } from '@functions/saved/sendDueReminders';
import { createPasswordReauthentication } from '../support/authEmulator';
import { dumpDocuments, findDocumentPaths } from '../support/databaseScan';
import { advanceClock, backend, clock, getOutcome, listDocuments, readDocument } from '../support/functions';
import { runDueJobs } from '../support/jobs';
import { startLoopbackServer } from '../support/loopbackServer';

const { firestore } = backend.dependencies;
/** Longer than the age of the demo workspace's imported history. */
const PERIOD = 3650;
const getExpiredTime = (period = PERIOD) => Date.now() - period * DAY_MS - MINUTE_MS;
const listTexts = async (key) => (await backend.listMessages(key)).map(({ text, kind }) => text || kind);
const runRetention = ({ workspaceId }, { dependencies } = backend) =>
  runJob(dependencies, jobDefinitions, `retention-${workspaceId}`);

async function setRetention({ ana, workspaceId }, period, channelId = null) {
  const change = { workspaceId, channelId, period };
  const preview = await backend.callFunction(ana, 'previewRetention', change);
  await backend.callFunction(ana, 'setRetention', {
    ...change,
    ...preview,
    reauthentication: await createPasswordReauthentication(ana),
  });
  return preview;
}

/** Runs the message trigger for each message of `key` that `writeChanges` creates, changes or removes. */
async function runWithTriggers({ dependencies }, key, writeChanges) {
  const before = await backend.listMessages(key);
  await writeChanges();
  const after = await backend.listMessages(key);
  for (const id of uniq([...before, ...after].map((message) => message.id))) {
    const [previous = null, next = null] = [before, after].map((messages) =>
      messages.find((message) => message.id === id),
    );
    if (!isEqual(previous, next)) await handleMessageWrite(dependencies, key, previous, next);
  }
}

/** A message with a file, a thread, a task and a decision, a poll, and a meeting with notes. All of them contain `word`. */
async function insertHistory(localBackend, { ana, bo, cy, workspaceId }, key, word) {
  const parentId = randomUUID();
  let callKey;
  await runWithTriggers(localBackend, key, async () => {
    const file = { name: `${word}.txt`, content: Buffer.from(word) };
    await postFiles(localBackend, bo, key, [file], {
      id: parentId,
      text: `Ship Friday ${word} <@${cy.userId}>`,
      mentions: [cy.userId],
    });
    await backend.insertMessage(key, { authorId: cy.userId, parentId, text: `Reply ${word}` });
    await backend.insertMessage(key, { authorId: bo.userId, text: `Alone ${word}` });
    const poll = { question: `Poll ${word}`, options: [`Yes ${word}`, 'No'], isMultipleChoice: false };
    await backend.callFunction(bo, 'createPoll', { ...key, ...poll, parentId: null, messageId: randomUUID() });
    callKey = await joinSimulatedParticipant(backend, ana, key);
    await joinSimulatedParticipant(backend, bo, key);
    await backend.callFunction(ana, 'setMeetingTitle', { ...callKey, title: `Meeting ${word}` });
    await insertTranscript(backend, callKey, [[ana, `Spoken ${word}`]]);
    await insertNoteSection(backend, callKey, ana, `Hire two testers\nNoted ${word}`);
    await backend.callFunction(ana, 'postNotes', callKey);
    await insertNoteSection(backend, callKey, bo, `Never posted ${word}`);
    await removeSimulatedParticipants(backend, callKey);
  });
  const source = { conversationId: key.conversationId, messageId: parentId };
  const { lineIds } = await readDocument(getNoteSectionsPath(callKey), ana.userId);
  const lineSource = {
    conversationId: key.conversationId,
    callId: callKey.callId,
    lineId: `${ana.userId}:${lineIds[0]}`,
  };
  await backend.callFunction(ana, 'createDecision', {
    workspaceId,
    source,
    fields: { statement: 'Ship Friday', replacesId: null },
  });
  await backend.callFunction(ana, 'createDecision', {
    workspaceId,
    source: lineSource,
    fields: { statement: 'Hire two testers', replacesId: null },
  });
  const fields = { title: 'Tag the build', ownerId: bo.userId, dueAt: null, status: 'open' };
  await backend.callFunction(ana, 'createTask', { workspaceId, taskId: randomUUID(), source, fields });
  await backend.callFunction(cy, 'createReport', {
    workspaceId,
    requestId: randomUUID(),
    target: source,
    reason: 'spam',
    details: '',
  });
  await backend.callFunction(ana, 'setMessagePinned', { ...key, messageId: parentId, isPinned: true });
  await insertSavedMessage(backend, ana.userId, { ...key, messageId: parentId }, Date.now() - 1);
  await sendDueReminders(localBackend.dependencies);
  return parentId;
}

test('expired text leaves the database and the object store, and nothing else changes', async () => {
  const objectServer = new MemoryObjectServer();
  const { port } = await startLoopbackServer(objectServer.handleRequest);
  const objectStore = createS3ObjectStore(() => ({
    ...getObjectStoreSettings(),
    S3_BUCKET_URL: `http://127.0.0.1:${port}/halyard`,
  }));
  const localBackend = new LocalBackend({ clock, objectStore });
  const [team, otherTeam] = await Promise.all([createTeam(backend), createTeam(backend)]);
  const { ana, bo, cy, workspaceId } = team;
  await seedDemoWorkspace(localBackend, team);
  const exemptChannel = await backend.createChannel(workspaceId, 'legal', ana, [bo], { isPublic: false });
  for (const [key, author] of [
    [exemptChannel, ana],
    [otherTeam.general, otherTeam.ana],
  ])
    await runWithTriggers(localBackend, key, () =>
      postFiles(localBackend, author, key, [{ name: 'kept.txt', content: Buffer.from('Kept') }], {
        createdAt: getExpiredTime(),
      }),
    );
  await setRetention(team, 'forever', exemptChannel.conversationId);
  const key = await backend.createChannel(workspaceId, 'expiring', ana, [bo, cy]);
  const seed = { authorId: bo.userId, text: 'Just inside', createdAt: Date.now() + DAY_MS + 30 * MINUTE_MS };
  await runWithTriggers(localBackend, key, () => backend.insertMessage(key, seed));
  await runDueJobs(localBackend.dependencies);
  const dumpWorkspaces = async () =>
    pickBy(await dumpDocuments(), (_, path) =>
      [workspaceId, otherTeam.workspaceId].some((id) => path.startsWith(`workspaces/${id}`)),
    );
  const keptDocuments = await dumpWorkspaces();
  const keptObjects = new Map(objectServer.objects);

  const word = `expired${randomUUID().slice(0, 8)}`;
  const parentId = await insertHistory(localBackend, team, key, word);
  const expiredMessages = (await backend.listMessages(key)).slice(0, -1);
  await runWithTriggers(localBackend, key, () =>
    backend.insertMessage(key, { authorId: ana.userId, parentId, text: 'Newer reply', createdAt: seed.createdAt + 1 }),
  );
  await localBackend.callFunction(ana, 'startWorkspaceExport', {
    workspaceId,
    reauthentication: await createPasswordReauthentication(ana),
  });
  await runDueJobs(localBackend.dependencies);
  expect(uniq((await findDocumentPaths(word)).map((path) => path.split('/').at(-2)))).toEqual(
    expect.arrayContaining([
      'attachments',
      'calls',
      'messages',
      'noteSections',
      'notifications',
      'reports',
      'searchEntries',
      'threads',
      'transcriptSegments',
    ]),
  );
  expect(objectServer.objects.size).toBeGreaterThanOrEqual(keptObjects.size + 2);

  expect(await setRetention(team, PERIOD)).toMatchObject({ messageCount: 0 });
  await setRetention(team, 1, key.conversationId);
  advanceClock(2 * DAY_MS);
  expect(
    await backend.callFunction(ana, 'previewRetention', { workspaceId, channelId: key.conversationId, period: 1 }),
  ).toMatchObject({ messageCount: expiredMessages.length, fileCount: 1, conversationCount: 1 });
  await startDueRetentionJobs(localBackend.dependencies);
  await runWithTriggers(localBackend, key, () => runRetention(team, localBackend));

  expect(await findDocumentPaths(word)).toEqual([]);
  expect(objectServer.objects).toEqual(keptObjects);
  expect(await listTexts(key)).toEqual(['deleted', 'Just inside', 'Newer reply']);
  const documents = await dumpWorkspaces();
  // The usage document is among the unchanged ones, so the quota is what it was before the expired file.
  expect(
    Object.keys(keptDocuments)
      .filter((path) => !isEqual(documents[path], keptDocuments[path]))
      .sort(),
  ).toEqual([`workspaces/${workspaceId}`, `workspaces/${workspaceId}/conversationSummaries/${key.conversationId}`]);
  const isFromChannel = ({ sourceConversationId }) => sourceConversationId === key.conversationId;
  const decisions = (await listDocuments(getDecisionsPath(workspaceId))).filter(isFromChannel);
  expect(decisions.map(({ statement, isSourceDeleted }) => [statement, isSourceDeleted]).sort()).toEqual([
    ['Hire two testers', true],
    ['Ship Friday', true],
  ]);
  expect((await listDocuments(getTasksPath(workspaceId))).filter(isFromChannel)).toMatchObject([
    { title: 'Tag the build' },
  ]);
  expect(await listDocuments(getAuditEntriesPath(workspaceId))).toContainEqual(
    expect.objectContaining({ action: 'messagesExpired', actorId: null, value: expiredMessages.length }),
  );
}, 180_000);

test('an exception applies to its channel only, and the schedule deletes what expires later', async () => {
  const team = await createTeam(backend);
  const { ana, general, workspaceId } = team;
  const key = await backend.createChannel(workspaceId, 'random', ana);
  const seeds = [8, 6.5, 0].map((age) => ({
    authorId: ana.userId,
    text: `Age ${age}`,
    createdAt: Date.now() - age * DAY_MS,
  }));
  await Promise.all([general, key].map((conversationKey) => backend.insertMessages(conversationKey, seeds)));
  expect(await setRetention(team, 7, key.conversationId)).toMatchObject({ messageCount: 1 });
  await runRetention(team);
  expect(await listTexts(key)).toEqual(['Age 6.5', 'Age 0']);

  advanceClock(DAY_MS + MINUTE_MS);
  await startDueRetentionJobs(backend.dependencies);
  await runRetention(team);
  expect(await listTexts(key)).toEqual(['Age 0']);
  expect(await listTexts(general)).toHaveLength(3);
});

test('a run passes more than a page of kept parents, and removes each with its last reply', async () => {
  const team = await createTeam(backend);
  const { ana, general } = team;
  // Their equal times have microseconds, as a server timestamp does.
  const createdAt = new Timestamp(Math.floor(getExpiredTime(30) / 1000), 123_456_000);
  const parentIds = await backend.insertMessages(
    general,
    range(EXPIRY_PAGE_SIZE + 5).map(() => ({ authorId: ana.userId, text: 'Parent', createdAt })),
  );
  await backend.insertMessages(
    general,
    parentIds.map((parentId) => ({ authorId: ana.userId, parentId, text: 'Reply', createdAt: getExpiredTime(7) })),
  );
  await setRetention(team, 30);
  await runRetention(team);
  expect(await listTexts(general)).toEqual([...parentIds.map(() => 'deleted'), ...parentIds.map(() => 'Reply')]);
  await setRetention(team, 7);
  await runRetention(team);
  expect(await listTexts(general)).toEqual([]);
}, 60_000);

test('a run reaches every conversation, and stops when retention is turned off', async () => {
  const team = await createTeam(backend);
  const { ana, workspaceId } = team;
  const keys = [];
  for (const index of range(28)) keys.push(await backend.createChannel(workspaceId, `channel-${index}`, ana));
  const insertExpired = (targets) =>
    Promise.all(
      targets.map((key) =>
        backend.insertMessage(key, { authorId: ana.userId, text: 'Old', createdAt: getExpiredTime(30) }),
      ),
    );
  const countMessages = async () => (await Promise.all(keys.map(listTexts))).flat().length;
  await insertExpired(keys.toSorted((left, right) => (left.conversationId < right.conversationId ? -1 : 1)).slice(-1));
  await setRetention(team, 30);
  await runRetention(team);
  expect(await countMessages()).toBe(0);

  await insertExpired(keys);
  await setRetention(team, 7);
  const { cursor } = (await getJobReference(firestore, `retention-${workspaceId}`).get()).data();
  await retentionJob.runStep(backend.dependencies, cursor);
  await setRetention(team, 'forever');
  await runRetention(team);
  expect(await countMessages()).toBe(keys.length - 1);
}, 60_000);

test('a change needs a current preview, the admin’s password and a channel that the admin can read', async () => {
  const team = await createTeam(backend);
  const { ana, bo, workspaceId } = team;
  const request = {
    workspaceId,
    channelId: null,
    period: 1,
    policyChangeTime: 0,
    reauthentication: await createPasswordReauthentication(ana),
  };
  const getResult = (changes) => getOutcome(backend.callFunction(ana, 'setRetention', { ...request, ...changes }));
  await backend.callFunction(ana, 'updateWorkspace', { workspaceId, membersCanCreateChannels: true });
  const hiddenChannel = await backend.createChannel(workspaceId, 'hidden', bo, [], { isPublic: false });
  const direct = await backend.callFunction(ana, 'openDirectConversation', { workspaceId, userIds: [bo.userId] });
  expect(await getResult({ reauthentication: await createPasswordReauthentication(bo) })).toBe('credentials-invalid');
  expect(await getResult({ channelId: hiddenChannel.conversationId })).toBe('not-found');
  expect(await getResult({ channelId: direct.conversationId })).toBe('invalid-request');
  expect((await readDocument('workspaces', workspaceId)).retentionPolicy).toBeUndefined();
  await setRetention(team, 'forever', 'general');
  expect(await getResult({})).toBe('retention-preview-stale');
});
