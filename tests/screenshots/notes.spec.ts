import { joinSimulatedParticipant, removeSimulatedParticipants } from '@dev/calls/simulatedParticipants';
import { seedBilling, seedPurchase } from '@dev/seed/seedBilling';
import { seedConversations } from '@dev/seed/seedConversations';
import { insertNoteSection, insertTranscript, seedMeetingNotes } from '@dev/seed/seedMeetingNotes';
import { updateNotes } from '@functions/notes/notesStore';
import { getButton, getConversationUrl, getVisibleText, restartApp } from '../support/browser';
import { CALL_DEVICE_OPTIONS, createLongNameChannel } from '../support/calls';
import { CONNECTION_ERROR_PATTERN } from '../support/fixtures';
import { getNoteEditor, getNotesPanel, openCallNotes } from '../support/notes';
import { defineScreenshotTest } from '../support/screenshots';

defineScreenshotTest('meeting notes', async ({ backend, team, openDevice, captureScreen }) => {
  const demo = await seedConversations(backend, team);
  await seedBilling(backend, team);
  await seedPurchase(backend, team.ana, team.workspaceId, 'plus_monthly');
  await seedMeetingNotes(backend, demo);
  const page = await openDevice(team.ana, getConversationUrl(demo.launch), CALL_DEVICE_OPTIONS);
  await page.getByTestId('call-card').getByTestId('task-row').waitFor();
  await captureScreen(page, 'notes-card');
  await getButton(page, 'Notes').click();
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

defineScreenshotTest(
  'notes states',
  async ({ backend, team: { ana, bo }, openDevice, captureScreen, expectedErrors }) => {
    expectedErrors.push(CONNECTION_ERROR_PATTERN);
    const { key, guests } = await createLongNameChannel(backend, ana, bo);
    const [maria, wolfe, nour] = guests;
    const [callKey] = await Promise.all(guests.map((guest) => joinSimulatedParticipant(backend, guest, key)));
    const notesUrl = `${getConversationUrl(key)}/notes`;
    const page = await openDevice(ana, `${notesUrl}/missing`, CALL_DEVICE_OPTIONS);
    await page.getByRole('heading', { level: 2, name: /Couldn’t load/ }).waitFor();
    await captureScreen(page, 'notes-missing');
    await restartApp(page, `${notesUrl}/${callKey.callId}`);
    await getVisibleText(page, 'No notes yet').waitFor();
    await captureScreen(page, 'notes-empty');

    const arabicText = 'قررنا إطلاق الإصدار 2.0 يوم الجمعة، وستراجع Ana البيان الصحفي قبل ذلك.';
    const longWord = 'https://docs.example.test/launch/2027/quarterlyplanningfortheinternationalproductlaunch';
    await insertNoteSection(backend, callKey, nour, `- ${arabicText}\n- Ship on Friday`);
    await insertNoteSection(backend, callKey, wolfe, longWord);
    await insertTranscript(backend, callKey, [
      [maria, 'Can we still launch on Friday?'],
      [nour, arabicText],
      [wolfe, longWord],
      [nour, 'نعم.'],
    ]);
    await getVisibleText(page, 'Ship on Friday').waitFor();
    await captureScreen(page, 'notes-long');
    await page.getByRole('tab', { name: 'Transcript' }).click();
    await page.getByTestId('transcript-segment').first().waitFor();
    await captureScreen(page, 'notes-long-transcript');

    await updateNotes(backend.dependencies.firestore, callKey, () => ({ transcriptionStatus: 'exhausted' }));
    await restartApp(page, getConversationUrl(key));
    await openCallNotes(page, 'Join call');
    await getButton(page, 'Add hours').waitFor();
    await page.context().setOffline(true);
    await getNoteEditor(page).fill(arabicText);
    await captureScreen(page, 'notes-offline');
    await page.context().setOffline(false);
    await getVisibleText(page, /^Saved$/).waitFor();

    await removeSimulatedParticipants(backend, callKey);
    await getButton(page, /^(Back|Close)$/)
      .last()
      .click();
    await getButton(page, 'Hang up').click();
    await getButton(page, /^\d+ repl/).click();
    await getButton(page, /^Open Meeting Notes/)
      .last()
      .waitFor();
    await captureScreen(page, 'notes-long-card');
  },
);
