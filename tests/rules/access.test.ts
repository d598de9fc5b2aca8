import { mapValues, omit } from 'es-toolkit';
import { collection, doc, getDoc, getDocs, query, serverTimestamp, where } from 'firebase/firestore';
import { canReadConversation, getPostingError } from '@domain/access/conversationAccess';
import { hasPermission, ROLE_PERMISSIONS } from '@domain/access/permissions';
import { buildMessage, EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import { commitWrite, isAllowed, OWNER_PATH, WORKSPACE_PATH, writeDocuments } from '../support/rules';

const CONVERSATION_PATH = `${WORKSPACE_PATH}/conversations/c1`;
const SUMMARY_PATH = `${WORKSPACE_PATH}/conversationSummaries/c1`;

const MEMBERS = {
  guest: { userId: 'owner', role: 'guest', status: 'active' },
  member: { userId: 'owner', role: 'member', status: 'active' },
  admin: { userId: 'owner', role: 'admin', status: 'active' },
  app: { userId: 'owner', role: 'app', status: 'active' },
  unknownRole: { userId: 'owner', role: 'constructor', status: 'active' },
  removed: { userId: 'owner', role: 'member', status: 'removed' },
};

const channel = { type: 'channel', isPublic: true, memberIds: ['owner', 'member'], archivedAt: null };
const dm = { ...channel, type: 'dm', isPublic: false };
const CONVERSATIONS = {
  publicJoined: channel,
  publicNotJoined: { ...channel, memberIds: ['member'] },
  privateJoined: { ...channel, isPublic: false },
  privateNotJoined: { ...channel, isPublic: false, memberIds: ['member'] },
  archivedJoined: { ...channel, archivedAt: new Date(0) },
  archivedNotJoined: { ...channel, archivedAt: new Date(0), memberIds: ['member'] },
  dm,
  dmWithSelf: { ...dm, memberIds: ['owner'] },
  dmOfGroup: { ...dm, memberIds: ['owner', 'member', 'admin'] },
  dmOfOthers: { ...dm, memberIds: ['member', 'admin'] },
  dmWithDeparted: { ...dm, hasDepartedMember: true },
  dmWithBlocker: dm,
};

const POST = { canRead: true, postingError: null };
const READ = { canRead: true, postingError: 'access-denied' };
const NONE = { canRead: false, postingError: 'access-denied' };
const ARCHIVED = { canRead: true, postingError: 'channel-archived' };
const DEPARTED = { canRead: true, postingError: 'member-not-found' };
const BLOCKED = { canRead: true, postingError: 'recipient-blocked' };

const EXPECTED_ACCESS = {
  publicJoined: { guest: POST, member: POST, admin: POST, app: POST, unknownRole: READ, removed: NONE },
  publicNotJoined: { guest: NONE, member: READ, admin: READ, app: NONE, unknownRole: NONE, removed: NONE },
  privateJoined: { guest: POST, member: POST, admin: POST, app: POST, unknownRole: READ, removed: NONE },
  privateNotJoined: { guest: NONE, member: NONE, admin: NONE, app: NONE, unknownRole: NONE, removed: NONE },
  archivedJoined: {
    guest: ARCHIVED,
    member: ARCHIVED,
    admin: ARCHIVED,
    app: ARCHIVED,
    unknownRole: READ,
    removed: NONE,
  },
  archivedNotJoined: { guest: NONE, member: READ, admin: READ, app: NONE, unknownRole: NONE, removed: NONE },
  dm: { guest: POST, member: POST, admin: POST, app: POST, unknownRole: READ, removed: NONE },
  dmWithSelf: { guest: POST, member: POST, admin: POST, app: POST, unknownRole: READ, removed: NONE },
  dmOfGroup: { guest: POST, member: POST, admin: POST, app: POST, unknownRole: READ, removed: NONE },
  dmOfOthers: { guest: NONE, member: NONE, admin: NONE, app: NONE, unknownRole: NONE, removed: NONE },
  dmWithDeparted: {
    guest: DEPARTED,
    member: DEPARTED,
    admin: DEPARTED,
    app: DEPARTED,
    unknownRole: READ,
    removed: NONE,
  },
  dmWithBlocker: { guest: BLOCKED, member: BLOCKED, admin: BLOCKED, app: BLOCKED, unknownRole: READ, removed: NONE },
};

/** A permission, a document that it opens, and the entries of MEMBERS that hold it. */
const EXPECTED_READERS = [
  ['readDirectory', 'members/member', ['member', 'admin', 'app']],
  ['readDirectory', 'presence/member', ['member', 'admin', 'app']],
  ['readDirectory', 'userGroups/group-1', ['member', 'admin', 'app']],
  ['makePurchases', 'purchases/p1', ['member', 'admin']],
  ['makePurchases', 'usage/current', ['member', 'admin']],
  ['manageReports', 'reports/r1', ['admin']],
  ['readAuditLog', 'auditEntries/e1', ['admin']],
];

function writeMember(member) {
  const workspaceIds = member.status === 'active' ? ['w1'] : [];
  return writeDocuments({ [OWNER_PATH]: member, 'sessionGrants/owner': { sessions: { active: { workspaceIds } } } });
}

function canGetDocument(path) {
  return isAllowed('owner', (firestore) => getDoc(doc(firestore, path)));
}

function createMessage(firestore) {
  const content = { ...EMPTY_MESSAGE_CONTENT, text: 'Hello' };
  const message = buildMessage({ conversationId: 'c1', authorId: 'owner', parentId: null, content }, serverTimestamp());
  return commitWrite(
    firestore,
    'set',
    doc(collection(firestore, `${CONVERSATION_PATH}/messages`)).path,
    omit(message, ['id']),
  );
}

test('the tables cover every role and every conversation', () => {
  expect(Object.keys(MEMBERS)).toEqual([...Object.keys(ROLE_PERMISSIONS), 'unknownRole', 'removed']);
  expect(mapValues(EXPECTED_ACCESS, Object.keys)).toEqual(mapValues(CONVERSATIONS, () => Object.keys(MEMBERS)));
});

describe.each(Object.entries(MEMBERS))('%s', (memberName, member) => {
  beforeEach(() => writeMember(member));

  test.each(Object.entries(CONVERSATIONS))('the policy and the rules agree on %s', async (name, conversation) => {
    const { canRead, postingError } = EXPECTED_ACCESS[name][memberName];
    const isBlocked = name === 'dmWithBlocker';
    expect(canReadConversation(member, conversation)).toBe(canRead);
    expect(getPostingError(member, conversation, isBlocked)).toBe(postingError);

    await writeDocuments({
      [CONVERSATION_PATH]: conversation,
      [SUMMARY_PATH]: { ...conversation, memberIds: conversation.isPublic ? [] : conversation.memberIds },
      [`${OWNER_PATH}/conversationMemberships/c1`]: conversation.memberIds.includes('owner') ? { joinedAt: 0 } : null,
      [`${WORKSPACE_PATH}/members/member/memberBlocks/owner`]: isBlocked ? { blockedUserId: 'owner' } : null,
    });
    const listMessages = (firestore) => getDocs(collection(firestore, `${CONVERSATION_PATH}/messages`));
    expect(await canGetDocument(CONVERSATION_PATH)).toBe(canRead);
    expect(await canGetDocument(SUMMARY_PATH)).toBe(canRead);
    expect(await isAllowed('owner', listMessages)).toBe(canRead);
    for (const [collectionId, ...filters] of [['decisions'], ['tasks', where('isPrivate', '==', false)]] as const) {
      const listRecords = (firestore) =>
        getDocs(
          query(
            collection(firestore, WORKSPACE_PATH, collectionId),
            where('sourceConversationId', '==', 'c1'),
            ...filters,
          ),
        );
      expect(await isAllowed('owner', listRecords)).toBe(canRead);
    }
    expect(await isAllowed('owner', createMessage)).toBe(postingError === null);
  });

  test.each(EXPECTED_READERS)('the policy and the rules agree on %s for %s', async (permission, path, readerNames) => {
    await writeDocuments({ [`${WORKSPACE_PATH}/reports/r1`]: { reportedUserId: 'member' } });
    expect(hasPermission(member, permission)).toBe(readerNames.includes(memberName));
    expect(await canGetDocument(`${WORKSPACE_PATH}/${path}`)).toBe(readerNames.includes(memberName));
  });
});
