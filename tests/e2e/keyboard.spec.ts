import {
  getButton,
  getComposer,
  getConversationRow,
  getConversationUrl,
  getMessageRow,
  submitMessage,
  WIDE_VIEWPORT,
} from '../support/browser';
import { expect, test } from '../support/fixtures';

async function expectFocusedComposer(page, conversationTitle) {
  await expect(getComposer(page)).toHaveAccessibleName(`Message ${conversationTitle}`);
  await expect(getComposer(page)).toBeFocused();
}

/** Presses `key` until `target` has the focus, and then Enter. */
async function activateByKeyboard(page, target, key = 'Tab') {
  await expect(target).toBeVisible();
  const isFocused = () => target.evaluate((element) => element === document.activeElement);
  for (let pressCount = 0; pressCount < 30 && !(await isFocused()); pressCount++) await page.keyboard.press(key);
  await expect(target).toBeFocused();
  await page.keyboard.press('Enter');
}

async function openGeneralChannel(openDevice, team) {
  const page = await openDevice(team.ana, getConversationUrl(team.general), { viewport: WIDE_VIEWPORT });
  await expectFocusedComposer(page, '#general');
  return page;
}

test('the keyboard alone opens a conversation, sends, reacts, edits and replies in a thread', async ({
  team,
  openDevice,
}) => {
  const page = await openDevice(team.ana, '/tasks', { viewport: WIDE_VIEWPORT });
  const row = getMessageRow(page, /^Lunch/);
  const menuButton = getButton(row, 'Message actions');
  const typeLine = async (text) => {
    await expect(getComposer(page)).toBeFocused();
    await page.keyboard.type(text);
    await page.keyboard.press('Enter');
  };

  await activateByKeyboard(page, getConversationRow(page, 'general'));
  await typeLine('Lunch');
  await expect(row).not.toContainText('Pending');

  await activateByKeyboard(page, menuButton, 'Shift+Tab');
  await activateByKeyboard(page, page.getByRole('checkbox', { name: 'React with 👍' }));
  await expect(row.getByRole('checkbox', { name: '👍 1: Ana Lee' })).toBeChecked();
  await expect(menuButton).toBeFocused();

  await page.keyboard.press('Enter');
  await activateByKeyboard(page, page.getByRole('menuitem', { name: 'Edit' }));
  await expect(getComposer(page)).toHaveValue('Lunch');
  await typeLine('?');
  await expect(getMessageRow(page, 'Lunch?')).toContainText('edited');
  await expect(getComposer(page)).toHaveValue('');

  await activateByKeyboard(page, menuButton, 'Shift+Tab');
  await activateByKeyboard(page, page.getByRole('menuitem', { name: 'Reply in thread' }));
  await expect(getComposer(page)).toHaveAccessibleName('Reply');
  await typeLine('Noon');
  await expect(getButton(page, /^1 reply/)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(getComposer(page)).toHaveAccessibleName('Message #general');
});

test('the quick switcher opens channels and people without the mouse', async ({ backend, team, openDevice }) => {
  await backend.createChannel(team.workspaceId, 'design', team.ana);
  await backend.createChannel(team.workspaceId, 'web-design', team.ana);
  const page = await openGeneralChannel(openDevice, team);
  const typeInSwitcher = async (text) => {
    await page.keyboard.press('ControlOrMeta+k');
    await expect(page.getByRole('dialog').getByRole('combobox')).toBeFocused();
    await page.keyboard.type(text);
  };

  await page.keyboard.type('Half a thought');
  await typeInSwitcher('zzz');
  await expect(page.getByText('No channel or person matches that.')).toBeVisible();
  await page.keyboard.press('Escape');
  await expectFocusedComposer(page, '#general');
  await expect(getComposer(page)).toHaveValue('Half a thought');

  await typeInSwitcher('#de');
  await expect(page.getByRole('option')).toHaveText([/^#design/, /^#web-design/, /Search for/]);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');
  await expectFocusedComposer(page, '#web-design');

  await typeInSwitcher('okaf');
  await page.keyboard.press('Enter');
  await expectFocusedComposer(page, 'Cy Okafor');
});

test('the page title counts unread messages, and a shortcut visits each unread conversation', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, workspaceId } = team;
  const design = await backend.createChannel(workspaceId, 'design', ana, [bo]);
  const mutedChannel = await backend.createChannel(workspaceId, 'builds', ana, [bo]);
  await backend.dependencies.firestore
    .doc(`workspaces/${workspaceId}/notificationPreferences/${ana.userId}`)
    .set({ conversationLevels: { [mutedChannel.conversationId]: 'muted' } });
  const direct = await backend.callFunction(bo, 'openDirectConversation', { workspaceId, userIds: [ana.userId] });
  const page = await openGeneralChannel(openDevice, team);
  await backend.insertMessage(mutedChannel, { authorId: bo.userId, text: 'Build 412 passed' });
  await backend.insertMessage(design, { authorId: bo.userId, text: 'First draft' });
  await backend.insertMessage(design, { authorId: bo.userId, text: 'Second draft' });
  await backend.insertMessage(direct, { authorId: bo.userId, text: 'Lunch?' });

  await expect(page).toHaveTitle('(3) #general · Halyard');
  await page.keyboard.press('Alt+Shift+ArrowDown');
  await expect(page).toHaveTitle('(2) Bo Kim · Halyard');
  await page.keyboard.press('Alt+Shift+ArrowUp');
  await expect(page).toHaveTitle('#design · Halyard');
  await page.keyboard.press('Alt+Shift+ArrowDown');
  await expect(page.getByText('You’re all caught up')).toBeVisible();
});

test('Up edits the last own message, Escape closes the innermost layer, and the focus is visible', async ({
  backend,
  team,
  openDevice,
}) => {
  const page = await openGeneralChannel(openDevice, team);
  await submitMessage(page, 'Ship on Firday');
  await expect(getMessageRow(page, 'Ship on Firday')).not.toContainText('Pending');
  await backend.insertMessage(team.general, { authorId: team.bo.userId, text: 'When?' });
  await expect(getMessageRow(page, 'When?')).toBeVisible();
  await page.keyboard.press('ArrowUp');
  await expect(getComposer(page)).toHaveValue('Ship on Firday');
  await expect(getComposer(page)).toBeFocused();
  await page.keyboard.type(', I mean Friday');
  await page.keyboard.press('Enter');
  await expect(getMessageRow(page, 'Ship on Firday, I mean Friday')).toBeVisible();
  await expect(getComposer(page)).toHaveValue('');

  const listHeading = page.getByRole('heading', { name: 'Keyboard shortcuts' });
  await page.keyboard.press('ControlOrMeta+/');
  await expect(page.getByText('Next unread conversation')).toBeVisible();
  await page.keyboard.press('ArrowUp');
  await getComposer(page).fill('');
  await page.keyboard.press('ControlOrMeta+k');
  for (const layer of [page.getByRole('dialog'), getButton(page, /^Cancel edit/), listHeading]) {
    await expect(layer).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(layer).toBeHidden();
  }

  await page.keyboard.press('Tab');
  expect(await page.evaluate(() => getComputedStyle(document.activeElement, '::after').boxShadow)).toContain('inset');
});
