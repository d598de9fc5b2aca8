import { collection, getDocs, query, where } from 'firebase/firestore';
import {
  listAllowedActors,
  listCollectionReaders,
  listCreators,
  listReaders,
  listUpdaters,
  listWriters,
  PRIVATE_CHANNEL_PATH,
  PUBLIC_CHANNEL_PATH,
  WORKSPACE_MEMBERS,
  WORKSPACE_PATH,
  writeDocuments,
} from '../support/rules';

const CALL_PATH = `${PUBLIC_CHANNEL_PATH}/calls/k1`;
const SIGNAL_PATH = `${CALL_PATH}/callSignals/owner:member`;
const [sender, recipient, nonParticipant] = WORKSPACE_MEMBERS.map((userId) => ({
  userId,
  connectionId: `${userId}-1`,
}));
const call = { connections: [sender, recipient], participantIds: ['owner', 'member'], endedAt: null };
const signal = { sender, recipient, payload: '{}', expiresAt: new Date() };
const mediaState = { isMuted: true, videoSource: 'camera', handRaisedAt: new Date() };

beforeEach(() => writeDocuments({ [CALL_PATH]: call }));

test('a call is read by its conversation’s readers, and written by no client', async () => {
  expect(await listReaders(CALL_PATH)).toEqual(WORKSPACE_MEMBERS);
  expect(await listReaders(`${PRIVATE_CHANNEL_PATH}/calls/k1`)).toEqual(['owner']);
  expect(await listWriters(CALL_PATH, call, { connections: [nonParticipant], expiresAt: null })).toEqual([]);
  expect(
    await listUpdaters(`${WORKSPACE_PATH}/conversationSummaries/public`, { isPublic: true }, { ongoingCall: {} }),
  ).toEqual([]);
});

test('heartbeats are closed to clients', async () => {
  const path = 'callHeartbeats/k1:owner';
  expect(await listWriters(path, { userId: 'owner' }, { receivedAt: new Date() })).toEqual([]);
  expect(await listReaders(path)).toEqual([]);
});

test('a participant writes only their own media state', async () => {
  const path = `${CALL_PATH}/callMediaStates`;
  expect(await listCreators(`${path}/owner`, mediaState)).toEqual(['owner']);
  expect(await listCreators(`${path}/admin`, mediaState)).toEqual([]);
  expect(await listCreators(`${path}/owner`, { ...mediaState, videoSource: 'file' })).toEqual([]);
  expect(await listCreators(`${path}/owner`, { ...mediaState, handRaisedAt: 'first' })).toEqual([]);
  expect(await listCollectionReaders(`${PRIVATE_CHANNEL_PATH}/calls/k1/callMediaStates`)).toEqual(['owner']);
});

test('a signal is written by its sender and read by its recipient', async () => {
  expect(await listCreators(SIGNAL_PATH, signal)).toEqual(['owner']);
  expect(await listUpdaters(SIGNAL_PATH, signal, { payload: '[]' })).toEqual(['owner']);
  expect(await listReaders(SIGNAL_PATH)).toEqual(['member']);
  expect(await listCollectionReaders(`${CALL_PATH}/callSignals`)).toEqual([]);
  const listSignals = (firestore) =>
    getDocs(query(collection(firestore, `${CALL_PATH}/callSignals`), where('recipient.userId', '==', 'member')));
  expect(await listAllowedActors(listSignals)).toEqual(['member']);
});

test.each([
  ['from someone who was not admitted', 'admin:member', { sender: nonParticipant }],
  ['to someone who was not admitted', 'owner:admin', { recipient: nonParticipant }],
  ['from a replaced connection', 'owner:member', { sender: { ...sender, connectionId: 'old' } }],
  ['under another sender’s id', 'member:owner', {}],
  ['with an oversized payload', 'owner:member', { payload: 'x'.repeat(65537) }],
])('a signal %s is refused', async (_title, id, changes) => {
  expect(await listCreators(`${CALL_PATH}/callSignals/${id}`, { ...signal, ...changes })).toEqual([]);
});
