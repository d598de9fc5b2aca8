import { getSummaryReference } from '@functions/conversations/conversationStore';
import { getLinkSiteUrl } from '@dev/links/linkSite';
import {
  chooseMenuItem,
  chooseMessageAction,
  confirmDialog,
  getButton,
  getComposer,
  getConversationUrl,
  getMessageRow,
  getVisibleText,
  submitMessage,
} from '../support/browser';
import { expect, test } from '../support/fixtures';
import { performLongPress } from '../support/gestures';

test('mentions are completed, told apart, confirmed, and follow a rename', async ({ backend, team, openDevice }) => {
  const sameNameAccount = await backend.createAccount('Bo Kim');
  const { code } = await backend.callFunction(team.ana, 'createInvite', {
    workspaceId: team.workspaceId,
    lifetimeDays: 1,
  });
  await backend.callFunction(sameNameAccount, 'joinWorkspace', { code });
  await getSummaryReference(backend.dependencies.firestore, team.general).update({ memberCount: 40 });
  const page = await openDevice(team.ana, getConversationUrl(team.general));
  const composer = getComposer(page);
  const suggestions = page.getByRole('menuitem');
  const listMentions = async () => (await backend.listMessages(team.general)).map(({ mentions }) => mentions);

  await composer.fill('please');
  await composer.press('Home');
  await composer.pressSequentially('@');
  await expect(suggestions).toHaveCount(7);
  for (const key of ['ArrowDown', 'ArrowDown', 'Enter']) await composer.press(key);
  await page.keyboard.type('and @ki');
  await suggestions.filter({ hasText: sameNameAccount.email }).click();
  await expect(composer).toBeFocused();
  await page.keyboard.type('review ');
  await expect(composer).toHaveValue('@Cy Okafor and @Bo Kim review please');
  await composer.press('Enter');
  await expect.poll(listMentions).toEqual([[team.cy.userId, sameNameAccount.userId]]);
  await expect(getVisibleText(page, 'Pending')).toBeHidden();

  await chooseMessageAction(page, /review please/, 'Edit');
  await expect(composer).toHaveValue(/review please/);
  await submitMessage(page, '@Bo Kim and @dee marsh, please');
  await expect.poll(listMentions).toEqual([[sameNameAccount.userId, team.dee.userId]]);
  await expect(getVisibleText(page, 'Editing message')).toBeHidden();

  await composer.pressSequentially('Lunch @channel');
  await expect(suggestions).toHaveCount(1);
  await composer.press('Escape');
  await composer.press('Enter');
  await expect(page.getByRole('dialog')).toContainText('Notify 39 people?');
  await confirmDialog(page, 'Cancel');
  await expect(composer).toHaveValue('Lunch @channel');
  await getButton(page, 'Send').click();
  await confirmDialog(page, 'Notify everyone');
  await expect.poll(async () => (await listMentions()).slice(1)).toEqual([['@channel']]);

  await backend.dependencies.firestore.doc(`users/${sameNameAccount.userId}`).update({ displayName: 'Bo Park' });
  await chooseMessageAction(page, '@Bo Park and @Dee Marsh, please', 'Edit');
  await expect(composer).toHaveValue('@Bo Park and @Dee Marsh, please');
  await submitMessage(page, '@Bo Park today');
  await expect.poll(listMentions).toEqual([[sameNameAccount.userId], ['@channel']]);
  await page.getByRole('link', { name: '@Bo Park' }).press('Enter');
  await expect(getVisibleText(page, sameNameAccount.email)).toBeVisible();
});

test('links get cards, which an edit or their author removes', async ({ backend, team, openDevice }) => {
  await backend.insertMessage(team.general, { authorId: team.ana.userId, text: 'Earlier\n'.repeat(60) });
  const page = await openDevice(team.ana, getConversationUrl(team.general), { hasTouch: true });
  const cards = page.getByTestId('link-card');
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await submitMessage(page, `**Read** <b>${getLinkSiteUrl('/spring')} press@example.com https://meet.jit.si/standup`);
  await expect(getVisibleText(page, /^Read$/)).toHaveCSS('font-weight', '700');
  await expect(getMessageRow(page, 'Read')).toContainText('Read <b>http');
  await expect(cards).toContainText(['What’s new in the spring release', 'press@example.com', 'Jitsi meeting']);
  await expect(cards.locator('img')).toHaveJSProperty('naturalWidth', 640);
  expect(requestedUrls.filter((url) => url.startsWith(getLinkSiteUrl('/')))).toEqual([]);
  await expect(cards.last()).toBeInViewport();
  await getButton(page, 'Copy press@example.com').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('press@example.com');

  const [articlePage] = await Promise.all([page.context().waitForEvent('page'), cards.first().click()]);
  await expect(articlePage).toHaveTitle('What’s new in the spring release');
  await articlePage.close();

  await getButton(cards.last(), 'Remove preview').click();
  await confirmDialog(page, 'Remove');
  await expect(cards).toHaveCount(2);
  await performLongPress(cards.first());
  await chooseMenuItem(page, 'Edit');
  await expect(getComposer(page)).toHaveValue(/Read/);
  await submitMessage(page, `${getLinkSiteUrl('/gone')} ${getLinkSiteUrl('/handbook')} https://meet.jit.si/standup`);
  await expect(cards).toHaveText([/Northwind handbook/]);
  await expect(cards.locator('img')).toHaveCount(0);
  await expect(page.getByRole('link', { name: getLinkSiteUrl('/gone') })).toBeVisible();
});

test('the app’s own links open inside it, and a misleading label asks first', async ({ backend, team, openDevice }) => {
  const launch = await backend.createChannel(team.workspaceId, 'launch', team.ana);
  const { id } = await backend.insertMessage(launch, { authorId: team.ana.userId, text: 'The plan' });
  const path = `${getConversationUrl(launch)}?messageId=${id}`;
  const page = await openDevice(team.ana, getConversationUrl(team.general));
  const webLink = new URL(path, page.url());
  await submitMessage(page, `[web](${webLink}) halyard:/${path} [example.com](${getLinkSiteUrl('/gone')})`);
  // The preview moves the links when it loads.
  await expect(getButton(page, 'Open linked message. Ana Lee: The plan')).toBeVisible();

  for (const name of [/^web$/, /^halyard:/]) {
    await page.getByRole('link', { name }).click();
    await expect(getMessageRow(page, 'The plan').getByTestId('message-highlight')).toBeInViewport();
    await getButton(page, 'Back').click();
  }
  await page.getByRole('link', { name: 'example.com' }).click();
  await expect(page.getByRole('dialog')).toContainText('This link goes to 127.0.0.1');
  await confirmDialog(page, 'Cancel');
  expect(page.context().pages()).toHaveLength(1);
});
