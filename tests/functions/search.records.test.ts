import { range } from 'es-toolkit';
import { getDecisionsPath } from '@domain/decisions/decision';
import { getTasksPath } from '@domain/tasks/task';
import { getMembersPath } from '@domain/workspaces/workspace';
import { createTeam } from '@dev/seed/team';
import { updateRecordEntry } from '@functions/search/recordIndex';
import { getSearchEntriesPath } from '@functions/search/searchEntry';
import { updateSearchEntries } from '@functions/search/searchIndex';
import { FORMAT_1, loadMigratedFormat1 } from '../support/format1';
import { backend, listDocuments, readDocument } from '../support/functions';
import { writeCreation } from '../support/messageChanges';
import { listSearchPages } from '../support/searchRequests';

const { firestore } = backend.dependencies;
let team;
let privateKey;
beforeEach(async () => {
  team = await createTeam(backend);
  privateKey = await backend.createChannel(team.workspaceId, 'hiring', team.ana, [team.bo], { isPublic: false });
});

const listResults = async (caller, query, criteria = {}) =>
  (await listSearchPages(caller, { workspaceId: team.workspaceId, query, ...criteria })).flat();
const listTexts = async (...args) => (await listResults(...args)).map(({ text }) => text);

async function writeIndexedMessage(key, fields) {
  const change = await writeCreation(backend, key, { authorId: team.ana.userId, ...fields });
  await updateSearchEntries(backend.dependencies, change);
  return change;
}

async function createDecision({ workspaceId, conversationId }, statement) {
  const { after } = await writeIndexedMessage({ workspaceId, conversationId }, { text: 'Agreed' });
  const { decisionId } = await backend.callFunction(team.ana, 'createDecision', {
    workspaceId,
    source: { conversationId, messageId: after.id },
    fields: { statement, replacesId: null },
  });
  const decision = await readDocument(getDecisionsPath(workspaceId), decisionId);
  await updateRecordEntry(firestore, decision);
  return decision;
}

async function createTask({ workspaceId, conversationId }, taskId, fields) {
  await backend.callFunction(team.ana, 'createTask', {
    workspaceId,
    taskId,
    source: { conversationId },
    fields: { ownerId: team.ana.userId, dueAt: null, status: 'open', ...fields },
  });
  await updateRecordEntry(firestore, await readDocument(getTasksPath(workspaceId), taskId));
}

test('decisions come first, then tasks, meetings and messages, and only for their readers', async () => {
  await createDecision(privateKey, 'The stand-up moves to ten');
  await createTask(privateKey, 'agenda', { title: 'Write the agenda', description: 'For the standups' });
  const change = await writeIndexedMessage(privateKey, { text: '' });
  const card = { kind: 'call', call: { kind: 'video', durationSec: 60, participantIds: [], title: 'Stand-up' } };
  await firestore
    .doc(`workspaces/${team.workspaceId}/conversations/${privateKey.conversationId}/messages/${change.after.id}`)
    .update(card);
  await updateSearchEntries(backend.dependencies, {
    ...change,
    before: change.after,
    after: { ...change.after, ...card },
  });
  await writeIndexedMessage(privateKey, { text: 'No standup today' });

  const results = await listResults(team.bo, 'standup');
  expect(results.map(({ sourceType }) => sourceType)).toEqual(['decision', 'task', 'meeting', 'message']);
  expect(results[0]).toMatchObject({ creatorId: team.ana.userId });
  for (const resultType of [null, 'decision', 'task', 'meeting', 'message'])
    expect(await listResults(team.cy, 'standup', { resultType })).toEqual([]);
  await backend.callFunction(team.bo, 'leaveChannel', privateKey);
  expect(await listResults(team.bo, '')).toEqual([]);
});

test('a type lists all of its results, of which a search of all types shows the best three', async () => {
  await createDecision(team.general, 'We ship');
  for (const index of range(3)) await createDecision(team.general, `Relationship ${index}`);
  expect(await listTexts(team.bo, 'ship')).toEqual(['We ship', 'Relationship 2', 'Relationship 1']);
  expect(await listTexts(team.bo, 'ship', { resultType: 'decision' })).toHaveLength(4);
});

test('a task is found by its owner without its source, and by nobody else once it is private', async () => {
  const { ana, bo, cy, workspaceId } = team;
  await createTask(privateKey, 'offer', { title: 'Send the offer', ownerId: cy.userId });
  expect(await listResults(cy, 'offer')).toMatchObject([{ recordId: 'offer', conversationId: null }]);
  expect(await listResults(bo, 'offer')).toMatchObject([{ conversationId: privateKey.conversationId }]);
  await backend.callFunction(ana, 'updateTask', { workspaceId, taskId: 'offer', changes: { isPrivate: true } });
  expect(await listResults(bo, 'offer')).toEqual([]);
  expect(await listResults(ana, 'offer')).toHaveLength(1);
});

test('a removed decision is not returned, and a late trigger leaves no entry', async () => {
  const { workspaceId, ana } = team;
  const decision = await createDecision(team.general, 'Confidential');
  await backend.callFunction(ana, 'deleteDecision', { workspaceId, decisionId: decision.id });
  expect(await listResults(ana, 'confidential')).toEqual([]);
  await updateRecordEntry(firestore, decision);
  expect(await listDocuments(getSearchEntriesPath(workspaceId, 'decision'))).toEqual([]);
});

test('a guest finds only what is in their channels, public or not', async () => {
  const { workspaceId, ana, bo } = team;
  const joinedKey = await backend.createChannel(workspaceId, 'joined', ana, [bo]);
  const otherKey = await backend.createChannel(workspaceId, 'other', ana, []);
  await firestore.collection(getMembersPath(workspaceId)).doc(bo.userId).update({ role: 'guest' });
  for (const [name, key] of Object.entries({ joined: joinedKey, other: otherKey })) {
    await createDecision(key, `Budget ${name}`);
    await createTask(key, name, { title: `Budget ${name}` });
    await writeIndexedMessage(key, { text: `Budget ${name}` });
  }
  expect(await listTexts(bo, 'budget')).toEqual(range(3).map(() => 'Budget joined'));
});

test('the migration rebuilds the index, and indexes each task for its own people', async () => {
  const fixture = await loadMigratedFormat1();
  const { workspaceId, accounts } = FORMAT_1;
  const listSearchResults = async (account, query, resultType) =>
    (await fixture.backend.callFunction(account, 'searchMessages', { workspaceId, query, resultType })).results;
  const entries = (await fixture.firestore.collection(getSearchEntriesPath(workspaceId)).get()).docs;
  expect(entries.filter((entry) => entry.get('sourceType') !== 'message' || entry.get('terms.a'))).toEqual([]);
  expect(await listSearchResults(accounts.bo, 'aunc', 'message')).not.toEqual([]);
  const tasks = (await fixture.firestore.collection(getTasksPath(workspaceId)).get()).docs;
  const ownIds = tasks.filter((task) => task.get('readerIds').includes(accounts.bo.userId)).map(({ id }) => id);
  expect(ownIds).not.toEqual([]);
  expect((await listSearchResults(accounts.bo, '', 'task')).map(({ recordId }) => recordId).sort()).toEqual(ownIds);
});
