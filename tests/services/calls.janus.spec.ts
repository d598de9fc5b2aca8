import { range } from 'es-toolkit';
import { getCallKey } from '@domain/calls/call';
import { MINUTE_MS } from '@domain/common/durations';
import { getJanusSettings } from '@dev/calls/callServerSettings';
import { advanceCallTime } from '@dev/calls/simulatedParticipants';
import { seedPurchase } from '@dev/seed/seedBilling';
import { getButton, getVisibleText, PHONE_VIEWPORT, restartApp } from '../support/browser';
import {
  getRemoteTile,
  joinVideoCall,
  openCallDevice,
  openCallDevices,
  readCallKey,
  joinOngoingCall,
} from '../support/calls';
import {
  admitProtocolClient,
  countInboundStreams,
  expectStreams,
  openProtocolPage,
  queryRoom,
  readOngoingCall,
} from '../support/callServers';
import { expect, REFUSAL_PATTERN, test } from '../support/fixtures';

/** Just wide enough for a page of nine tiles, since every pixel is drawn in software. */
const LARGE_GRID_VIEWPORT = { width: 740, height: 400 };

async function createPlusChannel(backend, admin, guestCount) {
  const guests = await Promise.all(range(guestCount).map((index) => backend.createAccount(`Guest ${index + 1}`)));
  const workspaceId = await backend.createWorkspace('Contoso', admin, guests);
  await seedPurchase(backend, admin, workspaceId, 'plus_monthly');
  return { guests, key: { workspaceId, conversationId: 'general' } };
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
  const [ana, ...otherPages] = pages;
  await Promise.all(otherPages.map((page) => getButton(page, 'Mute').click()));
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
  await protocolPage.evaluate(async (admittedClients) => {
    for (const [index, client] of admittedClients.entries())
      await janusProtocolClient.publishAudio(client, index < admittedClients.length - 1);
  }, clients);

  await joinOngoingCall(ana);
  await expectStreams(ana, { activeCount: 49, audioCount: 1, videoCount: 0 });
  // Ana's own microphone could otherwise remain the active speaker.
  await getButton(ana, 'Mute').click();
  await expect(getRemoteTile(ana, 'Guest 49')).toBeVisible();
  await joinOngoingCall(refusedPage);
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
  const pages = await openCallDevices(openDevice, [team.ana, team.bo, team.cy], team.general);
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
  const pages = await openCallDevices(openDevice, [team.ana, team.bo], team.general);
  const [ana, bo] = pages;
  const expectMedia = () => Promise.all(pages.map((page) => expectStreams(page, { videoCount: 1, audioCount: 1 })));
  const expectLinkCount = (page, count) =>
    expect.poll(() => page.evaluate(() => callProbe.connections.length), { timeout: 60_000 }).toBe(count);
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
