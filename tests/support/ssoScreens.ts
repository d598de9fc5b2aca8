// ─── ssoScreens ──────────────────────────────────────────────────────────────
// Operates the SSO screens and the popup of the stack's identity provider.

import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { getLocalIssuer, LOCAL_OIDC_CLIENT } from '@dev/sso/ssoSettings';
import { TEST_PASSWORD } from '@dev/testLogins';
import { getButton, getTextbox } from './browser';

export const generateDomain = () => `tide-${randomUUID().slice(0, 6)}.test`;

export async function openProviderPopup(page: Page, buttonName: string): Promise<Page> {
  const [popup] = await Promise.all([page.waitForEvent('popup'), getButton(page, buttonName).click()]);
  await popup.getByLabel('Email').waitFor();
  return popup;
}

export async function signInAtProvider(page: Page, buttonName: string, email: string): Promise<void> {
  const popup = await openProviderPopup(page, buttonName);
  await popup.getByLabel('Email').fill(email);
  await popup.getByLabel('Password').fill(TEST_PASSWORD);
  // The popup can close itself before a click has finished waiting for its navigation.
  await Promise.all([popup.waitForEvent('close'), getButton(popup, 'Sign in').click({ noWaitAfter: true })]);
}

export async function submitConnection(page: Page, domain: string): Promise<void> {
  await getTextbox(page, 'Email domain').fill(domain);
  await getTextbox(page, 'Metadata URL or issuer').fill(getLocalIssuer());
  await getTextbox(page, 'Client ID').fill(LOCAL_OIDC_CLIENT.clientId);
  await getTextbox(page, 'Client secret').fill(LOCAL_OIDC_CLIENT.clientSecret);
  await getButton(page, 'Save connection').click();
}
