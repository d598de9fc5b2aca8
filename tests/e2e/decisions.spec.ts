import { joinSimulatedParticipant, removeSimulatedParticipants } from '@dev/calls/simulatedParticipants';
import { insertNoteSection } from '@dev/seed/seedMeetingNotes';
import {
  chooseMessageAction,
  getButton,
  getConversationUrl,
  getMessageRow,
  getTextbox,
  getVisibleText,
  openHomeView,
  restartApp,
} from '../support/browser';
import { CALL_DEVICE_OPTIONS } from '../support/calls';
import { expect, fullBrowserTest as test } from '../support/fixtures';
import { getNoteEditor, getNotesPanel, openCallNotes } from '../support/notes';
import { getSearchInput, getSearchResults, openSearchTab } from '../support/searchScreen';
import { getTaskRow } from '../support/tasks';

const STATEMENT = 'We charter the zeppelin';
const TASK_TITLES = ['Send the passenger list', 'Book the hangar'];

const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
const getDecisionRow = (page, text) => page.getByTestId('decision-row').filter({ hasText: text, visible: true });

test('a call leads to a decision and two tasks, which a third member finds and an outsider does not', async ({
  backend,
  team,
  openDevice,
}) => {
  test.slow();
  const { ana, bo, cy, dee, workspaceId } = team;
  const board = await backend.createChannel(workspaceId, 'board', ana, [bo, cy], { isPublic: false });
  const anaPage = await openDevice(ana, getConversationUrl(board), CALL_DEVICE_OPTIONS);
  await openCallNotes(anaPage, 'Start voice call');
  const callKey = await joinSimulatedParticipant(backend, bo, board);
  await insertNoteSection(backend, callKey, bo, 'The weather looks fine\n- Ana will book the hangar');
  await getTextbox(anaPage, 'Meeting title').fill('Stand-up');
  await getNoteEditor(anaPage).fill('@Bo send the passenger list by 15 March 2099\nDecided: we charter the zeppelin');

  await getButton(anaPage, /^Mark as decision: Decided/).click();
  await expect(getTextbox(anaPage, 'What was decided?')).toHaveValue(STATEMENT);
  await getButton(anaPage, 'Save decision').click();
  await expect(getNotesPanel(anaPage, 'Line at your cursor').getByTestId('decision-chip')).toBeVisible();
  await removeSimulatedParticipants(backend, callKey);
  await getButton(anaPage, /^Return to/).click();
  await getButton(anaPage, 'Hang up').click();

  const card = anaPage.getByTestId('call-card');
  await getButton(card, 'Review 2 suggestions').click();
  const listItem = anaPage.getByTestId('review-item').filter({ hasText: 'passenger' });
  await expect(getButton(listItem, 'Owner: Bo Kim')).toBeVisible();
  await expect(listItem.getByLabel('Due date', { exact: true })).toHaveValue('2099-03-15');
  await getButton(anaPage, 'Add 2 items').click();
  for (const text of ['Stand-up', STATEMENT, ...TASK_TITLES]) await expect(card).toContainText(text);
  await expect(anaPage.getByTestId('message-row')).toHaveCount(1);

  const cyPage = await openDevice(cy, getConversationUrl(board));
  await openTab(cyPage, 'Decisions');
  await getButton(getDecisionRow(cyPage, STATEMENT), 'Open the meeting: Stand-up').click();
  await expect(getNotesPanel(cyPage, 'Notes by Bo Kim').getByTestId('task-chip')).toContainText('Ana · to do');
  const notesUrl = cyPage.url();
  await getNotesPanel(cyPage, 'Notes by Ana Lee').getByTestId('decision-chip').click();
  await expect(cyPage.getByRole('heading', { name: STATEMENT })).toBeVisible();
  const decisionUrl = cyPage.url();
  await restartApp(cyPage, getConversationUrl(board));
  await openTab(cyPage, 'Tasks');
  await getButton(cyPage, /^Send the passenger list, owned by Bo Kim/).click();
  await expect(getVisibleText(cyPage, 'Its owner and its creator can change this task.')).toBeVisible();
  const taskUrl = cyPage.url();
  await getButton(cyPage, 'Back').click();
  await openTab(cyPage, 'Meetings');
  await card.getByRole('checkbox', { name: 'Book the hangar' }).click();
  await expect(cyPage.getByRole('checkbox', { name: 'Book the hangar' })).toBeChecked();

  await restartApp(cyPage, '/');
  await openHomeView(cyPage, 'Catch up');
  // The unread call's card lists the decision too, and has no button that leads to the meeting.
  await expect(
    getButton(getDecisionRow(cyPage.getByTestId('catch-up-list'), STATEMENT), 'Open the meeting: Stand-up'),
  ).toBeVisible();
  await openHomeView(cyPage, 'Decisions');
  await expect(getDecisionRow(cyPage, STATEMENT)).toContainText('#board');
  await openTab(cyPage, 'Tasks');
  await openTab(cyPage, 'Team');
  await expect(cyPage.getByTestId('task-list').getByRole('heading')).toHaveText(['Bo Kim']);
  await expect(getTaskRow(cyPage, TASK_TITLES[0])).toContainText('Stand-up');
  await openSearchTab(cyPage);
  for (const [query, text] of Object.entries({
    passengers: TASK_TITLES[0],
    hangar: TASK_TITLES[1],
    standup: 'Stand-up',
    zeppelin: STATEMENT,
  })) {
    await getSearchInput(cyPage).fill(query);
    await expect(getSearchResults(cyPage).filter({ has: cyPage.getByText(text, { exact: true }) })).toContainText(
      '#board',
    );
  }
  await getSearchInput(cyPage).fill('is:decision zeppelin');
  await expect(getSearchResults(cyPage)).toHaveCount(1);
  await getSearchResults(cyPage).click();
  await expect(cyPage).toHaveURL(decisionUrl);

  await getButton(anaPage, 'Start voice call').click();
  await expect(anaPage.getByTestId('unfinished-tasks').getByTestId('task-row')).toHaveText([
    /^.?Send the passenger list/,
  ]);
  await getButton(anaPage, 'Hang up').click();

  const deePage = await openDevice(dee, '/');
  await openHomeView(deePage, 'Catch up');
  await expect(getVisibleText(deePage, 'You’re all caught up')).toBeVisible();
  await openHomeView(deePage, 'Decisions');
  await expect(getVisibleText(deePage, 'No decisions yet')).toBeVisible();
  await openTab(deePage, 'Tasks');
  await openTab(deePage, 'Team');
  await expect(getVisibleText(deePage, 'No open team tasks')).toBeVisible();
  await openSearchTab(deePage);
  for (const query of ['zeppelin', 'passenger', 'standup']) {
    await getSearchInput(deePage).fill('');
    await expect(getVisibleText(deePage, 'No results')).toBeHidden();
    await getSearchInput(deePage).fill(query);
    await expect(getVisibleText(deePage, 'No results')).toBeVisible();
  }
  for (const url of [decisionUrl, taskUrl, notesUrl]) {
    await restartApp(deePage, url);
    await expect(getVisibleText(deePage, /isn’t available|Conversation unavailable/)).toBeVisible();
    await expect(deePage.locator('body')).not.toContainText(/zeppelin|passenger|Stand-up/);
  }
});

test('a message becomes a decision that replaces another, and a task with its owner and date', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, general, workspaceId } = team;
  const [earlierId] = await backend.insertMessages(general, [
    { authorId: bo.userId, text: 'We ship in January', createdAt: Date.now() - 2000 },
    { authorId: bo.userId, text: 'Decided: we ship in spring', createdAt: Date.now() - 1000 },
    { authorId: ana.userId, text: `<@${bo.userId}> send the list by 15 March 2099`, mentions: [bo.userId] },
  ]);
  await backend.callFunction(bo, 'createDecision', {
    workspaceId,
    source: { ...general, messageId: earlierId },
    fields: { statement: 'We ship in January', replacesId: null },
  });
  const page = await openDevice(ana, getConversationUrl(general));
  await chooseMessageAction(page, 'Decided: we ship in spring', 'Mark as decision');
  await getTextbox(page, 'What was decided?').fill('x'.repeat(201));
  await getButton(page, 'Save decision').click();
  await expect(getVisibleText(page, /up to 200 characters/)).toBeVisible();
  await getTextbox(page, 'What was decided?').fill('We ship in spring');
  await getButton(page, /^Replaces:/).click();
  await page.getByRole('radio', { name: /We ship in January/ }).click();
  await getButton(page, 'Save decision').click();
  await expect(getMessageRow(page, 'We ship in January').getByTestId('decision-chip')).toContainText(
    'Replaced decision',
  );

  await chooseMessageAction(page, /send the list/, 'Make task');
  await expect(getButton(page, 'Owner: Bo Kim')).toBeVisible();
  await expect(page.getByLabel('Due date', { exact: true })).toHaveValue('2099-03-15');
  await expect(getVisibleText(page, 'Everyone who can read #general will see this task.')).toBeVisible();
  await getButton(page, 'Create task').click();
  await expect(page.getByTestId('task-chip')).toContainText('Bo · due 15 Mar 2099');
  await openTab(page, 'Decisions');
  await expect(getDecisionRow(page, 'January')).toContainText(/Replaced by\s*We ship in spring/);
});
