import { readFileSync } from 'node:fs';
import { omit } from 'es-toolkit';
import { collection, doc, getDoc, getDocs, query, serverTimestamp, where } from 'firebase/firestore';
import { canPostTopLevel } from '@domain/access/conversationAccess';
import { buildMessage, EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import { commitWrite, isAllowed, OWNER_PATH, WORKSPACE_PATH, writeDocuments } from '../support/rules';

// `owner` is a guest of the public channel `joined`. `member` is also in the public channel `other`.
const channel = { type: 'channel', isPublic: true, archivedAt: null };

/** By collection: the document that the guest reads, if any, and an equivalent one that the guest must not read. */
const EXPECTED_READS = {
  members: ['members/owner', 'members/member'],
  presence: [null, 'presence/member'],
  userGroups: [null, 'userGroups/x'],
  usage: [null, 'usage/current'],
  purchases: [null, 'purchases/x'],
  auditEntries: [null, 'auditEntries/x'],
  reports: [null, 'reports/x'],
  imports: [null, 'imports/x'],
  skippedItems: [null, 'imports/x/skippedItems/x'],
  emojiIndex: ['emojiIndex/current', null],
  emojiImages: ['emojiImages/x', null],
  exports: ['exports/personal:owner', 'exports/personal:member'],
  notificationPreferences: ['notificationPreferences/owner', 'notificationPreferences/member'],
  pollVotes: [null, 'conversations/joined/messages/x/pollVotes/member'],
  callSignals: [null, 'conversations/joined/calls/x/callSignals/member:admin'],
  ...listPairs(['owner', 'member'], (userId) => `members/${userId}/`, {
    conversationMemberships: 'conversationMemberships/x',
    pushState: 'pushState/unread',
    commandRuns: 'commandRuns/x',
    notifications: 'notifications/x',
    messageCounters: 'messageCounters/current',
    threadReadStates: 'threadReadStates/x',
    settings: 'settings/homeLayout',
    favoriteConversations: 'favoriteConversations/x',
    savedMessages: 'savedMessages/x',
    scheduledMessages: 'scheduledMessages/x',
    memberBlocks: 'memberBlocks/x',
    readStates: 'readStates/x',
  }),
  ...listPairs(['joined', 'other'], (conversationId) => `conversations/${conversationId}/`, {
    messages: 'messages/x',
    linkImages: 'messages/x/linkImages/x',
    typingSignals: 'typingSignals/member',
    calls: 'calls/x',
    callMediaStates: 'calls/x/callMediaStates/member',
    meetingNotes: 'meetingNotes/x',
    noteSections: 'meetingNotes/x/noteSections/member',
    transcriptSegments: 'meetingNotes/x/transcriptSegments/x',
  }),
  conversations: ['conversations/joined', 'conversations/other'],
  conversationSummaries: ['conversationSummaries/joined', 'conversationSummaries/other'],
  threads: ['threads/joined:x', 'threads/other:x'],
  attachments: ['attachments/joined', 'attachments/other'],
  tasks: ['tasks/joined', 'tasks/other'],
  decisions: ['decisions/joined', 'decisions/other'],
};

function listPairs(ids, getPrefix, paths) {
  return Object.fromEntries(Object.entries(paths).map(([name, path]) => [name, ids.map((id) => getPrefix(id) + path)]));
}

function buildChannelDocuments(id, memberIds) {
  const record = { isPrivate: false, readerIds: ['member'], sourceConversationId: id };
  return {
    [`${WORKSPACE_PATH}/conversations/${id}`]: { ...channel, memberIds },
    [`${WORKSPACE_PATH}/conversationSummaries/${id}`]: { ...channel, memberIds: [] },
    [`${WORKSPACE_PATH}/attachments/${id}`]: { status: 'sent', conversationId: id },
    [`${WORKSPACE_PATH}/tasks/${id}`]: record,
    [`${WORKSPACE_PATH}/decisions/${id}`]: record,
  };
}

const canGet = (actor, path) => isAllowed(actor, (firestore) => getDoc(doc(firestore, `${WORKSPACE_PATH}/${path}`)));

beforeEach(() =>
  writeDocuments({
    [OWNER_PATH]: { role: 'guest', status: 'active' },
    [`${OWNER_PATH}/conversationMemberships/joined`]: { joinedAt: 0 },
    [`${WORKSPACE_PATH}/reports/x`]: { reportedUserId: 'member' },
    [`${WORKSPACE_PATH}/imports/x`]: { creatorId: 'owner' },
    [`${WORKSPACE_PATH}/conversations/joined/calls/x/callSignals/member:admin`]: { recipient: { userId: 'admin' } },
    ...buildChannelDocuments('joined', ['owner', 'member']),
    ...buildChannelDocuments('other', ['member']),
  }),
);

test('EXPECTED_READS names every collection of a workspace in the rules', () => {
  const [, workspaceRules] = readFileSync('firestore.rules', 'utf8').split('match /workspaces/{workspaceId}');
  const names = new Set([...workspaceRules.matchAll(/match \/(\w+)\//g)].map(([, name]) => name));
  expect(Object.keys(EXPECTED_READS).sort()).toEqual([...names].sort());
});

test('a guest reads only their own documents and those of their channels', async () => {
  const mismatchedPaths = [];
  for (const [readablePath, hiddenPath] of Object.values(EXPECTED_READS)) {
    if (readablePath && !(await canGet('owner', readablePath))) mismatchedPaths.push(readablePath);
    if (hiddenPath && (await canGet('owner', hiddenPath))) mismatchedPaths.push(hiddenPath);
  }
  expect(mismatchedPaths).toEqual([]);
}, 60_000);

test.each([
  ['conversations', where('memberIds', 'array-contains', 'owner'), true],
  ['conversations', where('memberIds', 'array-contains', 'member'), false],
  ['conversations', where('isPublic', '==', true), false],
  ['conversationSummaries', where('isPublic', '==', true), false],
  ['members', where('status', '==', 'active'), false],
  ['decisions', where('sourceConversationId', '==', 'joined'), true],
  ['decisions', where('sourceConversationId', '==', 'other'), false],
  ['tasks', where('isPrivate', '==', false), false],
])('a guest’s query %# of %s', async (name, filter, isExpected) => {
  const runQuery = (firestore) => getDocs(query(collection(firestore, `${WORKSPACE_PATH}/${name}`), filter));
  expect(await isAllowed('owner', runQuery)).toBe(isExpected);
});

test.each([
  [null, true],
  [['owner'], true],
  [['member'], false],
])('with posterIds %j, the policy and the rules agree on a top-level message', async (posterIds, isExpected) => {
  const path = `${WORKSPACE_PATH}/conversations/joined`;
  await writeDocuments({
    [path]: { ...channel, memberIds: ['owner', 'member'], posterIds },
    [`${path}/messages/parent`]: { parentId: null },
  });
  const canCreate = (fields) =>
    isAllowed('owner', (firestore) => {
      const content = { ...EMPTY_MESSAGE_CONTENT, text: 'Hello' };
      const message = buildMessage(
        { conversationId: 'joined', authorId: 'owner', content, ...fields },
        serverTimestamp(),
      );
      return commitWrite(firestore, 'set', doc(collection(firestore, `${path}/messages`)).path, omit(message, ['id']));
    });
  expect(canPostTopLevel({ userId: 'owner', role: 'guest', status: 'active' }, { posterIds })).toBe(isExpected);
  expect(await canCreate({ parentId: null })).toBe(isExpected);
  expect(await canCreate({ parentId: 'parent', isBroadcast: true })).toBe(isExpected);
  expect(await canCreate({ parentId: 'parent' })).toBe(true);
});
