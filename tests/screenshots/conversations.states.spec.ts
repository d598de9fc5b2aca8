import { insertBlock } from '../support/blocks';
import {
  getButton,
  getComposer,
  getConversationRow,
  getConversationUrl,
  getMessageRow,
  getVisibleText,
  restartApp,
  openHomeView,
} from '../support/browser';
import { CONNECTION_ERROR_PATTERN } from '../support/fixtures';
import { defineScreenshotTest } from '../support/screenshots';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Cholmondeley';
const LONG_CHANNEL_NAME = 'quarterlyinfrastructuremigrationplanningandretrospectivesfortheplatformteam';
const ARABIC_NAME = 'ليلى عبد الرحمن';
const ARABIC_TEXT = 'أولاً نراجع خطة الإطلاق مع الفريق، ثم نرسل النسخة 2.4 إلى العملاء يوم الجمعة!';

async function addMembers(backend, { workspaceId, ana }, names) {
  const { code } = await backend.callFunction(ana, 'createInvite', { workspaceId, lifetimeDays: 1 });
  const accounts = await Promise.all(names.map((name) => backend.createAccount(name)));
  for (const account of accounts) await backend.callFunction(account, 'joinWorkspace', { code });
  return accounts;
}

defineScreenshotTest(
  'long and right-to-left text in conversations',
  async ({ backend, team, openDevice, captureScreen }) => {
    const { workspaceId, ana } = team;
    const [layla, max] = await addMembers(backend, team, [ARABIC_NAME, LONG_NAME]);
    const arabicChannel = await backend.createChannel(workspaceId, 'الإطلاق', ana, [layla], { topic: 'خطة الربيع' });
    const longChannel = await backend.createChannel(workspaceId, LONG_CHANNEL_NAME, ana, [max], { topic: LONG_NAME });
    const postMessage = (key, { userId }, text, fields) =>
      backend.insertMessage(key, { authorId: userId, text, ...fields });
    const pinnedMessage = await postMessage(longChannel, max, LONG_CHANNEL_NAME.repeat(2), {
      pinnedById: max.userId,
      pinnedAt: Date.now(),
    });
    await postMessage(longChannel, max, LONG_CHANNEL_NAME, { parentId: pinnedMessage.id });
    await postMessage(longChannel, ana, `- \`${LONG_CHANNEL_NAME}\``, { quotedId: pinnedMessage.id });
    await postMessage(longChannel, ana, 'Agreed', { kind: 'forward', forwardedAuthorId: max.userId });
    const parent = await postMessage(arabicChannel, layla, `<@${ana.userId}> هل يعمل \`build()\` الآن؟`, {
      mentions: [ana.userId],
    });
    await postMessage(arabicChannel, layla, ARABIC_TEXT, { parentId: parent.id });
    await postMessage(arabicChannel, ana, `<@${layla.userId}> 3 tests still fail.`, {
      mentions: [layla.userId],
      quotedId: parent.id,
    });
    await postMessage(arabicChannel, layla, '> מה נשאר לעשות?\n1. לבדוק את המחירים\n2. לפרסם');
    await postMessage(arabicChannel, layla, ARABIC_TEXT);
    for (const { conversationId, id } of [pinnedMessage, parent])
      await backend.callFunction(ana, 'setThreadFollowed', {
        workspaceId,
        conversationId,
        parentId: id,
        isFollowed: true,
      });

    const page = await openDevice(ana);
    await getConversationRow(page, 'الإطلاق').getByLabel('3 unread').waitFor();
    await captureScreen(page, 'home-mixed-text');
    await openHomeView(page, 'Threads');
    await captureScreen(page, 'threads-mixed-text');
    await restartApp(page, getConversationUrl(arabicChannel));
    await getMessageRow(page, ARABIC_TEXT).waitFor();
    await getComposer(page).fill('شكراً، سأراجعها اليوم!');
    await captureScreen(page, 'conversation-right-to-left');
    await restartApp(page, `${getConversationUrl(longChannel)}/thread/${pinnedMessage.id}`);
    await getMessageRow(page, LONG_CHANNEL_NAME).last().waitFor();
    await getComposer(page).pressSequentially('@m');
    await captureScreen(page, 'thread-long-names');
    await getButton(page, 'Show in conversation').click();
    await getMessageRow(page, 'Agreed').waitFor();
    await captureScreen(page, 'conversation-long-names');
    await getButton(page, 'Conversation details').click();
    await getButton(page, /Pinned messages/).click();
    await getButton(page, 'Unpin').waitFor();
    await captureScreen(page, 'pinned-long-names');
  },
);

defineScreenshotTest(
  'empty and restricted conversations',
  async ({ backend, team, expectedErrors, openDevice, captureScreen }) => {
    const { workspaceId, ana, bo, cy, dee } = team;
    const openDirect = (...accounts) =>
      backend.callFunction(ana, 'openDirectConversation', {
        workspaceId,
        userIds: accounts.map(({ userId }) => userId),
      });
    const [group, formerMemberDirect] = [await openDirect(bo, cy), await openDirect(dee)];
    const unjoinedChannel = await backend.createChannel(workspaceId, 'design', ana, [cy]);
    await backend.callFunction(ana, 'leaveChannel', unjoinedChannel);
    await backend.insertMessage(formerMemberDirect, { authorId: dee.userId, text: 'Today is my last day. Thank you!' });
    await backend.callFunction(ana, 'removeWorkspaceMember', { workspaceId, userId: dee.userId });
    await insertBlock(backend, workspaceId, ana, bo);
    const { id: quotedId } = await backend.insertMessage(group, { authorId: bo.userId, text: 'Who broke the build?' });
    await backend.insertMessage(group, { authorId: cy.userId, text: 'It’s fixed now.', quotedId });
    await backend.insertMessage(group, { authorId: bo.userId, text: 'About time.' });

    const page = await openDevice(ana, getConversationUrl(group));
    await getButton(page, 'Blocked message Show').last().click();
    await captureScreen(page, 'conversation-blocked-messages');
    for (const [name, url, expectedText] of [
      ['conversation-former-member', getConversationUrl(formerMemberDirect), 'my last day'],
      ['conversation-not-joined', getConversationUrl(unjoinedChannel), 'Join channel'],
      ['thread-unavailable', `${getConversationUrl(group)}/thread/missing`, 'This thread isn’t available'],
      ['conversation-unavailable', getConversationUrl({ workspaceId, conversationId: 'missing' }), 'may be private'],
    ]) {
      await restartApp(page, url);
      await getVisibleText(page, expectedText).last().waitFor();
      await captureScreen(page, name);
    }

    await restartApp(page, '/');
    await openHomeView(page, 'Saved');
    await getVisibleText(page, 'Nothing saved yet').waitFor();
    await captureScreen(page, 'saved-empty');
    await page.evaluate(() => halyardTestControls.preloadComponents());
    expectedErrors.push(CONNECTION_ERROR_PATTERN);
    await page.context().setOffline(true);
    if (page.viewportSize().width < 900) await openHomeView(page, 'All');
    await captureScreen(page, 'home-offline');
    await getConversationRow(page, 'general').click();
    await captureScreen(page, 'conversation-uncached');
  },
);
