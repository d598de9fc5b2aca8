import { randomUUID } from 'node:crypto';
import { USERS_PATH } from '@domain/auth/user';
import { getPurchasesPath } from '@domain/billing/purchase';
import { getUsagePath, USAGE_ID } from '@domain/billing/usage';
import { DAY_MS } from '@domain/common/durations';
import { getAttachmentsPath, PLAIN_FILE_METADATA } from '@domain/media/attachment';
import { LocalBackend } from '@dev/seed/localBackend';
import { postFiles, uploadFileSeed } from '@dev/seed/seedAttachments';
import { createTeam } from '@dev/seed/team';
import { handleUserUpdate } from '@functions/auth/userTrigger';
import { getUsageReference } from '@functions/common/usage';
import { reconcileMessageAttachments } from '@functions/media/attachmentLifecycle';
import { scheduledHandlers } from '@functions/scheduledHandlers';
import { advanceClock, backend, getOutcome, listDocuments, readDocument } from '../support/functions';
import { writeDeletion } from '../support/messageChanges';

const { dependencies } = backend;
const FILE = { name: 'notes.txt', content: Buffer.alloc(100), thumbnail: Buffer.alloc(20) };

let team;

const startUpload = (sizeBytes, caller = team.ana, key = team.general, id = randomUUID()) =>
  getOutcome(
    backend.callFunction(caller, 'startUpload', {
      ...key,
      messageId: randomUUID(),
      attachment: { ...PLAIN_FILE_METADATA, id, name: 'data.bin', mime: 'text/plain', sizeBytes, hasThumbnail: false },
      thumbnailSizeBytes: 0,
    }),
  );
const readUsedBytes = async () => (await readDocument(getUsagePath(team.workspaceId), USAGE_ID)).storageUsedBytes;
const writeUsedBytes = (storageUsedBytes) =>
  getUsageReference(dependencies.firestore, team.workspaceId).update({ storageUsedBytes });
const signUrl = async (caller, id, variant = 'original') =>
  (
    await backend.callFunction(caller, 'signMediaUrls', {
      workspaceId: team.workspaceId,
      references: [{ variant, id }],
    })
  ).urls[0];
const deleteMessage = (key, message) => writeDeletion(backend, { ...key, before: null, after: message });
const runCleanup = () => scheduledHandlers.releaseAbandonedUploads.runHandler(dependencies);

beforeEach(async () => {
  team = await createTeam(backend);
});

test('simultaneous uploads cannot exceed the quota, and one can fill it exactly', async () => {
  expect(await startUpload(2e9 + 1)).toBe('file-too-large');
  await writeUsedBytes(7e9);
  expect((await Promise.all([startUpload(2e9), startUpload(2e9, team.bo)])).sort()).toEqual([
    'ok',
    'storage-quota-exceeded',
  ]);
  expect([await startUpload(1e9), await startUpload(1)]).toEqual(['ok', 'storage-quota-exceeded']);
  expect(await readUsedBytes()).toBe(10e9);
});

test('when Plus expires, uploads stop and files stay', async () => {
  await writeUsedBytes(50e9);
  await dependencies.firestore
    .collection(getPurchasesPath(team.workspaceId))
    .add({ productId: 'plus_monthly', kind: 'subscription', expiresAt: new Date(Date.now() + DAY_MS) });
  const { attachmentIds } = await postFiles(backend, team.ana, team.general, [FILE]);
  advanceClock(2 * DAY_MS);
  expect(await startUpload(1)).toBe('storage-quota-exceeded');
  expect(await signUrl(team.bo, attachmentIds[0])).not.toBeNull();
});

test('a deleted message frees its bytes once, although triggers repeat and the store fails at first', async () => {
  const message = await postFiles(backend, team.ana, team.general, [FILE, FILE]);
  const url = await signUrl(team.bo, message.attachmentIds[0]);
  await backend.callFunction(team.ana, 'cancelUpload', {
    workspaceId: team.workspaceId,
    attachmentId: message.attachmentIds[0],
  });
  expect(await readUsedBytes()).toBe(240);

  const deletion = await deleteMessage(team.general, message);
  const objectStore = { ...dependencies.objectStore, deleteObject: () => Promise.reject(new Error('Outage')) };
  await expect(reconcileMessageAttachments({ ...dependencies, objectStore }, deletion)).rejects.toThrow('Outage');
  expect(await signUrl(team.ana, message.attachmentIds[0])).toBeNull();
  for (const change of [deletion, { ...team.general, before: null, after: message }, deletion])
    await reconcileMessageAttachments(dependencies, change);
  expect([await readUsedBytes(), (await fetch(url)).status]).toEqual([0, 404]);
  expect(await listDocuments(getAttachmentsPath(team.workspaceId))).toEqual([]);
});

test('the cleanup frees abandoned uploads once, and keeps a file whose trigger never ran', async () => {
  await startUpload(1000);
  await uploadFileSeed(backend, team.ana, { ...team.general, messageId: 'unsent' }, FILE);
  const { id } = await uploadFileSeed(backend, team.ana, { ...team.general, messageId: 'sent' }, FILE);
  await backend.insertMessage(team.general, { id: 'sent', authorId: team.ana.userId, text: '', attachmentIds: [id] });
  await runCleanup();
  expect(await readUsedBytes()).toBe(1240);
  advanceClock(DAY_MS + 1000);
  await runCleanup();
  await runCleanup();
  expect(await readUsedBytes()).toBe(120);
  expect(await listDocuments(getAttachmentsPath(team.workspaceId))).toMatchObject([{ id, status: 'sent' }]);
});

test('completion needs every part, and a stored size that equals the reservation', async () => {
  await startUpload(1000, team.ana, team.general, 'a1');
  const key = { workspaceId: team.workspaceId, attachmentId: 'a1' };
  expect(await getOutcome(backend.callFunction(team.ana, 'completeUpload', key))).toBe('upload-failed');
  const unrestrictedBackend = new LocalBackend({
    objectStore: { ...dependencies.objectStore, getObjectSize: async () => 5000 },
  });
  expect(await getOutcome(postFiles(unrestrictedBackend, team.ana, team.general, [FILE]))).toBe('upload-failed');
  expect(await readUsedBytes()).toBe(1000);
});

test('only the binding to a readable conversation grants a download or frees bytes', async () => {
  const { ana, bo, cy, workspaceId, general } = team;
  const channel = await backend.createChannel(workspaceId, 'hiring', ana, [bo], { isPublic: false });
  const { id } = await uploadFileSeed(backend, ana, { ...channel, messageId: 'm1' }, FILE);
  const listAccess = async () => (await Promise.all([ana, bo, cy].map((caller) => signUrl(caller, id)))).map(Boolean);
  expect(await listAccess()).toEqual([true, false, false]);
  expect(await getOutcome(backend.callFunction(bo, 'cancelUpload', { workspaceId, attachmentId: id }))).toBe(
    'access-denied',
  );
  await backend.insertMessage(channel, { id: 'm1', authorId: ana.userId, text: '', attachmentIds: [id] });
  expect(await listAccess()).toEqual([true, true, false]);
  await backend.callFunction(bo, 'leaveChannel', channel);
  expect(await listAccess()).toEqual([true, false, false]);
  expect([
    await startUpload(1, cy, channel),
    await startUpload(1, cy, general, id),
    await startUpload(1, ana, general, id),
  ]).toEqual(['not-found', 'access-denied', 'invalid-request']);
});

test('a forwarded file outlives its original, and its bytes are counted and freed once', async () => {
  const { ana, cy, workspaceId, general } = team;
  const channel = await backend.createChannel(workspaceId, 'hiring', ana, [], { isPublic: false });
  const original = await postFiles(backend, ana, channel, [FILE]);
  await backend.callFunction(ana, 'createForwardedMessage', {
    ...channel,
    messageId: original.id,
    targetConversationId: general.conversationId,
    targetMessageId: 'copy',
  });
  const copy = await backend.readMessage(general, 'copy');
  expect(await signUrl(cy, original.attachmentIds[0])).toBeNull();

  await reconcileMessageAttachments(dependencies, await deleteMessage(channel, original));
  const url = await signUrl(cy, copy.attachments[0].id);
  expect([await readUsedBytes(), (await fetch(url)).status]).toEqual([120, 200]);
  await reconcileMessageAttachments(dependencies, await deleteMessage(general, copy));
  expect([await readUsedBytes(), (await fetch(url)).status]).toEqual([0, 404]);
});

test('teammates get a profile photo until it is replaced', async () => {
  const setPhoto = (jpegBase64) => getOutcome(backend.callFunction(team.ana, 'setProfilePhoto', { jpegBase64 }));
  expect([await setPhoto(btoa('<svg/>')), await setPhoto('/9j/4AAQ')]).toEqual(['invalid-request', 'ok']);
  await handleUserUpdate(dependencies, team.ana.userId);
  const url = await signUrl(team.bo, team.ana.userId, 'avatar');
  expect((await fetch(url)).status).toBe(200);
  await setPhoto(null);
  expect([(await fetch(url)).status, (await readDocument(USERS_PATH, team.ana.userId)).avatarUrl]).toEqual([404, null]);
});

test('a URL expires within 5 minutes, also that of a recording', async () => {
  const recordings = [45, 7200].map((durationSec) => ({
    ...FILE,
    mime: 'video/mp4',
    metadata: { kind: 'video', durationSec },
  }));
  const { attachmentIds } = await postFiles(backend, team.ana, team.general, [FILE, ...recordings]);
  const urls = await Promise.all(attachmentIds.map((id) => signUrl(team.bo, id)));
  expect(urls.map((url) => new URL(url).searchParams.get('X-Amz-Expires'))).toEqual(['300', '300', '300']);
});
