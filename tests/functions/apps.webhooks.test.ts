import { IncomingWebhook } from '@slack/webhook';
import { range } from 'es-toolkit';
import { getAuditEntriesPath } from '@domain/audit/auditEntry';
import { getSummariesPath } from '@domain/conversations/conversation';
import { getLinkImagesPath } from '@domain/messages/linkPreview';
import { getNotificationsPath } from '@domain/notifications/notification';
import { getMembersPath } from '@domain/workspaces/workspace';
import { ARTICLE_PATH } from '@dev/links/linkSite';
import { installApp } from '@dev/seed/seedApps';
import { createTeam } from '@dev/seed/team';
import { getStackAddress } from '@dev/stack/stackEnvironment';
import { getServiceUrl } from '@dev/stackAddresses';
import { MAX_POSTS_PER_MINUTE } from '@functions/apps/appMessages';
import { MAX_BODY_BYTES } from '@functions/apps/appRequest';
import { getAppsPath } from '@functions/apps/appStore';
import { handleMessageWrite } from '@functions/derivedData/messageTrigger';
import { handleMemberStatusChange } from '@functions/workspaces/memberStatusTrigger';
import { backend, createClient, getErrorName, postBody } from '../support/apps';
import { createPasswordReauthentication } from '../support/authEmulator';
import { advanceClock, getOutcome, listDocuments, readDocument } from '../support/functions';
import { runDueJobs } from '../support/jobs';
import { writeDeletion } from '../support/messageChanges';

let team, channel, app;
let channelCount = 0;

beforeAll(async () => {
  team = await createTeam(backend);
});
beforeEach(async () => {
  channel = await backend.createChannel(team.workspaceId, `alerts-${++channelCount}`, team.ana, [team.bo]);
  app = await installApp(backend, team.ana, 'Monitor', channel);
});

const callAsAdmin = (name, fields = {}) => backend.callFunction(team.ana, name, { ...app.key, ...channel, ...fields });

test('a message from @slack/webhook becomes a card, a preview, a search result and a mention', async () => {
  const result = await new IncomingWebhook(app.webhookUrl).send({
    username: 'Ana Lee',
    text: '',
    attachments: [
      { color: 'danger', title: 'Diskspace low', text: `<@${team.bo.userId}> <@nobody> <b>`, footer: null },
    ],
  });
  expect(result.text).toBe('ok');
  const [message] = await backend.listMessages(channel);
  expect(message).toMatchObject({
    kind: 'app',
    origin: 'app',
    authorId: app.key.appId,
    senderName: 'Ana Lee',
    text: `**Diskspace low**\n<@${team.bo.userId}> @nobody <b>`,
    cards: [{ lineIndex: 0, color: '#a30200' }],
    mentions: [team.bo.userId],
  });

  await handleMessageWrite(backend.dependencies, channel, null, message);
  const summary = await readDocument(getSummariesPath(team.workspaceId), channel.conversationId);
  expect(summary).toMatchObject({
    memberCount: 2,
    memberIds: [app.key.appId],
    lastMessage: { text: expect.stringContaining('Diskspace low') },
  });
  expect(await listDocuments(getNotificationsPath(team.workspaceId, team.bo.userId))).toMatchObject([
    { type: 'mention', targetId: message.id },
  ]);
  const searchResponse = await backend.callFunction(team.bo, 'searchMessages', { ...channel, query: 'diskspace' });
  expect(JSON.stringify(searchResponse)).toContain(message.id);
  expect((await callAsAdmin('getAppDetails')).lastUsedAt).toEqual(expect.any(Number));
});

test('a form, unlabelled JSON, an unknown block and a long text all arrive', async () => {
  const formType = { 'content-type': 'application/x-www-form-urlencoded' };
  const longText = range(3000).join(' ');
  expect([
    await postBody(app.webhookUrl, new URLSearchParams({ payload: '{"text":"a + b & c"}' })),
    await postBody(app.webhookUrl, '\ufeff{"text":"100% + x=y"}', formType),
    await postBody(app.webhookUrl, { text: 'Fallback', blocks: [{ type: 'hologram' }] }),
    await postBody(app.webhookUrl, { text: longText }),
  ]).toEqual(Array(4).fill('200 ok'));
  const texts = (await backend.listMessages(channel)).map(({ text }) => text);
  expect(texts.slice(0, 3)).toEqual(['a + b & c', '100% + x=y', 'Fallback']);
  expect(texts.slice(3).join(' ')).toBe(longText);
});

test('a refused request gets Slack’s error, posts nothing and is listed for the admins', async () => {
  const cases = [
    ['', '400 invalid_payload'],
    ['{"text":', '400 invalid_payload'],
    ['[]', '400 invalid_payload'],
    ['text=hello', '400 invalid_payload'],
    [{ text: ' ' }, '400 no_text'],
    [{ blocks: [{ type: 'hologram' }] }, '400 no_text'],
    [{ text: 'a', blocks: {} }, '400 invalid_blocks_format'],
    [{ text: 'a', blocks: Array(51).fill({ type: 'divider' }) }, '400 invalid_blocks'],
    [{ attachments: Array(101).fill({ text: 'a' }) }, '400 too_many_attachments'],
    [{ text: 'a'.repeat(40_001) }, '400 msg_too_long'],
    [{ attachments: Array(5).fill({ text: 'a'.repeat(9000) }) }, '400 msg_too_long'],
    [{ text: 'a'.repeat(MAX_BODY_BYTES) }, '413 request_too_large'],
    [{ text: 'a', thread_ts: '1.000001' }, '400 thread_not_found'],
  ];
  for (const [body, expectedResponse] of cases) expect(await postBody(app.webhookUrl, body)).toBe(expectedResponse);
  await callAsAdmin('setChannelArchived', { isArchived: true });
  expect(await postBody(app.webhookUrl, { text: 'a' })).toBe('410 channel_is_archived');
  expect(await backend.listMessages(channel)).toEqual([]);
  const { recentFailures, lastUsedAt } = await callAsAdmin('getAppDetails');
  expect(recentFailures[0]).toMatchObject({ source: 'webhook', errorName: 'is_archived' });
  expect(lastUsedAt).toBeNull();
});

test('too frequent posts get 429 with Retry-After, until that time has passed', async () => {
  await Promise.all(range(MAX_POSTS_PER_MINUTE).map(() => postBody(app.webhookUrl, { text: '' })));
  const response = await fetch(app.webhookUrl, { method: 'POST', body: '{"text":"Refused"}' });
  expect([response.status, await response.text()]).toEqual([429, 'rate_limited']);
  advanceClock(Number(response.headers.get('Retry-After')) * 1000);
  expect(await postBody(app.webhookUrl, { text: 'Accepted' })).toBe('200 ok');
  expect(await backend.listMessages(channel)).toMatchObject([{ text: 'Accepted' }]);
});

test('a URL opens one channel, and ends with a rotation, a revocation, a removal or a deletion', async () => {
  const postTo = (url) => postBody(url, { text: 'Hello' });
  const rotateUrl = async () => (await callAsAdmin('rotateWebhookUrl')).secret;
  await callAsAdmin('addAppToChannel', team.general);
  expect(await postTo(app.webhookUrl.replace(channel.conversationId, 'general'))).toBe('403 invalid_token');
  const secondUrl = await rotateUrl();
  expect([await postTo(app.webhookUrl), await postTo(secondUrl)]).toEqual(['403 invalid_token', '200 ok']);
  await callAsAdmin('revokeWebhookUrl');
  expect(await postTo(secondUrl)).toBe('403 invalid_token');

  const thirdUrl = await rotateUrl();
  await callAsAdmin('removeAppFromChannel');
  expect(await postTo(thirdUrl)).toBe('404 channel_not_found');
  await callAsAdmin('addAppToChannel');
  expect(await postTo(thirdUrl)).toBe('403 invalid_token');

  const fourthUrl = await rotateUrl();
  const storedText = JSON.stringify(await listDocuments(getAppsPath(team.workspaceId)));
  for (const secret of [fourthUrl.slice(-32), app.token.slice(-32), app.signingSecret])
    expect(storedText).not.toContain(secret);
  await callAsAdmin('deleteApp');
  await handleMemberStatusChange(backend.dependencies, { ...app.key, userId: app.key.appId });
  expect(await postTo(fourthUrl)).toBe('404 no_service');
  expect(await getErrorName(createClient(app.token).auth.test())).toBe('invalid_auth');
  expect(await backend.listMessages(channel)).toHaveLength(1);
  expect(await listDocuments(getAuditEntriesPath(team.workspaceId))).toContainEqual(
    expect.objectContaining({ action: 'appDeleted', actorId: team.ana.userId, subject: 'Monitor' }),
  );
});

test('the server copies an image, and deletes the copy with the message', async () => {
  const siteUrl = getServiceUrl(getStackAddress(), 'linkSite');
  await postBody(app.webhookUrl, {
    blocks: [{ type: 'image', image_url: `${siteUrl}${ARTICLE_PATH}cover.png`, alt_text: 'Latency' }],
    attachments: [{ image_url: `${siteUrl}/missing.png` }],
  });
  const [postedMessage] = await backend.listMessages(channel);
  await handleMessageWrite(backend.dependencies, channel, null, postedMessage);
  const [copy, ...otherCopies] = await listDocuments(getLinkImagesPath(channel, postedMessage.id));
  expect([copy.dataUrl.slice(0, 15), otherCopies]).toEqual(['data:image/webp', []]);
  expect((await backend.readMessage(channel, postedMessage.id)).images).toMatchObject([
    { altText: 'Latency', lineIndex: 0, imageId: copy.id },
    { lineIndex: 2, imageId: null },
  ]);
  const { before, after } = await writeDeletion(backend, { ...channel, after: postedMessage });
  await handleMessageWrite(backend.dependencies, channel, before, after);
  expect(after.images).toBeUndefined();
  expect(await listDocuments(getLinkImagesPath(channel, postedMessage.id))).toEqual([]);
});

test('an app is not treated as a person, and reveals no private channel to an admin', async () => {
  const { workspaceId, ana, bo } = team;
  const userId = app.key.appId;
  expect([
    await getOutcome(callAsAdmin('setMemberRole', { userId, role: 'admin' })),
    await getOutcome(callAsAdmin('removeWorkspaceMember', { userId })),
    await getOutcome(backend.callFunction(bo, 'addChannelMembers', { ...team.general, userIds: [userId] })),
  ]).toEqual(['member-not-found', 'member-not-found', 'admin-required']);

  const secret = await backend.createChannel(workspaceId, 'secret', ana, [bo], { isPublic: false });
  await callAsAdmin('addAppToChannel', secret);
  await backend.callFunction(ana, 'leaveChannel', secret);
  expect((await callAsAdmin('getAppDetails')).channels).toContainEqual(
    expect.objectContaining({ id: secret.conversationId, name: null }),
  );
  expect(await getOutcome(callAsAdmin('rotateWebhookUrl', secret))).toBe('not-found');
  await backend.callFunction(bo, 'leaveChannel', secret);
  expect(await backend.callFunction(bo, 'listRestorableChannels', { workspaceId })).toHaveLength(1);
});

test('an app is renamed, pictured and tested, and goes with its workspace', async () => {
  const { ana, general, workspaceId } = await createTeam(backend);
  const { key, webhookUrl } = await installApp(backend, ana, 'Monitor', general);
  await backend.callFunction(ana, 'renameApp', { ...key, name: ' Pager ' });
  await backend.callFunction(ana, 'setAppPicture', { ...key, jpegBase64: '/9j/AAAA' });
  await backend.callFunction(ana, 'sendAppTestMessage', { ...key, ...general });
  expect(await backend.callFunction(ana, 'listApps', key)).toMatchObject([{ name: 'Pager' }]);
  expect(await backend.listMessages(general)).toMatchObject([{ authorId: key.appId, mentions: [ana.userId] }]);
  const { avatarUrl } = await readDocument(getMembersPath(workspaceId), key.appId);
  const { objectStore } = backend.dependencies;
  expect(await objectStore.getObjectSize(avatarUrl)).toBe(6);

  const reauthentication = await createPasswordReauthentication(ana);
  await backend.callFunction(ana, 'deleteWorkspace', { workspaceId, reauthentication });
  await runDueJobs(backend.dependencies);
  expect(await postBody(webhookUrl, { text: 'Hello' })).toBe('404 no_service');
  expect(await objectStore.getObjectSize(avatarUrl)).toBeNull();
  expect(await listDocuments(getAppsPath(workspaceId))).toEqual([]);
});
