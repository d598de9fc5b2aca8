import { range } from 'es-toolkit';
import { DAY_MS, HOUR_MS } from '@domain/common/durations';
import { getConversationsPath } from '@domain/conversations/conversation';
import { getImportKey, getImportsPath } from '@domain/imports/slackImport';
import { LocalBackend } from '@dev/seed/localBackend';
import { createZip, finishImportJob, FULL_SELECTION, importArchive, uploadArchive } from '@dev/seed/slackArchive';
import { createTeam } from '@dev/seed/team';
import { createOutboundFetch } from '@functions/common/outboundHttp';
import { deleteExpiredImports, getImportObjectKey } from '@functions/imports/importStore';
import { advanceClock, backend, clock, getOutcome, listDocuments } from '../support/functions';
import { resolveToLoopback, startLoopbackServer } from '../support/loopbackServer';
import { createSlackEntries, createSlackMessage, getTs } from '../support/slackExport';

const { firestore, objectStore } = backend.dependencies;

let team, workspaceId, entries;

beforeEach(async () => {
  team = await createTeam(backend);
  ({ workspaceId } = team);
  entries = createSlackEntries({ anaEmail: team.ana.email, boEmail: team.bo.email });
});

test('downloads files in ranges through the guarded client, and retries those that failed', async () => {
  const content = Buffer.alloc(9 * 2 ** 20, 'large');
  let isTokenValid = false;
  const site = await startLoopbackServer(({ headers }, response) => {
    if (!isTokenValid) return void response.writeHead(200, { 'Content-Type': 'text/html' }).end('Sign in');
    const [start, end] = headers.range.match(/\d+/g).map(Number);
    const part = content.subarray(start, end + 1);
    response
      .writeHead(206, { 'Content-Range': `bytes ${start}-${start + part.length - 1}/${content.length}` })
      .end(part);
  });
  const deniedSite = await startLoopbackServer((_request, response) => response.end('internal'));
  const fetchOutbound = createOutboundFetch({
    resolveHostname: resolveToLoopback,
    isAllowedDestination: ({ port }) => port === site.port,
  });
  const importer = new LocalBackend({ clock, fetchOutbound });
  const files = [
    { id: 'F7', name: 'large.bin', url_private: `http://files.test:${site.port}/large` },
    { id: 'F8', name: 'refused.txt', url_private: `http://files.test:${deniedSite.port}/` },
    { id: 'F9', name: 'too-much.bin', size: 1.9e9, url_private: `http://files.test:${site.port}/too-much` },
  ];
  await firestore.doc(`workspaces/${workspaceId}/usage/current`).update({ storageUsedBytes: 9e9 });
  const result = await importArchive(
    importer,
    team.ana,
    workspaceId,
    await createZip({ ...entries, 'general/2021-03-01.json': [createSlackMessage(0, 'UBO', '', { files })] }),
  );
  expect(result.skipCounts).toMatchObject({ fileDownloadFailed: 2, fileQuotaExceeded: 1 });

  isTokenValid = true;
  const key = getImportKey(result);
  await backend.callFunction(team.ana, 'retryImportFiles', key);
  expect((await finishImportJob(importer, key)).skipCounts).toMatchObject({
    fileDownloadFailed: 1,
    fileQuotaExceeded: 1,
  });
  const [message] = await backend.listMessages(team.general);
  expect(message).toMatchObject({
    attachments: [{ sizeBytes: content.length }],
    missingFiles: [{ name: 'refused.txt' }, { name: 'too-much.bin' }],
  });
  expect([deniedSite.requestedPaths, site.requestedPaths.includes('/too-much')]).toEqual([[], false]);

  advanceClock(15 * DAY_MS);
  // One call deletes a limited number of imports, and those of other tests have expired too.
  const importCount = (await firestore.collectionGroup('imports').count().get()).data().count;
  for (let index = 0; index < importCount && (await listDocuments(getImportsPath(workspaceId))).length > 0; index++)
    await deleteExpiredImports(backend.dependencies);
  expect([
    await listDocuments(getImportsPath(workspaceId)),
    await objectStore.getObjectSize(getImportObjectKey(key, 'archive')),
  ]).toEqual([[], null]);
});

test('resumes after a step that died midway, and stops when cancelled', async () => {
  const { ana, bo } = team;
  const replies = range(1, 450).map((index) =>
    createSlackMessage(index, 'UBO', `Reply ${index}`, { thread_ts: getTs(0) }),
  );
  const zip = await createZip({ ...entries, 'general/2021-03-02.json': replies });
  const key = await uploadArchive(backend, ana, workspaceId, zip);
  await backend.callFunction(ana, 'setMemberRole', { workspaceId, userId: bo.userId, role: 'admin' });
  expect(await getOutcome(backend.callFunction(bo, 'getImportPreview', key))).toBe('not-found');
  expect((await backend.callFunction(ana, 'getImportPreview', key)).people.map(({ userId }) => userId)).toEqual([
    ana.userId,
    bo.userId,
    null,
    null,
    null,
  ]);
  await backend.callFunction(ana, 'startImport', { ...key, selection: FULL_SELECTION });

  const runTransaction = firestore.runTransaction.bind(firestore);
  const spy = jest.spyOn(firestore, 'runTransaction').mockImplementation(async (...parameters) => {
    if ((await backend.listMessages(team.general)).length === 0) return runTransaction(...parameters);
    throw new Error('killed');
  });
  await expect(finishImportJob(backend, key)).rejects.toThrow('killed');
  spy.mockRestore();
  expect(await backend.listMessages(team.general)).toHaveLength(100);
  advanceClock(HOUR_MS);
  expect((await finishImportJob(backend, key)).status).toBe('completed');
  const messages = await backend.listMessages(team.general);
  expect([messages.length, messages[0].replyCount]).toEqual([450, 449]);

  const secondKey = await uploadArchive(
    backend,
    ana,
    workspaceId,
    await createZip({ 'channels.json': [{ id: 'C9', name: 'never' }] }),
  );
  await backend.callFunction(ana, 'startImport', { ...secondKey, selection: FULL_SELECTION });
  await backend.callFunction(ana, 'cancelImport', secondKey);
  expect([
    (await finishImportJob(backend, secondKey)).status,
    (await listDocuments(getConversationsPath(workspaceId))).find(({ name }) => name === 'never'),
  ]).toEqual(['cancelled', undefined]);
});
