import { readFileSync } from 'node:fs';
import { randomUUID } from 'node:crypto';
import { createZip } from '@dev/seed/slackArchive';
import { TEST_PASSWORD } from '@dev/testLogins';
import { chooseFiles } from '../support/attachments';
import {
  getButton,
  getComposer,
  getConversationRow,
  getConversationUrl,
  getMessageRow,
  getVisibleText,
  restartApp,
} from '../support/browser';
import { expect, test } from '../support/fixtures';
import { createSlackEntries } from '../support/slackExport';

test('an admin imports a Slack export, a newcomer claims their history, and the workspace is exported', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, cy, general, workspaceId } = team;
  const zedEmail = `zed-${randomUUID()}@example.test`;
  const entries = createSlackEntries({ anaEmail: ana.email, boEmail: bo.email, zedEmail });
  await backend.insertMessage(general, { authorId: ana.userId, text: 'Before the import' });
  const page = await openDevice(ana, getConversationUrl(general));
  await expect(getMessageRow(page, 'Before the import')).toBeVisible();
  await restartApp(page, '/admin/import');
  const chooseArchive = (buffer) =>
    chooseFiles(page, { name: 'Acme Slack export.zip', mimeType: 'application/zip', buffer }, () =>
      getButton(page, 'Choose ZIP').click(),
    );

  await chooseArchive(await createZip({ 'holiday.jpg': 'photo' }));
  await expect(getVisibleText(page, /has no channels\.json/)).toBeVisible();
  await chooseArchive(await createZip(entries));
  await getButton(page, /Choose channels/).waitFor();
  await getButton(page, /Choose channels/).click();
  await page.getByRole('checkbox', { name: /old-launch/ }).click();
  await getButton(page, 'Close').click();
  await getButton(page, /Match people/).click();
  await getButton(page, /Kim Sørensen/).waitFor();
  await getButton(page, /Kim Sørensen/).click();
  await getButton(page, new RegExp(cy.displayName)).waitFor();
  await getButton(page, new RegExp(cy.displayName)).click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Start import').click();
  await expect(getVisibleText(page, 'Import finished')).toBeVisible({ timeout: 60_000 });
  await getButton(page, /1 channel wasn’t chosen/).click();
  await expect(getVisibleText(page, '#old-launch')).toBeVisible();

  await restartApp(page, getConversationUrl(general));
  await expect(getMessageRow(page, /Welcome to #café/)).toContainText(cy.displayName);
  await restartApp(page, '/');
  await getConversationRow(page, 'café').waitFor();
  await getConversationRow(page, 'café').click();
  await expect(getMessageRow(page, /^Espresso/)).toContainText('Zed Okafor');
  await expect(getMessageRow(page, /Grinder is down/)).toContainText('App');
  await expect(getMessageRow(page, 'The menu')).toContainText('invoice.pdf');

  const zed = await backend.createAccount('Zed O.', zedEmail);
  const { code } = await backend.callFunction(ana, 'createInvite', { workspaceId, lifetimeDays: 1 });
  await backend.callFunction(zed, 'joinWorkspace', { code });
  await expect(getMessageRow(page, /^Espresso/)).toContainText('Zed O.', { timeout: 60_000 });
  const zedPage = await openDevice(zed);
  await getConversationRow(zedPage, bo.displayName).first().click();
  await expect(getMessageRow(zedPage, 'Between us')).toBeVisible();
  await expect(getComposer(zedPage)).toBeVisible();

  await restartApp(page, '/admin/export');
  await page.getByLabel('Password', { exact: false }).first().fill(TEST_PASSWORD);
  await getButton(page, 'Start export').click();
  const downloadPromise = page.waitForEvent('download', { timeout: 60_000 });
  await getButton(page, /Download ZIP/).click({ timeout: 60_000 });
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toMatch(/^halyard-workspace-export-.*\.zip$/);
  expect(readFileSync(await download.path()).includes('café/2021-03-01.json')).toBe(true);
});
