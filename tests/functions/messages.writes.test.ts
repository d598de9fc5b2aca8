import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { range, uniq } from 'es-toolkit';
import { getSummariesPath } from '@domain/conversations/conversation';
import { getAttachmentsPath } from '@domain/media/attachment';
import { EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import { getThreadsPath, hasUnreadReplies } from '@domain/threads/thread';
import { WORKSPACES_PATH } from '@domain/workspaces/workspace';
import { postFiles } from '@dev/seed/seedAttachments';
import { insertSavedMessage } from '@dev/seed/seedSavedMessages';
import { createTeam } from '@dev/seed/team';
import { loadSystemContext } from '@functions/access/members';
import { createOutboundFetch } from '@functions/common/outboundHttp';
import { insertImportedMessages } from '@functions/derivedData/insertImportedMessages';
import { handleMessageWrite } from '@functions/derivedData/messageTrigger';
import { getMessageReference } from '@functions/messages/messageStore';
import { deleteMessage, postMessage } from '@functions/messages/messageWrites';
import { getDeliveriesPath } from '@functions/notifications/notifyUsers';
import { sendDueReminders } from '@functions/saved/sendDueReminders';
import { getSearchEntriesPath } from '@functions/search/searchEntry';
import { backend, getOutcome, listDocuments, readDocument } from '../support/functions';
import { resolveToLoopback, startLoopbackServer } from '../support/loopbackServer';
import { writeEdit } from '../support/messageChanges';
import { listNotifications } from '../support/notifications';

const { firestore, objectStore } = backend.dependencies;
const SECRET_WORD = 'zanzibar';

let team, site, pageUrl, dependencies;

beforeEach(async () => {
  team = await createTeam(backend);
  site = await startLoopbackServer(({ url }, response) => {
    if (url === '/cover.png')
      response.writeHead(200, { 'Content-Type': 'image/png' }).end(readFileSync('dev/links/cover.png'));
    else
      response
        .writeHead(200, { 'Content-Type': 'text/html' })
        .end('<title>Plan</title><meta property="og:image" content="/cover.png">');
  });
  pageUrl = `http://site.test:${site.port}/plan`;
  const fetchOutbound = createOutboundFetch({
    resolveHostname: resolveToLoopback,
    isAllowedDestination: ({ port }) => port === site.port,
  });
  dependencies = { ...backend.dependencies, fetchOutbound };
});

const runTrigger = (before, after) => handleMessageWrite(dependencies, team.general, before, after);
const readSummary = () => readDocument(getSummariesPath(team.workspaceId), 'general');

/** Resolves to the stored tombstone, or to null. */
async function deleteWithTrigger(messageId, options) {
  const before = await backend.readMessage(team.general, messageId);
  await firestore.runTransaction(async (transaction) =>
    deleteMessage(firestore, transaction, team.workspaceId, before, options),
  );
  const after = (await getMessageReference(firestore, { ...team.general, messageId }).get()).data() ?? null;
  await runTrigger(before, after);
  return after;
}

/** The ids of the workspace's collections that hold SECRET_WORD or an image. */
async function listCollectionsWithCopies(reference = firestore.collection(WORKSPACES_PATH).doc(team.workspaceId)) {
  const hasCopy = new RegExp(`${SECRET_WORD}|data:image`).test(JSON.stringify((await reference.get()).data()));
  const children = await Promise.all(
    (await reference.listCollections()).map((collection) => collection.listDocuments()),
  );
  const nestedIds = await Promise.all(children.flat().map((child) => listCollectionsWithCopies(child)));
  // `linkPreviews` is the cache of public pages, which all messages share.
  return uniq([...(hasCopy ? [reference.parent.id] : []), ...nestedIds.flat()])
    .filter((id) => id !== 'linkPreviews')
    .sort();
}

test.each([false, true])(
  'a deletion with shouldRemoveDocument %s leaves no derived data',
  async (shouldRemoveDocument) => {
    const { ana, bo, cy, general, workspaceId } = team;
    const plainMessage = await backend.insertMessage(general, { authorId: ana.userId, text: 'Earlier' });
    const workspace = await readDocument(WORKSPACES_PATH, workspaceId);
    const message = await postFiles(
      backend,
      ana,
      general,
      [{ name: `${SECRET_WORD}.txt`, content: Buffer.from('Plan') }],
      {
        text: `${SECRET_WORD} <@${bo.userId}> ${pageUrl}`,
        mentions: [bo.userId],
      },
    );
    const key = { ...general, messageId: message.id };
    await runTrigger(null, message);
    await backend.callFunction(bo, 'setMessagePinned', { ...key, isPinned: true });
    await backend.callFunction(bo, 'setReaction', { ...key, emoji: '👍', isActive: true });
    await backend.callFunction(bo, 'setThreadFollowed', { ...general, parentId: message.id, isFollowed: true });
    await insertSavedMessage(backend, cy.userId, key, Date.now() - 1);
    await sendDueReminders(dependencies);
    const [{ objects }] = await listDocuments(getAttachmentsPath(workspaceId));
    expect(await listCollectionsWithCopies()).toEqual([
      'attachments',
      'conversationSummaries',
      'linkImages',
      'messages',
      'notifications',
      'searchEntries',
      'threads',
    ]);
    expect(await listDocuments(getDeliveriesPath(workspaceId))).toHaveLength(2);

    const tombstone = await deleteWithTrigger(message.id, { shouldRemoveDocument });
    // The creation's event is delivered again.
    await runTrigger(null, message);
    expect(await listCollectionsWithCopies()).toEqual([]);
    expect(await objectStore.getObjectSize(objects[0].key)).toBeNull();
    expect(await readDocument(WORKSPACES_PATH, workspaceId)).toEqual(workspace);
    expect(await listDocuments(getDeliveriesPath(workspaceId))).toMatchObject([{ notifiedUserIds: [cy.userId] }]);
    expect((await readSummary()).lastMessage.text).toBe('Earlier');
    expect(tombstone && Object.keys(tombstone).sort()).toEqual(
      shouldRemoveDocument ? null : [...Object.keys(plainMessage), 'replyCount'].sort(),
    );
  },
);

test('a parent stays as a tombstone until its replies are removed', async () => {
  const { ana, bo, general, workspaceId } = team;
  const options = { shouldRemoveDocument: true };
  const parent = await backend.insertMessage(general, { authorId: ana.userId, text: 'Question' });
  const reply = await backend.insertMessage(general, { authorId: bo.userId, text: 'Answer', parentId: parent.id });
  await runTrigger(null, reply);
  expect(await deleteWithTrigger(parent.id, options)).toMatchObject({ kind: 'deleted', text: '', replyCount: 1 });
  expect(await deleteWithTrigger(reply.id, options)).toBeNull();
  expect(await listDocuments(getThreadsPath(workspaceId))).toMatchObject([{ parentPreview: null, lastReply: null }]);
  expect(await deleteWithTrigger(parent.id, options)).toBeNull();
  expect(await listDocuments(getThreadsPath(workspaceId))).toEqual([]);
});

test('postMessage checks access, the parent and the length, and posts once', async () => {
  const { ana, bo, general, workspaceId } = team;
  const privateChannel = await backend.createChannel(workspaceId, 'private', ana, [], { isPublic: false });
  const context = await loadSystemContext(dependencies, { workspaceId, userId: bo.userId });
  const postText = (location, text = 'Hello') =>
    getOutcome(
      postMessage(context, { ...general, parentId: null, messageId: randomUUID(), ...location }, () => ({
        kindFields: { kind: 'text' },
        origin: 'app',
        content: { ...EMPTY_MESSAGE_CONTENT, text },
      })),
    );
  expect(await postText({ messageId: 'parent' })).toBe('ok');
  expect(await postText({ messageId: 'parent' }, 'Repeated')).toBe('ok');
  expect(await postText({ messageId: 'reply', parentId: 'parent' })).toBe('ok');
  expect(await postText({ parentId: 'reply' })).toBe('not-found');
  expect(await postText(privateChannel)).toBe('not-found');
  expect(await postText({}, 'a'.repeat(4001))).toBe('message-length');
  expect(await backend.listMessages(general)).toMatchObject([
    { id: 'parent', kind: 'text', origin: 'app', authorId: bo.userId, text: 'Hello' },
    { id: 'reply', parentId: 'parent' },
  ]);
});

test('imported messages are indexed and threaded, without a notification, unread reply or link preview', async () => {
  const { ana, bo, general, workspaceId } = team;
  const content = { ...EMPTY_MESSAGE_CONTENT, text: `<@${bo.userId}> ${pageUrl}`, mentions: [bo.userId] };
  const messages = range(30).map((index) => ({
    id: `imported${index}`,
    authorId: ana.userId,
    parentId: index < 28 ? null : 'imported0',
    kindFields: { kind: 'text' },
    content,
    history: { createdAt: 1000 + index, reactions: { '👍': [bo.userId] } },
  }));
  await insertImportedMessages(dependencies, general, messages);
  const storedMessages = await backend.listMessages(general);
  await insertImportedMessages(dependencies, general, messages);
  expect(await backend.listMessages(general)).toEqual(storedMessages);
  const [parent] = storedMessages;
  expect(parent).toMatchObject({ origin: 'import', createdAt: 1000, replyCount: 2, reactions: { '👍': [bo.userId] } });

  await runTrigger(null, parent);
  const { before, after } = await writeEdit(backend, { ...general, after: parent }, { text: `${content.text} again` });
  await runTrigger(before, after);
  const [thread] = await listDocuments(getThreadsPath(workspaceId));
  expect(thread).toMatchObject({ replyCount: 2, lastImportedAt: 1029 });
  expect(hasUnreadReplies(thread, [], 0)).toBe(false);
  expect(await readSummary()).toMatchObject({
    lastMessage: { origin: 'import' },
    lastMessageAt: 1027,
    lastImportedAt: 1029,
  });
  expect(await listDocuments(getSearchEntriesPath(workspaceId))).toHaveLength(30);
  expect(await listNotifications(team, bo)).toEqual([]);
  expect(site.requestedPaths).toEqual([]);
});
