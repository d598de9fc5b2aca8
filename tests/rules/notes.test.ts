import { serverTimestamp } from 'firebase/firestore';
import { MAX_NOTE_LENGTH } from '@domain/notes/meetingNotes';
import {
  ARCHIVED_CHANNEL_PATH,
  listCollectionReaders,
  listCreators,
  listDeleters,
  listReaders,
  listUpdaters,
  listWriters,
  PRIVATE_CHANNEL_PATH,
  PUBLIC_CHANNEL_PATH,
  WORKSPACE_MEMBERS,
  writeDocuments,
} from '../support/rules';

const NOTES_PATH = `${PUBLIC_CHANNEL_PATH}/meetingNotes/call1`;
const SECTION_PATH = `${NOTES_PATH}/noteSections/owner`;
const section = { body: 'Ship on Friday', lineIds: ['1-0'], revision: 1, updatedAt: serverTimestamp() };
const storedSection = { ...section, updatedAt: new Date(0) };

beforeEach(() =>
  writeDocuments({
    [`${PUBLIC_CHANNEL_PATH}/calls/call1`]: { participantIds: ['owner', 'member'] },
    [`${PUBLIC_CHANNEL_PATH}/calls/call2`]: { participantIds: ['member'] },
    [`${ARCHIVED_CHANNEL_PATH}/calls/call1`]: { participantIds: ['owner'] },
  }),
);

test('a participant writes only their own section', async () => {
  expect(await listCreators(SECTION_PATH, { ...section, body: 'x'.repeat(MAX_NOTE_LENGTH) })).toEqual(['owner']);
  expect(await listUpdaters(SECTION_PATH, storedSection, { ...section, body: '', lineIds: [], revision: 2 })).toEqual([
    'owner',
  ]);
  expect(await listDeleters(SECTION_PATH, section)).toEqual([]);
  expect(await listCreators(`${PUBLIC_CHANNEL_PATH}/meetingNotes/call2/noteSections/owner`, section)).toEqual([]);
  expect(await listCreators(`${ARCHIVED_CHANNEL_PATH}/meetingNotes/call1/noteSections/owner`, section)).toEqual([]);
});

test.each([
  ['a body above the maximum length', { body: 'x'.repeat(MAX_NOTE_LENGTH + 1) }],
  ['a body that is not a string', { body: ['x'] }],
  ['line ids that are not a list', { lineIds: '1-0' }],
  ['line ids above the maximum length', { lineIds: ['x'.repeat(120_001)] }],
  ['a stale revision', { revision: 1 }],
  ['a client timestamp', { updatedAt: new Date(0) }],
  ['an unknown field', { summary: 'x' }],
])('a section with %s is refused', async (_name, changes) => {
  expect(await listUpdaters(SECTION_PATH, storedSection, { ...section, revision: 2, ...changes })).toEqual([]);
});

test.each([
  [PUBLIC_CHANNEL_PATH, WORKSPACE_MEMBERS],
  [PRIVATE_CHANNEL_PATH, ['owner']],
])('the notes of %s have its readers', async (conversationPath, expectedReaders) => {
  const notesPath = `${conversationPath}/meetingNotes/call1`;
  expect(await listReaders(notesPath)).toEqual(expectedReaders);
  expect(await listCollectionReaders(`${notesPath}/noteSections`)).toEqual(expectedReaders);
  expect(await listCollectionReaders(`${notesPath}/transcriptSegments`)).toEqual(expectedReaders);
  expect(await listReaders(`${notesPath}/transcriptionLedgers/call1`)).toEqual([]);
});

test.each([
  [NOTES_PATH, { transcriptionStatus: 'on', transcribedSeconds: 0 }],
  [`${NOTES_PATH}/transcriptSegments/s1`, { speakerId: 'owner' }],
  [`${NOTES_PATH}/transcriptionLedgers/call1`, { chargedSeconds: [1] }],
])('no client writes %s', async (path, fields) => {
  expect(await listWriters(path, fields, fields)).toEqual([]);
});

test('a section is written at most twice a second', async () => {
  const recentSection = { ...section, updatedAt: new Date(Date.now() + 3_600_000) };
  expect(await listUpdaters(SECTION_PATH, recentSection, { ...section, revision: 2 })).toEqual([]);
});
