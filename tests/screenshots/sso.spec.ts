import { confirmDialog, getButton, getVisibleText } from '../support/browser';
import { REFUSAL_PATTERN } from '../support/fixtures';
import { defineScreenshotTest } from '../support/screenshots';
import { submitSignIn } from '../support/signIn';
import { generateDomain, openProviderPopup, signInAtProvider, submitConnection } from '../support/ssoScreens';

defineScreenshotTest('company SSO', async ({ backend, team, expectedErrors, openDevice, captureScreen }) => {
  expectedErrors.push(REFUSAL_PATTERN);
  const domain = generateDomain();
  const formerMember = await backend.createAccount('Gus Patel', `gus@${domain}`);
  const { workspaceId } = team;
  const { code } = await backend.callFunction(team.ana, 'createInvite', { workspaceId, lifetimeDays: 1 });
  await backend.callFunction(formerMember, 'joinWorkspace', { code });
  await backend.dependencies.firestore
    .doc(`workspaces/${workspaceId}/members/${formerMember.userId}`)
    .update({ status: 'removed' });

  const adminPage = await openDevice(team.ana, '/admin/sso');
  await getButton(adminPage, 'Save connection').waitFor();
  await captureScreen(adminPage, 'sso-connection');
  await submitConnection(adminPage, domain);
  await getButton(adminPage, 'Verify domain').waitFor();
  await captureScreen(adminPage, 'sso-domain-proof');
  await getButton(adminPage, 'Verify domain').click();
  await signInAtProvider(adminPage, 'Test sign-in', `ana@${domain}`);
  await getVisibleText(adminPage, 'The test sign-in worked').waitFor();
  await getButton(adminPage, 'Turn on SSO').scrollIntoViewIfNeeded();
  await captureScreen(adminPage, 'sso-tested');
  await getButton(adminPage, 'Turn on SSO').click();
  await confirmDialog(adminPage, 'Turn on SSO');
  await getVisibleText(adminPage, 'Identity provider').waitFor();
  await captureScreen(adminPage, 'sso-enabled');

  const page = await openDevice(null);
  await submitSignIn(page, team.bo.email);
  await getButton(page, 'Continue with SSO').waitFor();
  await captureScreen(page, 'sso-required');
  await getButton(page, 'Continue with SSO').click();
  await captureScreen(page, 'sso-sign-in');
  await (await openProviderPopup(page, 'Continue')).close();
  await captureScreen(page, 'sso-popup');
  await signInAtProvider(page, 'Open it again', formerMember.email);
  await getVisibleText(page, 'You need a new invite').waitFor();
  await captureScreen(page, 'sso-invite');
});
