import { seedSsoWorkspace } from '@dev/seed/seedSsoWorkspace';
import { TEST_PASSWORD } from '@dev/testLogins';
import { rebuildSessionGrants } from '@functions/auth/sessions';
import { getSsoConfirmations } from '@functions/auth/ssoConfirmationStore';
import { checkSsoConfirmations } from '@functions/sso/ssoConfirmations';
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

const getSwitcher = (page, workspaceName) =>
  getButton(page, new RegExp(`${workspaceName}.*[Ss]witch|[Ss]witch.*${workspaceName}`));

async function chooseInSwitcher(page, currentName, label) {
  await getSwitcher(page, currentName).click();
  await page
    .getByRole('menuitem', { name: label })
    .or(page.getByRole('dialog').getByRole('button', { name: label }))
    .click();
}

test.beforeEach(({ expectedErrors }) => void expectedErrors.push(REFUSAL_PATTERN));

test('a member links their account through OIDC, and reaches each workspace from either sign-in', async ({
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
  await getButton(page, 'Continue without that workspace').click();
  await chooseInSwitcher(page, 'Book club', 'Tidewater (sign in)');
  await getButton(page, 'Continue with SSO').click();
  await chooseInSwitcher(page, 'Tidewater', 'Book club');
  await expect(getSwitcher(page, 'Book club')).toBeVisible();

  await submitSignOut(page);
  await getButton(page, 'Company SSO').click();
  await getTextbox(page, 'Workspace domain').fill(member.email);
  await getButton(page, 'Continue').click();
  await chooseInSwitcher(page, 'Tidewater', 'Book club (sign in)');
  await getTextbox(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Continue').click();
  await expect(getSwitcher(page, 'Book club')).toBeVisible();
});

test('a password, a reset or an invite leads to SSO, where a wrong account can be changed', async ({
  backend,
  openDevice,
}) => {
  const domain = generateDomain();
  const { admin, workspaceId } = await seedSsoWorkspace(backend, domain);
  const email = `noor@${domain}`;
  const page = await openDevice(null);
  await submitSignIn(page, email);
  await expect(getVisibleText(page, 'Use company SSO')).toBeVisible();
  await getButton(page, 'Try my password again').click();
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send reset link').waitFor();
  await getTextbox(page, 'Email').fill(email);
  await getButton(page, 'Send reset link').click();
  await getButton(page, 'Continue with SSO').click();

  await signInAtProvider(page, 'Continue', 'noor@personal.test');
  await expect(getVisibleText(page, `That isn’t a ${domain} work account`)).toBeVisible();
  await signInAtProvider(page, 'Use a different work account', email);
  await expect(getSwitcher(page, 'Tidewater')).toBeVisible();

  const { code } = await backend.callFunction(admin, 'createInvite', { workspaceId, lifetimeDays: 1 });
  const inviteePage = await openDevice(null, `/join/${code}`);
  await getButton(inviteePage, 'Continue with company SSO').click();
  await signInAtProvider(inviteePage, 'Continue', `omar@${domain}`);
  await expect(getSwitcher(inviteePage, 'Tidewater')).toBeVisible();
  await getConversationRow(inviteePage, 'general').click();
  await expect(getComposer(inviteePage)).toBeVisible();
});

test('an invite leads a signed-in user through SSO, and a draft outlasts the expiry of that sign-in', async ({
  backend,
  team,
  openDevice,
}) => {
  const domain = generateDomain();
  const { admin, workspaceId } = await seedSsoWorkspace(backend, domain);
  const { code } = await backend.callFunction(admin, 'createInvite', { workspaceId, lifetimeDays: 1 });
  const page = await openDevice(team.bo, `/join/${code}`);
  await getButton(page, /^Join/).click();
  await signInAtProvider(page, 'Continue with SSO', `bo@${domain}`);
  await expect(getSwitcher(page, 'Tidewater')).toBeVisible();
  await getConversationRow(page, 'general').click();
  await getComposer(page).fill('Half a thought');

  const { docs } = await getSsoConfirmations(backend.dependencies, { workspaceId, userId: team.bo.userId }).get();
  expect(docs[0].data().refreshToken).not.toBeNull();
  await docs[0].ref.update({ nextCheckAt: new Date(0), expiresAt: new Date(0) });
  await checkSsoConfirmations(backend.dependencies);
  await expect(getVisibleText(page, 'This workspace needs a sign-in')).toBeVisible();
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Continue with SSO').click();
  await expect(getComposer(page)).toHaveValue('Half a thought');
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

  await getButton(memberPage, /^Northwind Sign in to open it/).click();
  await signInAtProvider(memberPage, 'Continue with SSO', member.email);
  await getConversationRow(memberPage, 'general').click();
  await expect(getComposer(memberPage)).toHaveValue('Half a thought');

  await getButton(page, 'Turn off SSO').click();
  await confirmDialog(page, 'Turn off SSO');
  await expect(getVisibleText(page, 'Company SSO is on')).toBeHidden();
  await expect(getButton(page, 'Turn on SSO')).toBeDisabled();
  await expect(getComposer(memberPage)).toHaveValue('Half a thought');
});

test('an SSO session re-authenticates at a provider that has not linked its account yet', async ({
  backend,
  openDevice,
}) => {
  const { admin } = await seedSsoWorkspace(backend, generateDomain());
  const { recoveryCodes } = await enableTwoStep(backend, admin);
  await rebuildSessionGrants(backend.dependencies, admin.userId, (sessions) => ({
    ...sessions,
    [admin.sessionId]: { ...sessions[admin.sessionId], hasPasswordProof: false },
  }));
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
