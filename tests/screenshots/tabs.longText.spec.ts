import { convertToCalendarDate } from '@domain/common/calendarDates';
import { DAY_MS } from '@domain/common/durations';
import { insertTask } from '@dev/seed/seedTasks';
import { getButton, getConversationUrl, restartApp } from '../support/browser';
import { defineScreenshotTest } from '../support/screenshots';
import { indexConversation } from '../support/searchIndex';
import { chooseSearchFilter, getSearchInput, getSearchResults, openSearchTab } from '../support/searchScreen';
import { getTaskRow } from '../support/tasks';

const LONG_NAME = 'Wolfeschlegelsteinhausenbergerdorff Maximiliana-Featherstone';
const LONG_WORD = 'Donaudampfschifffahrtselektrizitätenhauptbetriebswerkbauunterbeamtengesellschaft';
const ARABIC_TEXT = 'يرجى مراجعة خطة الإطلاق plan قبل يوم الجمعة، ثم إرسالها إلى فريق التسويق!';

defineScreenshotTest(
  'tabs and profiles with long and right-to-left text',
  async ({ backend, openDevice, captureScreen }) => {
    const [ana, max, nour] = await Promise.all(
      ['Ana Lee', LONG_NAME, 'نور الهدى حداد'].map((name) => backend.createAccount(name)),
    );
    const workspaceId = await backend.createWorkspace('Northwind', ana, [max, nour]);
    const dueAt = convertToCalendarDate(Date.now()) + 20 * DAY_MS;
    const channels = [];
    for (const [author, channelName, text] of [
      [max, LONG_WORD, `${LONG_WORD} plan`],
      [nour, 'فريق-الإطلاق', ARABIC_TEXT],
    ]) {
      const channel = await backend.createChannel(workspaceId, channelName, ana, [max, nour]);
      channels.push(channel);
      const { id } = await backend.insertMessage(channel, {
        authorId: author.userId,
        text: `${text} <@${ana.userId}>`,
        mentions: [ana.userId],
      });
      await indexConversation(backend, channel);
      const source = { ...channel, messageId: id };
      await insertTask(backend, ana, { workspaceId, title: text, ownerId: author.userId, dueAt, source });
      await insertTask(backend, author, { workspaceId, title: text, ownerId: ana.userId, source });
      await backend.callFunction(author, 'updateMemberProfile', {
        workspaceId,
        jobTitle: channelName,
        customStatus: { emoji: '🌴', text, expiresAt: null },
      });
    }

    const page = await openDevice(ana, '/notifications');
    await page.getByTestId('notification-row').nth(3).waitFor();
    await captureScreen(page, 'long-notifications');
    await openSearchTab(page);
    await getSearchInput(page).fill('plan');
    await getSearchResults(page).nth(1).waitFor();
    await captureScreen(page, 'long-search');
    await chooseSearchFilter(page, 'Sender', /Wolfe/);
    await chooseSearchFilter(page, 'Conversation', /فريق/);
    await page.getByText('No results').waitFor();
    await captureScreen(page, 'long-search-no-results');

    await page.getByRole('tablist').filter({ hasText: 'Notifications' }).getByRole('tab', { name: 'Tasks' }).click();
    await page.getByRole('tab', { name: 'Assigned by me' }).click();
    await getTaskRow(page, LONG_WORD).getByRole('checkbox').press('Tab');
    await captureScreen(page, 'long-tasks');
    await page.getByRole('tab', { name: 'Mine' }).click();
    await getTaskRow(page, ARABIC_TEXT).getByText(ARABIC_TEXT).click();
    await getButton(page, 'Save').waitFor();
    await captureScreen(page, 'long-task-edit');
    await getButton(page, 'Delete task').press('Enter');
    await captureScreen(page, 'long-task-deletion');

    for (const [index, { userId }] of [max, nour].entries()) {
      await restartApp(page, getConversationUrl(channels[index]));
      await page.getByTestId('task-chip').nth(1).waitFor();
      await captureScreen(page, `long-task-chips-${index}`);
      await getButton(page, /^View profile of/).click();
      await page.waitForURL(`**/people/${userId}`);
      await getButton(page, 'Copy email address').waitFor();
      await captureScreen(page, `long-profile-${index}`);
    }
  },
);
