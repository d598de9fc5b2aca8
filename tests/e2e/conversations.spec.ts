import {
  confirmDialog,
  getButton,
  getComposer,
  getConversationRow,
  getConversationUrl,
  getMessageRow,
  getTextbox,
  getVisibleText,
  restartApp,
  submitMessage,
  WIDE_VIEWPORT,
} from '../support/browser';
import { expect, REFUSAL_PATTERN, test } from '../support/fixtures';

test('an admin creates a private channel, adds a person, renames and archives it', async ({
  team,
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(REFUSAL_PATTERN);
  const page = await openDevice(team.ana);
  const boPage = await openDevice(team.bo);
  await getButton(page, 'New channel').click();
  await getTextbox(page, 'Channel name').fill('#General');
  await getButton(page, 'Create channel').click();
  await expect(page.getByText('A channel with this name already exists.')).toBeVisible();
  await expect(getTextbox(page, 'Channel name')).toHaveValue('#General');

  await getTextbox(page, 'Channel name').fill('Board Prep');
  await page.getByRole('switch', { name: 'Private channel' }).click();
  await getButton(page, 'Create channel').click();
  await getButton(page, 'Conversation details').click();
  await expect(boPage.getByTestId('conversation-row')).toHaveCount(1);
  await getButton(page, 'Add people').click();
  await page.getByRole('checkbox', { name: /Bo Kim/ }).click();
  await getButton(page, 'Add to channel').click();
  await getConversationRow(boPage, 'board-prep').click();

  await expect(getButton(page, 'Add to channel')).toBeHidden();
  await getButton(page, 'Edit name and topic').click();
  await getTextbox(page, 'Channel name').fill('board');
  await getTextbox(page, 'Topic (optional)').fill('March meeting');
  await getButton(page, 'Save').click();
  await expect(boPage.getByRole('heading', { name: '#board', exact: true })).toBeVisible();
  await expect(getVisibleText(boPage, '2 members')).toBeVisible();
  await getButton(boPage, 'Conversation details').click();
  await expect(boPage.getByTestId('topic')).toHaveText('March meeting');
  await getButton(boPage, 'Back').click();
  await getButton(page, 'Archive channel').click();
  await confirmDialog(page, 'Archive channel');
  await expect(getVisibleText(boPage, 'This channel is archived.')).toBeVisible();
  await expect(getComposer(boPage)).toBeHidden();
});

test('a member without the right to create channels gets the directory, joins and leaves', async ({
  backend,
  team,
  openDevice,
}) => {
  await backend.createChannel(team.workspaceId, 'design', team.ana);
  const page = await openDevice(team.bo);
  await getButton(page, 'Browse channels').click();
  await expect(page.getByText('Only admins can create channels')).toBeVisible();
  await getButton(page, /^design/).click();
  await getButton(page, 'Join channel').click();
  await expect(getComposer(page)).toBeVisible();
  await getButton(page, 'Conversation details').click();
  await getButton(page, 'Leave channel').click();
  await confirmDialog(page, 'Leave channel');
  await expect(getConversationRow(page, 'general')).toBeVisible();
  await expect(getConversationRow(page, 'design')).toBeHidden();

  const adminPage = await openDevice(team.ana, '/admin');
  await adminPage.getByRole('switch', { name: 'Members can create channels' }).click();
  await expect(adminPage.getByRole('switch', { name: 'Members can create channels' })).toBeChecked();
  await restartApp(page, '/channels');
  await getButton(page, 'New channel').click();
  await expect(getTextbox(page, 'Channel name')).toBeVisible();
});

test('a group DM is unread on both of a recipient’s devices until one reads it', async ({ team, openDevice }) => {
  const page = await openDevice(team.ana);
  const [phonePage, laptopPage] = [await openDevice(team.bo), await openDevice(team.bo)];
  await getButton(page, 'New DM').click();
  await page.getByRole('checkbox', { name: /Bo Kim/ }).click();
  await page.getByRole('checkbox', { name: /Cy Okafor/ }).click();
  await getButton(page, 'Start conversation').click();
  await submitMessage(page, 'Lunch?');
  await submitMessage(page, 'At noon');

  await laptopPage.getByRole('tab', { name: 'Unread', exact: true }).click();
  for (const boPage of [phonePage, laptopPage])
    await expect(getConversationRow(boPage, 'Ana Lee, Cy Okafor').getByLabel('2 unread')).toBeVisible();
  await expect(getConversationRow(laptopPage, 'general')).toBeHidden();
  await getConversationRow(phonePage, 'Ana Lee, Cy Okafor').click();
  await expect(laptopPage.getByText('You’re all caught up')).toBeVisible();
});

test('on a wide screen the list stays beside the conversation, and Back and reload work', async ({
  backend,
  team,
  openDevice,
}) => {
  const design = await backend.createChannel(team.workspaceId, 'design', team.ana);
  await backend.insertMessage(design, { authorId: team.ana.userId, text: 'In design' });
  await backend.insertMessage(team.general, { authorId: team.ana.userId, text: 'In general' });
  const page = await openDevice(team.ana, '/', { viewport: WIDE_VIEWPORT });
  await expect(getMessageRow(page, 'In general')).toBeVisible();
  await getConversationRow(page, 'design').click();
  await expect(getMessageRow(page, 'In design')).toBeVisible();
  await expect(page).toHaveURL(getConversationUrl(design));
  await getButton(page, 'Attach').click();
  await page.getByRole('menu').waitFor();
  await page.goBack();
  await expect(page.getByRole('menu')).toBeHidden();
  await expect(getMessageRow(page, 'In general')).toBeVisible();
  await restartApp(page);
  await expect(getMessageRow(page, 'In general')).toBeVisible();
  await expect(getConversationRow(page, 'design')).toBeVisible();
  await expect(page).toHaveTitle('#general · Halyard');
});
