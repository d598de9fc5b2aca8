import { seedSsoWorkspace } from '@dev/seed/seedSsoWorkspace';
import { TEST_PASSWORD } from '@dev/testLogins';
import {
  confirmDialog,
  getButton,
  getComposer,
  getConversationRow,
  getConversationUrl,
  getTextbox,
  getVisibleText,
  restartApp,
  startSession,
} from '../support/browser';
import { expect, REFUSAL_PATTERN, test } from '../support/fixtures';
import { submitSignIn, submitSignOut } from '../support/signIn';
import { generateDomain, openProviderPopup, signInAtProvider, submitConnection } from '../support/ssoScreens';
import { enableTwoStep } from '../support/twoStep';

test.beforeEach(({ expectedErrors }) => void expectedErrors.push(REFUSAL_PATTERN));

test('a member links their account through OIDC, and their password opens only the other workspace', async ({
  backend,
  openDevice,
}) => {
  const { member } = await seedSsoWorkspace(backend, generateDomain());
  await backend.createWorkspace('Book club', member);
  await backend.dependencies.firestore.doc(`users/${member.userId}`).update({ emailVerified: false });
  const page = await openDevice(null);
  await getButton(page, 'Company SSO').click();
  await getTextbox(page, 'Workspace domain').fill('unknown.test');
  await getButton(page, 'Continue').click();
  await expect(getVisibleText(page, 'No workspace uses company SSO for unknown.test')).toBeVisible();

  await getTextbox(page, 'Workspace domain').fill(member.email);
  const popup = await openProviderPopup(page, 'Continue');
  expect(await popup.evaluate(() => window.opener)).toBeNull();
  await popup.close();
  await confirmDialog(page, 'Cancel');
  await expect(getVisibleText(page, 'The sign-in window was closed')).toBeVisible();

  await (await openProviderPopup(page, 'Continue')).close();
  await signInAtProvider(page, 'Open it again', member.email);
  await getTextbox(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Link and sign in').click();
  await expect(getVisibleText(page, 'Tidewater')).toBeVisible();

  await submitSignOut(page);
  await submitSignIn(page, member.email);
  await expect(getVisibleText(page, 'Use company SSO')).toBeVisible();
  await getButton(page, 'Open my other workspace').click();
  await expect(getVisibleText(page, 'Book club')).toBeVisible();
});

test('an admin turns SSO on and off, and a member’s draft survives the switch', async ({
  backend,
  team,
  openDevice,
}) => {
  const domain = generateDomain();
  const member = await backend.createAccount('Gus Patel', `gus@${domain}`);
  const { code } = await backend.callFunction(team.ana, 'createInvite', {
    workspaceId: team.workspaceId,
    lifetimeDays: 1,
  });
  await backend.callFunction(member, 'joinWorkspace', { code });
  const memberPage = await openDevice(member, getConversationUrl(team.general));
  await getComposer(memberPage).fill('Half a thought');

  const page = await openDevice(team.ana, '/admin');
  await getButton(page, /^Company SSO/).click();
  await submitConnection(page, domain);
  await expect(getVisibleText(page, `3 members are outside ${domain}`)).toBeVisible();
  await getButton(page, 'Verify domain').click();
  await expect(getButton(page, 'Turn on SSO')).toBeDisabled();
  await signInAtProvider(page, 'Test sign-in', `ana@${domain}`);
  await getButton(page, 'Turn on SSO').click();
  await confirmDialog(page, 'Turn on SSO');
  await expect(getVisibleText(page, 'Company SSO is on')).toBeVisible();

  await getButton(memberPage, /^Northwind uses company SSO/).click();
  await signInAtProvider(memberPage, 'Continue', member.email);
  await getConversationRow(memberPage, 'general').click();
  await expect(getComposer(memberPage)).toHaveValue('Half a thought');

  await getButton(page, 'Turn off SSO').click();
  await confirmDialog(page, 'Turn off SSO');
  await expect(getButton(memberPage, 'Email sign-in')).toBeVisible();
  await submitSignIn(page, team.ana.email);
  await expect(getConversationRow(page, 'general')).toBeVisible();
});

test('an SSO session re-authenticates at a provider that has not linked its account yet', async ({
  backend,
  openDevice,
}) => {
  const { admin } = await seedSsoWorkspace(backend, generateDomain());
  const { recoveryCodes } = await enableTwoStep(backend, admin);
  const page = await openDevice(null);
  await startSession(page, admin);
  await restartApp(page, '/settings/security/two-step/off');
  await expect(getVisibleText(page, 'Your company’s sign-in page will open')).toBeVisible();
  await getTextbox(page, 'Authenticator or recovery code').fill(recoveryCodes[0]);
  await signInAtProvider(page, 'Turn off', admin.email);
  await expect(getVisibleText(page, 'Two-step verification is off').first()).toBeVisible();
});

test('the callback endpoint reads a posted form, as SAML sends it, and takes it once', async ({ backend, request }) => {
  const domain = generateDomain();
  await seedSsoWorkspace(backend, domain);
  const start = { domain, codeChallenge: '0'.repeat(64), platform: 'ios' };
  const { searchParams } = new URL((await backend.callFunction(null, 'startSso', start)).authorizationUrl);
  const postResponse = () =>
    request.post(searchParams.get('redirect_uri'), {
      form: { RelayState: searchParams.get('state') },
      maxRedirects: 0,
    });
  expect((await postResponse()).headers().location).toBe('halyard://sso-return?error=sso-refused');
  expect((await postResponse()).status()).toBe(400);
});
