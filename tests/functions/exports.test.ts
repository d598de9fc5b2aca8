import { randomBytes } from 'node:crypto';
import { mapValues, pick, sortBy } from 'es-toolkit';
import { DAY_MS } from '@domain/common/durations';
import { getConversationKey, getConversationsPath } from '@domain/conversations/conversation';
import { getDecisionsPath } from '@domain/decisions/decision';
import { getExportsPath } from '@domain/exports/dataExport';
import { formatMentions } from '@domain/messages/mentions';
import { getNoteSectionsPath } from '@domain/notes/meetingNotes';
import { getMembersPath } from '@domain/workspaces/workspace';
import { createZip, importArchive } from '@dev/seed/slackArchive';
import { createTeam } from '@dev/seed/team';
import { deleteExpiredExports } from '@functions/exports/exportStore';
import { createZipSource, joinChunks, listZipEntries, readZipEntry } from '@functions/imports/zipReader';
import { jobDefinitions } from '@functions/jobDefinitions';
import { runJob } from '@functions/jobs/runJob';
import { advanceClock, backend, clock, fetchPasswordToken, getOutcome, listDocuments } from '../support/functions';
import { createSlackEntries } from '../support/slackExport';

const { firestore, objectStore } = backend.dependencies;
const LARGE_FILE = randomBytes(17 * 2 ** 20);

let team, workspaceId;

beforeAll(async () => {
  team = await createTeam(backend);
  ({ workspaceId } = team);
  const { ana, bo, general } = team;
  const entries = createSlackEntries({ anaEmail: ana.email, boEmail: bo.email });
  entries['café/2021-03-01.json'][3].files.push({ id: 'F5', name: '../large.bin' });
  await importArchive(backend, ana, workspaceId, await createZip({ ...entries, '__uploads/F5/large.bin': LARGE_FILE }));
  const createdAt = Date.UTC(2024, 0, 1);
  await backend.insertMessages(general, [
    { id: 'a', authorId: bo.userId, createdAt, text: '- **one**\n- `a < b`\n> 2*3' },
    {
      id: 'b',
      authorId: ana.userId,
      createdAt,
      text: `Same moment, <@${bo.userId}>`,
      mentions: [bo.userId],
      replyCount: 1,
    },
    { id: 'c', authorId: bo.userId, createdAt: createdAt + DAY_MS, parentId: 'b', text: 'Next day' },
  ]);
  for (const [owner, title] of [
    [ana, '=1+1'],
    [bo, 'Only for Bo'],
  ]) {
    const fields = { title, ownerId: owner.userId, dueAt: null, status: 'open' };
    await backend.callFunction(owner, 'createTask', { workspaceId, taskId: owner.userId, fields, source: null });
  }
  const leads = (await listDocuments(getConversationsPath(workspaceId))).find(({ name }) => name === 'leads');
  for (const [sourceConversationId, statement] of [
    ['general', 'Ship in May'],
    [leads.id, 'Only for Bo too'],
  ])
    await firestore
      .collection(getDecisionsPath(workspaceId))
      .add({ statement, sourceConversationId, authorId: bo.userId, decidedAt: new Date() });
  for (const { userId } of [ana, bo])
    await firestore
      .collection(getNoteSectionsPath({ ...general, callId: 'call1' }))
      .doc(userId)
      .set({ body: `Notes of ${userId}`, updatedAt: new Date() });
});

async function startExport(account, name, proofEmail = account.email) {
  const proof = { kind: 'password', passwordToken: await fetchPasswordToken(proofEmail) };
  await backend.callFunction(account, name, { workspaceId, reauthentication: { proof, secondStepCode: null } });
}

/** Each reading of the clock passes a step's deadline, so every entry is written by a step of its own. */
async function downloadExport(account, scope) {
  const dataExport = (await listDocuments(getExportsPath(workspaceId))).find(({ status }) => status === 'running');
  let offsetMs = 0;
  const dependencies = { ...backend.dependencies, clock: { getTime: () => clock.getTime() + (offsetMs += 21_000) } };
  const jobId = `export-${dataExport.objectKey.split('/').at(-1)}`;
  while ((await firestore.doc(`jobs/${jobId}`).get()).exists) await runJob(dependencies, jobDefinitions, jobId);
  const { url } = await backend.callFunction(account, 'signExportUrl', { workspaceId, scope });
  const zip = Buffer.from(await (await fetch(url)).arrayBuffer());
  const source = createZipSource(zip.length, async ({ offset, sizeBytes }) => zip.subarray(offset, offset + sizeBytes));
  const files = new Map();
  for (const entry of await listZipEntries(source))
    files.set(entry.path, await joinChunks(readZipEntry(source, entry)));
  const text = [...files]
    .flatMap(([path, content]) => (path.startsWith('__uploads') ? path : String(content)))
    .join('\n');
  return { zip, files, text, objectKey: dataExport.objectKey };
}

async function describeWorkspace(id, readerId) {
  const names = new Map((await listDocuments(getMembersPath(id))).map((member) => [member.id, member.displayName]));
  const getName = (userId) => names.get(userId);
  const conversations = (await listDocuments(getConversationsPath(id))).filter(
    ({ isPublic, memberIds }) => isPublic || memberIds.includes(readerId),
  );
  const descriptions = conversations.map(async (conversation) => ({
    ...pick(conversation, ['type', 'name', 'topic', 'isPublic']),
    isArchived: conversation.archivedAt !== null,
    members: conversation.memberIds.map(getName).sort(),
    messages: (await backend.listMessages(getConversationKey(conversation))).map((message) => ({
      ...pick(message, ['id', 'kind', 'parentId', 'createdAt', 'editedAt', 'replyCount', 'pinnedAt', 'cards']),
      author: getName(message.authorId),
      text: formatMentions(message.text, getName),
      reactions: mapValues(message.reactions, (userIds) => userIds.map(getName)),
      files: [...message.attachments, ...(message.missingFiles ?? [])].map(({ name, sizeBytes }) => [name, sizeBytes]),
    })),
  }));
  return sortBy(await Promise.all(descriptions), [({ name }) => name ?? '']);
}

test("a workspace's export holds what its admin can read, and imports as the same conversations", async () => {
  const { ana, bo, cy, dee } = team;
  expect(await getOutcome(startExport(ana, 'startWorkspaceExport', bo.email))).not.toBe('ok');
  await startExport(ana, 'startWorkspaceExport');
  const { zip, files, text, objectKey } = await downloadExport(ana, 'workspace');
  expect(text).not.toMatch(/confidential|Between us|leads|note\.txt|Only for Bo/);
  expect(String(files.get('tasks.csv'))).toContain(",'=1+1,open,");
  expect(JSON.parse(files.get('tasks.json'))).toMatchObject([{ title: '=1+1', owner: ana.displayName }]);
  expect(JSON.parse(files.get('decisions.json'))).toMatchObject([{ statement: 'Ship in May' }]);
  expect(JSON.parse(files.get('notes.json'))[0].sections).toHaveLength(2);
  const [first, second] = JSON.parse(files.get('general/2024-01-01.json'));
  expect([first.ts, second.ts, JSON.parse(files.get('general/2024-01-02.json'))[0].thread_ts]).toEqual([
    '1704067200.000000',
    '1704067200.000001',
    '1704067200.000001',
  ]);
  const [largePath, largeContent] = [...files].find(([path]) => path.endsWith('large.bin'));
  expect([largePath.split('/').length, largeContent.equals(LARGE_FILE)]).toEqual([3, true]);

  const emptyId = await backend.createWorkspace('Empty', ana, [bo, cy, dee]);
  await importArchive(backend, ana, emptyId, zip);
  expect(await describeWorkspace(emptyId, ana.userId)).toEqual(await describeWorkspace(workspaceId, ana.userId));

  const signUrl = (account) =>
    getOutcome(backend.callFunction(account, 'signExportUrl', { workspaceId, scope: 'workspace' }));
  expect(await signUrl(cy)).toBe('admin-required');
  await backend.callFunction(ana, 'setMemberRole', { workspaceId, userId: cy.userId, role: 'admin' });
  expect(await signUrl(cy)).toBe('not-found');
  advanceClock(8 * DAY_MS);
  expect(await signUrl(ana)).toBe('not-found');
  await deleteExpiredExports(backend.dependencies);
  expect([await listDocuments(getExportsPath(workspaceId)), await objectStore.getObjectSize(objectKey)]).toEqual([
    [],
    null,
  ]);
});

test("a member's export holds only what they wrote", async () => {
  const { ana, bo } = team;
  await startExport(bo, 'startPersonalExport');
  const { text } = await downloadExport(bo, 'personal');
  for (const ownText of ['Understood', 'Next day', 'Only for Bo', `Notes of ${bo.userId}`, bo.email])
    expect(text).toContain(ownText);
  for (const otherText of ['Between us', 'Espresso', '__uploads', `Notes of ${ana.userId}`, ana.email])
    expect(text).not.toContain(otherText);
});
