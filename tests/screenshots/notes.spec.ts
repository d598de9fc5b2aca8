import { seedBilling, seedPurchase } from '@dev/seed/seedBilling';
import { seedConversations } from '@dev/seed/seedConversations';
import { seedMeetingNotes } from '@dev/seed/seedMeetingNotes';
import { getButton, getConversationUrl } from '../support/browser';
import { CALL_DEVICE_OPTIONS } from '../support/calls';
import { getNoteEditor, getNotesPanel, openCallNotes } from '../support/notes';
import { defineTour } from '../support/screenshots';

defineTour('meeting notes', async ({ backend, team, openDevice, captureScreen }) => {
  const demo = await seedConversations(backend, team);
  await seedBilling(backend, team);
  await seedPurchase(backend, team.ana, team.workspaceId, 'plus_monthly');
  await seedMeetingNotes(backend, demo);
  const page = await openDevice(team.ana, getConversationUrl(demo.launch), CALL_DEVICE_OPTIONS);
  await getButton(page, /^Open Meeting Notes/).waitFor();
  await captureScreen(page, 'notes-card');
  await getButton(page, /^Open Meeting Notes/).click();
  await getNoteEditor(page).waitFor();
  await captureScreen(page, 'notes-editor');
  await getButton(page, 'AI summary').click();
  await getNotesPanel(page, 'Summary').waitFor();
  await captureScreen(page, 'notes-summary');
  await page.getByRole('tab', { name: 'Transcript' }).click();
  await page.getByTestId('transcript-segment').first().waitFor();
  await captureScreen(page, 'notes-transcript');

  await getButton(page, /^(Back|Close)$/)
    .last()
    .click();
  await openCallNotes(page, 'Start voice call');
  await page.getByRole('switch', { name: 'Transcribe' }).click();
  await page.getByTestId('transcript-segment').first().waitFor();
  await captureScreen(page, 'notes-live');
  await page.getByRole('tab', { name: 'Transcript' }).click();
  await captureScreen(page, 'notes-live-transcript');
});
