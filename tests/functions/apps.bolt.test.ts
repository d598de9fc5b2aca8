import { once, EventEmitter } from 'node:events';
import { createServer } from 'node:http';
import { App, LogLevel } from '@slack/bolt';
import { getCommandRunsPath } from '@domain/apps/app';
import { MINUTE_MS } from '@domain/common/durations';
import { installApp } from '@dev/seed/seedApps';
import { createTeam } from '@dev/seed/team';
import { getStackAddress } from '@dev/stack/stackEnvironment';
import { getServiceUrl } from '@dev/stackAddresses';
import { appEventJob, enqueueAppEvents } from '@functions/apps/appEvents';
import { JOBS_PATH } from '@functions/jobs/jobStore';
import { runJob } from '@functions/jobs/runJob';
import { backend, getClientOptions, postBody } from '../support/apps';
import { advanceClock, getOutcome, listDocuments, readDocument } from '../support/functions';

const { host, ports } = getStackAddress();
const url = `${getServiceUrl(getStackAddress(), 'localApp')}/slack/events`;

let team, app, stopServer;

beforeEach(async () => {
  team = await createTeam(backend);
  app = await installApp(backend, team.ana, 'Deploy bot', team.general);
});
afterEach(() => stopServer());

const callAsAdmin = (name, fields) => backend.callFunction(team.ana, name, { ...app.key, ...fields });
const listTexts = async () => (await backend.listMessages(team.general)).map(({ text }) => text);

async function startBolt(signingSecret = app.signingSecret) {
  const bolt = new App({
    token: app.token,
    signingSecret,
    clientOptions: getClientOptions(),
    logLevel: LogLevel.ERROR,
  });
  await bolt.start({ host, port: ports.localApp });
  stopServer = () => bolt.stop();
  return bolt;
}

async function runEventJobs() {
  const jobs = (await listDocuments(JOBS_PATH)).filter(({ cursor }) => cursor.appId === app.key.appId);
  for (const { id } of jobs) await runJob(backend.dependencies, [appEventJob], id);
  return jobs.length;
}

async function deliverEvents(message, key = team.general) {
  await enqueueAppEvents(backend.dependencies, { ...key, before: null, after: message });
  return runEventJobs();
}

test('a Bolt app answers a mention once, and hears neither itself nor another channel', async () => {
  const bolt = await startBolt();
  const emitter = new EventEmitter();
  bolt.event('app_mention', async ({ event, say }) => {
    await say({ text: `On it, <@${event.user}>`, thread_ts: event.ts });
    emitter.emit('answer');
  });
  bolt.message('ship it', async ({ message }) => void emitter.emit('message', message));
  await callAsAdmin('setAppEvents', { eventUrl: url, eventTypes: ['app_mention', 'message'] });

  const seed = { authorId: team.bo.userId, text: `<@${app.key.appId}> ship it`, mentions: [app.key.appId] };
  const mention = await backend.insertMessage(team.general, seed);
  const [[event]] = await Promise.all([once(emitter, 'message'), once(emitter, 'answer'), deliverEvents(mention)]);
  expect(event).toMatchObject({ text: seed.text, user: team.bo.userId, channel: 'general', channel_type: 'channel' });
  const [, replyMessage] = await backend.listMessages(team.general);
  expect(replyMessage).toMatchObject({ parentId: mention.id, authorId: app.key.appId, mentions: [team.bo.userId] });

  const otherChannel = await backend.createChannel(team.workspaceId, 'other', team.ana, [team.bo]);
  expect([
    await deliverEvents(mention),
    await deliverEvents(replyMessage),
    await deliverEvents(await backend.insertMessage(otherChannel, seed), otherChannel),
  ]).toEqual([0, 0, 0]);
});

test('an address that does not hold the signing secret is refused', async () => {
  await startBolt('wrong');
  expect(await getOutcome(callAsAdmin('setAppEvents', { eventUrl: url, eventTypes: [] }))).toBe('app-url-unverified');
});

test('a failed event is sent again at once, after a minute and after five, and then dropped', async () => {
  await startBolt();
  await callAsAdmin('setAppEvents', { eventUrl: url, eventTypes: ['message'] });
  await stopServer();
  const retryNumbers = [];
  const server = createServer(({ headers }, response) => {
    retryNumbers.push(headers['x-slack-retry-num']);
    response.writeHead(500).end();
  });
  await once(server.listen(ports.localApp, host), 'listening');
  stopServer = () => once(server.close(), 'close');

  await deliverEvents(await backend.insertMessage(team.general, { authorId: team.bo.userId, text: 'Hello' }));
  await runEventJobs();
  expect(retryNumbers).toEqual([undefined, '1']);
  for (const delayMinutes of [1, 5]) {
    advanceClock(delayMinutes * MINUTE_MS);
    await runEventJobs();
  }
  expect([retryNumbers, await runEventJobs()]).toEqual([[undefined, '1', '2', '3'], 0]);
  expect((await callAsAdmin('getAppDetails')).recentFailures[0]).toMatchObject({ errorName: 'http_error' });
});

test('a Bolt app answers a command privately and in the channel, and its response_url is limited', async () => {
  const { workspaceId, bo, general } = team;
  const bolt = await startBolt();
  const emitter = new EventEmitter();
  bolt.command('/deploy', async ({ command, ack, respond }) => {
    if (command.text === 'status') return ack({ response_type: 'in_channel', text: 'All green' });
    await ack('Starting');
    await respond({ response_type: 'in_channel', text: `Deployed ${command.text}` });
    emitter.emit('response', command.response_url);
  });
  await callAsAdmin('setAppCommand', { name: ' /Deploy', description: 'Ships a service', url });
  expect(await backend.callFunction(bo, 'listAppCommands', general)).toEqual([
    { name: 'deploy', description: 'Ships a service', appName: 'Deploy bot' },
  ]);
  const runCommand = (text, key = general) =>
    backend.callFunction(bo, 'runAppCommand', { ...key, parentId: null, name: 'deploy', text });

  const [{ runId }, [responseUrl]] = await Promise.all([runCommand('a&b'), once(emitter, 'response')]);
  const listPrivateTexts = async () =>
    (await readDocument(getCommandRunsPath({ workspaceId, ...bo }), runId)).privateReplies.map(({ text }) => text);
  expect([await listPrivateTexts(), await listTexts()]).toEqual([['Starting'], ['Deployed a&b']]);
  for (const text of ['2', '3', '4', '5']) await postBody(responseUrl, { text, replace_original: text === '4' });
  expect(await listPrivateTexts()).toEqual(['4', '5']);
  expect(await postBody(`${responseUrl}x`, { text: '6' })).toBe('403 invalid_token');
  expect(await postBody(responseUrl, { text: '6' })).toBe('404 used_url');

  await runCommand('status');
  expect(await listTexts()).toEqual(['Deployed a&b', '/deploy status', 'All green']);
  const otherChannel = await backend.createChannel(workspaceId, 'other', team.ana, [bo]);
  expect(await getOutcome(runCommand('status', otherChannel))).toBe('app-command-unknown');
  await stopServer();
  stopServer = () => undefined;
  expect(await getOutcome(runCommand('status'))).toBe('app-command-failed');
  advanceClock(30 * MINUTE_MS);
  expect(await postBody(responseUrl, { text: '7' })).toBe('404 expired_url');
});
