import { joinSimulatedParticipant, removeSimulatedParticipants } from '@dev/calls/simulatedParticipants';
import { seedPurchase } from '@dev/seed/seedBilling';
import { getUsageReference } from '@functions/common/usage';
import { getButton, getConversationUrl, getTextbox, getVisibleText, restartApp } from '../support/browser';
import { CALL_DEVICE_OPTIONS } from '../support/calls';
import { CONNECTION_ERROR_PATTERN, expect, fullBrowserTest as test } from '../support/fixtures';
import { getNoteEditor, getNotesPanel, openCallNotes } from '../support/notes';
import { getSearchInput, getSearchResults } from '../support/searchScreen';
import { chooseTaskOwner } from '../support/tasks';

test('two people write, transcribe, summarize and post notes, which a third finds and makes a task of', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, cy, general, workspaceId } = team;
  const usageReference = getUsageReference(backend.dependencies.firestore, workspaceId);
  for (const productId of ['plus_monthly', 'ai_credits_50', 'transcription_hours_5'] as const)
    await seedPurchase(backend, ana, workspaceId, productId);
  const anaPage = await openDevice(ana, getConversationUrl(general), CALL_DEVICE_OPTIONS);
  const boPage = await openDevice(bo, getConversationUrl(general), CALL_DEVICE_OPTIONS);
  await openCallNotes(anaPage, 'Start voice call');
  await openCallNotes(boPage, 'Join call');

  await Promise.all([
    getNoteEditor(anaPage).fill('Decided to ship on Friday'),
    getNoteEditor(boPage).fill('- Bo will book the zeppelin'),
  ]);
  await expect(getNotesPanel(anaPage, 'Notes by Bo Kim')).toContainText('Bo will book the zeppelin');
  await expect(getNotesPanel(boPage, 'Notes by Ana Lee')).toContainText('Decided to ship on Friday');

  await getButton(boPage, /^Return to/).click();
  await anaPage.getByRole('switch', { name: 'Transcribe' }).click();
  await expect(getVisibleText(boPage, /Transcribing/)).toBeVisible();
  for (const { displayName } of [ana, bo])
    await expect(anaPage.getByTestId('transcript-segment').filter({ hasText: displayName }).first()).toContainText(
      'Simulated speech',
    );

  await getButton(boPage, 'Mute').click();
  await getButton(anaPage, 'AI summary').dblclick();
  await expect(getNotesPanel(anaPage, 'Summary')).toContainText('Decided to ship on Friday');
  await anaPage.waitForRequest(/transcribeChunk/);
  const mutedRequests = [];
  boPage.on('request', (request) => request.url().includes('transcribeChunk') && mutedRequests.push(request));
  await anaPage.waitForRequest(/transcribeChunk/);
  await usageReference.update({ transcriptionSeconds: 1 });
  await expect(getVisibleText(boPage, /^Transcription stopped/)).toBeVisible();
  await expect(getButton(anaPage, 'Add hours')).toBeVisible();
  expect(mutedRequests).toEqual([]);
  expect((await usageReference.get()).data()).toMatchObject({ aiCredits: 49, transcriptionSeconds: 0 });

  await getButton(anaPage, 'Post').click();
  await expect(getVisibleText(anaPage, 'Notes posted to the conversation')).toBeVisible();
  await getButton(boPage, 'Hang up').click();

  const cyPage = await openDevice(cy, '/search');
  await getSearchInput(cyPage).fill('zeppelin');
  const sectionResult = getSearchResults(cyPage).filter({ hasText: 'Bo Kim' });
  await expect(sectionResult).toContainText('Meeting notes in #general');
  await sectionResult.click();
  await expect(cyPage.getByTestId('message-row').filter({ hasText: 'zeppelin' })).toContainText('Bo Kim');
  await getButton(cyPage, /^Open AI summary/).click();
  await expect(getNotesPanel(cyPage, 'Notes by Ana Lee')).toBeVisible();
  await expect(getNoteEditor(cyPage)).toHaveCount(0);
  await getButton(getNotesPanel(cyPage, 'Summary'), 'Make task: Bo will book the zeppelin').click();
  await expect(getTextbox(cyPage, 'Title')).toHaveValue('Bo will book the zeppelin');
  await expect(getButton(cyPage, 'Owner: Bo Kim')).toBeVisible();
  await getButton(cyPage, 'Create task').click();
  await getNotesPanel(cyPage, 'Summary').waitFor();
  await expect(getNotesPanel(cyPage, 'Summary').getByTestId('task-chip')).toContainText('Bo');
});

test('notes typed offline or just before closing are saved, and AI summary opens Plans on Free', async ({
  backend,
  team,
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(CONNECTION_ERROR_PATTERN);
  const key = await joinSimulatedParticipant(backend, team.ana, team.general);
  await joinSimulatedParticipant(backend, team.bo, key);
  await removeSimulatedParticipants(backend, key);
  const page = await openDevice(team.ana, getConversationUrl(key));
  await getButton(page, /Notes/).click();
  await getNoteEditor(page).waitFor();

  await page.context().setOffline(true);
  await getNoteEditor(page).fill('- Typed offline');
  await expect(getVisibleText(page, 'Saved on this device')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getVisibleText(page, /^Saved$/)).toBeVisible();

  const body = '- Typed offline\nTyped before closing';
  await getNoteEditor(page).fill(body);
  await restartApp(page);
  await expect(getNoteEditor(page)).toHaveValue(body);
  await expect(getVisibleText(page, /^Saved$/)).toBeVisible();

  await getNoteEditor(page).click({ position: { x: 40, y: 20 } });
  await getButton(page, 'Make task: Typed offline').click();
  await expect(getTextbox(page, 'Title')).toHaveValue('Typed offline');
  await chooseTaskOwner(page, team.ana);
  await getButton(page, 'Create task').click();
  await getButton(page, 'AI summary').click();
  await expect(page.getByRole('heading', { name: 'Plans and Purchases' })).toBeVisible();
});

test('a browser sends no silence, and a line typed just before Hang up is posted', async ({
  backend,
  team,
  openDevice,
}) => {
  await seedPurchase(backend, team.ana, team.workspaceId, 'transcription_hours_5');
  const page = await openDevice(team.ana, getConversationUrl(team.general), CALL_DEVICE_OPTIONS);
  await page.evaluate(() => {
    globalThis.recordingCount = 0;
    globalThis.MediaRecorder = class extends MediaRecorder {
      constructor(stream, options) {
        const silentStream = stream.clone();
        for (const track of silentStream.getTracks()) track.enabled = false;
        super(silentStream, options);
        globalThis.recordingCount += 1;
      }
    };
  });
  const chunkRequests = [];
  page.on('request', (request) => request.url().includes('transcribeChunk') && chunkRequests.push(request.url()));
  await openCallNotes(page, 'Start voice call');
  await page.getByRole('switch', { name: 'Transcribe' }).click();
  await page.waitForFunction(() => globalThis.recordingCount > 1);
  await expect(getNotesPanel(page, 'Live transcript')).toContainText('Listening…');

  await getNoteEditor(page).fill('One last line');
  await getButton(page, /^Return to/).click();
  await getButton(page, 'Hang up').click();
  await getButton(page, /^1 reply/).click();
  await expect(getButton(page, 'Open Meeting Notes: One last line')).toBeVisible();
  expect(chunkRequests).toEqual([]);
});
