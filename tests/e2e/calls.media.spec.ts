import { removeConnections } from '@functions/calls/callTransitions';
import { updateCall } from '@functions/calls/callWrites';
import { getButton, getLaunchOptions, getMessageRow, getVisibleText, submitMessage } from '../support/browser';
import {
  getRemoteTile,
  joinVideoCall,
  measureLinks,
  openCallDevices,
  readCallKey,
  joinOngoingCall,
} from '../support/calls';
import { CONNECTION_ERROR_PATTERN, expect, test } from '../support/fixtures';

// The flag accepts the screen picker automatically. It also grants every device, so the other specs run without it.
const launchOptions = getLaunchOptions();
test.use({ launchOptions: { ...launchOptions, args: [...launchOptions.args, '--use-fake-ui-for-media-stream'] } });

const LIVE = { hasVideo: true, hasAudio: true };
const SILENT = { hasVideo: true, hasAudio: false };
const AUDIO_ONLY = { hasVideo: false, hasAudio: true };

const expectLinks = (page, links) => expect.poll(() => measureLinks(page), { timeout: 40_000 }).toEqual(links);

test('three people see and hear each other, mute silences, and a dropped participant recovers', async ({
  backend,
  team,
  openDevice,
  expectedErrors,
}) => {
  test.slow();
  expectedErrors.push(CONNECTION_ERROR_PATTERN);
  const pages = await openCallDevices(openDevice, [team.ana, team.bo, team.cy], team.general);
  const [ana, bo, cy] = pages;
  await joinVideoCall([ana, bo]);
  await expect(getVisibleText(cy, 'Call in progress · 2 people')).toBeVisible();
  await joinOngoingCall(cy, true);
  await Promise.all(pages.map((page) => expectLinks(page, [LIVE, LIVE])));
  await expect(getRemoteTile(ana, 'Cy Okafor').locator('video')).toHaveCSS('opacity', '1');

  await getButton(ana, 'Mute').click();
  await Promise.all([bo, cy].map((page) => expectLinks(page, [SILENT, LIVE])));
  await expect(getRemoteTile(bo, 'Ana Lee')).toHaveAccessibleName('Ana Lee, Muted');
  await getButton(ana, 'Unmute').click();

  // The server removes Cy while he is offline, as the heartbeat timeout does.
  await cy.context().setOffline(true);
  await expect(getVisibleText(cy, 'Reconnecting…')).toBeVisible();
  await updateCall(backend.dependencies.firestore, await readCallKey(backend, team.general), (call) =>
    removeConnections(call, ({ userId }) => userId === team.cy.userId, Date.now()),
  );
  await expect(getRemoteTile(ana, 'Cy Okafor')).toBeHidden();
  await cy.context().setOffline(false);
  await Promise.all([ana, cy].map((page) => expectLinks(page, [LIVE, LIVE])));
  await getButton(cy, 'Hang up').click();

  // Loopback never drops a link, so Bo's link to Ana reports a disconnection until ICE has restarted.
  const readIceUsername = () =>
    bo.evaluate(() => /ice-ufrag:(\S+)/.exec(callProbe.connections[0].remoteDescription.sdp)[1]);
  const initialUsername = await readIceUsername();
  await bo.evaluate(() =>
    Reflect.defineProperty(callProbe.connections[0], 'connectionState', { value: 'disconnected', configurable: true }),
  );
  await expect.poll(readIceUsername).not.toBe(initialUsername);
  await bo.evaluate(() => delete callProbe.connections[0].connectionState);

  await getButton(ana, 'Share screen').click();
  await expect(getRemoteTile(bo, 'Ana Lee').locator('video')).toHaveCSS('object-fit', 'contain');
  await expectLinks(bo, [LIVE]);
  await getButton(ana, 'Stop sharing').click();
  await expect(getRemoteTile(bo, 'Ana Lee').locator('video')).toHaveCSS('object-fit', 'cover');
  await ana.getByRole('switch', { name: 'Camera' }).click();

  await getButton(bo, 'Minimize').click();
  await submitMessage(bo, 'Still listening');
  await expect(getMessageRow(cy, 'Still listening')).toBeVisible();
  await expectLinks(bo, [AUDIO_ONLY]);
  await getButton(bo, 'Return to call').click();
  for (const page of [bo, ana]) await getButton(page, 'Hang up').click();
  await expect(cy.getByTestId('call-card')).toContainText(/Video call.*\d.? min/);
  await expect(cy.getByRole('img', { name: 'With Ana Lee, Bo Kim, Cy Okafor' })).toBeVisible();
  expect(await bo.evaluate(() => callProbe.tracks.map(({ readyState }) => readyState))).toEqual(['ended', 'ended']);
});
