import { FAKE_STORE_STORAGE_KEYS } from '@dev/billing/fakeStoreStorageKeys';
import { seedPurchase } from '@dev/seed/seedBilling';
import { removePurchaserMapping } from '@functions/billing/removePurchaserMapping';
import { confirmDialog, getButton, getVisibleText, restartApp } from '../support/browser';
import { CONNECTION_ERROR_PATTERN, expect, test } from '../support/fixtures';

const PLANS_URL = '/settings/plans';

const getCurrentPlan = (page) => page.getByTestId('current-plan');
const buyProduct = (page, name) => page.getByRole('button', { name: `Buy ${name}` }).click();
const expectText = (page, text) => expect(getVisibleText(page, text).first()).toBeVisible();

async function pressPanelControl(page, role, name) {
  await getButton(page, 'Development panel').click();
  await page.getByRole(role, { name, exact: true }).last().click();
  await getButton(page, 'Close panel').click();
}

test('a member buys each product, and a second member sees every change live', async ({ team, openDevice }) => {
  const [buyer, observer] = await Promise.all([openDevice(team.bo, PLANS_URL), openDevice(team.ana, PLANS_URL)]);
  await buyProduct(buyer, '50 AI credits');
  await expect(buyer.getByRole('dialog')).toContainText('AI summaries need Plus and cost 1 credit each');
  await confirmDialog(buyer, 'Buy anyway');
  // Each purchase disables the offers and can move them, so the next click waits for its result.
  await expect(buyer.getByTestId('balance-aiCredits')).toContainText('50');
  await buyProduct(buyer, 'Plus monthly');
  await expect(getCurrentPlan(buyer)).toContainText(/^Plus.*Paid by/s);
  await expect(getCurrentPlan(observer)).toContainText(/^Plus.*Paid by Bo Kim · Renews/s);
  await expect(getButton(observer, /^Buy Plus/)).toHaveCount(0);

  await buyProduct(buyer, 'Storage +100 GB');
  await expect(getVisibleText(buyer, /^Storage \+100 GB$/)).toHaveCount(3);
  for (const name of ['200 AI credits', '5 transcription hours', '20 transcription hours'])
    await Promise.all([buyer.waitForResponse(/verifyPurchase/), buyProduct(buyer, name)]);
  await expectText(observer, 'of 200 GB used');
  await expect(observer.getByTestId('balance-aiCredits')).toContainText('250');
  await expect(observer.getByTestId('balance-transcriptionSeconds')).toContainText('25 h');

  const textBeforeRenewal = await getCurrentPlan(observer).textContent();
  await pressPanelControl(buyer, 'button', 'Renew Plus monthly');
  await expect(getCurrentPlan(observer)).not.toHaveText(textBeforeRenewal);
  await pressPanelControl(buyer, 'button', 'Expire Plus monthly');
  await expect(getCurrentPlan(observer)).toContainText(/^Free/);
  await expectText(observer, 'of 110 GB used');

  await expect(getCurrentPlan(buyer)).not.toContainText('Paid by');
  await buyProduct(buyer, 'Plus yearly');
  await expect(getCurrentPlan(observer)).toContainText(/^Plus/);
  await pressPanelControl(buyer, 'button', 'Refund Plus yearly');
  await expectText(observer, /Refunded/);
  await expect(getCurrentPlan(observer)).toContainText(/^Free/);
});

test('cancelled, failed, unconfirmed and interrupted purchases', async ({ team, openDevice, expectedErrors }) => {
  expectedErrors.push(CONNECTION_ERROR_PATTERN);
  const page = await openDevice(team.bo, PLANS_URL);
  const restoreButton = getButton(page, 'Restore purchases');
  await restoreButton.waitFor();
  await pressPanelControl(page, 'tab', 'Cancel payments');
  await Promise.all([page.waitForResponse(/cancelPurchase/), buyProduct(page, 'Plus monthly')]);
  await expect(restoreButton).toBeEnabled();
  await expect(getVisibleText(page, /went wrong|declined|added to your workspace/)).toHaveCount(0);

  await pressPanelControl(page, 'tab', 'Fail payments');
  await buyProduct(page, 'Plus monthly');
  await expectText(page, 'Your payment was declined');
  await expectText(page, 'Nothing has been bought');

  await pressPanelControl(page, 'tab', 'Interrupt payments');
  await buyProduct(page, '5 transcription hours');
  await page.waitForFunction((key) => localStorage.getItem(key)?.includes('"token"'), FAKE_STORE_STORAGE_KEYS.account);
  await restartApp(page);
  await expect(page.getByTestId('balance-transcriptionSeconds')).toContainText('5 h');

  await page.route(/verifyPurchase/, (route) => route.abort());
  await buyProduct(page, 'Plus yearly');
  await expectText(page, 'Your payment went through');
  await expectText(page, 'is being confirmed');
  await expect(getButton(page, /^Buy Plus monthly/)).toBeDisabled();
  await page.unroute(/verifyPurchase/);
  await expect(getVisibleText(page, 'is being confirmed')).toHaveCount(0);
  await restoreButton.click();
  await expectText(page, 'Purchases restored. This workspace is on Plus.');
  await expect(page.getByTestId('balance-transcriptionSeconds')).toContainText('5 h');
});

test('without a store the plan shows with its deleted payer, and lapses with no write', async ({
  backend,
  team,
  openDevice,
}) => {
  const { expiresAt } = await seedPurchase(backend, team.bo, team.workspaceId, 'plus_monthly', {
    expiresAt: Date.now() + 600_000,
  });
  await removePurchaserMapping(backend.dependencies, team.bo.userId);
  const page = await openDevice(team.ana, PLANS_URL);
  await getCurrentPlan(page).waitFor();
  await page.evaluate((key) => localStorage.setItem(key, 'true'), FAKE_STORE_STORAGE_KEYS.isUnbound);
  await page.clock.install();
  await restartApp(page);
  await expectText(page, 'Purchases aren’t available here');
  await expect(getButton(page, /^(Buy|Restore)/)).toHaveCount(0);
  await expect(getCurrentPlan(page)).toContainText('Paid by Deleted user');
  await page.clock.fastForward(expiresAt - Date.now() + 5000);
  await expect(getCurrentPlan(page)).toContainText(/^Free/);
});
