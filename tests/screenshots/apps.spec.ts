import { ARTICLE_PATH } from '@dev/links/linkSite';
import { installApp } from '@dev/seed/seedApps';
import { getStackAddress } from '@dev/stack/stackEnvironment';
import { getServiceUrl } from '@dev/stackAddresses';
import { chooseMenuItem, confirmDialog, getButton, getConversationUrl, getVisibleText } from '../support/browser';
import { defineScreenshotTest } from '../support/screenshots';

defineScreenshotTest('apps', async ({ backend, team, openDevice, captureScreen }) => {
  const { webhookUrl } = await installApp(backend, team.ana, 'Alertmanager', team.general);
  const postPayload = (payload) => fetch(webhookUrl, { method: 'POST', body: JSON.stringify(payload) });
  const fields = Object.entries({ Severity: 'critical', Service: 'checkout' });
  await postPayload({
    attachments: [
      {
        color: 'danger',
        title: 'Checkout errors above 5%',
        title_link: 'https://metrics.example.test/checkout',
        fields: fields.map(([title, value]) => ({ title, value, short: true })),
      },
    ],
  });
  const imageUrl = `${getServiceUrl(getStackAddress(), 'linkSite')}${ARTICLE_PATH}cover.png`;
  await postPayload({
    username: 'Releases',
    blocks: [
      { type: 'header', text: { type: 'plain_text', text: 'Version 4.2 is out :tada:' } },
      { type: 'section', text: { type: 'mrkdwn', text: `Thanks, <@${team.bo.userId}>` } },
      { type: 'image', image_url: imageUrl, alt_text: 'Release banner' },
    ],
  });
  await postPayload({});

  const conversationPage = await openDevice(team.ana, getConversationUrl(team.general));
  await conversationPage.getByRole('img', { name: 'Release banner' }).waitFor();
  await captureScreen(conversationPage, 'app-messages');

  const page = await openDevice(team.ana, '/admin/apps');
  await getButton(page, /Alertmanager/).waitFor();
  await captureScreen(page, 'app-list');
  await getButton(page, /Alertmanager/).click();
  await getButton(page, /#general/).click();
  await chooseMenuItem(page, 'Replace webhook URL');
  await confirmDialog(page, 'Replace webhook URL');
  await getVisibleText(page, /\/services\//).waitFor();
  await captureScreen(page, 'app-details');
  await getButton(page, 'Delete app').scrollIntoViewIfNeeded();
  await captureScreen(page, 'app-failures');
  await getButton(page, /^Events/).click();
  await getVisibleText(page, 'Mentions of the app').waitFor();
  await captureScreen(page, 'app-events');
});
