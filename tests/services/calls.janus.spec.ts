import { range } from 'es-toolkit';
import { getCallKey } from '@domain/calls/call';
import { MINUTE_MS } from '@domain/common/durations';
import { getJanusSettings } from '@dev/calls/callServerSettings';
import { advanceCallTime } from '@dev/calls/simulatedParticipants';
import { seedPurchase } from '@dev/seed/seedBilling';
import { getButton, getVisibleText, PHONE_VIEWPORT, restartApp } from '../support/browser';
import { getRemoteTile, readCallKey } from '../support/calls';
import {
  admitProtocolClient,
  countInboundStreams,
  joinVideoCall,
  openCallDevice,
  openProtocolPage,
  queryRoom,
  readOngoingCall,
} from '../support/callServers';
import { expect, REFUSAL_PATTERN, test } from '../support/fixtures';

const INVALID_SESSION_TOKEN = 403;
const MISSING_ELEMENT = 429;
const UNAUTHORIZED = 433;
const FEED_ID_EXISTS = 436;
/** Just wide enough for a page of nine tiles, since every pixel is drawn in software. */
const LARGE_GRID_VIEWPORT = { width: 740, height: 400 };

const expectStreams = (page, counts) =>
  expect.poll(() => countInboundStreams(page), { timeout: 60_000 }).toMatchObject(counts);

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

async function createPlusChannel(backend, admin, guestCount) {
  const guests = await Promise.all(range(guestCount).map((index) => backend.createAccount(`Guest ${index + 1}`)));
  const workspaceId = await backend.createWorkspace('Contoso', admin, guests);
  await seedPurchase(backend, admin, workspaceId, 'plus_monthly');
  return { guests, key: { workspaceId, conversationId: 'general' } };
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

test('six people decode each other, and video arrives only for the page on screen', async ({
  backend,
  team,
  openDevice,
}) => {
  const { guests, key } = await createPlusChannel(backend, team.ana, 5);
  const pages = [];
  for (const account of [team.ana, ...guests])
    pages.push(await openCallDevice(openDevice, account, key, { viewport: LARGE_GRID_VIEWPORT }));
  await joinVideoCall(pages);
  await Promise.all(pages.map((page) => expectStreams(page, { videoCount: 5, audioCount: 5 })));

  // Without speakers the order of the tiles is stable.
  const [ana, ...others] = pages;
  await Promise.all(others.map((page) => getButton(page, 'Mute').click()));
  await ana.setViewportSize(PHONE_VIEWPORT);
  await expect(getVisibleText(ana, 'Page 1 of 2')).toBeVisible();
  const tileCount = await ana.getByTestId('remote-tile').count();
  await expectStreams(ana, { videoCount: tileCount, audioCount: 0, activeCount: 5 + tileCount });
  await getButton(ana, 'Next page').click();
  await expectStreams(ana, { videoCount: 5 - tileCount, activeCount: 10 - tileCount });
  await expect(ana.getByTestId('remote-tile').last().locator('video')).toHaveCSS('opacity', '1');
});

test('50 audio participants are admitted, and the 51st is refused', async ({
  backend,
  team,
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(REFUSAL_PATTERN);
  const { guests, key } = await createPlusChannel(backend, team.ana, 50);
  const clients = [];
  for (const guest of guests.slice(0, 49)) clients.push(await admitProtocolClient(backend, guest, key));
  const ana = await openCallDevice(openDevice, team.ana, key);
  const refusedPage = await openCallDevice(openDevice, guests[49], key);
  const protocolPage = await openProtocolPage(backend, openDevice);
  await protocolPage.evaluate(async (admitted) => {
    for (const [index, client] of admitted.entries())
      await janusProtocolClient.publishAudio(client, index < admitted.length - 1);
  }, clients);

  await getButton(ana, 'Join call').click();
  await expectStreams(ana, { activeCount: 49, audioCount: 1, videoCount: 0 });
  // Ana's own microphone could otherwise remain the active speaker.
  await getButton(ana, 'Mute').click();
  await expect(getRemoteTile(ana, 'Guest 49')).toBeVisible();
  await getButton(refusedPage, 'Join call').click();
  await expect(getVisibleText(refusedPage, 'This call is full. It holds up to 50 people.')).toBeVisible();
  const { participants } = await queryRoom(clients[0].roomName, 'listparticipants');
  expect(participants.map(({ publisher }) => publisher)).toEqual(Array(50).fill(true));
});

test('a removed member receives nothing more, even on links that stay open', async ({
  backend,
  team,
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(REFUSAL_PATTERN);
  const pages = await Promise.all(
    [team.ana, team.bo, team.cy].map((account) => openCallDevice(openDevice, account, team.general)),
  );
  const [ana, , cy] = pages;
  await joinVideoCall(pages);
  await expectStreams(cy, { videoCount: 2, audioCount: 2 });
  // Cy's app cannot close anything, so only Janus can stop the media.
  await cy.evaluate(() => {
    RTCPeerConnection.prototype.close = () => undefined;
    WebSocket.prototype.close = () => undefined;
  });
  await backend.callFunction(team.ana, 'removeWorkspaceMember', {
    workspaceId: team.workspaceId,
    userId: team.cy.userId,
  });
  await expect(getRemoteTile(ana, 'Cy Okafor')).toBeHidden();
  // The default timeout is shorter than Janus's session timeout, which would stop the media as well.
  await expect.poll(() => countInboundStreams(cy)).toMatchObject({ activeCount: 0 });
  expect(await cy.evaluate(() => callProbe.connections[1].signalingState)).toBe('stable');
  await expect(getButton(cy, 'Hang up')).toBeHidden();
  await expectStreams(ana, { videoCount: 1, audioCount: 1, activeCount: 2 });
});

test('a call recovers from a lost link and a lost room, and its room ends at the time limit', async ({
  backend,
  team,
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(REFUSAL_PATTERN);
  const pages = await Promise.all(
    [team.ana, team.bo].map((account) => openCallDevice(openDevice, account, team.general)),
  );
  const [ana, bo] = pages;
  const expectMedia = () => Promise.all(pages.map((page) => expectStreams(page, { videoCount: 1, audioCount: 1 })));
  const expectLinkCount = (page, count) =>
    expect.poll(() => page.evaluate(() => callProbe.connections.length)).toBe(count);
  await joinVideoCall(pages);
  await expectMedia();

  // The state that a link has after a network change.
  await bo.evaluate(() => {
    const [connection] = callProbe.connections;
    Object.defineProperty(connection, 'connectionState', { value: 'disconnected' });
    connection.dispatchEvent(new Event('connectionstatechange'));
  });
  await expectLinkCount(bo, 4);
  await expectMedia();

  const call = await readOngoingCall(backend, team.general);
  await backend.dependencies.callRoomProvider.destroyRoom(call.roomName);
  await expectLinkCount(bo, 6);
  await expectMedia();

  await advanceCallTime(backend, getCallKey(call), 40 * MINUTE_MS);
  await expect(ana.getByRole('dialog')).toContainText('40 minutes');
  await expect.poll(() => queryRoom(call.roomName, 'exists')).toMatchObject({ exists: false });
});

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

test('a caller who cannot reach Janus is told so, and the call stops ringing', async ({
  backend,
  team,
  openDevice,
}) => {
  const key = await backend.callFunction(team.ana, 'openDirectConversation', {
    workspaceId: team.workspaceId,
    userIds: [team.bo.userId],
  });
  const ana = await openCallDevice(openDevice, team.ana, key);
  await ana.routeWebSocket(`${getJanusSettings().JANUS_URL}/`, (socket) => socket.close());
  await restartApp(ana);
  await getButton(ana, 'Start voice call').click();
  await expect(getVisibleText(ana, 'Can’t reach the call server.')).toBeVisible();
  await expect(() => expect(readCallKey(backend, key)).rejects.toThrow('no ongoingCall')).toPass({ timeout: 15_000 });
});
