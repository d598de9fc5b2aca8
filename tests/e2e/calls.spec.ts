import { MINUTE_MS } from '@domain/common/durations';
import {
  advanceCallTime,
  joinSimulatedParticipant,
  removeSimulatedParticipants,
} from '@dev/calls/simulatedParticipants';
import { seedPurchase } from '@dev/seed/seedBilling';
import { getCallReference } from '@functions/calls/callAccess';
import { confirmDialog, getButton, getConversationRow, getConversationUrl, getVisibleText } from '../support/browser';
import {
  CALL_DEVICE_OPTIONS,
  getRemoteTile,
  installCallProbe,
  openCallDevices,
  readCallKey,
  joinOngoingCall,
} from '../support/calls';
import { CONNECTION_ERROR_PATTERN, expect, REFUSAL_PATTERN, fullBrowserTest as test } from '../support/fixtures';
import { pressControl, tabToControl } from '../support/keyboardNavigation';
import { getNoteEditor } from '../support/notes';

test('a DM rings on every device, is missed, and is called back without a microphone', async ({
  backend,
  team,
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(CONNECTION_ERROR_PATTERN);
  const { workspaceId } = team;
  const [ana, bo, boTablet] = await Promise.all([
    openDevice(team.ana, `/w/${workspaceId}/people/${team.bo.userId}`, CALL_DEVICE_OPTIONS),
    openDevice(team.bo),
    openDevice(team.bo),
  ]);
  await installCallProbe(ana);
  await getButton(ana, 'Call').click();
  await expect(getButton(boTablet, 'Accept')).toBeVisible();
  await getButton(bo, 'Decline').click();
  await expect(ana.getByRole('alert')).toHaveText('No answer.');
  for (const page of [bo, boTablet]) await expect(getButton(page, 'Accept')).toBeHidden();
  await expect(getConversationRow(bo, 'Ana Lee')).toContainText('Voice call · Declined');

  await getButton(ana, 'Call').click();
  await expect(getButton(bo, 'Accept')).toBeVisible();
  await getButton(ana, 'Hang up').click();
  await expect(getConversationRow(bo, 'Ana Lee')).toContainText('Missed voice call');
  await bo.getByRole('tab', { name: 'Notifications' }).click();
  await bo.getByTestId('notification-row').filter({ hasText: 'Missed voice call' }).click();
  await getButton(bo, 'Call back').first().click();
  await expect(getVisibleText(bo, 'Nobody can hear you.')).toBeVisible();
  // The emulator can miss a write that commits while Ana's listener is being added.
  const mediaStates = backend.dependencies.firestore.collectionGroup('callMediaStates');
  await expect
    .poll(async () =>
      (await mediaStates.get()).docs.some((state) => state.id === team.bo.userId && state.get('isMuted')),
    )
    .toBe(true);
  await getButton(ana, 'Accept').click();
  await expect(getRemoteTile(ana, 'Bo Kim')).toHaveAccessibleName('Bo Kim, Muted');
  await expect(getRemoteTile(ana, 'Bo Kim')).not.toContainText('Connecting…');
  expect(await ana.evaluate(() => callProbe.constraints.filter(({ video }) => video))).toEqual([]);

  await getConversationRow(boTablet, 'Ana Lee').click();
  await joinOngoingCall(boTablet);
  await expect(getVisibleText(bo, 'You joined this call on another device.')).toBeVisible();
  await bo.context().setOffline(true);
  await expect(getVisibleText(bo, 'You’re offline.')).toBeVisible();
  await getButton(bo, 'Start voice call').click();
  await expect(getVisibleText(bo, 'Calls need a connection.')).toBeVisible();
});

test('the fifth participant of a free call gets the upgrade prompt @acceptance-10', async ({
  backend,
  team: { ana, bo, cy, dee },
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(REFUSAL_PATTERN);
  const eli = await backend.createAccount('Eli Stone');
  const key = {
    workspaceId: await backend.createWorkspace('Contoso', ana, [bo, cy, dee, eli]),
    conversationId: 'general',
  };
  for (const account of [ana, bo, cy, dee]) await joinSimulatedParticipant(backend, account, key);
  const page = await openDevice(eli, '/', CALL_DEVICE_OPTIONS);
  await getConversationRow(page, 'general').getByText('Call in progress · 4 people').click();
  await joinOngoingCall(page);
  await expect(page.getByRole('dialog')).toContainText('Calls on the Free plan hold up to 4 people.');
  await confirmDialog(page, 'Upgrade');
  await expect(getVisibleText(page, 'Calls with up to 8 people')).toBeVisible();

  // The purchase returns to the call's preview.
  await seedPurchase(backend, eli, key.workspaceId, 'plus_monthly');
  await getButton(page, 'Join now').click();
  await expect(getVisibleText(page, /\d:\d\d · 5 people/)).toBeVisible();
  await expect(page.getByTestId('remote-tile').first()).toHaveAccessibleName(/, Speaking$/);
  await getButton(page, 'Next page').click();
  await expect(page.getByTestId('local-tile')).toBeVisible();
});

test('a free call warns before its 40 minutes end', async ({ backend, team, openDevice }) => {
  const page = await openDevice(team.ana, getConversationUrl(team.general), CALL_DEVICE_OPTIONS);
  await getButton(page, 'Start voice call').click();
  for (const control of ['Add a simulated participant', 'Skip 35 minutes']) {
    await getButton(page, 'Development panel').click();
    await page.getByText(control).click();
    await expect(page.getByTestId('remote-tile')).toBeVisible();
  }
  await expect(getVisibleText(page, 'Less than 5 minutes left.')).toBeVisible();
  await getButton(page, 'Minimize').click();
  await getButton(page, 'Record a voice message').click();
  await expect(getVisibleText(page, 'You can’t record a voice message during a call.')).toBeVisible();
  const callKey = await readCallKey(backend, team.general);
  const { expiresAt } = (await getCallReference(backend.dependencies.firestore, callKey).get()).data();
  await advanceCallTime(backend, callKey, expiresAt - Date.now() - MINUTE_MS);
  await expect(getVisibleText(page, 'Less than 1 minute left.')).toBeVisible();
  await advanceCallTime(backend, callKey, MINUTE_MS);
  await expect(page.getByRole('dialog')).toContainText('Free calls have a time limit');
  await expect(page.getByTestId('minimized-call')).toBeHidden();
  await expect(page.getByTestId('call-card')).toContainText(/Voice call.*40.? min/);
});

test('a call is started, controlled, minimized and ended by keyboard', async ({ team, openDevice }) => {
  const page = await openDevice(team.ana, getConversationUrl(team.general), CALL_DEVICE_OPTIONS);
  await pressControl(getButton(page, 'Start voice call'));
  await pressControl(getButton(page, 'People in this call'));
  await expect(page.getByRole('dialog')).toContainText('Ana Lee');
  await page.keyboard.press('Escape');
  await expect(getButton(page, 'People in this call')).toBeFocused();
  await pressControl(getButton(page, 'Mute'));
  await expect(getButton(page, 'Unmute')).toBeFocused();
  await tabToControl(page.getByRole('switch', { name: 'Camera' }));
  await page.keyboard.press('Space');
  await expect(page.getByTestId('local-tile').locator('video')).toHaveCSS('opacity', '1');
  await pressControl(getButton(page, 'Notes'));
  await tabToControl(getNoteEditor(page));
  await page.keyboard.type('Ship it');
  await pressControl(getButton(page, 'Return to call'));
  await pressControl(getButton(page, 'Minimize'));
  await pressControl(getButton(page.getByTestId('minimized-call'), 'Hang up'));
  await expect(page.getByTestId('call-card')).toBeVisible();
});

const listLiveTrackKinds = (page) =>
  page.evaluate(() => callProbe.tracks.filter(({ readyState }) => readyState === 'live').map(({ kind }) => kind));

test('a minimized one-to-one call ends when the other person hangs up or leaves the page', async ({
  backend,
  team,
  openDevice,
}) => {
  const key = await backend.callFunction(team.ana, 'openDirectConversation', {
    workspaceId: team.workspaceId,
    userIds: [team.bo.userId],
  });
  const [ana, bo] = await openCallDevices(openDevice, [team.ana, team.bo], key);
  await getButton(ana, 'Start video call').click();
  await getButton(bo, 'Accept').click();
  await getButton(ana, 'Minimize').click();
  await expect(getRemoteTile(bo, 'Ana Lee').locator('video')).toHaveCSS('opacity', '1');
  await getButton(bo, 'Hang up').click();
  await expect(ana.getByTestId('call-card')).toContainText(/Video call.*\d.? min/);
  await expect(ana.getByTestId('minimized-call')).toBeHidden();
  expect(await listLiveTrackKinds(ana)).toEqual([]);

  await getButton(bo, 'Start video call').click();
  await getButton(ana, 'Accept').waitFor();
  await ana.mouse.click(5, 5);
  await getButton(ana, 'Accept').click();
  await expect(getVisibleText(bo, /2 people/)).toBeVisible();
  // Closing fires the same `pagehide`, but under CPU load the renderer can exit before its handler runs.
  await bo.goto('about:blank');
  await expect(ana.getByTestId('call-card')).toHaveCount(2);
});

test('a channel call is previewed with the camera off, a hand is raised, and a member is rung in', async ({
  backend,
  team,
  openDevice,
}) => {
  const [ana, cy] = await openCallDevices(openDevice, [team.ana, team.cy], team.general);
  await joinSimulatedParticipant(backend, team.bo, team.general, 'video');
  await getButton(ana, 'Join call').click();
  await getButton(ana, /^Microphone/).click();
  await ana.getByRole('menuitem', { name: 'Fake Audio Input 2' }).click();
  await expect(getButton(ana, /^Microphone/)).toContainText('Fake Audio Input 2');
  await getButton(ana, /^Speaker/).click();
  await ana.getByRole('menuitem', { name: 'Fake Audio Output 2' }).click();
  await expect(getButton(ana, /^Speaker/)).toContainText('Fake Audio Output 2');
  await ana.getByRole('switch', { name: 'Camera' }).click();
  await expect(getButton(ana, /^Camera/)).toContainText('fake_device');
  await getButton(ana, 'Back').last().click();
  await expect.poll(() => listLiveTrackKinds(ana)).toEqual([]);

  await joinOngoingCall(ana);
  await expect(getRemoteTile(ana, 'Bo Kim')).toBeVisible();
  expect(await listLiveTrackKinds(ana)).toEqual(['audio']);
  expect(await ana.evaluate(() => callProbe.constraints.at(-1))).toHaveProperty('audio.deviceId.exact');
  await ana.getByRole('switch', { name: 'Raise hand' }).click();
  await getButton(ana, 'People in this call').click();
  await getButton(ana, 'Ring someone').click();
  await getButton(ana, /Cy Okafor/).click();
  await expect(cy.getByRole('dialog')).toContainText(/Ana Lee.*In # ?general/s);
  await getButton(cy, 'Accept without video').click();
  await expect(getRemoteTile(cy, 'Ana Lee')).toHaveAccessibleName(/Hand raised/);
});

test('the card of an attended call is not counted as unread', async ({ backend, team, openDevice }) => {
  const { ana, bo, general } = team;
  await backend.insertMessage(general, { authorId: bo.userId, text: 'Shall we talk?' });
  const key = await joinSimulatedParticipant(backend, bo, general);
  await joinSimulatedParticipant(backend, ana, key);
  await removeSimulatedParticipants(backend, key);
  const row = getConversationRow(await openDevice(ana), 'general');
  await expect(row).toContainText(/Voice call · .?\d.? min/);
  await expect(row.getByLabel(/^1 unread/)).toBeVisible();
});
