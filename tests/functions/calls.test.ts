import { setTimeout as delay } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { getCallsPath } from '@domain/calls/call';
import { CALL_HEARTBEAT_TIMEOUT_MS, RING_TIMEOUT_MS } from '@domain/calls/callTiming';
import { MINUTE_MS } from '@domain/common/durations';
import { getSummariesPath } from '@domain/conversations/conversation';
import { getNotificationsPath } from '@domain/notifications/notification';
import { LocalBackend } from '@dev/seed/localBackend';
import { seedPurchase } from '@dev/seed/seedBilling';
import { createTeam } from '@dev/seed/team';
import { removeStaleCallConnections } from '@functions/calls/callTimeouts';
import { handleCallChange } from '@functions/calls/callTrigger';
import { peerRoomProvider } from '@functions/calls/peerRoomProvider';
import { removeFormerMemberConnection, removeRevokedConnections } from '@functions/calls/removeLostConnections';
import { getSummaryReference } from '@functions/conversations/conversationStore';
import { insertBlock } from '../support/blocks';
import { advanceClock, backend, clock, getOutcome, listDocuments, readDocument } from '../support/functions';
import { runUnderMessageLoad } from '../support/serverLoad';
import { registerTestDevice } from '../support/push';

let team;
beforeEach(async () => {
  team = await createTeam(backend);
});

async function joinCall(account, key, fields = {}, server = backend) {
  const { callId } = await server.callFunction(account, 'joinCall', {
    ...key,
    kind: 'video',
    connectionId: 'c1',
    ...fields,
  });
  return { ...key, callId };
}
const readCall = (key) => readDocument(getCallsPath(key), key.callId);
const readOngoingCall = async (key) =>
  (await readDocument(getSummariesPath(key.workspaceId), key.conversationId)).ongoingCall;
const listConnectedIds = async (key) => (await readCall(key)).connections.map(({ userId }) => userId);
const leaveCall = (account, key) => backend.callFunction(account, 'leaveCall', { ...key, connectionId: 'c1' });
const sendHeartbeat = async (account, key) =>
  (await backend.callFunction(account, 'sendCallHeartbeat', { ...key, connectionId: 'c1' })).isConnected;
const openDm = (...accounts) =>
  backend.callFunction(team.ana, 'openDirectConversation', {
    workspaceId: team.workspaceId,
    userIds: accounts.map(({ userId }) => userId),
  });
const buyPlus = (workspaceId = team.workspaceId) => seedPurchase(backend, team.ana, workspaceId, 'plus_monthly');
const createServer = (overrides) =>
  new LocalBackend({ clock, callRoomProvider: { ...peerRoomProvider, ...overrides } });

test('simultaneous starts give one call and one room, and the fifth person is refused', async () => {
  const accounts = [team.ana, team.bo, team.cy, team.dee, await backend.createAccount('Eli')];
  const key = {
    workspaceId: await backend.createWorkspace('Contoso', team.ana, accounts.slice(1)),
    conversationId: 'general',
  };
  const roomNames = new Set();
  const server = createServer({
    createRoom: (roomName) => delay(50, roomNames.add(roomName)),
    destroyRoom: async (roomName) => roomNames.delete(roomName),
  });
  const outcomes = await Promise.all(accounts.map((account) => getOutcome(joinCall(account, key, {}, server))));
  expect(outcomes.sort()).toEqual(['call-upgrade-required', 'ok', 'ok', 'ok', 'ok']);
  const calls = await listDocuments(getCallsPath(key));
  expect(calls.map(({ connections }) => connections.length)).toEqual([4]);
  expect([...roomNames]).toEqual([calls[0].roomName]);
}, 90_000);

test('only a current connection is joined to the room', async () => {
  const joinRoom = jest.fn(async () => undefined);
  const server = createServer({ joinRoom });
  const key = await joinCall(team.ana, team.general);
  const join = { handleId: 1, transaction: '1', role: { ptype: 'publisher' } };
  const requestJoin = (account, connectionId) =>
    getOutcome(server.callFunction(account, 'joinCallRoom', { ...key, connectionId, join }));
  expect(await requestJoin(team.ana, 'c1')).toBe('ok');
  expect(await requestJoin(team.ana, 'c0')).toBe('call-moved');
  expect(await requestJoin(team.bo, 'c1')).toBe('call-connection-lost');
  await leaveCall(team.ana, key);
  expect(await requestJoin(team.ana, 'c1')).toBe('call-ended');
  expect(joinRoom).toHaveBeenCalledTimes(1);
});

test('Plus admits 8 people peer-to-peer, and 50 at once with a media server', async () => {
  const accounts = await Promise.all(range(50).map((index) => backend.createAccount(`Guest ${index}`)));
  const key = { workspaceId: await backend.createWorkspace('Contoso', team.ana, accounts), conversationId: 'general' };
  await buyPlus(key.workspaceId);
  for (const account of accounts.slice(0, 8)) await joinCall(account, key);
  await expect(joinCall(team.ana, key)).rejects.toMatchObject({ code: 'call-transport-limit', values: { limit: 8 } });
  const server = createServer({ getMaxParticipantCount: () => 50 });
  const peerKey = { ...key, callId: (await readOngoingCall(key)).callId };
  await Promise.all(accounts.slice(0, 8).map((account) => leaveCall(account, peerKey)));
  const callKeys = await runUnderMessageLoad(
    key,
    team.ana,
    Promise.all(accounts.map((account) => joinCall(account, key, {}, server))),
  );
  expect(await listConnectedIds(callKeys[0])).toHaveLength(50);
  await expect(joinCall(team.ana, key, {}, server)).rejects.toMatchObject({ code: 'call-full', values: { limit: 50 } });
  expect(await server.callFunction(team.ana, 'getCallCapacity', {})).toEqual({ maxParticipantCount: 50 });
}, 120_000);

test('a free call ends at 40 minutes, unless the workspace upgrades during it', async () => {
  const key = await joinCall(team.ana, team.general);
  advanceClock(39 * MINUTE_MS);
  expect(await sendHeartbeat(team.ana, key)).toBe(true);
  advanceClock(MINUTE_MS);
  expect(await sendHeartbeat(team.ana, key)).toBe(false);
  expect((await backend.readMessage(key, key.callId)).call).toEqual({
    kind: 'video',
    durationSec: 2400,
    participantIds: [team.ana.userId],
  });
  expect(await getOutcome(joinCall(team.bo, key))).toBe('call-ended');

  const nextKey = await joinCall(team.ana, team.general);
  await buyPlus();
  advanceClock(41 * MINUTE_MS);
  expect(await sendHeartbeat(team.ana, nextKey)).toBe(true);
});

test('a participant without heartbeats is removed, and the schedule ends an abandoned call', async () => {
  await joinCall(team.bo, team.general);
  const key = await joinCall(team.ana, team.general);
  const versions = [await readCall(key)];
  advanceClock(CALL_HEARTBEAT_TIMEOUT_MS);
  await sendHeartbeat(team.ana, key);
  expect(await sendHeartbeat(team.bo, key)).toBe(false);
  versions.push(await readCall(key));
  advanceClock(CALL_HEARTBEAT_TIMEOUT_MS);
  await removeStaleCallConnections(backend.dependencies);
  versions.push(await readCall(key));
  expect(versions.map(({ status }) => status)).toEqual(['active', 'active', 'ended']);
  expect(await readOngoingCall(key)).toBeUndefined();

  const provider = { removeParticipant: jest.fn(), destroyRoom: jest.fn() };
  for (const index of [0, 1])
    await handleCallChange(createServer(provider).dependencies, versions[index], versions[index + 1]);
  expect(provider.removeParticipant.mock.calls).toEqual([[versions[0].roomName, versions[0].connections[0]]]);
  expect(provider.destroyRoom.mock.calls).toEqual([[versions[0].roomName]]);
});

test('a DM rings by push, and is missed after 30 seconds', async () => {
  const device = await registerTestDevice(backend, team.bo);
  const key = await joinCall(team.ana, await openDm(team.bo));
  const ringingCall = await readCall(key);
  await handleCallChange(backend.dependencies, null, ringingCall);
  expect(await device.drainBodies()).toEqual(['📞 Incoming video call']);
  advanceClock(RING_TIMEOUT_MS);
  expect(await sendHeartbeat(team.ana, key)).toBe(false);
  expect((await readCall(key)).status).toBe('missed');
  await handleCallChange(backend.dependencies, ringingCall, await readCall(key));
  expect(await device.drainBodies()).toEqual(['📞 Missed video call']);
  expect(await listDocuments(getNotificationsPath(key.workspaceId, team.bo.userId))).toMatchObject([
    { type: 'missed_call', targetId: key.callId },
  ]);
});

test('a blocker cannot be called and is not rung in a group, and a decline is not a missed call', async () => {
  const [direct, group] = [await openDm(team.bo), await openDm(team.bo, team.cy)];
  await insertBlock(backend, team.workspaceId, team.bo, team.ana);
  expect(await getOutcome(joinCall(team.ana, direct))).toBe('recipient-blocked');
  const key = await joinCall(team.ana, group);
  expect((await readCall(key)).ringingUserIds).toEqual([team.cy.userId]);
  expect(await getOutcome(joinCall(team.dee, key))).toBe('not-found');
  await backend.callFunction(team.cy, 'declineCall', key);
  expect(await readCall(key)).toMatchObject({ status: 'missed', missedUserIds: [] });
  expect((await backend.readMessage(key, key.callId)).call.declinedUserIds).toEqual([team.cy.userId]);
});

test('a second device replaces the first, which can neither rejoin nor hang up for it', async () => {
  const key = await joinCall(team.ana, team.general);
  await joinCall(await backend.createSession(team.ana.userId), key, { connectionId: 'c2' });
  expect(await getOutcome(joinCall(team.ana, key, { isRejoin: true }))).toBe('call-moved');
  await leaveCall(team.ana, key);
  expect((await readCall(key)).connections).toEqual([{ userId: team.ana.userId, connectionId: 'c2' }]);
});

test('leaving the channel or losing the session removes a participant', async () => {
  const { ana, bo, cy, workspaceId } = team;
  const channel = await backend.createChannel(workspaceId, 'hiring', ana, [bo, cy], { isPublic: false });
  const key = await joinCall(ana, channel);
  for (const account of [bo, cy]) await joinCall(account, key);
  await backend.callFunction(bo, 'leaveChannel', channel);
  await backend.callFunction(cy, 'revokeSession', { sessionId: cy.sessionId });
  for (const { userId } of [ana, bo, cy]) {
    await removeFormerMemberConnection(backend.dependencies, { ...channel, userId });
    await removeRevokedConnections(backend.dependencies, userId);
  }
  expect(await listConnectedIds(key)).toEqual([ana.userId]);
});

test.each(['createRoom', 'admitParticipant'])('a failure of %s leaves no call ringing', async (method) => {
  const key = await openDm(team.bo);
  const server = createServer({ [method]: () => Promise.reject(new Error('Connection refused')) });
  await expect(joinCall(team.ana, key, {}, server)).rejects.toThrow('Connection refused');
  expect((await listDocuments(getCallsPath(key))).filter(({ endedAt }) => endedAt === null)).toEqual([]);
});

test('a call outlasts an outage of the media server in which every rejoin fails', async () => {
  const key = await joinCall(team.ana, team.general);
  const server = createServer({ admitParticipant: () => Promise.reject(new Error('Connection refused')) });
  const fields = { isRejoin: true, connectionId: 'c2' };
  await expect(joinCall(team.ana, key, fields, server)).rejects.toThrow('Connection refused');
  await joinCall(team.ana, key, { ...fields, connectionId: 'c3' });
  expect(await readCall(key)).toMatchObject({ endedAt: null, connections: [{ connectionId: 'c3' }] });
});

test.each([
  ['the caller hangs up', (key) => leaveCall(team.ana, key)],
  ['the callee hangs up', (key) => leaveCall(team.bo, key)],
  [
    'one side stops its heartbeats',
    (key) => {
      advanceClock(CALL_HEARTBEAT_TIMEOUT_MS);
      return sendHeartbeat(team.ana, key);
    },
  ],
])('a one-to-one call ends for both when %s, and the next call rings', async (_title, endCall) => {
  const direct = await openDm(team.bo);
  const key = await joinCall(team.ana, direct);
  await joinCall(team.bo, key);
  await endCall(key);
  expect(await readCall(key)).toMatchObject({ status: 'ended', connections: [] });
  expect((await backend.readMessage(key, key.callId)).call.participantIds).toHaveLength(2);
  expect(await readCall(await joinCall(team.bo, direct))).toMatchObject({
    status: 'ringing',
    ringingUserIds: [team.ana.userId],
    connections: [{ userId: team.bo.userId }],
  });
});

test('a group DM’s call continues with one person', async () => {
  const key = await joinCall(team.ana, await openDm(team.bo, team.cy));
  await joinCall(team.bo, key);
  await leaveCall(team.ana, key);
  expect(await listConnectedIds(key)).toEqual([team.bo.userId]);
});

test('a blocker cannot call the person they blocked', async () => {
  const direct = await openDm(team.bo);
  await insertBlock(backend, team.workspaceId, team.ana, team.bo);
  expect(await getOutcome(joinCall(team.ana, direct))).toBe('call-recipient-blocked');
  expect(await listDocuments(getCallsPath(direct))).toEqual([]);
});

test('joining and leaving proceed while the summary is locked, and the trigger then updates it', async () => {
  const { firestore } = backend.dependencies;
  const key = await joinCall(team.ana, team.general);
  const firstVersion = await readCall(key);
  await firestore.runTransaction(
    async (transaction) => {
      await transaction.get(getSummaryReference(firestore, key));
      await joinCall(team.bo, team.general);
      await leaveCall(team.ana, key);
    },
    { maxAttempts: 1 },
  );
  expect((await readOngoingCall(key)).connectedUserIds).toEqual([team.ana.userId]);
  await handleCallChange(backend.dependencies, firstVersion, firstVersion);
  expect((await readOngoingCall(key)).connectedUserIds).toEqual([team.bo.userId]);
  await leaveCall(team.bo, key);
  await handleCallChange(backend.dependencies, firstVersion, firstVersion);
  expect(await readOngoingCall(key)).toBeUndefined();
});
