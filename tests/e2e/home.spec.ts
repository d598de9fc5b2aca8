import { range } from 'es-toolkit';
import { seedCompany } from '@dev/seed/company/seedCompany';
import {
  chooseMenuItem,
  confirmDialog,
  getButton,
  getComposer,
  getConversationRow,
  getConversationUrl,
  getTextbox,
  listHomeRows,
  restartApp,
  WIDE_VIEWPORT,
} from '../support/browser';
import { expect, test } from '../support/fixtures';
import { pressControl } from '../support/keyboardNavigation';
import { checkAccessibility } from '../support/screenshots';

const countRowsInView = (page) =>
  page
    .getByTestId('conversation-row')
    .evaluateAll((rows) => rows.filter((row) => row.getBoundingClientRect().bottom < innerHeight - 12).length);

test('a desk shows 20 of 65 conversations, and both layouts show an unread DM and pass axe', async ({
  backend,
  openDevice,
}) => {
  test.slow();
  const company = await seedCompany(backend);
  const page = await openDevice(company.maya, '/', { viewport: { width: 1440, height: 900 } });
  const directRow = getConversationRow(page, company.tomas.displayName);
  await expect(getComposer(page)).toHaveAccessibleName('Message #general', { timeout: 60_000 });
  await expect(directRow.getByLabel('1 unread')).toBeInViewport();
  await expect.poll(() => countRowsInView(page)).toBeGreaterThanOrEqual(20);
  await checkAccessibility(page, 'wide');

  await page.getByRole('tab', { name: 'Tasks' }).first().click();
  await expect(page.getByRole('main').getByRole('heading', { name: 'Tasks' })).toBeVisible();
  await expect(directRow).toBeInViewport();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(getComposer(page)).toBeVisible();

  const composer = await getComposer(page).elementHandle();
  await page.setViewportSize({ width: 320, height: 568 });
  await getButton(page, 'Back').waitFor();
  expect(await composer.evaluate((element) => element.isConnected)).toBe(true);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(directRow.getByLabel('1 unread')).toBeInViewport();
  await page.emulateMedia({ colorScheme: 'dark' });
  await checkAccessibility(page, 'narrow');
});

test('the keyboard arranges the sidebar, and the arrangement and the open conversation survive a restart', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, workspaceId } = team;
  const alpha = await backend.createChannel(workspaceId, 'alpha', ana, [bo]);
  const zulu = await backend.createChannel(workspaceId, 'zulu', ana, [bo]);
  await backend.insertMessage(zulu, { authorId: ana.userId, text: 'Latest' });
  const page = await openDevice(ana, getConversationUrl(alpha), { viewport: WIDE_VIEWPORT });
  await expect.poll(() => listHomeRows(page)).toEqual(['Channels', 'alpha', 'general', 'zulu', 'Direct messages']);

  await getConversationRow(page, 'alpha').focus();
  for (const _index of range(2)) await page.keyboard.press('ArrowDown');
  await expect(getConversationRow(page, 'zulu')).toBeFocused();
  await pressControl(getButton(page, 'Actions for zulu'));
  for (const name of ['Move', 'New section']) await page.getByRole('menuitem', { name }).press('Enter');
  await expect(getTextbox(page, 'Section name')).toBeFocused();
  await page.keyboard.type(' Projects ');
  await page.keyboard.press('Enter');
  await expect(getTextbox(page, 'Section name')).toBeHidden();
  await getButton(page, 'Channels').press('Enter');
  const expectedRows = ['Projects', 'zulu', 'Channels', 'alpha', 'Direct messages'];
  await expect.poll(() => listHomeRows(page)).toEqual(expectedRows);

  await getButton(page, 'Actions for the section Projects').click();
  await chooseMenuItem(page, 'Rename section');
  await getTextbox(page, 'Section name').fill('Work');
  await getButton(page, 'Save').click();
  await expect(getTextbox(page, 'Section name')).toBeHidden();
  await restartApp(page, '/');
  await expect(getComposer(page)).toHaveAccessibleName('Message #alpha');
  await expect.poll(() => listHomeRows(page)).toEqual(expectedRows.with(0, 'Work'));

  await getButton(page, 'Actions for the section Work').click();
  await chooseMenuItem(page, 'Delete section');
  await confirmDialog(page, 'Delete section');
  await getButton(page, 'Channels').click();
  await getButton(page, 'Home options').click();
  await chooseMenuItem(page, 'Recent first');
  await expect.poll(async () => (await listHomeRows(page)).slice(0, 2)).toEqual(['Channels', 'zulu']);

  await page.getByRole('combobox').fill('okaf');
  await expect(page.getByRole('option')).toHaveText([/Cy Okafor/, /Search for/]);
  await page.keyboard.press('Enter');
  await expect(getComposer(page)).toHaveAccessibleName('Message Cy Okafor');
});

test('a phone marks all read and undoes it, swipes a row, and shows the mentions of another workspace', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, workspaceId } = team;
  const design = await backend.createChannel(workspaceId, 'design', ana, [bo]);
  const otherId = await backend.createWorkspace('Harbour', ana, [bo]);
  await backend.callFunction(ana, 'updateWorkspace', { workspaceId, membersCanCreateChannels: false });
  const page = await openDevice(bo, getConversationUrl(team.general), { hasTouch: true });
  await getButton(page, 'Back').tap();
  await expect(getButton(page, 'Browse channels')).toBeVisible();
  const mention = { authorId: ana.userId, text: `<@${bo.userId}> look`, mentions: [bo.userId] };
  await backend.insertMessage(design, mention);
  await backend.insertMessage({ ...team.general, workspaceId: otherId }, mention);
  const row = getConversationRow(page, 'design');
  const badges = row.getByLabel(/^1 (unread|mention)$/);
  await expect(badges).toHaveCount(2);

  await getButton(page, 'Home options').tap();
  await chooseMenuItem(page, 'Mark all read');
  await expect(badges).toHaveCount(0);
  await getButton(page, 'Undo').tap();
  await expect(badges).toHaveCount(2);

  const chooseSwipeAction = async (label) => {
    await row.hover();
    await page.mouse.wheel(300, 0);
    await getButton(page, label).tap();
    await expect(page.getByRole('button', { name: 'Move', exact: true })).toBeHidden();
  };
  await chooseSwipeAction('Mute');
  await expect(row.getByLabel('Muted')).toBeVisible();
  await chooseSwipeAction('Leave');
  await confirmDialog(page, 'Leave channel');
  await expect(row).toBeHidden();

  await getButton(page, 'Northwind, switch workspace · 1 mention in another workspace').tap();
  await chooseMenuItem(page, 'Harbour · 1 mention');
  await expect(getConversationRow(page, 'general').getByLabel('1 mention')).toBeVisible();
});
