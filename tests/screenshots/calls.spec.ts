import { joinSimulatedParticipant } from '@dev/calls/simulatedParticipants';
import { seedCalls } from '@dev/seed/seedCalls';
import { seedConversations } from '@dev/seed/seedConversations';
import { getButton, getConversationRow, getConversationUrl, restartApp } from '../support/browser';
import { CALL_DEVICE_OPTIONS, getRemoteTile } from '../support/calls';
import { defineTour } from '../support/screenshots';

defineTour('calls', async ({ backend, team, openDevice, captureScreen }) => {
  const demo = await seedConversations(backend, team);
  await seedCalls(backend, demo);
  const page = await openDevice(team.ana, '/', CALL_DEVICE_OPTIONS);
  await getConversationRow(page, 'design').getByText('Call in progress · 3 people').click();
  await page.getByTestId('call-card').waitFor();
  await captureScreen(page, 'calls-banner');
  await getButton(page, 'Join call').click();
  await getRemoteTile(page, 'Dee Marsh').waitFor();
  await getButton(page, 'Mute').click();
  await captureScreen(page, 'calls-screen');
  await getButton(page, 'People in this call').click();
  await captureScreen(page, 'calls-people');
  await getButton(page, 'Close').click();
  await getButton(page, 'Minimize').click();
  await captureScreen(page, 'calls-minimized');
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
