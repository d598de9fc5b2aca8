import { getSavedMessagesPath } from '@domain/saved/savedMessage';
import { createEmojiImage } from '@dev/seed/seedComposer';
import { sendDueMessages } from '@functions/scheduled/sendDueMessages';
import { attachFiles, chooseFiles } from '../support/attachments';
import {
  chooseMenuItem,
  confirmDialog,
  getButton,
  getComposer,
  getConversationUrl,
  getMessageRow,
  getTextbox,
  getVisibleText,
  PHONE_VIEWPORT,
  restartApp,
  submitMessage,
  WIDE_VIEWPORT,
} from '../support/browser';
import { expect, test } from '../support/fixtures';

async function expectLastText(backend, key, expectedText) {
  await expect.poll(async () => (await backend.listMessages(key)).at(-1)?.text).toEqual(expectedText);
}

async function chooseContextAction(page, messageText, action) {
  await getMessageRow(page, messageText).getByTestId('message-bubble').click({ button: 'right' });
  await chooseMenuItem(page, action);
}

async function selectLastCharacters(composer, count) {
  for (let index = 0; index < count; index++) await composer.press('Shift+ArrowLeft');
}

for (const [size, viewport] of Object.entries({ phone: PHONE_VIEWPORT, wide: WIDE_VIEWPORT })) {
  test(`${size}: groups, emoji, channels, formatting and long text`, async ({ backend, team, openDevice }) => {
    const { workspaceId, ana, bo } = team;
    const launch = await backend.createChannel(workspaceId, 'launch', ana, [bo]);
    await backend.callFunction(ana, 'leaveChannel', launch);
    const hiring = await backend.createChannel(workspaceId, 'hiring', ana, [], { isPublic: false });
    const sameNameAccount = await backend.createAccount('Dee Marsh');
    const { code } = await backend.callFunction(ana, 'createInvite', { workspaceId, lifetimeDays: 1 });
    await backend.callFunction(sameNameAccount, 'joinWorkspace', { code });
    const page = await openDevice(ana, '/admin', { viewport });
    const composer = getComposer(page);

    await getButton(page, 'User groups').click();
    await getButton(page, 'New group').click();
    await getTextbox(page, 'Name').fill('@OnCall');
    await getButton(page, 'Create group').click();
    await getButton(page, 'Add people').click();
    await page.getByRole('checkbox', { name: /Cy Okafor/ }).click();
    await getButton(page, 'Add to group').click();
    await expect(getButton(page, /^Remove .?Cy Okafor/)).toBeVisible();
    await restartApp(page, '/admin/emoji');
    await expect(page.getByText('No emoji of your own yet')).toBeVisible();
    const image = { name: 'shipit.png', mimeType: 'image/png', buffer: await createEmojiImage() };
    await chooseFiles(page, image, () => getButton(page, 'Choose a picture').click());
    await expect(getTextbox(page, 'Name')).toHaveValue('shipit');
    await getButton(page, 'Add emoji').click();
    await expect(page.getByRole('img', { name: ':shipit:' })).toBeVisible();

    await restartApp(page, getConversationUrl(hiring));
    for (const [typedText, suggestion] of [
      ['@onc', /@oncall/],
      ['#lau', /#launch/],
      [':shipi', /:shipit:/],
    ]) {
      await composer.pressSequentially(typedText);
      await chooseMenuItem(page, suggestion);
    }
    await composer.pressSequentially('@here @Bo Kim #hiring :tada: at 12:30:45');
    await composer.press('Enter');
    await expectLastText(
      backend,
      hiring,
      expect.stringMatching(
        `^<@group-.+\\|oncall> <#${launch.conversationId}\\|launch> :shipit: @here <@${bo.userId}> <#${hiring.conversationId}> 🎉 at 12:30:45$`,
      ),
    );
    await expect(page.getByTestId('message-text').getByRole('img', { name: ':shipit:' })).toBeVisible();
    await getButton(page, /^Add .?Bo Kim/).click();
    await expect(getVisibleText(page, /wasn’t notified/)).toBeHidden();
    await backend.callFunction(ana, 'updateChannel', { ...hiring, name: 'recruiting' });
    await expect(page.getByRole('link', { name: '#recruiting' })).toBeVisible();

    await getMessageRow(page, '@oncall').getByTestId('message-footer').click({ button: 'right' });
    await getButton(page, 'Add reaction').click();
    await page.getByRole('tab', { name: 'Workspace' }).click();
    await getButton(page, 'shipit').click();
    await expect(page.getByRole('checkbox', { name: /:shipit:/ }).getByRole('img')).toBeVisible();

    await submitMessage(page, '@Dee Marsh please');
    await getButton(page, sameNameAccount.email).click();
    await expectLastText(backend, hiring, `<@${sameNameAccount.userId}> please`);

    await composer.pressSequentially('- one');
    await selectLastCharacters(composer, 3);
    await composer.press('ControlOrMeta+b');
    await composer.press('End');
    await composer.press('Shift+Enter');
    await composer.pressSequentially('two');
    await selectLastCharacters(composer, 3);
    await getButton(page, 'Italic').click();
    await page.keyboard.insertText('https://example.com/plan');
    await expect(composer).toHaveValue('- **one**\n- _[two](https://example.com/plan)_');
    await composer.fill('```');
    await composer.press('Enter');
    await composer.pressSequentially('a::b```');
    await composer.press('Enter');
    await expectLastText(backend, hiring, '```\na::b```');

    const log = Array.from({ length: 60 }, (_value, index) => `ERROR request ${index} ${'timeout '.repeat(8)}`).join(
      '\n',
    );
    await submitMessage(page, log);
    await getButton(page, 'Send as a text file').click();
    await expect(composer).toHaveValue('');
    await expect
      .poll(async () => (await backend.listMessages(hiring)).at(-1).attachments)
      .toMatchObject([{ name: 'message.txt', sizeBytes: log.length }]);
  });

  test(`${size}: commands, a poll, a thread, a forward and Send later`, async ({ backend, team, openDevice }) => {
    const { workspaceId, general, ana, bo } = team;
    const launch = await backend.createChannel(workspaceId, 'launch', ana, [bo]);
    const { firestore } = backend.dependencies;
    const page = await openDevice(ana, getConversationUrl(launch), {
      viewport,
      colorScheme: size === 'phone' ? 'dark' : 'light',
    });
    const composer = getComposer(page);

    await composer.pressSequentially('/');
    await composer.pressSequentially('rem');
    await chooseMenuItem(page, /\/remind/);
    await composer.pressSequentially('me to call Bo tomorrow at 10');
    await expect(getVisibleText(page, /You’ll be reminded on .*10:00.*call Bo/)).toBeVisible();
    await composer.press('Enter');
    await expect(composer).toHaveValue('');
    expect((await firestore.collection(getSavedMessagesPath(workspaceId, ana.userId)).get()).size).toBe(1);
    for (const [command, confirmation] of [
      ['/topic Ships Friday', 'Topic set'],
      ['/status Lunch for 30 minutes', 'Status set'],
      ['/invite @Cy Okafor ', /^Added to/],
      ['/mute', /^Muted\./],
    ]) {
      await submitMessage(page, command);
      await expect(getVisibleText(page, confirmation)).toBeVisible();
      await expect(composer).toHaveValue('');
    }
    await submitMessage(page, '/shrug no idea');
    await expect(getVisibleText(page, /isn’t a command/)).toBeVisible();
    expect(await backend.listMessages(launch)).toEqual([]);
    await getButton(page, 'Send as a message').click();
    await expectLastText(backend, launch, '/shrug no idea');
    await submitMessage(page, '/usr/bin is full');
    await expectLastText(backend, launch, '/usr/bin is full');

    await submitMessage(page, '/poll Lunch? | Pizza | Sushi');
    await getButton(page, 'Post poll').click();
    await page.getByRole('radio', { name: /Pizza/ }).click();
    await page.getByRole('radio', { name: /Sushi/ }).click();
    await expect.poll(async () => (await backend.listMessages(launch)).at(-1).votes).toEqual({ [ana.userId]: [1] });
    const { id: pollId } = (await backend.listMessages(launch)).at(-1);
    await firestore
      .doc(`workspaces/${workspaceId}/conversations/${launch.conversationId}/messages/${pollId}/pollVotes/${bo.userId}`)
      .set({ optionIndexes: [1] });
    await expect(page.getByRole('radio', { name: /Sushi.*2 votes/ })).toBeChecked();
    await getButton(page, 'Close poll').click();
    await confirmDialog(page, 'Close poll');
    await expect(page.getByRole('radio')).toHaveCount(0);

    await attachFiles(page, { name: 'agenda.txt', mimeType: 'text/plain', buffer: Buffer.from('Agenda') });
    await composer.fill('Good morning');
    await getButton(page, 'Attach').click();
    await chooseMenuItem(page, 'Send later');
    await getButton(page, /^In 1 hour/).click();
    await getButton(page, 'Show scheduled messages').click();
    await getButton(page.getByTestId('scheduled-message'), 'Edit').click();
    await getTextbox(page, 'Message').fill('Good morning, all');
    await getButton(page, 'Save').click();
    await expect(getTextbox(page, 'Message')).toBeHidden();
    await restartApp(page, `/w/${workspaceId}/scheduled`);
    await getButton(page.getByTestId('scheduled-message'), 'Send now').click();
    await expect(getVisibleText(page, 'It will be sent within a minute.')).toBeVisible();
    await sendDueMessages(backend.dependencies);
    expect((await backend.listMessages(launch)).at(-1)).toMatchObject({
      text: 'Good morning, all',
      attachments: [{ name: 'agenda.txt' }],
    });
    await expect(getVisibleText(page, 'Nothing scheduled')).toBeVisible();

    await restartApp(page, getConversationUrl(launch));
    await chooseContextAction(page, '/usr/bin is full', 'Forward');
    await getTextbox(page, 'Add a comment (optional)').fill('Who can look?');
    await getButton(page, /^Send to .?#?general/).click();
    await expectLastText(backend, general, 'Who can look?');
    await getButton(page, /^(Back|Close)$/)
      .last()
      .click();

    await chooseContextAction(page, '/usr/bin is full', 'Reply in thread');
    await page.getByRole('checkbox', { name: /^Also send to/ }).click();
    await submitMessage(page, 'Cleaned up');
    await expect(getMessageRow(page, 'Also sent outside the thread')).toBeVisible();
    await getButton(page, /^(Back|Close)$/)
      .last()
      .click();
    await expect(getButton(page, /Replied to: .?\/usr\/bin is full/)).toBeVisible();

    await submitMessage(page, '/task Update the pricing page');
    await expect(getTextbox(page, 'Title')).toHaveValue('Update the pricing page');
  });
}
