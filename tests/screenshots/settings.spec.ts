import { seedPurchase } from '@dev/seed/seedBilling';
import { TEST_PASSWORD } from '@dev/testLogins';
import { insertBlock } from '../support/blocks';
import { chooseMenuItem, getButton, getTextbox, getVisibleText, restartApp } from '../support/browser';
import { CONNECTION_ERROR_PATTERN, REFUSAL_PATTERN } from '../support/fixtures';
import { pressControl, tabToControl } from '../support/keyboardNavigation';
import { blockServices } from '../support/network';
import { defineScreenshotTest } from '../support/screenshots';

const UNBROKEN_NAME = 'Wolfeschlegelsteinhausenbergerdorffvoralternwarengewissenhaf';
const LONG_NAME = 'Maria-Alexandra Konstantinopoulou de la Cruz y Montenegro Jr';
const ARABIC_NAME = 'ليلى عبد الرحمن الحسيني';

defineScreenshotTest('settings with long and right-to-left names', async ({ backend, openDevice, captureScreen }) => {
  const admin = await backend.createAccount(
    LONG_NAME,
    `maria.alexandra.konstantinopoulou.${Date.now()}@research.example.test`,
  );
  const [longMember, arabicMember, hebrewMember] = await Promise.all(
    [UNBROKEN_NAME, ARABIC_NAME, 'נועה בן־דוד'].map((name) => backend.createAccount(name)),
  );
  const workspaceId = await backend.createWorkspace(UNBROKEN_NAME.slice(0, 50), admin, [
    longMember,
    arabicMember,
    hebrewMember,
  ]);
  const { id: messageId, conversationId } = await backend.insertMessage(
    { workspaceId, conversationId: 'general' },
    { authorId: arabicMember.userId, text: 'خصم 20% على جميع المكاتب هذا الأسبوع فقط، استخدموا الرمز DESK20!' },
  );
  await backend.callFunction(longMember, 'createReport', {
    workspaceId,
    requestId: messageId,
    target: { conversationId, messageId },
    reason: 'spam',
    details: 'זו הפרסומת השלישית השבוע בערוץ הזה.',
  });
  await seedPurchase(backend, arabicMember, workspaceId, 'plus_yearly');
  await seedPurchase(backend, longMember, workspaceId, 'storage_100gb_monthly');
  for (const member of [longMember, arabicMember]) await insertBlock(backend, workspaceId, admin, member);

  const page = await openDevice(admin, '/settings');
  const captureRoute = async (url, text, name) => {
    await restartApp(page, url);
    await getVisibleText(page, text).first().waitFor();
    await captureScreen(page, `${name}-long`);
  };
  await tabToControl(getButton(page, 'Blocked people'));
  await captureScreen(page, 'settings-long');
  await captureRoute('/settings/profile', 'Your name', 'profile');
  await captureRoute('/settings/blocked', 'Unblock', 'blocked-people');
  await captureRoute('/settings/plans', 'Paid by', 'plans');
  await captureRoute('/settings/delete-account', 'Choose a new admin', 'delete-account');
  await captureRoute(`/w/${workspaceId}/admin/reports`, 'Mark resolved', 'reports');
  await captureRoute(`/w/${workspaceId}/admin/members`, ARABIC_NAME, 'workspace-members');
  await getButton(page, new RegExp(UNBROKEN_NAME)).click();
  await chooseMenuItem(page, 'Remove from workspace');
  await captureScreen(page, 'member-removal-long');
});

defineScreenshotTest(
  'settings when empty, unreachable and offline',
  async ({ team, expectedErrors, openDevice, captureScreen }) => {
    expectedErrors.push(CONNECTION_ERROR_PATTERN, REFUSAL_PATTERN);
    const page = await openDevice(team.ana, '/join/AAAAA-AAAAA');
    await pressControl(getButton(page, 'Join workspace'));
    await page.getByRole('alert').waitFor();
    await captureScreen(page, 'workspace-join-error');

    await restartApp(page, '/admin');
    const captureRow = async (rowName, text, name) => {
      await pressControl(getButton(page, rowName).last());
      await getVisibleText(page, text).last().scrollIntoViewIfNeeded();
      await captureScreen(page, name);
      await getButton(page, 'Back').click();
    };
    await captureRow(/^Reports/, 'it appears here for every admin', 'reports-empty');
    const restoreServices = await blockServices(page, ['functions']);
    await captureRow('Invite people', 'Try again', 'invites-error');
    await restoreServices();
    await captureRow('Invite people', 'No active invites', 'invites-empty');

    await page.evaluate(() => halyardTestControls.preloadComponents());
    await page.context().setOffline(true);
    await captureRow('Plans and Purchases', 'Purchases need a connection', 'plans-offline');
    await captureRow(/^Company SSO/, 'Try again', 'sso-offline');

    const signedOutPage = await openDevice(null, '/sign-in');
    await getTextbox(signedOutPage, 'Email').fill(team.ana.email);
    await getTextbox(signedOutPage, 'Password').fill(TEST_PASSWORD);
    await signedOutPage.context().setOffline(true);
    await pressControl(getButton(signedOutPage, 'Sign in'));
    await signedOutPage.getByRole('alert').waitFor();
    await captureScreen(signedOutPage, 'sign-in-offline');
  },
);
