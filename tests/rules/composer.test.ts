import { omit } from 'es-toolkit';
import { serverTimestamp } from 'firebase/firestore';
import { DAY_MS } from '@domain/common/durations';
import { buildMessage, EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import { buildScheduledMessage } from '@domain/scheduled/scheduledMessage';
import {
  listCreators,
  listDeleters,
  listReaders,
  listUpdaters,
  listWriters,
  OWNER_PATH,
  PUBLIC_CHANNEL_PATH,
  WORKSPACE_MEMBERS,
  WORKSPACE_PATH,
  writeDocuments,
} from '../support/rules';

const PARENT_PATH = `${PUBLIC_CHANNEL_PATH}/messages/parent`;
const MESSAGE_PATH = `${PUBLIC_CHANNEL_PATH}/messages/m1`;
const VOTE_PATH = `${PARENT_PATH}/pollVotes/owner`;
const SCHEDULE_PATH = `${OWNER_PATH}/scheduledMessages/m1`;
const ANNOUNCEMENT_CHANNEL = {
  type: 'channel',
  isPublic: true,
  memberIds: ['owner'],
  archivedAt: null,
  posterIds: ['admin'],
};

const content = { ...EMPTY_MESSAGE_CONTENT, text: 'Hello' };
const outgoing = { workspaceId: 'w1', conversationId: 'public', authorId: 'owner', parentId: null, content };
const message = omit(buildMessage(outgoing, serverTimestamp()), ['id']);
const schedule = omit(buildScheduledMessage(outgoing, new Date(Date.now() + DAY_MS)), ['id']);
const poll = { options: ['A', 'B', 'C'], isMultipleChoice: false, isClosed: false };

beforeEach(() => writeDocuments({ [PARENT_PATH]: { parentId: null, kind: 'poll', poll } }));

test.each([
  [poll, { optionIndexes: [2] }, ['owner']],
  [poll, { optionIndexes: [] }, ['owner']],
  [{ ...poll, isMultipleChoice: true }, { optionIndexes: [2, 0] }, ['owner']],
  [{ ...poll, isMultipleChoice: true }, { optionIndexes: [0, 0] }, []],
  [poll, { optionIndexes: [0, 1] }, []],
  [poll, { optionIndexes: [3] }, []],
  [poll, { optionIndexes: [0], weight: 2 }, []],
  [{ ...poll, isClosed: true }, { optionIndexes: [0] }, []],
  [null, { optionIndexes: [0] }, []],
])('in poll %j, vote %j is written by %j', async (storedPoll, vote, expectedActors) => {
  await writeDocuments({ [PARENT_PATH]: storedPoll ? { poll: storedPoll } : { kind: 'deleted' } });
  expect(await listCreators(VOTE_PATH, vote)).toEqual(expectedActors);
});

test('a vote needs posting access, and no client writes the result', async () => {
  expect(await listUpdaters(VOTE_PATH, { optionIndexes: [0] }, { optionIndexes: [1] })).toEqual(['owner']);
  expect(await listCreators(`${PARENT_PATH}/pollVotes/admin`, { optionIndexes: [0] })).toEqual([]);
  const stored = { ...message, kind: 'poll', poll, votes: {} };
  expect(await listUpdaters(MESSAGE_PATH, stored, { votes: { owner: [0] }, updatedAt: serverTimestamp() })).toEqual([]);
});

test('only its author reads and writes a scheduled message, and a sent one cannot be cancelled', async () => {
  expect(await listCreators(SCHEDULE_PATH, schedule)).toEqual(['owner']);
  expect(await listReaders(SCHEDULE_PATH, { [SCHEDULE_PATH]: schedule })).toEqual(['owner']);
  const returnedSchedule = { ...schedule, sendAt: null, failureCode: 'channel-archived' };
  expect(await listUpdaters(SCHEDULE_PATH, returnedSchedule, { sendAt: new Date(), failureCode: null })).toEqual([
    'owner',
  ]);
  expect(await listDeleters(SCHEDULE_PATH, returnedSchedule)).toEqual(['owner']);
  expect(await listDeleters(SCHEDULE_PATH, null)).toEqual([]);
});

test.each([
  { authorId: 'admin' },
  { workspaceId: 'w2' },
  { conversationId: 'archived' },
  { text: 'a'.repeat(4001) },
  { sendAt: new Date(Date.now() + 122 * DAY_MS) },
  { sendAt: 1 },
  { isBroadcast: true },
  { kind: 'app' },
])('a scheduled message is refused with change %#', async (changes) => {
  expect(await listCreators(SCHEDULE_PATH, { ...schedule, ...changes })).toEqual([]);
});

test('only a reply can also go to the channel, and only from someone who may post there', async () => {
  const broadcastFields = { parentId: 'parent', isBroadcast: true };
  expect(await listCreators(MESSAGE_PATH, { ...message, ...broadcastFields })).toEqual(['owner']);
  expect(await listCreators(MESSAGE_PATH, { ...message, isBroadcast: true })).toEqual([]);
  await writeDocuments({ [PUBLIC_CHANNEL_PATH]: ANNOUNCEMENT_CHANNEL });
  expect(await listCreators(MESSAGE_PATH, { ...message, parentId: 'parent' })).toEqual(['owner']);
  expect(await listCreators(MESSAGE_PATH, { ...message, ...broadcastFields })).toEqual([]);
  expect(await listCreators(SCHEDULE_PATH, { ...schedule, ...broadcastFields })).toEqual([]);
});

test('a message can hold @here, and the tokens of a group and a channel count as one character each', async () => {
  const text = `@here <@group-1|oncall><#c1|launch>${'a'.repeat(3992)}`;
  expect(await listCreators(MESSAGE_PATH, { ...message, text, mentions: ['@here', 'group-1'] })).toEqual(['owner']);
});

test.each(['userGroups/group-1', 'emojiIndex/current', 'emojiImages/i1'])(
  'members read %s, and no client writes it',
  async (path) => {
    expect(await listReaders(`${WORKSPACE_PATH}/${path}`)).toEqual(WORKSPACE_MEMBERS);
    expect(await listWriters(`${WORKSPACE_PATH}/${path}`, { handle: 'a' }, { handle: 'b' })).toEqual([]);
  },
);
