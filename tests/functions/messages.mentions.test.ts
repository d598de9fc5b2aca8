import { range } from 'es-toolkit';
import { runTrigger } from '@functions/common/trigger';
import { jobDefinitions } from '@functions/jobDefinitions';
import { runJob } from '@functions/jobs/runJob';
import { replaceMessageEntries } from '@functions/search/searchIndex';
import { triggers } from '@functions/triggers';
import { dumpDocuments } from '../support/databaseScan';
import { FORMAT_1, loadFormat1, loadMigratedFormat1, migrateDatabase } from '../support/format1';

const { accounts, conversations, workspaceId } = FORMAT_1;
const workspacePath = `workspaces/${workspaceId}`;
const { conversationId } = conversations.cases;
const getToken = (...names) => `<@${names.map((name) => accounts[name].userId).join(',')}>`;

test.each([
  ['mention', `Thanks ${getToken('bo')} and ${getToken('cy')}!`],
  ['forwarded', `Thanks ${getToken('bo')} and ${getToken('cy')}!`],
  ['mention-in-code', `Type \`@Bo Kim\` to reach **${getToken('ana')}**, not ana@northwind.test`],
  ['mention-same-name', `${getToken('sam2')} please review`],
  ['mention-ambiguous', `Either ${getToken('sam1', 'sam2')} will do`],
  // Format 1 kept no former names, so the end of these two is unknown.
  ['mention-renamed', 'Ask @Rita Old about it'],
  ['mention-deleted-account', 'Goodbye @Zed Leaver'],
])('the migration converts the mentions of message %s', async (messageId, expectedText) => {
  const { firestore } = await loadMigratedFormat1();
  const snapshot = await firestore.doc(`${workspacePath}/conversations/${conversationId}/messages/${messageId}`).get();
  expect(snapshot.get('text')).toBe(expectedText);
});

test('the migration converts the previews of a summary and a thread', async () => {
  const { firestore } = await loadMigratedFormat1();
  const readField = async (path, fieldPath) => (await firestore.doc(`${workspacePath}/${path}`).get()).get(fieldPath);
  expect(await readField(`conversationSummaries/${conversationId}`, 'lastMessage.text')).toBe(
    `Over to you, ${getToken('bo')}`,
  );
  expect(await readField(`threads/${conversationId}:parent`, 'lastReply.text')).toBe(`A reply for ${getToken('dee')}`);
});

test('no stored mention keeps a name after a rename or a deletion, and search finds the current one', async () => {
  const { backend, firestore, projectId } = await loadFormat1();
  const { dependencies } = backend;
  const { userId } = accounts.bo;
  const reportReference = firestore.doc(`${workspacePath}/reports/mention`);
  await reportReference.set({ messageCopy: { text: 'Go away, @Bo Kim', fileNames: [] }, createdAt: new Date() });
  await migrateDatabase(backend);
  expect((await reportReference.get()).get('messageCopy.text')).toBe(`Go away, ${getToken('bo')}`);
  // More than one page of the reindex job.
  const seeds = range(50).map((index) => ({ id: `m${index}`, authorId: userId, text: `Ping ${getToken('bo')}` }));
  await backend.insertMessages(conversations.cases, seeds);
  await Promise.all(
    seeds.map(({ id }) => replaceMessageEntries(dependencies, { ...conversations.cases, messageId: id })),
  );

  const updateMember = async (changes) => {
    const reference = firestore.doc(`${workspacePath}/members/${userId}`);
    const before = await reference.get();
    await reference.update(changes);
    const change = { params: { workspaceId, userId }, before, after: await reference.get() };
    await runTrigger(dependencies, triggers.processMemberUpdate, change, FORMAT_1.writtenAt);
    await runJob(dependencies, jobDefinitions, `mentionReindex-${workspaceId}-${userId}`);
  };
  const listMatchingPaths = async (pattern) =>
    Object.entries(await dumpDocuments(projectId))
      .filter(([, fields]) => pattern.test(JSON.stringify(fields)))
      .map(([path]) => path);

  await updateMember({ displayName: 'Robin Vale' });
  // Message mention-in-code has the name as code, which is no mention.
  expect(await listMatchingPaths(/(?<!Type `?)@Bo Kim/)).toEqual([]);
  const request = { workspaceId, query: 'over robin vale', filters: {}, cursor: null };
  const { results } = await backend.callFunction(accounts.bo, 'searchMessages', request);
  expect(results.map(({ text }) => text)).toEqual(['Over to you, @Robin Vale']);

  await updateMember({ displayName: '', status: 'deleted' });
  expect(await listMatchingPaths(/Robin/)).toEqual([]);
}, 120_000);
