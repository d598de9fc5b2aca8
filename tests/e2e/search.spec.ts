import { range } from 'es-toolkit';
import {
  chooseMessageAction,
  confirmDialog,
  getButton,
  getConversationUrl,
  getMessageRow,
  getVisibleText,
  restartApp,
  WIDE_VIEWPORT,
} from '../support/browser';
import { CONNECTION_ERROR_PATTERN, expect, test } from '../support/fixtures';
import { blockServices } from '../support/network';
import { scrollToRow } from '../support/scrolling';
import { indexConversation } from '../support/searchIndex';
import { chooseSearchFilter, getSearchInput, getSearchResults, openSearchTab } from '../support/searchScreen';

test('search pages, highlights, filters by local day, jumps to a result and keeps recent queries', async ({
  backend,
  team: { ana, bo, cy, general },
  openDevice,
}) => {
  const createSeed = (author, text, localTime) => ({
    authorId: author.userId,
    text,
    createdAt: Date.parse(`${localTime}+13:00`),
  });
  const [parentId] = await backend.insertMessages(general, [
    createSeed(bo, 'Menu draft', '2026-03-14T23:59'),
    createSeed(bo, 'Un menu varié', '2026-03-15T00:00'),
    createSeed(cy, 'Menu approved', '2026-03-15T23:59'),
    ...range(10, 33).map((minute) => createSeed(bo, `Update ${minute}`, `2026-03-17T10:${minute}`)),
  ]);
  await backend.insertMessage(general, { ...createSeed(cy, 'Menu reply', '2026-03-16T00:00'), parentId });
  await indexConversation(backend, general);
  const page = await openDevice(ana, '/', { timezoneId: 'Pacific/Auckland' });
  const results = getSearchResults(page);
  await openSearchTab(page);

  await getSearchInput(page).pressSequentially('VARIE');
  await expect(results.getByTestId('search-match')).toHaveText(['varié']);
  await results.click();
  await expect(getMessageRow(page, 'Un menu varié')).toBeInViewport();
  await getButton(page, 'Back').click();
  await getSearchInput(page).fill('reply');
  await results.filter({ hasText: 'Thread in #general' }).click();
  await expect(getMessageRow(page, 'Menu reply')).toBeInViewport();
  await getButton(page, 'Back').click();

  await getSearchInput(page).fill('upd');
  await results.filter({ hasText: 'Update 32' }).hover();
  await scrollToRow(results.filter({ hasText: 'Update 10' }));
  await getSearchInput(page).fill('x'.repeat(201));
  await expect(page.getByRole('alert')).toContainText('up to 200 characters');

  await getSearchInput(page).fill('');
  await getSearchInput(page).pressSequentially('from:Bo Kim -draft in:#general menus');
  await expect(getSearchInput(page)).toHaveValue('menus');
  await expect(results).toHaveText([/Un menu varié/]);
  await getButton(page, 'Remove filter: Without draft').click();
  await expect(results).toHaveCount(2);
  await getSearchInput(page).fill('menu from:nobody ');
  await expect(page.getByRole('alert')).toContainText('Nobody is named “nobody”');
  await getButton(page, 'Clear filters').click();

  await getButton(page, 'Clear search').click();
  await chooseSearchFilter(page, 'Date', 'Apply', { From: '2026-03-15', To: '2026-03-15' });
  await expect(results).toContainText(['Menu approved', 'Un menu varié']);
  await expect(results).toHaveCount(2);
  await chooseSearchFilter(page, 'Sender', /Cy Okafor/);
  await expect(results).toHaveText([/Menu approved/]);
  await page.getByRole('checkbox', { name: 'Has file' }).click();
  await expect(getVisibleText(page, 'No results')).toBeVisible();

  await restartApp(page);
  await getButton(page, 'VARIE').click();
  await expect(results).toHaveText([/Un menu varié/]);
});

test('search drops deleted text, starts within a conversation, and falls back to the cache', async ({
  backend,
  team: { ana, bo, workspaceId, general },
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(CONNECTION_ERROR_PATTERN);
  const travel = await backend.createChannel(workspaceId, 'travel', ana, [bo]);
  await backend.insertMessage(travel, { authorId: bo.userId, text: '上海 flights' });
  for (const text of ['我家在上海东边。', '上海 door code'])
    await backend.insertMessage(general, { authorId: ana.userId, text });
  for (const key of [travel, general]) await indexConversation(backend, key);
  const page = await openDevice(ana, getConversationUrl(general), { viewport: WIDE_VIEWPORT });
  const results = getSearchResults(page);
  const offlineLabel = getVisibleText(page, 'Offline results');

  await expect(getMessageRow(page, '上海 door code')).toBeVisible();
  await page.keyboard.press('ControlOrMeta+K');
  await page.getByRole('dialog').getByRole('combobox').fill('travels');
  await page.getByRole('option', { name: 'Search for “travels”' }).click();
  await expect(getSearchInput(page)).toHaveValue('travels');
  await expect(page.getByTestId('search-channel')).toHaveText([/travel/]);
  await restartApp(page, getConversationUrl(general));

  await getButton(page, 'Search in conversation').click();
  await getSearchInput(page).fill('上海');
  await expect(results.getByTestId('search-match')).toHaveCount(2);
  await chooseMessageAction(page, '上海 door code', 'Delete');
  await confirmDialog(page, 'Delete');
  await expect(results).toHaveText([/我家在上海东边/]);

  const unblockServices = await blockServices(page, ['functions']);
  await getButton(page, 'Clear filters').click();
  await expect(offlineLabel).toBeVisible();
  await expect(results).toHaveText([/我家在上海东边/]);
  await unblockServices();
  await getButton(page, 'Try again').click();
  await expect(results).toHaveCount(2);
  await expect(offlineLabel).toBeHidden();

  await page.context().setOffline(true);
  await expect(offlineLabel).toBeVisible();
  await chooseSearchFilter(page, 'Conversation', 'travel');
  await expect(getVisibleText(page, 'No results on this device')).toBeVisible();
  await chooseSearchFilter(page, 'Conversation', 'Remove filter');
  await results.click();
  await expect(getMessageRow(page, '我家在上海东边。').getByTestId('message-highlight')).toBeVisible();
});
