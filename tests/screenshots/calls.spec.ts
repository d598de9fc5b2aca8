import { MINUTE_MS } from '@domain/common/durations';
import {
  advanceCallTime,
  joinSimulatedParticipant,
  removeSimulatedParticipants,
} from '@dev/calls/simulatedParticipants';
import { seedPurchase } from '@dev/seed/seedBilling';
import { seedCalls } from '@dev/seed/seedCalls';
import { seedConversations } from '@dev/seed/seedConversations';
import { getButton, getConversationRow, getConversationUrl, getVisibleText, restartApp } from '../support/browser';
import {
  CALL_DEVICE_OPTIONS,
  createLongNameChannel,
  getRemoteTile,
  joinOngoingCall,
  readCallKey,
} from '../support/calls';
import { CONNECTION_ERROR_PATTERN } from '../support/fixtures';
import { defineScreenshotTest } from '../support/screenshots';

defineScreenshotTest('calls', async ({ backend, team, openDevice, captureScreen }) => {
  const demo = await seedConversations(backend, team);
  await seedCalls(backend, demo);
  const page = await openDevice(team.ana, '/', CALL_DEVICE_OPTIONS);
  await getConversationRow(page, 'design')
    .getByText(/^(Call in progress · 3 people|3 in call)$/)
    .click();
  await page.getByTestId('call-card').waitFor();
  await captureScreen(page, 'calls-banner');
  await getButton(page, 'Join call').click();
  await page.getByRole('switch', { name: 'Camera' }).click();
  await getButton(page, 'Flip camera').waitFor();
  await captureScreen(page, 'calls-preview');
  await getButton(page, 'Join now').click();
  await getRemoteTile(page, 'Dee Marsh').waitFor();
  await getButton(page, 'Mute').click();
  await page.getByRole('switch', { name: 'Raise hand' }).click();
  await captureScreen(page, 'calls-screen');
  await getButton(page, 'People in this call').click();
  await captureScreen(page, 'calls-people');
  await getButton(page, 'Close').click();
  await getButton(page, 'Minimize').click();
  await captureScreen(page, 'calls-minimized');
  await removeSimulatedParticipants(backend, await readCallKey(backend, demo.design));
  await getVisibleText(page, /unless you stay/).waitFor();
  await captureScreen(page, 'calls-alone-minimized');
  await getButton(page, 'Return to call').click();
  await captureScreen(page, 'calls-alone');
  await getButton(page, 'People in this call').click();
  await getButton(page, 'Ring someone').click();
  await captureScreen(page, 'calls-ring');
  await getButton(page, 'Close').click();
  await getButton(page, 'Hang up').click();

  await restartApp(page, getConversationUrl(demo.anaAndDee));
  await getButton(page, 'Call back').waitFor();
  await captureScreen(page, 'calls-missed');
  await joinSimulatedParticipant(backend, team.dee, demo.anaAndDee, 'video');
  await getButton(page, 'Accept').waitFor();
  await captureScreen(page, 'calls-incoming');
  await getButton(page, 'Accept').click();
  await getButton(page, 'Flip camera').waitFor();
  await captureScreen(page, 'calls-video');
});

defineScreenshotTest(
  'call states',
  async ({ backend, team: { ana, bo }, openDevice, captureScreen, expectedErrors }) => {
    expectedErrors.push(CONNECTION_ERROR_PATTERN);
    const { key, guests } = await createLongNameChannel(backend, ana, bo);
    const page = await openDevice(ana, `${getConversationUrl(key)}/call`);
    await getVisibleText(page, 'No call in progress').waitFor();
    await captureScreen(page, 'calls-lobby');

    const [callKey] = await Promise.all(guests.map((guest) => joinSimulatedParticipant(backend, guest, key, 'video')));
    await joinOngoingCall(page);
    await getVisibleText(page, /\d · 4 people/).waitFor();
    await advanceCallTime(backend, callKey, 35 * MINUTE_MS);
    await getButton(page, 'Upgrade').waitFor();
    await captureScreen(page, 'calls-notices');
    await page.context().setOffline(true);
    await captureScreen(page, 'calls-offline');
    await page.context().setOffline(false);

    await seedPurchase(backend, ana, key.workspaceId, 'plus_monthly');
    await joinSimulatedParticipant(backend, bo, key);
    await getVisibleText(page, /\d · 5 people/).waitFor();
    await captureScreen(page, 'calls-long-names');
    await getButton(page, 'People in this call').click();
    await captureScreen(page, 'calls-long-people');
    await getButton(page, 'Close').click();
    await getButton(page, 'Hang up').click();

    const groupKey = await backend.callFunction(ana, 'openDirectConversation', {
      workspaceId: key.workspaceId,
      userIds: guests.map(({ userId }) => userId),
    });
    await joinSimulatedParticipant(backend, guests[1], groupKey, 'video');
    await getButton(page, 'Accept').waitFor();
    await captureScreen(page, 'calls-long-incoming');
  },
);
