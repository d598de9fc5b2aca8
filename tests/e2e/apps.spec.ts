import { App, LogLevel } from '@slack/bolt';
import { IncomingWebhook } from '@slack/webhook';
import { ARTICLE_PATH } from '@dev/links/linkSite';
import { getStackAddress } from '@dev/stack/stackEnvironment';
import { getServiceUrl } from '@dev/stackAddresses';
import {
  chooseMenuItem,
  confirmDialog,
  getButton,
  getComposer,
  getConversationUrl,
  getMessageRow,
  getTextbox,
  getVisibleText,
  submitMessage,
} from '../support/browser';
import { expect, test } from '../support/fixtures';

test('an admin connects a webhook and a Bolt app, a member uses both, and a revocation ends them', async ({
  openDevice,
  team,
}) => {
  const address = getStackAddress();
  const admin = await openDevice(team.ana, '/admin/apps');
  const member = await openDevice(team.bo, getConversationUrl(team.general));
  const readValue = (pattern) => getVisibleText(admin, pattern).innerText();
  await getTextbox(admin, 'App name').fill('Shipper');
  await getButton(admin, 'Create app').click();
  await getButton(admin, 'Add to a channel').click();
  await getButton(admin, /^general/).click();
  await getButton(admin, /#general/).click();
  await chooseMenuItem(admin, 'Create webhook URL');

  const webhook = new IncomingWebhook(await readValue(/\/services\//));
  await webhook.send({
    username: 'Ana Lee',
    attachments: [
      {
        color: 'danger',
        title: 'Checkout errors above 5%',
        fields: ['Severity', 'Service'].map((title) => ({ title, value: '<b>high</b>', short: true })),
        image_url: `${getServiceUrl(address, 'linkSite')}${ARTICLE_PATH}cover.png`,
      },
    ],
  });
  const alert = getMessageRow(member, 'Checkout errors above 5%');
  await expect(alert).toContainText(/App · .?Ana Lee/);
  await expect(alert).toContainText('<b>high</b>');
  await expect(alert.locator('img[src^="data:image/webp"]')).toBeVisible();

  await getButton(admin, 'Done').click();
  await getButton(admin, 'Create token').click();
  const bolt = new App({
    token: await readValue(/^xoxb-/),
    signingSecret: await readValue(/^[\da-f]{32}$/),
    clientOptions: { slackApiUrl: await readValue(/\/api\/$/), retryConfig: { retries: 0 } },
    logLevel: LogLevel.ERROR,
  });
  bolt.event('app_mention', async ({ event, say }) => void (await say(`At your service, <@${event.user}>`)));
  bolt.command('/ship', async ({ command, ack, respond }) => {
    await ack(`Shipping ${command.text}`);
    await respond({ response_type: 'in_channel', text: `Shipped ${command.text}` });
  });
  await bolt.start({ host: address.host, port: address.ports.localApp });
  try {
    await getButton(admin, /^Events/).click();
    await getTextbox(admin, 'Request URL').fill(`${getServiceUrl(address, 'localApp')}/slack/events`);
    await getTextbox(admin, 'Request URL').press('Enter');
    await expect(getButton(admin, /^Events.*slack\/events/)).toBeVisible();
    await getButton(admin, 'Add a command').click();
    await getTextbox(admin, 'Command').fill('/ship');
    await getTextbox(admin, 'Command').press('Enter');
    await expect(getButton(admin, '/ship')).toBeVisible();

    await getComposer(member).pressSequentially('@Ship');
    await member.getByRole('menuitem', { name: 'Shipper App' }).click();
    await getButton(member, 'Send').click();
    await expect(getMessageRow(member, /At your service/)).toContainText('Bo Kim');
    await submitMessage(member, '/ship checkout');
    await expect(member.getByRole('status').filter({ hasText: 'Only visible to you' })).toContainText(
      'Shipping checkout',
    );
    await expect(getMessageRow(member, 'Shipped checkout')).toBeVisible();
  } finally {
    await bolt.stop();
  }

  await getButton(admin, 'Revoke token').click();
  await confirmDialog(admin, 'Revoke token');
  await expect(getButton(admin, 'Create token')).toBeVisible();
  await expect(bolt.client.auth.test()).rejects.toThrow('invalid_auth');
  await getButton(admin, 'Delete app').click();
  await confirmDialog(admin, 'Delete app');
  await expect(getVisibleText(admin, /^No apps yet/)).toBeVisible();
  await expect(webhook.send('Too late')).rejects.toThrow('404');
});
