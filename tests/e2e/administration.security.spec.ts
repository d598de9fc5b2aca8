import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@domain/common/durations';
import { TEST_PASSWORD } from '@dev/testLogins';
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
} from '../support/browser';
import { findDocumentPaths } from '../support/databaseScan';
import { readLocalStorage, typeDraft } from '../support/deviceStorage';
import { expect, REFUSAL_PATTERN, test } from '../support/fixtures';
import { enableTwoStep, generateTotpCode } from '../support/twoStep';

test('retention removes expired text from the screen, the database and the devices', async ({
  backend,
  team: { ana, bo, general, workspaceId },
  openDevice,
}) => {
  const word = `expired${workspaceId.toLowerCase()}`;
  const seed = { authorId: ana.userId, createdAt: Date.now() - 40 * DAY_MS };
  const direct = await backend.callFunction(ana, 'openDirectConversation', { workspaceId, userIds: [bo.userId] });
  await backend.insertMessage(direct, { ...seed, text: `Direct ${word}` });
  await backend.insertMessage(general, { ...seed, text: `Alone ${word}` });
  const parent = await backend.insertMessage(general, {
    ...seed,
    text: `Parent ${word} <@${bo.userId}>`,
    mentions: [bo.userId],
  });
  await backend.insertMessages(general, [
    { authorId: bo.userId, parentId: parent.id, text: 'Newer reply' },
    { authorId: ana.userId, text: 'Recent' },
  ]);
  const [page, boPage] = await Promise.all([openDevice(ana, '/admin'), openDevice(bo, getConversationUrl(direct))]);
  await expect(getMessageRow(boPage, /Direct expired/)).toBeVisible();
  await expect.poll(() => readLocalStorage(boPage)).toMatch(/:messages:[^:]+":.*Direct expired/);
  await restartApp(boPage, '/');
  await openHomeView(boPage, 'Threads');
  await expect.poll(() => readLocalStorage(boPage)).toContain('parentPreview');
  await restartApp(boPage, getConversationUrl(general));
  await expect(getMessageRow(boPage, /Alone expired/)).toBeVisible();

  await getButton(page, /^Message retention/).click();
  await getButton(page, /^Keep messages for/).click();
  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(page.getByText('3 messages will be deleted now')).toBeVisible();
  await expect(getVisibleText(page, /Tasks and decisions’ statements stay/)).toBeVisible();
  await getTextbox(page, 'Current password').fill(TEST_PASSWORD);
  await getButton(page, 'Save and delete 3 messages').click();
  await expect(getButton(page, /^Keep messages for.*30 days/)).toBeVisible();

  await expect(getMessageRow(boPage, 'Message deleted')).toBeVisible();
  await expect(getMessageRow(boPage, /expired/)).toHaveCount(0);
  await expect(getMessageRow(boPage, 'Recent')).toBeVisible();
  await expect.poll(() => findDocumentPaths(word)).toEqual([]);
  for (const device of [page, boPage]) await expect.poll(() => readLocalStorage(device)).not.toContain(word);
});

test('a member keeps a draft through a sign-out and required two-step verification, which the log records', async ({
  backend,
  team: { ana, bo, general },
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(REFUSAL_PATTERN);
  await enableTwoStep(backend, ana);
  const [page, boPage] = await Promise.all([openDevice(ana, '/admin'), openDevice(bo, getConversationUrl(general))]);
  await typeDraft(boPage, 'Half a thought');
  const expectDraft = async () => {
    await getConversationRow(boPage, 'general').click();
    await expect(getComposer(boPage)).toHaveValue('Half a thought');
  };

  await getButton(page, /^Members/).click();
  await expect(getButton(page, /Admin.*Two-step on/)).toBeVisible();
  await getButton(page, /Bo Kim.*Member.*Two-step off/).click();
  await chooseMenuItem(page, 'Sign out of workspace');
  await confirmDialog(page, 'Sign out');
  await expect(boPage.getByText(/An admin signed you out of .?Northwind/)).toBeVisible();
  await getButton(boPage, 'Continue').click();
  await getTextbox(boPage, 'Password').fill(TEST_PASSWORD);
  await getButton(boPage, 'Continue').click();
  await expectDraft();

  await getButton(page, 'Back').click();
  await page.getByRole('switch', { name: 'Require two-step verification' }).click();
  await confirmDialog(page, 'Require it');
  await expect(boPage.getByText(/requires two-step verification/)).toBeVisible();
  await getButton(boPage, 'Continue').click();
  await getButton(boPage, 'Set up two-step verification').click();
  await getTextbox(boPage, 'Current password').fill(TEST_PASSWORD);
  await getButton(boPage, 'Continue').click();
  await getTextbox(boPage, '6-digit code').pressSequentially(
    generateTotpCode(await boPage.getByTestId('totp-secret').innerText()),
  );
  await expect(boPage.getByTestId('recovery-code')).toHaveCount(10);
  await getButton(boPage, 'I’ve saved my codes').click();
  await expectDraft();

  await getButton(page, /^Audit log/).click();
  await expect(page.getByTestId('audit-row').filter({ hasText: /Signed .?Bo Kim.? out/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByTestId('audit-row')).toHaveText([/Require two-step verification.*On/]);
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Download CSV').click()]);
  expect((await readFile(await download.path(), 'utf8')).trim().split('\r\n')).toEqual([
    expect.stringContaining('"actor_name"'),
    expect.stringContaining('"isTwoStepRequired","true"'),
  ]);
});
