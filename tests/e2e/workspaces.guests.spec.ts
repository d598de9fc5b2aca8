import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import {
  chooseMenuItem,
  confirmDialog,
  getButton,
  getComposer,
  getConversationRow,
  getConversationUrl,
  getMessageRow,
  getTextbox,
  getVisibleText,
  openHomeView,
  restartApp,
  submitMessage,
} from '../support/browser';
import { expect, test } from '../support/fixtures';
import { indexConversation } from '../support/searchIndex';
import { getSearchResults, openSearchTab } from '../support/searchScreen';

const HIDDEN_TEXT_PATTERN = /Dee|Marsh|general|finance|payroll/i;

async function chooseChannel(page, name) {
  await getButton(page, 'Choose channels').click();
  await page.getByRole('checkbox', { name }).click();
  await getButton(page, 'Done').click();
}

test('pasted addresses are invited, and a new member lands in the default channels', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, workspaceId } = team;
  const news = await backend.createChannel(workspaceId, 'news', ana, [bo]);
  await backend.insertMessage(news, { authorId: ana.userId, text: 'Welcome aboard' });
  const eli = await backend.createAccount('Eli Novak');
  const adminPage = await openDevice(ana, '/admin/invites');
  await getButton(adminPage, /^Default channels/).click();
  await chooseChannel(adminPage, 'news');
  await getButton(adminPage, 'Save').click();
  await expect(getButton(adminPage, /^Default channels/)).toContainText('#general, #news');

  await getButton(adminPage, /^Invite by email/).click();
  const addresses = range(29).map((index) => `person${index}@${randomUUID().slice(0, 8)}.test`);
  const addressField = getTextbox(adminPage, 'Email addresses');
  await addressField.fill(`Novak, Eli <${eli.email.toUpperCase()}>; ${addresses.join('\n')}, ${bo.email}, sam@nowhere`);
  await expect(getVisibleText(adminPage, /left out: .?sam@nowhere/)).toBeVisible();
  await getButton(adminPage, 'Invite 31 people').click();
  await expect(getVisibleText(adminPage, /^Already here/)).toContainText(bo.email);
  await expect(addressField).toHaveValue('sam@nowhere');
  await getButton(adminPage, 'View').click();
  await expect(getVisibleText(adminPage, /^.?30 people.?$/)).toBeVisible();
  await getTextbox(adminPage, 'Find an address').fill(eli.email);
  await getVisibleText(adminPage, eli.email).last().click();
  await chooseMenuItem(adminPage, 'Copy link');
  await expect(getVisibleText(adminPage, 'Copied')).toBeVisible();

  const page = await openDevice(eli, await adminPage.evaluate(() => navigator.clipboard.readText()));
  await getButton(page, 'Join workspace').click();
  await expect(getConversationRow(page, 'general')).toBeVisible();
  await expect(getButton(page, 'Add your photo')).toBeVisible();
  await getButton(page, 'Dismiss first steps').click();
  await expect(getButton(page, 'Add your photo')).toBeHidden();
  await getConversationRow(page, 'news').click();
  await expect(getComposer(page)).toBeVisible();

  await restartApp(adminPage, `${getConversationUrl(news)}/details`);
  await adminPage.getByRole('switch', { name: 'Announcement channel' }).click();
  await expect(getVisibleText(page, 'Only chosen people post here')).toBeVisible();
  await getButton(adminPage, 'Make private').click();
  await confirmDialog(adminPage, 'Make private');
  await expect(getVisibleText(adminPage, 'The channel is now private')).toBeVisible();
  await expect(getMessageRow(page, 'Welcome aboard')).toBeVisible();
});

test('a guest finds nothing outside their channel, by any screen or URL', async ({ backend, team, openDevice }) => {
  test.slow();
  const { ana, bo, dee, workspaceId, general } = team;
  const design = await backend.createChannel(workspaceId, 'design', ana, [bo]);
  const finance = await backend.createChannel(workspaceId, 'finance', ana, [dee]);
  const guest = await backend.createAccount('Gus Ortiz');
  await backend.addGuest(ana, guest, design);
  const text = `<@${guest.userId}> budget for payroll`;
  const { id: messageId } = await backend.insertMessage(finance, {
    authorId: dee.userId,
    text,
    mentions: [guest.userId],
  });
  const source = { conversationId: finance.conversationId, messageId };
  const taskId = randomUUID();
  const taskFields = { title: 'Run payroll', ownerId: dee.userId, dueAt: null, status: 'open' };
  await backend.callFunction(dee, 'createTask', { workspaceId, taskId, source, fields: taskFields });
  const decision = { workspaceId, source, fields: { statement: 'Payroll moves to Friday', replacesId: null } };
  const { decisionId } = await backend.callFunction(dee, 'createDecision', decision);
  await backend.insertMessage(design, { authorId: bo.userId, text: 'Budget for the logo' });
  await Promise.all([design, finance].map((key) => indexConversation(backend, key)));

  const page = await openDevice(guest, '/');
  const expectOnlyVisible = async (expectedText) => {
    await expect(getVisibleText(page, expectedText).first()).toBeVisible();
    await expect(page.locator('#root')).not.toContainText(HIDDEN_TEXT_PATTERN);
  };
  const openTab = (name) => page.getByRole('tab', { name }).click();
  await expectOnlyVisible('design');
  await openHomeView(page, 'Catch up');
  await expectOnlyVisible('Budget for the logo');
  await openHomeView(page, 'Decisions');
  await expectOnlyVisible('No decisions yet');
  await openTab('Tasks');
  await openTab('Team');
  await expectOnlyVisible(/^No .*tasks/);
  await openTab('Notifications');
  await expectOnlyVisible(/caught up|No notifications/);
  await openSearchTab(page);
  await page
    .getByRole('textbox', { name: /^Search/ })
    .filter({ visible: true })
    .fill('budget');
  await expect(getSearchResults(page)).toHaveCount(1);
  await expectOnlyVisible('for the logo');

  await restartApp(page, getConversationUrl(design));
  await getComposer(page).pressSequentially('@');
  await expect(page.getByRole('menuitem')).toHaveText([/Ana Lee/, /Bo Kim/, /Gus Ortiz/]);
  await submitMessage(page, 'Sketches tomorrow');
  const boPage = await openDevice(bo, getConversationUrl(design));
  await expect(getMessageRow(boPage, 'Sketches tomorrow')).toContainText('Guest');

  const financeUrl = getConversationUrl(finance);
  const conversationPaths = ['', `/thread/${messageId}`, '/files', '/members', '/call'];
  for (const [url, expectedText] of [
    [getConversationUrl(general), 'Conversation unavailable'],
    ...conversationPaths.map((path) => [financeUrl + path, 'Conversation unavailable']),
    [`/w/${workspaceId}/people/${dee.userId}`, 'You can only see people'],
    [`/w/${workspaceId}/tasks/${taskId}`, 'This task isn’t available'],
    [`/w/${workspaceId}/decisions/${decisionId}`, 'This decision isn’t available'],
    [`/w/${workspaceId}/admin/members`, /admin/],
    ['/channels', 'isn’t available to guests'],
    ['/dms/new', 'Bo Kim'],
  ]) {
    await restartApp(page, url);
    await expectOnlyVisible(expectedText);
  }

  await backend.callFunction(ana, 'addChannelMembers', { ...design, userIds: [dee.userId] });
  await expect(getVisibleText(page, 'Dee Marsh')).toBeVisible();
  await backend.callFunction(ana, 'removeChannelMember', { ...design, userId: dee.userId });
  await expect(getVisibleText(page, 'Dee Marsh')).toBeHidden();
});
