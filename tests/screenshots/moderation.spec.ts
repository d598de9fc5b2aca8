import { seedReports } from '@dev/seed/seedReports';
import { chooseMessageAction, confirmDialog, getButton, getConversationUrl, restartApp } from '../support/browser';
import { expect } from '../support/fixtures';
import { defineScreenshotTest } from '../support/screenshots';

defineScreenshotTest('reports and blocks', async ({ backend, team, openDevice, captureScreen }) => {
  await seedReports(backend, team);
  const page = await openDevice(team.ana, getConversationUrl(team.general));
  await chooseMessageAction(page, /standing desks/, 'Report');
  await page.getByRole('radio', { name: 'Something else' }).click();
  await captureScreen(page, 'new-report');
  await getButton(page, 'Send report').click();
  await getButton(page, 'Done').waitFor();
  await captureScreen(page, 'report-sent');
  await getButton(page, /^Block /).click();
  await confirmDialog(page, 'Block');
  await page.getByRole('alert').waitFor();

  await restartApp(page, '/settings/blocked');
  await getButton(page, /^Unblock /).waitFor();
  await captureScreen(page, 'blocked-people');
  await getButton(page, /^View profile/).click();
  await getButton(page, 'Message').click();
  await getButton(page, 'Unblock').waitFor();
  await captureScreen(page, 'blocked-conversation');
  await expect(page.getByText('Send the first one.')).toBeHidden();
  await restartApp(page, `/w/${team.workspaceId}/admin/reports`);
  await page.getByTestId('report-card').first().waitFor();
  await captureScreen(page, 'reports');
});
