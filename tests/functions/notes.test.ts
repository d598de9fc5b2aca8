import { randomUUID } from 'node:crypto';
import { getUsagePath, USAGE_ID } from '@domain/billing/usage';
import { DomainError } from '@domain/common/errors';
import { getMeetingNotesPath, getTranscriptSegmentsPath } from '@domain/notes/meetingNotes';
import { joinSimulatedParticipant, removeSimulatedParticipants } from '@dev/calls/simulatedParticipants';
import { LocalBackend } from '@dev/seed/localBackend';
import { seedPurchase } from '@dev/seed/seedBilling';
import { insertNoteSection } from '@dev/seed/seedMeetingNotes';
import { createTeam } from '@dev/seed/team';
import { getUsageReference } from '@functions/common/usage';
import { getOutcome, listDocuments, readDocument } from '../support/functions';

let time = Date.now();
const clock = { getTime: () => time };
const backend = new LocalBackend({ clock });
const { dependencies } = backend;
let team, key;
const endCall = () => removeSimulatedParticipants(backend, key);

beforeAll(async () => {
  team = await createTeam(backend);
});
beforeEach(async () => {
  const { workspaceId, ana, bo, cy } = team;
  const channel = await backend.createChannel(workspaceId, randomUUID().slice(0, 8), ana, [bo, cy], {
    isPublic: false,
  });
  for (const account of [ana, bo]) key = await joinSimulatedParticipant(backend, account, channel);
});
afterEach(() => endCall());

const setBalances = (balances) => getUsageReference(dependencies.firestore, key.workspaceId).update(balances);
const readUsage = () => readDocument(getUsagePath(key.workspaceId), USAGE_ID);
const readNotes = () => readDocument(getMeetingNotesPath(key), key.callId);
const listSegments = () => listDocuments(getTranscriptSegmentsPath(key));
const setTranscription = (account, isEnabled) =>
  backend.callFunction(account, 'setTranscription', { ...key, isEnabled });
const sendChunk = (account, fields = {}, overrides = {}) =>
  new LocalBackend({ clock, ...overrides }).callFunction(account, 'transcribeChunk', {
    ...key,
    chunkId: randomUUID(),
    audio: 'AAAA',
    mime: 'audio/webm',
    ageMs: 0,
    ...fields,
  });
const createTranscriberOverride = (text, durationMs) => ({
  transcriber: { transcribeAudio: async () => ({ text, durationMs }) },
});

test('each second is charged once for all speakers, and transcription stops when the balance reaches 0', async () => {
  const { ana, bo } = team;
  await setBalances({ transcriptionSeconds: 10 });
  await setTranscription(ana, true);
  time += 5000;
  await Promise.all([sendChunk(ana, { chunkId: 'repeated' }), sendChunk(bo)]);
  expect((await readUsage()).transcriptionSeconds).toBe(5);

  time += 2000;
  await sendChunk(ana, { chunkId: 'repeated' });
  await sendChunk(bo, { ageMs: 2000 });
  expect((await readUsage()).transcriptionSeconds).toBe(5);
  await sendChunk(ana);
  expect((await readUsage()).transcriptionSeconds).toBe(3);

  time += 5000;
  await sendChunk(ana);
  time += 5000;
  await sendChunk(bo);
  expect((await readUsage()).transcriptionSeconds).toBe(0);
  expect(await readNotes()).toMatchObject({ transcriptionStatus: 'exhausted', transcribedSeconds: 10 });
  expect(await listSegments()).toHaveLength(5);
  expect(await getOutcome(setTranscription(bo, true))).toBe('transcription-exhausted');
  await setBalances({ transcriptionSeconds: 60 });
  await setTranscription(bo, true);
  expect(await readNotes()).toMatchObject({ transcriptionStatus: 'on', transcriptionStarterId: bo.userId });
});

test('silence, a failure and a chunk outside the transcription cost nothing', async () => {
  const { ana } = team;
  await setBalances({ transcriptionSeconds: 60 });
  await sendChunk(ana);
  await setTranscription(ana, true);
  await sendChunk(ana, {}, createTranscriberOverride('', 5000));
  const transcriber = { transcribeAudio: () => Promise.reject(new DomainError('transcription-failed')) };
  expect(await getOutcome(sendChunk(ana, {}, { transcriber }))).toBe('transcription-failed');
  expect(await getOutcome(sendChunk(ana, { audio: 'not base64' }))).toBe('invalid-request');
  await setTranscription(ana, false);
  await sendChunk(ana, {}, createTranscriberOverride('Goodbye', 2000));
  time += 31_000;
  await sendChunk(ana);
  expect(await listSegments()).toMatchObject([{ speakerId: ana.userId }]);
  expect((await readUsage()).transcriptionSeconds).toBe(58);
});

test('the charge follows the decoded duration, whatever the device states', async () => {
  const { ana } = team;
  await setBalances({ transcriptionSeconds: 60 });
  await setTranscription(ana, true);
  await sendChunk(ana, { durationMs: 1000 }, createTranscriberOverride('Twelve seconds', 12_000));
  expect(await getOutcome(sendChunk(ana, {}, createTranscriberOverride('Five minutes', 300_000)))).toBe(
    'invalid-request',
  );
  expect(await listSegments()).toMatchObject([{ text: 'Twelve seconds' }]);
  expect((await readUsage()).transcriptionSeconds).toBe(48);
});

test.each([
  ['cy', 'call-participant-required'],
  ['dee', 'not-found'],
])('%s, who has not joined the call, is refused with %s', async (name, expectedCode) => {
  const account = team[name];
  const requests = [
    setTranscription(account, true),
    sendChunk(account),
    backend.callFunction(account, 'summarizeNotes', key),
    backend.callFunction(account, 'postNotes', key),
  ];
  expect(await Promise.all(requests.map(getOutcome))).toEqual(Array(4).fill(expectedCode));
});

test('a summary needs Plus and a credit; a double tap charges once, and a failure nothing', async () => {
  const { ana, workspaceId } = team;
  const requestSummary = (overrides = {}) =>
    new LocalBackend({ clock, ...overrides }).callFunction(ana, 'summarizeNotes', key);
  await setBalances({ aiCredits: 2 });
  expect(await getOutcome(requestSummary())).toBe('notes-empty');
  await insertNoteSection(backend, key, ana, 'Decided to ship\nBo will tag it');
  expect(await getOutcome(requestSummary())).toBe('plus-required');

  await seedPurchase(backend, ana, workspaceId, 'plus_monthly');
  const summarizer = {
    ...dependencies.summarizer,
    summarizeMeeting: () => Promise.reject(new DomainError('summary-failed')),
  };
  expect(await getOutcome(requestSummary({ summarizer }))).toBe('summary-failed');
  expect((await readUsage()).aiCredits).toBe(2);

  const responses = await Promise.all([requestSummary(), requestSummary()]);
  expect(responses.filter(({ outcome }) => outcome === 'created')).toHaveLength(1);
  expect(await requestSummary()).toEqual({ outcome: 'unchanged' });
  expect((await readUsage()).aiCredits).toBe(1);
  expect((await readNotes()).summary).toMatchObject({
    decisions: ['Decided to ship'],
    actionItems: expect.arrayContaining(['Bo will tag it']),
  });

  await insertNoteSection(backend, key, ana, 'Decided to wait');
  expect(await requestSummary()).toEqual({ outcome: 'created' });
  await insertNoteSection(backend, key, ana, 'Decided to cancel');
  expect(await getOutcome(requestSummary())).toBe('ai-credits-exhausted');
});
