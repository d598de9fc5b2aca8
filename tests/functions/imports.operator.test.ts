import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { delay } from 'es-toolkit';
import { getConversationsPath } from '@domain/conversations/conversation';
import { getImportsPath } from '@domain/imports/slackImport';
import { createZip, finishImportJob, FULL_SELECTION, uploadArchive } from '@dev/seed/slackArchive';
import { createTeam } from '@dev/seed/team';
import { jobDefinitions } from '@functions/jobDefinitions';
import { runJob } from '@functions/jobs/runJob';
import { backend, listDocuments } from '../support/functions';
import { runOperator } from '../support/operator';
import { listSearchPages } from '../support/searchRequests';
import { createSlackEntries } from '../support/slackExport';

jest.setTimeout(180_000);

const POLL_INTERVAL_MS = 300;
const directory = mkdtempSync(path.join(tmpdir(), 'halyard-import-'));
const archivePath = path.join(directory, 'export.zip');

let team, workspaceId, zip;

beforeEach(async () => {
  team = await createTeam(backend);
  ({ workspaceId } = team);
  zip = await createZip(createSlackEntries({ anaEmail: team.ana.email, boEmail: team.bo.email }));
  writeFileSync(archivePath, zip);
});
afterAll(() => rmSync(directory, { recursive: true }));

const runCommand = (parameters) => runOperator(`import-slack ${parameters} --workspace ${workspaceId}`);
const createFailure = (text) => ({ exitCode: 1, output: expect.stringContaining(text) });

/** Stands in for the job trigger while the command runs. */
async function runWithJobs(parameters) {
  const command = runCommand(parameters);
  while (!(await Promise.race([command, delay(POLL_INTERVAL_MS)]))) {
    for (const { id } of await listDocuments(getImportsPath(workspaceId)))
      await runJob(backend.dependencies, jobDefinitions, `import-${workspaceId}-${id}`);
  }
  return command;
}

test('--match gives authorship, --grant also private conversations, and --retry the files that did not fit', async () => {
  const { cy, dee } = team;
  const usage = backend.dependencies.firestore.doc(`workspaces/${workspaceId}/usage/current`);
  await usage.update({ storageUsedBytes: 1e15 });
  const { output } = await runWithJobs(
    `${archivePath} --exclude #old-launch --match ukim=${cy.email} --grant ZED@a.test=${dee.email}`,
  );
  expect(output).toMatch(/channelExcluded: #old-launch[^]*completed: added 12 messages and 0 files/);
  expect(await backend.listMessages(team.general)).toMatchObject([{ authorId: cy.userId }]);
  const listAuthorIds = async (account, query) =>
    (await listSearchPages(account, { workspaceId, query })).flat().map(({ authorId }) => authorId);
  for (const query of ['confidential', 'between'])
    expect([await listAuthorIds(dee, query), await listAuthorIds(cy, query)]).toEqual([[dee.userId], []]);

  await usage.update({ storageUsedBytes: 0 });
  const [retryParameters] = /--retry \S+/.exec(output);
  const [retry, rematch] = await Promise.all([
    runWithJobs(retryParameters),
    runCommand(`${archivePath} --match UKIM=${dee.email}`),
  ]);
  expect(retry).toEqual({ exitCode: 0, output: expect.stringContaining('completed: added 12 messages and 2 files') });
  expect(rematch).toEqual(createFailure('matched to another member'));
});

test('--cancel stops a running import, and an id that cannot be used is explained', async () => {
  const key = await uploadArchive(backend, team.ana, workspaceId, zip);
  await backend.callFunction(team.ana, 'startImport', { ...key, selection: FULL_SELECTION });
  expect(
    await Promise.all([`--cancel ${key.importId}`, `--retry ${key.importId}`, '--cancel a/b'].map(runCommand)),
  ).toEqual([
    { exitCode: 0, output: expect.stringContaining('stopped') },
    createFailure('no file to retry'),
    createFailure('no import with the id "a/b"'),
  ]);
  expect((await finishImportJob(backend, key)).status).toBe('cancelled');
  expect(await listDocuments(getConversationsPath(workspaceId))).toMatchObject([{ id: 'general' }]);
});
