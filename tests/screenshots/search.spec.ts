import { seedConversations } from '@dev/seed/seedConversations';
import { seedSearch } from '@dev/seed/seedSearch';
import { getButton } from '../support/browser';
import { CONNECTION_ERROR_PATTERN } from '../support/fixtures';
import { defineScreenshotTest } from '../support/screenshots';
import { createFileContent, indexConversation } from '../support/searchIndex';
import { getSearchInput, getSearchResults, openSearchTab } from '../support/searchScreen';

defineScreenshotTest('search', async ({ backend, team, expectedErrors, openDevice, captureScreen }) => {
  expectedErrors.push(CONNECTION_ERROR_PATTERN);
  const demo = await seedConversations(backend, team);
  await seedSearch(backend, demo);
  await backend.insertMessage(demo.anaAndBo, {
    authorId: team.bo.userId,
    text: 'Here are the numbers.',
    ...createFileContent('Hiring plan 2027.xlsx'),
  });
  for (const key of [demo.launch, demo.design, demo.anaAndBo]) await indexConversation(backend, key);
  const page = await openDevice(team.ana);
  await openSearchTab(page);
  await captureScreen(page, 'search-empty');
  await getSearchInput(page).fill('plan');
  await getSearchResults(page).first().waitFor();
  await captureScreen(page, 'search-results');

  for (const [filterName, buttonName] of Object.entries({
    Conversation: 'launch',
    Sender: /Bo Kim/,
    Date: 'Last 30 days',
  })) {
    await getButton(page, filterName).click();
    await captureScreen(page, `search-filter-${filterName.toLowerCase()}`);
    await getButton(page.getByRole('dialog'), buttonName).click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }
  await captureScreen(page, 'search-filtered');
  await getSearchResults(page).filter({ hasText: 'last look' }).click();
  await captureScreen(page, 'search-jump');
  await getButton(page, 'Search in conversation').click();
  await page.context().setOffline(true);
  await getSearchInput(page).fill('"ship on"');
  await captureScreen(page, 'search-offline');
  await getButton(page, 'Clear search').last().click();
  await getButton(page, 'Clear filters').last().click();
  await captureScreen(page, 'search-recent');
});
