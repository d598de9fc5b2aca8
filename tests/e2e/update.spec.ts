import { CLIENT_VERSION, MINIMUM_CLIENT_VERSION } from '@domain/common/serverStatus';
import { chooseMessageAction, getButton, getComposer, getConversationUrl } from '../support/browser';
import { expect, REFUSAL_PATTERN, test } from '../support/fixtures';

test('an app that the server refuses as outdated asks for an update, and keeps its draft', async ({
  backend,
  team,
  openDevice,
  expectedErrors,
}) => {
  expectedErrors.push(REFUSAL_PATTERN);
  await backend.insertMessage(team.general, { authorId: team.bo.userId, text: 'Earlier' });
  const page = await openDevice(team.ana, getConversationUrl(team.general));
  await getComposer(page).fill('Half a thought');
  await page.route(new RegExp(`/v${CLIENT_VERSION}/\\w*pin`, 'i'), (route) =>
    route.continue({
      url: route
        .request()
        .url()
        .replace(`/v${CLIENT_VERSION}/`, `/v${MINIMUM_CLIENT_VERSION - 1}/`),
    }),
  );
  await chooseMessageAction(page, 'Earlier', 'Pin');
  await expect(page.getByRole('heading', { name: 'Halyard needs an update' })).toBeVisible();
  await getButton(page, 'Update Halyard').click();
  await expect(getComposer(page)).toHaveValue('Half a thought');
});
