import { chooseMenuItem, getButton, restartApp } from '../support/browser';
import { defineScreenshotTest } from '../support/screenshots';

defineScreenshotTest(
  'member administration and account deletion',
  async ({ backend, team, openDevice, captureScreen }) => {
    const { ana, bo, workspaceId } = team;
    const page = await openDevice(ana, '/admin');
    await getButton(page, /^Rename workspace/).waitFor();
    await captureScreen(page, 'workspace-admin');
    await getButton(page, /^Rename workspace/).click();
    await captureScreen(page, 'workspace-rename');
    await getButton(page, 'Back').click();
    await getButton(page, /^Members\s*4 people/).click();
    await captureScreen(page, 'workspace-members');
    await getButton(page, /Bo Kim/).click();
    await captureScreen(page, 'member-menu');
    await chooseMenuItem(page, 'Remove from workspace');
    await captureScreen(page, 'member-removal');

    await restartApp(page, '/settings/delete-account');
    await getButton(page, 'Choose a new admin').waitFor();
    await captureScreen(page, 'delete-account-last-admin');
    await backend.callFunction(ana, 'setMemberRole', { workspaceId, userId: bo.userId, role: 'admin' });
    await backend.createWorkspace('Book Club', ana);
    await restartApp(page);
    await getButton(page, 'Delete my account').waitFor();
    await captureScreen(page, 'delete-account');
  },
);
