import { randomUUID } from 'node:crypto';
import { USERS_PATH } from '@domain/auth/user';
import { getConversationKey, getConversationsPath, getSummariesPath } from '@domain/conversations/conversation';
import { getImportKey, getSkippedItemsPath } from '@domain/imports/slackImport';
import { formatMentions } from '@domain/messages/mentions';
import { getThreadsPath } from '@domain/threads/thread';
import { getMembersPath } from '@domain/workspaces/workspace';
import { createZip, importArchive } from '@dev/seed/slackArchive';
import { createTeam } from '@dev/seed/team';
import { claimImportedPeople } from '@functions/imports/claimJob';
import { getImportObjectKey } from '@functions/imports/importStore';
import { jobDefinitions } from '@functions/jobDefinitions';
import { runJob } from '@functions/jobs/runJob';
import { deleteMessage } from '@functions/messages/messageWrites';
import { backend, listDocuments, readDocument } from '../support/functions';
import { listNotifications } from '../support/notifications';
import { listSearchPages } from '../support/searchRequests';
import { createSlackEntries, createSlackMessage, getTs } from '../support/slackExport';

const { auth, firestore, objectStore } = backend.dependencies;

let team, workspaceId, entries, zedEmail;

beforeEach(async () => {
  team = await createTeam(backend);
  ({ workspaceId } = team);
  zedEmail = `zed-${randomUUID()}@example.test`;
  entries = createSlackEntries({ anaEmail: team.ana.email, boEmail: team.bo.email, zedEmail });
});

const runImport = async (changes = {}, selection = {}) =>
  importArchive(backend, team.ana, workspaceId, await createZip({ ...entries, ...changes }), selection);
const listConversations = () => listDocuments(getConversationsPath(workspaceId));
const findChannel = async (name) => (await listConversations()).find((channel) => channel.name === name);
const listMessages = (conversation) => backend.listMessages(getConversationKey(conversation));
const listSearchResults = async (account, query) => (await listSearchPages(account, { workspaceId, query })).flat();
const listSkips = async (result) =>
  (await listDocuments(getSkippedItemsPath(getImportKey(result))))
    .map(({ reason, description }) => `${reason}: ${description}`)
    .sort();

async function describeMessages(conversation) {
  const names = new Map(
    (await listDocuments(getMembersPath(workspaceId))).map(({ id, displayName }) => [id, displayName]),
  );
  return (await listMessages(conversation))
    .filter(({ kind }) => kind !== 'broadcast')
    .map(
      ({ authorId, parentId, kind, text }) =>
        `${parentId ? '↳ ' : ''}${names.get(authorId)}: ${kind === 'deleted' ? kind : formatMentions(text, (id) => names.get(id))}`,
    );
}

async function joinAsZed({ isVerified = true } = {}) {
  const zed = await backend.createAccount('Zed O.', zedEmail);
  await auth.updateUser((await auth.getUserByEmail(zedEmail)).uid, { emailVerified: isVerified });
  await firestore.collection(USERS_PATH).doc(zed.userId).update({ emailVerified: isVerified });
  const { code } = await backend.callFunction(team.ana, 'createInvite', { workspaceId, lifetimeDays: 1 });
  await backend.callFunction(zed, 'joinWorkspace', { code });
  await claimImportedPeople(backend.dependencies, zed.userId);
  await runJob(backend.dependencies, jobDefinitions, `importClaim-${workspaceId}`);
  return zed;
}

const deleteStored = (message) =>
  firestore.runTransaction(async (transaction) => deleteMessage(firestore, transaction, workspaceId, message));

test('imports conversations, threads, reactions, pins, app messages and files, and notifies nobody', async () => {
  const { ana, bo } = team;
  const result = await runImport();
  expect(result).toMatchObject({
    status: 'completed',
    addedMessageCount: 12,
    addedFileCount: 2,
    processedCount: 14,
    totalCount: 14,
  });
  expect(await listSkips(result)).toEqual([
    'fileNotExported: invoice.pdf (#café, 2021-03-01 09:03 UTC)',
    'parentMissing: #café, 2021-03-01 08:10 UTC',
  ]);
  const channel = await findChannel('café');
  expect(channel).toMatchObject({ topic: 'Beans & more', isPublic: true, memberIds: [ana.userId] });
  expect(await describeMessages(channel)).toEqual([
    `${bo.displayName}: deleted`,
    `Zed Okafor: **Espresso** machine for @${ana.displayName}`,
    `↳ ${ana.displayName}: Thanks @Zed Okafor`,
    'Zed Okafor: The menu',
    'Alertmanager: **[Grinder is down](https://status.example/1)**\nSince 09:00',
    '↳ Eve External: From next door',
    `↳ ${bo.displayName}: A late answer`,
  ]);
  const [, parent, , fileMessage, appMessage] = await listMessages(channel);
  expect(parent).toMatchObject({
    origin: 'import',
    replyCount: 2,
    replySummary: { lastReplyAt: Date.UTC(2021, 2, 2, 9), authorIds: [expect.any(String), ana.userId] },
    createdAt: Date.UTC(2021, 2, 1, 9, 1),
    editedAt: Date.UTC(2021, 2, 1, 9, 2),
    pinnedById: parent.authorId,
    mentions: [ana.userId],
    reactions: { '👍': [ana.userId, parent.authorId, expect.any(String)], ':party_parrot:': [bo.userId] },
  });
  expect(fileMessage).toMatchObject({
    attachments: [{ name: 'menu.png', kind: 'image', hasThumbnail: true }],
    missingFiles: [{ name: 'invoice.pdf' }],
  });
  expect(appMessage).toMatchObject({ kind: 'app', cards: [{ lineIndex: 0, color: '#a30200' }] });
  expect(await describeMessages(await findChannel('general'))).toEqual(['Kim Sørensen: Welcome to #café, @channel']);
  expect((await backend.listMessages(team.general))[0].text).toContain(`<#${channel.id}|café>`);
  expect(await listMessages(channel)).toContainEqual(
    expect.objectContaining({ kind: 'broadcast', parentId: null, text: 'From next door' }),
  );
  expect((await findChannel('old-launch')).archivedAt).not.toBeNull();
  expect(await readDocument(getSummariesPath(workspaceId), channel.id)).toMatchObject({
    lastMessage: { origin: 'import' },
  });

  for (const query of ['espresso', 'grinder', 'invoice'])
    expect(await listSearchResults(team.cy, query)).toHaveLength(1);
  expect(
    [
      await listSearchResults(ana, 'confidential'),
      await listSearchResults(ana, 'between'),
      await listSearchResults(bo, 'between'),
    ].map(({ length }) => length),
  ).toEqual([0, 0, 1]);
  expect(await listNotifications(team, ana)).toEqual([]);
  const members = await listDocuments(getMembersPath(workspaceId));
  expect(members.filter(({ status }) => status === 'active')).toHaveLength(4);
  expect(members.filter(({ role }) => role === 'admin').map(({ id }) => id)).toEqual([ana.userId]);
  expect(await objectStore.getObjectSize(getImportObjectKey(getImportKey(result), 'archive'))).toBeNull();
});

test('a repeat adds nothing, a later export only what is new, and deletions and departures stay', async () => {
  await runImport();
  const channel = await findChannel('café');
  await deleteStored((await listMessages(channel))[3]);
  await backend.callFunction(team.ana, 'leaveChannel', getConversationKey(channel));
  const messages = await listMessages(channel);
  expect(await runImport()).toMatchObject({ addedMessageCount: 0, addedFileCount: 0 });
  expect(await listMessages(channel)).toEqual(messages);

  entries['channels.json'][1].members.push('UBO');
  const laterImport = await runImport({
    'café/2021-02-28.json': [createSlackMessage(-50, 'UZED', 'The early question')],
    'café/2021-03-05.json': [
      createSlackMessage(6000, 'UBO', 'Newest', { thread_ts: getTs(1) }),
      createSlackMessage(6001, 'UBO', 'word '.repeat(2000)),
    ],
  });
  expect(laterImport.addedMessageCount).toBe(3);
  const laterMessages = await listMessages(channel);
  expect(laterMessages.slice(0, 2)).toMatchObject([{ text: 'The early question', replyCount: 1 }, { replyCount: 3 }]);
  expect(laterMessages.slice(-3).flatMap(({ text }) => text.split(' '))).toHaveLength(2000);
  expect((await findChannel('café')).memberIds).toEqual([team.bo.userId]);
});

test('a verified email claims messages, channels and DMs, which merge with an existing DM', async () => {
  const { bo } = team;
  await runImport();
  const placeholderDm = (await listConversations()).find(
    ({ type, memberIds }) => type === 'dm' && memberIds.length === 2,
  );
  expect(placeholderDm.hasDepartedMember).toBe(true);
  await deleteStored((await listMessages(placeholderDm))[2]);

  const zed = await joinAsZed({ isVerified: false });
  expect(await listSearchResults(zed, 'confidential')).toEqual([]);
  const dmKey = await backend.callFunction(bo, 'openDirectConversation', { workspaceId, userIds: [zed.userId] });
  await backend.insertMessage(dmKey, { authorId: bo.userId, text: 'Welcome over' });
  await firestore.collection(USERS_PATH).doc(zed.userId).update({ emailVerified: true });
  await claimImportedPeople(backend.dependencies, zed.userId);
  await runJob(backend.dependencies, jobDefinitions, `importClaim-${workspaceId}`);
  expect((await runImport()).addedMessageCount).toBe(0);

  const directConversations = (await listConversations()).filter(({ type }) => type === 'dm');
  expect(
    directConversations.map(({ memberIds, hasDepartedMember }) => [
      memberIds.includes(zed.userId),
      !!hasDepartedMember,
    ]),
  ).toEqual([
    [true, false],
    [true, false],
  ]);
  const name = bo.displayName;
  expect(await describeMessages({ workspaceId, id: dmKey.conversationId })).toEqual([
    'Zed O.: Between us',
    `↳ ${name}: Understood`,
    `${name}: deleted`,
    `${name}: Welcome over`,
  ]);
  expect(await listMessages(placeholderDm)).toEqual([]);
  const [{ attachmentIds, replyCount }] = await backend.listMessages(dmKey);
  const { urls } = await backend.callFunction(zed, 'signMediaUrls', {
    workspaceId,
    references: [{ variant: 'original', id: attachmentIds[0] }],
  });
  expect([replyCount, await (await fetch(urls[0])).text()]).toEqual([1, 'private note']);
  expect(await listSearchResults(zed, 'confidential')).toMatchObject([{ authorId: zed.userId }]);
  expect(await listSearchResults(bo, 'between')).toMatchObject([{ conversationId: dmKey.conversationId }]);
  const [, parent, reply] = await listMessages(await findChannel('café'));
  expect(parent).toMatchObject({
    authorId: zed.userId,
    pinnedById: zed.userId,
    reactions: { '👍': expect.arrayContaining([zed.userId]) },
  });
  expect(reply).toMatchObject({ text: `Thanks <@${zed.userId}>`, mentions: [zed.userId] });
  expect(
    (await listDocuments(getThreadsPath(workspaceId))).filter(({ followerIds }) => followerIds.includes(zed.userId)),
  ).toHaveLength(2);
});

test("an admin's match and a rewritten archive open nothing private", async () => {
  const { ana, cy } = team;
  await runImport({}, { matches: [{ personId: 'UZED', userId: cy.userId }] });
  expect((await listMessages(await findChannel('café')))[1].authorId).toBe(cy.userId);
  entries['groups.json'][0].members.push('UANA');
  expect(await listSkips(await runImport())).toContain('membersWithheld: #leads');
  entries['users.json'][2].profile.email = ana.email;
  expect(await listSkips(await runImport({ 'D1/2021-03-01.json': [] }))).toContain('membersDiffer: #leads');
  for (const account of [ana, cy])
    expect([
      ...(await listSearchResults(account, 'confidential')),
      ...(await listSearchResults(account, 'between')),
    ]).toEqual([]);
  expect(await listSearchResults(await joinAsZed(), 'between')).toHaveLength(1);
});

test('a claim opens neither a channel to a guest, nor one that has become private', async () => {
  await firestore.collection(getMembersPath(workspaceId)).doc(team.bo.userId).update({ role: 'guest' });
  await backend.createChannel(workspaceId, 'old-launch', team.ana);
  entries['channels.json'][2].members.push('UBO');
  await runImport();
  await firestore
    .collection(getConversationsPath(workspaceId))
    .doc((await findChannel('café')).id)
    .update({ isPublic: false });
  await joinAsZed();
  const conversations = await firestore
    .collection(getConversationsPath(workspaceId))
    .where('memberIds', 'array-contains', team.bo.userId)
    .where('type', '==', 'channel')
    .get();
  expect(conversations.docs.map(({ id }) => id)).toEqual(['general']);
  for (const name of ['old-launch', 'café']) expect((await findChannel(name)).memberIds).toEqual([team.ana.userId]);
});

test('an edited archive does not capture the private messages of a later one', async () => {
  const { ana } = team;
  const editedEntries = createSlackEntries({ anaEmail: ana.email, boEmail: team.bo.email, zedEmail: ana.email });
  await runImport({ 'users.json': editedEntries['users.json'], 'D1/2021-03-01.json': [], 'leads/2021-03-01.json': [] });
  expect(await listSkips(await runImport())).toContain('membersDiffer: #leads');
  expect([...(await listSearchResults(ana, 'confidential')), ...(await listSearchResults(ana, 'between'))]).toEqual([]);
});

test('merges a channel of the same name only if no private message gains a reader', async () => {
  const { ana, bo, cy } = team;
  const createPrivate = (name, members) => backend.createChannel(workspaceId, name, ana, members, { isPublic: false });
  await Promise.all([
    createPrivate('café', []),
    createPrivate('equal', [bo]),
    createPrivate('wider', [bo, cy]),
    createPrivate('narrower', []),
  ]);
  await backend.createChannel(workspaceId, 'open', ana);
  const groups = ['equal', 'wider', 'narrower', 'open'].map((name) => ({
    id: `G${name}`,
    name,
    members: ['UANA', 'UBO'],
  }));
  const result = await runImport(
    { 'groups.json': groups },
    { excludedChannelIds: ['C3'], includesDirectMessages: false },
  );
  expect((await listConversations()).map(({ name }) => name).sort()).toEqual([
    'café',
    'café-slack',
    'equal',
    'general',
    'narrower',
    'narrower-slack',
    'open',
    'open-slack',
    'wider',
    'wider-slack',
  ]);
  expect(result.skipCounts).toMatchObject({ channelRenamed: 4, channelExcluded: 1, directoryUnlisted: 1 });
});
