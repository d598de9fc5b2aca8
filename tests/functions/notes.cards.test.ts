import { randomUUID } from 'node:crypto';
import { chunk, groupBy, range, sumBy } from 'es-toolkit';
import { getCallsPath } from '@domain/calls/call';
import { HOUR_MS } from '@domain/common/durations';
import { getMeetingNotesPath, getNoteSectionsPath, getTranscriptSegmentsPath } from '@domain/notes/meetingNotes';
import { getReportsPath } from '@domain/moderation/report';
import { joinSimulatedParticipant, removeSimulatedParticipants } from '@dev/calls/simulatedParticipants';
import { LocalBackend } from '@dev/seed/localBackend';
import { insertNoteSection, insertTranscript } from '@dev/seed/seedMeetingNotes';
import { createTeam } from '@dev/seed/team';
import { getUsageReference } from '@functions/common/usage';
import { handleMessageWrite } from '@functions/derivedData/messageTrigger';
import { finalizeCallNotes, handleNotesChange } from '@functions/notes/postNotes';
import { updateNotes } from '@functions/notes/notesStore';
import { getSearchEntriesPath } from '@functions/search/searchEntry';
import { FORMAT_1, loadMigratedFormat1 } from '../support/format1';
import { getOutcome, listDocuments, readDocument } from '../support/functions';
import { writeDeletion } from '../support/messageChanges';

const backend = new LocalBackend();
const { dependencies } = backend;
const { firestore } = dependencies;
let team, key;

beforeAll(async () => {
  team = await createTeam(backend);
});
beforeEach(async () => {
  const { workspaceId, ana, bo, cy } = team;
  const channel = await backend.createChannel(workspaceId, randomUUID().slice(0, 8), ana, [bo, cy], {
    isPublic: false,
  });
  for (const account of [ana, bo, cy]) key = await joinSimulatedParticipant(backend, account, channel);
});
afterEach(() => removeSimulatedParticipants(backend, key));

const postNotes = (account) => backend.callFunction(account, 'postNotes', key);
const listCards = async () => (await backend.listMessages(key)).filter(({ notesCallId }) => notesCallId === key.callId);
const runCallTrigger = async () => finalizeCallNotes(dependencies, await readDocument(getCallsPath(key), key.callId));
const listEntrySnapshots = async () =>
  (
    await firestore
      .collection(getSearchEntriesPath(key.workspaceId, 'meeting'))
      .where('conversationId', '==', key.conversationId)
      .get()
  ).docs;
const listResults = async (account, query) =>
  (await backend.callFunction(account, 'searchMessages', { workspaceId: key.workspaceId, query })).results;

async function writeSection(account, body) {
  await insertNoteSection(backend, key, account, body);
  await handleNotesChange(dependencies, key, { sourceId: account.userId, userId: account.userId });
}

async function endCall() {
  await removeSimulatedParticipants(backend, key);
  await runCallTrigger();
}

async function reportCard(account, { id: messageId }) {
  const { workspaceId, conversationId } = key;
  const target = { conversationId, messageId };
  await backend.callFunction(account, 'createReport', {
    workspaceId,
    requestId: randomUUID(),
    target,
    reason: 'other',
    details: '',
  });
  return (await listDocuments(getReportsPath(workspaceId))).find(
    (report) => report.messageLocation.messageId === messageId,
  );
}

test('a posted section has one card, and one search entry per 4,000 characters that follows edits', async () => {
  const { ana, bo, cy, dee } = team;
  expect(await getOutcome(postNotes(ana))).toBe('notes-empty');
  await writeSection(ana, `Roadmap\n${'filler text\n'.repeat(800)}zeppelin`);
  await runCallTrigger();
  expect(await listCards()).toEqual([]);
  await Promise.all([postNotes(ana), postNotes(bo)]);
  expect(await listEntrySnapshots()).toHaveLength(3);
  expect(await listResults(cy, 'zeppelin')).toMatchObject([{ sourceType: 'meetingNote' }]);
  expect(await listResults(dee, 'zeppelin')).toEqual([]);

  await writeSection(ana, 'Airship');
  await endCall();
  expect(await listCards()).toMatchObject([{ authorId: ana.userId, text: 'Airship' }]);
  expect((await listEntrySnapshots()).map((entry) => entry.get('text'))).toEqual(['Airship']);
});

test('a line written after someone else’s Post has its writer in the card, search, a forward and a report', async () => {
  const { ana, bo, cy, general } = team;
  await writeSection(ana, 'Agenda');
  await postNotes(ana);
  await writeSection(cy, 'I approve the budget');
  const cards = await listCards();
  expect(cards).toMatchObject([
    { authorId: ana.userId, text: 'Agenda' },
    { authorId: cy.userId, text: 'I approve the budget' },
  ]);
  expect(await listResults(bo, 'approve')).toMatchObject([{ authorId: cy.userId }]);
  await backend.callFunction(bo, 'createForwardedMessage', {
    ...key,
    messageId: cards[1].id,
    targetConversationId: general.conversationId,
    targetMessageId: 'copy',
  });
  expect(await backend.readMessage(general, 'copy')).toMatchObject({ forwardedAuthorId: cy.userId });
  expect(await reportCard(bo, cards[1])).toMatchObject({ reportedUserId: cy.userId });
});

test('an admin’s deletion of a reported card erases that section, which cannot be posted again', async () => {
  const { ana, bo, cy, workspaceId } = team;
  const body = 'One\nTwo\nThree\nAn insult';
  await writeSection(cy, body);
  await postNotes(bo);
  const [card] = await listCards();
  await writeSection(bo, 'Minutes');
  const report = await reportCard(bo, card);
  expect(report.messageCopy.text).toBe(body);
  await backend.callFunction(ana, 'closeReport', { workspaceId, reportId: report.id, outcome: 'messageDeleted' });
  // The request precedes the deletion's trigger.
  await postNotes(cy);
  await handleMessageWrite(dependencies, key, card, await backend.readMessage(key, card.id));
  await endCall();
  expect(await listCards()).toMatchObject([{ text: 'Minutes' }]);
  expect(await readDocument(getNoteSectionsPath(key), cy.userId)).toMatchObject({ body: '', revision: 2 });
  expect((await listEntrySnapshots()).map((entry) => entry.get('text'))).toEqual(['Minutes']);
});

test('speech is found under its speaker, and the recap’s deletion erases the transcript and the summary', async () => {
  const { ana, bo, cy } = team;
  await insertTranscript(backend, key, [
    [bo, 'Order a gondola'],
    [cy, 'Too expensive'],
  ]);
  await updateNotes(firestore, key, () => ({ summary: { overview: 'Transport', decisions: [], actionItems: [] } }));
  await postNotes(ana);
  const [card] = await listCards();
  expect(card).toMatchObject({ kind: 'recap', text: 'Transport' });
  expect(await listResults(ana, 'gondola')).toMatchObject([{ authorId: bo.userId, text: 'Order a gondola' }]);

  const { after } = await writeDeletion(backend, { ...key, before: null, after: card });
  await handleMessageWrite(dependencies, key, card, after);
  expect(await listDocuments(getTranscriptSegmentsPath(key))).toEqual([]);
  expect(await readDocument(getMeetingNotesPath(key), key.callId)).toMatchObject({ summary: null });
  expect(await listEntrySnapshots()).toHaveLength(0);
  expect(await getOutcome(postNotes(ana))).toBe('notes-empty');
});

test('a line and a chunk that arrive after the end of the call are posted', async () => {
  const { ana, bo } = team;
  await getUsageReference(firestore, key.workspaceId).update({ transcriptionSeconds: 60 });
  await backend.callFunction(ana, 'setTranscription', { ...key, isEnabled: true });
  await endCall();
  await writeSection(bo, 'Typed before hanging up');
  for (const account of [ana, bo]) {
    const request = { ...key, chunkId: randomUUID(), audio: 'AAAA', mime: 'audio/webm', ageMs: 0 };
    await backend.callFunction(account, 'transcribeChunk', request);
  }
  expect(await listCards()).toMatchObject([
    { authorId: bo.userId, text: 'Typed before hanging up' },
    { kind: 'recap', text: '' },
  ]);
  expect(await listResults(bo, 'simulated speech')).toMatchObject([{ authorId: ana.userId }, { authorId: bo.userId }]);
});

test('the others’ notes are posted although the first section’s author has left the channel', async () => {
  const [first, second] = [team.bo, team.cy].sort((left, right) => (left.userId < right.userId ? -1 : 1));
  await writeSection(first, 'First section');
  await writeSection(second, 'Second section');
  await removeSimulatedParticipants(backend, key);
  await backend.callFunction(first, 'leaveChannel', key);
  await runCallTrigger();
  expect(await listCards()).toMatchObject([{ authorId: second.userId, text: 'Second section' }]);
});

test('a transcript of four hours is indexed in transactions below 1 MiB', async () => {
  const { ana, bo } = team;
  const startTime = Date.now() - 4 * HOUR_MS;
  const segments = range(0, 4 * HOUR_MS, 5000).map((offsetMs, index) => ({
    speakerId: [ana, bo][index % 2].userId,
    text: range(4)
      .map((wordIndex) => ((index * 4 + wordIndex + 1) * 2_654_435_761).toString(36))
      .join(' '),
    startedAt: new Date(startTime + offsetMs),
  }));
  for (const batchSegments of chunk(segments, 500)) {
    const batch = firestore.batch();
    for (const segment of batchSegments)
      batch.create(firestore.collection(getTranscriptSegmentsPath(key)).doc(), segment);
    await batch.commit();
  }
  await endCall();

  // An index entry holds the document's path, the field's name and value, and 32 bytes.
  const estimateByteCount = (entry) => Object.keys(entry.get('terms')).length * (entry.ref.path.length + 128);
  const commits = Object.values(groupBy(await listEntrySnapshots(), ({ updateTime }) => updateTime.valueOf()));
  expect(sumBy(commits.flat(), estimateByteCount)).toBeGreaterThan(10 * 2 ** 20);
  expect(Math.max(...commits.map((entries) => sumBy(entries, estimateByteCount)))).toBeLessThan(2 ** 20);
  for (const { speakerId, text } of [segments[0], segments.at(-1)])
    expect(await listResults(ana, text)).toMatchObject([{ sourceType: 'transcript', authorId: speakerId }]);
});

test('format 1’s shared card is split by writer, and its lines get ids', async () => {
  const fixture = await loadMigratedFormat1();
  const {
    accounts: { ana, bo },
    workspaceId,
  } = FORMAT_1;
  const notesPath = Object.keys(FORMAT_1.documents).find((path) => path.split('/').at(-2) === 'meetingNotes');
  const { cardIds, isPosted } = (await fixture.firestore.doc(notesPath).get()).data();
  const readCard = (sourceId) =>
    fixture.backend.readMessage({ workspaceId, conversationId: notesPath.split('/')[3] }, cardIds[sourceId]);
  expect([isPosted, cardIds[bo.userId]]).toEqual([true, FORMAT_1.documents[notesPath].messageId.stringValue]);
  expect(await Promise.all([ana.userId, bo.userId, 'recap'].map(readCard))).toMatchObject([
    { authorId: ana.userId, text: 'Decided: we launch on Friday\n- Dee will brief the press on Wednesday' },
    { authorId: bo.userId, text: '- Bo will tag the release tomorrow\n- The last fix is in review', editedAt: null },
    { kind: 'recap', text: '' },
  ]);
  const { results } = await fixture.backend.callFunction(bo, 'searchMessages', {
    workspaceId,
    query: '"launch on Friday"',
  });
  expect(results.filter(({ sourceType }) => sourceType !== 'message')).toMatchObject([
    { authorId: ana.userId },
    { authorId: ana.userId },
  ]);
  const section = await fixture.firestore.doc(`${notesPath}/noteSections/${ana.userId}`).get();
  expect(section.get('lineIds')).toEqual(['1-0', '1-1']);
});
