import {
  admitProtocolClient,
  countInboundStreams,
  expectStreams,
  openProtocolPage,
  queryRoom,
} from '../support/callServers';
import { expect, test } from '../support/fixtures';

const INVALID_SESSION_TOKEN = 403;
const MISSING_ELEMENT = 429;
const UNAUTHORIZED = 433;
const FEED_ID_EXISTS = 436;

const sendRequest = (page, ...args) => page.evaluate((values) => janusProtocolClient.sendRequest(...values), args);
const requestJoin = (page, ...args) => page.evaluate((values) => janusProtocolClient.requestJoin(...values), args);

const expectSolePublisher = ({ roomName, feedId }) =>
  expect
    .poll(() => queryRoom(roomName, 'listparticipants'))
    .toMatchObject({ participants: [{ id: feedId, publisher: true }] });

async function publishAudio(page, client) {
  await page.evaluate((value) => janusProtocolClient.publishAudio(value, false), client);
  await expectSolePublisher(client);
}

/** Ana publishes, and Bo receives her although he has left the room as a publisher. */
async function createOrphanedSubscription(backend, team, openDevice) {
  const ana = await admitProtocolClient(backend, team.ana, team.general);
  const bo = await admitProtocolClient(backend, team.bo, team.general);
  const page = await openProtocolPage(backend, openDevice);
  await publishAudio(page, ana);
  await page.evaluate((args) => janusProtocolClient.subscribeAndLeave(...args), [bo, ana.feedId]);
  await expectStreams(page, { activeCount: 1 });
  return { ana, bo, page };
}

test('removal ends a subscription whose publisher has left the room', async ({ backend, team, openDevice }) => {
  const { ana, page } = await createOrphanedSubscription(backend, team, openDevice);
  await backend.callFunction(team.ana, 'removeWorkspaceMember', {
    workspaceId: team.workspaceId,
    userId: team.bo.userId,
  });
  await expect.poll(() => countInboundStreams(page)).toMatchObject({ activeCount: 0 });
  await expectSolePublisher(ana);
});

test('a heartbeat ends a subscription without a publisher, and keeps a session that has yet to join', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, page } = await createOrphanedSubscription(backend, team, openDevice);
  const cy = await admitProtocolClient(backend, team.cy, team.general);
  expect(await sendRequest(page, cy, { request: 'list' })).toBe('ok');
  await backend.callFunction(team.ana, 'sendCallHeartbeat', ana.connectionKey);
  await expect.poll(() => countInboundStreams(page)).toMatchObject({ activeCount: 0 });
  await expectSolePublisher(ana);
  expect(await requestJoin(page, cy, { ptype: 'publisher' })).toBe('ok');
});

test('reconciliation ends the subscriptions and feeds of former connections', async ({ backend, team, openDevice }) => {
  const { ana, page } = await createOrphanedSubscription(backend, team, openDevice);
  const cy = await admitProtocolClient(backend, team.cy, team.general);
  expect(await requestJoin(page, cy, { ptype: 'publisher' })).toBe('ok');
  const connections = [{ userId: team.ana.userId, connectionId: ana.connectionKey.connectionId }];
  await backend.dependencies.callRoomProvider.reconcileRoom(ana.roomName, async () => connections);
  await expect.poll(() => countInboundStreams(page)).toMatchObject({ activeCount: 0 });
  await expectSolePublisher(ana);
});

test('an admission gives one feed in one session, and none after leaving', async ({ backend, team, openDevice }) => {
  const ana = await admitProtocolClient(backend, team.ana, team.general);
  const bo = await admitProtocolClient(backend, team.bo, team.general);
  const page = await openProtocolPage(backend, openDevice);
  await publishAudio(page, ana);
  const secondSession = { ...bo, admission: { ...bo.admission, sessionId: bo.admission.sessionId + 1 } };

  expect(await requestJoin(page, secondSession, { ptype: 'publisher' })).toContain('No such session');
  expect(await requestJoin(page, bo, { ptype: 'publisher' })).toBe('ok');
  expect(await requestJoin(page, bo, { ptype: 'publisher', id: 'second' })).toBe(FEED_ID_EXISTS);
  expect(await requestJoin(page, secondSession, { ptype: 'publisher' })).toContain('No such handle');

  await backend.callFunction(team.bo, 'leaveCall', bo.connectionKey);
  await expectSolePublisher(ana);
  // A new page creates the destroyed session again, under the same id.
  const newPage = await openProtocolPage(backend, openDevice);
  expect(await requestJoin(newPage, bo, { ptype: 'publisher' })).toContain('call-connection-lost');
});

test('a client cannot create or control a room, or join one without the functions', async ({
  backend,
  team,
  openDevice,
}) => {
  const otherKey = await backend.createChannel(team.workspaceId, 'board', team.ana, [], { isPublic: false });
  const ana = await admitProtocolClient(backend, team.ana, otherKey);
  const bo = await admitProtocolClient(backend, team.bo, team.general);
  const token = bo.admission.sessionToken;
  const page = await openProtocolPage(backend, openDevice);
  await publishAudio(page, ana);

  const invalidClient = { admission: { ...bo.admission, sessionToken: 'invalid' } };
  expect(await sendRequest(page, invalidClient, { request: 'list' })).toBe(INVALID_SESSION_TOKEN);
  expect(await sendRequest(page, bo, { request: 'create', room: 'mine' })).toBe(MISSING_ELEMENT);
  expect(await sendRequest(page, bo, { request: 'create', room: 'mine', admin_key: token })).toBe(UNAUTHORIZED);
  expect(await sendRequest(page, bo, { request: 'destroy', room: bo.roomName, secret: token })).toBe(UNAUTHORIZED);
  for (const room of [bo.roomName, ana.roomName]) {
    for (const role of [{ ptype: 'publisher' }, { ptype: 'subscriber', streams: [{ feed: ana.feedId }] }]) {
      const join = { request: 'join', room, token, ...role };
      expect(await sendRequest(page, bo, join)).toBe(MISSING_ELEMENT);
      expect(await sendRequest(page, bo, { ...join, pin: token })).toBe(UNAUTHORIZED);
    }
  }
  // The functions ignore `room`, and join Bo to his own.
  expect(await requestJoin(page, bo, { ptype: 'publisher', room: ana.roomName })).toBe('ok');
  await expectSolePublisher(ana);
});
