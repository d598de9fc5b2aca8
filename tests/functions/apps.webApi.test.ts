import { range } from 'es-toolkit';
import { USERS_PATH } from '@domain/auth/user';
import { installApp } from '@dev/seed/seedApps';
import { createTeam } from '@dev/seed/team';
import { backend, createClient, getClientOptions, getErrorName, postBody } from '../support/apps';
import { advanceClock, getOutcome } from '../support/functions';

let team, key, channel, app, client;

beforeAll(async () => {
  team = await createTeam(backend);
  key = await backend.createChannel(team.workspaceId, 'builds', team.ana, [team.bo]);
  channel = key.conversationId;
  app = await installApp(backend, team.ana, 'Builder', key);
  client = createClient(app.token);
});

async function collectPages(methodName, args, fieldName) {
  const pages = [];
  for await (const page of client.paginate(methodName, args)) pages.push(page[fieldName]);
  return pages;
}

test('a bot posts, replies, reacts, updates and deletes by ts', async () => {
  expect(await client.auth.test()).toMatchObject({ team: 'Northwind', user: 'Builder', user_id: app.key.appId });
  const attachments = [{ color: 'good', text: '12 tests' }];
  const { ts, message } = await client.chat.postMessage({ channel: '#builds', text: '*Build* started', attachments });
  expect(ts).toMatch(/^\d{10}\.\d{6}$/);
  expect(message).toMatchObject({
    text: '*Build* started',
    bot_id: app.key.appId,
    attachments: [{ text: '12 tests' }],
  });
  const reply = await client.chat.postMessage({ channel, thread_ts: ts, text: 'Step 1' });
  await client.chat.postMessage({ channel, thread_ts: reply.ts, text: 'Step 2' });
  await client.reactions.add({ channel, timestamp: ts, name: '+1' });
  expect(await getErrorName(client.reactions.add({ channel, timestamp: ts, name: '+1' }))).toBe('already_reacted');
  expect(await getErrorName(client.reactions.add({ channel, timestamp: ts, name: 'nope' }))).toBe('invalid_name');
  expect((await client.chat.update({ channel, ts, text: 'Build passed' })).ts).toBe(ts);

  expect((await client.conversations.replies({ channel, ts })).messages).toMatchObject([
    { ts, text: 'Build passed', attachments: [{ color: '#2eb886', text: '12 tests' }], reactions: [{ name: '+1' }] },
    { ts: reply.ts, text: 'Step 1', thread_ts: ts },
    { text: 'Step 2', thread_ts: ts },
  ]);
  const [parent, firstReply] = await backend.listMessages(key);
  expect((await client.chat.getPermalink({ channel, message_ts: reply.ts })).permalink).toBe(
    `https://chat.example.test/w/${team.workspaceId}/c/${channel}/thread/${parent.id}?messageId=${firstReply.id}`,
  );
  await client.chat.delete({ channel, ts: reply.ts });
  expect(await backend.readMessage(key, firstReply.id)).toMatchObject({ kind: 'deleted', text: '' });
  expect(await getErrorName(client.chat.delete({ channel, ts: reply.ts }))).toBe('message_not_found');
});

test('history pages newest first within its bounds, and a person’s message cannot be changed', async () => {
  const historyKey = await backend.createChannel(team.workspaceId, 'history', team.ana);
  await backend.callFunction(team.ana, 'addAppToChannel', { ...app.key, ...historyKey });
  const args = { channel: historyKey.conversationId };
  // Pairs of messages share a millisecond.
  const seeds = range(6).map((index) => ({
    id: `m${index}`,
    authorId: team.ana.userId,
    text: `Text ${index}`,
    createdAt: Date.UTC(2026, 0) + Math.floor(index / 2),
    ...(index === 2 && { text: '', deletedAt: 1 }),
  }));
  await backend.insertMessages(historyKey, seeds);
  const pages = await collectPages('conversations.history', { ...args, limit: 2 }, 'messages');
  expect(pages.map((page) => page.map(({ text }) => text.at(-1)).join(''))).toEqual(['54', '31', '0']);

  const timestamps = pages.flat().map(({ ts }) => ts);
  const listTimestamps = async (bounds) =>
    (await client.conversations.history({ ...args, ...bounds })).messages.map(({ ts }) => ts);
  const [ts] = timestamps;
  expect(await listTimestamps({ latest: ts, oldest: timestamps[4] })).toEqual(timestamps.slice(1, 4));
  expect(await listTimestamps({ latest: timestamps[1], inclusive: true, limit: 1 })).toEqual([timestamps[1]]);
  expect([
    await getErrorName(client.chat.update({ ...args, ts, text: 'Forged' })),
    await getErrorName(client.chat.delete({ ...args, ts })),
    await getErrorName(client.conversations.history({ ...args, cursor: 'wrong' })),
    await getErrorName(client.conversations.history({ ...args, oldest: 'today' })),
  ]).toEqual(['cant_update_message', 'cant_delete_message', 'invalid_cursor', 'invalid_ts_oldest']);
});

test('a bot finds people and writes to them', async () => {
  const { bo } = team;
  expect((await collectPages('users.list', { limit: 2 }, 'members')).map(({ length }) => length)).toEqual([2, 2, 1]);
  const { user } = await client.users.lookupByEmail({ email: ` ${bo.email.toUpperCase()}` });
  expect(user).toMatchObject({ id: bo.userId, real_name: bo.displayName, is_bot: false, profile: { email: bo.email } });
  expect((await client.users.info({ user: app.key.appId })).user.is_bot).toBe(true);
  const { channel: direct } = await client.conversations.open({ users: bo.userId });
  expect(direct).toMatchObject({ is_im: true, user: bo.userId });
  expect((await client.chat.postMessage({ channel: bo.userId, text: 'Your build failed' })).channel).toBe(direct.id);
  expect((await client.conversations.list({ types: 'im' })).channels).toMatchObject([{ id: direct.id }]);
  expect([
    await getErrorName(client.users.info({ user: '../general' })),
    await getErrorName(client.users.lookupByEmail({ email: 'nobody@example.test' })),
    await getErrorName(client.conversations.open({ users: 'nobody' })),
    await getErrorName(client.apiCall('views.open')),
  ]).toEqual(['user_not_found', 'users_not_found', 'user_not_found', 'unknown_method']);
});

test('a token opens only the conversations of its app, and nothing once it is replaced or revoked', async () => {
  const { workspaceId, ana } = team;
  const secret = await backend.createChannel(workspaceId, 'secret', ana, [], { isPublic: false });
  const otherAdmin = await backend.createAccount('Eli');
  const otherWorkspaceId = await backend.createWorkspace('Other', otherAdmin);
  const otherApp = await installApp(backend, otherAdmin, 'Other', { ...team.general, workspaceId: otherWorkspaceId });
  const listOutcomes = async (token, conversationId) => {
    const methodNames = ['conversations.info', 'conversations.history', 'chat.postMessage', 'reactions.add'];
    const args = { channel: conversationId, text: 'Hello' };
    const calls = methodNames.map((methodName) => getErrorName(createClient(token).apiCall(methodName, args)));
    return [...new Set(await Promise.all(calls))];
  };
  expect(await listOutcomes(app.token, 'general')).toEqual(['not_in_channel']);
  expect(await listOutcomes(app.token, secret.conversationId)).toEqual(['channel_not_found']);
  expect(await listOutcomes(app.token, '#secret')).toEqual(['channel_not_found']);
  expect(await listOutcomes(otherApp.token, channel)).toEqual(['channel_not_found']);
  expect(await listOutcomes(otherApp.token.replace(otherWorkspaceId, workspaceId), channel)).toEqual(['invalid_auth']);
  expect(await listOutcomes(undefined, channel)).toEqual(['not_authed']);
  const { channels } = await client.conversations.list({ types: 'public_channel,private_channel' });
  expect(channels.filter(({ name }) => ['general', 'secret', 'builds'].includes(name))).toMatchObject([
    { id: channel },
  ]);

  const { token } = await backend.callFunction(otherAdmin, 'rotateAppCredentials', otherApp.key);
  expect(await listOutcomes(otherApp.token, 'general')).toEqual(['invalid_auth']);
  const testUrl = `${getClientOptions().slackApiUrl}auth.test`;
  expect(await postBody(testUrl, new URLSearchParams({ token }))).toContain('"ok":true');
  await backend.callFunction(otherAdmin, 'revokeAppCredentials', otherApp.key);
  expect(await listOutcomes(token, 'general')).toEqual(['invalid_auth']);
});

test('a bot creates tasks, and lists the tasks and decisions of its own channels', async () => {
  const { workspaceId, ana, bo, general } = team;
  const { ts } = await client.chat.postMessage({ channel, text: 'Build 7 failed' });
  const args = { channel, user: bo.userId, title: 'Fix the build' };
  const { task } = await client.apiCall('tasks.create', { ...args, ts, due_date: '2030-01-31' });
  expect(task).toMatchObject({ ...args, status: 'open', due_date: '2030-01-31', permalink: expect.any(String) });
  await client.apiCall('tasks.create', { ...args, title: 'Update the runner' });
  expect([
    await getErrorName(client.apiCall('tasks.create', { ...args, due_date: '2030-02-30' })),
    await getErrorName(client.apiCall('tasks.create', { ...args, title: ' ' })),
    await getErrorName(client.apiCall('tasks.create', { ...args, user: 'nobody' })),
    await getErrorName(client.apiCall('tasks.create', { ...args, channel: 'general' })),
  ]).toEqual(['invalid_due_date', 'invalid_title', 'user_not_found', 'not_in_channel']);

  for (const sourceKey of [key, general]) {
    const { id: messageId } = await backend.insertMessage(sourceKey, { authorId: ana.userId, text: 'Freeze it' });
    const source = { conversationId: sourceKey.conversationId, messageId };
    const decisionFields = { statement: 'Deploys are frozen', replacesId: null };
    await backend.callFunction(ana, 'createDecision', { workspaceId, source, fields: decisionFields });
    const fields = { title: 'Hidden', ownerId: ana.userId, dueAt: null, status: 'open', isPrivate: sourceKey === key };
    await backend.callFunction(ana, 'createTask', { workspaceId, taskId: messageId, source, fields });
  }
  const tasks = (await collectPages('tasks.list', { limit: 1 }, 'tasks')).flat();
  expect(tasks.map(({ title }) => title)).toEqual(['Fix the build', 'Update the runner']);
  expect((await client.apiCall('decisions.list')).decisions).toMatchObject([
    { statement: 'Deploys are frozen', channel },
  ]);
});

test('an admin outside an app’s private channel cannot take over the app, and a new token reads no older DM', async () => {
  const { workspaceId, ana, bo, cy } = await createTeam(backend);
  await backend.callFunction(ana, 'setMemberRole', { workspaceId, userId: bo.userId, role: 'admin' });
  const secret = await backend.createChannel(workspaceId, 'secret', ana, [], { isPublic: false });
  const { key: appKey, token: firstToken } = await installApp(backend, ana, 'Payroll', secret);
  const firstClient = createClient(firstToken);
  const { channel: directId, ts } = await firstClient.chat.postMessage({ channel: cy.userId, text: 'Your payslip' });
  await firstClient.apiCall('tasks.create', { channel: directId, user: cy.userId, title: 'Sign the payslip' });
  const [url, name] = ['https://bot.example.test/', 'pay'];
  await backend.dependencies.firestore.doc(`workspaces/${workspaceId}/apps/${appKey.appId}`).update({ eventUrl: url });
  const callAsBo = (callableName, fields) => backend.callFunction(bo, callableName, { ...appKey, ...fields });
  expect([
    await getOutcome(callAsBo('rotateAppCredentials')),
    await getOutcome(callAsBo('setAppEvents', { eventUrl: url, eventTypes: ['message'] })),
    await getOutcome(callAsBo('setAppCommand', { name, description: '', url })),
  ]).toEqual(Array(3).fill('app-private-channel'));

  await callAsBo('removeAppFromChannel', secret);
  await callAsBo('revokeAppCredentials');
  advanceClock(60_000);
  const newClient = createClient((await callAsBo('rotateAppCredentials')).token);
  expect((await firstClient.auth.test().catch(({ data }) => data)).error).toBe('invalid_auth');
  expect((await newClient.conversations.history({ channel: directId })).messages).toEqual([]);
  expect((await newClient.apiCall('tasks.list')).tasks).toEqual([]);
  expect([
    await getErrorName(newClient.conversations.history({ channel: secret.conversationId })),
    await getErrorName(newClient.conversations.replies({ channel: directId, ts })),
    await getErrorName(newClient.chat.update({ channel: directId, ts, text: 'Changed' })),
  ]).toEqual(['channel_not_found', 'thread_not_found', 'message_not_found']);
});

test('an unverified address identifies no member to an app, and does not block its invitation', async () => {
  const { workspaceId, ana, bo, general } = await createTeam(backend);
  await backend.dependencies.firestore.collection(USERS_PATH).doc(bo.userId).update({ emailVerified: false });
  const { users } = createClient((await installApp(backend, ana, 'Payroll', general)).token);
  expect(await getErrorName(users.lookupByEmail({ email: bo.email }))).toBe('users_not_found');
  expect(JSON.stringify([await users.list(), await users.info({ user: bo.userId })])).not.toContain(bo.email);
  const invitations = {
    workspaceId,
    emails: [ana.email, bo.email],
    role: 'member',
    channelIds: [],
    accessEndsAt: null,
  };
  expect(await backend.callFunction(ana, 'createInvitations', invitations)).toEqual({
    invitedCount: 1,
    memberEmails: [ana.email],
  });
});
